import { readTogether } from "../db/read-together.mjs";

// The guard runs this on every request. Most are polls for offers, so the offer counter comes along.
const operatorsWithSession = readTogether("tokenHash", (db) =>
  db
    .selectFrom("sessions")
    .innerJoin("operators", "operators.id", "sessions.operatorId")
    .selectAll("operators")
    .select([
      "tokenHash",
      "usedAt as sessionUsedAt",
      db.selectFrom("offerCounter").select("revision").as("offerRevision"),
    ]),
);

/** `{tokenHash, operator, offerRevision}`, or nothing. */
export async function findOperatorSession(db, tokenHash) {
  const [operator] = await operatorsWithSession(db, tokenHash);
  return operator && { tokenHash, operator, offerRevision: operator.offerRevision };
}

function unexpired(now) {
  return (eb) => eb.or([eb("expiresAt", "is", null), eb("expiresAt", ">", now)]);
}

export function findSessionStaff(db, tokenHash, now) {
  return db
    .selectFrom("sessions")
    .innerJoin("staff", "staff.id", "sessions.staffId")
    .select(["staff.id", "staff.email"])
    .where("tokenHash", "=", tokenHash)
    .where(unexpired(now))
    .executeTakeFirst();
}

/** Those of the given sessions that still stand. */
export async function standingSessions(db, tokenHashes, now) {
  const rows = await db
    .selectFrom("sessions")
    .select("tokenHash")
    .where("tokenHash", "in", tokenHashes)
    .where(unexpired(now))
    .execute();
  return rows.map((row) => row.tokenHash);
}

export function insertSession(db, session) {
  return db.insertInto("sessions").values(session).execute();
}

/** `match` is `{tokenHash}`, `{operatorId}` or `{staffId}`. Answers the hashes of those that it ended. */
export async function deleteSessions(db, { except = "", ...match }) {
  const rows = await db
    .deleteFrom("sessions")
    .where((eb) => eb.and(match))
    .where("tokenHash", "!=", except)
    .returning("tokenHash")
    .execute();
  return rows.map((row) => row.tokenHash);
}

export function deleteExpiredSessions(db, now) {
  return db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
}

export function setSessionUsed(db, tokenHash, usedAt) {
  return db.updateTable("sessions").set({ usedAt }).where("tokenHash", "=", tokenHash).execute();
}

export function findSessionUsedSince(db, operatorId, instant) {
  return db
    .selectFrom("sessions")
    .select("tokenHash")
    .where("operatorId", "=", operatorId)
    .where("usedAt", ">", instant)
    .executeTakeFirst();
}

export function insertKnownDevice(db, device) {
  return db
    .insertInto("knownDevices")
    .values(device)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findKnownDevice(db, device) {
  return db
    .selectFrom("knownDevices")
    .selectAll()
    .where((eb) => eb.and(device))
    .executeTakeFirst();
}

export function deleteKnownDevices(db, ownerId) {
  return db.deleteFrom("knownDevices").where("ownerId", "=", ownerId).execute();
}

export function findReceipt(db, receipt) {
  return db
    .selectFrom("idempotencyKeys")
    .select("key")
    .where((eb) => eb.and(receipt))
    .executeTakeFirst();
}
