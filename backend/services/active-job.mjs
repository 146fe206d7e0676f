import { eventsOf } from "../db/job-events.mjs";
import { photosOf } from "../db/job-photos.mjs";
import { findActiveJob } from "../db/jobs.mjs";
import { messagesOfJob } from "../db/messages.mjs";
import { wholeJobView } from "../views/operator-job.mjs";
import { isoNow } from "./clock.mjs";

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
