import { JOB_STEPS, STEP_TIME_FIELDS, whyStepRefused } from "@recovery/common/rules/job-steps";

import { ApiError, conflict } from "../../errors.mjs";
import { assignmentEnded, assignmentIdsOf, notTheirs, writeToOwnJob } from "./assignments.mjs";
import { recordLoading, takeCustody } from "./custody.mjs";
import { deliver, deliveryMethodOf, tryHandoverCode } from "./delivery.mjs";
import { findJob } from "./job-queries.mjs";
import { readJobAs } from "./operator-jobs.mjs";
import { photosThatCount } from "./photo-queries.mjs";
import { movePickup, namePickup } from "./pickups.mjs";
import { recordPosition } from "./positions.mjs";
import { keepEarlyDelivery, keepLateStep } from "./refused-steps.mjs";

/** A phone that never heard of the job being taken back and given again goes on from the step it had reached. */
function stepsAlreadyTaken(job, resumed, status) {
  const fields = {};
  for (const step of JOB_STEPS.slice(JOB_STEPS.indexOf(job.status) + 1, JOB_STEPS.indexOf(status))) {
    const timeField = STEP_TIME_FIELDS[step];
    const earlier = resumed.find((assignment) => assignment[timeField]);
    if (!earlier) break;
    Object.assign(fields, { status: step, [timeField]: earlier[timeField] });
  }
  return fields;
}

async function whyRefused(trx, job, step) {
  const photos = await photosThatCount(trx, { jobId: job.id, assignmentIds: assignmentIdsOf(job) });
  const refusal = whyStepRefused({ status: job.status, photos }, step);
  return refusal && new ApiError(refusal.code === "out_of_order" ? 409 : 422, refusal.code, refusal.message);
}

async function takeDeliveredStep(change, step, { at, key }) {
  const { code, retroactive, recipientName, fixedAtRoadside } = step;
  const codeError = code && tryHandoverCode(change, { code, key });
  if (codeError) return codeError;
  const needsReview = retroactive && !fixedAtRoadside;
  await deliver(change, {
    at,
    deliveryMethod: deliveryMethodOf(step),
    recipientName,
    fixedAtRoadside,
    needsReview,
  });
}

/** A step that comes late, or again, must not place the truck on whatever job it has by then. */
async function recordStartingPoint(context, { operator, session, jobId, fix }) {
  const job = await findJob(context.db, jobId);
  if (job?.status === "accepted" && job.assignedOperatorId === operator.id) {
    await recordPosition(context, { operator, session, fix });
  }
}

export async function takeStep(context, { operator, session, jobId, key, step }) {
  const { status, position: fix } = step;
  if (status === "enRoute" && fix) await recordStartingPoint(context, { operator, session, jobId, fix });
  const write = { operator, jobId, key, action: status, at: step.at };
  // Refusals are returned, not thrown, so that wrong codes and refused steps stay on record.
  await writeToOwnJob(context, write, async (change, tap) => {
    const { assignment, resumed, at } = tap;
    if (assignment.outcome) {
      await keepLateStep(change, tap, step);
      return assignmentEnded(assignment);
    }
    const taken = stepsAlreadyTaken(change.job, resumed, status);
    const refusal = await whyRefused(change.trx, { ...change.job, ...taken }, step);
    if (refusal) {
      if (status === "delivered" && refusal.status === 409) await keepEarlyDelivery(change, tap, step);
      return refusal;
    }
    change.set({ ...taken, sharingSession: session });
    if (status === "delivered") return takeDeliveredStep(change, step, { at, key });

    change.set({ status, [STEP_TIME_FIELDS[status]]: at });
    change.record("step", { status }, { at });
    change.textCustomer(status);
    if (status !== "loaded") return;
    await recordLoading(change, tap);
    takeCustody(change, assignment);
  });
  return { job: await readJobAs(context, { operator, jobId }) };
}

/** The operator has found the vehicle somewhere else, and sets the pin to where they stand. */
export async function setPickupHere(context, { operator, jobId, key, fix }) {
  const job = await findJob(context.db, jobId);
  if (!job) throw notTheirs(operator);
  const pin = await namePickup(context, job, { lat: fix.lat, lng: fix.lng });
  await writeToOwnJob(
    context,
    { operator, jobId, key, action: "pickup", at: fix.at },
    (change, { assignment, at }) => {
      if (assignment.outcome) throw assignmentEnded(assignment);
      if (change.job.status === "loaded") throw conflict("conflict", "The vehicle has already been loaded.");
      const lastMove = JSON.parse(change.job.previousPickup);
      if (lastMove?.movedBy === "dispatch" && lastMove.movedAt > at) {
        throw conflict("conflict", "Dispatch has moved the pickup since.");
      }
      movePickup(change, pin);
    },
  );
  return { job: await readJobAs(context, { operator, jobId }) };
}

/** Notes that the operator opened the dialler or the composer. */
export async function recordContact(context, { operator, jobId, key, contact }) {
  const write = { operator, jobId, key, action: "contact", at: contact.at };
  const detail = { kind: contact.kind, to: contact.to ?? "customer" };
  await writeToOwnJob(context, write, (change, { assignment, at }) => {
    change.record("contact", detail, { at, assignmentId: assignment.id });
  });
  return { job: await readJobAs(context, { operator, jobId }) };
}
