import { sql } from "kysely";

import { precompiled } from "../../db/precompiled.mjs";

const OFFER_COLUMNS = [
  "id",
  "reference",
  "type",
  "status",
  "make",
  "model",
  "condition",
  "passengers",
  "fuelLeak",
  "pickupLat",
  "pickupLng",
  "pickupApproxLat",
  "pickupApproxLng",
  "destLat",
  "destLng",
  "destTown",
  "tripMiles",
  "tripStraightLine",
  "earningsPence",
  "offerExpiresAt",
].map((column) => `jobs.${column}`);

/** The counter stays locked until the commit, so revisions become visible in order. */
export async function raiseOfferRevision(trx) {
  const { revision } = await trx
    .updateTable("offerCounter")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Jobs whose offer has changed since a revision, or with none every open job.
 * Each has `pastOperatorIds`: those who have had it before.
 */
export async function offersSince(db, revision) {
  const rows = await db
    .selectFrom("jobs")
    .leftJoin("assignments", "assignments.jobId", "jobs.id")
    .select([...OFFER_COLUMNS, "assignments.operatorId as pastOperatorId"])
    .where((eb) => (revision === null ? eb("jobs.status", "=", "open") : eb("offerRevision", ">", revision)))
    .execute();
  const jobs = new Map();
  for (const { pastOperatorId, ...job } of rows) {
    if (!jobs.has(job.id)) jobs.set(job.id, { ...job, pastOperatorIds: [] });
    if (pastOperatorId) jobs.get(job.id).pastOperatorIds.push(pastOperatorId);
  }
  return [...jobs.values()];
}

export function lapsedOffers(db, { now, limit }) {
  return db
    .selectFrom("jobs")
    .select("id")
    .where("status", "=", "open")
    .where("offerExpiresAt", "<=", now)
    .orderBy("offerExpiresAt")
    .limit(limit)
    .execute();
}

// The zeros and the empty id only hold places for the values given below.
const onDutyInBox = precompiled((db) =>
  db
    .selectFrom("operators")
    .select(["id", "homeLat", "homeLng"])
    .where("online", "=", sql.lit(1))
    .where("status", "=", sql.lit("approved"))
    .where((eb) => eb.between("homeLat", 0, 0).and(eb.between("homeLng", 0, 0)))
    .where(
      "id",
      "not in",
      db
        .selectFrom("assignments")
        .select("operatorId")
        .where("jobId", "=", "")
        .where("endedAt", "is not", null),
    ),
);

/** Online, approved operators whose home lies in a box, and who have not had the job before. */
export function operatorsOnDutyWithin(db, { south, north, west, east }, jobId) {
  return onDutyInBox(db, south, north, west, east, jobId);
}

/** Takes the operators who are still quiet and due a text, so that two processes never both text one. */
export function claimOfferTexts(db, operatorIds, { now, quietSince, textedBefore }) {
  return db
    .updateTable("operators")
    .set({ lastOfferTextAt: now })
    .where("id", "in", operatorIds)
    .where(isDueOfferText({ quietSince, textedBefore }))
    .returning(["id", "mobile"])
    .execute();
}

export function operatorsDueOfferText(db, { quietSince, textedBefore }) {
  return db
    .selectFrom("operators")
    .select("id")
    .where(isDueOfferText({ quietSince, textedBefore }))
    .execute();
}

function isDueOfferText({ quietSince, textedBefore }) {
  return (eb) =>
    eb.and([
      eb("online", "=", 1),
      eb("status", "=", "approved"),
      eb("lastSeenAt", "<=", quietSince),
      eb("lastOfferTextAt", "is", null).or("lastOfferTextAt", "<=", textedBefore),
    ]);
}
