import { isDeepStrictEqual } from "node:util";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { isWithinOfferRadius, OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";

import { operatorsOnDutyWithin } from "../db/offers.mjs";
import { offerView } from "../views/offer.mjs";
import { homeOf } from "./offer-rules.mjs";
import { textQuietOperators } from "./quiet-operators.mjs";

// A degree of latitude is a little over 69 miles, so the box errs on the large side.
const RADIUS_DEGREES = OFFER_RADIUS_MILES / 69;

function boxAround({ lat, lng }) {
  const north = lat + RADIUS_DEGREES;
  const sideways = RADIUS_DEGREES / Math.cos((north * Math.PI) / 180);
  return { south: lat - RADIUS_DEGREES, north, west: lng - sideways, east: lng + sideways };
}

async function operatorsOffered(db, job) {
  const pickup = pickupOf(job);
  const nearby = await operatorsOnDutyWithin(db, boxAround(pickup), job.id);
  return nearby.filter((operator) => isWithinOfferRadius(homeOf(operator), pickup));
}

async function tellOperators(context, job, event, payload) {
  const operators = await operatorsOffered(context.db, job);
  const ids = operators.map(({ id }) => id);
  if (ids.length > 0) context.live.toOperators(ids, event, payload);
  return operators;
}

/** Tells the operators in range that a job's offer has opened, changed or closed. */
export async function announceOffer(context, before, job) {
  if (job.status !== "open") {
    await tellOperators(context, before, LIVE.offerClosed, { id: job.id });
    return;
  }
  const offer = offerView(job);
  const earlier = before?.status === "open" ? offerView(before) : null;
  if (isDeepStrictEqual(earlier, offer)) return;
  const operators = await tellOperators(context, job, LIVE.offerOpened, { offer });
  if (earlier?.offerExpiresAt !== offer.offerExpiresAt) await textQuietOperators(context, { job, operators });
}
