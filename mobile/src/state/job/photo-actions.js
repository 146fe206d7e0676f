// Taking, replacing and resending a job's photos. None of it needs signal.
import { PHOTO_LIMITS, photosFor } from "@recovery/common/rules/job-steps";

import { ApiError } from "@/services/api-client";
import { newId } from "@/services/ids";
import { discardPhoto, keepPhoto } from "@/services/photo-files";
import { serverInstant } from "@/services/server-clock";
import { getActiveJob, jobOfWork } from "@/state/work/active-job";
import { getWork, getWorkOwner } from "@/state/work/work-store";

import { requireJob, saveAndSend, tapPosition, withWrite } from "./job-writes";

const newUpload = () => ({ uploadId: newId(), mediaUrl: null, state: "queued" });

async function savePhoto(uri, edit) {
  const kept = { uri: await keepPhoto(uri, getWorkOwner()), ...newUpload() };
  try {
    await saveAndSend((work) => edit(work, kept));
  } catch (error) {
    await discardPhoto(kept.uri);
    throw error;
  }
}

/** `uri` comes straight from the camera, and `replaces` is the id of a mistaken photo. Resolves to the new id. */
export async function addPhoto({ stage, uri, replaces }) {
  // The job is read now: a photo is evidence even if the job ends while it is being resized.
  const job = requireJob(getActiveJob());
  const { lat, lng } = tapPosition() ?? {};
  const record = { id: newId(), stage, takenAt: serverInstant(), replaces, lat, lng };
  await savePhoto(uri, (work, kept) => {
    const { max } = PHOTO_LIMITS[stage];
    if (!replaces && photosFor(jobOfWork(work) ?? job, stage).length >= max) {
      const message = `A job takes at most ${max} ${stage} photos.`;
      throw new ApiError({ status: 422, code: "invalid", message });
    }
    const photo = { id: record.id, jobId: job.id, reference: job.reference, ...kept };
    return withWrite({ ...work, photos: [...work.photos, photo] }, job, "photo", record);
  });
  return record.id;
}

const findRefused = (work, photoId) =>
  work.photos.find(({ id, state }) => id === photoId && state === "failed");

/** Puts a refused photo at the back of the queue, with its record if that is what was refused. */
function withPhotoRequeued(work, photoId, upload) {
  const refused = findRefused(work, photoId);
  if (!refused) return work;
  const entry = work.setAside.find(({ heldPhotoId }) => heldPhotoId === photoId);
  const requeued = {
    ...work,
    photos: [...work.photos.filter((photo) => photo !== refused), { ...refused, ...upload }],
    setAside: work.setAside.filter((other) => other !== entry),
  };
  const job = { id: refused.jobId, reference: refused.reference };
  return entry?.record ? withWrite(requeued, job, "photo", entry.record) : requeued;
}

export function resendPhoto(photoId) {
  return saveAndSend((work) => withPhotoRequeued(work, photoId, newUpload()));
}

/** Gives new bytes to a photo that the server refused. */
export async function retakePhoto(photoId, uri) {
  const refused = findRefused(getWork(), photoId);
  if (!refused)
    throw new ApiError({ status: 409, code: "conflict", message: "That photo can't be replaced." });
  await savePhoto(uri, (work, kept) => withPhotoRequeued(work, photoId, kept));
  await discardPhoto(refused.uri);
}
