import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useMutation } from "@tanstack/react-query";

import { api } from "@/services/api-client";
import { queryClient } from "@/state/query-client";

import { usePagedList } from "./use-paged-list";

const queryKey = ["quotes", "list"];
const refreshQuotes = () => queryClient.invalidateQueries({ queryKey });
const hasPending = ({ state }) => state.data?.pages[0].quotes.some((quote) => quote.status === "pending");

export function useQuotes() {
  const refetchInterval = (query) => (hasPending(query) ? POLL_MILLIS : false);
  return usePagedList({ queryKey, path: "/quotes", field: "quotes", refetchInterval });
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
