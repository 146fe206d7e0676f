import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { gunzipSync } from "node:zlib";

import { jobBody } from "../../../e2e/support/service-client.mjs";
import { startTestService } from "../../__tests__/support/test-service.mjs";

describe("HTTP", () => {
  let service;
  before(async () => (service = await startTestService()));
  after(() => service.stop());

  async function send(path, headers, body) {
    const sending = request(service.url + path, {
      method: body ? "POST" : "GET",
      headers: {
        authorization: `Bearer ${service.staff.token}`,
        "content-type": "application/json",
        ...headers,
      },
    });
    const [reply] = await once(sending.end(JSON.stringify(body)), "response");
    return { status: reply.statusCode, headers: reply.headers, bytes: await buffer(reply) };
  }

  it("answers in HTTP/1.1 when offered an upgrade to HTTP/2", async () => {
    const offer = { connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "http2-settings": "AAMAAABk" };
    assert.equal((await send("/health", offer)).status, 200);
    const { bytes } = await send("/dispatch/jobs", offer, jobBody({ make: "Skoda" }));
    assert.equal(JSON.parse(bytes).job.make, "Skoda");
  });

  it("compresses a reply for a caller that takes it, and answers 304 until it changes", async () => {
    const path = `/dispatch/jobs/${(await service.addJob()).id}`;
    const [plain, packed] = [await send(path), await send(path, { "accept-encoding": "gzip" })];
    assert.deepEqual(gunzipSync(packed.bytes), plain.bytes);

    const askAgain = async () => (await send(path, { "if-none-match": packed.headers.etag })).status;
    assert.equal(await askAgain(), 304);
    await service.staff.patch(path, { notes: "Behind the garage" });
    assert.equal(await askAgain(), 200);
  });
});
