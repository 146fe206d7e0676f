import { request } from "@/services/http";

import { queryClient, readDesk, writeDesk } from "./desk-api";

export const supportNumbersQuery = { queryKey: ["support-numbers"], queryFn: () => request("/support") };

export function saveSupportNumbers(settings) {
  return writeDesk("/support", settings, { method: "PUT" });
}

export function supportCallsQuery(filters) {
  return { queryKey: ["support-calls", "list", filters], queryFn: () => readDesk("/support/calls", filters) };
}

/** Each kind is read apart, so that a pile of plain calls can't push a waiting call back off the page. */
export const unclosedCallsQuery = {
  queryKey: ["support-calls", "unclosed"],
  queryFn: async () => {
    const read = (kind) => readDesk("/support/calls", { status: "unclosed", kind });
    return (await Promise.all([read("call"), read("callback")])).flatMap((page) => page.calls);
  },
  refetchIntervalInBackground: true,
};

/** Draws a call from its live event, with no round trip. */
export function showCall(call) {
  // A poll that set out before the call was made would wipe it again.
  queryClient.cancelQueries({ queryKey: unclosedCallsQuery.queryKey });
  queryClient.setQueryData(unclosedCallsQuery.queryKey, (calls = []) => {
    const others = calls.filter(({ id }) => id !== call.id);
    return call.status === "closed" ? others : [call, ...others];
  });
}

export function changeCall(id, change) {
  return writeDesk(`/support/calls/${id}`, change);
}

export function supportCallQuery(id) {
  return {
    queryKey: ["support-calls", "detail", id],
    queryFn: async () => (await readDesk(`/support/calls/${encodeURIComponent(id)}`)).call,
  };
}
