// With no push vendor, an operator whose phone has not had an offer, or can't ring for it, is texted.
import { setImmediate as nextTurn } from "node:timers/promises";

import { formatMiles } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { milesToOffer } from "@recovery/common/rules/offers";
import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { lockOperator, updateOperator } from "../operators/operator-queries.mjs";
import { areaOf } from "../operators/operators.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { fromFirm } from "../texts/text-wording.mjs";
import { jobsOwingOfferTexts, moveOfferTexts } from "./offer-queries.mjs";
import { operatorsInReach } from "./offer-reach.mjs";
import { isOnOffer } from "./offer-rules.mjs";

export const UNHEARD_AFTER = 30 * SECOND;
const TEXT_AT_MOST_EVERY = 5 * MINUTE;
const TEXTS_PER_JOB = 10;
const JOBS_PER_RUN = 100;

export function scheduleOfferTexts(change) {
  const { context, job } = change;
  if (!context.config.smsGatewayUrl) return;
  const offerTextsDueAt = isoNow(context, UNHEARD_AFTER);
  change.set({ openedRevision: job.offerRevision, offerTextsDueAt, offerTextsOwed: null });
}

/** No more than the offer's card shows. */
function offerWords(job, area) {
  const pay = job.type === "quote" ? "quote wanted" : formatPounds(job.earningsPence);
  const distance = `${formatMiles(milesToOffer(area, job))} ${area.at ? "away" : "from home"}`;
  const kind = job.liveLane ? "LIVE LANE" : "recovery";
  return `New ${kind} job: ${job.make} ${job.model}, ${distance}, to ${job.destTown}, ${pay}. Open the app to see it.`;
}

async function whoIsOwedText(context, job) {
  if (!isOnOffer(job, isoNow(context))) return [];
  const owed = JSON.parse(job.offerTextsOwed);
  return (await operatorsInReach(context.db, pickupOf(job), job.id))
    .filter(
      ({ id, busy, heardRevision }) =>
        !busy && heardRevision < job.openedRevision && (owed?.includes(id) ?? true),
    )
    .map((operator) => ({ id: operator.id, miles: milesToOffer(areaOf(operator, context.now()), job) }))
    .sort((a, b) => a.miles - b.miles)
    .slice(0, TEXTS_PER_JOB)
    .map(({ id }) => id);
}

/** When the cap lets this operator have another text. One dated in the future shows that the clock stepped back. */
function nextTextAt({ lastOfferTextAt }, now) {
  const last = toMillis(lastOfferTextAt ?? 0);
  return last > now ? now : last + TEXT_AT_MOST_EVERY;
}

async function textOrHold(context, transaction, { job, operatorIds }) {
  const { trx } = transaction;
  const operators = [];
  for (const id of operatorIds.toSorted()) operators.push(await lockOperator(trx, id));
  const now = context.now();
  const held = job.liveLane
    ? []
    : operators.filter((operator) => operator && nextTextAt(operator, now) > now);
  const soonest = Math.min(...held.map((operator) => nextTextAt(operator, now)));
  const isOurs = await moveOfferTexts(trx, job, {
    offerTextsDueAt: held.length > 0 ? new Date(soonest).toISOString() : null,
    offerTextsOwed: held.length > 0 ? JSON.stringify(held.map(({ id }) => id)) : null,
  });
  if (!isOurs) return;

  for (const operator of operators.filter((operator) => operator && !held.includes(operator))) {
    await updateOperator(trx, operator.id, { lastOfferTextAt: new Date(now).toISOString() });
    await addToOutbox(context, transaction, {
      queue: `operator-${operator.id}`,
      kind: "offer",
      toPhone: operator.mobile,
      text: fromFirm(context.config, offerWords(job, areaOf(operator, now))),
      lifetimeMillis: Math.min(TEXT_AT_MOST_EVERY, toMillis(job.offerExpiresAt) - now),
      trueWhile: { table: "jobs", where: { id: job.id, status: "open" } },
    });
  }
}

export async function textUnheardOffers(context) {
  const jobs = await jobsOwingOfferTexts(context.db, {
    now: isoNow(context),
    latest: isoNow(context, TEXT_AT_MOST_EVERY),
    limit: JOBS_PER_RUN,
  });
  if (jobs.length > 0) await context.presence.flush();
  for (const job of jobs) {
    const operatorIds = await whoIsOwedText(context, job);
    await inTransaction(context, (trx, afterCommit) =>
      textOrHold(context, { trx, afterCommit }, { job, operatorIds }),
    ).catch((err) => context.log.warn({ err, jobId: job.id }, "Couldn't text an offer"));
    // SQLite answers without ever yielding, so a long run would hold up every request.
    await nextTurn();
  }
}
