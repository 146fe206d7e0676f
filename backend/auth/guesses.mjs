import { MINUTE } from "@recovery/common/rules/time-spans";

import { inTransaction } from "../db/transaction.mjs";
import { createTurns } from "../in-turn.mjs";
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

const inTurn = createTurns();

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
