// Assign and Offer again, which both send a truck to wherever the vehicle is.
import { isSamePlace } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { conflict, invalid } from "../../errors.mjs";
import { findAssignment } from "../jobs/assignment-queries.mjs";
import { lockFreeOperator, startAssignment } from "../jobs/assignments.mjs";
import { isPickupDeserted, locateVehicle, vehiclePlaceOf } from "../jobs/custody.mjs";
import { leaveJob } from "../jobs/hand-back.mjs";
import { refuseIfEnded } from "../jobs/job-change.mjs";
import { findJob } from "../jobs/job-queries.mjs";
import { addAttachedPayLine } from "../jobs/pay-lines.mjs";
import { movePickup, nameVehiclePlace } from "../jobs/pickups.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";
import { offerExpiry } from "../offers/offer-rules.mjs";
import { actOnJob } from "./job-actions.mjs";
import { setOfferedPay, setPay, typedPickupOf } from "./job-editing.mjs";

/** Done before the transaction, since the street map answers from another thread. */
async function nameNextPickup(context, request) {
  if (request.pickupLat != null) return nameVehiclePlace(context, typedPickupOf(request));
  const job = await findJob(context.db, request.jobId);
  if (!job?.pickupEmpty) return null;
  return nameVehiclePlace(context, locateVehicle(job, await findTruckOf(context.db, job), context.now()));
}

function movePickupToVehicle(change, request, pin) {
  const { job } = change;
  if (request.pickupLat != null) {
    if (job.pickupEmpty || !isSamePlace(pin, pickupOf(job))) movePickup(change, pin);
    return;
  }
  if (!isPickupDeserted(job)) return;
  const vehicle = vehiclePlaceOf(job);
  if (!vehicle) {
    const message = "The vehicle has left the pickup, and its position isn't known. Say where it is.";
    throw invalid({ pickupLat: message, pickupLng: message });
  }
  // The truck may have sent another fix since its place was named.
  movePickup(change, { ...pin, lat: vehicle.lat, lng: vehicle.lng });
}

/** Given back, a job has the pay that its operator agreed to, unless dispatch has since changed it for them. */
async function payToRestore({ trx, job }, operator) {
  if (job.custodyOperatorId !== operator.id || (job.earningsPence && !job.assignmentId)) return null;
  return (await findAssignment(trx, job.custodyAssignmentId)).agreedPence;
}

export async function reassignJob(context, request) {
  const pin = await nameNextPickup(context, request);
  return actOnJob(context, request, async (change) => {
    const operator = await lockFreeOperator(change.trx, request.operatorId);
    refuseIfEnded(change.job);
    await addAttachedPayLine(change, request);
    const pay = request.earningsPence ?? (await payToRestore(change, operator));
    if (change.job.assignmentId) await leaveJob(change, { reason: "Given to another operator" });
    setPay(change, pay);
    if (!change.job.earningsPence) throw invalid({ earningsPence: "Enter the pay for this operator." });
    if (change.job.custodyOperatorId !== operator.id) movePickupToVehicle(change, request, pin);
    await startAssignment(change, operator);
  });
}

export async function reofferJob(context, request) {
  const pin = await nameNextPickup(context, request);
  return actOnJob(context, request, (change) => {
    const { job } = change;
    refuseIfEnded(job);
    if (job.assignmentId) throw conflict("conflict", "An operator has this job. Take it back first.");
    setOfferedPay(change, request.earningsPence);
    movePickupToVehicle(change, request, pin);
    change.set({ status: "open", offerExpiresAt: offerExpiry(context, { ...request, type: job.type }) });
    change.record("reoffered");
  });
}
