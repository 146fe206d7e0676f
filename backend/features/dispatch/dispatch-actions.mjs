import { inTransaction } from "../../db/transaction.mjs";
import { conflict, invalid } from "../../errors.mjs";
import { markAssignmentsReviewed } from "../jobs/assignment-queries.mjs";
import { endAssignment, lockFreeOperator, startAssignment } from "../jobs/assignments.mjs";
import { deliver } from "../jobs/delivery.mjs";
import { handBack, leaveJob } from "../jobs/hand-back.mjs";
import { byStaff, changeJob, changeJobAlone, refuseIfEnded } from "../jobs/job-change.mjs";
import { movePickup, movePickupToStrandedVehicle } from "../jobs/pickups.mjs";
import { offerExpiry } from "../offers/offer-rules.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";
import { setOfferedPay, setPay } from "./job-editing.mjs";

async function actOnJob(context, { staff, jobId }, work) {
  await changeJobAlone(context, { jobId, actor: byStaff(staff) }, work);
  return readDispatchJob(context, jobId);
}

function refuseUnlessActive(job) {
  refuseIfEnded(job);
  if (!job.assignmentId) throw conflict("conflict", "No operator has this job.");
}

export function cancelJob(context, { reason, dropOff = null, ...target }) {
  return actOnJob(context, target, async (change) => {
    refuseIfEnded(change.job);
    if (change.job.status === "loaded" && !dropOff) {
      throw invalid({ dropOff: "The vehicle is on the truck. Say where to leave it." });
    }
    change.record("cancelled", { reason, dropOff });
    if (change.job.assignmentId)
      await endAssignment(change, { outcome: "cancelled", endReason: reason, dropOff });
    change.set({
      status: "cancelled",
      cancelReason: reason,
      dropOff,
      endedAt: change.now,
      pendingPickup: null,
    });
    change.textCustomer("cancelled");
  });
}

export function releaseJob(context, { reason, ...target }) {
  return actOnJob(context, target, (change) => {
    refuseUnlessActive(change.job);
    return handBack(change, { reason });
  });
}

export async function reassignJob(context, { staff, jobId, operatorId, earningsPence }) {
  await inTransaction(context, async (trx, afterCommit) => {
    const operator = await lockFreeOperator(trx, operatorId);
    await changeJob(context, { trx, afterCommit }, { jobId, actor: byStaff(staff) }, async (change) => {
      refuseIfEnded(change.job);
      if (change.job.assignmentId) await leaveJob(change, { reason: "Given to another operator" });
      setPay(change, earningsPence);
      if (!change.job.earningsPence) throw invalid({ earningsPence: "Enter the pay for this operator." });
      movePickupToStrandedVehicle(change);
      await startAssignment(change, operator);
    });
  });
  return readDispatchJob(context, jobId);
}

export function markDelivered(context, { note, ...target }) {
  return actOnJob(context, target, (change) => {
    refuseUnlessActive(change.job);
    return deliver(change, { at: change.now, deliveryMethod: "retroactive", note, needsReview: false });
  });
}

export function reofferJob(context, { offerExpiresAt, earningsPence, ...target }) {
  return actOnJob(context, target, (change) => {
    const { job } = change;
    refuseIfEnded(job);
    if (job.assignmentId) throw conflict("conflict", "An operator has this job. Take it back first.");
    setOfferedPay(change, earningsPence);
    movePickupToStrandedVehicle(change);
    change.set({ status: "open", offerExpiresAt: offerExpiry(context, { type: job.type, offerExpiresAt }) });
    change.record("reoffered");
  });
}

export function decidePickupMove(context, { accept, ...target }) {
  return actOnJob(context, target, (change) => {
    const asked = JSON.parse(change.job.pendingPickup);
    if (!asked) throw conflict("conflict", "The customer has no move waiting.");
    if (accept) return movePickup(change, asked);
    change.set({ pendingPickup: null });
    change.record("pinMoveDeclined");
  });
}

export function reviewJob(context, target) {
  return actOnJob(context, target, async (change) => {
    await markAssignmentsReviewed(change.trx, change.job.id);
    change.touch();
  });
}
