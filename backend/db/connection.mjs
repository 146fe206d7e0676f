import {
  CamelCasePlugin,
  DefaultConnectionProvider,
  DefaultQueryExecutor,
  Kysely,
  Migrator,
  PostgresAdapter,
  sql,
} from "kysely";

import { unavailable } from "../errors.mjs";
import { loadFolder } from "../loading.mjs";
import { retryWhileLocked } from "./locks.mjs";

export const POSTGRES_CONNECTIONS = 12;

const PLUGINS = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/** For statements outside a transaction. One inside is tried again with its whole transaction. */
class RetryingExecutor extends DefaultQueryExecutor {
  executeQuery(query) {
    return retryWhileLocked(() => super.executeQuery(query));
  }
}

async function dialectFor({ databaseUrl, dataDir }, options) {
  if (!databaseUrl) return (await import("./sqlite.mjs")).sqliteDialect(dataDir, options);
  const { postgresDialect } = await import("./postgres.mjs");
  return postgresDialect(databaseUrl, { ...options, max: POSTGRES_CONNECTIONS });
}

/** All or nothing, and under a lock, so processes may start together. Its connection may wait for that lock. */
async function migrate(config, log) {
  const dialect = await dialectFor(config, { log, forMigrations: true });
  const db = new Kysely({ dialect, plugins: PLUGINS });
  const getMigrations = async () =>
    Object.fromEntries(await loadFolder(new URL("migrations/", import.meta.url)));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}

/** Brings the schema up to date, and connects. */
export async function openDatabase(config, log) {
  await migrate(config, log);
  const dialect = await dialectFor(config, { log });
  const driver = dialect.createDriver();
  await driver.init();
  const executor = new RetryingExecutor(
    dialect.createQueryCompiler(),
    dialect.createAdapter(),
    new DefaultConnectionProvider(driver),
    PLUGINS,
  );
  return new Kysely({ config: { dialect }, dialect, driver, executor });
}

export function isPostgres(db) {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * A PostgreSQL dump is restored as empty tables, then their rows, then their keys. Until these tables have
 * their keys, a row's absence means nothing.
 */
export async function refuseWhileRestoring(db, tables) {
  if (!isPostgres(db)) return;
  const keys = sql`select 1 from pg_constraint where contype = 'p' and conrelid = any(${tables}::regclass[])`;
  if ((await keys.execute(db)).rows.length < tables.length)
    throw unavailable(new Error("The database is being restored"));
}

export async function pingDatabase(db) {
  await db.selectFrom("staff").select("id").limit(1).execute();
}
