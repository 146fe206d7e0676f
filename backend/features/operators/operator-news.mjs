import { LIVE } from "@recovery/common/rules/live-events";

/** Tells the operator's phone, and dispatch, to read the account again. */
export function announceOperator(context, id) {
  context.live.toOperators([id], LIVE.operatorChanged, { id });
  context.live.toStaff(LIVE.operatorChanged, { id });
}
