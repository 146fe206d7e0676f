import { pickupOf } from "@recovery/common/rules/job-steps";
import { isWithinOfferRadius, OFFER_LIFETIMES } from "@recovery/common/rules/offers";

import { isoNow } from "../../clock.mjs";
import { conflict, forbidden, invalid, notFound } from "../../errors.mjs";
import { homeOf } from "../operators/operators.mjs";
import { changesSince } from "./offer-terms.mjs";
import { offerView } from "./offer-views.mjs";

/** An offer lapses at its time, whether or not the expiry task has marked it yet. */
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

/** `terms` are those of the offer that the operator saw, if they say. */
export function refuseIfTermsChanged(job, terms) {
  const changes = terms ? changesSince(job, terms) : [];
  if (changes.length === 0) return;
  throw conflict("changed", `This job has changed. ${changes.join(" ")}`, { changes, offer: offerView(job) });
}

/** The expiry that dispatch chose, or else the usual one for the type of job. */
export function offerExpiry(context, { type, offerExpiresAt }) {
  if (!offerExpiresAt) return isoNow(context, OFFER_LIFETIMES[type]);
  if (Date.parse(offerExpiresAt) > context.now()) return offerExpiresAt;
  throw invalid({ offerExpiresAt: "Choose a time in the future." });
}
