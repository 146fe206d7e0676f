import * as z from "zod";

import { invalid, tooLarge } from "../../errors.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator } from "../../http/route-options.mjs";
import { MAX_PART_BYTES, uploadPart } from "./upload-parts.mjs";

const BYTES = "application/octet-stream";

const byteCount = (least) => {
  const message = `Give a whole number of bytes, from ${least}.`;
  return z.coerce.number(message).int(message).min(least, message);
};
const partQuery = z.object({ offset: byteCount(0), size: byteCount(1) });

async function* partChunks(body) {
  let length = 0;
  try {
    // Left open, so that a refusal can still be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      length += chunk.length;
      if (length > MAX_PART_BYTES) break;
      yield chunk;
    }
  } catch {
    throw invalid({ body: "That part was cut short." });
  } finally {
    body.resume();
  }
  if (length > MAX_PART_BYTES) throw tooLarge(`A part can be at most ${MAX_PART_BYTES / 1024} kB.`);
}

export default function (app) {
  app.addContentTypeParser(BYTES, (request, stream, done) => done(null, stream));

  app.post("/media/parts", forOperator({ querystring: partQuery }), (request) => {
    const { operator, ip: address, query, body } = request;
    const key = idempotencyKeyOf(request);
    if (!key) throw invalid({ "Idempotency-Key": "Send the same key with every part of a photo." });
    if (body !== request.raw) throw invalid({ body: `Send the part's bytes, as ${BYTES}.` });
    return uploadPart(app.context, { operator, address, key, ...query, chunks: partChunks(body) });
  });
}
