import { QueryClient } from "@tanstack/react-query";

// Requests always leave: only the server's silence shows that there is no signal.
// A retry would wait for the app to come to the front, and hold up the background checks until then.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

/** After a job: drops any reply that holds its customer, and refetches history and earnings. */
export function refreshQueriesAfterJob() {
  queryClient.resetQueries({
    predicate: ({ state }) => JSON.stringify(state.data)?.includes('"customerPhone"'),
  });
  queryClient.invalidateQueries();
}

export function refreshPay() {
  for (const name of ["earnings", "history"]) queryClient.invalidateQueries({ queryKey: [name] });
}
