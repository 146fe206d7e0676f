// Photos are evidence, so they are taken even after the job has ended for their operator.
import { PHOTO_LIMITS, photosFor } from "@recovery/common/rules/job-steps";

import { conflict, invalid, notFound } from "../../errors.mjs";
import { ownsMedia } from "../media/media-queries.mjs";
import { keepWaitingForNextStep } from "../texts/customer-texts.mjs";
import { assignmentIdsOf, writeToOwnJob } from "./assignments.mjs";
import { findJob } from "./job-queries.mjs";
import {
  findPhoto,
  insertPhoto,
  markPhotoReplaced,
  photosThatCount,
  setPhotoMedia,
} from "./photo-queries.mjs";
import { photoView } from "./record-views.mjs";

export function isOwnPhoto({ job, actor }, photo) {
  return photo?.jobId === job.id && photo.operatorId === actor.id;
}

async function refuseUnlessOwnMedia({ trx, actor }, mediaUrl) {
  if (!(await ownsMedia(trx, actor.id, mediaUrl))) throw invalid({ mediaUrl: "Upload the photo first." });
}

async function attachMedia(change, photo, mediaUrl) {
  if (photo.mediaUrl === mediaUrl) return;
  if (photo.mediaUrl) throw conflict("conflict", "That photo has already been uploaded.");
  await refuseUnlessOwnMedia(change, mediaUrl);
  await setPhotoMedia(change.trx, photo.id, mediaUrl);
  change.touch();
}

/** Once its step has been taken, a photo is evidence and stays. */
function canReplace(job, assignment, stage) {
  const { loadedAt, deliveredAt } = assignment.outcome ? assignment : job;
  return stage === "load" ? !loadedAt : stage === "delivery" && !deliveredAt;
}

async function recordPhoto(change, assignment, { replaces, ...photo }) {
  const { id: assignmentId, jobId, operatorId, resumes } = assignment;
  const photos = await photosThatCount(change.trx, {
    jobId,
    assignmentIds: assignmentIdsOf({ assignmentId, resumes }),
  });
  const ofStage = photosFor({ photos }, photo.stage);
  const replaced =
    canReplace(change.job, assignment, photo.stage) && ofStage.find(({ id }) => id === replaces);
  const { max } = PHOTO_LIMITS[photo.stage];
  if (replaced) {
    await markPhotoReplaced(change.trx, replaced.id);
    change.record("photoReplaced", {}, { at: photo.takenAt, assignmentId });
  } else if (ofStage.length >= max) {
    throw invalid({ stage: `A job takes at most ${max} ${photo.stage} photos.` });
  }
  if (photo.mediaUrl) await refuseUnlessOwnMedia(change, photo.mediaUrl);
  const inPlaceOf = replaced ? (replaced.inPlaceOf ?? replaced.id) : null;
  const added = await insertPhoto(change.trx, { ...photo, jobId, assignmentId, operatorId, inPlaceOf });
  if (!added) throw invalid({ id: "Another photo has that id." });
  await keepWaitingForNextStep(change, photo.takenAt);
  change.touch();
}

async function photoReply({ db }, photoId) {
  const photo = await findPhoto(db, photoId);
  const job = await findJob(db, photo.jobId);
  return { photo: photoView(photo, { withPlace: job.assignmentId === photo.assignmentId }) };
}

export async function addPhoto(context, { operator, jobId, key, photo }) {
  const write = { operator, jobId, key, action: "photo", at: photo.takenAt };
  const photoId = await writeToOwnJob(context, write, async (change, { assignment, at }) => {
    const known = await findPhoto(change.trx, photo.id);
    if (!isOwnPhoto(change, known)) await recordPhoto(change, assignment, { ...photo, takenAt: at });
    else if (photo.mediaUrl) await attachMedia(change, known, photo.mediaUrl);
    return photo.id;
  });
  return photoReply(context, photoId);
}

export async function completePhoto(context, { operator, jobId, key, photoId, mediaUrl }) {
  await writeToOwnJob(context, { operator, jobId, key, action: `upload ${photoId}` }, async (change) => {
    const photo = await findPhoto(change.trx, photoId);
    if (!isOwnPhoto(change, photo)) throw notFound();
    await attachMedia(change, photo, mediaUrl);
  });
  return photoReply(context, photoId);
}
