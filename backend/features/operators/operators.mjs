import { canSendDocuments } from "@recovery/common/rules/accounts";
import { LIVE } from "@recovery/common/rules/live-events";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

const POSITION_STANDS_FOR = 15 * MINUTE;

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

/** Where distances are measured from when a request gives no position: a recent fix, or else home. */
export function whereaboutsOf(operator, now) {
  const isRecent = operator.lastPositionAt && now - toMillis(operator.lastPositionAt) < POSITION_STANDS_FOR;
  return isRecent ? { lat: operator.lastLat, lng: operator.lastLng } : homeOf(operator);
}
