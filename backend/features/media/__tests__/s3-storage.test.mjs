import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { openS3Storage } from "../s3-storage.mjs";

const endpoint = process.env.TEST_S3_ENDPOINT;
const STORE = {
  endpoint,
  bucket: "photos",
  region: "us-east-1",
  accessKeyId: "test-access",
  secretAccessKey: "test-secret",
};

describe("The S3 photo store", { skip: !endpoint && "TEST_S3_ENDPOINT is not set" }, () => {
  it("keeps a photo until it is removed, and removes twice without complaint", async () => {
    const store = openS3Storage(STORE);
    const [name, bytes] = [`${randomUUID()}.jpg`, randomBytes(400000)];
    await store.put(name, bytes);
    assert.deepEqual(await store.get(name), bytes);
    await store.remove(name);
    await store.remove(name);
    assert.equal(await store.get(name), null);
  });

  it("is unavailable, rather than empty, when its key is refused", async () => {
    const store = openS3Storage({ ...STORE, secretAccessKey: "not-the-secret" });
    await assert.rejects(store.put("sample.jpg", randomBytes(10)), { status: 503 });
    await assert.rejects(store.get("sample.jpg"), { status: 503 });
  });
});
