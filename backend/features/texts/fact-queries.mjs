// What texts are about. They read it for themselves, since the features that own it are the ones that text.

/** The job's `operator`, and their `truck` if it has sent a position on this assignment. */
export async function findCrew(db, { assignedOperatorId, assignmentId }) {
  if (!assignmentId) return {};
  const { name, truckPlate, ...truck } = await db
    .selectFrom("operators")
    .leftJoin("liveLocations as truck", (join) =>
      join.onRef("truck.operatorId", "=", "operators.id").on("truck.assignmentId", "=", assignmentId),
    )
    .select(["name", "truckPlate", "truck.lat", "truck.lng", "truck.updatedAt", "truck.etaHeld"])
    .where("operators.id", "=", assignedOperatorId)
    .executeTakeFirstOrThrow();
  return { operator: { name, truckPlate }, truck: truck.updatedAt ? truck : null };
}

export function saveEtaTold(db, jobId, told) {
  return db
    .updateTable("jobs")
    .set({ etaTold: JSON.stringify(told) })
    .where("id", "=", jobId)
    .execute();
}

/** `where` maps each column to a value, a list of values or null. */
export async function hasRow(db, { table, where }) {
  const operatorFor = (value) => (value === null ? "is" : Array.isArray(value) ? "in" : "=");
  const row = await db
    .selectFrom(table)
    .select((eb) => eb.lit(1).as("found"))
    .where((eb) =>
      eb.and(Object.entries(where).map(([column, value]) => eb(column, operatorFor(value), value))),
    )
    .limit(1)
    .executeTakeFirst();
  return Boolean(row);
}
