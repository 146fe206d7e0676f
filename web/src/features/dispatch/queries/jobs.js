import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { useQuery } from "@tanstack/react-query";

import { silenceAlarms } from "../alarms/job-alarms";
import { queryClient, readDesk, writeDesk } from "./desk-api";

// Each position written into a query starts its own timer again, so on a busy night it would never poll.
const POLLED_BY_HAND = { refetchInterval: false, meta: { holdsTrucks: true } };

/** Only polling tells of a job that has stalled, since that is no event. */
export function pollJobs() {
  queryClient.refetchQueries(
    { type: "active", predicate: (query) => query.meta?.holdsTrucks },
    { cancelRefetch: false },
  );
}

export function jobsQuery(filters) {
  return {
    ...POLLED_BY_HAND,
    queryKey: ["jobs", "list", filters],
    queryFn: () => readDesk("/jobs", filters),
  };
}

// With more live jobs than this, events come too often to read them all again for each.
const BUSY_NIGHT_JOBS = 200;

/** The first page of live `jobs`, and a marker for `everyJob`. */
export const overviewQuery = {
  ...POLLED_BY_HAND,
  queryKey: ["jobs", "overview"],
  queryFn: () => readDesk("/overview"),
  meta: { ...POLLED_BY_HAND.meta, isTooLarge: (data) => data?.everyJob.length > BUSY_NIGHT_JOBS },
};

export function jobQuery(id) {
  return {
    ...POLLED_BY_HAND,
    queryKey: ["jobs", "detail", id],
    queryFn: async () => (await readDesk(`/jobs/${encodeURIComponent(id)}`)).job,
  };
}

/** A repeat with the same `key` answers the job that the first try made. */
export async function createJob(fields, key) {
  return (await writeDesk("/jobs", fields, { headers: { "Idempotency-Key": key } })).job;
}

export async function changeJob(id, fields) {
  return (await writeDesk(`/jobs/${id}`, fields, { method: "PATCH" })).job;
}

/** `job` is as it stands on screen, and `action` is the last part of the route, such as `cancel`. */
export async function actOnJob({ id, version }, action, body) {
  await writeDesk(`/jobs/${id}/${action}`, { version, ...body });
  // Nobody needs waking for what they have just done themselves.
  silenceAlarms(id);
}

export function resendText(id) {
  return writeDesk(`/messages/${id}/resend`);
}

export function dismissText(id) {
  return writeDesk(`/messages/${id}/dismiss`);
}

/** Positions come too often to refetch for, so they are written straight into the jobs on screen. */
export function moveTrucks(trucksByJobId) {
  const move = (job) => {
    const truck = trucksByJobId.get(job.id);
    // A position that has waited its turn may be for a job that has since lost its truck.
    return truck && isActiveStatus(job.status) ? { ...job, truck } : job;
  };
  queryClient.setQueriesData({ queryKey: ["jobs", "detail"] }, (job) =>
    trucksByJobId.has(job?.id) ? move(job) : undefined,
  );
  queryClient.setQueryData(
    overviewQuery.queryKey,
    (data) => data && { ...data, everyJob: data.everyJob.map(move) },
  );
}

/** A marker for every job that has not ended, or undefined until they load. */
export function useLiveJobs() {
  return useQuery(overviewQuery).data?.everyJob;
}

export function reachQuery(filters) {
  return {
    queryKey: ["operators", "reach", filters],
    queryFn: () => readDesk("/reach", filters),
    enabled: filters.lat != null,
  };
}

export function quotesQuery(filters) {
  return { queryKey: ["quotes", filters], queryFn: () => readDesk("/quotes", filters) };
}

export function acceptQuote(id) {
  return writeDesk(`/quotes/${id}/accept`);
}

export function declineQuote(id) {
  return writeDesk(`/quotes/${id}/decline`);
}

export function reportsQuery(filters) {
  return { queryKey: ["reports", filters], queryFn: () => readDesk("/reports", filters) };
}

export function resolveReport(id, resolution) {
  return writeDesk(`/reports/${id}/resolve`, resolution);
}
