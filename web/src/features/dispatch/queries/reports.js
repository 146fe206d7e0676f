import { readDesk, writeDesk } from "./desk-api";

export function reportsQuery(filters) {
  return { queryKey: ["reports", filters], queryFn: () => readDesk("/reports", filters) };
}

export function resolveReport(id, resolution) {
  return writeDesk(`/reports/${id}/resolve`, resolution);
}
