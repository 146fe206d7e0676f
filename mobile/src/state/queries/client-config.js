import { useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";

/** The reply of `GET /client-config`, or undefined until it comes. */
export function useClientConfig() {
  return useQuery({
    queryKey: ["client-config"],
    queryFn: () => api.get("/client-config"),
    staleTime: Infinity,
  }).data;
}
