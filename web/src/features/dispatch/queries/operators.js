import { readDesk, writeDesk } from "./desk-api";

export function operatorsQuery(filters) {
  return { queryKey: ["operators", "list", filters], queryFn: () => readDesk("/operators", filters) };
}

/** Who could be given a job, best first. */
export function candidatesQuery(jobId, q) {
  return {
    queryKey: ["operators", "candidates", jobId, q],
    queryFn: () => readDesk(`/jobs/${jobId}/operators`, { q }),
  };
}

export function operatorQuery(id) {
  return {
    queryKey: ["operators", "detail", id],
    queryFn: async () => (await readDesk(`/operators/${encodeURIComponent(id)}`)).operator,
  };
}

export function setOperatorStatus(id, change) {
  return writeDesk(`/operators/${id}/status`, change);
}

export function markProfileChecked(id, version) {
  return writeDesk(`/operators/${id}/review`, { version });
}

export function issueResetCode(id) {
  return writeDesk(`/operators/${id}/reset-code`);
}
