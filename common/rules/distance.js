// A point is `{ lat, lng }` in WGS84 degrees.
import { groupThousands } from "./money.js";

export const METRES_PER_MILE = 1609.344;
const METRES_PER_YARD = 0.9144;
const EARTH_RADIUS_METRES = 6371008.8;
const RADIANS = Math.PI / 180;
const YARDS_BELOW_METRES = METRES_PER_MILE / 2;
const COMPASS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

export const UK_BOUNDS = { south: 49.8, north: 60.95, west: -8.7, east: 1.8 };

export function isInUk({ lat, lng }) {
  return lat >= UK_BOUNDS.south && lat <= UK_BOUNDS.north && lng >= UK_BOUNDS.west && lng <= UK_BOUNDS.east;
}

/** Great-circle distance. */
export function metresBetween(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function milesBetween(from, to) {
  return metresBetween(from, to) / METRES_PER_MILE;
}

export function roundMiles(miles) {
  return Math.round(miles * 10) / 10;
}

/** Degrees clockwise from north. */
export function bearingBetween(from, to) {
  const [fromLat, toLat, east] = [from.lat * RADIANS, to.lat * RADIANS, (to.lng - from.lng) * RADIANS];
  const northward =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east);
  return (Math.atan2(Math.sin(east) * Math.cos(toLat), northward) / RADIANS + 360) % 360;
}

function compassPoint(bearing) {
  return COMPASS[Math.round(bearing / 45) % COMPASS.length];
}

/** "2.4 miles", and whole miles from ten up. */
export function formatMiles(miles) {
  const rounded = roundMiles(miles);
  const figure = rounded >= 10 ? groupThousands(Math.round(miles)) : String(rounded);
  return `${figure} ${figure === "1" ? "mile" : "miles"}`;
}

/** "240 yd" under half a mile, otherwise miles. */
export function formatDistance(metres) {
  if (metres >= YARDS_BELOW_METRES) return formatMiles(metres / METRES_PER_MILE);
  const yards = metres / METRES_PER_YARD;
  return `${yards < 100 ? Math.round(yards) : Math.round(yards / 10) * 10} yd`;
}

/** "240 yd north-east" */
export function describeOffset(from, to) {
  return `${formatDistance(metresBetween(from, to))} ${compassPoint(bearingBetween(from, to))}`;
}

/** "51.48160, -3.17910", good to about a metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function isSamePlace(one, other) {
  return one.lat === other.lat && one.lng === other.lng;
}
