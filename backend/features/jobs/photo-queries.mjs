import { readTogether } from "../../db/read-together.mjs";

export function findPhoto(db, id) {
  return db.selectFrom("jobPhotos").selectAll().where("id", "=", id).executeTakeFirst();
}

/** Answers nothing when the id is already taken. */
export function insertPhoto(trx, photo) {
  return trx
    .insertInto("jobPhotos")
    .values(photo)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function setPhotoMedia(trx, id, mediaUrl) {
  return trx.updateTable("jobPhotos").set({ mediaUrl }).where("id", "=", id).execute();
}

export function markPhotoReplaced(trx, id) {
  return trx.updateTable("jobPhotos").set({ discarded: "replaced" }).where("id", "=", id).execute();
}

/** Run at Loaded, so that it goes by the order of the taps and not by the phone's clock. */
export function discardEarlyDeliveryPhotos(trx, { jobId, assignmentIds }) {
  return trx
    .updateTable("jobPhotos")
    .set({ discarded: "beforeLoading" })
    .where((eb) => eb.and({ jobId, stage: "delivery", discarded: null }))
    .where("assignmentId", "in", assignmentIds)
    .execute();
}

/** `(db, jobId)`: all of a job's photos, oldest first. */
export const photosOfJob = readTogether("jobId", (db) =>
  db.selectFrom("jobPhotos").selectAll().orderBy("takenAt").orderBy("id"),
);

/** Oldest first, except that a replacement stands where the photo that it replaced did. */
export async function photosThatCount(db, { jobId, assignmentIds }) {
  const photos = (await photosOfJob(db, jobId)).filter((photo) => assignmentIds.includes(photo.assignmentId));
  const placeOf = (photo) => photos.findIndex(({ id }) => id === (photo.inPlaceOf ?? photo.id));
  return photos.filter((photo) => !photo.discarded).sort((a, b) => placeOf(a) - placeOf(b));
}
