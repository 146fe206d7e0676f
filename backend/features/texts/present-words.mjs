// A text goes only while it is true. Queueing, each late try and "Send again" all take their words from here.
import { isTextTrue } from "@recovery/common/rules/customer-status";
import { etaOf, formatEta, isLate, legOf } from "@recovery/common/rules/eta";
import { toMillis } from "@recovery/common/rules/time-spans";

import { findJob } from "../../db/job-rows.mjs";
import { currentSupportPhone } from "../rota/rota.mjs";
import { findCrew, hasRow, saveEtaTold } from "./fact-queries.mjs";
import { customerText } from "./text-wording.mjs";

export function trackingUrlOf(context, job) {
  return `${context.publicUrl()}/track/${job.trackingToken}`;
}

/** What a text of this kind says of the job as it stands, as `{ text, job, eta }`, or null if it is untrue. */
export async function wordsForCustomer(context, db, { job, kind }) {
  if (!isTextTrue(kind, job)) return null;
  const { operator, truck } = await findCrew(db, job);
  const eta = etaOf(job, truck, context.now());
  if (kind === "late" && !(eta && isLate(job, truck, context.now()))) return null;
  const supportPhone = await currentSupportPhone({ ...context, db });
  const trackingUrl = trackingUrlOf(context, job);
  const text = customerText(context.config, kind, { job, operator, eta, trackingUrl, supportPhone });
  return { text, job, eta: eta && text.includes(formatEta(eta)) ? eta : null };
}

/** A slip is measured from the arrival time in the customer's last text. */
export async function noteWhatWasTold(db, { job, eta }) {
  if (eta) await saveEtaTold(db, job.id, { leg: legOf(job), latest: toMillis(eta.latest) });
}

/** The words for a waiting text, or null once it is untrue or one of the `later` texts says the same. */
export async function presentWords(context, message, later) {
  const { db } = context;
  const { jobId, kind, toPhone, text, trueWhile } = message;
  if (!jobId) return !trueWhile || (await hasRow(db, JSON.parse(trueWhile))) ? { text } : null;
  const job = await findJob(db, jobId);
  if (job.customerPhone !== toPhone || later.some((next) => next.kind === kind)) return null;
  return wordsForCustomer(context, db, { job, kind });
}
