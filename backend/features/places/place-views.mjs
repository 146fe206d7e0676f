import { describeOffset, metresBetween } from "@recovery/common/rules/distance";
import { MAX_RADIUS_METRES } from "@recovery/common/rules/rough-places";

import { bundledTowns, nearestOf } from "./bundled/bundled-places.mjs";

const MOST_PLACES = 8;
// A shop is often mapped twice, as a point and as its building.
const SAME_PLACE_METRES = 100;
// What the unmatched words name may be anywhere in the neighbourhood.
const PART_MATCH_METRES = 800;
const LONGEST = { address: 200, town: 60 };

const rounded = (degrees) => Number(degrees.toFixed(6));

/** Tells the Newports apart: "11 miles north-east of Cardiff". */
function whereabouts(place) {
  const cities = bundledTowns().filter(({ category, name }) => category === "city" && name !== place.town);
  const city = nearestOf(cities, place);
  return `${describeOffset(city, place)} of ${city.name}`;
}

function placeView(place, index, places) {
  const { label, address, town, road, side, sides, unmatched } = place;
  const hasNamesake =
    place.isSettlement &&
    places.some((other) => other !== place && other.isSettlement && other.label === label);
  const radiusMetres = Math.max(place.radiusMetres, unmatched ? PART_MATCH_METRES : 0);
  return {
    label: hasNamesake ? `${label} (${whereabouts(place)})` : label,
    lat: rounded(place.lat),
    lng: rounded(place.lng),
    radiusMetres: Math.min(MAX_RADIUS_METRES, Math.round(radiusMetres)),
    address: address.slice(0, LONGEST.address),
    town: town.slice(0, LONGEST.town),
    road: road ?? undefined,
    side: side ?? undefined,
    sides: sides.length > 0 ? sides : undefined,
    atSea: place.atSea || undefined,
    warning: place.warning ?? (unmatched ? `Nothing here matches "${unmatched}".` : undefined),
  };
}

/** Those that a reply has room for. */
export function shortlist(places) {
  const isSame = (one, other) => one.label === other.label && metresBetween(one, other) < SAME_PLACE_METRES;
  const distinct = places.filter((place) => places.find((other) => isSame(place, other)) === place);
  return distinct.slice(0, MOST_PLACES);
}

export function placesView({ places, message, isCertain = false }) {
  if (places.length === 0) return { places, message };
  return { places: places.map(placeView), certain: isCertain };
}
