// Brings what the server says about the job into the stored work, and alerts the operator to what is new.
import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { create } from "zustand";

import { api } from "@/services/api-client";
import { discardPhoto } from "@/services/photo-files";
import { raiseAlert, withdrawAlerts } from "@/services/push-channel";
import { refreshQueriesAfterJob } from "@/state/query-client";

import { alertsOfChange, isRingSpent, notesOf } from "./job-alerts";
import { withCustody, withEnding, withEndingCorrected, withJob } from "./work-changes";
import { getWork, noteInWork } from "./work-store";

const TAKEN_BACK = { outcome: "handedBack", endedBy: "dispatch" };

const useSyncStore = create(() => ({ confirmedWrites: 0, acceptingId: null }));

/** The server has confirmed a change, so any read that is still on its way may be out of date. */
export function outdateReads() {
  useSyncStore.setState(({ confirmedWrites }) => ({ confirmedWrites: confirmedWrites + 1 }));
}

/** Call as a read leaves. The result tells whether its reply can still be trusted. */
export function watchFreshness() {
  const { confirmedWrites } = useSyncStore.getState();
  return () => useSyncStore.getState().confirmedWrites === confirmedWrites;
}

/** A poll may show the job before Accept's own reply does, and that is no news to the operator. */
export function noteAccepting(acceptingId) {
  useSyncStore.setState({ acceptingId });
}

/** A photo stays while it is unsent, set aside, or a thumbnail of the present job. */
export async function tidyPhotos(owner) {
  const isSpent = ({ id, state, jobId }, { job, setAside }) =>
    state !== "queued" && jobId !== job?.id && !setAside.some(({ heldPhotoId }) => heldPhotoId === id);
  const { before, after } = await noteInWork(owner, (work) => {
    const photos = work.photos.filter((photo) => !isSpent(photo, work));
    return photos.length < work.photos.length ? { ...work, photos } : work;
  });
  const spent = before.photos.filter((photo) => !after.photos.includes(photo));
  await Promise.all(spent.map(({ uri }) => discardPhoto(uri)));
}

/** Applies news from the server, with everything that follows from it. */
export async function applyNews(owner, edit) {
  const { before, after } = await noteInWork(owner, edit);
  if (after === before) return;
  if (after.ending && after.ending !== before.ending) refreshQueriesAfterJob();
  const alerts = alertsOfChange(before, after, useSyncStore.getState().acceptingId);
  const quieting =
    before.job?.status === "accepted" && withdrawAlerts((alert) => isRingSpent(alert, getWork()));
  // Awaited, since a background task may be suspended as soon as it returns.
  await Promise.all([quieting, ...alerts.map(raiseAlert), tidyPhotos(owner)]);
}

async function fetchResult(jobId) {
  try {
    const { job } = await api.get(`/jobs/${jobId}`);
    if (isActiveStatus(job.status)) return null;
    return job.outcome ? job : TAKEN_BACK;
  } catch (error) {
    // A suspended operator may no longer read the job that was taken from them.
    if (error.status === 403 || error.status === 404) return TAKEN_BACK;
    throw error;
  }
}

/** Without this, dispatch's note is also sent by text. One that fails is tried again with the next poll. */
function confirmNotesReceived() {
  const fresh = notesOf(getWork()).filter(({ receivedAt }) => !receivedAt);
  return Promise.allSettled(fresh.map(({ jobId, id }) => api.post(`/jobs/${jobId}/notes/${id}/received`)));
}

/** Dispatch may since have confirmed a Delivered that came too late. */
async function checkRefusedDeliveries(owner) {
  for (const { jobId } of getWork().setAside.filter(({ isDelivery }) => isDelivery)) {
    const result = await fetchResult(jobId);
    if (result?.outcome === "delivered") await applyNews(owner, (work) => withEndingCorrected(work, result));
  }
}

/** Takes the reply to GET /me, first finding out how any other job on the phone ended. */
export async function reconcileJob(owner, { activeJob, custody }, isFresh) {
  const heldIdOf = (work) => (work.job ?? work.unsettled)?.id;
  const heldId = heldIdOf(getWork());
  const hasGone = heldId && heldId !== activeJob?.id;
  const result = hasGone ? await fetchResult(heldId) : null;
  if (hasGone && !result) return;

  function withActiveJob(work) {
    if (!result) return activeJob ? withJob(work, activeJob) : work;
    const ended = withEnding(work, result);
    return activeJob ? { ...withJob(ended, activeJob), ending: ended.ending } : ended;
  }

  await applyNews(owner, (work) => {
    if (!isFresh() || heldIdOf(work) !== heldId) return work;
    return custody ? withCustody(withActiveJob(work), custody) : withActiveJob(work);
  });
  await confirmNotesReceived();
  if (!activeJob && !result) await checkRefusedDeliveries(owner);
}
