import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { destinationOf } from "@recovery/common/rules/job-steps";

import { pick, pickFlags } from "../../pick.mjs";

const OFFER_FIELDS = [
  "id",
  "reference",
  "type",
  "make",
  "model",
  "condition",
  "passengers",
  "pickupApproxLat",
  "pickupApproxLng",
  "destTown",
  "earningsPence",
  "offerExpiresAt",
];

const ROOM_FOR_NUMBER = 16;

export function approximatePickupOf(job) {
  return { lat: job.pickupApproxLat, lng: job.pickupApproxLng };
}

/** A straight line is measured from the approximate pin, so that it says nothing of the exact one. */
export function approximateTrip(job) {
  const tripStraightLine = Boolean(job.tripStraightLine);
  const tripMiles = tripStraightLine
    ? roundMiles(milesBetween(approximatePickupOf(job), destinationOf(job)))
    : job.tripMiles;
  return { tripMiles, tripStraightLine };
}

/** All that an operator may know before accepting, apart from their own distance to it. */
export function offerView(job) {
  return { ...pick(job, OFFER_FIELDS), ...pickFlags(job, ["fuelLeak"]), ...approximateTrip(job) };
}

/** An offer's JSON up to its last value, `pickupMiles`, which differs for each operator. */
export function offerJsonStart(job) {
  return Buffer.from(`${JSON.stringify(offerView(job)).slice(0, -1)},"pickupMiles":`);
}

// Printing a fraction costs far more than printing two whole numbers.
function tenthsText(miles) {
  const tenths = Math.round(miles * 10);
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

function putAscii(bytes, start, text) {
  for (let index = 0; index < text.length; index += 1) bytes[start + index] = text.charCodeAt(index);
  return start + text.length;
}

/** Joined as bytes, so that each offer is encoded once rather than on every poll. */
export function offerListJson({ nearest, total }) {
  const size = nearest.reduce(
    (sum, { offer }) => sum + offer.jsonStart.length + ROOM_FOR_NUMBER,
    2 * ROOM_FOR_NUMBER,
  );
  const json = Buffer.allocUnsafe(size);
  let end = json.write('{"jobs":[');
  for (const { offer, miles } of nearest) {
    json.set(offer.jsonStart, end);
    end = putAscii(json, end + offer.jsonStart.length, `${tenthsText(miles)}},`);
  }
  if (nearest.length > 0) end -= 1;
  return json.subarray(0, putAscii(json, end, `],"total":${total}}`));
}
