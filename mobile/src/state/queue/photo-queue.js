// Photo bytes, in a queue of their own so that a slow upload never holds back a step.
import { api, ApiError } from "@/services/api-client";
import { uploadImage } from "@/services/media-upload";
import { isPhotoStored } from "@/services/photo-storage";
import { applyNews } from "@/state/work/job-sync";
import { getWorkOwner, noteInWork, useWorkStore } from "@/state/work/work-store";

import { createQueue } from "./create-queue";

const LOST = { status: 410, code: "photo_lost", message: "The photo is no longer on this phone." };

/** A photo that has been replaced meanwhile is no longer in the job, and stays out. */
function withRecordUpdated(work, record) {
  const { job } = work;
  if (!job?.photos.some(({ id }) => id === record.id)) return work;
  const photos = job.photos.map((photo) => (photo.id === record.id ? record : photo));
  return { ...work, job: { ...job, photos } };
}

/** Matches by upload, so that a late answer about a photo never lands on its retake. */
function withPhoto(work, { uploadId }, changes) {
  const photos = work.photos.map((photo) => (photo.uploadId === uploadId ? { ...photo, ...changes } : photo));
  return { ...work, photos };
}

const entryOf = ({ uploadId, jobId, reference }) => ({
  id: uploadId,
  jobId,
  label: `Photo, job ${reference}`,
});

function withRefusal(work, photo, { message }) {
  const entry = { ...entryOf(photo), message, photoId: photo.id, heldPhotoId: photo.id };
  return { ...withPhoto(work, photo, { state: "failed" }), setAside: [...work.setAside, entry] };
}

async function upload(photo, owner) {
  // Otherwise a missing file would block the queue for good.
  if (!(await isPhotoStored(photo.uri))) throw new ApiError(LOST);
  if (owner !== getWorkOwner()) return;
  const stop = new AbortController();
  function onProgress(progress) {
    // The next part would otherwise leave under the name of whoever has signed in since.
    if (owner !== getWorkOwner()) stop.abort();
    else useWorkStore.setState({ upload: { photoId: photo.id, progress } });
  }
  onProgress(0);
  try {
    const mediaUrl = await uploadImage(photo.uri, {
      idempotencyKey: photo.uploadId,
      onProgress,
      signal: stop.signal,
    });
    await noteInWork(owner, (work) => withPhoto(work, photo, { mediaUrl }));
  } finally {
    useWorkStore.setState({ upload: null });
  }
}

async function attach(photo, owner) {
  const { id, jobId, mediaUrl, uploadId } = photo;
  const reply = await api.patch(
    `/jobs/${jobId}/photos/${id}`,
    { mediaUrl },
    { idempotencyKey: `${uploadId}-attach` },
  );
  await applyNews(owner, (work) => withRecordUpdated(withPhoto(work, photo, { state: "done" }), reply.photo));
}

/** Photos whose records the write queue has sent. */
function waiting({ photos, writes }) {
  const lacksRecord = ({ id }) => writes.some(({ kind, body }) => kind === "photo" && body.id === id);
  return photos.filter((photo) => photo.state === "queued" && !lacksRecord(photo));
}

export const photoQueue = createQueue({
  waiting,
  send: (photo, owner) => (photo.mediaUrl ? attach(photo, owner) : upload(photo, owner)),
  refuse: (photo, owner, error) => noteInWork(owner, (work) => withRefusal(work, photo, error)),
  entryOf,
});
