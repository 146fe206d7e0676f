import fastq from "fastq";

import { ApiError, tooLarge } from "../../errors.mjs";
import { loadOnUse } from "../../loading.mjs";

const MAX_PHOTO_MEGAPIXELS = 50;
const STORED_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 82;
// Each takes one of Node's four I/O threads, which file reads and writes need too.
const ENCODED_AT_ONCE = 2;

// eslint-disable-next-line no-control-regex
const JPEG_PNG_OR_WEBP = /^(\xFF\xD8\xFF|\x89PNG\r\n\x1A\n|RIFF.{4}WEBP)/s;

const loadSharp = loadOnUse("sharp");
let ready;

function setUpSharp() {
  const sharp = loadSharp();
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

function notAnImage() {
  return new ApiError(415, "not_an_image", "That isn't a photo that we can read. Send a JPEG, PNG or WebP.");
}

function refuseUnreadable() {
  throw notAnImage();
}

const encoder = fastq.promise(
  (image) =>
    image
      .rotate()
      .resize(STORED_EDGE_PIXELS, STORED_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  ENCODED_AT_ONCE,
);

/** An upright JPEG of the pixels alone: no position, camera details or trailing data survive. */
export async function reencodePhoto(bytes) {
  // Checked first, so that sharp's other decoders (SVG, TIFF, HEIF) never see an upload.
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString("latin1", 0, 12))) throw notAnImage();
  const sharp = (ready ??= setUpSharp());
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  return encoder.push(image).catch(refuseUnreadable);
}
