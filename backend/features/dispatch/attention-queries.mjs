import { quotesWaiting } from "./dispatch-queries.mjs";

export const LISTED_OF_A_KIND = 50;

/** The rows that have waited longest, each with `since`, and how many there are in all. */
async function longestWaiting(query, since, columns) {
  const rows = await query
    .select([...columns, `${since} as since`])
    .orderBy(since)
    .limit(LISTED_OF_A_KIND)
    .execute();
  if (rows.length < LISTED_OF_A_KIND) return { rows, count: rows.length };
  const { count } = await query.select((eb) => eb.fn.countAll().as("count")).executeTakeFirstOrThrow();
  return { rows, count };
}

const JOB = ["jobs.id as jobId", "jobs.reference", "jobs.make", "jobs.model", "jobs.liveLane"];
const OPERATOR = ["operators.id as operatorId", "operators.name as operatorName"];

function withJobAndOperator(db, table) {
  return db
    .selectFrom(table)
    .innerJoin("jobs", "jobs.id", `${table}.jobId`)
    .innerJoin("operators", "operators.id", `${table}.operatorId`);
}

export function expiredJobs(db) {
  return longestWaiting(db.selectFrom("jobs").where("status", "=", "expired"), "offerExpiresAt", [
    ...JOB,
    quotesWaiting,
  ]);
}

export function untakenLiveLaneJobs(db, openSince) {
  const untaken = db
    .selectFrom("jobs")
    .where("status", "=", "open")
    .where("liveLane", "=", 1)
    .where("statusSince", "<=", openSince);
  return longestWaiting(untaken, "statusSince", [...JOB, quotesWaiting]);
}

export function handedBackJobs(db) {
  const columns = [...JOB, "custodyOperatorId", "deliveryClaim"];
  return longestWaiting(db.selectFrom("jobs").where("status", "=", "handedBack"), "statusSince", columns);
}

/** Vehicles on a truck whose operator no longer runs the job, apart from those listed as handed back. */
export function heldVehicles(db) {
  const held = db
    .selectFrom("jobs")
    .innerJoin("assignments", "assignments.id", "jobs.custodyAssignmentId")
    .where("custodyOperatorId", "is not", null)
    .where("jobs.status", "not in", ["loaded", "handedBack"]);
  return longestWaiting(held, "assignments.endedAt", [...JOB, "jobs.status", "operatorId", "operatorName"]);
}

export function waitingQuotes(db) {
  const pending = withJobAndOperator(db, "quotes").where("quotes.status", "=", "pending");
  return longestWaiting(pending, "quotes.createdAt", ["quotes.id", "pricePence", ...JOB, ...OPERATOR]);
}

export function openReports(db) {
  const open = withJobAndOperator(db, "problemReports").where("resolvedAt", "is", null);
  return longestWaiting(open, "problemReports.createdAt", [
    "problemReports.id",
    "category",
    ...JOB,
    ...OPERATOR,
  ]);
}

export function assignmentsToReview(db, reason) {
  const flagged = withJobAndOperator(db, "assignments")
    .where("reviewSince", "is not", null)
    .where("reviewReason", "=", reason);
  return longestWaiting(flagged, "reviewSince", ["assignments.id", ...JOB, ...OPERATOR]);
}

export function jobsWithPendingPickup(db) {
  return db
    .selectFrom("jobs")
    .select([...JOB, "pickupLat", "pickupLng", "pendingPickup"])
    .where("pendingPickup", "is not", null)
    .execute();
}
