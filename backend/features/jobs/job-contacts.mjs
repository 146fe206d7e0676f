import { writeToOwnJob } from "./assignments.mjs";
import { readJobAs } from "./operator-jobs.mjs";

/** Notes that the operator opened the dialler or the composer. */
export async function recordContact(context, { operator, jobId, key, contact }) {
  const write = { operator, jobId, key, action: "contact", at: contact.at };
  const detail = { kind: contact.kind, to: contact.to ?? "customer" };
  await writeToOwnJob(context, write, (change, { assignment, at }) => {
    change.record("contact", detail, { at, assignmentId: assignment.id });
  });
  return { job: await readJobAs(context, { operator, jobId }) };
}
