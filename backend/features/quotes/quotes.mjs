import { randomUUID } from "node:crypto";

import { givenEta } from "@recovery/common/rules/eta";
import { describeQuoteReason, minutesUntil, quoteLapsesAt, whyNotSlot } from "@recovery/common/rules/quotes";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, invalid, notFound } from "../../errors.mjs";
import { assignmentsOn } from "../jobs/assignment-queries.mjs";
import { lockFreeOperator, startAssignment } from "../jobs/assignments.mjs";
import { byStaff, changeJob } from "../jobs/job-change.mjs";
import { lockJob } from "../jobs/job-queries.mjs";
import { isOnOffer, refuseIfTermsChanged, refuseUnlessOfferedTo } from "../offers/offer-rules.mjs";
import { termsIdOf } from "../offers/offer-terms.mjs";
import { announceQuote, settleQuotes } from "../offers/quote-settlement.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { findQuote, insertQuote, pageOfQuotes } from "./quote-queries.mjs";
import { dispatchQuoteView, operatorQuoteView } from "./quote-views.mjs";

/** A slot keeps its minutes too, for readers that know no other way. */
function arrivalOf({ etaMinutes, arriveAt }, now) {
  if (!arriveAt) return { etaMinutes };
  const refusal = whyNotSlot(arriveAt, now);
  if (refusal) throw invalid({ arriveAt: refusal });
  return { arriveAt, etaMinutes: minutesUntil(arriveAt, now) };
}

async function addQuote(context, { trx, afterCommit }, { operatorId, jobId, pricePence, terms, ...arrival }) {
  // Both locks are held, so that no quote stays pending after a suspension, an award or a cancellation.
  const operator = await lockOperator(trx, operatorId);
  const job = await lockJob(trx, jobId);
  refuseUnlessOfferedTo(operator, job, await assignmentsOn(trx, { jobId, operatorId }));
  const createdAt = isoNow(context);
  if (job.type !== "quote") throw conflict("conflict", "This job has a fixed price. Accept it instead.");
  if (!isOnOffer(job, createdAt)) throw conflict("conflict", "This job is no longer taking quotes.");
  refuseIfTermsChanged(job, terms);

  const draft = { id: randomUUID(), jobId, operatorId, pricePence, status: "pending", createdAt };
  const quote = await insertQuote(trx, { ...draft, ...arrivalOf(arrival, createdAt), terms: termsIdOf(job) });
  if (!quote) throw conflict("conflict", "You have already quoted for this job. Withdraw that quote first.");
  afterCommit(() => announceQuote(context, quote));
  return quote.id;
}

async function requireQuote(db, quoteId) {
  const quote = await findQuote(db, quoteId);
  if (!quote) throw notFound();
  return quote;
}

async function alreadySettled(trx, quoteId) {
  const quote = await findQuote(trx, quoteId);
  const sentences = [`That quote has already been ${quote.status}.`, describeQuoteReason(quote)];
  return conflict("conflict", sentences.filter(Boolean).join(" "));
}

async function settlePending(context, transaction, quoteId, status) {
  if (await settleQuotes(context, transaction, { id: quoteId }, status)) return;
  throw await alreadySettled(transaction.trx, quoteId);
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

/** Saving the job's change declines its other quotes. */
async function giveJobToQuoter(context, transaction, { quote, staff }) {
  const { id, jobId, pricePence, arriveAt, etaMinutes } = quote;
  if (quote.status !== "pending" || quoteLapsesAt(quote) <= isoNow(context)) {
    await settleQuotes(context, transaction, { id }, "withdrawn", "lapsed");
    // Answered, not thrown, so that the lapse is kept.
    return alreadySettled(transaction.trx, id);
  }
  const operator = await lockFreeOperator(transaction.trx, quote.operatorId);
  return changeJob(context, transaction, { jobId, actor: byStaff(staff) }, async (change) => {
    await settlePending(context, transaction, id, "accepted");
    change.set({ earningsPence: pricePence, arriveAt });
    await startAssignment(change, operator);
    const promise = { arriveAt: arriveAt ?? isoNow(context, etaMinutes * MINUTE), at: change.now };
    change.set({ etaGiven: JSON.stringify(givenEta(change.job, promise)) });
  });
}

export async function awardQuote(context, { staff, quoteId, key }) {
  const quote = await requireQuote(context.db, quoteId);
  await runOnce(context, { ownerId: staff.id, key, action: `award ${quoteId}` }, (transaction) =>
    giveJobToQuoter(context, transaction, { quote, staff }),
  );
  return { quote: dispatchQuoteView(await findQuote(context.db, quoteId)) };
}

export async function declineQuote(context, { staff, quoteId, key }) {
  await requireQuote(context.db, quoteId);
  await runOnce(context, { ownerId: staff.id, key, action: `decline ${quoteId}` }, (transaction) =>
    settlePending(context, transaction, quoteId, "declined"),
  );
  return { quote: dispatchQuoteView(await findQuote(context.db, quoteId)) };
}
