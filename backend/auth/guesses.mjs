import { MINUTE } from "@recovery/common/rules/time-spans";

import { inTransaction } from "../db/transaction.mjs";
import { createTurns } from "../in-turn.mjs";
import { countAttempts, rateLimit, refundAttempts } from "./rate-limits.mjs";
import { digest } from "./secrets.mjs";
import { findKnownDevice, insertKnownDevice } from "./session-queries.mjs";

const guessLimit = (key, max) => rateLimit(key, max, 15 * MINUTE);

export async function rememberDevice(trx, ownerId, deviceKey) {
  if (deviceKey) await insertKnownDevice(trx, { ownerId, keyHash: digest(deviceKey) });
}

async function hasSignedInBefore(db, ownerId, { deviceKey, tokenHash }) {
  if (tokenHash) return true;
  return Boolean(deviceKey && (await findKnownDevice(db, { ownerId, keyHash: digest(deviceKey) })));
}

/**
 * Devices that have signed in before are counted apart from strangers. On either side, one device or address
 * runs out before the account does. Counts belong to the stored hash, so a new password or code starts afresh.
 */
async function guessLimits(db, { secret, attempt }, { ownerId = "", hash = null } = {}) {
  const { email, address, deviceKey, tokenHash } = attempt;
  const target = `${secret} ${email} ${hash}`;
  if (await hasSignedInBefore(db, ownerId, attempt)) {
    return [guessLimit(`${target} on ${tokenHash ?? deviceKey}`, 10), guessLimit(`${target} known`, 50)];
  }
  return [
    guessLimit(`${target} from ${address}`, 10),
    guessLimit(target, 15),
    guessLimit(`guesses from ${address}`, 1000),
  ];
}

const inTurn = createTurns();

/**
 * Tries a password or a code. `attempt` is `{email, address}`, with the caller's `deviceKey` or `tokenHash`.
 * `find()` answers the stored `{ownerId, hash}`, if any. `check(stored)` throws for a wrong guess; what it
 * answers goes to `proceed(checked, {trx, afterCommit})`. The guess is counted first, so parallel guesses count,
 * and given back if right. An account's guesses take turns, so that many right ones at once aren't refused.
 */
export function tryGuess(context, { secret, attempt, find, check, proceed }) {
  return inTurn(`${secret} ${attempt.email}`, async () => {
    const stored = await find();
    const limits = await guessLimits(context.db, { secret, attempt }, stored);
    await countAttempts(context, limits);
    const checked = await check(stored);
    return inTransaction(context, async (trx, afterCommit) => {
      await refundAttempts(trx, limits);
      await rememberDevice(trx, stored.ownerId, attempt.deviceKey);
      return proceed(checked, { trx, afterCommit });
    });
  });
}
