import Database from "better-sqlite3";

function reading(file, read) {
  const database = new Database(file, { readonly: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

/** Writes one moment of a database that may be in use to an empty file. */
export function snapshotSqlite(file, target) {
  reading(file, (database) => database.prepare("vacuum into ?").run(target));
}

/** SQLite itself passes an empty file, so this also looks for our tables. */
export function isSoundDatabase(file) {
  try {
    return reading(
      file,
      (database) =>
        database.pragma("quick_check", { simple: true }) === "ok" &&
        database.prepare("select count(*) from kysely_migration").pluck().get() > 0,
    );
  } catch {
    return false;
  }
}

/** Backups have had a list of checksums since the release that brought the fifth migration. */
export function predatesChecksums(file) {
  const later = "select 1 from kysely_migration where name >= '0005'";
  return reading(file, (database) => !database.prepare(later).get());
}

export function mediaUrlsIn(file) {
  return reading(file, (database) => database.prepare("select url from media").pluck().all());
}
