import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { api } from "@/services/api-client";
import { newId } from "@/services/ids";
import { postTwiceIfSilent } from "@/services/post-twice";
import { addOffer } from "@/state/offers/offers";
import { queryClient } from "@/state/query-client";

import { usePagedList } from "./use-paged-list";

const UNANSWERED_QUOTE = "No answer yet, so your quote may have arrived. It is safe to send it again.";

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

/** Answers a function that sends a quote for the terms first given here, or those that a refusal has since shown. */
export function useSendQuote({ id, terms }) {
  const seenTerms = useRef(terms);
  // The same quote goes again under the same key, so a lost reply is answered as the first was.
  const keys = useRef({});

  return async (values) => {
    const quote = { ...values, terms: seenTerms.current };
    const key = (keys.current[JSON.stringify(quote)] ??= newId());
    try {
      await postTwiceIfSilent(`/jobs/${encodeURIComponent(id)}/quotes`, quote, key);
    } catch (error) {
      if (error.code === "changed") {
        seenTerms.current = error.offer.terms;
        addOffer(error.offer);
      }
      throw error.noSignal ? new Error(UNANSWERED_QUOTE) : error;
    } finally {
      refreshQuotes();
    }
  };
}

/** A quote is withdrawn only once, so every try shares a key. */
export function useWithdrawQuote() {
  return useMutation({
    mutationFn: (id) => postTwiceIfSilent(`/quotes/${id}/withdraw`, {}, `withdraw-${id}`),
    onSuccess: refreshQuotes,
    onError: () => void refreshQuotes(),
  });
}
