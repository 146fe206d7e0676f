// The job as the operator sees it: the server's, with the queued writes laid over it.
import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { useShallow } from "zustand/react/shallow";

import { tappedStatus } from "./work-changes";
import { useWorkStore } from "./work-store";

const EVENT_DETAILS = {
  step: ({ status }) => ({ status }),
  contact: ({ kind, to }) => ({ kind, to }),
  problem: ({ category, text }) => ({ category, text }),
};

function queuedEvents(job, writes) {
  // A write stays queued until its reply comes, by when a poll may have shown it already.
  const isShown = ({ kind, body }) =>
    kind === "step"
      ? job[STEP_TIME_FIELDS[body.status]]
      : job.timeline.some((event) => event.kind === kind && event.at === body.at);
  return writes
    .filter((write) => EVENT_DETAILS[write.kind] && !isShown(write))
    .map(({ id, kind, body }) => {
      return { id, kind, at: body.at, actor: "operator", detail: EVENT_DETAILS[kind](body), queued: true };
    });
}

function shownPhotos(job, writes, localPhotos, uploadingId) {
  const unsent = writes
    .filter(({ kind, body }) => kind === "photo" && !job.photos.some(({ id }) => id === body.id))
    .map(({ body }) => ({ mediaUrl: null, uploadState: "queued", ...body }));
  return [...job.photos, ...unsent].map((photo) => {
    const local = localPhotos.find(({ id }) => id === photo.id);
    if (!local) return { ...photo, localUri: null };
    return {
      ...photo,
      localUri: local.uri,
      uploadState: photo.id === uploadingId ? "uploading" : local.state,
    };
  });
}

function layOver(job, allWrites, localPhotos, uploadingId) {
  if (!job) return null;
  const writes = allWrites.filter(({ jobId }) => jobId === job.id);
  const events = queuedEvents(job, writes);
  const steps = events.filter(({ kind }) => kind === "step");
  return {
    ...job,
    ...Object.fromEntries(steps.map(({ detail, at }) => [STEP_TIME_FIELDS[detail.status], at])),
    status: tappedStatus(job, writes),
    photos: shownPhotos(job, writes, localPhotos, uploadingId),
    timeline: [...job.timeline, ...events],
  };
}

/** For checking a tap against work that is about to be saved. */
export function jobOfWork({ job, writes, photos }) {
  return layOver(job, writes, photos, null);
}

let last = { inputs: [], job: null };

/** Gives the same object until something in it changes. */
export function selectActiveJob({ work, upload }) {
  const inputs = [work.job, work.writes, work.photos, upload?.photoId];
  if (inputs.some((input, index) => input !== last.inputs[index])) last = { inputs, job: layOver(...inputs) };
  return last.job;
}

export function getActiveJob() {
  return selectActiveJob(useWorkStore.getState());
}

/** Calls `listener(job)` on each change. Returns the function that stops. */
export function subscribeToActiveJob(listener) {
  let told = getActiveJob();
  return useWorkStore.subscribe(() => {
    const job = getActiveJob();
    if (job === told) return;
    told = job;
    listener(job);
  });
}

function select(state) {
  return { job: selectActiveJob(state), ending: state.work.ending, notices: state.work.notices };
}

/** `job` has the queued writes laid over it. `ending` is how the last job ended, until it is dismissed. */
export function useActiveJob() {
  return useWorkStore(useShallow(select));
}

/** One plain value out of `useActiveJob()`, for what must not be redrawn on every change to the job. */
export function useJobFact(pick) {
  return useWorkStore((state) => pick(select(state)));
}
