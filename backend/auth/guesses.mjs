import { inTransaction } from "../db/transaction.mjs";
import { guessLimits } from "../features/accounts/account-limits.mjs";
import { countAttempts, refundAttempts } from "./rate-limits.mjs";

const lastInLine = new Map();

/** Runs `work` once all earlier work under the same key has settled. */
function inTurn(key, work) {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  const leave = () => lastInLine.get(key) === turn && lastInLine.delete(key);
  lastInLine.set(key, turn);
  turn.then(leave, leave);
  return turn;
}

/**
 * Tries a password or a code. `check()` throws for a wrong one; what it answers goes to
 * `proceed(checked, {trx, afterCommit})`. The guess is counted first, so parallel guesses count, and given
 * back if right. An account's guesses take turns, so that many right ones at once aren't refused.
 */
export function tryGuess(context, { secret, account, address, check, proceed }) {
  const limits = guessLimits(secret, account, address);
  return inTurn(`${secret} ${account}`, async () => {
    await countAttempts(context, limits);
    const checked = await check();
    return inTransaction(context, async (trx, afterCommit) => {
      await refundAttempts(trx, limits);
      return proceed(checked, { trx, afterCommit });
    });
  });
}
