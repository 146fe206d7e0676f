// Which road a pin is on. A pin is `{ lat, lng, radiusMetres?, side? }`, where `side` is a person's word.
import { slipRoadTitle } from "@recovery/common/rules/carriageways";
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { angleBetween, nearestOnLine } from "@recovery/common/rules/road-lines";
import { isRough } from "@recovery/common/rules/rough-places";

import { boxAround } from "./lines.mjs";

const SEARCH_METRES = 120;
// How far a phone's fix or a click may land from the road that was meant.
const ON_ROAD_METRES = 40;
// Under a bridge or beside a slip road, a pin this much farther from the main road still counts as on it.
const MAIN_ROAD_LEEWAY_METRES = 5;
// The two sides of a motorway may part round a hill or a farm.
const WIDEST_SPLIT_METRES = 400;
const MOST_ROADS = 6;
const UNNAMED = { service: "Service road", track: "Track" };

const nearestFirst = (one, other) => one.metres - other.metres;

function waysNear(map, point, metres, kinds = ROAD_KINDS) {
  return map
    .waysIn(boxAround(point, metres), kinds)
    .map((way) => ({ way, ...nearestOnLine(way.line, point) }))
    .filter((near) => near.metres <= metres)
    .sort(nearestFirst);
}

function plainLabel({ kind, name, ref, isSlipRoad, isRoundabout }) {
  if (name && ref) return `${name} (${ref})`;
  if (isSlipRoad && !name) return ref ? `${ref} slip road` : "Slip road";
  return name ?? ref ?? (isRoundabout ? "Roundabout" : (UNNAMED[kind] ?? "Unnamed road"));
}

/** Adds `road`, `direction` and `label`, and the `stretch` or `slipRoad` where it is on one. */
function identify(map, near) {
  const { way, point } = near;
  if (way.carriagewayId) {
    const stretch = map.stretchAt(way.carriagewayId, point);
    return { ...near, stretch, road: stretch.road, direction: stretch.direction, label: stretch.label };
  }
  if (!way.slipRoad) return { ...near, road: way.ref ?? way.name, direction: null, label: plainLabel(way) };
  const slipRoad = JSON.parse(way.slipRoad);
  const { road, direction } = slipRoad;
  return { ...near, slipRoad, road, direction, label: `${road} ${direction}, ${slipRoadTitle(slipRoad)}` };
}

function firstOfEach(items, keyOf) {
  const seen = new Set();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

function roadsNear(map, point, metres = SEARCH_METRES, kinds) {
  const nearest = firstOfEach(waysNear(map, point, metres, kinds), ({ way }) => way.carriagewayId ?? way);
  return nearest.map((near) => identify(map, near));
}

function otherSideOf(map, pin, own, nearby) {
  const isFacing = ({ stretch, road, direction, bearing }) =>
    stretch &&
    road === own.road &&
    direction !== own.direction &&
    (own.slipRoad || angleBetween(bearing, own.bearing) > 90);
  return nearby.find(isFacing) ?? roadsNear(map, pin, WIDEST_SPLIT_METRES, [own.way.kind]).find(isFacing);
}

function likeliestRoad(pin, nearby) {
  const [nearest] = nearby;
  const sided = nearby.filter(({ direction }) => direction);
  const saidRoad = sided.find(({ direction }) => direction === pin.side)?.road;
  const choices = saidRoad ? sided.filter(({ road }) => road === saidRoad) : nearby;
  const close = choices.filter(
    ({ stretch, metres }) => stretch && metres <= choices[0].metres + MAIN_ROAD_LEEWAY_METRES,
  );
  const likeliest = close.find(({ way }) => way.kind === "motorway") ?? close[0] ?? choices[0];
  if (!nearest || saidRoad) return likeliest;
  // The middle of a town may fall beside a dual carriageway by chance. That of a road is exactly on it.
  const isChance = isRough(pin.radiusMetres) && likeliest.way.kind !== "motorway" && likeliest.metres > 1;
  return likeliest.metres > ON_ROAD_METRES || isChance ? undefined : likeliest;
}

/** The `own` road of a pin and its `other` side, either of which may be missing, and all those `nearby`. */
export function locatePin(map, pin) {
  const nearby = roadsNear(map, pin);
  const likeliest = likeliestRoad(pin, nearby);
  const facing = likeliest?.direction ? otherSideOf(map, pin, likeliest, nearby) : undefined;
  const [own, other] = facing && facing.direction === pin.side ? [facing, likeliest] : [likeliest, facing];
  return { own, other, nearby };
}

export function roadsAt(map, point) {
  const nearby = roadsNear(map, point);
  const possible = firstOfEach(nearby, ({ label }) => label)
    .filter(({ metres }) => metres <= nearby[0].metres + ON_ROAD_METRES)
    .filter(({ stretch }, index) => stretch || index < MOST_ROADS);
  const facing = possible.flatMap((own) => (own.stretch && otherSideOf(map, point, own, nearby)) || []);
  return firstOfEach([...possible, ...facing].sort(nearestFirst), ({ label }) => label).map(
    ({ label, metres, road, direction, point, way }) => ({
      label,
      metres: Math.round(metres),
      road,
      direction,
      ...point,
      town: way.town,
    }),
  );
}

export function sidesAt(map, pin) {
  const { own, other } = locatePin(map, pin);
  if (!other) return [];
  // In a fixed order, so that the side which the pin happens to be nearer isn't suggested.
  return [own, other]
    .map(({ direction, label }) => ({ side: direction, label }))
    .sort((one, next) => one.side.localeCompare(next.side));
}

export function namePin(map, pin) {
  const { own, nearby } = locatePin(map, pin);
  if (!own?.direction) {
    const named = isRough(pin.radiusMetres) ? null : nearby.find(({ road }) => road);
    if (!named) return { road: null, side: null };
    return {
      road: named === own ? own.label : `Near ${named.direction ? named.road : named.label}`,
      side: null,
    };
  }
  const side = own.direction === pin.side ? pin.side : null;
  const spansJunctions =
    isRough(pin.radiusMetres) && pin.radiusMetres > 1.25 * (own.stretch?.radiusMetres ?? 0);
  const label = spansJunctions ? `${own.road} ${own.direction}` : own.label;
  return { road: side ? label : label.replace(` ${own.direction}`, ""), side };
}
