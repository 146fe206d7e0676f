// A step that comes after its assignment has ended is refused, but what happened at the roadside is a fact.
import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";

import { assignmentsOfJob, updateAssignment } from "./assignment-queries.mjs";
import { desertPickup, NO_CUSTODY, recordLoading, takeCustody } from "./custody.mjs";
import { deliveryMethodOf } from "./delivery.mjs";
import { eventsOf } from "./event-queries.mjs";

function flagForReview(change, assignment, reviewReason) {
  return updateAssignment(change.trx, assignment.id, { reviewReason, reviewSince: change.now });
}

/** Answers false for a tap that is on record already: a refusal leaves its idempotency key unused. */
async function recordOnce(change, { assignment, at }, step) {
  const { status, recipientName } = step;
  const deliveryMethod = status === "delivered" ? deliveryMethodOf(step) : undefined;
  const events = await eventsOf(change.trx, { jobId: change.job.id, assignmentIds: [assignment.id] });
  const isSameTap = ({ actor, detail }) =>
    actor === "operator" && detail.status === status && detail.deliveryMethod === deliveryMethod;
  if (events.some(isSameTap)) return false;

  const kind = deliveryMethod && assignment.outcome !== "delivered" ? "deliveryRefused" : "stepRefused";
  change.record(kind, { status, deliveryMethod, recipientName }, { at, assignmentId: assignment.id });
  return true;
}

/** The phone drops a step that gets a 409, and a dropped Delivered may be unpaid work. */
export async function keepEarlyDelivery(change, tap, step) {
  if (await recordOnce(change, tap, step)) await flagForReview(change, tap.assignment, "deliveryRefused");
}

/** Whether the tap is the latest word on where the vehicle is. */
async function isLatestWord({ trx, job }, { assignment, at }) {
  if (["loaded", "delivered"].includes(job.status)) return false;
  if (job.custodyAssignmentId === assignment.id) return true;
  if (assignment.endedBy === "operator" && at >= assignment.endedAt) return false;
  const others = (await assignmentsOfJob(trx, job.id)).filter(({ id }) => id !== assignment.id);
  return !others.some(({ loadedAt }) => loadedAt > at);
}

async function keepLoading(change, tap) {
  await recordLoading(change, tap);
  if (await isLatestWord(change, tap)) takeCustody(change, tap.assignment);
  else if (tap.assignment.outcome !== "delivered")
    await flagForReview(change, tap.assignment, "loadingRefused");
}

async function keepDelivery(change, tap, step) {
  const { assignment, at } = tap;
  await flagForReview(change, assignment, "deliveryRefused");
  if (!(await isLatestWord(change, tap))) return;
  const claim = {
    assignmentId: assignment.id,
    operatorId: assignment.operatorId,
    operatorName: assignment.operatorName,
    at,
    recipientName: step.recipientName ?? null,
    fixedAtRoadside: Boolean(step.fixedAtRoadside),
    // A code is not checked for someone who no longer has the job, so it proves nothing.
    deliveryMethod: step.code ? "retroactive" : deliveryMethodOf(step),
  };
  change.set({ deliveryClaim: JSON.stringify(claim) });
  // A code needs a signal, so that operator is refused on the spot, perhaps before unloading.
  if (!step.code) change.set({ ...NO_CUSTODY, strandedTruck: null });
  desertPickup(change);
}

export async function keepLateStep(change, tap, step) {
  const { assignment, at } = tap;
  const { status, recipientName } = step;
  const timeField = STEP_TIME_FIELDS[status];
  const wasDelivered = assignment.outcome === "delivered";
  if (wasDelivered && assignment.endedBy === "operator") return;
  if (status !== "delivered" && assignment[timeField]) return;
  if (!(await recordOnce(change, tap, step))) return;

  if (status === "delivered") {
    if (!wasDelivered) await keepDelivery(change, tap, step);
    else if (recipientName) change.set({ recipientName });
    return;
  }
  await updateAssignment(change.trx, assignment.id, { [timeField]: at });
  if (wasDelivered) change.set({ [timeField]: at });
  if (status === "loaded") await keepLoading(change, tap);
}
