import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { showJob } from "@recovery/common/rules/job-fields";
import { destinationOf } from "@recovery/common/rules/job-steps";
import { approximatePickupOf } from "@recovery/common/rules/offers";

import { termsIdOf } from "./offer-terms.mjs";

const ROOM_FOR_NUMBER = 32;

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
export function offerListJson({ nearest, unchanged, total, distances }) {
  const ending = `],${JSON.stringify({ unchanged, total }).slice(1)}`;
  const size = nearest.reduce(
    (sum, { offer }) => sum + offer.jsonStart.length + ROOM_FOR_NUMBER,
    ROOM_FOR_NUMBER + ending.length,
  );
  const json = Buffer.allocUnsafe(size);
  let end = json.write('{"jobs":[');
  for (const { offer, miles } of nearest) {
    json.set(offer.jsonStart, end);
    end = putAscii(
      json,
      end + offer.jsonStart.length,
      distances ? `,"pickupMiles":${tenthsText(miles)}},` : "},",
    );
  }
  if (nearest.length > 0) end -= 1;
  return json.subarray(0, putAscii(json, end, ending));
}
