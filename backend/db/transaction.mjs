import { isDeadlock } from "./failures.mjs";
import { inWriteTurn } from "./write-turns.mjs";

const MAX_TRIES = 3;

async function commit(db, work) {
  for (let tries = 1; ; tries += 1) {
    const effects = [];
    try {
      const result = await db.transaction().execute((trx) => work(trx, (effect) => effects.push(effect)));
      return { result, effects };
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
    }
  }
}

/**
 * Runs `work(trx, afterCommit)` as one transaction, again if PostgreSQL picks it to end a deadlock.
 * Inside it use only `trx`: on SQLite, `context.db` would wait for this transaction for ever.
 * The write stands even if an `afterCommit` effect fails, so such a failure is only logged.
 */
export async function inTransaction(context, work) {
  const { db } = context;
  const { result, effects } = await inWriteTurn(db, () => commit(db, work));
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      context.log.error({ err }, "A step after a commit failed");
    }
  }
  return result;
}
