import { CamelCasePlugin, Kysely, Migrator, PostgresAdapter } from "kysely";

import { loadFolder } from "../loading.mjs";

export const POSTGRES_CONNECTIONS = 12;

/** No value is nested, and the plugin's own search for nested ones is most of what it costs. */
class FlatCamelCasePlugin extends CamelCasePlugin {
  mapRow(row) {
    const renamed = {};
    for (const name in row) renamed[this.camelCase(name)] = row[name];
    return renamed;
  }
}

async function dialectFor({ databaseUrl, dataDir }, log) {
  if (databaseUrl)
    return (await import("./postgres.mjs")).postgresDialect(databaseUrl, { log, max: POSTGRES_CONNECTIONS });
  return (await import("./sqlite.mjs")).sqliteDialect(dataDir);
}

/** All or nothing, and under a lock, so processes may start together. */
async function migrate(db) {
  const getMigrations = async () =>
    Object.fromEntries(await loadFolder(new URL("migrations/", import.meta.url)));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(config, log) {
  const db = new Kysely({ dialect: await dialectFor(config, log), plugins: [new FlatCamelCasePlugin()] });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export function isPostgres(db) {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

export async function pingDatabase(db) {
  await db.selectFrom("staff").select("id").limit(1).execute();
}
