import { useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";

import { usePagedList } from "./use-paged-list";

export function useHistory() {
  return usePagedList({ queryKey: ["history", "list"], path: "/jobs/history", field: "jobs" });
}

/** The record of one assignment to a job: the latest, unless `assignmentId` names another. */
export function usePastJob(id, assignmentId) {
  return useQuery({
    queryKey: ["history", "job", id, assignmentId],
    queryFn: async () => (await api.get(`/jobs/${encodeURIComponent(id)}`, { params: { assignmentId } })).job,
  });
}
