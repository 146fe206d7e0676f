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

const photosOfJob = readTogether("jobId", (db) =>
  db
    .selectFrom("jobPhotos")
    .innerJoin("operators", "operators.id", "jobPhotos.operatorId")
    .selectAll("jobPhotos")
    .select("operators.name as operatorName")
    .orderBy("takenAt")
    .orderBy("jobPhotos.id"),
);

/** A job's photos, oldest first; with `assignmentId`, only those of that assignment. */
export async function photosOf(db, { jobId, assignmentId }) {
  return (await photosOfJob(db, jobId)).filter(
    (photo) => !assignmentId || photo.assignmentId === assignmentId,
  );
}
