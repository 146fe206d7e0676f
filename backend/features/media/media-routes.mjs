import multipart from "@fastify/multipart";

import { invalid, tooLarge } from "../../errors.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator, forOperatorOrStaff } from "../../http/route-options.mjs";
import { MAX_PHOTO_BYTES, readPhoto, uploadPhoto } from "./media.mjs";

// Room for the form's boundaries and headers around the photo.
const FORM_BYTES = 16 * 1024;

const photoTooLarge = () => tooLarge(`A photo can be at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB.`);
const noPhoto = () => invalid({ file: "Send one photo, as the multipart field named file." });

async function* uploadedChunks(request) {
  const part = await request.file().catch(() => null);
  if (part?.fieldname !== "file") throw noPhoto();
  try {
    yield* part.file;
  } catch {
    if (!part.file.truncated) throw noPhoto();
  }
  if (part.file.truncated) throw photoTooLarge();
}

export default async function (app) {
  const { context } = app;
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post("/media", forOperator(), (request) => {
    if (request.headers["content-length"] > MAX_PHOTO_BYTES + FORM_BYTES) throw photoTooLarge();
    const { operator, ip: address } = request;
    const chunks = uploadedChunks(request);
    return uploadPhoto(context, { operator, address, key: idempotencyKeyOf(request), chunks });
  });

  app.get("/media/:name", forOperatorOrStaff(), async ({ params, operator, staff }, reply) => {
    const bytes = await readPhoto(context, { name: params.name, operator, staff });
    return reply.type("image/jpeg").send(bytes);
  });
}
