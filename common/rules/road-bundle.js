// The roads round one end of a job, as sent to the phone and stored there. A line is a flat list of whole
// metres east and north, each pair measured from the pair before, and the first from `origin`.
import { confirmedSide } from "./carriageways.js";
import { offsetFrom, pointAtOffset } from "./flat-map.js";

/** Biggest first. A bundle holds places in this list, so new kinds go at its end. */
export const ROAD_KINDS = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "street",
  "service",
  "track",
];

const ONE_WAY = 1;
const SLIP_ROAD = 2;

/** All that the roads of a job's two ends depend on. */
export function roadPinsOf(job) {
  const pin = (lat, lng, radiusMetres, side) => ({ lat, lng, radiusMetres: radiusMetres ?? null, side });
  return {
    pickup: pin(job.pickupLat, job.pickupLng, job.pickupRadiusMetres, confirmedSide(job)),
    destination: pin(job.destLat, job.destLng, job.destRadiusMetres, null),
  };
}

function encodeLine(origin, line) {
  let last = [0, 0];
  return line.flatMap((point) => {
    const { east, north } = offsetFrom(origin, point);
    const before = last;
    last = [Math.round(east), Math.round(north)];
    return [last[0] - before[0], last[1] - before[1]];
  });
}

function decodeLine(origin, steps) {
  const line = [];
  const offset = { east: 0, north: 0 };
  for (let index = 0; index < steps.length; index += 2) {
    offset.east += steps[index];
    offset.north += steps[index + 1];
    line.push(pointAtOffset(origin, offset));
  }
  return line;
}

function encodeRoad(origin, { kind, isOneWay, isSlipRoad, name, ref, line }) {
  const flags = (isOneWay ? ONE_WAY : 0) | (isSlipRoad ? SLIP_ROAD : 0);
  const words = ref ? [name ?? "", ref] : name ? [name] : [];
  return [ROAD_KINDS.indexOf(kind), flags, encodeLine(origin, line), ...words];
}

function decodeRoad(origin, [kind, flags, steps, name, ref]) {
  return {
    kind: ROAD_KINDS[kind] ?? "street",
    isOneWay: Boolean(flags & ONE_WAY),
    isSlipRoad: Boolean(flags & SLIP_ROAD),
    name: name || null,
    ref: ref ?? null,
    line: decodeLine(origin, steps),
  };
}

function convert(bundle, convertRoad, convertLine) {
  const { origin, roads, sites, carriageway } = bundle;
  return {
    ...bundle,
    roads: roads.map((road) => convertRoad(origin, road)),
    sites: sites.map((outline) => convertLine(origin, outline)),
    carriageway: carriageway && {
      ...carriageway,
      line: convertLine(origin, carriageway.line),
      oppositeLine: carriageway.oppositeLine && convertLine(origin, carriageway.oppositeLine),
    },
  };
}

export function encodeRoadBundle(roads) {
  return convert(roads, encodeRoad, encodeLine);
}

/** `{ origin, roads, sites, junctions, carriageway }`, with every line as points; null for no bundle. */
export function decodeRoadBundle(bundle) {
  return bundle ? convert(bundle, decodeRoad, decodeLine) : null;
}
