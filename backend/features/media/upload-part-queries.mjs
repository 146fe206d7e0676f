const partsOf = (db, operatorId) => db.selectFrom("uploadParts").where("operatorId", "=", operatorId);
const deletePartsOf = (trx, operatorId) => trx.deleteFrom("uploadParts").where("operatorId", "=", operatorId);

/** Each `{ uploadId, received }`, in bytes. */
export function unfinishedUploadsOf(db, operatorId) {
  return partsOf(db, operatorId)
    .select(({ fn }) => ["uploadId", fn.sum(fn("length", ["bytes"])).as("received")])
    .groupBy("uploadId")
    .execute();
}

export async function readParts(db, { operatorId, uploadId }) {
  const parts = partsOf(db, operatorId).where("uploadId", "=", uploadId);
  return (await parts.select("bytes").orderBy("firstByte").execute()).map(({ bytes }) => bytes);
}

export function insertPart(trx, part) {
  return trx.insertInto("uploadParts").values(part).execute();
}

export function deleteUpload(trx, { operatorId, uploadId }) {
  return deletePartsOf(trx, operatorId).where("uploadId", "=", uploadId).execute();
}

export function deleteOtherUploads(trx, { operatorId, uploadId }) {
  return deletePartsOf(trx, operatorId).where("uploadId", "!=", uploadId).execute();
}

export function deleteUnfinishedUploads(trx, operatorId) {
  return deletePartsOf(trx, operatorId).execute();
}

export function uploadsIdleSince(db, instant) {
  return db
    .selectFrom("uploadParts")
    .select(["operatorId", "uploadId"])
    .groupBy(["operatorId", "uploadId"])
    .having(({ fn }) => fn.max("receivedAt"), "<", instant)
    .execute();
}
