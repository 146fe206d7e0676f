import { randomUUID } from "node:crypto";

import { files, Paths } from "./expo-file-system";

const CAMERA_FRAME = { width: 4032, height: 3024 };
export const GREY_PIXEL = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==",
  "base64",
);

export const SaveFormat = { JPEG: "jpeg" };
/** Each `{ width, height, format, compress }` that was saved. */
export const savedImages = [];

/** A source on the fake disk keeps its bytes; any other uri becomes a grey pixel. */
function imageOf(source, size) {
  async function saveAsync(options) {
    const uri = `${Paths.cache.uri}/ImageManipulator/${randomUUID()}.jpg`;
    files.set(uri, files.get(source) ?? GREY_PIXEL);
    savedImages.push({ ...size, ...options });
    return { uri, ...size };
  }
  return { ...size, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(source, { maxWidth, maxHeight }) {
    const { width, height } = CAMERA_FRAME;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    return { renderAsync: async () => imageOf(source, size), release() {} };
  },
};

export function resetFake() {
  savedImages.length = 0;
}
