export function documentsOf(db, operatorId) {
  return db.selectFrom("verificationDocs").selectAll().where("operatorId", "=", operatorId).execute();
}

export function insertDocuments(trx, documents) {
  return trx.insertInto("verificationDocs").values(documents).execute();
}

export function deleteDocuments(trx, operatorId) {
  return trx.deleteFrom("verificationDocs").where("operatorId", "=", operatorId).execute();
}
