import { METRES_PER_MILE, metresBetween } from "./distance.js";
import { DAY, MINUTE, SECOND, toMillis } from "./time-spans.js";

// A fix is `{ lat, lng, heading?, accuracy?, at }`, with the accuracy in metres.

export const SEND_EVERY_MILLIS = 10 * SECOND;
const SEND_EVERY_METRES = 50;
const STALE_AFTER_MILLIS = 45 * SECOND;
const RECENT_MILLIS = 2 * MINUTE;
const GPS_ROLLOVER_MILLIS = 1024 * 7 * DAY;
export const POOR_ACCURACY_METRES = 100;
export const ARRIVAL_NEAR_METRES = 150;
const ARRIVAL_FAR_METRES = 1000;
export const CUSTOMER_MOVE_LIMIT_METRES = METRES_PER_MILE;

export function isFixDue(lastSent, fix) {
  if (!lastSent) return true;
  const elapsed = toMillis(fix.at) - toMillis(lastSent.at);
  return elapsed >= SEND_EVERY_MILLIS || (elapsed > 0 && metresBetween(lastSent, fix) >= SEND_EVERY_METRES);
}

export function isStale(fixTime, now) {
  return toMillis(now) - toMillis(fixTime) > STALE_AFTER_MILLIS;
}

export function isPoorFix({ accuracy }) {
  return accuracy > POOR_ACCURACY_METRES;
}

function millisApart(one, other) {
  return Math.abs(toMillis(one) - toMillis(other));
}

/** Accurate and fresh enough to act on. A fix dated well ahead of `now` is of unknown age. */
export function isGoodFix(fix, now) {
  return Boolean(fix) && !isPoorFix(fix) && millisApart(fix.at, now) <= STALE_AFTER_MILLIS;
}

/** Negative for the future. A receiver that missed a GPS week rollover is out by a multiple of 1,024 weeks. */
export function fixAge(stampedAt, now) {
  const apparentAge = toMillis(now) - toMillis(stampedAt);
  const remainder = apparentAge - Math.round(apparentAge / GPS_ROLLOVER_MILLIS) * GPS_ROLLOVER_MILLIS;
  return Math.abs(remainder) <= DAY ? remainder : apparentAge;
}

/** When a fix stamped `stampedAt`, or not at all, was taken, as an ISO time no later than `now`. */
export function fixTime(stampedAt, now) {
  return new Date(toMillis(now) - Math.max(0, fixAge(stampedAt ?? now, now))).toISOString();
}

/** Whether `fix` replaces `held`, the truck's position so far, which may be missing. */
export function movesTruck(held, fix, now) {
  if (!held) return true;
  const isLessAccurate = isPoorFix(fix) && (!isPoorFix(held) || fix.accuracy > 2 * held.accuracy);
  if (isLessAccurate && millisApart(held.at, fix.at) <= RECENT_MILLIS) return false;
  // A held time in the future means that the clock has stepped back, so the two times can't be compared.
  if (toMillis(held.at) > toMillis(now)) return !isStale(fix.at, now);
  return toMillis(fix.at) >= toMillis(held.at);
}

/** Whether the truck's `fix` says where a vehicle that was loaded at `loadedAt` is at the time `at`. */
export function standsForVehicle(fix, { loadedAt, at }) {
  if (!fix || !loadedAt || isPoorFix(fix)) return false;
  return toMillis(fix.at) >= toMillis(loadedAt) && millisApart(fix.at, at) <= RECENT_MILLIS;
}

/** "near", "far" or "between"; "unknown" when the fix is missing, old or poor. */
export function proximity(fix, target, now) {
  if (!fix || isStale(fix.at, now)) return "unknown";
  const metres = metresBetween(fix, target);
  if (metres - (fix.accuracy ?? 0) > ARRIVAL_FAR_METRES) return "far";
  if (isPoorFix(fix)) return "unknown";
  return metres <= ARRIVAL_NEAR_METRES ? "near" : "between";
}

export function canCustomerMovePickup(status) {
  return ["open", "expired", "accepted", "enRoute"].includes(status);
}
