import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { newId } from "./ids";
import { listStoredPhotos, nameOfPhoto, removeStoredPhoto, storePhoto, sizeOfPhoto } from "./photo-storage";

// Enough to show a scratch, and small enough to leave a lay-by on one bar of signal.
const LONGEST_SIDE = 1600;
const TARGET_BYTES = 450_000;
const QUALITIES = [0.75, 0.6, 0.45];
const NO_OWNER = "passing";
const UNREADABLE = "That photo can't be opened. Use another.";
const NO_ROOM = "The photo could not be saved. Free some space and try again.";

const failWith = (message) => (cause) => Promise.reject(new Error(message, { cause }));

async function storeAsSmallJpeg(image, name) {
  let saved;
  for (const compress of QUALITIES) {
    saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await sizeOfPhoto(saved.uri)) <= TARGET_BYTES) break;
  }
  return storePhoto(saved.uri, name);
}

/**
 * Makes a JPEG of about 400 kB where the system won't purge it, and resolves to its uri.
 * Without an `owner` it is kept for this run of the app only. A failure is worded for the operator.
 */
export async function keepPhoto(uri, owner = NO_OWNER) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const image = await context.renderAsync().catch(failWith(UNREADABLE));
  try {
    return await storeAsSmallJpeg(image, `${owner}_${newId()}.jpg`).catch(failWith(NO_ROOM));
  } finally {
    // These hold megabytes that the JavaScript collector doesn't know of.
    image.release();
    context.release();
  }
}

/** Deletes a kept photo. Never rejects, since a file left behind harms nothing. */
export function discardPhoto(uri) {
  return removeStoredPhoto(uri).catch(() => {});
}

/** Deletes what a kill left behind: photos of `owner` that are not in `neededUris`, and any with no owner. */
export async function discardStrayPhotos(owner, neededUris) {
  const needed = neededUris.map(nameOfPhoto);
  const isStray = (name) => [owner, NO_OWNER].includes(name.split("_")[0]) && !needed.includes(name);
  const names = await listStoredPhotos().catch(() => []);
  await Promise.all(names.filter(isStray).map(discardPhoto));
}
