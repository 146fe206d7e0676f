import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useQuery } from "@tanstack/react-query";

import { useNow } from "@/hooks/use-now";

import { unclosedCallsQuery } from "../queries/support";
import { byUrgency, isWaiting } from "./call-states";

/** The calls and call-back requests that stand at the top of every section. */
export function useWaitingCalls() {
  const { data: calls = [] } = useQuery(unclosedCallsQuery);
  const now = useNow(POLL_MILLIS);
  return calls.filter((call) => isWaiting(call, now)).sort(byUrgency(now));
}
