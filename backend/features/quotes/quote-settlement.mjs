import { LIVE } from "@recovery/common/rules/live-events";

import { settlePendingQuotes } from "./quote-queries.mjs";
import { isoNow } from "../../clock.mjs";

export function announceQuote({ live }, { id, jobId, operatorId, status }) {
  live.toOperators([operatorId], LIVE.quoteChanged, { id, jobId, status });
  live.toStaff(LIVE.quoteChanged, { id, jobId, status });
}

/** Gives a status to the pending quotes that `match`, and answers how many there were. */
export async function settleQuotes(context, { trx, afterCommit }, match, status) {
  const settledAt = isoNow(context);
  const quotes = await settlePendingQuotes(trx, match, { status, settledAt });
  afterCommit(() => quotes.forEach((quote) => announceQuote(context, quote)));
  return quotes.length;
}
