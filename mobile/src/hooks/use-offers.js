import { useQuery } from "@tanstack/react-query";

import { offersQuery, receivesOffers } from "@/state/offers";
import { useSessionStore } from "@/state/session-store";

/** The query of `{ jobs, total }`, idle while offline. The app polls it on every screen. */
export function useOffers() {
  return useQuery({ ...offersQuery, enabled: useSessionStore(receivesOffers) });
}
