import multipart from "@fastify/multipart";

import { invalid, tooLarge } from "../../errors.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator, forOperatorOrStaff } from "../../http/route-options.mjs";
import { MAX_PHOTO_BYTES, readPhoto, uploadPhoto } from "./media.mjs";

// Room for the form's boundaries and headers around the photo.
const FORM_BYTES = 16 * 1024;

const photoTooLarge = () => tooLarge(`A photo can be at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB.`);
const noPhoto = () => invalid({ file: "Send one photo, as the multipart field named file." });

async function readUploadedFile(request) {
  try {
    const part = await request.file();
    if (part?.fieldname === "file") return await part.toBuffer();
  } catch (error) {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") throw photoTooLarge();
  }
  throw noPhoto();
}

export default async function (app) {
  const { context } = app;
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post("/media", forOperator(), (request) => {
    if (request.headers["content-length"] > MAX_PHOTO_BYTES + FORM_BYTES) throw photoTooLarge();
    const { operator, ip: address } = request;
    const readBytes = () => readUploadedFile(request);
    return uploadPhoto(context, { operator, address, key: idempotencyKeyOf(request), readBytes });
  });

  app.get("/media/:name", forOperatorOrStaff(), async ({ params, operator, staff }, reply) => {
    const bytes = await readPhoto(context, { name: params.name, operator, staff });
    return reply.type("image/jpeg").send(bytes);
  });
}
