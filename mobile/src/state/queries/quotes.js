import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";
import { queryClient } from "@/state/query-client";

import { usePagedList } from "./use-paged-list";

const refreshQuotes = () => queryClient.invalidateQueries({ queryKey: ["quotes"] });
const isPending = ({ status }) => status === "pending";

export function useQuotes() {
  const refetchInterval = ({ state }) => (state.data?.pages[0].quotes.some(isPending) ? POLL_MILLIS : false);
  return usePagedList({ queryKey: ["quotes", "list"], path: "/quotes", field: "quotes", refetchInterval });
}

/** The operator's pending quote on a job, if any. Every card shares one read of the newest quotes. */
export function usePendingQuote(jobId) {
  const findPending = (page) => page?.quotes.find((quote) => quote.jobId === jobId && isPending(quote));
  return useQuery({
    queryKey: ["quotes", "newest"],
    queryFn: () => api.get("/quotes"),
    select: findPending,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (findPending(state.data) ? POLL_MILLIS : false),
  }).data;
}

export async function sendQuote(jobId, quote) {
  await api.post(`/jobs/${encodeURIComponent(jobId)}/quotes`, quote);
  refreshQuotes();
}

export function useWithdrawQuote() {
  return useMutation({
    mutationFn: (id) => api.post(`/quotes/${id}/withdraw`, {}),
    onSettled: refreshQuotes,
  });
}
