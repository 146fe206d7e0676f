import { DOCUMENT_KINDS } from "@recovery/common/rules/accounts";

const MATCHES_OF_EACH_KIND = 5;
const MATCHED = ["operators.id", "status", "deletedAt", "deletedWhileSuspended"];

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

export function deleteDocuments(trx, operatorId, kinds = DOCUMENT_KINDS) {
  return trx
    .deleteFrom("verificationDocs")
    .where("operatorId", "=", operatorId)
    .where("kind", "in", kinds)
    .execute();
}

/** Descending, the statuses run suspended, rejected, pending, approved: the most telling first. */
function othersThan(db, id) {
  return db
    .selectFrom("operators")
    .select(MATCHED)
    .where("operators.id", "!=", id)
    .orderBy("status", "desc")
    .orderBy("operators.createdAt", "desc")
    .limit(MATCHES_OF_EACH_KIND);
}

/** `field` is "mobile" or "truckPlate". A deleted account holds neither. */
export function othersWithSame(db, operator, field) {
  return othersThan(db, operator.id).select("name").where(field, "=", operator[field]).execute();
}

/** Those who did jobs in this operator's truck, each with a name that stands on those jobs. */
export function pastDriversOf(db, { id, truckPlate }) {
  const nameOnJob = db
    .selectFrom("assignments")
    .select("operatorName")
    .where("assignments.truckPlate", "=", truckPlate)
    .whereRef("assignments.operatorId", "=", "operators.id")
    .limit(1);
  return othersThan(db, id)
    .select(nameOnJob.as("name"))
    .where((eb) => eb.exists(nameOnJob))
    .execute();
}
