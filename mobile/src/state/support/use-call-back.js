import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { api } from "@/services/api-client";
import { onLive } from "@/services/live-socket";
import { useQueue } from "@/state/queue/use-queue";

import { askForCallBack } from "./support-calls";

/** `request` is null, or the call back that is under way: `{ state, at }`. */
export function useCallBack() {
  const { data, refetch } = useQuery({
    queryKey: ["support-calls"],
    queryFn: () => api.get("/support/calls"),
    refetchInterval: POLL_MILLIS,
  });
  useEffect(() => onLive(LIVE.supportCallChanged, () => refetch()), [refetch]);
  const asking = useMutation({ mutationFn: askForCallBack });

  const waiting = useQueue().waitingSupport.find(({ kind }) => kind === "callback");
  const sent = data?.calls.find(({ kind, status }) => kind === "callback" && status !== "closed");
  const request = sent
    ? { state: sent.status === "claimed" ? "beingCalled" : "received", at: sent.at }
    : waiting && { state: "waiting", at: waiting.at };
  return {
    request: request ?? null,
    ask: () => asking.mutate(),
    busy: asking.isPending,
    failed: asking.isError,
  };
}
