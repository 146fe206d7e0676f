import { milesToOffer } from "@recovery/common/rules/offers";

import { isoNow } from "../../clock.mjs";
import { notFound } from "../../errors.mjs";
import { isOnOffer, refuseUnlessOfferedTo } from "../offers/offer-rules.mjs";
import { offerView } from "../offers/offer-views.mjs";
import { noteJobSeen } from "../offers/unattended-jobs.mjs";
import { whereaboutsOf } from "../operators/operators.mjs";
import { messagesOfJob } from "../texts/text-queries.mjs";
import { assignmentsOn, pageOfEndedAssignments } from "./assignment-queries.mjs";
import { isWorkingOn, notTheirs } from "./assignments.mjs";
import { eventsOf } from "./event-queries.mjs";
import { findActiveJob, findJob } from "./job-queries.mjs";
import { historyDetailView, historyView, wholeJobView } from "./job-views.mjs";
import { photosOf } from "./photo-queries.mjs";

async function readAssignmentRecords(db, assignment) {
  const [photos, events] = await Promise.all([photosOf(db, assignment), eventsOf(db, assignment)]);
  return { photos, events };
}

/** For the operator who has the job now, and nobody else. */
async function readWholeJob(context, job) {
  const { db } = context;
  const [records, messages] = await Promise.all([
    readAssignmentRecords(db, { jobId: job.id, assignmentId: job.assignmentId }),
    messagesOfJob(db, job.id),
  ]);
  await noteJobSeen(context, job);
  return wholeJobView(job, { ...records, messages, now: isoNow(context) });
}

export async function findActiveJobView(context, operatorId) {
  const job = await findActiveJob(context.db, operatorId);
  return job ? readWholeJob(context, job) : null;
}

function readOffer(context, { operator, job, position }) {
  if (!operator.online) throw notTheirs(operator);
  refuseUnlessOfferedTo(operator, job, []);
  if (!isOnOffer(job, isoNow(context))) throw notFound();
  const from = position ?? whereaboutsOf(operator, context.now());
  const pickupMiles = milesToOffer(from, job);
  return { ...offerView(job), pickupMiles, status: job.status };
}

/** The operator's latest ended assignment on a job, or the one named. */
async function findPastAssignment({ db }, { operator, jobId, assignmentId }) {
  const assignments = await assignmentsOn(db, { jobId, operatorId: operator.id });
  const ended = assignments.find(({ id, endedAt }) => endedAt && (!assignmentId || id === assignmentId));
  return (
    ended && historyDetailView(ended, await readAssignmentRecords(db, { jobId, assignmentId: ended.id }))
  );
}

export async function readPastAssignment(context, { operator, jobId, assignmentId }) {
  const assignment = await findPastAssignment(context, { operator, jobId, assignmentId });
  if (!assignment) throw notFound();
  return assignment;
}

/** As much of a job as the operator may see now: the whole job, their history of it, or its offer. */
export async function readJobAs(context, { operator, jobId, position }) {
  const job = await findJob(context.db, jobId);
  if (job && isWorkingOn(operator, job)) return readWholeJob(context, job);
  return (
    (await findPastAssignment(context, { operator, jobId })) ??
    readOffer(context, { operator, job, position })
  );
}

export async function listHistory(context, { operator, before }) {
  const { rows, nextCursor } = await pageOfEndedAssignments(context.db, { operatorId: operator.id, before });
  return { jobs: rows.map(historyView), nextCursor };
}
