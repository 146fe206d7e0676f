import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { MAX_PASTE_LENGTH } from "@recovery/common/rules/places";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { readDesk, writeDesk } from "../queries/desk-api";

/** No answer, or the server's own trouble, says nothing about the place. */
const mayPass = (status) => status === 0 || status >= 500;

export function placesQuery(text, near) {
  // One character over the limit, so that the server says what is wrong.
  const filters = { q: text.slice(0, MAX_PASTE_LENGTH + 1), lat: near?.lat, lng: near?.lng };
  return {
    queryKey: ["places", filters],
    queryFn: () => readDesk("/places", filters),
    staleTime: MINUTE,
    refetchInterval: ({ state }) => mayPass(state.error?.status) && POLL_MILLIS,
    meta: { isLeftToPolling: true },
  };
}

/** Polled faster than the rest of the desk, since the caller is waiting on the line. */
export function locateQuery(id) {
  return {
    queryKey: ["locate", id],
    queryFn: async () => (await readDesk(`/locate/${id}`)).locate,
    refetchInterval: ({ state }) =>
      state.error?.status !== 404 && (state.data?.state === "found" ? POLL_MILLIS : SECOND),
    meta: { isLeftToPolling: true },
  };
}

export async function createLocateLink(mobile) {
  return (await writeDesk("/locate", { mobile })).locate;
}
