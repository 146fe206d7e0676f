import { skipLocked } from "../../db/locks.mjs";
import { readPage } from "../../db/paging.mjs";

function quotes(db) {
  return db
    .selectFrom("quotes")
    .innerJoin("jobs", "jobs.id", "quotes.jobId")
    .innerJoin("operators", "operators.id", "quotes.operatorId")
    .leftJoin("assignments as current", (join) =>
      join.onRef("current.operatorId", "=", "quotes.operatorId").on("current.endedAt", "is", null),
    )
    .selectAll("quotes")
    .select(["jobs.reference", "jobs.make", "jobs.model", "jobs.destTown", "current.jobId as activeJobId"])
    .select(["operators.name as operatorName", "operators.truckType", "operators.truckPlate"]);
}

/** Answers nothing when the operator already has a quote pending on the job. */
export function insertQuote(trx, quote) {
  return trx
    .insertInto("quotes")
    .values(quote)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findQuote(db, id) {
  return quotes(db).where("quotes.id", "=", id).executeTakeFirst();
}

export function quotesOf(db, jobId) {
  return quotes(db).where("quotes.jobId", "=", jobId).orderBy("quotes.createdAt").execute();
}

export function pageOfQuotes(db, { operatorId, status, before }) {
  const query = quotes(db)
    .$if(Boolean(operatorId), (all) => all.where("quotes.operatorId", "=", operatorId))
    .$if(Boolean(status), (all) => all.where("quotes.status", "=", status));
  return readPage(query, { time: "quotes.createdAt", id: "quotes.id", before });
}

export function lapsedQuotes(db, { now, sentBefore, limit }) {
  const lapsed = db
    .selectFrom("quotes")
    .select("id")
    .where("status", "=", "pending")
    .where((eb) =>
      eb("arriveAt", "<=", now).or(eb("arriveAt", "is", null).and("createdAt", "<=", sentBefore)),
    )
    .limit(limit);
  return skipLocked(lapsed, db).execute();
}
