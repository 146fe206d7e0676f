import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import pLimit from "p-limit";

import { ApiError, tooLarge } from "../../errors.mjs";
import { loadOnUse } from "../../loading.mjs";

const MAX_PHOTO_MEGAPIXELS = 65;
const MAX_DECODED_BYTES = 160e6;
const ORDINARY = { pixels: 17e6, decodedBytes: 40e6, fileBytes: 6e6 };
const ROWS_DECODED_AT_ONCE = 1000;
const STORED_EDGE_PIXELS = 2560;
// Optimised coding would save a few percent, but holds the whole picture in memory.
const STORED_JPEG = { quality: 82, optimiseCoding: false };

// eslint-disable-next-line no-control-regex
const JPEG_PNG_OR_WEBP = /^(\xFF\xD8\xFF|\x89PNG\r\n\x1A\n|RIFF.{4}WEBP)/s;

// Each takes one of Node's four I/O threads, which file reads and writes need too.
const ordinaryQueue = pLimit(2);
const largeQueue = pLimit(1);

const loadSharp = loadOnUse("sharp");
let ready;

function setUpSharp() {
  const sharp = loadSharp();
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

function refuseUnreadable() {
  throw new ApiError(415, "not_an_image", "That isn't a photo that we can read. Send a JPEG, PNG or WebP.");
}

async function openImage(file) {
  const start = await buffer(createReadStream(file, { end: 11 }));
  // Checked first, so that sharp's other decoders (SVG, TIFF, HEIF) never see an upload.
  if (!JPEG_PNG_OR_WEBP.test(start.toString("latin1"))) refuseUnreadable();
  return (ready ??= setUpSharp())(file, { limitInputPixels: false, failOn: "error" });
}

/** About how much memory decoding takes. Interlaced and WebP pictures are held whole, and others in strips. */
function decodedBytes({ format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (format === "webp") return width * height * channels;
  if (format === "jpeg" && isProgressive)
    return width * height * (chromaSubsampling === "4:2:0" ? 3 : channels * 2);
  const rows = isProgressive ? height : Math.min(height, ROWS_DECODED_AT_ONCE);
  return width * rows * channels * (depth === "ushort" ? 2 : 1);
}

/** Refuses a picture that is too large to decode, and answers whether it is of an ordinary size. */
async function isOrdinary(image, fileBytes) {
  const metadata = await image.metadata().catch(refuseUnreadable);
  const size = { pixels: metadata.width * metadata.height, decodedBytes: decodedBytes(metadata), fileBytes };
  if (size.pixels > MAX_PHOTO_MEGAPIXELS * 1e6)
    throw tooLarge(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  if (size.decodedBytes > MAX_DECODED_BYTES)
    throw tooLarge("That picture is too large in this format. Send a smaller one, or a plain JPEG.");
  return Object.keys(ORDINARY).every((measure) => size[measure] <= ORDINARY[measure]);
}

function encode(image) {
  return image
    .rotate()
    .resize(STORED_EDGE_PIXELS, STORED_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg(STORED_JPEG)
    .toBuffer()
    .catch(refuseUnreadable);
}

/** An upright JPEG of the pixels alone: no position, camera details or trailing data survive. */
export async function reencodePhoto(file) {
  const image = await openImage(file);
  const queue = (await isOrdinary(image, (await stat(file)).size)) ? ordinaryQueue : largeQueue;
  return queue(encode, image);
}
