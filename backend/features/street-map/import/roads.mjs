// OpenStreetMap cuts a road into a new way wherever a tag changes. This puts streets and numbered roads together again.
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { nearestOnLine } from "@recovery/common/rules/road-lines";

import { boxOf, groupBy, joinWays, middleOfBox, radiusAbout, simplifyLine } from "../lines.mjs";
import { DETAIL_ZOOM, FIRST_ZOOMS } from "../zooms.mjs";
import { addStretches, readNetwork } from "./stretches.mjs";

// In degrees of latitude: about 200 m for a street, and 3 km for a number, which lapses where roads share a length.
const STREET_GAP = 0.002;
const NUMBER_GAP = 0.03;
const OVERVIEW_TOLERANCE_METRES = 12;
const OVERVIEW_POINTS = 100;
const SPECK_METRES = 150;

/** Splits ways into groups that lie together, since every town has its own High Street. */
function clusters(ways, gap) {
  if (ways.length === 1) return [ways];
  const lngGap = 1.7 * gap;
  const finished = [];
  let open = [];
  for (const next of ways
    .map((way) => ({ box: boxOf(way.line), ways: [way] }))
    .sort((a, b) => a.box.south - b.box.south)) {
    const { box } = next;
    open = open.filter((other) => {
      if (other.box.north + gap < box.south) finished.push(other);
      else if (other.box.west - lngGap > box.east || other.box.east + lngGap < box.west) return true;
      else {
        box.north = Math.max(box.north, other.box.north);
        box.west = Math.min(box.west, other.box.west);
        box.east = Math.max(box.east, other.box.east);
        for (const way of next.ways) other.ways.push(way);
        next.ways = other.ways;
      }
      return false;
    });
    open.push(next);
  }
  return [...finished, ...open].map((cluster) => cluster.ways);
}

/** Its point is on the road, even for a crescent. */
function addRoadPlace(draft, place, ways) {
  const points = ways.flatMap(({ line }) => line);
  const middle = middleOfBox(boxOf(points));
  const { point } = ways
    .map(({ line }) => nearestOnLine(line, middle))
    .reduce((a, b) => (b.metres < a.metres ? b : a));
  place.category = ROAD_KINDS.find((kind) => ways.some((way) => way.kind === kind));
  draft.addPlace(place, point, radiusAbout(point, points));
}

function addStreet(draft, name, ways, network) {
  const otherNames = [...new Set(ways.flatMap((way) => way.otherNames?.split(";") ?? []))].join(";") || null;
  addRoadPlace(draft, { kind: "street", name, otherNames, ref: ways.find(({ ref }) => ref)?.ref }, ways);
  const unnumbered = ways.filter(({ ref, isOneWay }) => !ref && isOneWay);
  if (unnumbered.length > 1) addStretches(draft, name, unnumbered, network);
}

/** Longer, simpler lines, so that a tile of a whole county reads few rows. */
function addOverview(draft, ref, ways) {
  for (const [kind, alike] of groupBy(ways, (way) => way.kind)) {
    if (FIRST_ZOOMS[kind] >= DETAIL_ZOOM) continue;
    for (const run of joinWays(alike)) {
      const line = simplifyLine(run.line, OVERVIEW_TOLERANCE_METRES);
      const zoom = Math.max(
        FIRST_ZOOMS[kind],
        radiusAbout(line[0], line) < SPECK_METRES ? DETAIL_ZOOM - 3 : 0,
      );
      for (let first = 0; first < line.length - 1; first += OVERVIEW_POINTS) {
        draft.addOverview({ kind, ref, zoom }, line.slice(first, first + OVERVIEW_POINTS + 1));
      }
    }
  }
}

function addNumberedRoad(draft, ref, ways, network) {
  for (const inTown of groupBy(ways, ({ town }) => town).values()) {
    for (const part of clusters(inTown, NUMBER_GAP))
      addRoadPlace(draft, { kind: "road", name: ref, ref }, part);
  }
  addStretches(draft, ref, ways, network);
  addOverview(draft, ref, ways);
}

export async function assembleRoads(draft, exits, report) {
  const network = readNetwork(draft, exits);
  for (const [stage, column, gap, add] of [
    ["numbers", "ref", NUMBER_GAP, addNumberedRoad],
    ["streets", "name", STREET_GAP, addStreet],
  ]) {
    for (const { ways, share } of draft.waysSharing(column)) {
      for (const together of clusters(ways, gap)) add(draft, ways[0][column], together, network);
      await report(stage, share);
    }
  }
}
