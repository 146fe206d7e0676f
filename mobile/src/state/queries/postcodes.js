import { readPostcode } from "@recovery/common/rules/postcodes";
import { useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";

/** Looks up what has been typed as soon as it is a whole postcode. */
export function usePostcodeLookup(typed) {
  const postcode = readPostcode(typed).value;
  return useQuery({
    queryKey: ["postcode", postcode],
    queryFn: () => api.get(`/geo/postcode/${encodeURIComponent(postcode)}`),
    enabled: Boolean(postcode),
    staleTime: Infinity,
    retry: false,
  });
}
