export function findMedia(db, url) {
  return db.selectFrom("media").selectAll().where("url", "=", url).executeTakeFirst();
}

export async function ownsMedia(db, operatorId, url) {
  return (await findMedia(db, url))?.operatorId === operatorId;
}

export function insertMedia(db, media) {
  return db
    .insertInto("media")
    .values(media)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function deleteMedia(db, url) {
  return db.deleteFrom("media").where("url", "=", url).execute();
}

function usedBy(table) {
  return (eb) => eb.exists(eb.selectFrom(table).select("mediaUrl").whereRef("mediaUrl", "=", "media.url"));
}

export function markJobEvidence(db, createdBefore) {
  return db
    .updateTable("media")
    .set({ evidence: 1 })
    .where("evidence", "=", 0)
    .where("createdAt", "<", createdBefore)
    .where(usedBy("jobPhotos"))
    .execute();
}

function unusedMedia(db) {
  return db
    .selectFrom("media")
    .select("url")
    .where("evidence", "=", 0)
    .where((eb) => eb.not(usedBy("jobPhotos")(eb)))
    .where((eb) => eb.not(usedBy("verificationDocs")(eb)));
}

/** Photos that are neither on a job nor a current document. */
export function unusedMediaBefore(db, instant) {
  return unusedMedia(db).where("createdAt", "<", instant).execute();
}

export function unusedMediaOf(db, operatorId) {
  return unusedMedia(db).where("operatorId", "=", operatorId).execute();
}

export function unusedMediaOfDeletedAccounts(db) {
  const deleted = db.selectFrom("operators").select("id").where("deletedAt", "is not", null);
  return unusedMedia(db).where("operatorId", "in", deleted).execute();
}
