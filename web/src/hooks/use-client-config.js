import { useQuery } from "@tanstack/react-query";

import { request } from "@/services/http";

/** The service's public settings. `isLoaded` is false until they arrive. */
export function useClientConfig({ refetchInterval } = {}) {
  const { data } = useQuery({
    queryKey: ["client-config"],
    queryFn: () => request("/client-config"),
    staleTime: Infinity,
    retry: true,
    refetchInterval,
  });
  return {
    ...data,
    isLoaded: Boolean(data),
    hasStreetMap: Boolean(data?.googleMapsBrowserKey || data?.mapTileUrl || data?.streetMap),
  };
}
