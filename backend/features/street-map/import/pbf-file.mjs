// The outer layer of an .osm.pbf: https://wiki.openstreetmap.org/wiki/PBF_Format
import { promisify } from "node:util";
import { inflate } from "node:zlib";

import { PbfReader } from "pbf";

import { UsageError } from "../../../errors.mjs";
import { decodeWays, SOME_NODES } from "./pbf-block.mjs";

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const READ_AHEAD = 3;
const FULL_BLOCK_ELEMENTS = 8000;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];
const OTHER_COMPRESSIONS = { 4: "LZMA", 5: "bzip2", 6: "LZ4", 7: "Zstandard" };
const OTHER_FORMATS = [
  [/^\W*<(!doctype html|html)/i, "a web page"],
  [/^\W*<(\?xml|osm)/, "XML"],
  [/^PK/, "a zip archive"],
  [/^.\x8b/, "a gzip archive"],
  [/^BZh/, "a bzip2 archive"],
];

const inflateBytes = promisify(inflate);
const cutShort = () => new UsageError("The file is cut short. Download it again.");
const damaged = (at, cause) =>
  new UsageError(`The file is damaged near byte ${at}. Download it again.`, { cause });

async function readBytes(file, position, length) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw cutShort();
  return buffer;
}

async function checkFormat(file, size) {
  if (size === 0) throw new UsageError("The file is empty.");
  const opening = (await readBytes(file, 0, Math.min(size, 64))).toString("latin1");
  if (opening.startsWith("\0") && opening.includes("OSMHeader")) return;
  const [, format] = OTHER_FORMATS.find(([pattern]) => pattern.test(opening)) ?? [];
  throw new UsageError(`The file is ${format ? `${format}, ` : ""}not an OpenStreetMap .osm.pbf.`);
}

/** Whatever a decoder throws, the cause is the bytes that it was given. */
async function decoding(at, decode) {
  try {
    return await decode();
  } catch (error) {
    throw error instanceof UsageError ? error : damaged(at, error);
  }
}

function blobHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.length = pbf.readVarint();
}

function blobField(field, blob, pbf) {
  if (field === 1) blob.raw = pbf.readBytes();
  else if (field === 3) blob.deflated = pbf.readBytes();
  else if (field in OTHER_COMPRESSIONS) {
    throw new UsageError(`The file is compressed with ${OTHER_COMPRESSIONS[field]}. Only zlib can be read.`);
  }
}

async function readBlock(file, { at, length }) {
  const bytes = await readBytes(file, at, length);
  return decoding(at, () => {
    const { raw, deflated } = new PbfReader(bytes).readFields(blobField, {});
    return raw ?? inflateBytes(deflated, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 256 * 1024 });
  });
}

function checkRequiredFeature(field, result, pbf) {
  if (field !== 4) return;
  const feature = pbf.readString();
  if (feature === "HistoricalInformation") {
    throw new UsageError("The file is a history of edits. Download the latest map instead.");
  }
  if (!KNOWN_FEATURES.includes(feature))
    throw new UsageError(`The file needs ${feature}, which can't be read.`);
}

/** The format has no end marker. But writers fill each block before they start the next, so the last is not full. */
async function checkLastBlock(file, block) {
  const bytes = await readBlock(file, block);
  const elements = await decoding(block.at, () => [...decodeWays(bytes)]);
  if (elements.filter((element) => element !== SOME_NODES).length === FULL_BLOCK_ELEMENTS) throw cutShort();
}

/** Where each block of data lies. It reads little but their headers, so a wrong or short file is refused at once. */
export async function listBlocks(file) {
  const { size } = await file.stat();
  await checkFormat(file, size);
  const blocks = [];
  for (let at = 0; at < size;) {
    const headerLength = (await readBytes(file, at, 4)).readUInt32BE();
    if (headerLength > MAX_HEADER_BYTES) throw damaged(at);
    const header = await readBytes(file, at + 4, headerLength);
    const { type, length } = await decoding(at, () => new PbfReader(header).readFields(blobHeaderField, {}));
    if (!["OSMHeader", "OSMData"].includes(type) || !(length <= MAX_BLOCK_BYTES)) throw damaged(at);
    const block = { at: at + 4 + headerLength, length };
    at = block.at + length;
    if (at > size) throw cutShort();
    if (type === "OSMData") blocks.push(block);
    else {
      const bytes = await readBlock(file, block);
      await decoding(block.at, () => new PbfReader(bytes).readFields(checkRequiredFeature));
    }
  }
  if (blocks.length > 0) await checkLastBlock(file, blocks.at(-1));
  return blocks;
}

function* decodingEach(at, elements) {
  try {
    yield* elements;
  } catch (error) {
    throw damaged(at, error);
  }
}

/** Yields `[block, decode(bytes)]`, while the next few blocks are inflated on other threads. */
export async function* decodeBlocks(file, blocks, decode) {
  const reads = [];
  for (const [index, block] of blocks.entries()) {
    for (const coming of blocks.slice(index + reads.length, index + READ_AHEAD)) {
      const read = readBlock(file, coming);
      // A failure is thrown when its turn comes.
      read.catch(() => {});
      reads.push(read);
    }
    const bytes = await reads.shift();
    yield [block, decodingEach(block.at, decode(bytes))];
  }
}
