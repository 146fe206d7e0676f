import { LIVE } from "@recovery/common/rules/live-events";

import { isoNow } from "../../clock.mjs";
import { updateQuotes } from "./offer-queries.mjs";

export function announceQuote({ live }, { id, jobId, operatorId, status }) {
  live.toOperators([operatorId], LIVE.quoteChanged, { id, jobId, status });
  live.toStaff(LIVE.quoteChanged, { id, jobId, status });
}

/** Gives a status to the quotes that `match`, pending ones unless it says otherwise, and answers how many. */
export async function settleQuotes(context, { trx, afterCommit }, match, status, reason = null) {
  const outcome = { status, reason, settledAt: isoNow(context) };
  const quotes = await updateQuotes(trx, { status: "pending", ...match }, outcome);
  afterCommit(() => quotes.forEach((quote) => announceQuote(context, quote)));
  return quotes.length;
}
