import { openDiskStorage } from "./disk-storage.mjs";

/** `{put(name, bytes), get(name) → bytes or null, remove(name), check()}`. `put` resolves once it is durable. */
export async function openPhotoStorage({ s3, dataDir }) {
  return s3 ? (await import("./s3-storage.mjs")).openS3Storage(s3) : openDiskStorage(dataDir);
}
