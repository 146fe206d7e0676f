// Turns a reading into a place to book, as narrow as the caller's words allow.
import { metresBetween } from "@recovery/common/rules/distance";
import { nearestOnLine } from "@recovery/common/rules/road-lines";

import { isRoad, titleOf } from "./place-kinds.mjs";

const HOUSE_SETBACK_METRES = 150;
const CORNER_METRES = 60;
const BESIDE_METRES = 300;
const WIDEST_LOOK_METRES = 2000;

const listed = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");

function nearestOf(lines, points) {
  const spots = points.flatMap((point) => lines.map((line) => nearestOnLine(line, point)));
  return spots.reduce((best, spot) => (spot.metres < best.metres ? spot : best), { metres: Infinity });
}

function house(queries, street, number) {
  const title = `${number} ${street.name}`;
  const point = queries.nearestHouse(street, number);
  const isOnStreet = point && metresBetween(point, street) <= street.radiusMetres + HOUSE_SETBACK_METRES;
  return isOnStreet ? { title, ...point, radiusMetres: 0 } : { addressTitle: title };
}

function corner(queries, street, other) {
  const shorter = street.radiusMetres < other.radiusMetres ? street : other;
  const metres = Math.min(shorter.radiusMetres + CORNER_METRES, WIDEST_LOOK_METRES);
  const [lines, otherLines] = [street, other].map((road) => queries.linesOf(road, shorter, metres));
  const meeting = nearestOf(lines, otherLines.flat());
  if (meeting.metres > CORNER_METRES) return null;
  return { title: `${street.name} at ${other.name}`, ...meeting.point, radiusMetres: CORNER_METRES };
}

/** The part of a long road that passes a village or a shop. */
function passing(queries, road, landmark) {
  const radiusMetres = landmark.radiusMetres + BESIDE_METRES;
  if (radiusMetres >= Math.min(road.radiusMetres, WIDEST_LOOK_METRES)) return null;
  const { point, metres } = nearestOf(queries.linesOf(road, landmark, radiusMetres + BESIDE_METRES), [
    landmark,
  ]);
  if (!point) return null;
  const words =
    landmark.kind === "settlement"
      ? { locality: landmark.name }
      : { title: `${road.name} near ${titleOf(landmark)}`, locality: landmark.locality };
  return { ...words, ...point, radiusMetres: Math.round(Math.max(radiusMetres, metres)) };
}

function narrowed(queries, { place, landmark }, { houseNumber, isCorner }) {
  if (!isRoad(place)) return null;
  if (houseNumber && place.kind === "street") return house(queries, place, houseNumber);
  if (!landmark) return null;
  return (
    (isCorner && isRoad(landmark) && corner(queries, place, landmark)) || passing(queries, place, landmark)
  );
}

/** `said` has the `houseNumber` that the caller gave, and whether they named a corner. */
export function placeOfReading(queries, reading, said) {
  const place = { ...reading.place, ...narrowed(queries, reading, said) };
  const { kind, name, ref, street, town, postcode, lat, lng, radiusMetres, title = titleOf(place) } = place;
  const isSettlement = kind === "settlement";
  // The middle of a long road says nothing of where on it the caller is.
  const locality =
    isSettlement || place.locality === name || radiusMetres > WIDEST_LOOK_METRES ? null : place.locality;
  return {
    label: listed(title, street, locality, town),
    address: listed(
      place.addressTitle ?? title,
      street && [place.houseNumber, street].join(" ").trim(),
      locality,
      town,
      postcode,
    ),
    town: town ?? (isSettlement ? name : null),
    road: isRoad(place) ? name : street,
    lat,
    lng,
    radiusMetres,
    isSettlement,
    isOnRoad: isRoad(place) && Boolean(ref) && !said.houseNumber,
    unmatched: (reading.ignored ?? reading.doubted)?.map(({ typed }) => typed).join(" "),
  };
}
