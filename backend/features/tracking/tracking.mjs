import { isSamePlace, metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { canCustomerMovePickup, CUSTOMER_MOVE_LIMIT_METRES } from "@recovery/common/rules/positions";
import { DAY, HOUR } from "@recovery/common/rules/time-spans";

import { countAttempt } from "../../auth/rate-limits.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { BY_CUSTOMER, changeJobAlone } from "../jobs/job-change.mjs";
import { findJobByTrackingToken } from "../jobs/job-queries.mjs";
import { movePickup } from "../jobs/pickups.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";
import { TRACKING_TOKEN_SHAPE } from "../jobs/tracking-links.mjs";
import { findOperator } from "../operators/operator-queries.mjs";
import { currentSupportPhone } from "../rota/rota.mjs";
import { trackingView } from "./tracking-views.mjs";

export const LINK_OUTLIVES_JOB = DAY;
// Each move alerts the operator and lengthens the timeline, and whoever has the link can make one.
const MOVES_PER_HOUR = 300;

async function findTrackedJob(context, token) {
  if (typeof token !== "string" || !TRACKING_TOKEN_SHAPE.test(token)) return null;
  const job = await findJobByTrackingToken(context.db, token);
  const lapsed = job?.endedAt && context.now() >= Date.parse(job.endedAt) + LINK_OUTLIVES_JOB;
  return job && !lapsed ? job : null;
}

/** The id of the job that a tracking token opens, or null. */
export async function findTrackedJobId(context, token) {
  return (await findTrackedJob(context, token))?.id ?? null;
}

export async function readTracking(context, token) {
  const job = await findTrackedJob(context, token);
  if (!job) throw notFound();
  const hasOperator = job.assignedOperatorId && job.status !== "cancelled";
  const [operator, truck, supportPhone] = await Promise.all([
    hasOperator && findOperator(context.db, job.assignedOperatorId),
    findTruckOf(context.db, job),
    currentSupportPhone(context),
  ]);
  return trackingView(job, { operator, truck, supportPhone });
}

function moveOrAsk(change, { lat, lng, accuracy = null }) {
  const { job, now } = change;
  if (!canCustomerMovePickup(job.status)) {
    throw conflict("conflict", "The pickup can't be moved now. Call us if it is wrong.");
  }
  const to = { lat, lng };
  if (isSamePlace(to, pickupOf(job))) {
    if (job.pendingPickup) change.set({ pendingPickup: null });
    return "moved";
  }
  const metres = metresBetween({ lat: job.confirmedLat, lng: job.confirmedLng }, to);
  if (metres <= CUSTOMER_MOVE_LIMIT_METRES && !job.liveLane) {
    movePickup(change, to);
    return "moved";
  }
  change.set({ pendingPickup: JSON.stringify({ ...to, accuracy, at: now }) });
  change.record("pinMoveRequested", { from: pickupOf(job), to });
  return "pending";
}

export async function movePickupAsCustomer(context, { token, place }) {
  const jobId = await findTrackedJobId(context, token);
  if (!jobId) throw notFound();
  await countAttempt(context, { key: `pickup-move:${jobId}`, max: MOVES_PER_HOUR, windowMillis: HOUR });
  const target = { jobId, actor: BY_CUSTOMER };
  return { result: await changeJobAlone(context, target, (change) => moveOrAsk(change, place)) };
}
