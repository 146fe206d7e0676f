import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { photoFile, photoFolder, UNFINISHED_SUFFIX } from "../../data-folder.mjs";
import { unavailable } from "../../errors.mjs";

const PROBE_BYTES = 256 * 1024;

/** A new name survives a power cut only once its folder is flushed. Windows can't flush a folder. */
async function flushFolder(folder) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

async function writeDurably(file, bytes) {
  const folder = path.dirname(file);
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushFolder(path.dirname(folder));
  const draft = `${file}.${randomUUID()}${UNFINISHED_SUFFIX}`;
  try {
    await writeFile(draft, bytes, { flush: true, mode: 0o600 });
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await flushFolder(folder);
}

function failAsUnavailable(error) {
  throw unavailable(error);
}

/** Throws unless the folder, or the one that it would be made in, takes a photo. Leaves nothing behind. */
export async function tryWritingIn(folder) {
  if (!existsSync(folder)) return tryWritingIn(path.dirname(folder));
  const probe = path.join(folder, randomUUID() + UNFINISHED_SUFFIX);
  await writeFile(probe, Buffer.alloc(PROBE_BYTES)).finally(() => rm(probe, { force: true }));
}

export function openDiskStorage(dataDir) {
  const fileOf = (name) => path.join(dataDir, photoFile(name));
  return {
    check: () => tryWritingIn(photoFolder(dataDir)),
    put: (name, bytes) => writeDurably(fileOf(name), bytes).catch(failAsUnavailable),
    get: (name) =>
      readFile(fileOf(name)).catch((error) => (error.code === "ENOENT" ? null : failAsUnavailable(error))),
    remove: (name) => rm(fileOf(name), { force: true }).catch(failAsUnavailable),
  };
}
