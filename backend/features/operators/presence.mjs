import { setImmediate as nextTurn } from "node:timers/promises";

import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { inTransaction } from "../../db/transaction.mjs";
import { markSeen } from "./operator-queries.mjs";

/** An online operator not heard from for this long has gone quiet. */
export const QUIET_AFTER = MINUTE;
const FRESH_MILLIS = 15 * SECOND;
const OVERDUE_MILLIS = 40 * SECOND;
const WRITE_EVERY_MILLIS = 2 * SECOND;

/** Keeps `operators.lastSeenAt` within about 20 seconds, in batches, so that a poll costs no disk write. */
export function createPresence(context) {
  const unwritten = new Map();
  let nextWrite = null;

  async function write() {
    await nextTurn();
    nextWrite = null;
    const idsBySecond = new Map();
    for (const [id, second] of unwritten) {
      if (!idsBySecond.has(second)) idsBySecond.set(second, []);
      idsBySecond.get(second).push(id);
    }
    unwritten.clear();
    if (!idsBySecond.size) return;
    await inTransaction(context, async (trx) => {
      for (const [second, ids] of idsBySecond)
        await markSeen(trx, ids, new Date(second * SECOND).toISOString());
    }).catch((err) => context.log.warn({ err }, "Couldn't record who was heard from"));
  }

  const flush = () => (nextWrite ??= write());
  const timer = setInterval(flush, WRITE_EVERY_MILLIS).unref();

  return {
    /** An operator back from silence is written at once, so that nothing goes on treating them as quiet. */
    note(operator) {
      const now = context.now();
      const age = Math.abs(now - toMillis(operator.lastSeenAt));
      if (age >= FRESH_MILLIS) unwritten.set(operator.id, Math.floor(now / SECOND));
      return age >= OVERDUE_MILLIS ? flush() : null;
    },
    close() {
      clearInterval(timer);
      return flush();
    },
  };
}
