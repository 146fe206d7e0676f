// The sides of a dual carriageway, and what to tell an operator about the `carriageway` of a road bundle.
import { metresBetween } from "./distance.js";
import { isGoodFix } from "./positions.js";
import { angleBetween, metresAlong, nearestOnLine } from "./road-lines.js";

const WORST_ACCURACY_METRES = 25;
// From the middle of a carriageway to the far edge of its hard shoulder.
const HALF_WIDTH_METRES = 15;
const LANE_METRES = 4;
const ALONG_ROAD_DEGREES = 45;
const OPPOSITE_WITHIN_METRES = 800;
// A truck pulls in ahead of the vehicle to load it.
const PASSED_BY_METRES = 80;

export const SIDES = ["northbound", "southbound", "eastbound", "westbound", "clockwise", "anticlockwise"];

const DIRECTION = /\b(?:(north|east|south|west)[ -]?bound|([nesw])\/b|(anti|counter)?[ -]?clockwise)\b/g;
const COMPASS = { n: "north", e: "east", s: "south", w: "west" };

/** The direction in words such as "West-bound, lane 1"; null if they name none, or more than one. */
export function directionIn(text) {
  const named = [...(text ?? "").toLowerCase().matchAll(DIRECTION)].map(([, word, letter, anti]) =>
    word || letter ? `${word ?? COMPASS[letter]}bound` : `${anti ? "anti" : ""}clockwise`,
  );
  return new Set(named).size === 1 ? named[0] : null;
}

/** The pickup's side as a person gave it, or null if nobody has, or if two have given different ones. */
export function confirmedSide({ pickupSide, pickupDetail }) {
  const written = directionIn(pickupDetail);
  return pickupSide && written && pickupSide !== written ? null : (pickupSide ?? written);
}

/** "J28", or the name of a junction with no number. */
export function junctionTitle({ number, name }) {
  return number ? number.replace(/^(?=\d)/, "J") : name;
}

/** "J28 exit slip road" */
export function slipRoadTitle({ junction, use }) {
  return `${junction ? `${junction} ` : ""}${use} slip road`;
}

function whereToJoin({ join, isInsideJunction, slipRoad }) {
  if (slipRoad?.use === "entry") return slipRoad.junction && `at ${slipRoad.junction}, not before.`;
  if (join) return `at ${join} or before.`;
  return isInsideJunction || slipRoad ? "at an earlier junction." : null;
}

function whereAlong({ after, before, isInsideJunction, slipRoad }) {
  if (slipRoad) return `, ${slipRoadTitle(slipRoad)}`;
  if (after) return isInsideJunction ? `, after the ${after} exit` : `, after ${after}`;
  return before ? `, before ${before}` : "";
}

/** `{ headline: "M4 westbound, after J27.", advice: "Join at J27 or before.", isConfirmed }`. The advice may be null. */
export function describeWayIn(carriageway) {
  if (!carriageway) return null;
  const { road, direction, isConfirmed } = carriageway;
  const where = whereToJoin(carriageway);
  if (isConfirmed) {
    return {
      headline: `${road} ${direction}${whereAlong(carriageway)}.`,
      advice: where && `Join ${where}`,
      isConfirmed,
    };
  }
  return {
    headline: `${road}, side not confirmed.`,
    advice: where ? `If ${direction}, join ${where}` : `The pin is on the ${direction} side.`,
    isConfirmed,
  };
}

/** Where to send a navigation app. A pin across the road from the confirmed side would lead up the wrong one. */
export function placeToDriveTo(pin, carriageway) {
  if (!carriageway?.isConfirmed || !carriageway.oppositeLine) return pin;
  const { vehicle, oppositeLine } = carriageway;
  return nearestOnLine(oppositeLine, pin).metres < metresBetween(vehicle, pin) ? { ...pin, ...vehicle } : pin;
}

/** Which of the two the truck is on, or null. They are often closer than GPS can tell, and then heading decides. */
function sideDriven(sides, accuracy, heading) {
  const [nearer, farther] = [...sides].sort((a, b) => a.metres - b.metres);
  const isOn = (side) => side.metres <= HALF_WIDTH_METRES + accuracy;
  if (!isOn(nearer)) return null;
  const followed = sides.find(
    (side) => heading != null && angleBetween(heading, side.bearing) <= ALONG_ROAD_DEGREES,
  );
  // Crossing by a bridge.
  if (heading != null && !followed) return null;
  if (farther && farther.metres - nearer.metres > 2 * accuracy + LANE_METRES) {
    // Against the traffic, it is on a road alongside, or the fix is worse than it claims.
    return followed === farther ? null : nearer;
  }
  return followed ?? null;
}

/** `{ kind: "opposite" | "passed", headline, advice }`, or null when all is well or the fix can't tell. */
export function approachWarning(carriageway, fix, now) {
  if (!carriageway || !isGoodFix(fix, now) || (fix.accuracy ?? Infinity) > WORST_ACCURACY_METRES) return null;
  const { line, oppositeLine, vehicle, direction, isConfirmed, isRough } = carriageway;
  const sides = [line, oppositeLine].filter(Boolean).map((side) => nearestOnLine(side, fix));
  const driven = sideDriven(sides, fix.accuracy, fix.heading);
  if (!driven) return null;

  if (driven !== sides[0]) {
    if (metresBetween(fix, vehicle) > OPPOSITE_WITHIN_METRES) return null;
    return {
      kind: "opposite",
      headline: isConfirmed ? "You are on the opposite side" : "You may be on the opposite side",
      advice: `The ${isConfirmed ? "vehicle" : "pin"} is on the ${direction} side. Turn at a junction.`,
    };
  }
  const beyond = metresAlong(line, driven) - metresAlong(line, nearestOnLine(line, vehicle));
  if (isRough || beyond <= PASSED_BY_METRES + fix.accuracy) return null;
  return {
    kind: "passed",
    headline: `You have passed the ${isConfirmed ? "vehicle" : "pin"}`,
    advice: "Don't reverse. Turn at a junction and come round again.",
  };
}
