import { formatSpan, MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { CLOCK_SKEW, isoNow } from "../clock.mjs";
import { inTransaction } from "../db/transaction.mjs";
import { ApiError } from "../errors.mjs";
import { returnAttempt, takeAttempt, windowEnd } from "./rate-limit-queries.mjs";
import { digest } from "./secrets.mjs";

/** Counts are kept in the database, so processes share them, and under a hash of `key`, which may name a person. */
export function rateLimit(key, max, windowMillis, message) {
  return { key, max, windowMillis, message };
}

/** Throws 429 once the limit's attempts are used up. Inside a transaction, pass it as `db`. */
export async function countAttempt(context, limit, db = context.db) {
  const { key, max, windowMillis, message = "Too many tries." } = limit;
  const keyHash = digest(key);
  const [now, resetsAt] = [isoNow(context), isoNow(context, windowMillis)];
  // A window that ends later than a new one would was opened before the clock stepped back.
  const latestReset = isoNow(context, windowMillis + CLOCK_SKEW);
  if (await takeAttempt(db, { keyHash, max, now, resetsAt, latestReset })) return;

  const wait = Math.max(SECOND, toMillis((await windowEnd(db, keyHash)) ?? now) - context.now());
  const spoken = formatSpan(Math.ceil(wait / MINUTE) * MINUTE);
  const retryAfter = Math.ceil(wait / SECOND);
  throw new ApiError(429, "too_many", `${message} Try again in ${spoken}.`, { retryAfter });
}

/** Counts against every limit or, if one refuses, against none. */
export function countAttempts(context, limits) {
  return inTransaction(context, async (trx) => {
    for (const limit of limits) await countAttempt(context, limit, trx);
  });
}

export async function refundAttempts(trx, limits) {
  for (const { key } of limits) await returnAttempt(trx, digest(key));
}
