import { AwsClient } from "aws4fetch";

import { unavailable } from "../../errors.mjs";

const TIMEOUT_MILLIS = 20000;

/** Any S3-compatible store, addressed by path. Photos stay private: the service fetches them itself. */
export function openS3Storage({ endpoint, bucket, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 1 });

  async function send(method, name, body) {
    try {
      const response = await client.fetch(`${endpoint}/${bucket}/photos/${name}`, {
        method,
        body,
        headers: body ? { "content-type": "image/jpeg" } : {},
        signal: AbortSignal.timeout(TIMEOUT_MILLIS),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      if (response.status === 404 && method !== "PUT") return null;
      throw Object.assign(new Error("The photo store refused a request."), {
        code: `HTTP_${response.status}`,
      });
    } catch (error) {
      throw unavailable(error);
    }
  }

  return {
    put: (name, bytes) => send("PUT", name, bytes),
    check: () => send("PUT", "health-check", "A check").then(() => send("DELETE", "health-check")),
    get: (name) => send("GET", name),
    remove: (name) => send("DELETE", name),
  };
}
