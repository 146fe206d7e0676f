import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, beforeEach, it } from "node:test";

import { HOUR } from "@recovery/common/rules/time-spans";
import fc from "fast-check";
import sharp from "sharp";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { unavailable } from "../../../errors.mjs";
import { unfinishedUploadsOf } from "../upload-part-queries.mjs";
import { MAX_HELD_BYTES, MAX_PART_BYTES } from "../upload-parts.mjs";

const PART = 2000;
const noise = { type: "gaussian", mean: 128, sigma: 40 };
const photo = await sharp({ create: { width: 50, height: 50, channels: 3, noise } })
  .png()
  .toBuffer();

function post(caller, key, { offset = 0, size = photo.length }, bytes) {
  const headers = { "Content-Type": "application/octet-stream", "Idempotency-Key": key };
  return caller.post(`/media/parts?offset=${offset}&size=${size}`, bytes, headers);
}

const send = (caller, key, offset, length = PART) =>
  post(caller, key, { offset }, photo.subarray(offset, offset + length));

describeOnEachDatabase("A photo sent in parts", (start) => {
  let service;
  let operator;
  before(async () => (service = await start()));
  beforeEach(async () => (operator = await service.addOperator({ status: "pending", documents: false })));

  const heldBytes = async () =>
    (await unfinishedUploadsOf(service.context.db, operator.id)).map(({ received }) => received);
  const stored = ({ mediaUrl }) => service.context.photos.get(mediaUrl.split("/").at(-1));

  it("is stored as if sent whole, however its parts are repeated, reordered or raced", async () => {
    const whole = await stored(await bodyOf(operator.upload(photo)));
    const offsets = fc.array(fc.constantFrom(0, 700, PART, 2 * PART, 3 * PART), { maxLength: 6 });
    const arrivesWhole = fc.asyncProperty(
      offsets,
      fc.integer({ min: 1024, max: 9000 }),
      async (strays, length) => {
        const key = randomUUID();
        const racing = Promise.all(strays.map((offset) => bodyOf(send(operator, key, offset))));
        let reply = { received: 0 };
        while (!reply.mediaUrl) reply = await bodyOf(send(operator, key, reply.received, length));
        await racing;
        assert.deepEqual(await stored(reply), whole);
        assert.deepEqual(await bodyOf(send(operator, key, 0)), reply);
        assert.deepEqual(await heldBytes(), []);
      },
    );
    await fc.assert(arrivesWhole, { seed: 2027, numRuns: 8 });
  });

  it("takes nothing from another account that uses the same key", async () => {
    await send(operator, "key", 0);
    const another = await service.addOperator();
    assert.deepEqual(await bodyOf(send(another, "key", PART, Infinity)), { received: 0, mediaUrl: null });
  });

  it("keeps its parts while the photo store is down", async (test) => {
    await send(operator, "key", 0);
    test.mock.method(service.context.photos, "put", () => Promise.reject(unavailable()), { times: 1 });
    assert.equal((await send(operator, "key", PART, Infinity)).status, 503);
    assert.ok(await stored(await bodyOf(send(operator, "key", PART, Infinity))));
  });

  it("is refused, with nothing kept, if it is malformed, too large or no photo", async () => {
    await post(operator, "zeros", { size: 2 * PART }, Buffer.alloc(PART));
    const replies = [
      await post(operator, "zeros", { offset: PART, size: 2 * PART }, Buffer.alloc(PART)),
      await post(operator, "key", { size: MAX_HELD_BYTES + 1 }, photo),
      await post(operator, "key", { size: MAX_HELD_BYTES }, Buffer.alloc(2 * MAX_PART_BYTES)),
      await post(operator, "key", { size: PART }, photo),
      await send(operator, "key", 0, 10),
      await send(operator, "key", -1),
      await send(operator, undefined, 0),
      await operator.post("/media/parts?offset=0&size=2", {}, { "Idempotency-Key": "key" }),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [415, 413, 413, 422, 422, 422, 422, 422],
    );
    assert.deepEqual(await heldBytes(), []);
  });

  it("displaces the account's other unfinished uploads once they fill its allowance", async () => {
    for (let held = 0; held < MAX_HELD_BYTES; held += MAX_PART_BYTES)
      await post(operator, randomUUID(), { size: MAX_HELD_BYTES }, Buffer.alloc(MAX_PART_BYTES));
    assert.equal((await heldBytes()).length, MAX_HELD_BYTES / MAX_PART_BYTES);
    await send(operator, "key", 0);
    assert.deepEqual(await heldBytes(), [PART]);
  });

  it("is erased with its account", async () => {
    await bodyOf(send(operator, "key", 0));
    await bodyOf(operator.post("/me/delete", { password: operator.password }));
    assert.deepEqual(await heldBytes(), []);
  });

  it("is erased a day after its latest part, and then starts again", async () => {
    async function heldAfter(hours) {
      service.advanceClock(hours * HOUR);
      await service.runTasks("purge-abandoned-uploads");
      return heldBytes();
    }
    await send(operator, "key", 0);
    assert.deepEqual(await heldAfter(23), [PART]);
    await send(operator, "key", PART);
    assert.deepEqual(await heldAfter(23), [2 * PART]);
    assert.deepEqual(await heldAfter(2), []);
    assert.equal((await bodyOf(send(operator, "key", 2 * PART))).received, 0);
  });
});
