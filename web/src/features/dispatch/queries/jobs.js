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

/** Every page of the live jobs. Live events and writes leave it to polling, since each would start it again from the top. */
export const everyLiveJobQuery = {
  ...POLLED_BY_HAND,
  queryKey: ["every-live-job"],
  meta: { ...POLLED_BY_HAND.meta, isLeftToPolling: true },
  structuralSharing: false,
  queryFn: async () => {
    const jobs = [];
    let before;
    do {
      const page = await readDesk("/jobs", { view: "live", before });
      jobs.push(...page.jobs);
      before = page.nextCursor;
    } while (before);
    return { jobs };
  },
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
  for (const queryKey of [["jobs", "list"], everyLiveJobQuery.queryKey]) {
    queryClient.setQueriesData({ queryKey }, (page) =>
      page?.jobs.some(({ id }) => trucksByJobId.has(id)) ? { ...page, jobs: page.jobs.map(move) } : undefined,
    );
  }
}

/** Every job that has not ended, or undefined until they load. Most nights they fit on the first page. */
export function useLiveJobs() {
  const newest = useQuery(jobsQuery({ view: "live" })).data;
  const hasMore = Boolean(newest?.nextCursor);
  const every = useQuery({ ...everyLiveJobQuery, enabled: hasMore }).data;
  return (hasMore && every ? every : newest)?.jobs;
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
