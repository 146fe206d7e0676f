// A photo sent in parts. They wait in the database, so that any process can take the next, even after a restart.
import { readFile } from "node:fs/promises";

import { DAY, HOUR } from "@recovery/common/rules/time-spans";

import { countAttempts, rateLimit } from "../../auth/rate-limits.mjs";
import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { invalid, tooLarge, unauthorised } from "../../errors.mjs";
import { createTurns } from "../../in-turn.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { findMedia } from "./media-queries.mjs";
import { mediaUrlFor, photosAnHour, uploadPhoto } from "./media.mjs";
import { withSpooledUpload } from "./spooled-upload.mjs";
import {
  deleteOtherUploads,
  deleteUpload,
  insertPart,
  readParts,
  unfinishedUploadsOf,
  uploadsIdleSince,
} from "./upload-part-queries.mjs";

export const MAX_PART_BYTES = 256 * 1024;
/** For one account's unfinished uploads together, and so for any one of them. */
export const MAX_HELD_BYTES = 4 * 1024 * 1024;
const MIN_PART_BYTES = 1024;
const PARTS_PER_PHOTO = 100;
const ABANDONED_AFTER = DAY;
const UNUSABLE_PHOTO_STATUSES = [413, 415];

// Only one of an account's parts, or assembled photos, is in memory at a time.
const inTurn = createTurns();

/** Under the operator's lock, as every change to their parts is, so that what remains never has a gap. */
function discard(context, upload) {
  return inTransaction(context, async (trx) => {
    await lockOperator(trx, upload.operatorId);
    await deleteUpload(trx, upload);
  });
}

/** Answers how many bytes are `received`. The last part is not stored: it answers `allParts` instead. */
function appendPart(context, upload, { offset, bytes }) {
  const { operatorId, uploadId, url, size } = upload;
  return inTransaction(context, async (trx) => {
    if (!(await lockOperator(trx, operatorId))) throw unauthorised();
    if (await findMedia(trx, url)) return { received: size };
    const unfinished = await unfinishedUploadsOf(trx, operatorId);
    const received = unfinished.find((held) => held.uploadId === uploadId)?.received ?? 0;
    if (offset !== received) return { received };
    if (offset + bytes.length === size) return { allParts: [...(await readParts(trx, upload)), bytes] };

    const heldBytes = unfinished.reduce((sum, held) => sum + held.received, bytes.length);
    if (heldBytes > MAX_HELD_BYTES) await deleteOtherUploads(trx, upload);
    await insertPart(trx, { operatorId, uploadId, firstByte: offset, bytes, receivedAt: isoNow(context) });
    return { received: offset + bytes.length };
  });
}

function checkFit({ offset, size }, { length }) {
  if (offset + length > size) throw invalid({ body: "This part runs past the photo's size." });
  if (offset + length < size && length < MIN_PART_BYTES)
    throw invalid({ body: `Every part but the last needs at least ${MIN_PART_BYTES} bytes.` });
}

/** A part that isn't the next one changes nothing, and `received` tells its sender where to go on from. */
export async function uploadPart(context, { operator, address, key, offset, size, chunks }) {
  if (size > MAX_HELD_BYTES)
    throw tooLarge(`A photo sent in parts can be at most ${MAX_HELD_BYTES / 1024 / 1024} MB.`);
  const maxParts = photosAnHour(operator) * PARTS_PER_PHOTO;
  await countAttempts(context, [rateLimit(`parts ${operator.id}`, maxParts, HOUR, "Too many photos.")]);
  const url = mediaUrlFor(operator.id, key);
  const upload = { operatorId: operator.id, uploadId: `${url} ${size}`, url, size };

  async function take(file) {
    const bytes = await readFile(file);
    checkFit({ offset, size }, bytes);
    const { received, allParts } = await appendPart(context, upload, { offset, bytes });
    if (!allParts) return received;
    await uploadPhoto(context, { operator, address, key, chunks: allParts }).catch(async (error) => {
      if (UNUSABLE_PHOTO_STATUSES.includes(error.status)) await discard(context, upload);
      throw error;
    });
    await discard(context, upload);
    return size;
  }

  const received = await withSpooledUpload(chunks, (file) => inTurn(operator.id, () => take(file)));
  return { received, mediaUrl: received === size ? url : null };
}

export async function purgeAbandonedUploads(context) {
  for (const upload of await uploadsIdleSince(context.db, isoNow(context, -ABANDONED_AFTER)))
    await discard(context, upload);
}
