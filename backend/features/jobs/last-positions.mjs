import { sql } from "kysely";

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
