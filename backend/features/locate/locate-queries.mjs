export function insertLocateLink(db, link) {
  return db.insertInto("locateLinks").values(link).execute();
}

/** `key` is `{ id }` or `{ tokenDigest }`. */
export function findLiveLink(db, key, now) {
  return db
    .selectFrom("locateLinks")
    .selectAll()
    .where((eb) => eb.and(key))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
}

/** A good fix gives way only to another. */
export function recordAnswer(db, id, answer) {
  return db
    .updateTable("locateLinks")
    .set(answer)
    .where("id", "=", id)
    .$if(answer.state !== "found", (query) => query.where("state", "<>", "found"))
    .execute();
}

export function deleteLapsedLinks(db, now) {
  return db.deleteFrom("locateLinks").where("expiresAt", "<=", now).execute();
}
