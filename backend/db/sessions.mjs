import { precompiled } from "./precompiled.mjs";

// The guard runs this on every request.
const operatorsWithSession = precompiled((db) =>
  db
    .selectFrom("sessions")
    .innerJoin("operators", "operators.id", "sessions.operatorId")
    .selectAll("operators")
    .where("tokenHash", "=", ""),
);

export async function findSessionOperator(db, tokenHash) {
  return (await operatorsWithSession(db, tokenHash))[0];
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
export async function deleteSessions(db, match) {
  const rows = await db
    .deleteFrom("sessions")
    .where((eb) => eb.and(match))
    .returning("tokenHash")
    .execute();
  return rows.map((row) => row.tokenHash);
}

export function deleteExpiredSessions(db, now) {
  return db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
}
