import { readTogether } from "../../db/read-together.mjs";

/** The caller holds the job's lock, which keeps the numbering free of races. */
export async function appendEvents(trx, jobId, events) {
  if (events.length === 0) return;
  const { last } = await trx
    .selectFrom("jobEvents")
    .select((eb) => eb.fn.max("id").as("last"))
    .where("jobId", "=", jobId)
    .executeTakeFirstOrThrow();
  const rows = events.map((event, index) => ({
    ...event,
    jobId,
    id: (last ?? 0) + index + 1,
    detail: JSON.stringify(event.detail),
  }));
  await trx.insertInto("jobEvents").values(rows).execute();
}

const eventsOfJob = readTogether("jobId", (db) =>
  db.selectFrom("jobEvents").selectAll().orderBy("at").orderBy("id"),
);

/** A job's events, oldest first; with `assignmentIds`, only those of these assignments. */
export async function eventsOf(db, { jobId, assignmentIds }) {
  return (await eventsOfJob(db, jobId))
    .filter((event) => !assignmentIds || assignmentIds.includes(event.assignmentId))
    .map((event) => ({ ...event, detail: JSON.parse(event.detail) }));
}
