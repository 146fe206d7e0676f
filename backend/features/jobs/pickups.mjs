import { formatCoordinates, milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { approximatePin } from "@recovery/common/rules/offers";

const SMALL_CORRECTION_MILES = 1;

export function pickupFields({ lat, lng }) {
  const approximate = approximatePin({ lat, lng });
  return {
    pickupLat: lat,
    pickupLng: lng,
    pickupApproxLat: approximate.lat,
    pickupApproxLng: approximate.lng,
  };
}

export function confirmedFields({ lat, lng }) {
  return { confirmedLat: lat, confirmedLng: lng };
}

/** Dispatch's road miles if there are any, otherwise the great-circle distance. */
export function tripFields(job, roadMiles) {
  if (roadMiles != null) return { tripMiles: roadMiles, tripStraightLine: 0 };
  return { tripMiles: roundMiles(milesBetween(pickupOf(job), destinationOf(job))), tripStraightLine: 1 };
}

/** Road miles outlast a small correction, but say nothing of a trip from or to somewhere else. */
export function remeasureTrip(change, before) {
  const { job } = change;
  const movedFar = (endOf) => milesBetween(endOf(before), endOf(job)) > SMALL_CORRECTION_MILES;
  if (job.tripStraightLine || [pickupOf, destinationOf].some(movedFar)) change.set(tripFields(job));
}

/** Any move settles a move that the customer has asked for. */
export function movePickup(change, { lat, lng }) {
  const { job, actor, now } = change;
  const from = pickupOf(job);
  const to = { lat, lng };
  change.set({ ...pickupFields(to), pendingPickup: null, pickupDetailStale: job.pickupDetail ? 1 : 0 });
  if (actor.role === "dispatch") change.set({ ...confirmedFields(to), strandedTruck: null });
  if (job.assignmentId) {
    change.set({ previousPickup: JSON.stringify({ ...from, movedAt: now, movedBy: actor.role }) });
  }
  remeasureTrip(change, job);
  change.record("pinMoved", { from, to });
}

/** After a loaded hand-back the next truck goes to the vehicle, and what described the old place is dropped. */
export function movePickupToStrandedVehicle(change) {
  const truck = JSON.parse(change.job.strandedTruck);
  if (!truck) return;
  change.set({
    pickupAddress: `Where the last truck stopped: ${formatCoordinates(truck)}`,
    pickupDetail: null,
    liveLane: 0,
    tripStraightLine: 1,
  });
  movePickup(change, truck);
}
