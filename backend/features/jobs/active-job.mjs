import { eventsOf } from "./event-queries.mjs";
import { photosOf } from "./photo-queries.mjs";
import { findActiveJob } from "./job-queries.mjs";
import { messagesOfJob } from "../texts/text-queries.mjs";
import { wholeJobView } from "./job-views.mjs";
import { isoNow } from "../../clock.mjs";

export async function readAssignmentRecords(db, assignment) {
  const [photos, events] = await Promise.all([photosOf(db, assignment), eventsOf(db, assignment)]);
  return { photos, events };
}

/** For the operator who has the job now, and nobody else. */
export async function readWholeJob(context, job) {
  const { db } = context;
  const [records, messages] = await Promise.all([
    readAssignmentRecords(db, { jobId: job.id, assignmentId: job.assignmentId }),
    messagesOfJob(db, job.id),
  ]);
  return wholeJobView(job, { ...records, messages, now: isoNow(context) });
}

export async function findActiveJobView(context, operatorId) {
  const job = await findActiveJob(context.db, operatorId);
  return job ? readWholeJob(context, job) : null;
}
