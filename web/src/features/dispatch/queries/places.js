import { POLL_MILLIS } from "@recovery/common/rules/live-events";

import { request } from "@/services/http";

/** No answer, or the server's own trouble, says nothing about the postcode. */
const mayPass = (status) => status === 0 || status >= 500;

export function postcodeQuery(postcode) {
  return {
    queryKey: ["postcodes", postcode],
    queryFn: () => request(`/geo/postcode/${encodeURIComponent(postcode)}`),
    enabled: Boolean(postcode),
    staleTime: "static",
    refetchInterval: ({ state }) => mayPass(state.error?.status) && POLL_MILLIS,
  };
}
