// Places on a motorway or dual carriageway, from a `talk` of readRoadTalk. A junction is its number, or else its name.
import { METRES_PER_MILE, metresBetween } from "@recovery/common/rules/distance";
import { chainages, sliceLine } from "@recovery/common/rules/road-lines";

import { boxOf, middleOfBox, pointAlong, radiusAbout } from "../lines.mjs";

// Wider than this, two exits with one number belong to different junctions.
const WIDEST_JUNCTION_METRES = 4000;
const SLIP_ROAD_METRES = 800;
const SMALLEST_RADIUS_METRES = 300;

const titleOf = (junction) => junction.replace(/^(?=\d)/, "J");

function areaOver(points, middle) {
  return { ...middle, radiusMetres: Math.max(SMALLEST_RADIUS_METRES, radiusAbout(middle, points)) };
}

function placeAlong({ road, direction }, where, line) {
  const label = `${road} ${direction}, ${where}`;
  return { label, address: label, road, side: direction, line, ...areaOver(line, pointAlong(line, 0.5)) };
}

/** A stretch starts at an exit. This is how far on the same junction's traffic joins. */
function junctionLength({ entries, start }) {
  return JSON.parse(entries).findLast(({ title }) => title === titleOf(start))?.metres ?? SLIP_ROAD_METRES;
}

function between(queries, { road, junctions }, near) {
  return [junctions, junctions.toReversed()].flatMap(([from, to]) =>
    queries.stretchesLeaving(road, from, near).flatMap((first) => {
      const onward = queries.stretchesFrom(first);
      const line = onward
        .slice(0, onward.findIndex(({ end }) => end === to) + 1)
        .flatMap((each) => each.line);
      return line.length > 0 ? placeAlong(first, `between ${titleOf(from)} and ${titleOf(to)}`, line) : [];
    }),
  );
}

/** A caller's miles are taken as right to within one. */
function partOf(stretch, { relation, miles, junctions }) {
  const length = chainages(stretch.line).at(-1);
  const [nearest, farthest] = [Math.max(0, miles - 1) * METRES_PER_MILE, (miles + 1) * METRES_PER_MILE];
  if (miles === null || nearest >= length)
    return placeAlong(stretch, stretch.label.replace(/^.*?, /, ""), stretch.line);
  const line =
    relation === "after"
      ? sliceLine(stretch.line, nearest, farthest + junctionLength(stretch))
      : sliceLine(stretch.line, length - farthest, length - nearest);
  const howFar = miles === 0 ? "just" : `about ${miles} ${miles === 1 ? "mile" : "miles"}`;
  return placeAlong(stretch, `${howFar} ${relation} ${titleOf(junctions[0])}`, line);
}

/** Each junction of that number as a whole, then its sides. */
function atJunction(queries, { road, junctions: [junction] }, near) {
  const leaving = queries.stretchesLeaving(road, junction, near);
  // Where a carriageway ends at the junction, nothing leaves it.
  const ending = queries
    .stretchesReaching(road, junction, near)
    .filter(
      (stretch) =>
        !leaving.some((other) => other.road === stretch.road && other.direction === stretch.direction),
    );
  const sides = [
    ...leaving.map((stretch) => [stretch, sliceLine(stretch.line, 0, junctionLength(stretch) || 1)]),
    ...ending.map((stretch) => [stretch, stretch.line.slice(-2)]),
  ].map(([stretch, line]) => placeAlong(stretch, `at ${titleOf(junction)}`, line));

  const wholes = sides.flatMap((side) => {
    const together = sides.filter(
      (other) => other.road === side.road && metresBetween(side, other) < WIDEST_JUNCTION_METRES,
    );
    if (together[0] !== side) return [];
    const points = together.flatMap(({ line }) => line);
    const label = /^T?\d/.test(junction) ? `${side.road} ${titleOf(junction)}` : `${junction} (${side.road})`;
    return {
      label,
      address: label,
      road: side.road,
      isOnRoad: true,
      ...areaOver(points, middleOfBox(boxOf(points))),
    };
  });
  return [...wholes, ...sides];
}

function everySide(queries, talk, near) {
  const { road, junctions, relation } = talk;
  const spans = junctions.length > 1 ? between(queries, talk, near) : [];
  if (spans.length > 0) return spans;
  const find = relation === "after" ? queries.stretchesLeaving : queries.stretchesReaching;
  const parts = relation ? find(road, junctions[0], near).map((stretch) => partOf(stretch, talk)) : [];
  const places = parts.length > 0 ? parts : atJunction(queries, talk, near);
  if (junctions.length === 1) return places;
  const warning = `The map has no stretch from ${junctions.map(titleOf).join(" to ")}. Check the junctions.`;
  const atEither =
    places.length > 0 ? places : atJunction(queries, { road, junctions: junctions.slice(1) }, near);
  return atEither.map((place) => ({ ...place, warning }));
}

/** `heading` is the place that the caller was driving towards, if they named one. */
export function placesByJunction(queries, talk, { near, heading }) {
  const places = everySide(queries, talk, near);
  const onSide = places.filter(({ side }) => side && side === talk.side);
  // A road may bend away from where it leads, so a heading only orders the sides.
  const gain = ({ line }) =>
    line ? Math.sign(metresBetween(line[0], heading) - metresBetween(line.at(-1), heading)) : 0;
  if (heading) places.sort((a, b) => gain(b) - gain(a));
  const doubt = talk.side &&
    onSide.length === 0 && { warning: `The map has no ${talk.side} side here. Check the direction.` };
  return (onSide.length > 0 ? onSide : places).map(({ line, ...place }) => ({ ...place, ...doubt }));
}
