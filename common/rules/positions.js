import { METRES_PER_MILE, metresBetween } from "./distance.js";
import { SECOND, toMillis } from "./time-spans.js";

// A fix is `{ lat, lng, heading?, accuracy?, at }`, with the accuracy in metres.

export const SEND_EVERY_MILLIS = 10 * SECOND;
const SEND_EVERY_METRES = 50;
const STALE_AFTER_MILLIS = 45 * SECOND;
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
