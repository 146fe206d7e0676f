import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";
import { useQuery } from "@tanstack/react-query";

import { useNow } from "@/hooks/use-now";

import { unclosedCallsQuery } from "../queries/support";

const RINGS_FOR_MILLIS = 30 * SECOND;
const CALLING_FOR_MILLIS = 2 * MINUTE;
const CALL_SHOWN_FOR_MILLIS = 15 * MINUTE;

const sinceReceived = (call, now) => now - toMillis(call.receivedAt);

/** A phone with no data can still dial, so word of a call may arrive long after the call itself. */
export function isCallingNow(call, now) {
  return call.kind === "call" && !call.late && sinceReceived(call, now) < CALLING_FOR_MILLIS;
}

export function isRinging(call, now) {
  return call.status === "open" && isCallingNow(call, now) && sinceReceived(call, now) < RINGS_FOR_MILLIS;
}

/** A call back waits until it is closed. A plain call leaves the top of the screen by itself. */
export function isWaiting(call, now) {
  return call.kind === "callback" || sinceReceived(call, now) < CALL_SHOWN_FOR_MILLIS;
}

/** Someone who gets no answer rings again. Their newest call stands for those that nobody took. */
function isRepeatedBy(call, later) {
  const arePromptCalls = [call, later].every(({ kind, late }) => kind === "call" && !late);
  return (
    arePromptCalls && call.status === "open" && call.operatorId === later.operatorId && call.at < later.at
  );
}

/** Whoever is on the line comes first, then call backs that nobody has, longest wait first. */
function byUrgency(now) {
  const rank = (call) => {
    if (isCallingNow(call, now)) return 0;
    if (call.kind === "call") return 3;
    return call.status === "open" ? 1 : 2;
  };
  return (a, b) => rank(a) - rank(b) || toMillis(a.at) - toMillis(b.at);
}

export function callHeading(call, now) {
  if (call.kind === "callback") return "Call back";
  return isCallingNow(call, now) ? "Calling now" : "Earlier call";
}

/** The calls and call-back requests that stand at the top of every section. */
export function useWaitingCalls() {
  const { data: calls = [] } = useQuery(unclosedCallsQuery);
  const now = useNow(POLL_MILLIS);
  const waiting = calls.filter((call) => isWaiting(call, now));
  return waiting
    .filter((call) => !waiting.some((later) => isRepeatedBy(call, later)))
    .map((call) => ({ ...call, earlierTries: waiting.filter((earlier) => isRepeatedBy(earlier, call)) }))
    .sort(byUrgency(now));
}
