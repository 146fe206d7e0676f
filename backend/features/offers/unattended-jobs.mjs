// Texts that fetch someone to a job: the on-call mobile when nobody takes it, or its operator when their
// phone never gets it. Each goes only if it is still true when it falls due.
import { LIVE_LANE_UNTAKEN_AFTER } from "@recovery/common/rules/offers";
import { HOUR, MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { countOf } from "@recovery/common/rules/typed-text";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import { inTransaction } from "../../db/transaction.mjs";
import { findOperator } from "../operators/operator-queries.mjs";
import { mayNotRing } from "../operators/presence.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { fromFirm } from "../texts/text-wording.mjs";
import { markJobSeen, pendingQuotesOn } from "./offer-queries.mjs";
import { UNHEARD_AFTER } from "./offer-texts.mjs";

const ON_CALL_TEXT_LIFETIME = 30 * MINUTE;
const ASSIGNED_TEXT_LIFETIME = 12 * HOUR;

/** `stays` names the job's fields that must not have changed. */
function addText({ context, transaction, job }, { words, stays, queue, ...draft }) {
  const where = Object.fromEntries(["id", "status", ...stays].map((field) => [field, job[field]]));
  return addToOutbox(context, transaction, {
    ...draft,
    // Its own, so that a held text delays no other.
    queue: `${queue}-${job.id}-${job.version}`,
    text: fromFirm(context.config, words),
    trueWhile: { table: "jobs", where },
  });
}

async function textOnCall(change, text) {
  const toPhone = change.context.config.onCallMobile;
  if (toPhone)
    await addText(change, {
      ...text,
      kind: "untaken",
      queue: "on-call",
      toPhone,
      lifetimeMillis: ON_CALL_TEXT_LIFETIME,
    });
}

export function textOnCallIfUntaken(change) {
  const { job, now } = change;
  const waited = Math.max(0, toMillis(now) - toMillis(job.statusSince));
  return textOnCall(change, {
    words: `Nobody has taken job ${job.reference}, which is in a LIVE LANE. Open the back office.`,
    stays: ["statusSince", "liveLane"],
    holdMillis: Math.max(0, LIVE_LANE_UNTAKEN_AFTER - waited),
  });
}

export async function textOnCallOfExpiry(change) {
  const { id, reference } = change.job;
  const quotes = (await pendingQuotesOn(change.trx, id)).length;
  const state = quotes > 0 ? `with ${countOf(quotes, "quote")} waiting` : "and nobody has taken it";
  await textOnCall(change, {
    words: `Job ${reference} has expired ${state}. Open the back office.`,
    stays: ["statusSince"],
  });
}

/** For a job that dispatch has just given to an operator. A phone that may not ring is not waited for. */
export async function textIfNeverSeen(change) {
  const { context, trx, job, now } = change;
  const operator = await findOperator(trx, job.assignedOperatorId);
  const waits = !mayNotRing(operator, context.now());
  if (waits) change.set({ unseenSince: now });
  const slot = job.arriveAt ? `, for ${formatUkTime(job.arriveAt)}` : "";
  await addText(change, {
    kind: "assigned",
    queue: `operator-${operator.id}`,
    toPhone: operator.mobile,
    words: `Job ${job.reference} is yours: ${job.make} ${job.model} to ${job.destTown}${slot}. Open the app to see it.`,
    stays: waits ? ["assignmentId", "unseenSince"] : ["assignmentId"],
    holdMillis: waits ? UNHEARD_AFTER : 0,
    lifetimeMillis: ASSIGNED_TEXT_LIFETIME,
  });
}

/** Call as a job is sent to its operator. A failure costs only a needless text, so it refuses no read. */
export async function noteJobSeen(context, job) {
  if (!job.unseenSince) return;
  await inTransaction(context, (trx) => markJobSeen(trx, job)).catch((err) =>
    context.log.warn({ err }, "Couldn't record that an operator has had their job"),
  );
}
