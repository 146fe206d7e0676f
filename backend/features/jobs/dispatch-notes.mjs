import { randomUUID } from "node:crypto";

import { NOTE_TEXTED_AFTER } from "@recovery/common/rules/job-steps";
import { HOUR } from "@recovery/common/rules/time-spans";

import { notFound } from "../../errors.mjs";
import { findOperator } from "../operators/operator-queries.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { fromFirm } from "../texts/text-wording.mjs";
import { writeToOwnJob } from "./assignments.mjs";
import { insertNote, notesOf, updateNote } from "./note-queries.mjs";
import { readJobAs } from "./operator-jobs.mjs";

const TEXT_WORTH_SENDING_FOR = 2 * HOUR;

function textUnlessReceived({ context, transaction, job }, { id, text }, toPhone) {
  return addToOutbox(context, transaction, {
    queue: `note-${id}`,
    kind: "note",
    toPhone,
    text: fromFirm(context.config, `Dispatch, about job ${job.reference}: ${text}`),
    holdMillis: NOTE_TEXTED_AFTER,
    lifetimeMillis: TEXT_WORTH_SENDING_FOR,
    trueWhile: { table: "dispatchNotes", where: { id, receivedAt: null, lapsedAt: null } },
  });
}

export async function sendNote(change, { assignmentId, operatorId, text, reportId }) {
  const { trx, job, actor, now } = change;
  const note = { id: randomUUID(), jobId: job.id, assignmentId, operatorId, text, reportId, at: now };
  const operator = await findOperator(trx, operatorId);
  const message = operator && (await textUnlessReceived(change, note, operator.mobile));
  await insertNote(trx, { ...note, sentBy: actor.name, messageId: message?.id });
  if (!job.hasNotes) change.set({ hasNotes: 1 });
  change.record("noteSent", { text }, { assignmentId });
}

/** The note has reached the phone, and with `acknowledged` the operator has also said "Got it". */
export async function markNote(context, { operator, jobId, key, noteId, acknowledged, at: tappedAt }) {
  const action = `${acknowledged ? "acknowledge" : "receive"} ${noteId}`;
  await writeToOwnJob(context, { operator, jobId, key, action, at: tappedAt }, async (change, tap) => {
    const note = (await notesOf(change.trx, change.job)).find(({ id }) => id === noteId);
    if (note?.operatorId !== operator.id) throw notFound();
    if (acknowledged ? note.acknowledgedAt : note.receivedAt) return;

    const at = tap.at > note.at ? tap.at : note.at;
    await updateNote(change.trx, noteId, {
      receivedAt: note.receivedAt ?? at,
      acknowledgedAt: acknowledged ? at : null,
    });
    if (acknowledged) change.record("noteAcknowledged", {}, { at, assignmentId: note.assignmentId });
    else change.touch();
  });
  return { job: await readJobAs(context, { operator, jobId }) };
}
