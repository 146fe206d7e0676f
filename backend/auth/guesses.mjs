import { MINUTE } from "@recovery/common/rules/time-spans";

import { inTransaction } from "../db/transaction.mjs";
import { countAttempts, rateLimit, refundAttempts } from "./rate-limits.mjs";

const GUESS_WINDOW = 15 * MINUTE;

/**
 * Wrong passwords or reset codes, as `[from this address, from anywhere, at any account]`. One address runs
 * out before the account does, so a stranger at one address can't keep its owner from signing in.
 */
export function guessLimits(secret, account, address) {
  return [
    rateLimit(`${secret} ${account} from ${address}`, 10, GUESS_WINDOW),
    rateLimit(`${secret} ${account}`, 15, GUESS_WINDOW),
    rateLimit(`guesses from ${address}`, 1000, GUESS_WINDOW),
  ];
}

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
