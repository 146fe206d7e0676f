// A backup lists its files as `sha256sum` does, so that tool can check one too.
import { createHash } from "node:crypto";
import { once } from "node:events";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { sqliteFile, UNFINISHED_SUFFIX } from "../../data-folder.mjs";

export const LIST_NAME = "SHA256SUMS";
export const DATABASE_NAME = sqliteFile("");
export const EMPTY_CHECKSUM = createHash("sha256").digest("hex");

export async function checksumOf(file) {
  const hash = createHash("sha256");
  await pipeline(createReadStream(file), hash);
  return hash.digest("hex");
}

/** Copies a file durably, for its owner alone. Answers its checksum, or null if it isn't there. */
export async function copyWithChecksum(name, { from, to }) {
  const source = createReadStream(path.join(from, name));
  try {
    await once(source, "ready");
  } catch (error) {
    if (error.code === "ENOENT") return null;
    throw error;
  }
  const target = path.join(to, name);
  await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
  const hash = createHash("sha256");
  source.on("data", (chunk) => hash.update(chunk));
  await pipeline(source, createWriteStream(target, { mode: 0o600, flush: true }));
  return hash.digest("hex");
}

/** A folder's finished files, other than its database and its list, by their names within it. */
export async function otherFilesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)).split(path.sep))
    .filter((parts) => !parts.some((part) => part.includes(UNFINISHED_SUFFIX)))
    .map((parts) => parts.join("/"))
    .filter((name) => name !== LIST_NAME && !name.startsWith(DATABASE_NAME));
}

export function writeChecksums(folder, checksums) {
  const lines = [...checksums].map(([name, checksum]) => `${checksum}  ${name}\n`);
  return writeFile(path.join(folder, LIST_NAME), lines.join(""), { mode: 0o600, flush: true });
}

/** Checksums by file name, or null for a backup made before 0.3.0, which has no list. */
export async function readChecksums(folder) {
  const list = path.join(folder, LIST_NAME);
  if (!existsSync(list)) return null;
  const lines = (await readFile(list, "utf8")).matchAll(/^([\da-f]{64}) [ *](.+)$/gm);
  return new Map([...lines].map(([, checksum, name]) => [name, checksum]));
}
