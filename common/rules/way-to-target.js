import { bearingBetween, describeOffset, formatDistance, metresBetween } from "./distance.js";
import { isPoorFix, isStale } from "./positions.js";
import { formatSpan, toMillis } from "./time-spans.js";

// Any closer, and the direction is only the GPS wandering.
const ALONGSIDE_METRES = 10;

function doubtAbout(fix, now) {
  if (isStale(fix.at, now)) return `Your position is ${formatSpan(toMillis(now) - toMillis(fix.at))} old`;
  return isPoorFix(fix) ? `Weak GPS: within ${formatDistance(fix.accuracy)}` : null;
}

/** The map's badge, `{ headline, note, bearing, isDoubtful }`, for a `target` from `targetOf`. */
export function describeWay(fix, target, now) {
  if (!fix) return { headline: "Finding you", note: "No GPS fix yet", bearing: null, isDoubtful: true };
  const doubt = doubtAbout(fix, now);
  const isAlongside = !doubt && metresBetween(fix, target) <= ALONGSIDE_METRES;
  return {
    headline: isAlongside ? `At the ${target.kind}` : describeOffset(fix, target),
    note: doubt ?? (isAlongside ? "You are on the pin" : `Straight line to ${target.kind}`),
    bearing: isAlongside ? null : bearingBetween(fix, target),
    isDoubtful: Boolean(doubt),
  };
}
