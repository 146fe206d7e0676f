import { isPostgres } from "./connection.mjs";
import { isDeadlock } from "./failures.mjs";
import { inWriteTurn } from "./write-turns.mjs";

const MAX_TRIES = 3;

async function againAfterDeadlock(write) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await write();
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
    }
  }
}

const takeTurnToWrite = (db, write) => inWriteTurn(db, () => againAfterDeadlock(write));

async function commit(db, work) {
  const effects = [];
  const result = await db.transaction().execute((trx) => work(trx, (effect) => effects.push(effect)));
  return { result, effects };
}

/**
 * Runs `work(trx, afterCommit)` as one transaction, again if PostgreSQL picks it to end a deadlock.
 * Inside it use only `trx`: on SQLite, `context.db` would wait for this transaction for ever.
 * The write stands even if an `afterCommit` effect fails, so such a failure is only logged.
 */
export async function inTransaction(context, work) {
  const { db } = context;
  const { result, effects } = await takeTurnToWrite(db, () => commit(db, work));
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      context.log.error({ err }, "A step after a commit failed");
    }
  }
  return result;
}

/**
 * Runs `work(db)`, whose statements are each safe to repeat and need not stand or fall together.
 * SQLite still shares one commit, which is its main cost. PostgreSQL saves a transaction's round trips.
 */
export function asSeparateWrites({ db }, work) {
  return takeTurnToWrite(db, () => (isPostgres(db) ? work(db) : db.transaction().execute(work)));
}
