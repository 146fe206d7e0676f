import { sql } from "kysely";

import { readPage } from "../../db/paging.mjs";

const ENTRY_COLUMNS = ["id", "jobId", "operatorId", "amountPence", "earnedAt"];
const PAY_LINE_COLUMNS = ["assignmentId", "reason", "addedBy"];

export function insertEarning(trx, earning) {
  return trx.insertInto("earnings").values(earning).execute();
}

export function insertPayLine(trx, line) {
  return trx.insertInto("payLines").values(line).execute();
}

/** Oldest first. */
export async function payLinesOfJobs(db, jobIds) {
  if (jobIds.length === 0) return [];
  return db
    .selectFrom("payLines")
    .selectAll()
    .where("jobId", "in", jobIds)
    .orderBy("earnedAt")
    .orderBy("id")
    .execute();
}

/** Jobs' own pay and pay lines together. The phone, the Pay page and its file all read this, so they agree. */
function entries(db, { operatorId, since, until }) {
  const blanks = PAY_LINE_COLUMNS.map((name) => sql`cast(null as text)`.as(name));
  const both = db
    .selectFrom("earnings")
    .select([...ENTRY_COLUMNS, ...blanks])
    .unionAll(db.selectFrom("payLines").select([...ENTRY_COLUMNS, ...PAY_LINE_COLUMNS]));
  return db
    .selectFrom(both.as("entries"))
    .$if(Boolean(operatorId), (query) => query.where("entries.operatorId", "=", operatorId))
    .$if(Boolean(since), (query) => query.where("entries.earnedAt", ">=", since))
    .$if(Boolean(until), (query) => query.where("entries.earnedAt", "<", until));
}

const totalPence = (eb) => eb.fn.sum("amountPence").as("totalPence");

export async function penceEarned(db, filters) {
  return (await entries(db, filters).select(totalPence).executeTakeFirstOrThrow()).totalPence ?? 0;
}

export function pageOfEarnings(db, { before, size, until, ...filters }) {
  // Given two upper bounds, SQLite would start each page from `until` and not from the cursor.
  const query = entries(db, { ...filters, until: before ? undefined : until })
    .innerJoin("jobs", "jobs.id", "entries.jobId")
    .selectAll("entries")
    .select(["reference", "make", "model", "destTown", "fixedAtRoadside"]);
  return readPage(query, { time: "entries.earnedAt", id: "entries.id", before, size });
}

/** A deleted operator may still be owed, so goes by the name and plate on their last job. */
function lastKnown(column, assignmentColumn) {
  return (eb) => {
    const onLastJob = eb
      .selectFrom("assignments")
      .select(`assignments.${assignmentColumn}`)
      .whereRef("assignments.operatorId", "=", "operators.id")
      .orderBy("endedAt", "desc")
      .limit(1);
    return eb
      .case()
      .when("deletedAt", "is", null)
      .then(eb.ref(`operators.${column}`))
      .else(onLastJob)
      .end()
      .as(column);
  };
}

const PAYEE = [
  "operators.id",
  "deletedAt",
  lastKnown("name", "operatorName"),
  lastKnown("truckPlate", "truckPlate"),
];

export async function findPayees(db, ids) {
  return ids.length === 0 ? [] : db.selectFrom("operators").select(PAYEE).where("id", "in", ids).execute();
}

export function totalsByPayee(db, period) {
  const totals = entries(db, period).select(["operatorId", totalPence]).groupBy("operatorId");
  return db
    .selectFrom(totals.as("totals"))
    .innerJoin("operators", "operators.id", "totals.operatorId")
    .select([...PAYEE, "totalPence"])
    .execute();
}
