import { isLockTimeout } from "./failures.mjs";
import { retryWhileLocked } from "./locks.mjs";
import { queueRetry, queueWrite, retriesMovedAt } from "./write-queue.mjs";

// Most locks are another batch of ours, soon gone, and a busy service can't afford a commit for each item.
const TRIES_TOGETHER = 5;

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
 * Runs `work(trx, items)` in one commit. If that keeps meeting a lock, each item is written alone, so that only
 * the locked ones wait. Resolves without waiting for those, with a promise of `work`'s answer for each item.
 */
export async function writeTogether(context, items, work) {
  const { db } = context;
  for (let tries = 0; tries < TRIES_TOGETHER; tries += 1) {
    const together = queueWrite(db, () => db.transaction().execute((trx) => work(trx, items)));
    const metLock = await together.then(() => false, isLockTimeout);
    if (!metLock) return items.map(() => together);
  }
  return items.map((item) => inTransaction(context, (trx) => work(trx, [item])));
}
