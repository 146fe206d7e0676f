import { readPage } from "../../db/paging.mjs";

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
  return db.selectFrom("staff").select(["id", "email", "createdAt", "removedAt"]).orderBy("email").execute();
}

/** Holds every current account until the transaction ends, so that removals take turns. Answers their ids. */
export async function lockCurrentStaff(trx) {
  const rows = await trx
    .updateTable("staff")
    .set({ removedAt: null })
    .where("removedAt", "is", null)
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}

/** Adds the account, or brings back a removed one. Answers nothing when the email is in use. */
export function upsertUnlessCurrent(trx, staff) {
  const { passwordHash, createdAt } = staff;
  return trx
    .insertInto("staff")
    .values(staff)
    .onConflict((conflict) =>
      conflict
        .column("email")
        .doUpdateSet({ passwordHash, createdAt, removedAt: null })
        .where("staff.removedAt", "is not", null),
    )
    .returning("id")
    .executeTakeFirst();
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
  return db
    .insertInto("staffActions")
    .values(action)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findStaffAction(db, id) {
  return db.selectFrom("staffActions").selectAll().where("id", "=", id).executeTakeFirst();
}

// A subject is a job, an account, or a row of one of these, which lead to a job and to an operator.
const ABOUT_AN_OPERATOR = ["quotes", "problemReports", "supportCalls"];
const ABOUT_A_JOB = [...ABOUT_AN_OPERATOR, "messages"];
const SUBJECT_ID = "staffActions.subjectId";

function ledTo(tables, column) {
  return (eb) => eb.fn.coalesce(...tables.map((table) => `${table}.${column}`), SUBJECT_ID);
}

/** Names are joined by primary key and never stored here, so a deleted operator's goes with their account. */
export function staffActionsPage(db, { before }) {
  const query = ABOUT_A_JOB.reduce(
    (joined, table) => joined.leftJoin(table, `${table}.id`, SUBJECT_ID),
    db.selectFrom("staffActions"),
  )
    .leftJoin("jobs", (join) => join.on("jobs.id", "=", ledTo(ABOUT_A_JOB, "jobId")))
    .leftJoin("operators", (join) => join.on("operators.id", "=", ledTo(ABOUT_AN_OPERATOR, "operatorId")))
    .leftJoin("staff", "staff.id", SUBJECT_ID)
    .selectAll("staffActions")
    .select("staff.email as subjectEmail")
    .select(["jobs.id as jobId", "jobs.reference", "operators.id as operatorId", "operators.name"]);
  return readPage(query, { time: "staffActions.at", id: "staffActions.id", before });
}
