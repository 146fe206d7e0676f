import { existsSync } from "node:fs";
import { copyFile, mkdir, open, readdir, rename } from "node:fs/promises";
import path from "node:path";

import { sqliteFile, UNFINISHED_SUFFIX } from "../../data-folder.mjs";
import { isSoundSqlite, snapshotSqlite } from "../../db/sqlite.mjs";
import { UsageError } from "../../errors.mjs";

// A backup is a data folder. Its database is put in place last, so one that has a database is whole.

function refusePostgres({ databaseUrl }) {
  if (!databaseUrl) return;
  throw new UsageError(
    "DATABASE_URL is set. Use PostgreSQL's own pg_dump and pg_restore, and copy the photos after each dump.",
  );
}

async function claimEmptyFolder(folder, { outside }) {
  if (!path.relative(outside, folder).startsWith(".."))
    throw new UsageError(`Choose a folder outside ${outside}.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length)
    throw new UsageError(`${folder} isn't empty. Choose a new or empty folder.`);
}

async function flush(file) {
  const handle = await open(file, "r+");
  await handle.sync().finally(() => handle.close());
}

/** Everything but the database: photos and imported postcodes. Answers how many files it copied. */
async function copyOtherFiles(from, to) {
  let copied = 0;
  for (const entry of await readdir(from, { withFileTypes: true })) {
    const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)];
    if (source.startsWith(sqliteFile(from)) || source.endsWith(UNFINISHED_SUFFIX)) continue;
    try {
      if (entry.isDirectory()) {
        await mkdir(target, { mode: 0o700 });
        copied += await copyOtherFiles(source, target);
      } else {
        await copyFile(source, target);
        await flush(target);
        copied += 1;
      }
    } catch (error) {
      // The running service may have purged it since the folder was listed.
      if (error.code !== "ENOENT") throw error;
    }
  }
  return copied;
}

/** The database is read first. A photo is stored before anything refers to it, so none can be missed. */
async function copyDataFolder(from, to) {
  await claimEmptyFolder(to, { outside: from });
  const draft = sqliteFile(to) + UNFINISHED_SUFFIX;
  snapshotSqlite(sqliteFile(from), draft);
  await flush(draft);
  const files = await copyOtherFiles(from, to);
  await rename(draft, sqliteFile(to));
  return { files };
}

export function backUp(config, folder) {
  refusePostgres(config);
  if (!existsSync(sqliteFile(config.dataDir)))
    throw new UsageError(`DATA_DIR: There is no database in ${config.dataDir}.`);
  return copyDataFolder(config.dataDir, folder);
}

export function restore(config, folder) {
  refusePostgres(config);
  if (!existsSync(sqliteFile(folder)))
    throw new UsageError(`${folder} isn't a finished backup: it has no database.`);
  if (!isSoundSqlite(sqliteFile(folder))) throw new UsageError(`The database in ${folder} is damaged.`);
  return copyDataFolder(folder, config.dataDir);
}
