import { sql } from "kysely";

import { updateUnlocked } from "../../db/locks.mjs";
import { readTogether } from "../../db/read-together.mjs";
import { activeJobs } from "./job-queries.mjs";

const REPLACED = ["jobId", "assignmentId", "lat", "lng", "heading", "accuracy", "updatedAt"];

export function activeJobsOf(db, operatorIds) {
  return activeJobs(db)
    .select(["id", "version", "status", "assignmentId", "assignedOperatorId"])
    .where("assignedOperatorId", "in", operatorIds)
    .execute();
}

export function joinTrucks(query) {
  return query.leftJoin("liveLocations", (join) =>
    join
      .onRef("liveLocations.operatorId", "=", "jobs.assignedOperatorId")
      .onRef("liveLocations.assignmentId", "=", "jobs.assignmentId"),
  );
}

/** Null when that phone has signed out, or belongs to another operator. */
function withSharingSession(query, operatorColumn) {
  return query
    .leftJoin("sessions", (join) =>
      join
        .onRef("sessions.tokenHash", "=", "jobs.sharingSession")
        .onRef("sessions.operatorId", "=", operatorColumn),
    )
    .select("sessions.tokenHash as sharingSession");
}

/** Each with the time and accuracy of its truck's stored position. */
export function activeJobsWithTrucks(db, operatorIds) {
  return withSharingSession(joinTrucks(activeJobs(db)), "jobs.assignedOperatorId")
    .select(["jobs.id", "jobs.version", "jobs.status", "jobs.assignmentId", "jobs.assignedOperatorId"])
    .select(["liveLocations.updatedAt", "liveLocations.accuracy"])
    .where("jobs.assignedOperatorId", "in", operatorIds)
    .execute();
}

function hasHadAnotherJob(eb) {
  const later = eb
    .selectFrom("assignments as later")
    .select("later.id")
    .whereRef("later.operatorId", "=", "assignments.operatorId")
    .whereRef("later.acceptedAt", ">", "assignments.acceptedAt");
  return eb.exists(later).as("hasHadAnotherJob");
}

/** The jobs that these operators no longer run, but whose vehicles they have. */
export function heldVehiclesOf(db, operatorIds) {
  const held = db.selectFrom("jobs").innerJoin("assignments", "assignments.id", "jobs.custodyAssignmentId");
  return withSharingSession(held, "jobs.custodyOperatorId")
    .select(["jobs.id", "custodyOperatorId", "custodyAssignmentId", "strandedTruck", "assignments.loadedAt"])
    .select(hasHadAnotherJob)
    .where("custodyOperatorId", "is not", null)
    .where("custodyOperatorId", "in", operatorIds)
    .where("assignments.endedAt", "is not", null)
    .execute();
}

/** Like any position, it leaves the job's version alone. */
export function saveVehiclePlace(trx, { id, custodyAssignmentId }, fields) {
  return trx
    .updateTable("jobs")
    .set(fields)
    .where((eb) => eb.and({ id, custodyAssignmentId }))
    .execute();
}

/** One row for each operator. Another process may have stored a newer fix since the caller looked. */
export function saveLocations(db, now, locations) {
  return db
    .insertInto("liveLocations")
    .values(locations)
    .onConflict((conflict) =>
      conflict
        .column("operatorId")
        .doUpdateSet((eb) => Object.fromEntries(REPLACED.map((name) => [name, eb.ref(`excluded.${name}`)])))
        .where((eb) =>
          eb.or([
            eb("liveLocations.updatedAt", "<=", eb.ref("excluded.updatedAt")),
            eb("liveLocations.updatedAt", ">", now),
            eb("liveLocations.assignmentId", "<>", eb.ref("excluded.assignmentId")),
          ]),
        ),
    )
    .execute();
}

const locationsOfOperator = readTogether("operatorId", (db) => db.selectFrom("liveLocations").selectAll());

/** The last position sent during the job's current assignment. */
export async function findTruckOf(db, { assignedOperatorId, assignmentId }) {
  if (!assignmentId) return undefined;
  return (await locationsOfOperator(db, assignedOperatorId)).find((row) => row.assignmentId === assignmentId);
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

/** One statement for the whole batch. An older fix replaces only one dated by a clock that was ahead. */
export function saveLastPositions(db, now, fixes) {
  const rows = fixes.map(
    ({ operatorId, lat, lng, updatedAt }) =>
      sql`(${operatorId}, ${asReal(lat)}, ${asReal(lng)}, ${updatedAt})`,
  );
  return sql`
    with fixes (operator_id, lat, lng, fixed_at) as (values ${sql.join(rows)})
    update operators set last_lat = lat, last_lng = lng, last_position_at = fixed_at
    from fixes
    where id = operator_id and deleted_at is null
      and (coalesce(last_position_at, fixed_at) <= fixed_at or last_position_at > ${now})
  `.execute(db);
}

export function eraseLastPositionsBefore(db, instant) {
  const stale = (all) => all.where("lastPositionAt", "<", instant);
  return updateUnlocked(db, "operators", stale).set(NO_LAST_POSITION).execute();
}
