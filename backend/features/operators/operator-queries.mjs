import { sql } from "kysely";

import { isPostgres } from "../../db/connection.mjs";
import { skipLocked, updateUnlocked } from "../../db/locks.mjs";
import { readPage } from "../../db/paging.mjs";

/** What `areaOf` and `isQuiet` read. */
export const WHEREABOUTS = [
  ...["homeLat", "homeLng", "lastLat", "lastLng", "lastPositionAt"],
  ...["areaLat", "areaLng", "areaAt", "lastSeenAt"],
];

export const NO_AREA = { areaLat: null, areaLng: null, areaAt: null };

const PRESENCE_TYPES = {
  lastSeenAt: "text",
  heardRevision: "bigint",
  muted: "integer",
  areaLat: "double precision",
  areaLng: "double precision",
  areaAt: "text",
};

function undeleted(db) {
  return db.selectFrom("operators").where("deletedAt", "is", null);
}

export function findOperator(db, id) {
  return undeleted(db).selectAll().where("id", "=", id).executeTakeFirst();
}

export function insertOperator(trx, operator) {
  return trx.insertInto("operators").values(operator).returningAll().executeTakeFirstOrThrow();
}

export function updateOperator(trx, id, fields) {
  return trx
    .updateTable("operators")
    .set(fields)
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirst();
}

/** Answers the row, and holds it until the transaction ends. A write is the one lock that both databases have. */
export function lockOperator(trx, id) {
  return updateOperator(trx, id, { online: sql.ref("online") });
}

/**
 * One statement for any number of `notes`, each an `id` with some of the presence fields. It passes over a row
 * that another transaction holds, rather than wait; the operator's next request says the same again.
 */
export function savePresence(trx, notes) {
  const json = JSON.stringify(notes);
  const rows = isPostgres(trx) ? sql`jsonb_array_elements(${json})` : sql`json_each(${json})`;
  const noted = (field) => sql`note.value ->> ${sql.lit(field)}`;
  const fields = Object.entries(PRESENCE_TYPES).map(([field, type]) => [
    field,
    sql`coalesce(cast(${noted(field)} as ${sql.raw(type)}), ${sql.ref(field)})`,
  ]);
  const named = undeleted(trx)
    .select("id")
    .where(sql`id = any(${notes.map(({ id }) => id)})`);
  return trx
    .updateTable("operators")
    .from(rows.as("note"))
    .set(Object.fromEntries(fields))
    .where("operators.id", "=", noted("id"))
    .where("deletedAt", "is", null)
    .$if(isPostgres(trx), (all) => all.where("operators.id", "in", skipLocked(named, trx)))
    .execute();
}

/** An area is kept only while it is recent and its operator is online. */
export function eraseAreas(db, before) {
  const stale = (all) =>
    all.where("areaAt", "is not", null).where((eb) => eb("areaAt", "<", before).or("online", "=", 0));
  return updateUnlocked(db, "operators", stale).set(NO_AREA).execute();
}

function containing(expression, text) {
  return sql`lower(${expression}) like ${`%${text.toLowerCase().replace(/[!%_]/g, "!$&")}%`} escape '!'`;
}

function matching({ text, plate, mobile }) {
  return (eb) =>
    eb.or([
      containing(sql.ref("name"), text),
      containing(sql.ref("email"), text),
      ...(plate ? [containing(sql`replace(truck_plate, ' ', '')`, plate)] : []),
      ...(mobile ? [containing(sql.ref("mobile"), mobile)] : []),
    ]);
}

export function operatorsPage(db, { status, online, search, before }) {
  const query = undeleted(db)
    .selectAll()
    .$if(Boolean(status), (found) => found.where("status", "=", status))
    .$if(online != null, (found) => found.where("online", "=", Number(online)))
    .$if(Boolean(search), (found) => found.where(matching(search)));
  return readPage(query, { time: "createdAt", id: "id", before });
}

/** Every approved operator's whereabouts and whether they are online, with `activeJobId` if they have a job. */
export function approvedOperators(db, search) {
  const activeJob = db
    .selectFrom("jobs")
    .select("jobs.id")
    .where("assignmentId", "is not", null)
    .whereRef("assignedOperatorId", "=", "operators.id");
  return undeleted(db)
    .select(["id", ...WHEREABOUTS, "online", activeJob.as("activeJobId")])
    .where("status", "=", "approved")
    .$if(Boolean(search), (found) => found.where(matching(search)))
    .orderBy("id")
    .execute();
}

export async function pastOperatorIdsOf(db, jobId) {
  const rows = await db.selectFrom("assignments").select("operatorId").where("jobId", "=", jobId).execute();
  return rows.map(({ operatorId }) => operatorId);
}

export function findOperators(db, ids) {
  return undeleted(db).selectAll().where("id", "in", ids).execute();
}

/** Those who have sent their documents and wait for a decision, longest first. */
export function pendingOperators(db) {
  return undeleted(db)
    .select((eb) => ["id", "name", eb.fn.coalesce("documentsRenewedAt", "statusChangedAt").as("since")])
    .where("status", "in", ["pending", "suspended"])
    .where((eb) => eb("status", "=", "pending").or("documentsRenewedAt", "is not", null))
    .where("documentsSubmitted", "=", 1)
    .orderBy("since")
    .execute();
}

/** Marks the documents of operators rejected before `instant` as no longer sent, and answers their ids. */
export async function withdrawRejectedDocuments(trx, instant) {
  const rejected = (all) =>
    all
      .where("status", "=", "rejected")
      .where("documentsSubmitted", "=", 1)
      .where("statusChangedAt", "<", instant);
  const rows = await updateUnlocked(trx, "operators", rejected)
    .set({ documentsSubmitted: 0 })
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}

export function setSilentOperatorsOffline(db, silentSince) {
  const silent = (all) => all.where("online", "=", 1).where("lastSeenAt", "<=", silentSince);
  return updateUnlocked(db, "operators", silent).set({ online: 0 }).returning("id").execute();
}
