import { POLL_MILLIS } from "@recovery/common/rules/live-events";

import { request } from "@/services/http";

const NO_ANSWER = 0;

export function postcodeQuery(postcode) {
  return {
    queryKey: ["postcodes", postcode],
    queryFn: () => request(`/geo/postcode/${encodeURIComponent(postcode)}`),
    enabled: Boolean(postcode),
    staleTime: "static",
    refetchInterval: ({ state }) => state.error?.status === NO_ANSWER && POLL_MILLIS,
  };
}
