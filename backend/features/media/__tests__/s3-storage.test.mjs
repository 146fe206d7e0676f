import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { readConfig } from "../../../config.mjs";
import { openS3Storage } from "../s3-storage.mjs";

const endpoint = process.env.TEST_S3_ENDPOINT;
const STORE = {
  endpoint,
  bucket: "photos",
  region: "us-east-1",
  accessKeyId: "test-access",
  secretAccessKey: "test-secret",
};

it("signs for the region in the endpoint's name when none is set", async (test) => {
  const sent = test.mock.method(globalThis, "fetch", async () => new Response());
  const settings = { S3_BUCKET: "photos", S3_ACCESS_KEY_ID: "access", S3_SECRET_ACCESS_KEY: "secret" };
  const { s3 } = readConfig(
    { ...settings, S3_ENDPOINT: "https://s3.eu-west-2.amazonaws.com" },
    { serving: false },
  );
  await openS3Storage(s3).get("sample.jpg");
  assert.match(sent.mock.calls[0].arguments[0].headers.get("authorization"), /\/eu-west-2\/s3\//);
});

describe("The S3 photo store", { skip: !endpoint && "TEST_S3_ENDPOINT is not set" }, () => {
  it("keeps a photo until it is removed, and removes twice without complaint", async () => {
    const store = openS3Storage(STORE);
    const [name, bytes] = [`${randomUUID()}.jpg`, randomBytes(400000)];
    await store.check();
    await store.put(name, bytes);
    assert.deepEqual(await store.get(name), bytes);
    await store.remove(name);
    await store.remove(name);
    assert.equal(await store.get(name), null);
  });

  it("is unavailable, rather than empty, when its key is refused", async () => {
    const store = openS3Storage({ ...STORE, secretAccessKey: "not-the-secret" });
    await assert.rejects(store.put("sample.jpg", randomBytes(10)), { status: 503 });
    await assert.rejects(store.check(), { status: 503 });
    await assert.rejects(store.get("sample.jpg"), { status: 503 });
  });
});
