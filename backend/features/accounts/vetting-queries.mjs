/** A second change to a field keeps the value that dispatch last checked, and going back to it clears the flag. */
export async function flagProfileChange(trx, change) {
  await trx
    .insertInto("profileChanges")
    .values(change)
    .onConflict((conflict) =>
      conflict.columns(["operatorId", "field"]).doUpdateSet({ toValue: change.toValue }),
    )
    .execute();
  await trx
    .deleteFrom("profileChanges")
    .where("operatorId", "=", change.operatorId)
    .whereRef("fromValue", "=", "toValue")
    .execute();
}

export function profileChangesOf(db, operatorIds) {
  return db
    .selectFrom("profileChanges")
    .selectAll()
    .where("operatorId", "in", operatorIds)
    .orderBy("at")
    .orderBy("field")
    .execute();
}

export function uncheckedProfileChanges(db) {
  return db
    .selectFrom("profileChanges")
    .innerJoin("operators", "operators.id", "profileChanges.operatorId")
    .selectAll("profileChanges")
    .select("operators.name")
    .orderBy("at")
    .execute();
}

export function clearProfileChanges(trx, operatorId) {
  return trx.deleteFrom("profileChanges").where("operatorId", "=", operatorId).execute();
}

export function documentsOf(db, operatorId) {
  return db.selectFrom("verificationDocs").selectAll().where("operatorId", "=", operatorId).execute();
}

export function insertDocuments(trx, documents) {
  return trx.insertInto("verificationDocs").values(documents).execute();
}

export function deleteDocuments(trx, operatorId) {
  return trx.deleteFrom("verificationDocs").where("operatorId", "=", operatorId).execute();
}
