import { readTogether } from "../../db/read-together.mjs";

const waitingIn = (query, queue) => query.where("lane", "=", queue).where("status", "=", "waiting");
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

/** Queues whose first waiting text may be tried now, longest due first. `isDue` is the same rule for one. */
export async function dueQueues(db, { now, stillToCome, limit }) {
  const heads = await db
    .selectFrom("messages")
    .select("lane")
    .where("status", "=", "waiting")
    .where((eb) => eb(eb.fn.coalesce("leasedUntil", "dueAt"), "<=", now).or("waitingSince", ">", stillToCome))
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
export function leaseMessage(db, { id, attempts }, changes) {
  return db
    .updateTable("messages")
    .set({ ...changes, attempts: attempts + 1 })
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

export function prolongHeldMessages(db, queue, { now, until }) {
  return waitingIn(db.updateTable("messages"), queue)
    .set({ dueAt: until })
    .where("attempts", "=", 0)
    .where("dueAt", ">", now)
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

export function markMessageDismissed(db, id, dismissedAt) {
  return db
    .updateTable("messages")
    .set({ dismissedAt })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

function laterUpdates(eb) {
  return eb
    .selectFrom("messages as later")
    .select("later.id")
    .whereRef("later.lane", "=", "messages.lane")
    .whereRef("later.position", ">", "messages.position")
    .where("later.overtakable", "=", 1);
}

/** Texts that failed, or have had `attempts` tries, and that nothing has since dealt with or replaced. */
export function failedTexts(db, { lastTriedAfter, attempts }) {
  return db
    .selectFrom("messages")
    .leftJoin("jobs", "jobs.id", "messages.jobId")
    .select(["messages.id", "messages.jobId", "messages.kind", "messages.toPhone", "messages.createdAt"])
    .select(["messages.text", "jobs.reference", "jobs.status as jobStatus"])
    .where("messages.status", "in", ["failed", "waiting"])
    .where("dueAt", ">", lastTriedAfter)
    .where((eb) => eb("messages.status", "=", "failed").or("attempts", ">=", attempts))
    .where("resentAt", "is", null)
    .where("dismissedAt", "is", null)
    .where((eb) => eb.or([eb("overtakable", "=", 0), eb.not(eb.exists(laterUpdates(eb)))]))
    .orderBy("messages.createdAt")
    .execute();
}

/** How many texts the gateway has not taken after `attempts` tries, or in time, and when they were tried. */
export function summariseUntaken(db, { lastTriedAfter, attempts }) {
  return db
    .selectFrom("messages")
    .select(({ fn }) => [
      fn.countAll().as("count"),
      fn.min("createdAt").as("since"),
      fn.max("waitingSince").as("lastTriedAt"),
    ])
    .where("status", "in", ["failed", "waiting"])
    .where("dueAt", ">", lastTriedAfter)
    .where("attempts", ">", 0)
    .where((eb) => eb("reason", "=", "gaveUp").or("attempts", ">=", attempts))
    .executeTakeFirstOrThrow();
}

export async function hasSentSince(db, { dueAfter, sentAfter }) {
  const sent = db.selectFrom("messages").select("id").where("status", "=", "sent");
  return Boolean(
    await sent.where("dueAt", ">", dueAfter).where("sentAt", ">", sentAfter).limit(1).executeTakeFirst(),
  );
}

export function deleteMessagesWithoutJob(db, createdBefore) {
  return db
    .deleteFrom("messages")
    .where("jobId", "is", null)
    .where("createdAt", "<", createdBefore)
    .execute();
}
