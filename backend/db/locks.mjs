// Neither database is left to wait for a lock: on PostgreSQL a wait holds a connection, and on SQLite the whole
// process. They give up at once, and the write is tried again from here.
import { setTimeout as sleep } from "node:timers/promises";

import { PostgresAdapter, sql } from "kysely";

import { isLockTimeout } from "./failures.mjs";

const LONGEST_WAIT_MILLIS = 3000;
const LONGEST_BUSY_WAIT_MILLIS = 20000;
const LONGEST_PAUSE_MILLIS = 100;

const hasRowLocks = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * Runs `attempt` until no lock stands in its way, and gives a retry `millisLeft()`. The wait starts afresh at
 * `movedAt()`, when another waiting write last got through: that is a busy row, and not a stuck one.
 */
export async function retryWhileLocked(attempt, movedAt = () => 0) {
  let metAt;
  const millisLeft = () =>
    Math.min(Math.max(metAt, movedAt()) + LONGEST_WAIT_MILLIS, metAt + LONGEST_BUSY_WAIT_MILLIS) -
    performance.now();
  for (let retries = 0; ; retries += 1) {
    try {
      return await attempt(retries > 0 ? millisLeft : undefined);
    } catch (error) {
      metAt ??= performance.now();
      if (!isLockTimeout(error) || millisLeft() <= 0) throw error;
      // At random, so that two writes that blocked each other don't meet again.
      await sleep(Math.random() * Math.min(LONGEST_PAUSE_MILLIS, 10 * 2 ** retries));
    }
  }
}

/** For sweeps: a select that passes over rows that another transaction holds. SQLite has no row locks. */
export function skipLocked(query, db) {
  return hasRowLocks(db) ? query.forNoKeyUpdate().skipLocked() : query;
}

/** For sweeps: an update of the rows that `narrow(select)` finds, but for those that another transaction holds. */
export function updateUnlocked(db, table, narrow) {
  return db.updateTable(table).where("id", "in", skipLocked(narrow(db.selectFrom(table).select("id")), db));
}

/** For a row that our own writes queue on: from this update to its commit, a transaction waits longer for locks. */
export function waitingItsTurn(update, trx) {
  return hasRowLocks(trx) ? update.where(sql`set_config('lock_timeout', '1s', true) is not null`) : update;
}
