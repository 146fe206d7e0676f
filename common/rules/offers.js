import { milesBetween, roundMiles } from "./distance.js";
import { MINUTE } from "./time-spans.js";
import { countOf } from "./typed-text.js";

export const OFFER_RADIUS_MILES = 150;
export const OFFERS_LISTED = 100;
export const OFFER_LIFETIMES = { fixed: 10 * MINUTE, quote: 30 * MINUTE };
export const APPROXIMATE_PIN_RADIUS_METRES = 750;
export const LIVE_LANE_UNTAKEN_AFTER = 2 * MINUTE;

// Both steps are about 1 km at UK latitudes.
const LAT_STEP = 0.009;
const LNG_STEP = 0.015;

/** The middle of the pickup's cell in a fixed grid, so that repeated asking can't narrow it down. */
export function approximatePin({ lat, lng }) {
  const snap = (degrees, step) => Number(((Math.floor(degrees / step) + 0.5) * step).toFixed(4));
  return { lat: snap(lat, LAT_STEP), lng: snap(lng, LNG_STEP) };
}

export function isWithinOfferRadius(home, pickup) {
  return milesBetween(home, pickup) <= OFFER_RADIUS_MILES;
}

export function approximatePickupOf(offer) {
  return { lat: offer.pickupApproxLat, lng: offer.pickupApproxLng };
}

export function milesToOffer(point, offer) {
  return roundMiles(milesBetween(point, approximatePickupOf(offer)));
}

/**
 * How the app asks for offers. It measures their distances itself, so that driving changes no reply, and says
 * only roughly where it is. `heard` is the revision of the last list that reached it.
 * Unless it wants the `whole` list, offers that were in that one come by reference alone.
 */
export function offerPollQuery({ position, heard = 0, muted = false, whole = false }) {
  return {
    ...(position && approximatePin(position)),
    distances: 0,
    heard,
    ...(muted && { muted: 1 }),
    ...(!whole && heard > 0 && { changes: 1 }),
  };
}

/** A reply's offers, with those that it only names taken from the last poll's. Null if one wasn't among them. */
export function fillInUnchanged({ jobs, unchanged = [] }, lastPolled = []) {
  const byReference = new Map(lastPolled.map((offer) => [offer.reference, offer]));
  const kept = unchanged.map((reference) => byReference.get(reference));
  return kept.includes(undefined) ? null : [...kept, ...jobs];
}

/** For dispatch: how many operators an offer would go to. */
export function describeReach({ operators, quiet, busy }) {
  if (operators === 0) {
    const who = busy > 0 ? "every online operator" : "no operator";
    return `Nobody can get this offer: ${who} within ${OFFER_RADIUS_MILES} miles is ${busy > 0 ? "on a job" : "online"}.`;
  }
  const unsure = quiet > 0 ? `, but ${countOf(quiet, "phone")} may not ring` : "";
  return `${countOf(operators, "operator")} can get this offer${unsure}.`;
}
