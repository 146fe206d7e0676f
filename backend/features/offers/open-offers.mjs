import { hash } from "node:crypto";

import { OFFERS_LISTED } from "@recovery/common/rules/offers";

import { homeOf, whereaboutsOf } from "../operators/operators.mjs";
import { inSpace, isInRange, nearestOffers } from "./nearest-offers.mjs";
import { offersAsOf } from "./offer-cache.mjs";
import { offerListJson } from "./offer-views.mjs";

// Reused by every poll.
const summary = new Float64Array(2 * OFFERS_LISTED);

function etagOf({ nearest, total }) {
  nearest.forEach(({ offer, miles }, index) => {
    summary[2 * index] = offer.fingerprint;
    summary[2 * index + 1] = miles;
  });
  return `"${total}-${hash("sha1", summary.subarray(0, 2 * nearest.length), "base64url")}"`;
}

/** The operator's offers as `{ etag, json() }`, so that an unchanged list is never put together. */
export async function listOffers(context, { operator, offerRevision, position }) {
  const open = operator.online ? await offersAsOf(context, offerRevision) : [];
  const home = inSpace(homeOf(operator));
  const now = context.now();
  const offered = open.filter(
    (offer) =>
      offer.expiresAt > now && isInRange(home, offer.pickup) && !offer.pastOperatorIds?.includes(operator.id),
  );
  const from = position ?? whereaboutsOf(operator, now);
  const list = { nearest: nearestOffers(offered, from), total: offered.length };
  return { etag: etagOf(list), json: () => offerListJson(list) };
}
