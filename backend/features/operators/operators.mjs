import { canSendDocuments } from "@recovery/common/rules/accounts";
import { LIVE } from "@recovery/common/rules/live-events";
import { approximatePin } from "@recovery/common/rules/offers";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

export const POSITION_STANDS_FOR = 15 * MINUTE;

/** Tells the operator's phone, and dispatch, to read the account again. */
export function announceOperator(context, id) {
  context.live.toOperators([id], LIVE.operatorChanged, { id });
  context.live.toStaff(LIVE.operatorChanged, { id });
}

export function wasVetted({ status }) {
  return !canSendDocuments(status);
}

export function homeOf(operator) {
  return { lat: operator.homeLat, lng: operator.homeLng };
}

function isRecent(at, now) {
  return Boolean(at) && Math.abs(now - toMillis(at)) < POSITION_STANDS_FOR;
}

/** Where distances are measured from when a request gives no position: a recent fix, or else home. */
export function whereaboutsOf(operator, now) {
  const { lastLat, lastLng, lastPositionAt } = operator;
  return isRecent(lastPositionAt, now) ? { lat: lastLat, lng: lastLng } : homeOf(operator);
}

/** Where the firm takes a truck to be, as `{ lat, lng, at }`: lately, to about 1 km, or else home with no `at`. */
export function areaOf(operator, now) {
  const polled = { lat: operator.areaLat, lng: operator.areaLng, at: operator.areaAt };
  const fix = { lat: operator.lastLat, lng: operator.lastLng, at: operator.lastPositionAt };
  const [latest] = [polled, fix].filter(({ at }) => isRecent(at, now)).sort((a, b) => (a.at > b.at ? -1 : 1));
  return latest ? { ...approximatePin(latest), at: latest.at } : { ...homeOf(operator), at: null };
}
