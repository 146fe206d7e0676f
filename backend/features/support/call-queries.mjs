import { isPostgres } from "../../db/connection.mjs";
import { readPage } from "../../db/paging.mjs";

const UNCLOSED = ["open", "claimed"];
const UNCLAIMED = {
  status: "open",
  claimedById: null,
  claimedByEmail: null,
  claimedAt: null,
  onCallTextedAt: null,
};

function withCallerAndJob(db) {
  return db
    .selectFrom("supportCalls")
    .innerJoin("operators", "operators.id", "supportCalls.operatorId")
    .leftJoin("jobs", "jobs.id", "supportCalls.jobId")
    .selectAll("supportCalls")
    .select([
      "operators.name",
      "operators.mobile",
      "operators.truckPlate",
      "operators.status as operatorStatus",
    ])
    .select(["jobs.reference", "jobs.status as jobStatus", "jobs.make", "jobs.model"])
    .select(["jobs.pickupLat", "jobs.pickupLng", "jobs.assignedOperatorId"]);
}

export function findSupportCall(db, id) {
  return withCallerAndJob(db).where("supportCalls.id", "=", id).executeTakeFirst();
}

/** The one that isn't closed, or else the newest. */
export function findLatestCallback(db, operatorId) {
  return withCallerAndJob(db)
    .where("supportCalls.operatorId", "=", operatorId)
    .where("supportCalls.kind", "=", "callback")
    .orderBy((eb) => eb("supportCalls.status", "=", "closed"))
    .orderBy("supportCalls.receivedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

export function pageOfSupportCalls(db, { operatorId, status, kind, before }) {
  const statuses = status === "unclosed" ? UNCLOSED : [status];
  const query = withCallerAndJob(db)
    .$if(Boolean(operatorId), (calls) => calls.where("supportCalls.operatorId", "=", operatorId))
    .$if(Boolean(status), (calls) => calls.where("supportCalls.status", "in", statuses))
    .$if(Boolean(kind), (calls) => calls.where("supportCalls.kind", "=", kind));
  return readPage(query, { time: "supportCalls.receivedAt", id: "supportCalls.id", before });
}

/** False while the job's row is locked from outside, when a row that refers to it would have to wait. */
export async function canReferToJob(trx, jobId) {
  if (!isPostgres(trx)) return true;
  const job = trx.selectFrom("jobs").select("id").where("id", "=", jobId);
  return Boolean(await job.forKeyShare().skipLocked().executeTakeFirst());
}

function erasedJobs(db) {
  return db.selectFrom("jobs").select("jobs.id").where("jobs.erasedAt", "is not", null);
}

export async function isCustomerErased(db, jobId) {
  return Boolean(await erasedJobs(db).where("jobs.id", "=", jobId).executeTakeFirst());
}

/** Answers nothing when this is a call back and the operator already has one that isn't closed. */
export function insertSupportCall(trx, call) {
  return trx
    .insertInto("supportCalls")
    .values(call)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
}

/** A position from one job never passes to another, where it would mislead the desk and reveal the old pickup. */
export function updateUnclosedCallback(trx, operatorId, { job, position }) {
  const ifSameJob = (eb, column) => eb.case().when("jobId", "=", job.jobId).then(eb.ref(column)).end();
  const keptPosition = (eb) => job && { lat: ifSameJob(eb, "lat"), lng: ifSameJob(eb, "lng") };
  return trx
    .updateTable("supportCalls")
    .set((eb) => ({ operatorId, ...job, ...(position ?? keptPosition(eb)) }))
    .where("operatorId", "=", operatorId)
    .where("kind", "=", "callback")
    .where("status", "in", UNCLOSED)
    .returning("id")
    .executeTakeFirst();
}

/** Gives a position to the operator's unclosed calls since `madeAfter` that have none as new. */
export function placeUnclosedCalls(db, { operatorId, madeAfter, position }) {
  return db
    .updateTable("supportCalls")
    .set(position)
    .where("operatorId", "=", operatorId)
    .where("status", "in", UNCLOSED)
    .where("at", ">=", madeAfter)
    .where((eb) => eb.not(eb.exists(erasedJobs(db).whereRef("jobs.id", "=", "supportCalls.jobId"))))
    .where((eb) => eb.or([eb("lat", "is", null), eb("positionAt", "<", position.positionAt)]))
    .returning("id")
    .execute();
}

/** The one write that decides who owns a call. It answers nothing when the call is closed or another's. */
export function changeOwnOrOpenCall(db, { id, staff, status, outcome, note, now }) {
  const changesOf = (eb) => {
    if (status === "open") return UNCLAIMED;
    const claimedAt = eb.fn.coalesce("claimedAt", eb.val(now));
    const ending = status === "closed" && { closedAt: now, outcome };
    return { status, claimedById: staff.id, claimedByEmail: staff.email, claimedAt, ...ending };
  };
  return db
    .updateTable("supportCalls")
    .set((eb) => ({ ...changesOf(eb), note }))
    .where("id", "=", id)
    .where((eb) => eb.or([eb("status", "=", "open"), eb.and({ status: "claimed", claimedById: staff.id })]))
    .returning("id")
    .executeTakeFirst();
}

/**
 * Marks approved operators' unclaimed requests as texted and answers them, each to one process only.
 * One dated after `latest` has waited for an unknown time, since the clock has stepped back.
 */
export function takeCallbacksToEscalate(trx, { receivedBefore, latest, now }) {
  return trx
    .updateTable("supportCalls")
    .set({ onCallTextedAt: now })
    .where("status", "=", "open")
    .where("kind", "=", "callback")
    .where((eb) => eb.or([eb("receivedAt", "<=", receivedBefore), eb("receivedAt", ">", latest)]))
    .where("onCallTextedAt", "is", null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("operators")
          .select("operators.id")
          .whereRef("operators.id", "=", "supportCalls.operatorId")
          .where("operators.status", "=", "approved"),
      ),
    )
    .returning("id")
    .execute();
}

/** Brings times after `latest` back to `now`, on calls that aren't closed. */
export function redateFutureCalls(db, { latest, now }) {
  const columns = ["at", "receivedAt", "claimedAt"];
  const redated = (eb, column) => eb.case().when(column, ">", latest).then(now).else(eb.ref(column)).end();
  return db
    .updateTable("supportCalls")
    .set((eb) => Object.fromEntries(columns.map((column) => [column, redated(eb, column)])))
    .where("status", "in", UNCLOSED)
    .where((eb) => eb.or(columns.map((column) => eb(column, ">", latest))))
    .returning("id")
    .execute();
}

function closing(db, now) {
  return db.updateTable("supportCalls").set({ status: "closed", closedAt: now }).returning("id");
}

export function closeUnclaimedCalls(db, { receivedBefore, now }) {
  return closing(db, now)
    .where("status", "=", "open")
    .where("kind", "=", "call")
    .where("receivedAt", "<=", receivedBefore)
    .execute();
}

export function closeOperatorsCalls(trx, { operatorId, now }) {
  return closing(trx, now).where("operatorId", "=", operatorId).where("status", "in", UNCLOSED).execute();
}

export function releaseClaims(db, claimedBefore) {
  return db
    .updateTable("supportCalls")
    .set(UNCLAIMED)
    .where("status", "=", "claimed")
    .where("claimedAt", "<=", claimedBefore)
    .returning("id")
    .execute();
}

export function eraseCallPositions(db, receivedBefore) {
  return db
    .updateTable("supportCalls")
    .set({ lat: null, lng: null })
    .where("receivedAt", "<", receivedBefore)
    .where("lat", "is not", null)
    .execute();
}
