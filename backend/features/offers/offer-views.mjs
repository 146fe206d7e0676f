import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { showJob } from "@recovery/common/rules/job-fields";
import { destinationOf } from "@recovery/common/rules/job-steps";
import { approximatePickupOf } from "@recovery/common/rules/offers";

import { termsIdOf } from "./offer-terms.mjs";

const LIST_START = Buffer.from('{"jobs":[');
const ENDING = Buffer.from("},");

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
  return {
    ...showJob(job, "offer"),
    // Left out when exact, since every poll carries a hundred of these.
    pickupRadiusMetres: job.pickupRadiusMetres ?? undefined,
    destRadiusMetres: job.destRadiusMetres ?? undefined,
    ...approximateTrip(job),
    terms: termsIdOf(job),
  };
}

/** An offer's JSON, left open for `pickupMiles`, which differs for each operator. */
export function offerJsonStart(job) {
  return Buffer.from(JSON.stringify(offerView(job)).slice(0, -1));
}

const endingsByTenths = [];

/** Kept, since printing a hundred distances is a good part of a poll. */
function endingWith(miles) {
  return (endingsByTenths[Math.round(miles * 10)] ??= new TextEncoder().encode(`,"pickupMiles":${miles}},`));
}

/** Joined as bytes, so that each offer is encoded once rather than on every poll. */
export function offerListJson({ nearest, miles, unchanged, total }) {
  const parts = [LIST_START];
  nearest.forEach(({ jsonStart }, rank) => parts.push(jsonStart, miles ? endingWith(miles[rank]) : ENDING));
  // The last offer takes no comma.
  if (nearest.length > 0) parts.push(parts.pop().subarray(0, -1));
  parts.push(Buffer.from(`],${JSON.stringify({ unchanged, total }).slice(1)}`));
  return Buffer.concat(parts);
}
