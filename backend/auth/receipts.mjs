// For a write that uses up what allowed it (a free email, a code, a password, the account itself), and so would
// refuse its own retry. It leaves a receipt, which only the same Idempotency-Key and details can find.
import { isoNow } from "../clock.mjs";
import { claimKey } from "../db/idempotency-keys.mjs";
import { ApiError } from "../errors.mjs";
import { digest } from "./secrets.mjs";
import { findReceipt } from "./session-queries.mjs";

/** Nothing without a key. Only a quick hash is stored, so `details` must hold no password or code. */
export function receiptFor(action, key, details) {
  return key && { ownerId: "receipt", action, key: digest(JSON.stringify([action, key, details])) };
}

export async function keepReceipt(context, trx, receipt) {
  if (receipt) await claimKey(trx, { ...receipt, createdAt: isoNow(context) });
}

export async function hasReceipt(context, receipt) {
  return Boolean(receipt && (await findReceipt(context.db, receipt)));
}

/** Runs `first()`, which keeps the receipt in its transaction, or `repeat()` if that has been done. */
export async function firstOrRepeat(context, receipt, { first, repeat }) {
  if (await hasReceipt(context, receipt)) return repeat();
  try {
    return await first();
  } catch (error) {
    // A twin request may have finished meanwhile.
    if (error instanceof ApiError && (await hasReceipt(context, receipt))) return repeat();
    throw error;
  }
}
