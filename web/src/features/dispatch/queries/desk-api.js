import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { QueryClient } from "@tanstack/react-query";

import { request } from "@/services/http";

import { expireSession, useSessionStore } from "../state/session-store";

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

/** Runs `send` with the staff token, and returns to sign-in when the server no longer takes it. */
export async function withStaffToken(send) {
  const { token } = useSessionStore.getState();
  try {
    return await send(token);
  } catch (error) {
    if (error.status === 401) expireSession(token);
    throw error;
  }
}

export function readDesk(path, filters = {}, options) {
  const search = new URLSearchParams(
    Object.entries(filters).filter(([, value]) => value || value === 0),
  ).toString();
  return withStaffToken((token) =>
    request(`/dispatch${path}${search && `?${search}`}`, { token, ...options }),
  );
}

/** Reads again what is on screen, or the queries under one key. The rest wait for their next poll. */
export function refreshScreen(queryKey) {
  return queryClient.invalidateQueries({
    queryKey,
    predicate: ({ meta, state }) => !meta?.isLeftToPolling && !meta?.isTooLarge?.(state.data),
  });
}

/** `crypto.randomUUID` is missing from a page served over plain HTTP. */
export function randomKey() {
  return crypto.getRandomValues(new Uint32Array(4)).join("-");
}

// The last write, if it got no answer. Sent again under the same key, it gets its first answer.
let unanswered = null;

/** Settles once the screen shows the result. A refusal refreshes too, since it means that the screen was behind. */
export async function writeDesk(path, body = {}, { method = "POST", headers } = {}) {
  const write = JSON.stringify([method, path, body]);
  const key = unanswered?.write === write ? unanswered.key : randomKey();
  unanswered = null;
  try {
    const reply = await withStaffToken((token) =>
      request(`/dispatch${path}`, { method, body, token, headers: { "Idempotency-Key": key, ...headers } }),
    );
    await refreshScreen();
    return reply;
  } catch (error) {
    if (error.status === 0 || error.status >= 500) unanswered = { write, key };
    refreshScreen();
    throw error;
  }
}
