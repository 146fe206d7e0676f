import { readPage } from "./paging.mjs";

// A removed account keeps its row, without a password, since records of its work point to it.

export function findStaff(db, email) {
  return db
    .selectFrom("staff")
    .selectAll()
    .where("email", "=", email)
    .where("removedAt", "is", null)
    .executeTakeFirst();
}

export function allStaff(db) {
  return db.selectFrom("staff").select(["email", "removedAt"]).execute();
}

export function insertStaffIfNew(db, staff) {
  return db
    .insertInto("staff")
    .values(staff)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Changes the account that has every value in `match`, and answers it. */
export function updateStaff(trx, match, fields) {
  return trx
    .updateTable("staff")
    .set(fields)
    .where((eb) => eb.and(match))
    .returningAll()
    .executeTakeFirst();
}

export function insertStaffAction(db, action) {
  return db.insertInto("staffActions").values(action).execute();
}

export function staffActionsPage(db, { before }) {
  return readPage(db.selectFrom("staffActions").selectAll(), { time: "at", id: "id", before });
}
