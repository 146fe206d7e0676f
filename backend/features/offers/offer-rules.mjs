import { pickupOf } from "@recovery/common/rules/job-steps";
import { isWithinOfferRadius, OFFER_LIFETIMES } from "@recovery/common/rules/offers";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { forbidden, invalid, notFound } from "../../errors.mjs";
import { isoNow } from "../../clock.mjs";

const POSITION_STANDS_FOR = 15 * MINUTE;

export function homeOf(operator) {
  return { lat: operator.homeLat, lng: operator.homeLng };
}

/** Where distances are measured from when a request gives no position: a recent fix, or else home. */
export function whereaboutsOf(operator, now) {
  const isRecent = operator.lastPositionAt && now - toMillis(operator.lastPositionAt) < POSITION_STANDS_FOR;
  return isRecent ? { lat: operator.lastLat, lng: operator.lastLng } : homeOf(operator);
}

/** An offer lapses at its time, whether or not the expiry worker has marked it yet. */
export function isOnOffer(job, now) {
  return job.status === "open" && job.offerExpiresAt > now;
}

/** A job that an operator has had before goes to everyone else. */
export function refuseUnlessOfferedTo(operator, job, pastAssignments) {
  if (operator.status !== "approved" || !operator.online) {
    throw forbidden("Go online to take jobs.");
  }
  const inRange = job && isWithinOfferRadius(homeOf(operator), pickupOf(job));
  if (!inRange || pastAssignments.length > 0) throw notFound();
}

/** The expiry that dispatch chose, or else the usual one for the type of job. */
export function offerExpiry(context, { type, offerExpiresAt }) {
  if (!offerExpiresAt) return isoNow(context, OFFER_LIFETIMES[type]);
  if (Date.parse(offerExpiresAt) > context.now()) return offerExpiresAt;
  throw invalid({ offerExpiresAt: "Choose a time in the future." });
}
