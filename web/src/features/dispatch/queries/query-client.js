import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { QueryClient } from "@tanstack/react-query";

import { useSessionStore } from "../state/session-store";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The next poll is the retry, and only the server's answer says whether it can be reached.
    queries: { refetchInterval: POLL_MILLIS, retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

useSessionStore.subscribe((session, previous) => {
  if (session.token !== previous.token) queryClient.clear();
});
