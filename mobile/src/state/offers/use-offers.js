import { useQuery } from "@tanstack/react-query";

import { useSessionStore } from "@/state/session/session-store";

import { offersQuery, receivesOffers } from "./offers";

/** The query of `{ jobs, total }`, idle while offline. The app polls it on every screen. */
export function useOffers() {
  return useQuery({ ...offersQuery, enabled: useSessionStore(receivesOffers) });
}
