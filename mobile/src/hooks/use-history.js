import { useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";

import { usePagedList } from "./use-paged-list";

export function useHistory() {
  return usePagedList({ queryKey: ["history", "list"], path: "/jobs/history", field: "jobs" });
}

export function usePastJob(id) {
  return useQuery({
    queryKey: ["history", "job", id],
    queryFn: async () => (await api.get(`/jobs/${encodeURIComponent(id)}`)).job,
  });
}
