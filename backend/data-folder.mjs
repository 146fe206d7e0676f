import { chmodSync, existsSync, mkdirSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { UsageError } from "./errors.mjs";

/** Ends the name of a file that is still being written. */
export const UNFINISHED_SUFFIX = ".part";

const OTHERS_ACCESS = 0o077;
const SHARED_FOLDER = 0o1000;

export const sqliteFile = (dataDir) => path.join(dataDir, "recovery.sqlite");
export const photoFolder = (dataDir) => path.join(dataDir, "photos");

/** A photo's place within the data folder. They are spread over subfolders, so that none grows to millions. */
export const photoFile = (name) => `photos/${name.slice(0, 2)}/${name}`;

/** A backup or a restore makes this file first, and renames it last. */
export const unfinishedDatabase = (folder) => sqliteFile(folder) + UNFINISHED_SUFFIX;

export const isUnfinished = (folder) =>
  existsSync(unfinishedDatabase(folder)) && !existsSync(sqliteFile(folder));

/** By its name within a data folder, which may hold other people's files too. */
export const isOurFile = (name) =>
  name === photoFile(path.basename(name)) || /^(photos|[^/]+\.sqlite(-wal|-shm)?)$/.test(name);

function closeToOthers(entry) {
  const stats = statSync(entry, { throwIfNoEntry: false });
  const mayChange = [0, stats?.uid].includes(process.getuid?.());
  if (!stats || !mayChange || !(stats.mode & OTHERS_ACCESS) || stats.mode & SHARED_FOLDER) return null;
  chmodSync(entry, stats.mode & ~OTHERS_ACCESS);
  return stats;
}

function closeWithContents(entry) {
  if (!closeToOthers(entry)?.isDirectory()) return;
  for (const name of readdirSync(entry)) closeWithContents(path.join(entry, name));
}

/** Makes the folder if need be, and leaves it and our files in it to their owner alone. */
export function makePrivateFolder(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  closeToOthers(folder);
  for (const name of readdirSync(folder)) if (isOurFile(name)) closeWithContents(path.join(folder, name));
}

export function prepareDataFolder({ dataDir, databaseUrl }) {
  if (isUnfinished(dataDir)) {
    throw new UsageError(
      `DATA_DIR: A restore into ${dataDir} did not finish. Run "recovery-driver restore DIR" again, ` +
        "or empty the folder to start with nothing.",
    );
  }
  // With PostgreSQL and an S3 store, nothing need ever be written here.
  if (!databaseUrl || existsSync(dataDir)) makePrivateFolder(dataDir);
}
