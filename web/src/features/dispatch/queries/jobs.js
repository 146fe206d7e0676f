import { readDesk, writeDesk } from "./desk-api";
import { queryClient } from "./query-client";

export function jobsQuery(filters) {
  return { queryKey: ["jobs", "list", filters], queryFn: () => readDesk("/jobs", filters) };
}

export function jobQuery(id) {
  return {
    queryKey: ["jobs", "detail", id],
    queryFn: async () => (await readDesk(`/jobs/${encodeURIComponent(id)}`)).job,
  };
}

export async function createJob(fields) {
  return (await writeDesk("/jobs", fields)).job;
}

export async function changeJob(id, fields) {
  return (await writeDesk(`/jobs/${id}`, fields, "PATCH")).job;
}

/** `action` is the route's last part: cancel, release, reassign, deliver, reoffer, pickup-move or review. */
export function actOnJob(id, action, body) {
  return writeDesk(`/jobs/${id}/${action}`, body);
}

export function resendText(id) {
  return writeDesk(`/messages/${id}/resend`);
}

/** Positions come too often to refetch for, so each is written straight into the jobs on screen. */
export function moveTruck({ jobId, ...truck }) {
  const isMoved = (job) => job.id === jobId;
  queryClient.setQueryData(jobQuery(jobId).queryKey, (job) => job && { ...job, truck });
  queryClient.setQueriesData({ queryKey: ["jobs", "list"] }, (page) => {
    if (!page?.jobs.some(isMoved)) return undefined;
    return { ...page, jobs: page.jobs.map((job) => (isMoved(job) ? { ...job, truck } : job)) };
  });
}
