import { confirmedSide } from "@recovery/common/rules/carriageways";
import {
  formatCoordinates,
  isSamePlace,
  metresBetween,
  milesBetween,
  roundMiles,
} from "@recovery/common/rules/distance";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { SMALL_CORRECTION_MILES } from "@recovery/common/rules/offer-terms";
import { approximatePin } from "@recovery/common/rules/offers";
import { isRough } from "@recovery/common/rules/rough-places";

import { describePin } from "../places/find-places.mjs";
import { isPickupDeserted, vehiclePlaceFields, vehiclePlaceOf } from "./custody.mjs";

// Words that described a place still describe a pin this near it.
const SAME_PLACE_METRES = 250;
const LEFT_AT_OLD_PLACE = { pickupDetail: null, pickupSide: null, liveLane: 0 };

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

export function isElsewhere(point, { radiusMetres, ...place }) {
  return metresBetween(point, place) > Math.max(SAME_PLACE_METRES, radiusMetres ?? 0);
}

function isAtPickup(job, point) {
  return !isElsewhere(point, pickupOf(job));
}

/**
 * `place`, `{ lat, lng, radiusMetres?, side?, address?, town? }`, with the `road`, `side` and `nearestTown` that
 * `movePickup` stores. The street map answers from another thread, so call it before the transaction.
 */
export async function namePickup(context, job, { side = job.pickupSide ?? null, ...place }) {
  const { lat, lng, radiusMetres } = place;
  const confirmed = confirmedSide({ pickupSide: side, pickupDetail: job.pickupDetail });
  const [named, { town }] = await Promise.all([
    context.streetMap.namePin({ lat, lng, radiusMetres, side: confirmed }),
    place.town ? place : describePin(context, { lat, lng }),
  ]);
  return {
    ...place,
    road: named.road,
    side: confirmed && !named.side ? null : side,
    nearestTown: town ?? null,
  };
}

/** The same for where a loaded vehicle is, which may be unknown. The old pickup's side says nothing of it. */
export async function nameVehiclePlace(context, place) {
  return place && namePickup(context, {}, place);
}

export function setPickupSide(change, pin) {
  change.set({ pickupSide: pin.side });
  if (isSamePlace(pin, pickupOf(change.job))) change.set({ pickupRoad: pin.road });
}

const retypedFieldsOf = (job) => JSON.parse(job.pickupRetyped) ?? [];

/** What dispatch types once the vehicle has left the pickup is about its new place, and outlasts the move. */
export function noteRetyped(change, fields) {
  const { job } = change;
  if (!isPickupDeserted(job) || fields.length === 0) return;
  change.set({ pickupRetyped: JSON.stringify([...new Set([...retypedFieldsOf(job), ...fields])]) });
}

export function transferAddress(job, vehicle) {
  if (isAtPickup(job, vehicle) || retypedFieldsOf(job).includes("pickupAddress")) return job.pickupAddress;
  return JSON.parse(job.droppedOff)?.place ?? `Where the last truck stopped: ${formatCoordinates(vehicle)}`;
}

/** The pickup follows a vehicle that has been carried off, and what described the old place is dropped. */
function wordsAfterTransfer(job, pin) {
  if (isAtPickup(job, pin)) return pin.side ? {} : { pickupSide: job.pickupSide, pickupRoad: job.pickupRoad };
  const retyped = retypedFieldsOf(job);
  const words = Object.entries(LEFT_AT_OLD_PLACE).map(([name, blank]) => [
    name,
    retyped.includes(name) ? job[name] : blank,
  ]);
  return {
    ...Object.fromEntries(words),
    ...(pin.side && { pickupSide: pin.side }),
    pickupAddress: transferAddress(job, pin),
    pickupTown: retyped.includes("pickupTown") ? job.pickupTown : (pin.nearestTown ?? null),
    pickupAddressStale: 0,
    pickupDetailStale: 0,
    tripStraightLine: 1,
  };
}

function wordsAfterMove(job, pin) {
  const words = { pickupDetailStale: job.pickupDetail ? 1 : 0 };
  // From the confirmed pin too, so that several small moves count as one large one.
  const described = [pickupOf(job), { lat: job.confirmedLat, lng: job.confirmedLng }];
  if (!described.some((place) => isElsewhere(pin, { ...place, radiusMetres: job.pickupRadiusMetres })))
    return words;
  const pickupTown = pin.nearestTown ?? null;
  if (!pin.road) return { ...words, pickupTown, pickupAddressStale: 1 };
  const pickupAddress = [pin.road, pickupTown].filter(Boolean).join(", ");
  return { ...words, pickupTown, pickupAddress, pickupAddressStale: 0 };
}

function settleTransfer(change, to) {
  const known = vehiclePlaceOf(change.job);
  if (!known || !isSamePlace(known, to)) change.set(vehiclePlaceFields({ ...to, updatedAt: change.now }));
  change.set({ pickupEmpty: 0, pickupRetyped: null, deliveryClaim: null });
}

/** `pin` is from `namePickup`. Any move settles a move that the customer has asked for. */
export function movePickup(change, pin) {
  const { job, actor, now } = change;
  const from = pickupOf(job);
  const to = { lat: pin.lat, lng: pin.lng };
  const isTransfer = isPickupDeserted(job) && actor.role !== "customer";
  change.set({
    ...pickupFields(to),
    pickupRadiusMetres: pin.radiusMetres ?? null,
    pickupRoad: pin.road ?? null,
    pickupSide: pin.side ?? null,
    pendingPickup: null,
    pickupKeptAt: null,
    ...(isTransfer ? wordsAfterTransfer(job, pin) : wordsAfterMove(job, pin)),
    ...(pin.address && { pickupAddress: pin.address, pickupAddressStale: 0 }),
    ...(pin.town && { pickupTown: pin.town }),
  });
  if (isTransfer) settleTransfer(change, to);
  if (actor.role !== "customer" || isRough(job.pickupRadiusMetres)) change.set(confirmedFields(to));
  if (job.assignmentId) {
    // To the truck that is on its way, another operator's drop-off is word from dispatch.
    const movedBy =
      actor.role === "operator" && actor.id !== job.assignedOperatorId ? "dispatch" : actor.role;
    change.set({ previousPickup: JSON.stringify({ ...from, movedAt: now, movedBy }) });
  }
  remeasureTrip(change, job);
  change.record("pinMoved", {
    from,
    to,
    fromAddress: job.pickupAddress,
    toAddress: change.job.pickupAddress,
  });
}
