import { isDeepStrictEqual } from "node:util";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";

import { operatorsOnDutyWithin } from "../db/offers.mjs";
import { offerView } from "../views/offer.mjs";
import { inSpace, isInRange } from "./nearest-offers.mjs";
import { homeOf } from "./offer-rules.mjs";
import { isSamePlace } from "./pickups.mjs";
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

/** Closes the offer as it was for everyone who had it, apart from those who still do. */
async function withdrawOffer({ db, live }, before, stillOffered = []) {
  const keeping = new Set(idsOf(stillOffered));
  const losing = idsOf(await operatorsOffered(db, before)).filter((id) => !keeping.has(id));
  live.toOperators(losing, LIVE.offerClosed, { id: before.id });
}

/** Tells the operators in range that a job's offer has opened, changed or closed. */
export async function announceOffer(context, before, job) {
  if (job.status !== "open") return withdrawOffer(context, before);
  const offer = offerView(job);
  const earlier = before?.status === "open" ? offerView(before) : null;
  const hasMoved = earlier && !isSamePlace(pickupOf(before), pickupOf(job));
  if (!hasMoved && isDeepStrictEqual(earlier, offer)) return;

  const operators = await operatorsOffered(context.db, job);
  context.live.toOperators(idsOf(operators), LIVE.offerOpened, { offer });
  if (hasMoved) await withdrawOffer(context, before, operators);
  if (earlier?.offerExpiresAt !== offer.offerExpiresAt) await textQuietOperators(context, { job, operators });
}
