import { promisify } from "node:util";
import zlib from "node:zlib";

const [gzip, gunzip] = [zlib.gzip, zlib.gunzip].map(promisify);

export async function sendGzipped(reply, type, gzippedBytes) {
  reply.type(type).header("vary", "accept-encoding");
  if (!reply.request.headers["accept-encoding"]?.includes("gzip"))
    return reply.send(await gunzip(gzippedBytes));
  return reply.header("content-encoding", "gzip").send(gzippedBytes);
}

/** For a large reply that may cross one bar of signal. */
export async function sendGzippedJson(reply, body) {
  return sendGzipped(reply, "application/json; charset=utf-8", await gzip(JSON.stringify(body)));
}
