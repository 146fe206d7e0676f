import { sql } from "kysely";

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

// Where each operator last was, on a job or not. It is on their own row, which every request reads anyway.

export const NO_LAST_POSITION = { lastLat: null, lastLng: null, lastPositionAt: null };

const asReal = (number) => sql`cast(${number} as double precision)`;

/** One statement for the whole batch. An older fix never replaces a newer one. */
export function saveLastPositions(db, fixes) {
  const rows = fixes.map(
    ({ operatorId, lat, lng, updatedAt }) =>
      sql`(${operatorId}, ${asReal(lat)}, ${asReal(lng)}, ${updatedAt})`,
  );
  return sql`
    with fixes (operator_id, lat, lng, fixed_at) as (values ${sql.join(rows)})
    update operators set last_lat = lat, last_lng = lng, last_position_at = fixed_at
    from fixes
    where id = operator_id and deleted_at is null and coalesce(last_position_at, fixed_at) <= fixed_at
  `.execute(db);
}

export function eraseLastPositionsBefore(db, instant) {
  return db.updateTable("operators").set(NO_LAST_POSITION).where("lastPositionAt", "<", instant).execute();
}
