import { FINISHED_STATUSES } from "@recovery/common/rules/job-steps";

import { readTogether } from "../../db/read-together.mjs";

const ATTEMPTS_BEFORE_ATTENTION = 6;

const waitingIn = (query, queue) => query.where("lane", "=", queue).where("status", "=", "waiting");
const isUnleased = (now) => (eb) => eb.or([eb("leasedUntil", "is", null), eb("leasedUntil", "<=", now)]);
const inOrder = (query) => query.orderBy("position").orderBy("id");

/** Adds a text at the back of its queue, whose name is stored as `lane`. */
export function insertMessage(db, { queue, ...message }) {
  const position = db
    .selectFrom("messages")
    .select((eb) => eb(eb.fn.coalesce(eb.fn.max("position"), eb.lit(0)), "+", eb.lit(1)).as("next"))
    .where("lane", "=", queue);
  return db
    .insertInto("messages")
    .values({ ...message, lane: queue, position })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findMessage(db, id) {
  return db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
}

/** `(db, jobId)`: the customer's texts, oldest first. */
export const messagesOfJob = readTogether("lane", (db) => inOrder(db.selectFrom("messages").selectAll()));

/** Queues whose first waiting text may be tried now, longest due first. */
export async function dueQueues(db, { now, limit }) {
  const heads = await db
    .selectFrom("messages")
    .select("lane")
    .where("status", "=", "waiting")
    .where("dueAt", "<=", now)
    .where(isUnleased(now))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("messages as earlier")
            .select("earlier.id")
            .whereRef("earlier.lane", "=", "messages.lane")
            .whereRef("earlier.position", "<", "messages.position")
            .where("earlier.status", "=", "waiting"),
        ),
      ),
    )
    .orderBy("dueAt")
    .limit(limit)
    .execute();
  return heads.map((head) => head.lane);
}

export function waitingMessages(db, queue) {
  return inOrder(waitingIn(db.selectFrom("messages").selectAll(), queue)).execute();
}

/** Of several processes that saw the same attempt due, one gets the row. */
export function leaseMessage(db, { id, attempts }, leasedUntil) {
  return db
    .updateTable("messages")
    .set({ leasedUntil, attempts: attempts + 1 })
    .where("id", "=", id)
    .where("status", "=", "waiting")
    .where("attempts", "=", attempts)
    .returningAll()
    .executeTakeFirst();
}

/** Holds whatever the status, since a text that was withdrawn in flight has still gone. */
export function markMessageSent(db, id, sentAt) {
  return db
    .updateTable("messages")
    .set({ status: "sent", reason: null, leasedUntil: null, sentAt })
    .where("id", "=", id)
    .execute();
}

/** Changes a waiting text, unless another attempt has begun since it was read. */
export function changeWaitingMessage(db, { id, attempts }, changes) {
  return db
    .updateTable("messages")
    .set({ ...changes, leasedUntil: null })
    .where("id", "=", id)
    .where("status", "=", "waiting")
    .where("attempts", "=", attempts)
    .execute();
}

export function withdrawMessagesToOtherNumbers(db, queue, toPhone) {
  return waitingIn(db.updateTable("messages"), queue)
    .set({ status: "notSent", reason: "numberChanged" })
    .where("toPhone", "<>", toPhone)
    .execute();
}

/** A new text of a kind takes the earlier ones of that kind off the attention list. */
export function markMessagesResent(db, { queue, kind }, resentAt) {
  return db
    .updateTable("messages")
    .set({ resentAt })
    .where("lane", "=", queue)
    .where("kind", "=", kind)
    .where("status", "=", "failed")
    .execute();
}

function laterUpdates(eb) {
  return eb
    .selectFrom("messages as later")
    .select("later.id")
    .whereRef("later.lane", "=", "messages.lane")
    .whereRef("later.position", ">", "messages.position")
    .where("later.overtakable", "=", 1);
}

/** Texts that failed, or keep failing, while the customer still needs them. */
export function failedTexts(db, lastTriedAfter) {
  return db
    .selectFrom("messages")
    .innerJoin("jobs", "jobs.id", "messages.jobId")
    .select(["messages.id", "messages.jobId", "messages.kind", "messages.createdAt", "jobs.reference"])
    .where("messages.status", "in", ["failed", "waiting"])
    .where("dueAt", ">", lastTriedAfter)
    .where((eb) => eb("messages.status", "=", "failed").or("attempts", ">=", ATTEMPTS_BEFORE_ATTENTION))
    .where("resentAt", "is", null)
    .where((eb) => eb.or([eb("overtakable", "=", 0), eb.not(eb.exists(laterUpdates(eb)))]))
    .where((eb) => eb("jobs.status", "not in", FINISHED_STATUSES).or("messages.kind", "=", "cancelled"))
    .orderBy("messages.createdAt")
    .execute();
}

export function deleteMessagesWithoutJob(db, createdBefore) {
  return db
    .deleteFrom("messages")
    .where("jobId", "is", null)
    .where("createdAt", "<", createdBefore)
    .execute();
}
