// Where a frame's names, road numbers, junctions and one-way arrows go, in points from its top left.
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";

import { plot } from "@/components/map/map-frame";

const STEP = 8;
export const LETTER_WIDTH = 6.4;
const CLEARANCE = 17;
// A name may be written along a road whose ends are at least this share of its length apart.
const STRAIGHT_ENOUGH = 0.96;
const STEPS_BETWEEN_ARROWS = 8;
const MOST_LABELS = 24;
/** The most metres to a point at which each thing is still drawn. */
const FARTHEST = { tertiary: 30, street: 14, service: 4, track: 4, name: 8, arrow: 4 };

export const isDrawnAt = (thing, metresPerPoint) => metresPerPoint <= (FARTHEST[thing] ?? Infinity);

const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);
const degreesFrom = (from, to) => (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
const isWithin = ({ x, y }, { width, height }) =>
  x > STEP && y > STEP && x < width - STEP && y < height - STEP;

/** Each part of a line that is in view, as evenly spaced spots. */
function visibleRuns(line, frame, size) {
  const runs = [[]];
  let along = 0;
  line
    .map((point) => plot(point, frame, size))
    .reduce((from, to) => {
      const length = apart(from, to);
      for (; along < length; along += STEP) {
        const spot = {
          x: from.x + ((to.x - from.x) * along) / length,
          y: from.y + ((to.y - from.y) * along) / length,
        };
        if (isWithin(spot, size)) runs.at(-1).push(spot);
        else if (runs.at(-1).length > 0) runs.push([]);
      }
      along -= length;
      return to;
    });
  return runs;
}

/** Every stretch of `count` spots, those in the middle of their run first. */
function stretchesOf(runs, count) {
  return runs
    .flatMap((run) =>
      run
        .slice(count - 1)
        .map((_, first) => ({ run, first, offMiddle: Math.abs(2 * first + count - run.length) })),
    )
    .sort((one, other) => one.offMiddle - other.offMiddle)
    .map(({ run, first }) => run.slice(first, first + count));
}

function arrowsAlong(runs) {
  return runs.flatMap((run) => {
    const first = Math.floor(Math.min(STEPS_BETWEEN_ARROWS, run.length) / 2);
    const isArrow = (index) => index % STEPS_BETWEEN_ARROWS === first && run[index + 1];
    return run.flatMap((spot, index) =>
      isArrow(index) ? { ...spot, degrees: degreesFrom(spot, run[index + 1]) } : [],
    );
  });
}

/** `claim(spots)` takes the room about them, unless a label or one of the `covered` boxes is in the way. */
function createRoom(size, covered) {
  const taken = [];
  const isCovered = ({ x, y }) =>
    covered.some(({ left, top, right, bottom }) => x > left && x < right && y > top && y < bottom);
  const isFree = (spot) => taken.every((other) => apart(spot, other) > CLEARANCE);
  function claim(spots) {
    const isClear = spots.every((spot) => isWithin(spot, size) && !isCovered(spot) && isFree(spot));
    if (isClear) taken.push(...spots);
    return isClear;
  }
  const claimSign = ({ x, y }, text) =>
    claim([-0.5, 0, 0.5].map((share) => ({ x: x + share * text.length * LETTER_WIDTH, y })));
  return { claim, claimSign, isFree };
}

function placeName(text, runs, room) {
  const count = Math.ceil((text.length * LETTER_WIDTH) / STEP) + 1;
  const isStraight = (spots) => apart(spots[0], spots.at(-1)) >= STRAIGHT_ENOUGH * (count - 1) * STEP;
  const spots = stretchesOf(runs, count).find((each) => isStraight(each) && room.claim(each));
  if (!spots) return null;
  const [left, right] = [spots[0], spots.at(-1)].sort((one, other) => one.x - other.x);
  return { text, x: (left.x + right.x) / 2, y: (left.y + right.y) / 2, degrees: degreesFrom(left, right) };
}

/** `{ signs, names, arrows, carriagewayArrows }`. Bigger roads choose first, and each is named once. */
export function layOutLabels({ roads, junctions }, carriageway, { frame, size, covered }) {
  const isDrawn = (thing) => isDrawnAt(thing, frame.metresPerPoint);
  const room = createRoom(size, covered);
  const inView = roads
    .filter(({ kind, name, ref, isOneWay }) => isDrawn(kind) && (name || ref || isOneWay))
    .map((road) => ({ ...road, runs: visibleRuns(road.line, frame, size) }))
    .filter(({ runs }) => runs[0].length > 0)
    .sort((one, other) => ROAD_KINDS.indexOf(one.kind) - ROAD_KINDS.indexOf(other.kind));

  const signs = junctions
    .map((junction) => ({ kind: "junction", text: junction.title, ...plot(junction, frame, size) }))
    .filter((sign) => room.claimSign(sign, sign.text));
  const names = [];
  const isWanted = (text, placed) =>
    text && placed.length < MOST_LABELS && placed.every((label) => label.text !== text);
  for (const { kind, ref, isSlipRoad, runs } of inView) {
    const found =
      !isSlipRoad && isWanted(ref, signs) && stretchesOf(runs, 1).find(([spot]) => room.claimSign(spot, ref));
    if (found) signs.push({ kind, text: ref, ...found[0] });
  }
  for (const { name, runs } of isDrawn("name") ? inView : []) {
    const found = isWanted(name, names) && placeName(name, runs, room);
    if (found) names.push(found);
  }

  const oneWays = isDrawn("arrow") ? inView.filter(({ isOneWay }) => isOneWay) : [];
  return {
    signs,
    names,
    arrows: oneWays.flatMap(({ runs }) => arrowsAlong(runs)).filter(room.isFree),
    carriagewayArrows: carriageway ? arrowsAlong(visibleRuns(carriageway.line, frame, size)) : [],
  };
}
