// An assignment is one operator's time on one job, from accepting it until it leaves them.
import { fieldsFor } from "@recovery/common/rules/job-fields";

import { readPage } from "../../db/paging.mjs";

const TRIP_COLUMNS = [
  "destLat",
  "destLng",
  "pickupApproxLat",
  "pickupApproxLng",
  "tripMiles",
  "tripStraightLine",
];
const HISTORY_JOB_COLUMNS = [...fieldsFor("history"), ...TRIP_COLUMNS].map((column) => `jobs.${column}`);

export function insertAssignment(trx, assignment) {
  return trx.insertInto("assignments").values(assignment).execute();
}

export function updateAssignment(trx, id, fields) {
  return trx.updateTable("assignments").set(fields).where("id", "=", id).execute();
}

export function findAssignment(db, id) {
  return db.selectFrom("assignments").selectAll().where("id", "=", id).executeTakeFirst();
}

/** Oldest first, each with its operator's present `mobile`. */
export function assignmentsOfJob(db, jobId) {
  return db
    .selectFrom("assignments")
    .innerJoin("operators", "operators.id", "assignments.operatorId")
    .selectAll("assignments")
    .select("operators.mobile")
    .where("jobId", "=", jobId)
    .orderBy("acceptedAt")
    .execute();
}

function withTheirJobs(db) {
  return db
    .selectFrom("assignments")
    .innerJoin("jobs", "jobs.id", "assignments.jobId")
    .selectAll("assignments")
    .select(HISTORY_JOB_COLUMNS);
}

/** The operator's assignments on a job, the current or latest first. */
export function assignmentsOn(db, { jobId, operatorId }) {
  return withTheirJobs(db)
    .where("assignments.jobId", "=", jobId)
    .where("assignments.operatorId", "=", operatorId)
    .orderBy((eb) => eb("assignments.endedAt", "is not", null))
    .orderBy("assignments.endedAt", "desc")
    .execute();
}

export function pageOfEndedAssignments(db, { operatorId, before }) {
  const query = withTheirJobs(db)
    .where("assignments.operatorId", "=", operatorId)
    .where("assignments.endedAt", "is not", null);
  return readPage(query, { time: "assignments.endedAt", id: "assignments.id", before });
}

export function markAssignmentsReviewed(trx, jobId) {
  return trx
    .updateTable("assignments")
    .set({ reviewReason: null, reviewSince: null })
    .where("jobId", "=", jobId)
    .execute();
}
