import { readTogether } from "../../db/read-together.mjs";

const notesOfJob = readTogether("jobId", (db) =>
  db
    .selectFrom("dispatchNotes")
    .selectAll()
    .select((eb) =>
      eb.selectFrom("messages").select("status").whereRef("messages.id", "=", "messageId").as("textStatus"),
    )
    .orderBy("at"),
);

/** Oldest first. Most jobs have none, and their polls are spared the query. */
export async function notesOf(db, job) {
  return job.hasNotes ? notesOfJob(db, job.id) : [];
}

export function insertNote(trx, note) {
  return trx.insertInto("dispatchNotes").values(note).execute();
}

export function updateNote(trx, id, fields) {
  return trx.updateTable("dispatchNotes").set(fields).where("id", "=", id).execute();
}

/** A lapsed note is no longer texted. */
export function lapseNotes(trx, { jobId, assignmentId, lapsedAt }) {
  const notes = trx.updateTable("dispatchNotes").set({ lapsedAt });
  return notes.where((eb) => eb.and({ jobId, assignmentId })).execute();
}
