// Photo bytes, in a lane of their own so that a slow upload never holds back a step.
import { api, ApiError } from "@/services/api-client";
import { uploadImage } from "@/services/media-upload";
import { isShelved } from "@/services/photo-shelf";

import { applyNews } from "../job-sync";
import { getWorkOwner, noteInWork, useWorkStore } from "../work-store";
import { createLane, isRefusal } from "./lane";

const LOST = { status: 410, code: "photo_lost", message: "The photo is no longer on this phone." };

/** Puts the server's record of a photo into the held job. */
export function withPhotoRecord(work, jobId, record) {
  const { job } = work;
  if (job?.id !== jobId) return work;
  const photos = job.photos.some(({ id }) => id === record.id)
    ? job.photos.map((photo) => (photo.id === record.id ? record : photo))
    : [...job.photos, record];
  return { ...work, job: { ...job, photos } };
}

/** Matches by upload, so that a late answer about a photo never lands on its retake. */
function withPhoto(work, { uploadId }, changes) {
  const photos = work.photos.map((photo) => (photo.uploadId === uploadId ? { ...photo, ...changes } : photo));
  return { ...work, photos };
}

function withRefusal(work, photo, { message }) {
  const { id: photoId, uploadId, jobId, reference } = photo;
  const entry = {
    id: uploadId,
    jobId,
    label: `Photo, job ${reference}`,
    message,
    photoId,
    heldPhotoId: photoId,
  };
  return { ...withPhoto(work, photo, { state: "failed" }), setAside: [...work.setAside, entry] };
}

async function upload(photo, owner) {
  // Otherwise a missing file would look like no signal, and block the lane for good.
  if (!(await isShelved(photo.uri))) throw new ApiError(LOST);
  if (owner !== getWorkOwner()) return;
  const onProgress = (progress) => useWorkStore.setState({ upload: { photoId: photo.id, progress } });
  let isOver = false;
  onProgress(0);
  try {
    const mediaUrl = await uploadImage(photo.uri, {
      idempotencyKey: photo.uploadId,
      onProgress: (progress) => isOver || onProgress(progress),
    });
    await noteInWork(owner, (work) => withPhoto(work, photo, { mediaUrl }));
  } finally {
    isOver = true;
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
  await applyNews(owner, (work) =>
    withPhotoRecord(withPhoto(work, photo, { state: "done" }), jobId, reply.photo),
  );
}

async function send(photo, owner) {
  try {
    await (photo.mediaUrl ? attach(photo, owner) : upload(photo, owner));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await noteInWork(owner, (work) => withRefusal(work, photo, error));
  }
}

/** The oldest waiting photo, once the write lane has sent its record. */
function next({ photos, writes }) {
  const photo = photos.find(({ state }) => state === "queued");
  return writes.some(({ kind, body }) => kind === "photo" && body.id === photo?.id) ? undefined : photo;
}

export const photoLane = createLane({ next, send });
