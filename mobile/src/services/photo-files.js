import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { newId } from "./ids";
import { removeShelvedPhoto, shelvePhoto, sizeOfPhoto } from "./photo-shelf";

// Enough to show a scratch, and small enough to leave a lay-by on one bar of signal.
const LONGEST_SIDE = 1600;
const TARGET_BYTES = 450_000;
const QUALITIES = [0.75, 0.6, 0.45];

async function shrink(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const side = original.width >= original.height ? "width" : "height";
  const image =
    original[side] > LONGEST_SIDE ? await context.resize({ [side]: LONGEST_SIDE }).renderAsync() : original;
  try {
    let saved;
    for (const compress of QUALITIES) {
      saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await sizeOfPhoto(saved.uri)) <= TARGET_BYTES) break;
    }
    return saved.uri;
  } finally {
    // A decoded camera frame is about 50 MB that the JavaScript collector doesn't know of.
    for (const held of new Set([context, original, image])) held.release();
  }
}

/** Makes a JPEG of about 400 kB where the system won't purge it, and resolves to its uri. */
export async function keepPhoto(uri) {
  return shelvePhoto(await shrink(uri), `${newId()}.jpg`);
}

/** Deletes a kept photo. Never rejects, since a file left behind harms nothing. */
export function discardPhoto(uri) {
  return removeShelvedPhoto(uri).catch(() => {});
}
