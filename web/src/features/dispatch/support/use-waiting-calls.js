import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useQuery } from "@tanstack/react-query";

import { useNow } from "@/hooks/use-now";

import { unclosedCallsQuery } from "../queries/support";
import { byUrgency, isRepeatedBy, isWaiting } from "./call-states";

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
