import { DAY } from "@recovery/common/rules/time-spans";

import { notFound } from "../../errors.mjs";
import { findJobByTrackingToken } from "../jobs/job-queries.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";
import { TRACKING_TOKEN_SHAPE } from "../jobs/tracking-links.mjs";
import { findOperator } from "../operators/operator-queries.mjs";
import { currentSupportPhone } from "../rota/rota.mjs";
import { trackingView } from "./tracking-views.mjs";

export const LINK_OUTLIVES_JOB = DAY;

async function findTrackedJob(context, token) {
  if (typeof token !== "string" || !TRACKING_TOKEN_SHAPE.test(token)) return null;
  const job = await findJobByTrackingToken(context.db, token);
  const lapsed = job?.endedAt && context.now() >= Date.parse(job.endedAt) + LINK_OUTLIVES_JOB;
  return job && !lapsed && !job.erasedAt ? job : null;
}

/** The id of the job that a tracking token opens, or null. */
export async function findTrackedJobId(context, token) {
  return (await findTrackedJob(context, token))?.id ?? null;
}

export async function requireTrackedJob(context, token) {
  const job = await findTrackedJob(context, token);
  if (!job) throw notFound();
  return job;
}

export async function readTracking(context, token) {
  const job = await requireTrackedJob(context, token);
  const hasOperator = job.assignedOperatorId && job.status !== "cancelled";
  const [operator, truck, supportPhone] = await Promise.all([
    hasOperator && findOperator(context.db, job.assignedOperatorId),
    findTruckOf(context.db, job),
    currentSupportPhone(context),
  ]);
  return trackingView(job, {
    operator,
    truck,
    supportPhone,
    firmName: context.config.firmName,
    now: context.now(),
  });
}
