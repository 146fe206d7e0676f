// The job as the operator sees it: the server's, with the queued writes laid over it.
import { etaFromMinutes } from "@recovery/common/rules/eta";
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

/** A photo takes the place of the one that it `replaces`, since photos are named by their order. */
export function withPhotoPlaced(photos, photo, replaces) {
  const index = photos.findIndex(({ id }) => id === photo.id || id === replaces);
  return index < 0 ? [...photos, photo] : photos.map((other, at) => (at === index ? photo : other));
}

function shownPhotos(job, writes, localPhotos, uploadingId) {
  const photos = writes
    .filter(({ kind, body }) => kind === "photo" && !job.photos.some(({ id }) => id === body.id))
    .map(({ body }) => ({ mediaUrl: null, uploadState: "queued", ...body }))
    .reduce((placed, photo) => withPhotoPlaced(placed, photo, photo.replaces), job.photos);
  return photos.map((photo) => {
    const local = localPhotos.find(({ id }) => id === photo.id);
    if (!local) return { ...photo, localUri: null };
    return {
      ...photo,
      localUri: local.uri,
      uploadState: photo.id === uploadingId ? "uploading" : local.state,
    };
  });
}

/** By kind of write: the fields of the job that it changes. */
const EFFECTS = {
  // An arrival time is for one end of the job.
  step: ({ status }) => (status === "enRoute" ? { status } : { status, eta: null, isEtaUnsent: false }),
  eta: (body, job) => ({ eta: etaFromMinutes(job, body, body.at), isEtaUnsent: true }),
  pickup: ({ lat, lng }) => ({ pickupLat: lat, pickupLng: lng, pickupRadiusMetres: null }),
};

function layOver(job, allWrites, localPhotos, uploadingId) {
  if (!job) return null;
  const writes = allWrites.filter(({ jobId }) => jobId === job.id);
  const events = queuedEvents(job, writes);
  const steps = events.filter(({ kind }) => kind === "step");
  return {
    ...writes.reduce((shown, { kind, body }) => ({ ...shown, ...EFFECTS[kind]?.(body, shown) }), job),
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
function selectActiveJob({ work, upload }) {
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
  const { ending: last, custody, notices } = state.work;
  const ending = custody.find(({ jobId }) => jobId === last?.jobId) ?? last ?? custody[0] ?? null;
  return { job: selectActiveJob(state), ending, custody, notices };
}

/**
 * `job` has the queued writes laid over it. `ending` is how the last job ended, until it is dismissed, or else
 * one of `custody`: the endings with a `vehicleOnTruck`.
 */
export function useActiveJob() {
  return useWorkStore(useShallow(select));
}

/** One plain value out of `useActiveJob()`, for what must not be redrawn on every change to the job. */
export function useJobFact(pick) {
  return useWorkStore((state) => pick(select(state)));
}

/** Those of dispatch's notes, on a job or a held vehicle, to which the operator has yet to say "Got it". */
export function useUnreadNotes(subject) {
  const writes = useWorkStore((state) => state.work.writes);
  const isRead = ({ id, acknowledgedAt }) => acknowledgedAt || writes.some(({ body }) => body.noteId === id);
  return subject?.dispatchNotes?.filter((note) => !isRead(note)) ?? [];
}
