import { isLockTimeout } from "./failures.mjs";
import { retryWhileLocked } from "./locks.mjs";
import { queueRetry, queueWrite, retriesMovedAt } from "./write-queue.mjs";

async function commit(db, work) {
  const effects = [];
  const result = await db.transaction().execute((trx) => work(trx, (effect) => effects.push(effect)));
  return { result, effects };
}

/**
 * Runs `work(trx, afterCommit)` as one transaction, and again if it meets a lock.
 * Inside it use only `trx`: on SQLite, `context.db` would wait for this transaction for ever.
 * The write stands even if an `afterCommit` effect fails, so such a failure is only logged.
 */
export async function inTransaction(context, work) {
  const { db } = context;
  const write = () => commit(db, work);
  const { result, effects } = await retryWhileLocked(
    (millisLeft) => (millisLeft ? queueRetry(db, write, millisLeft) : queueWrite(db, write)),
    () => retriesMovedAt(db),
  );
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
 * Runs `work(trx, items)` in one commit. If that meets a lock, each item is written alone, so that only the
 * locked ones wait. Resolves after the first try, with a promise of `work`'s answer for each item.
 */
export async function writeTogether(context, items, work) {
  const { db } = context;
  const together = queueWrite(db, () => db.transaction().execute((trx) => work(trx, items)));
  const metLock = await together.then(() => false, isLockTimeout);
  return items.map((item) => (metLock ? inTransaction(context, (trx) => work(trx, [item])) : together));
}
