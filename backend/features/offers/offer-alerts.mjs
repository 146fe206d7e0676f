import { isDeepStrictEqual } from "node:util";

import { isSamePlace } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";

import { homeOf } from "../operators/operators.mjs";
import { inSpace, isInRange } from "./nearest-offers.mjs";
import { operatorsOnDutyWithin } from "./offer-queries.mjs";
import { offerView } from "./offer-views.mjs";
import { textQuietOperators } from "./quiet-operators.mjs";

// A degree of latitude is a little over 69 miles, so the box errs on the large side.
const RADIUS_DEGREES = OFFER_RADIUS_MILES / 69;

function boxAround({ lat, lng }) {
  const north = lat + RADIUS_DEGREES;
  const sideways = RADIUS_DEGREES / Math.cos((north * Math.PI) / 180);
  return { south: lat - RADIUS_DEGREES, north, west: lng - sideways, east: lng + sideways };
}

async function operatorsOffered(db, job) {
  const pickup = inSpace(pickupOf(job));
  const nearby = await operatorsOnDutyWithin(db, boxAround(pickup), job.id);
  return nearby.filter((operator) => isInRange(inSpace(homeOf(operator)), pickup));
}

const idsOf = (operators) => operators.map(({ id }) => id);

function apartFrom(operators, others) {
  const otherIds = new Set(idsOf(others));
  return operators.filter(({ id }) => !otherIds.has(id));
}

/** Tells the operators in range that a job's offer has opened, changed or closed. */
export async function announceOffer(context, before, job) {
  const [earlier, offer] = [before, job].map((state) => (state?.status === "open" ? offerView(state) : null));
  const looksTheSame = isDeepStrictEqual(earlier, offer);
  // Even a move too small to show in the offer can cross the edge of an operator's range.
  if (looksTheSame && isSamePlace(pickupOf(before), pickupOf(job))) return;

  const [had, have] = await Promise.all([
    earlier ? operatorsOffered(context.db, before) : [],
    offer ? operatorsOffered(context.db, job) : [],
  ]);
  const { live } = context;
  live.toManyOperators(idsOf(looksTheSame ? apartFrom(have, had) : have), LIVE.offerOpened, { offer });
  live.toManyOperators(idsOf(apartFrom(had, have)), LIVE.offerClosed, { id: job.id });
  if (earlier?.offerExpiresAt !== offer?.offerExpiresAt)
    await textQuietOperators(context, { job, operators: have });
}
