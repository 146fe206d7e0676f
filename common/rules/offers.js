import { milesBetween } from "./distance.js";
import { MINUTE } from "./time-spans.js";

export const OFFER_RADIUS_MILES = 150;
export const OFFERS_LISTED = 100;
export const OFFER_LIFETIMES = { fixed: 10 * MINUTE, quote: 30 * MINUTE };
export const APPROXIMATE_PIN_RADIUS_METRES = 750;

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
