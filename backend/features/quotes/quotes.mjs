import { randomUUID } from "node:crypto";

import { LIVE } from "@recovery/common/rules/live-events";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { assignmentsOn } from "../jobs/assignment-queries.mjs";
import { lockFreeOperator, startAssignment } from "../jobs/assignments.mjs";
import { byStaff, changeJob } from "../jobs/job-change.mjs";
import { lockJob } from "../jobs/job-queries.mjs";
import { isOnOffer, refuseUnlessOfferedTo } from "../offers/offer-rules.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { findQuote, insertQuote, pageOfQuotes, settlePendingQuotes } from "./quote-queries.mjs";
import { dispatchQuoteView, operatorQuoteView } from "./quote-views.mjs";

async function addQuote(context, { trx, afterCommit }, { operatorId, jobId, pricePence, etaMinutes }) {
  // Both locks are held, so that no quote stays pending after a suspension, an award or a cancellation.
  const operator = await lockOperator(trx, operatorId);
  const job = await lockJob(trx, jobId);
  refuseUnlessOfferedTo(operator, job, await assignmentsOn(trx, { jobId, operatorId }));
  const createdAt = isoNow(context);
  if (job.type !== "quote") throw conflict("conflict", "This job has a fixed price. Accept it instead.");
  if (!isOnOffer(job, createdAt)) throw conflict("conflict", "This job is no longer taking quotes.");

  const draft = { id: randomUUID(), jobId, operatorId, pricePence, etaMinutes, status: "pending", createdAt };
  const quote = await insertQuote(trx, draft);
  if (!quote) throw conflict("conflict", "You have already quoted for this job. Withdraw that quote first.");
  afterCommit(() => announceQuote(context, quote));
  return quote.id;
}

async function requireQuote(db, quoteId) {
  const quote = await findQuote(db, quoteId);
  if (!quote) throw notFound();
  return quote;
}

async function settlePending(context, transaction, quoteId, status) {
  if (await settleQuotes(context, transaction, { id: quoteId }, status)) return;
  const quote = await findQuote(transaction.trx, quoteId);
  throw conflict("conflict", `That quote has already been ${quote.status}.`);
}

export async function sendQuote(context, { operator, jobId, key, quote }) {
  const operatorId = operator.id;
  const quoteId = await runOnce(
    context,
    { ownerId: operatorId, key, action: `quote ${jobId}` },
    (transaction) => addQuote(context, transaction, { ...quote, operatorId, jobId }),
  );
  return { quote: operatorQuoteView(await findQuote(context.db, quoteId)) };
}

export async function withdrawQuote(context, { operator, quoteId, key }) {
  const { operatorId } = await requireQuote(context.db, quoteId);
  if (operatorId !== operator.id) throw notFound();
  await runOnce(context, { ownerId: operatorId, key, action: `withdraw ${quoteId}` }, (transaction) =>
    settlePending(context, transaction, quoteId, "withdrawn"),
  );
  return { quote: operatorQuoteView(await findQuote(context.db, quoteId)) };
}

export async function listOwnQuotes(context, { operator, before }) {
  const { rows, nextCursor } = await pageOfQuotes(context.db, { operatorId: operator.id, before });
  return { quotes: rows.map(operatorQuoteView), nextCursor };
}

export async function listQuotes(context, { status, before }) {
  const { rows, nextCursor } = await pageOfQuotes(context.db, { status, before });
  return { quotes: rows.map(dispatchQuoteView), nextCursor };
}

/** Whatever gives a job away or ends it settles its quotes, so one still pending is on a free job. */
export async function awardQuote(context, { staff, quoteId }) {
  const { jobId, operatorId, pricePence } = await requireQuote(context.db, quoteId);
  await inTransaction(context, async (trx, afterCommit) => {
    const transaction = { trx, afterCommit };
    const operator = await lockFreeOperator(trx, operatorId);
    await changeJob(context, transaction, { jobId, actor: byStaff(staff) }, async (change) => {
      await settlePending(context, transaction, quoteId, "accepted");
      await settleQuotes(context, transaction, { jobId }, "declined");
      change.set({ earningsPence: pricePence });
      await startAssignment(change, operator);
    });
  });
  return { quote: dispatchQuoteView(await findQuote(context.db, quoteId)) };
}

export async function declineQuote(context, { quoteId }) {
  await requireQuote(context.db, quoteId);
  await inTransaction(context, (trx, afterCommit) =>
    settlePending(context, { trx, afterCommit }, quoteId, "declined"),
  );
  return { quote: dispatchQuoteView(await findQuote(context.db, quoteId)) };
}

function announceQuote({ live }, { id, jobId, operatorId, status }) {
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
