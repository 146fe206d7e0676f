// Neither database is left to wait for a lock: on PostgreSQL a wait holds a connection, and on SQLite the whole
// process. They give up at once, and the write is tried again from here.
import { setTimeout as sleep } from "node:timers/promises";

import { PostgresAdapter } from "kysely";

import { isLockTimeout } from "./failures.mjs";

const LONGEST_WAIT_MILLIS = 3000;
const LONGEST_PAUSE_MILLIS = 100;

/** Runs `attempt` until no lock stands in its way, for a few seconds at most. A retry is given the time left. */
export async function retryWhileLocked(attempt) {
  let deadline;
  for (let retries = 0; ; retries += 1) {
    try {
      return await attempt(deadline && deadline - performance.now());
    } catch (error) {
      deadline ??= performance.now() + LONGEST_WAIT_MILLIS;
      if (!isLockTimeout(error) || performance.now() > deadline) throw error;
      // At random, so that two writes that blocked each other don't meet again.
      await sleep(Math.random() * Math.min(LONGEST_PAUSE_MILLIS, 10 * 2 ** retries));
    }
  }
}

/** For sweeps: a select that passes over rows that another transaction holds. SQLite has no row locks. */
export function skipLocked(query, db) {
  return db.getExecutor().adapter instanceof PostgresAdapter ? query.forNoKeyUpdate().skipLocked() : query;
}
