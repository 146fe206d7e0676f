// The roads that a phone stores for one end of a job.
import { metresBetween } from "@recovery/common/rules/distance";
import { encodeRoadBundle } from "@recovery/common/rules/road-bundle";
import { chainages, nearestOnLine } from "@recovery/common/rules/road-lines";

import { boxAround, mergeAlike, pointAlong, simplifyLine } from "./lines.mjs";
import { carriagewayAt } from "./way-in.mjs";
import { LABEL_ZOOMS } from "./zooms.mjs";

const MAIN_ROAD_METRES = 2500;
const MAIN_ROADS = ["motorway", "trunk", "primary", "secondary"];
/** How far from the pin each kind of road is wanted. */
const REACHES = [
  [MAIN_ROADS, MAIN_ROAD_METRES],
  [["tertiary"], 1500],
  [["street"], 900],
  [["service", "track"], 400],
];
const SITE_METRES = 400;
const CORRIDOR_METRES = 700;
const SAME_JUNCTION_METRES = 500;
const TOLERANCE_METRES = 1.5;
// In a city the farthest roads of each kind are left out, to keep the reply small and the drawing quick.
const MOST_POINTS = 5000;
const MOST_SITES = 40;

/** Each way with its `remoteness`, from 0 at the pin to 1 at the edge of its kind's reach. */
function waysAround(map, pin) {
  return REACHES.flatMap(([kinds, metres]) =>
    map
      .waysIn(boxAround(pin, metres), kinds)
      .map((way) => ({ ...way, remoteness: nearestOnLine(way.line, pin).metres / metres })),
  );
}

function boxesAlong(line) {
  const steps = Math.ceil(chainages(line).at(-1) / CORRIDOR_METRES) || 1;
  return Array.from({ length: steps + 1 }, (_, step) =>
    boxAround(pointAlong(line, step / steps), CORRIDOR_METRES),
  );
}

function waysAlong(map, line, boxes) {
  const ways = new Map(boxes.flatMap((box) => map.waysIn(box, MAIN_ROADS)).map((way) => [way.id, way]));
  return [...ways.values()].map((way) => ({
    ...way,
    remoteness: nearestOnLine(line, way.line[0]).metres / CORRIDOR_METRES,
  }));
}

function nearestRoads(ways) {
  const kept = new Map();
  let points = 0;
  for (const way of ways.sort((one, other) => one.remoteness - other.remoteness)) {
    if (kept.has(way.id)) continue;
    points += simplifyLine(way.line, TOLERANCE_METRES).length;
    if (points > MOST_POINTS) break;
    kept.set(way.id, way);
  }
  return mergeAlike([...kept.values()]).map((road) => ({
    ...road,
    line: simplifyLine(road.line, TOLERANCE_METRES),
  }));
}

function junctionsIn(map, boxes) {
  const junctions = [];
  for (const { kind, name, lat, lng } of boxes.flatMap((box) => map.labelsIn(box, LABEL_ZOOMS.junction))) {
    const isSame = (other) =>
      other.title === name && metresBetween(other, { lat, lng }) < SAME_JUNCTION_METRES;
    if (kind === "junction" && !junctions.some(isSame)) junctions.push({ title: name, lat, lng });
  }
  return junctions;
}

function sitesAround(map, pin) {
  return map
    .waysIn(boxAround(pin, SITE_METRES), ["car_park", "site"])
    .sort((one, other) => metresBetween(one.line[0], pin) - metresBetween(other.line[0], pin))
    .slice(0, MOST_SITES)
    .map(({ line }) => simplifyLine(line, TOLERANCE_METRES));
}

/** An encoded road bundle, or null where the map has no roads. */
export function roadBundleAt(map, pin) {
  const carriageway = carriagewayAt(map, pin);
  const corridor = carriageway ? boxesAlong(carriageway.line) : [];
  const roads = nearestRoads([...waysAround(map, pin), ...waysAlong(map, carriageway?.line, corridor)]);
  if (roads.length === 0) return null;
  return encodeRoadBundle({
    origin: { lat: pin.lat, lng: pin.lng },
    roads,
    sites: sitesAround(map, pin),
    junctions: junctionsIn(map, [boxAround(pin, MAIN_ROAD_METRES), ...corridor]),
    carriageway,
  });
}
