import { STEP_TIME_FIELDS, whyStepRefused } from "@recovery/common/rules/job-steps";

import { ApiError } from "../../errors.mjs";
import { updateAssignment } from "./assignment-queries.mjs";
import { assignmentEnded, writeToOwnJob } from "./assignments.mjs";
import { deliver, tryHandoverCode } from "./delivery.mjs";
import { readJobAs } from "./operator-jobs.mjs";
import { photosOf } from "./photo-queries.mjs";

async function whyRefused({ trx, job }, assignment, step) {
  if (assignment.outcome) return assignmentEnded(assignment);
  const photos = await photosOf(trx, { jobId: job.id, assignmentId: assignment.id });
  const refusal = whyStepRefused({ ...job, photos }, step);
  return refusal && new ApiError(refusal.code === "out_of_order" ? 409 : 422, refusal.code, refusal.message);
}

/** The phone drops a step that gets a 409, and a dropped Delivered may be unpaid work. */
async function flagRefusedDelivery(change, assignment, at) {
  if (assignment.outcome === "delivered" || assignment.reviewReason) return;
  await updateAssignment(change.trx, assignment.id, {
    reviewReason: "deliveryRefused",
    reviewSince: change.now,
  });
  change.record("deliveryRefused", {}, { at, assignmentId: assignment.id });
}

async function takeDeliveredStep(change, { code, retroactive, recipientName }, at) {
  const codeError = code && tryHandoverCode(change, code);
  if (codeError) return codeError;
  const deliveryMethod = retroactive ? "retroactive" : code ? "code" : "photo";
  await deliver(change, { at, deliveryMethod, recipientName, needsReview: retroactive });
}

export async function takeStep(context, { operator, jobId, key, step }) {
  const { status } = step;
  const write = { operator, jobId, key, action: status, at: step.at };
  // Refusals are returned, not thrown, so that wrong codes and refused deliveries stay on record.
  await writeToOwnJob(context, write, async (change, { assignment, at }) => {
    const refusal = await whyRefused(change, assignment, step);
    if (refusal) {
      if (status === "delivered" && refusal.status === 409) await flagRefusedDelivery(change, assignment, at);
      return refusal;
    }
    if (status === "delivered") return takeDeliveredStep(change, step, at);

    change.set({ status, [STEP_TIME_FIELDS[status]]: at });
    if (status === "loaded") change.set({ pendingPickup: null });
    change.record("step", { status }, { at });
    change.textCustomer(status);
  });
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
