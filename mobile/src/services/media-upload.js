// Photos leave in small parts, one at a time. A tap's request then waits behind one part at most, and a
// lost signal costs one part.
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { SECOND } from "@recovery/common/rules/time-spans";
import pLimit from "p-limit";

import { api } from "./api-client";
import { newId } from "./ids";
import { readStoredPhoto } from "./photo-storage";

// Half a second of one bar of signal. Anything smaller would be mostly headers and waiting.
const SMALLEST_PART = 5000;
const LARGEST_PART = 256_000;
const MILLIS_PER_PART = SECOND;
const PART_TIMEOUT = 30 * SECOND;

const inTurn = pLimit(1);

function nextPartLength(length, tookMillis) {
  const fitting = Math.round((length * MILLIS_PER_PART) / Math.max(1, tookMillis));
  return Math.min(LARGEST_PART, Math.max(SMALLEST_PART, fitting));
}

async function sendParts(uri, { onProgress, ...options }) {
  const photo = await readStoredPhoto(uri);
  let [offset, length] = [0, SMALLEST_PART];
  for (;;) {
    const sentAt = performance.now();
    // A copy, since axios sends the whole buffer behind a view.
    const { received, mediaUrl } = await api.post(
      "/media/parts",
      photo.slice(offset, offset + length).buffer,
      {
        ...options,
        params: { offset, size: photo.length },
        headers: { "Content-Type": "application/octet-stream" },
        timeout: PART_TIMEOUT,
      },
    );
    if (mediaUrl) return mediaUrl;
    [offset, length] = [received, nextPartLength(length, performance.now() - sentAt)];
    onProgress(received / photo.length);
  }
}

/**
 * Resolves to the `mediaUrl`, going on from whatever the server holds under `idempotencyKey`.
 * `onProgress` gets a fraction from 0 to 1.
 */
export function uploadImage(uri, options) {
  return inTurn(sendParts, uri, options);
}

/** For a photo that is in no queue: waits out lost signal and outages, until `signal` aborts it. */
export async function uploadImagePatiently(uri, { onProgress, signal }) {
  const idempotencyKey = newId();
  for (;;) {
    try {
      return await uploadImage(uri, { onProgress, signal, idempotencyKey });
    } catch (error) {
      if (!error.noSignal && error.status !== 503) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_MILLIS));
    }
  }
}
