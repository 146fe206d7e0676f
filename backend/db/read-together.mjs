import DataLoader from "dataloader";
import { sql } from "kysely";

import { isPostgres } from "./connection.mjs";
import { precompiled } from "./precompiled.mjs";

const BATCHING = { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate };

/** One parameter holds the whole list, so the SQL is the same for any number of keys. */
function isAmongKeys(db, column) {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${[]})`
    : sql`${sql.ref(column)} in (select value from json_each(${[]}))`;
}

/**
 * For what the whole fleet reads every few seconds. Answers `(db, key) => rows`: those of `build(db)` whose
 * `column` is `key`. Callers in one turn of the event loop share a query, so the busier the process, the
 * less each costs. Nothing is kept, and the query starts after every one of them asked.
 * `build` must select `column`, and bind no values. Callers may be given the same rows, so none changes them.
 */
export function readTogether(column, build) {
  const query = precompiled((db) => build(db).where(isAmongKeys(db, column)));
  const rowsWith = (db, keys) => query(db, isPostgres(db) ? keys : JSON.stringify(keys));

  async function rowsForEach(db, keys) {
    const found = new Map(keys.map((key) => [key, []]));
    for (const row of await rowsWith(db, keys)) found.get(row[column]).push(row);
    return keys.map((key) => found.get(key));
  }

  const loaders = new WeakMap();
  return (db, key) => {
    // A transaction holds locks, so it waits for nobody.
    if (db.isTransaction) return rowsWith(db, [key]);
    if (!loaders.has(db)) loaders.set(db, new DataLoader((keys) => rowsForEach(db, keys), BATCHING));
    return loaders.get(db).load(key);
  };
}
