import { hash } from "node:crypto";

import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { isWithinOfferRadius, OFFERS_LISTED } from "@recovery/common/rules/offers";

import { offerListJson } from "../views/offer.mjs";
import { currentOffers } from "./offer-board.mjs";
import { homeOf } from "./offer-rules.mjs";

const SORT_STEPS_PER_MILE = 1000;

/** Each sort key packs a distance above an index, since a typed array sorts far faster than objects. */
function nearestOf(offers, position) {
  const miles = offers.map((offer) => milesBetween(position, offer.approximatePickup));
  const keys = new Float64Array(offers.length);
  for (let index = 0; index < keys.length; index += 1) {
    keys[index] = Math.round(miles[index] * SORT_STEPS_PER_MILE) * offers.length + index;
  }
  return [...keys.sort().subarray(0, OFFERS_LISTED)].map((key) => {
    const index = key % offers.length;
    return { offer: offers[index], miles: roundMiles(miles[index]) };
  });
}

/** The operator's offers as `{ etag, json() }`, so that an unchanged list is never put together. */
export async function listOffers(context, { operator, position }) {
  const home = homeOf(operator);
  const now = context.now();
  const offered = (operator.online ? await currentOffers(context) : []).filter(
    (offer) =>
      offer.expiresAt > now &&
      isWithinOfferRadius(home, offer.pickup) &&
      !offer.pastOperatorIds.includes(operator.id),
  );
  const list = { nearest: nearestOf(offered, position ?? home), total: offered.length };
  const summary = list.nearest.map(({ offer, miles }) => offer.fingerprint + miles).join();
  return {
    etag: `"${hash("sha1", `${list.total} ${summary}`, "base64url")}"`,
    json: () => offerListJson(list),
  };
}
