// A place's radius says how far the real spot may be from its pin. Absent means exact.
import { formatDistance, metresBetween } from "./distance.js";

const ROUGH_OVER_METRES = 150;
export const MAX_RADIUS_METRES = 50000;

export function isRough(radiusMetres) {
  return radiusMetres > ROUGH_OVER_METRES;
}

/** "Rough: within 1.2 miles", or null for an exact place. */
export function describeRough(radiusMetres) {
  return isRough(radiusMetres) ? `Rough: within ${formatDistance(radiusMetres)}` : null;
}

/** Whether a fix `{ lat, lng, accuracy? }` could lie in the area `{ lat, lng, radiusMetres }`. */
export function isInsideArea(fix, area) {
  return metresBetween(fix, area) <= (area.radiusMetres ?? 0) + (fix.accuracy ?? 0);
}
