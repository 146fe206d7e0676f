// Who an offer goes to: online, approved operators who live within range and have not had the job before.
import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";

import { homeOf } from "../operators/operators.mjs";
import { mayNotRing } from "../operators/presence.mjs";
import { inSpace, isInRange } from "./nearest-offers.mjs";
import { homesOnDutyWithin, operatorsOnDutyWithin } from "./offer-queries.mjs";

// A degree of latitude is a little over 69 miles, so the box errs on the large side.
const RADIUS_DEGREES = OFFER_RADIUS_MILES / 69;

function boxAround({ lat, lng }) {
  const north = lat + RADIUS_DEGREES;
  const sideways = RADIUS_DEGREES / Math.cos((north * Math.PI) / 180);
  return { south: lat - RADIUS_DEGREES, north, west: lng - sideways, east: lng + sideways };
}

const inRangeBy = (query) => async (db, place, jobId) => {
  const pickup = inSpace(place);
  const nearby = await query(db, boxAround(pickup), jobId);
  return nearby.filter((operator) => isInRange(inSpace(homeOf(operator)), pickup));
};

/** `(db, pickup, jobId)`. Only ids and homes, since a broadcast waits for it. */
export const homesInReach = inRangeBy(homesOnDutyWithin);

/** The same operators with what is known of their phones, and `busy` for those on a job. */
export const operatorsInReach = inRangeBy(operatorsOnDutyWithin);

export async function readReach(context, { lat, lng, jobId }) {
  await context.presence.flush();
  const inReach = await operatorsInReach(context.db, { lat, lng }, jobId ?? "");
  const free = inReach.filter(({ busy }) => !busy);
  return {
    operators: free.length,
    quiet: free.filter((operator) => mayNotRing(operator, context.now())).length,
    busy: inReach.length - free.length,
  };
}
