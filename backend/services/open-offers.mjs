import { hash } from "node:crypto";

import { offerListJson } from "../views/offer.mjs";
import { inSpace, isInRange, nearestOffers } from "./nearest-offers.mjs";
import { currentOffers } from "./offer-board.mjs";
import { homeOf, whereaboutsOf } from "./offer-rules.mjs";

/** The operator's offers as `{ etag, json() }`, so that an unchanged list is never put together. */
export async function listOffers(context, { operator, position }) {
  const open = operator.online ? await currentOffers(context) : [];
  const home = inSpace(homeOf(operator));
  const now = context.now();
  const offered = open.filter(
    (offer) =>
      offer.expiresAt > now && isInRange(home, offer.pickup) && !offer.pastOperatorIds?.includes(operator.id),
  );
  const from = position ?? whereaboutsOf(operator, now);
  const list = { nearest: nearestOffers(offered, from), total: offered.length };
  const summary = list.nearest.map(({ offer, miles }) => offer.fingerprint + miles).join();
  return {
    etag: `"${hash("sha1", `${list.total} ${summary}`, "base64url")}"`,
    json: () => offerListJson(list),
  };
}
