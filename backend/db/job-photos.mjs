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

/** A job's photos, oldest first; with `assignmentId`, only those of that assignment. */
export function photosOf(db, { jobId, assignmentId }) {
  return db
    .selectFrom("jobPhotos")
    .innerJoin("operators", "operators.id", "jobPhotos.operatorId")
    .selectAll("jobPhotos")
    .select("operators.name as operatorName")
    .where("jobId", "=", jobId)
    .$if(Boolean(assignmentId), (query) => query.where("assignmentId", "=", assignmentId))
    .orderBy("takenAt")
    .orderBy("jobPhotos.id")
    .execute();
}
