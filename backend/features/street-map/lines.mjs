import { bearingBetween, metresBetween } from "@recovery/common/rules/distance";
import { offsetFrom, pointAtOffset } from "@recovery/common/rules/flat-map";
import { angleBetween, chainages, sliceLine } from "@recovery/common/rules/road-lines";
import simplify from "simplify-js";

export const UNITS_PER_DEGREE = 1e7;
const POINT_BYTES = 8;
// Where a dual carriageway ends, its two sides meet at a sharper turn than this.
const SHARPEST_TURN_DEGREES = 80;

export function packLine(line) {
  const bytes = Buffer.allocUnsafe(line.length * POINT_BYTES);
  line.forEach(({ lat, lng }, index) => {
    bytes.writeInt32LE(Math.round(lat * UNITS_PER_DEGREE), index * POINT_BYTES);
    bytes.writeInt32LE(Math.round(lng * UNITS_PER_DEGREE), index * POINT_BYTES + 4);
  });
  return bytes;
}

export function unpackLine(bytes) {
  const line = [];
  for (let at = 0; at < bytes.length; at += POINT_BYTES) {
    line.push({
      lat: bytes.readInt32LE(at) / UNITS_PER_DEGREE,
      lng: bytes.readInt32LE(at + 4) / UNITS_PER_DEGREE,
    });
  }
  return line;
}

/** Equal for the points at which two ways meet. */
export function pointKey({ lat, lng }) {
  return `${Math.round(lat * UNITS_PER_DEGREE)} ${Math.round(lng * UNITS_PER_DEGREE)}`;
}

export function boxOf(line) {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of line) {
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
    if (lng < box.west) box.west = lng;
    if (lng > box.east) box.east = lng;
  }
  return box;
}

export function boxAround(point, metres) {
  return boxOf([-metres, metres].map((step) => pointAtOffset(point, { east: step, north: step })));
}

export function middleOfBox({ south, north, west, east }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function pointAlong(line, share) {
  return sliceLine(line, 0, chainages(line).at(-1) * share).at(-1);
}

export function radiusAbout(centre, points) {
  return Math.round(points.reduce((most, point) => Math.max(most, metresBetween(centre, point)), 0));
}

export function simplifyLine(line, toleranceMetres) {
  const flat = line.map((point) => {
    const { east, north } = offsetFrom(line[0], point);
    return { x: east, y: north, point };
  });
  return simplify(flat, toleranceMetres, true).map(({ point }) => point);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function turnBetween(from, to) {
  return angleBetween(bearingBetween(from.at(-2), from.at(-1)), bearingBetween(to[0], to[1]));
}

/** Joins ways, each with a `line`, end to start, taking the straightest at a fork. Answers `{ ways, line }`s. */
export function joinWays(ways) {
  const starting = groupBy(ways, ({ line }) => pointKey(line[0]));
  const joints = ways.flatMap((from) =>
    (starting.get(pointKey(from.line.at(-1))) ?? []).map((to) => ({
      from,
      to,
      turn: turnBetween(from.line, to.line),
    })),
  );
  const next = new Map();
  const followers = new Set();
  for (const { from, to, turn } of joints.sort((a, b) => a.turn - b.turn)) {
    if (turn > SHARPEST_TURN_DEGREES || next.has(from) || followers.has(to)) continue;
    next.set(from, to);
    followers.add(to);
  }

  const left = new Set(ways);
  const runs = [];
  // Whatever is left after the ways that follow nothing lies on a ring.
  for (const first of [...ways.filter((way) => !followers.has(way)), ...followers]) {
    const run = [];
    for (let way = first; left.delete(way); way = next.get(way)) run.push(way);
    if (run.length > 0)
      runs.push({ ways: run, line: [first.line[0], ...run.flatMap(({ line }) => line.slice(1))] });
  }
  return runs;
}

/** Ways that would be drawn and named alike, as fewer and longer ones. */
export function mergeAlike(ways) {
  const groups = groupBy(ways, (way) => [way.kind, way.name, way.ref, way.isOneWay, way.isSlipRoad].join());
  return [...groups.values()].flatMap((alike) =>
    alike.length === 1 ? alike : joinWays(alike).map(({ line }) => ({ ...alike[0], line })),
  );
}
