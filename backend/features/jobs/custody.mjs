// From Loaded until it is delivered or confirmed off, a vehicle is on one truck, whatever happens to the job.
import { isInUk, metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { isPoorFix, POOR_ACCURACY_METRES, standsForVehicle } from "@recovery/common/rules/positions";

import { updateAssignment } from "./assignment-queries.mjs";
import { discardEarlyDeliveryPhotos } from "./photo-queries.mjs";
import { findTruckOf } from "./position-queries.mjs";

export const NO_CUSTODY = { custodyOperatorId: null, custodyAssignmentId: null };

/** On the truck of an operator who no longer runs the job. */
export function isHeldOffJob(job) {
  return Boolean(job.custodyOperatorId) && job.custodyAssignmentId !== job.assignmentId;
}

/** The job's pickup would send a truck to an empty roadside. */
export function isPickupDeserted(job) {
  return Boolean(job.pickupEmpty) && job.status !== "loaded" && !job.endedAt;
}

/** Where the vehicle was last known to be, once the job has left the truck that loaded it; or null. */
export function vehiclePlaceOf(job) {
  return JSON.parse(job.strandedTruck);
}

export function vehiclePlaceFields(place) {
  if (!place) return { strandedTruck: null };
  const { lat, lng, heading = null, updatedAt } = place;
  return { strandedTruck: JSON.stringify({ lat, lng, heading, updatedAt }) };
}

/** No further apart than the error of a good fix. */
export function isSameSpot(one, other) {
  return metresBetween(one, other) <= POOR_ACCURACY_METRES;
}

/** The position sent with a tap, if it can be trusted for the vehicle. */
export function tappedPlace({ lat, lng, accuracy }, at) {
  const isUsable = lat != null && lng != null && isInUk({ lat, lng }) && !isPoorFix({ accuracy });
  return isUsable ? { lat, lng, updatedAt: at } : null;
}

/** Where a vehicle that has been loaded is at a time, given the job's truck; or null when nobody knows. */
export function locateVehicle(job, truck, at) {
  if (job.status !== "loaded" || !truck) return vehiclePlaceOf(job);
  return standsForVehicle({ ...truck, at: truck.updatedAt }, { loadedAt: job.loadedAt, at }) ? truck : null;
}

/** For a loaded job that is about to leave its truck. `place` is where the operator said they were. */
export async function noteVehiclePlace(change, { place, at = change.now } = {}) {
  const { trx, job } = change;
  change.set(vehiclePlaceFields(place ?? locateVehicle(job, await findTruckOf(trx, job), at)));
}

/** The vehicle has left the pickup, so the job is on offer to nobody until dispatch has looked. */
export function desertPickup(change) {
  change.set({ pickupEmpty: 1, pendingPickup: null });
  if (!["open", "expired"].includes(change.job.status)) return;
  change.set({ status: "handedBack" });
  change.record("offerHeld");
}

/** What a Loaded leaves on the record, whether it came in time or late. */
export async function recordLoading({ trx, job }, { assignment, resumed }) {
  const loadedFrom = JSON.stringify({ ...pickupOf(job), address: job.pickupAddress });
  await updateAssignment(trx, assignment.id, { loadedFrom });
  const assignmentIds = [assignment, ...resumed].map(({ id }) => id);
  await discardEarlyDeliveryPhotos(trx, { jobId: job.id, assignmentIds });
}

export function takeCustody(change, assignment) {
  change.set({ custodyOperatorId: assignment.operatorId, custodyAssignmentId: assignment.id });
  change.set({ strandedTruck: null, droppedOff: null, deliveryClaim: null, pickupRetyped: null });
  desertPickup(change);
}
