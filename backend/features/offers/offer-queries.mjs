import { fieldsFor } from "@recovery/common/rules/job-fields";
import { sql } from "kysely";

import { skipLocked, waitingItsTurn } from "../../db/locks.mjs";
import { precompiled } from "../../db/precompiled.mjs";
import { WHEREABOUTS } from "../operators/operator-queries.mjs";

// Besides what an offer shows: what decides its range and trip, its terms, and its place in the cache.
const OFFER_COLUMNS = [
  ...fieldsFor("offer"),
  ...["pickupLat", "pickupLng", "destLat", "destLng", "tripMiles", "tripStraightLine"],
  ...["pastTerms", "offerRevision"],
].map((column) => `jobs.${column}`);

/**
 * The counter stays locked until the commit, so revisions become visible in order. It also keeps up with the
 * clock, so that a database restored to an earlier state never gives a revision a second meaning.
 */
export async function raiseOfferRevision(trx, now) {
  const { revision } = await waitingItsTurn(trx.updateTable("offerCounter"), trx)
    .set({ revision: sql`case when revision < ${now} then ${now} else revision + 1 end` })
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
}

export async function readOfferRevision(db) {
  return (await db.selectFrom("offerCounter").select("revision").executeTakeFirstOrThrow()).revision;
}

export function openOfferRevisions(db) {
  return db.selectFrom("jobs").select(["reference", "offerRevision"]).where("status", "=", "open").execute();
}

/** Open jobs from a revision on. Each has `pastOperatorIds`: those who have had it before. */
export async function openOffersFrom(db, revision) {
  const rows = await db
    .selectFrom("jobs")
    .leftJoin("assignments", "assignments.jobId", "jobs.id")
    .select([...OFFER_COLUMNS, "assignments.operatorId as pastOperatorId"])
    .where("jobs.status", "=", "open")
    .where("offerRevision", ">=", revision)
    .execute();
  const jobs = new Map();
  for (const { pastOperatorId, ...job } of rows) {
    if (!jobs.has(job.id)) jobs.set(job.id, { ...job, pastOperatorIds: [] });
    if (pastOperatorId) jobs.get(job.id).pastOperatorIds.push(pastOperatorId);
  }
  return [...jobs.values()];
}

export function lapsedOffers(db, { now, limit }) {
  const lapsed = db
    .selectFrom("jobs")
    .select("id")
    .where("status", "=", "open")
    .where("offerExpiresAt", "<=", now)
    .orderBy("offerExpiresAt")
    .limit(limit);
  return skipLocked(lapsed, db).execute();
}

function onDutyWithin(db, { south, north, west, east }, jobId) {
  const hadIt = db.selectFrom("assignments").select("operatorId").where("jobId", "=", jobId);
  return db
    .selectFrom("operators")
    .where("online", "=", sql.lit(1))
    .where("status", "=", sql.lit("approved"))
    .where((eb) => eb.between("homeLat", south, north).and(eb.between("homeLng", west, east)))
    .where("id", "not in", hadIt.where("endedAt", "is not", null));
}

// The zeros and the empty id only hold places for the values given below.
const homesInBox = precompiled((db) =>
  onDutyWithin(db, { south: 0, north: 0, west: 0, east: 0 }, "").select(["id", "homeLat", "homeLng"]),
);

/** Online, approved operators whose home lies in a box, and who have not had the job before. */
export function homesOnDutyWithin(db, { south, north, west, east }, jobId) {
  return homesInBox(db, south, north, west, east, jobId);
}

export function operatorsOnDutyWithin(db, box, jobId) {
  const working = db.selectFrom("assignments").select("operatorId").where("endedAt", "is", null);
  return onDutyWithin(db, box, jobId)
    .select((eb) => ["id", ...WHEREABOUTS, "muted", "heardRevision", eb("id", "in", working).as("busy")])
    .execute();
}

/** A time after `latest`, the longest that any text waits, shows that the clock has stepped back. */
export function jobsOwingOfferTexts(db, { now, latest, limit }) {
  const owing = db
    .selectFrom("jobs")
    .selectAll()
    .where("offerTextsDueAt", "is not", null)
    .where((eb) => eb("offerTextsDueAt", "<=", now).or("offerTextsDueAt", ">", latest))
    .orderBy("offerTextsDueAt")
    .limit(limit);
  return skipLocked(owing, db).execute();
}

/** Answers false if another process, or a change to the job, has moved them since `job` was read. */
export async function moveOfferTexts(trx, job, fields) {
  const { numUpdatedRows } = await trx
    .updateTable("jobs")
    .set(fields)
    .where("id", "=", job.id)
    .where("offerTextsDueAt", "=", job.offerTextsDueAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function markJobSeen(trx, { id, assignmentId }) {
  return trx
    .updateTable("jobs")
    .set({ unseenSince: null })
    .where((eb) => eb.and({ id, assignmentId }))
    .execute();
}

export function pendingQuotesOn(db, jobId) {
  return db
    .selectFrom("quotes")
    .select(["id", "terms"])
    .where("jobId", "=", jobId)
    .where("settledAt", "is", null)
    .execute();
}

export function updateQuotes(trx, match, fields) {
  return trx
    .updateTable("quotes")
    .set(fields)
    .where((eb) => eb.and(match))
    .returningAll()
    .execute();
}
