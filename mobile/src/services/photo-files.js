import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { newId } from "./ids";
import { listStoredPhotos, nameOfPhoto, removeStoredPhoto, storePhoto, sizeOfPhoto } from "./photo-storage";

// Enough to show a scratch, and small enough to leave a lay-by on one bar of signal.
const LONGEST_SIDE = 1600;
const TARGET_BYTES = 450_000;
const QUALITIES = [0.75, 0.6, 0.45];
const NO_OWNER = "passing";

async function shrink(uri) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const image = await context.renderAsync();
  try {
    let saved;
    for (const compress of QUALITIES) {
      saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await sizeOfPhoto(saved.uri)) <= TARGET_BYTES) break;
    }
    return saved.uri;
  } finally {
    // These hold megabytes that the JavaScript collector doesn't know of.
    image.release();
    context.release();
  }
}

/**
 * Makes a JPEG of about 400 kB where the system won't purge it, and resolves to its uri.
 * Without an `owner` it is kept for this run of the app only.
 */
export async function keepPhoto(uri, owner = NO_OWNER) {
  return storePhoto(await shrink(uri), `${owner}_${newId()}.jpg`);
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
