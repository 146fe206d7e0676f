// Brings what the server says about the job into the stored work, and alerts the operator to what is new.
import { describeEnding } from "@recovery/common/rules/job-statuses";
import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { create } from "zustand";

import { api } from "@/services/api-client";
import { discardPhoto } from "@/services/photo-files";
import { raiseAlert } from "@/services/push-channel";
import { refreshQueriesAfterJob } from "@/state/query-client";

import { withEnding, withJob } from "./work-changes";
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

function alertsOfChange(before, { job, ending, notices }) {
  const alerts = notices
    .filter((notice) => !before.notices.includes(notice))
    .map(({ message }) => ({ title: message, body: "Open Recovery Driver to check the job." }));
  if (ending !== before.ending && ending?.endedBy === "dispatch") {
    const next = ending.vehicleOnTruck ? "Open Recovery Driver to see what to do with the vehicle." : "";
    alerts.push({
      title: describeEnding(ending).title,
      body: `Job ${ending.reference} has ended. ${next}`.trim(),
    });
  }
  const knownIds = [before.job?.id, before.unsettled?.id, useSyncStore.getState().acceptingId];
  if (job?.status === "accepted" && !knownIds.includes(job.id)) {
    alerts.push({
      title: job.type === "quote" ? "Your quote was accepted" : "You have a job",
      body: `${job.make} ${job.model} to ${job.destTown}, ${formatPounds(job.earningsPence)}`,
      rings: true,
    });
  }
  return alerts;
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
  // Awaited, since a background task may be suspended as soon as it returns.
  await Promise.all([...alertsOfChange(before, after).map(raiseAlert), tidyPhotos(owner)]);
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

/** Takes `activeJob` from GET /me, first finding out how any other job on the phone ended. */
export async function reconcileJob(owner, activeJob, isFresh) {
  const heldIdOf = (work) => (work.job ?? work.unsettled)?.id;
  const heldId = heldIdOf(getWork());
  const hasGone = heldId && heldId !== activeJob?.id;
  const result = hasGone ? await fetchResult(heldId) : null;
  if (hasGone && !result) return;

  await applyNews(owner, (work) => {
    if (!isFresh() || heldIdOf(work) !== heldId) return work;
    if (!result) return activeJob ? withJob(work, activeJob) : work;
    const ended = withEnding(work, result);
    return activeJob ? { ...withJob(ended, activeJob), ending: ended.ending } : ended;
  });
}
