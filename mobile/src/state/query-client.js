import { QueryClient } from "@tanstack/react-query";

// Requests always leave: only the server's silence shows that there is no signal.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: (failures, error) => failures < 1 && error.status >= 500 },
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
