import { junctionTitle } from "@recovery/common/rules/carriageways";

import { groupBy, pointAlong, pointKey, radiusAbout } from "../lines.mjs";
import { findCarriageways } from "./carriageways.mjs";

// Many a roundabout only carries the name of the street that runs through it.
const ROUNDABOUT_NAME = /\b(roundabout|interchange|island|circus|gyratory|cylchfan)\b/i;

/** Where roads meet, by `pointKey`: what `findCarriageways` needs, and the slip roads `leaving` each point. */
export function readNetwork(draft, exits) {
  const roundabouts = new Map();
  const links = [];
  for (const { id, name, ref, isSlipRoad, isRoundabout, line } of draft.junctionWays()) {
    if (!isRoundabout) links.push({ id, ref, isSlipRoad, start: line[0], end: line.at(-1) });
    else if (ROUNDABOUT_NAME.test(name ?? ""))
      for (const point of line) roundabouts.set(pointKey(point), name);
  }
  return {
    exits,
    roundabouts,
    arriving: groupBy(links, ({ end }) => pointKey(end)),
    leaving: groupBy(links, ({ start }) => pointKey(start)),
  };
}

/** The ids of the slip road that touches `point`, as far as its first fork or side road. */
function slipRoadFrom(draft, point, linksAt, farEnd) {
  const slipsAt = (at) => linksAt.get(pointKey(at))?.filter(({ isSlipRoad }) => isSlipRoad) ?? [];
  const found = new Set(slipsAt(point));
  for (const link of found) {
    const onward = slipsAt(link[farEnd]);
    if (onward.length === 1 && !draft.isOnThroughRoad(link[farEnd])) found.add(onward[0]);
  }
  return [...found].map(({ id }) => id);
}

function addSlipRoads(draft, road, { exits, merges, directionAt }, { arriving, leaving }) {
  function add(point, junction, use, linksAt, farEnd) {
    const wayIds = slipRoadFrom(draft, point, linksAt, farEnd);
    draft.addSlipRoad(wayIds, { road, direction: directionAt(point), junction, use });
  }
  for (const { point, title } of merges) add(point, title, "entry", arriving, "start");
  for (const exit of exits.filter(({ isRoundabout }) => !isRoundabout)) {
    add(exit.point, junctionTitle(exit), "exit", leaving, "end");
  }
}

function describeEnds(from, to) {
  if (from && to) return `, between ${junctionTitle(from)} and ${junctionTitle(to)}`;
  if (from) return `, after ${junctionTitle(from)}`;
  return to ? `, before ${junctionTitle(to)}` : "";
}

function stretchesOf(road, { line, junctions, merges, directionAt }) {
  return [null, ...junctions].flatMap((from, position) => {
    const to = junctions[position];
    const [first, last] = [from?.index ?? 0, to?.index ?? line.length - 1];
    if (first === last) return [];
    const part = line.slice(first, last + 1);
    const middle = pointAlong(part, 0.5);
    const direction = directionAt(middle);
    const entries = merges
      .filter(({ title, index }) => title && index >= first && index < last)
      .map(({ title, metres }) => ({ title, metres: Math.round(metres - (from?.metres ?? 0)) }));
    const label = `${road} ${direction}${describeEnds(from, to)}`;
    return {
      road,
      direction,
      from,
      to,
      label,
      middle,
      radiusMetres: radiusAbout(middle, part),
      line: part,
      entries,
    };
  });
}

/** Stores the dual carriageways among one road's ways, cut into stretches from each junction's exit to the next. */
export function addStretches(draft, road, ways, network) {
  for (const carriageway of findCarriageways(road, ways, network)) {
    draft.addCarriageway(
      carriageway.ways.map(({ id }) => id),
      stretchesOf(road, carriageway),
    );
    for (const junction of carriageway.junctions.filter(({ index }) => index > 0)) {
      draft.addJunction(road, junction, carriageway.directionAt(junction.point), junctionTitle(junction));
    }
    addSlipRoads(draft, road, carriageway, network);
  }
}
