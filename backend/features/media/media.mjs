import { randomUUID } from "node:crypto";
import { basename } from "node:path/posix";

import { HOUR } from "@recovery/common/rules/time-spans";

import { countAttempts, rateLimit } from "../../auth/rate-limits.mjs";
import { digest } from "../../auth/secrets.mjs";
import { isoNow } from "../../clock.mjs";
import { notFound } from "../../errors.mjs";
import { createTurns } from "../../in-turn.mjs";
import { wasVetted } from "../operators/operators.mjs";
import { deleteMedia, findMedia, insertMedia } from "./media-queries.mjs";
import { reencodePhoto } from "./photo-encoder.mjs";
import { withSpooledUpload } from "./spooled-upload.mjs";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

// An account's photos are encoded one at a time, so that a pile of them holds up nobody else's.
const inTurn = createTurns();

/** Made from the idempotency key, so that a repeated upload names the photo that the first one stored. */
export function mediaUrlFor(operatorId, key) {
  return `/media/${digest(`${operatorId} ${key || randomUUID()}`).slice(0, 32)}.jpg`;
}

/** The file is durable before its row exists, so a `mediaUrl` never points at nothing. */
async function storePhoto(context, { operatorId, file, key }) {
  const url = mediaUrlFor(operatorId, key);
  if (key && (await findMedia(context.db, url))) return url;
  await context.photos.put(basename(url), await inTurn(operatorId, () => reencodePhoto(file)));
  await insertMedia(context.db, { url, operatorId, createdAt: isoNow(context) });
  return url;
}

/** Anyone can open an account, so one that has never been approved gets little more than its documents. */
export const photosAnHour = (operator) => (wasVetted(operator) ? 600 : 60);

function uploadLimits(operator, address) {
  return [
    rateLimit(`uploads ${operator.id}`, photosAnHour(operator), HOUR, "Too many photos."),
    rateLimit(`uploads from ${address}`, 30000, HOUR, "Too many photos."),
  ];
}

/** `chunks` are read only once the limits have let the upload in. */
export async function uploadPhoto(context, { operator, address, key, chunks }) {
  await countAttempts(context, uploadLimits(operator, address));
  const store = (file) => storePhoto(context, { operatorId: operator.id, file, key });
  return { mediaUrl: await withSpooledUpload(chunks, store) };
}

export async function readPhoto(context, { name, operator, staff }) {
  const media = await findMedia(context.db, `/media/${name}`);
  const bytes = media && (staff || media.operatorId === operator.id) && (await context.photos.get(name));
  if (!bytes) throw notFound();
  return bytes;
}

/** The row goes last, so that a failure leaves something for the next purge to find. */
export async function eraseMedia(context, media) {
  for (const { url } of media) {
    await context.photos.remove(basename(url));
    await deleteMedia(context.db, url);
  }
}
