// What any change to a job means for its offer, its quotes, and those who might not hear of it.
import { milesBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { SMALL_CORRECTION_MILES } from "@recovery/common/rules/offer-terms";

import { announceOffer } from "./offer-alerts.mjs";
import { pendingQuotesOn, raiseOfferRevision } from "./offer-queries.mjs";
import { changesSince, recordPastTerms } from "./offer-terms.mjs";
import { scheduleOfferTexts } from "./offer-texts.mjs";
import { settleQuotes } from "./quote-settlement.mjs";
import { textIfNeverSeen, textOnCallIfUntaken, textOnCallOfExpiry } from "./unattended-jobs.mjs";

/** So a quote that is still pending is always for a free job, as it now stands. */
async function reviseQuotes({ context, transaction, trx, job }, { before, termsChanged }) {
  const settle = (match, status, reason) =>
    settleQuotes(context, transaction, { ...match, jobId: job.id }, status, reason);
  if (job.endedAt) return settle({}, "declined", "jobEnded");
  if (job.assignmentId !== before.assignmentId) {
    if (before.assignmentId) await settle({ status: "accepted" }, "withdrawn", "leftJob");
    if (job.assignmentId) {
      await settle({ operatorId: job.assignedOperatorId }, "declined", "givenDirectly");
      await settle({}, "declined", "givenToAnother");
    }
  } else if (termsChanged) {
    for (const { id, terms } of await pendingQuotesOn(trx, job.id)) {
      if (changesSince(job, terms).length > 0) await settle({ id }, "withdrawn", "jobChanged");
    }
  }
}

async function followAssignment(change, before) {
  const { job, actor } = change;
  if (before?.assignmentId) change.set({ arriveAt: null, unseenSince: null });
  if (job.assignmentId && actor.role !== "operator") await textIfNeverSeen(change);
}

async function followOffer(change, before) {
  const { context, transaction, trx, job } = change;
  const isOpen = job.status === "open";
  const isFresh = ["status", "statusSince"].some((field) => job[field] !== before?.[field]);
  const needsHearing = isOpen && (isFresh || job.liveLane > before.liveLane);

  transaction.afterCommit(() => announceOffer(context, before, change.job));
  if (needsHearing && job.liveLane) await textOnCallIfUntaken(change);
  if (job.status === "expired") await textOnCallOfExpiry(change);

  change.set({ offerRevision: await raiseOfferRevision(trx, context.now()) });
  // A moved job is new to the operators whose range it has entered.
  if (needsHearing || (isOpen && milesBetween(pickupOf(before), pickupOf(job)) > SMALL_CORRECTION_MILES)) {
    scheduleOfferTexts(change);
  }
}

/** Runs as a `JobChange` that alters the job's row is saved. `before` is null for a booking. */
export async function followJobChange(change, before) {
  const { job } = change;
  if (job.endedAt && job.pastTerms) change.set({ pastTerms: null });
  const termsChanged = Boolean(before) && !job.endedAt && recordPastTerms(change, before);
  if (before && job.type === "quote") await reviseQuotes(change, { before, termsChanged });
  if (job.assignmentId !== before?.assignmentId) await followAssignment(change, before);
  if ([before?.status, job.status].includes("open")) await followOffer(change, before);
}
