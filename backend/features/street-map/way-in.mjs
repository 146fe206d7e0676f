// A walk back along one carriageway, to the last junction whose traffic passes the vehicle.
import { junctionTitle } from "@recovery/common/rules/carriageways";
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { chainages, metresAlong, nearestOnLine, sliceLine } from "@recovery/common/rules/road-lines";
import { isRough } from "@recovery/common/rules/rough-places";

import { boxAround, joinWays, pointKey } from "./lines.mjs";
import { locatePin } from "./road-names.mjs";

const LEAST_REACH_METRES = 1500;
const MOST_REACH_METRES = 30000;
// A circle round a whole stretch just touches the stretch before, where the vehicle isn't.
const LIKELY_SHARE_OF_RADIUS = 0.75;
const ROUNDABOUT_METRES = 120;
const SLIP_ROAD_METRES = 1000;
const STREET_KINDS = ROAD_KINDS.slice(0, ROAD_KINDS.indexOf("service"));

/** The whole `line` of a carriageway, with where each of its `stretches` and `entries` lies along it. */
function wholeCarriageway(map, carriagewayId) {
  let end = 0;
  const stretches = map.stretchesOf(carriagewayId).map((stretch) => {
    const line = map.lineOf(stretch);
    return { ...stretch, line, start: end, end: (end += chainages(line).at(-1)) };
  });
  return {
    stretches,
    line: stretches.flatMap(({ line }, index) => line.slice(index && 1)),
    entries: stretches.flatMap((stretch) =>
      JSON.parse(stretch.entries).map(({ title, metres }) => ({
        title,
        stretch,
        at: stretch.start + metres,
      })),
    ),
  };
}

const placeAlong = (line, point) => metresAlong(line, nearestOnLine(line, point));

/** Most junctions off the motorways have no name, and go by the biggest other road that meets there. */
function roadMeetingAt(map, point, { name, ref }) {
  const ways = map.waysIn(boxAround(point, ROUNDABOUT_METRES), STREET_KINDS);
  const junction = new Set([pointKey(point)]);
  const meeting = new Set();
  for (const key of junction) {
    for (const way of ways.filter(
      (each) => !meeting.has(each) && each.line.some((on) => pointKey(on) === key),
    )) {
      meeting.add(way);
      if (way.isRoundabout) way.line.forEach((on) => junction.add(pointKey(on)));
    }
  }
  const titleOf = (way) =>
    way.ref && way.ref !== ref ? `the ${way.ref}` : !way.ref && way.name !== name && way.name;
  return (
    [...meeting]
      .filter((way) => !way.isRoundabout)
      .sort((one, other) => ROAD_KINDS.indexOf(one.kind) - ROAD_KINDS.indexOf(other.kind))
      .map(titleOf)
      .find(Boolean) ?? null
  );
}

function walkBack(map, way, pin) {
  const { line, stretches, entries } = wholeCarriageway(map, way.carriagewayId);
  const at = placeAlong(line, pin);
  const earliest = at - (isRough(pin.radiusMetres) ? pin.radiusMetres * LIKELY_SHARE_OF_RADIUS : 0);
  const stretchAt = (metres) => stretches.find(({ end }) => metres <= end) ?? stretches.at(-1);
  const stretch = stretchAt(earliest);
  const ownEntry = entries.find((entry) => entry.stretch === stretch);
  const entry = entries.findLast((each) => each.at <= (each === ownEntry && earliest >= 0 ? at : earliest));
  const after = earliest < 0 ? null : junctionTitle({ number: stretch.fromNumber, name: stretch.fromName });
  const canNameStart = way.kind !== "motorway" && earliest >= 0;
  const within = (metres) => Math.min(MOST_REACH_METRES, Math.max(LEAST_REACH_METRES, metres));
  return {
    after,
    before:
      stretch === stretchAt(2 * at - earliest)
        ? junctionTitle({ number: stretch.toNumber, name: stretch.toName })
        : null,
    join: entry?.title ?? (canNameStart ? roadMeetingAt(map, line[0], way) : null),
    isInsideJunction: Boolean(after) && entry?.stretch !== stretch,
    line: sliceLine(line, at - within(at - (entry?.at ?? 0)), at + within(stretchAt(at).end - at)),
  };
}

/** An exit is reached along the carriageway that it leaves; an entry, only from its own junction. */
function walkBackSlipRoad(map, { way, point, slipRoad }) {
  const around = map.waysIn(boxAround(point, SLIP_ROAD_METRES), STREET_KINDS.slice(0, -1));
  const { line } = joinWays(around.filter((each) => each.slipRoad === way.slipRoad)).find(({ ways }) =>
    ways.some(({ id }) => id === way.id),
  );
  const indexOfStart = (each) => each.line.findIndex((on) => pointKey(on) === pointKey(line[0]));
  const left = slipRoad.use === "exit" && around.find((each) => each.carriagewayId && indexOfStart(each) > 0);
  return { slipRoad, line, join: left ? walkBack(map, left, left.line[indexOfStart(left) - 1]).join : null };
}

/** The `carriageway` of a road bundle, or null for a pin that isn't on one. */
export function carriagewayAt(map, pin) {
  const { own, other } = locatePin(map, pin);
  if (!own?.direction) return null;
  const opposite = other?.stretch && wholeCarriageway(map, other.way.carriagewayId).line;
  const abreast = opposite && placeAlong(opposite, pin);
  return {
    road: own.road,
    direction: own.direction,
    isConfirmed: own.direction === pin.side,
    isRough: isRough(pin.radiusMetres),
    vehicle: own.point,
    ...(own.slipRoad ? walkBackSlipRoad(map, own) : walkBack(map, own.way, pin)),
    oppositeLine: opposite
      ? sliceLine(opposite, abreast - LEAST_REACH_METRES, abreast + LEAST_REACH_METRES)
      : null,
  };
}
