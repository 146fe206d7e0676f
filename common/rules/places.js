import { isInUk } from "./distance.js";
import { findLinks, readMapLink } from "./map-links.js";
import { tidyTyped } from "./typed-text.js";
import { readWrittenPlace } from "./written-places.js";

export const MAX_PASTE_LENGTH = 2000;

/** Why a point can't be a job's place, or null when it can. */
export function whyNotUkPlace(point) {
  if (isInUk(point)) return null;
  if (isInUk({ lat: point.lng, lng: point.lat })) {
    return "Latitude and longitude look swapped. Latitude (50 to 61) comes first.";
  }
  if (isInUk({ lat: point.lat, lng: -point.lng })) {
    return "That place is outside the UK. The longitude may be missing its minus sign.";
  }
  return "That place is outside the UK.";
}

function checked(place) {
  const error = whyNotUkPlace(place);
  const round = (degrees) => Number(degrees.toFixed(6));
  const rounded = { ...place, lat: round(place.lat), lng: round(place.lng) };
  return error ? { error } : { value: rounded };
}

/** A pin, then a postcode, then a rough place, then a refusal. */
function doubtOf({ value }) {
  if (!value) return Number.MAX_VALUE;
  return value.postcode ? 150 : value.radiusMetres;
}

/**
 * Reads what a caller sends into `{ lat, lng, radiusMetres, name?, warning? }`, or into `{ postcode }` for the
 * server to look up. Beside a postcode or a refusal may be `words` to search for, with a `shortPlusCode`
 * if they are its town.
 */
export function readPlace(typed) {
  if (String(typed).length > MAX_PASTE_LENGTH) return { error: "That is too long. Paste only the place." };
  const { links, words } = findLinks(tidyTyped(typed));
  // A share often has an address beside a shortened link.
  const [best] = [...links.map(readMapLink), readWrittenPlace(words)]
    .filter(Boolean)
    .sort((a, b) => doubtOf(a) - doubtOf(b));
  if (!best) {
    return {
      error: "Paste a full postcode, coordinates, a grid reference, or a map link with coordinates.",
      words,
    };
  }
  return best.value && !best.value.postcode ? checked(best.value) : best;
}
