import { activeJobs } from "./job-queries.mjs";

const REPLACED = ["jobId", "assignmentId", "lat", "lng", "heading", "updatedAt"];

export function activeJobsOf(db, operatorIds) {
  return activeJobs(db)
    .select(["id", "version", "status", "assignmentId", "assignedOperatorId"])
    .where("assignedOperatorId", "in", operatorIds)
    .execute();
}

/** Keeps one row for each operator, and answers the rows that were not older than the one stored. */
export function saveLocations(db, locations) {
  return db
    .insertInto("liveLocations")
    .values(locations)
    .onConflict((conflict) =>
      conflict
        .column("operatorId")
        .doUpdateSet((eb) => Object.fromEntries(REPLACED.map((name) => [name, eb.ref(`excluded.${name}`)])))
        .where((eb) =>
          eb("liveLocations.updatedAt", "<=", eb.ref("excluded.updatedAt")).or(
            "liveLocations.assignmentId",
            "<>",
            eb.ref("excluded.assignmentId"),
          ),
        ),
    )
    .returningAll()
    .execute();
}

/** The last position sent during the job's current assignment. */
export async function findTruckOf(db, { assignedOperatorId, assignmentId }) {
  if (!assignmentId) return undefined;
  return db
    .selectFrom("liveLocations")
    .selectAll()
    .where("operatorId", "=", assignedOperatorId)
    .where("assignmentId", "=", assignmentId)
    .executeTakeFirst();
}

export function deleteLocationsBefore(db, instant) {
  return db.deleteFrom("liveLocations").where("updatedAt", "<", instant).execute();
}

export function deleteLocationOf(db, operatorId) {
  return db.deleteFrom("liveLocations").where("operatorId", "=", operatorId).execute();
}

/** A position whose write was held up can land after its account was deleted. */
export function deleteLocationsOfDeletedOperators(db) {
  const deleted = db.selectFrom("operators").select("id").where("deletedAt", "is not", null);
  return db.deleteFrom("liveLocations").where("operatorId", "in", deleted).execute();
}
