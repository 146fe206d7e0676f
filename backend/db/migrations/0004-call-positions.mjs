import { sql } from "kysely";

/** So that the hourly erasing of old positions doesn't read every call ever made. */
export function up(db) {
  return db.schema
    .createIndex("supportCallsWithPosition")
    .on("supportCalls")
    .column("receivedAt")
    .where(sql.ref("lat"), "is not", null)
    .execute();
}
