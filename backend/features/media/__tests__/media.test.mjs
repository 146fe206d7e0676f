import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY, HOUR } from "@recovery/common/rules/time-spans";
import sharp from "sharp";

import { addPhotos, bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { MAX_PHOTO_BYTES } from "../media.mjs";

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "grey" } });

describeOnEachDatabase("Private photos", (start) => {
  let service;
  let operator;
  before(async () => {
    service = await start();
    operator = await service.addOperator();
  });

  async function download(mediaUrl, { token }) {
    const reply = await fetch(service.url + mediaUrl, { headers: { authorization: `Bearer ${token}` } });
    return { reply, bytes: Buffer.from(await reply.arrayBuffer()) };
  }

  const refusal = ({ status, body }) => [status, body.error.code];

  it("stores an upright JPEG with no EXIF or trailing data", async () => {
    const sideways = await picture(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Sample Artist" }, IFD3: { GPSLatitude: "51/1 28/1 53/1" } })
      .jpeg()
      .toBuffer();
    const { mediaUrl } = await bodyOf(
      operator.upload(Buffer.concat([sideways, Buffer.from("trailing words")])),
    );

    const { reply, bytes } = await download(mediaUrl, operator);
    const { format, width, height, exif } = await sharp(bytes).metadata();
    assert.deepEqual([format, width, height, exif], ["jpeg", 20, 40, undefined]);
    assert.ok(!bytes.includes("trailing words"));
    assert.deepEqual(
      ["content-type", "cache-control"].map((name) => reply.headers.get(name)),
      ["image/jpeg", "no-store"],
    );
  });

  it("takes PNG and WebP, and shrinks a large photo", async () => {
    for (const format of ["png", "webp"]) {
      const { mediaUrl } = await bodyOf(
        operator.upload(await picture(4000, 100).toFormat(format).toBuffer()),
      );
      const stored = await sharp((await download(mediaUrl, operator)).bytes).metadata();
      assert.deepEqual([stored.format, stored.width], ["jpeg", 2560]);
    }
  });

  it("refuses whatever isn't a whole JPEG, PNG or WebP", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 40 };
    const jpeg = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
      .jpeg()
      .toBuffer();
    const uploads = [
      Buffer.alloc(0),
      Buffer.from("words"),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await picture(9, 9).gif().toBuffer(),
      jpeg.subarray(0, 20),
      jpeg.subarray(0, jpeg.length / 2),
    ];
    for (const bytes of uploads)
      assert.deepEqual(refusal(await operator.upload(bytes)), [415, "not_an_image"]);
    assert.deepEqual(refusal(await operator.post("/media", { file: "words" })), [422, "invalid"]);
  });

  it("refuses too many bytes, whether or not their number is declared, and too many pixels", async () => {
    for (const extra of [1, MAX_PHOTO_BYTES]) {
      assert.deepEqual(refusal(await operator.upload(Buffer.alloc(MAX_PHOTO_BYTES + extra))), [
        413,
        "too_large",
      ]);
    }
    const vast = await picture(8, 8).jpeg().toBuffer();
    const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
    vast.writeUInt16BE(30000, frameHeader + 5);
    vast.writeUInt16BE(30000, frameHeader + 7);
    assert.deepEqual(refusal(await operator.upload(vast)), [413, "too_large"]);
  });

  it("refuses a picture that would have to be decoded whole into too much memory", async () => {
    const vast = await picture(8, 8).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer();
    const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc2]));
    vast.writeUInt16BE(7000, frameHeader + 5);
    vast.writeUInt16BE(7000, frameHeader + 7);
    assert.match((await operator.upload(vast)).body.error.message, /too large in this format/);
  });

  it("takes a phone's 50-megapixel photo", async () => {
    const { mediaUrl } = await bodyOf(
      operator.upload(await picture(8160, 6144).jpeg({ optimiseCoding: false }).toBuffer()),
    );
    assert.equal((await sharp((await download(mediaUrl, operator)).bytes).metadata()).width, 2560);
  });

  it("shows a photo to its owner and staff alone", async () => {
    const { mediaUrl } = await bodyOf(operator.upload());
    const callers = [operator, service.staff, await service.addOperator(), service.anyone];
    const replies = await Promise.all(callers.map((each) => each.get(mediaUrl)));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 404, 401],
    );
  });

  it("answers a repeated upload with the first photo, for that operator only", async () => {
    const upload = async (each) =>
      (await bodyOf(each.upload(undefined, { "Idempotency-Key": "shot-1" }))).mediaUrl;
    const [first, twin] = await Promise.all([upload(operator), upload(operator)]);
    assert.deepEqual([twin, await upload(operator)], [first, first]);
    assert.notEqual(await upload(await service.addOperator()), first);
  });

  it("limits one account's uploads without touching others at its address", async () => {
    const pending = await service.addOperator({ status: "pending", documents: false });
    service.advanceClock(2 * HOUR);
    await bodyOf(pending.upload());
    // The window that this opened does not outlast the clock's stepping back.
    service.advanceClock(-2 * HOUR);
    const replies = await Promise.all(Array.from({ length: 62 }, () => pending.upload()));
    assert.equal(replies.filter(({ status }) => status === 429).length, 2);
    assert.equal((await operator.upload()).status, 200);
    service.advanceClock(HOUR);
    assert.equal((await pending.upload()).status, 200);
  });

  it("purges a rejected operator's documents and unused uploads after 30 days, and nothing else", async () => {
    const rejected = await service.addOperator({ status: "rejected" });
    const job = await service.addJob();
    await runJobTo(operator, job, "arrived");
    await addPhotos(operator, job.id, "load", 1);
    const documentOf = async ({ id }) =>
      (await bodyOf(service.staff.get(`/dispatch/operators/${id}`))).operator.documents[0].mediaUrl;
    const urls = [
      await documentOf(rejected),
      (await bodyOf(operator.upload())).mediaUrl,
      await documentOf(operator),
      (await service.readJob(job.id)).photos[0].mediaUrl,
    ];
    async function storedAfter(days) {
      service.advanceClock(days * DAY);
      await service.runTasks("purge-account-data");
      return Promise.all(
        urls.map(async (url) => Boolean(await service.context.photos.get(url.split("/").at(-1)))),
      );
    }

    assert.deepEqual(await storedAfter(29), [true, true, true, true]);
    assert.deepEqual(await storedAfter(2), [false, false, true, true]);
    assert.equal((await bodyOf(rejected.get("/me"))).operator.documentsSubmitted, false);
    assert.deepEqual(await service.context.db.selectFrom("rateLimits").selectAll().execute(), []);
  });
});
