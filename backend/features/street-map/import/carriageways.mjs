// Finds the two sides of a dual carriageway among one road's ways, and the junctions along each.
import { junctionTitle } from "@recovery/common/rules/carriageways";
import { metresBetween } from "@recovery/common/rules/distance";
import { angleBetween, chainages, nearestOnLine } from "@recovery/common/rules/road-lines";

import { boxAround, boxOf, joinWays, pointAlong, pointKey } from "../lines.mjs";
import { axisOf, signedDirection } from "./signed-direction.mjs";

// Anything shorter is a traffic island, or the mouth of a roundabout.
const SHORTEST_METRES = 150;
const WIDEST_RESERVATION_METRES = 80;
const OPPOSED_DEGREES = 135;
// How far a junction's entry may be from its exit on the same side, and from its exit on the other.
const OWN_EXIT_METRES = 3000;
const FACING_EXIT_METRES = 1200;

const isServices = ({ number, name }) =>
  !number && /\bservices?\b|\brest area\b|\bgwasanaethau\b/i.test(name ?? "");

function overlaps(box, other) {
  return (
    box.south <= other.north && box.north >= other.south && box.west <= other.east && box.east >= other.west
  );
}

function hasOtherSide(run, runs) {
  if (chainages(run.line).at(-1) < SHORTEST_METRES) return false;
  return [0.5, 0.25, 0.75].some((share) => {
    const { point, bearing } = nearestOnLine(run.line, pointAlong(run.line, share));
    const reach = boxAround(point, WIDEST_RESERVATION_METRES);
    return runs.some((other) => {
      if (other === run || !overlaps(reach, other.box)) return false;
      const facing = nearestOnLine(other.line, point);
      return (
        facing.metres <= WIDEST_RESERVATION_METRES && angleBetween(bearing, facing.bearing) >= OPPOSED_DEGREES
      );
    });
  });
}

/** A ring is cut at an exit, so that no stretch is cut in two. */
function openRing(line, network) {
  const start = line.findIndex((point) => network.exits.get(pointKey(point))?.number);
  return start > 0 ? [...line.slice(start), ...line.slice(1, start + 1)] : line;
}

/** Adds the run's `exits` and `merges`, each with its `point`, `index` and `metres` along. */
function survey(run, road, network) {
  const isRing = pointKey(run.line[0]) === pointKey(run.line.at(-1));
  const line = isRing ? openRing(run.line, network) : run.line;
  const along = chainages(line);
  const [exits, merges] = [[], []];
  line.forEach((point, index) => {
    const key = pointKey(point);
    const spot = { point, index, metres: along[index] };
    // An exit at the very start is that of the road which this one leaves.
    const exit = (index > 0 || isRing) && network.exits.get(key);
    const roundabout = (index === 0 || index === line.length - 1) && network.roundabouts.get(key);
    if (exit) exits.push({ ...exit, ...spot });
    else if (roundabout) exits.push({ number: null, name: roundabout, isRoundabout: true, ...spot });
    const isMerge = network.arriving.get(key)?.some((way) => way.isSlipRoad || way.ref !== road);
    if (index < line.length - 1 && (isMerge || roundabout)) merges.push(spot);
  });
  return { ...run, line, exits, merges };
}

/** The exits that people say they are between. A junction with two exits counts at its first. */
function junctionsOf({ exits, isMotorway }) {
  const needsNumber = isMotorway && exits.some(({ number }) => number);
  return exits
    .filter((exit) => exit.number || exit.isRoundabout || (exit.name && !needsNumber && !isServices(exit)))
    .filter((exit, index, kept) => index === 0 || junctionTitle(exit) !== junctionTitle(kept[index - 1]));
}

/**
 * Only exits are tagged with their junction. An entry belongs to the exit just before it or, as where a
 * junction has no exit on this side, to the one that it faces.
 */
function junctionOfMerge(merge, run, runs) {
  const isKnown = (exit) => !run.isMotorway || exit.number || exit.isRoundabout || isServices(exit);
  const away = (exit) => metresBetween(exit.point, merge.point);
  const behind = run.exits.findLast((exit) => exit.index <= merge.index && isKnown(exit));
  const ahead = run.junctions.find((exit) => exit.index > merge.index);
  const facing = runs
    .flatMap((other) => (other === run ? [] : other.exits))
    .filter((exit) => isKnown(exit) && !exit.isRoundabout && away(exit) <= FACING_EXIT_METRES)
    .filter((exit) => !ahead || junctionTitle(exit) !== junctionTitle(ahead));
  const reach = behind?.isRoundabout ? 0 : OWN_EXIT_METRES;
  const own = behind && merge.metres - behind.metres <= reach ? [behind] : [];
  const [nearest] = [...own, ...facing].sort((a, b) => away(a) - away(b));
  return nearest && !isServices(nearest) ? junctionTitle(nearest) : null;
}

/**
 * Each side as `{ ways, line, exits, junctions, merges, directionAt }`, where a merge has its junction's `title`.
 * `network` has, by `pointKey`, the file's `exits`, named `roundabouts`, and slip roads and motorways `arriving`.
 */
export function findCarriageways(road, ways, network) {
  const oneWays = joinWays(
    ways.filter((way) => way.isOneWay && !way.isSlipRoad && !way.isRoundabout && way.kind !== "service"),
  ).map((run) => ({
    ...run,
    box: boxOf(run.line),
    isMotorway: run.ways.some(({ kind }) => kind === "motorway"),
  }));
  const runs = oneWays
    .filter((run) => run.isMotorway || hasOtherSide(run, oneWays))
    .map((run) => survey(run, road, network))
    .map((run) => ({ ...run, junctions: junctionsOf(run) }));
  const localAxis = axisOf(runs.map(({ line }) => line));
  const withExits = runs.filter(({ exits }) => exits.length > 0);
  return runs.map((run) => ({
    ...run,
    merges: run.merges.map((merge) => ({ ...merge, title: junctionOfMerge(merge, run, withExits) })),
    directionAt: signedDirection({
      road,
      line: run.line,
      junctionNumbers: run.junctions.map(({ number }) => number),
      localAxis,
    }),
  }));
}
