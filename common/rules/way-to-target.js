import { bearingBetween, describeOffset, formatDistance, metresBetween } from "./distance.js";
import { isPoorFix, isStale } from "./positions.js";
import { isRough } from "./rough-places.js";
import { formatSpan, toMillis } from "./time-spans.js";

// Any closer, and the direction is only the GPS wandering.
const ALONGSIDE_METRES = 10;

function doubtAbout(fix, now) {
  if (isStale(fix.at, now)) return `Your position is ${formatSpan(toMillis(now) - toMillis(fix.at))} old`;
  return isPoorFix(fix) ? `Weak GPS: within ${formatDistance(fix.accuracy)}` : null;
}

/** The middle of a rough place is no likelier than the rest of it, so inside it there is no way to point. */
function describeWayToArea(fix, area, doubt) {
  const isInside = metresBetween(fix, area) <= area.radiusMetres;
  return {
    headline: isInside ? "In the area" : describeOffset(fix, area),
    note: doubt ?? (isInside ? `The ${area.kind} is rough` : `To the rough ${area.kind}`),
    bearing: isInside ? null : bearingBetween(fix, area),
    isDoubtful: Boolean(doubt),
  };
}

/** The map's badge, `{ headline, note, bearing, isDoubtful }`, for a `target` from `targetOf`. */
export function describeWay(fix, target, now) {
  if (!fix) return { headline: "Finding you", note: "No GPS fix yet", bearing: null, isDoubtful: true };
  const doubt = doubtAbout(fix, now);
  if (isRough(target.radiusMetres)) return describeWayToArea(fix, target, doubt);
  const isAlongside = !doubt && metresBetween(fix, target) <= ALONGSIDE_METRES;
  return {
    headline: isAlongside ? `At the ${target.kind}` : describeOffset(fix, target),
    note: doubt ?? (isAlongside ? "You are on the pin" : `Straight line to ${target.kind}`),
    bearing: isAlongside ? null : bearingBetween(fix, target),
    isDoubtful: Boolean(doubt),
  };
}
