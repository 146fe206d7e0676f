import { existsSync, realpathSync, statSync, writeFileSync } from "node:fs";

import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";

import { sqliteFile } from "../data-folder.mjs";

const STATEMENTS_KEPT = 1000;

function openFile(file, { forMigrations }) {
  // SQLite gives its log files the database's own mode.
  if (!existsSync(file)) writeFileSync(file, "", { flag: "a", mode: 0o600 });
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  // In WAL mode the default, NORMAL, can lose the last commits in a power cut.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // Erased contact details and parts of photos must not linger in the file's free space.
  database.pragma("secure_delete = ON");
  if (!forMigrations) database.pragma("busy_timeout = 0");
  return database;
}

/** SQLite goes on writing to a file that has been removed or replaced, and all of that is lost at the restart. */
function watchForRemoval(database) {
  const files = [database.name, `${realpathSync(database.name)}-wal`];
  const inodeOf = (file) => statSync(file, { throwIfNoEntry: false })?.ino;
  const opened = files.map(inodeOf);
  return () => {
    if (files.every((file, index) => !opened[index] || inodeOf(file) === opened[index])) return;
    const message = "The database file has been removed or replaced. Restart the service.";
    throw new Database.SqliteError(message, "SQLITE_READONLY_DBMOVED");
  };
}

function checkedBeforeCommit(statement, check) {
  const { database, source: sql } = statement;
  if (statement.readonly && sql !== "commit") return statement;
  const checked = (method) => (parameters) => {
    if (sql === "commit" || !database.inTransaction) check();
    return statement[method](parameters);
  };
  return { reader: statement.reader, all: checked("all"), run: checked("run") };
}

function withStatementCache(database) {
  const check = watchForRemoval(database);
  const statements = new LRUCache({
    max: STATEMENTS_KEPT,
    memoMethod: (sql) => checkedBeforeCommit(database.prepare(sql), check),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

/** A plain `begin` fails at its first write if another process has written since its first read. */
class WriteLockingDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** SQLite does roll back schema changes. Unless told so, Kysely leaves a failed migration half applied. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(dataDir, options) {
  const config = { database: withStatementCache(openFile(sqliteFile(dataDir), options)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
