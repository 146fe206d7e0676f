// Locks are always taken in one order: the operator, then the job, then the offer counter.
import { readTogether } from "../../db/read-together.mjs";

export { findJob, lockJob } from "../../db/job-rows.mjs";

export function findJobByTrackingToken(db, token) {
  return db.selectFrom("jobs").selectAll().where("trackingToken", "=", token).executeTakeFirst();
}

export function activeJobs(db) {
  return db.selectFrom("jobs").where("jobs.assignmentId", "is not", null);
}

const activeJobRows = readTogether("assignedOperatorId", (db) => activeJobs(db).selectAll());

export async function findActiveJob(db, operatorId) {
  return (await activeJobRows(db, operatorId))[0];
}

const jobsInCustody = readTogether("custodyOperatorId", (db) =>
  db.selectFrom("jobs").selectAll().where("custodyOperatorId", "is not", null),
);

/** The jobs whose vehicles are on an operator's truck, running or not, oldest first. */
export async function vehiclesHeldBy(db, operatorId) {
  return (await jobsInCustody(db, operatorId)).toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** Answers nothing when the reference is already taken. */
export function insertJob(trx, job) {
  return trx
    .insertInto("jobs")
    .values(job)
    .onConflict((conflict) => conflict.column("reference").doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** The one write that decides who gets an offer. It answers the job to the winner alone. */
export function claimOffer(trx, { jobId, operatorId, assignmentId, now }) {
  return trx
    .updateTable("jobs")
    .set({ status: "accepted", assignedOperatorId: operatorId, assignmentId })
    .where("id", "=", jobId)
    .where("status", "=", "open")
    .where("offerExpiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();
}

export function updateJob(trx, id, fields) {
  return trx.updateTable("jobs").set(fields).where("id", "=", id).execute();
}

export function jobsEndedBetween(db, from, to) {
  return db.selectFrom("jobs").select("id").where("endedAt", ">", from).where("endedAt", "<=", to).execute();
}
