import { sql } from "kysely";

import { skipLocked } from "../../db/locks.mjs";

const JOB_COLUMNS = [
  ...["id", "status", "assignedOperatorId", "assignmentId", "etaGiven", "etaTold", "etaLate"],
  ...["pickupLat", "pickupLng", "pickupRadiusMetres", "destLat", "destLng", "destRadiusMetres"],
].map((column) => `jobs.${column}`);

/**
 * A page of the jobs that have an operator, in order of operator. Each row has what an arrival time rests on,
 * both the job's and, if `updatedAt` is set, its truck's.
 */
export function jobsUnderWay(db, { afterOperatorId, limit }) {
  return db
    .selectFrom("jobs")
    .leftJoin("liveLocations as truck", (join) =>
      join
        .onRef("truck.operatorId", "=", "jobs.assignedOperatorId")
        .onRef("truck.assignmentId", "=", "jobs.assignmentId"),
    )
    .select(JOB_COLUMNS)
    .select(["truck.lat", "truck.lng", "truck.updatedAt", "truck.etaHeld"])
    .where("jobs.assignmentId", "is not", null)
    .where("jobs.assignedOperatorId", ">", afterOperatorId)
    .orderBy("jobs.assignedOperatorId")
    .limit(limit)
    .execute();
}

/** One statement, so that no position waits long for these rows. A locked one is left for the next run. */
export function saveHeldEtas(db, ranges) {
  const operatorIds = ranges.map(({ operatorId }) => operatorId);
  const trucks = db.selectFrom("liveLocations").select("operatorId").where("operatorId", "in", operatorIds);
  const cases = ranges.map(({ operatorId, etaHeld }) => sql`when ${operatorId} then ${etaHeld}`);
  return db
    .updateTable("liveLocations")
    .set({ etaHeld: sql`case operator_id ${sql.join(cases, sql` `)} end` })
    .where("operatorId", "in", skipLocked(trucks, db))
    .execute();
}
