import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { destinationOf } from "@recovery/common/rules/job-steps";

import { pick, pickFlags } from "./pick.mjs";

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
  return `${JSON.stringify(offerView(job)).slice(0, -1)},"pickupMiles":`;
}

export function offerListJson({ nearest, total }) {
  const offers = nearest.map(({ offer, miles }) => `${offer.jsonStart}${miles}}`);
  return `{"jobs":[${offers.join(",")}],"total":${total}}`;
}
