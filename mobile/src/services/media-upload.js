import { MINUTE } from "@recovery/common/rules/time-spans";

import { api } from "./api-client";
import { formPartOf } from "./photo-storage";

/** Resolves to the `mediaUrl`. `onProgress` gets a fraction from 0 to 1. */
export async function uploadImage(uri, { onProgress, idempotencyKey } = {}) {
  const form = new FormData();
  form.append("file", await formPartOf(uri));
  const { mediaUrl } = await api.post("/media", form, {
    idempotencyKey,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: 3 * MINUTE,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
  });
  return mediaUrl;
}
