// A backup is a data folder with a list of checksums. In both directions the database is begun first and put in
// place last, so a folder shows whether it was finished.
import { existsSync } from "node:fs";
import { open, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import pLimit from "p-limit";

import {
  isOurFile,
  isUnfinished,
  makePrivateFolder,
  photoFile,
  sqliteFile,
  unfinishedDatabase,
} from "../../data-folder.mjs";
import { UsageError } from "../../errors.mjs";
import { isSoundDatabase, mediaUrlsIn, predatesChecksums, snapshotSqlite } from "./backup-queries.mjs";
import {
  checksumOf,
  copyWithChecksum,
  DATABASE_NAME,
  EMPTY_CHECKSUM,
  LIST_NAME,
  otherFilesIn,
  readChecksums,
  writeChecksums,
} from "./checksums.mjs";

const COPIED_AT_ONCE = 8;
const SNAPSHOT_TRIES = 4;
const ERASURE_MILLIS = 200;
const FAULTS_NAMED = 20;

export function listFaults(faults) {
  const rest = faults.length - FAULTS_NAMED;
  const lines = [...faults.slice(0, FAULTS_NAMED), ...(rest > 0 ? [`and ${rest} more`] : [])];
  return lines.map((line) => `  ${line}\n`).join("");
}

function refusePostgres({ databaseUrl }) {
  if (!databaseUrl) return;
  throw new UsageError(
    "DATABASE_URL is set. Use PostgreSQL's own pg_dump and pg_restore, and copy the photos after each dump.",
  );
}

/** Takes an empty folder, or one that an interrupted run left. */
async function claimFolder(folder, { outside }) {
  if (!path.relative(outside, folder).startsWith(".."))
    throw new UsageError(`Choose a folder outside ${outside}.`);
  if (existsSync(folder) && !isUnfinished(folder) && (await readdir(folder)).length)
    throw new UsageError(`${folder} isn't empty. Choose a new or empty folder.`);
  makePrivateFolder(folder);
  await writeFile(unfinishedDatabase(folder), "", { mode: 0o600, flush: true });
}

/** Answers the photo files that the copy refers to. */
async function copyDatabase(config, { from, to }) {
  const draft = await open(unfinishedDatabase(to), "w");
  try {
    snapshotSqlite(sqliteFile(from), unfinishedDatabase(to));
    await draft.sync();
  } finally {
    await draft.close();
  }
  return config.s3 ? [] : mediaUrlsIn(unfinishedDatabase(to)).map((url) => photoFile(path.basename(url)));
}

/** Adds each file that it finds to `checksums`. */
async function copyFiles(names, folders, checksums) {
  await pLimit(COPIED_AT_ONCE).map(new Set(names), async (name) => {
    const checksum = await copyWithChecksum(name, folders);
    if (checksum) checksums.set(name, checksum);
  });
}

function faultIn(name, found, listed) {
  if (!found) return `${name} is missing`;
  if (found === listed) return null;
  if (found === EMPTY_CHECKSUM) return `${name} is empty`;
  return listed ? `${name} is damaged` : null;
}

/** Answers `{files, faults}`. With faults it is still finished, so that one lost photo never stops backups. */
export async function backUp(config, folder) {
  refusePostgres(config);
  const folders = { from: config.dataDir, to: folder };
  if (!existsSync(sqliteFile(config.dataDir)))
    throw new UsageError(`DATA_DIR: There is no database in ${config.dataDir}.`);
  if (!isSoundDatabase(sqliteFile(config.dataDir)))
    throw new UsageError(`The database in ${config.dataDir} is damaged or empty.`);
  await claimFolder(folder, { outside: config.dataDir });

  const checksums = new Map();
  const isLacking = (name) => faultIn(name, checksums.get(name));
  await copyFiles(await otherFilesIn(config.dataDir), folders, checksums);
  let photos;
  // The running service may erase a photo just as the snapshot is taken; the next one no longer names it.
  for (let tries = 1; ; tries += 1) {
    photos = await copyDatabase(config, folders);
    await copyFiles(photos.filter(isLacking), folders, checksums);
    if (!photos.some(isLacking) || tries === SNAPSHOT_TRIES) break;
    await sleep(ERASURE_MILLIS);
  }
  if (!config.s3) dropErasedPhotos(checksums, new Set(photos));
  await removeUnlisted(folder, checksums);

  const files = checksums.size;
  await writeChecksums(folder, checksums.set(DATABASE_NAME, await checksumOf(unfinishedDatabase(folder))));
  await rename(unfinishedDatabase(folder), sqliteFile(folder));
  return { files, faults: photos.map(isLacking).filter(Boolean) };
}

/** Once restored, nothing would ever erase these again. */
function dropErasedPhotos(checksums, photos) {
  for (const name of checksums.keys())
    if (name === photoFile(path.basename(name)) && !photos.has(name)) checksums.delete(name);
}

/** Removes copies that were found unwanted, and what an interrupted run left. */
async function removeUnlisted(folder, checksums) {
  for (const name of await otherFilesIn(folder))
    if (isOurFile(name) && !checksums.has(name)) await rm(path.join(folder, name));
}

/** Answers `{files, faults}`. Unless `partial`, any fault leaves the restore unfinished. */
export async function restore(config, folder, { partial }) {
  refusePostgres(config);
  const folders = { from: folder, to: config.dataDir };
  if (!existsSync(sqliteFile(folder)))
    throw new UsageError(`${folder} isn't a finished backup: it has no database.`);
  await claimFolder(config.dataDir, { outside: folder });

  const list = await readChecksums(folder);
  const listed = new Map(list);
  const faults = list && !listed.has(DATABASE_NAME) ? [`${LIST_NAME} is cut short`] : [];
  if (!isSoundDatabase(sqliteFile(folder)))
    throw new UsageError(`The database in ${folder}, ${DATABASE_NAME}, is damaged or empty.`);
  if (!list && !predatesChecksums(sqliteFile(folder))) faults.push(`${LIST_NAME} is missing`);
  const databaseFault = faultIn(
    DATABASE_NAME,
    await checksumOf(sqliteFile(folder)),
    listed.get(DATABASE_NAME),
  );
  if (databaseFault) faults.push(databaseFault);
  listed.delete(DATABASE_NAME);

  const checksums = new Map();
  const photos = await copyDatabase(config, folders);
  await copyFiles([...(await otherFilesIn(folder)), ...photos], folders, checksums);
  for (const name of new Set([...listed.keys(), ...photos])) {
    const fault = faultIn(name, checksums.get(name), listed.get(name));
    if (!fault) continue;
    faults.push(fault);
    checksums.delete(name);
  }
  if (faults.length > 0 && !partial) {
    throw new UsageError(
      `The backup in ${folder} isn't whole:\n${listFaults(faults)}` +
        "Restore another backup, or run this again with --partial to restore the rest.",
    );
  }
  await removeUnlisted(config.dataDir, checksums);
  await rename(unfinishedDatabase(config.dataDir), sqliteFile(config.dataDir));
  return { files: checksums.size, faults };
}
