import { pickupOf } from "@recovery/common/rules/job-steps";

import { inTransaction } from "../../db/transaction.mjs";
import { conflict, invalid } from "../../errors.mjs";
import { pick } from "../../pick.mjs";
import { findAssignment, markAssignmentsReviewed, updateAssignment } from "../jobs/assignment-queries.mjs";
import { endAssignment, STEP_TIMES } from "../jobs/assignments.mjs";
import { isHeldOffJob, isPickupDeserted, noteVehiclePlace, tappedPlace } from "../jobs/custody.mjs";
import { eraseCustomerOf } from "../jobs/customer-erasure.mjs";
import { deliver } from "../jobs/delivery.mjs";
import { sendNote } from "../jobs/dispatch-notes.mjs";
import { leaveVehicle } from "../jobs/drop-offs.mjs";
import { eraseLastPositionsOn } from "../jobs/erasure-queries.mjs";
import { handBack, leaveJob } from "../jobs/hand-back.mjs";
import { refuseIfEnded } from "../jobs/job-change.mjs";
import { findJob } from "../jobs/job-queries.mjs";
import { addAttachedPayLine, addPayLine } from "../jobs/pay-lines.mjs";
import { movePickup, namePickup, nameVehiclePlace } from "../jobs/pickups.mjs";
import { newTrackingToken } from "../jobs/tracking-links.mjs";
import { actOnJob } from "./job-actions.mjs";
import { setPay } from "./job-editing.mjs";

function refuseUnlessActive(job) {
  refuseIfEnded(job);
  if (!job.assignmentId) throw conflict("conflict", "No operator has this job.");
}

export function cancelJob(context, { reason, dropOff = null, ...request }) {
  return actOnJob(context, request, async (change) => {
    const { trx, job, now } = change;
    refuseIfEnded(job);
    if (job.custodyOperatorId && !dropOff) {
      throw invalid({ dropOff: "The vehicle is on the truck. Say where to leave it." });
    }
    await addAttachedPayLine(change, request);
    change.record("cancelled", { reason, dropOff });
    if (job.status === "loaded") await noteVehiclePlace(change);
    if (job.assignmentId) await endAssignment(change, { outcome: "cancelled", endReason: reason });
    // With no vehicle known to be loaded, it is for an operator who may have loaded with no signal.
    const instructed = job.custodyAssignmentId ?? job.assignmentId;
    if (instructed) await updateAssignment(trx, instructed, { dropOff });
    change.set({ status: "cancelled", cancelReason: reason, dropOff, endedAt: now, pendingPickup: null });
    change.textCustomer("cancelled");
  });
}

export function releaseJob(context, { reason, ...request }) {
  return actOnJob(context, request, async (change) => {
    refuseUnlessActive(change.job);
    await addAttachedPayLine(change, request);
    await handBack(change, { reason });
  });
}

/** Makes a refused Delivered stand, at its tap time and for the pay that its operator had agreed to. */
async function honourClaim(change, note) {
  refuseIfEnded(change.job);
  const claim = JSON.parse(change.job.deliveryClaim);
  if (!claim) throw conflict("conflict", "No operator has reported this job delivered.");
  const assignment = await findAssignment(change.trx, claim.assignmentId);
  if (change.job.assignmentId) await leaveJob(change, { reason: "Another truck had already done it" });
  setPay(change, assignment.agreedPence);
  if (!change.job.earningsPence) {
    throw conflict("conflict", `This job has no price. Assign it to ${claim.operatorName} with one first.`);
  }
  change.set({
    ...pick(assignment, STEP_TIMES),
    assignedOperatorId: claim.operatorId,
    assignmentId: assignment.id,
  });
  await deliver(change, { ...claim, note });
}

export function confirmDelivery(context, request) {
  return actOnJob(context, request, (change) => honourClaim(change));
}

export function markDelivered(context, { note, fixedAtRoadside, ...request }) {
  return actOnJob(context, request, (change) => {
    if (change.job.deliveryClaim) return honourClaim(change, note);
    refuseUnlessActive(change.job);
    return deliver(change, { at: change.now, deliveryMethod: "retroactive", note, fixedAtRoadside });
  });
}

export async function recordVehicleLeft(context, { place, atPickup, ...request }) {
  const typedPin = await nameVehiclePlace(context, tappedPlace(request));
  return actOnJob(context, request, async (change) => {
    const { trx, job, now } = change;
    if (job.status === "loaded")
      throw conflict("conflict", "An operator is carrying it. Take the job back first.");
    if (!isHeldOffJob(job) && !isPickupDeserted(job))
      throw conflict("conflict", "The vehicle isn't on a truck.");
    const holder = job.custodyAssignmentId && (await findAssignment(trx, job.custodyAssignmentId));
    const pin = atPickup ? pickupOf(job) : typedPin;
    if (atPickup) change.set({ deliveryClaim: null });
    leaveVehicle(change, { pin, place, at: now, operatorName: holder?.operatorName ?? null });
  });
}

export function sendNoteToOperator(context, { text, ...request }) {
  return actOnJob(context, request, (change) => {
    const { job } = change;
    if (!job.custodyOperatorId) refuseUnlessActive(job);
    const recipient = job.assignmentId
      ? { assignmentId: job.assignmentId, operatorId: job.assignedOperatorId }
      : { assignmentId: job.custodyAssignmentId, operatorId: job.custodyOperatorId };
    return sendNote(change, { ...recipient, text });
  });
}

export async function decidePickupMove(context, { accept, ...request }) {
  const seen = await findJob(context.db, request.jobId);
  const pin =
    accept && seen?.pendingPickup && (await namePickup(context, seen, JSON.parse(seen.pendingPickup)));
  return actOnJob(context, request, (change) => {
    const { pendingPickup } = change.job;
    if (!pendingPickup) throw conflict("conflict", "The customer has no move waiting.");
    if (pendingPickup !== seen.pendingPickup)
      throw conflict("conflict", "The customer has just asked for another move.");
    if (accept) return movePickup(change, pin);
    change.set({ pendingPickup: null, pickupKeptAt: change.now });
    change.record("pinMoveDeclined");
  });
}

export function reviewJob(context, request) {
  return actOnJob(context, request, async (change) => {
    await markAssignmentsReviewed(change.trx, change.job.id);
    change.touch();
  });
}

export function payOperator(context, request) {
  return actOnJob(context, request, (change) => addPayLine(change, request));
}

export async function eraseCustomer(context, request) {
  const reply = await actOnJob(context, request, async (change) => {
    const { transaction, trx, job, now } = change;
    if (job.erasedAt) return;
    if (!job.endedAt) throw conflict("conflict", "A customer can be erased only once their job has ended.");
    if (job.custodyOperatorId)
      throw conflict("conflict", "The vehicle is still on a truck. Record where it was left first.");
    await eraseCustomerOf(trx, job);
    change.set({ erasedAt: now, trackingToken: newTrackingToken() });
    change.record("customerErased");
    transaction.afterCommit(() => context.live.closeCustomer(job.id));
  });
  // Apart, since an operator's row is never locked after a job's.
  await inTransaction(context, async (trx) => eraseLastPositionsOn(trx, await findJob(trx, request.jobId)));
  return reply;
}
