import { milesToOffer } from "@recovery/common/rules/offers";

import { isoNow } from "../../clock.mjs";
import { notFound } from "../../errors.mjs";
import { isOnOffer, refuseUnlessOfferedTo } from "../offers/offer-rules.mjs";
import { offerView } from "../offers/offer-views.mjs";
import { noteJobSeen } from "../offers/unattended-jobs.mjs";
import { whereaboutsOf } from "../operators/operators.mjs";
import { withPayLines } from "../pay/earnings.mjs";
import { messagesOfJob } from "../texts/text-queries.mjs";
import {
  assignmentsOfJob,
  assignmentsOn,
  findAssignment,
  pageOfEndedAssignments,
} from "./assignment-queries.mjs";
import { assignmentIdsOf, isWorkingOn, notTheirs } from "./assignments.mjs";
import { heldVehicleView } from "./custody-views.mjs";
import { isHeldOffJob } from "./custody.mjs";
import { eventsOf } from "./event-queries.mjs";
import { findActiveJob, findJob, vehiclesHeldBy } from "./job-queries.mjs";
import { historyDetailView, historyView, wholeJobView } from "./job-views.mjs";
import { notesOf } from "./note-queries.mjs";
import { photosThatCount } from "./photo-queries.mjs";
import { findTruckOf } from "./position-queries.mjs";

async function readAssignmentRecords(db, { jobId, ...assignment }) {
  const scope = { jobId, assignmentIds: assignmentIdsOf(assignment) };
  const [photos, events] = await Promise.all([photosThatCount(db, scope), eventsOf(db, scope)]);
  return { photos, events };
}

/** For the operator who has the job now, and nobody else. */
async function readWholeJob(context, job) {
  const { db } = context;
  const [records, messages, truck, notes, holder] = await Promise.all([
    readAssignmentRecords(db, { jobId: job.id, assignmentId: job.assignmentId, resumes: job.resumes }),
    messagesOfJob(db, job.id),
    findTruckOf(db, job),
    notesOf(db, job).then((all) => all.filter((note) => note.operatorId === job.assignedOperatorId)),
    isHeldOffJob(job) ? findAssignment(db, job.custodyAssignmentId) : null,
  ]);
  await noteJobSeen(context, job);
  return wholeJobView(job, { ...records, messages, truck, notes, holder, now: isoNow(context) });
}

export async function findActiveJobView(context, operatorId) {
  const job = await findActiveJob(context.db, operatorId);
  return job ? readWholeJob(context, job) : null;
}

/** The vehicles on an operator's truck from jobs that they no longer run. */
export async function readHeldVehicles({ db }, operatorId) {
  const jobs = (await vehiclesHeldBy(db, operatorId)).filter(isHeldOffJob);
  return Promise.all(
    jobs.map(async (job) =>
      heldVehicleView(job, {
        assignments: await assignmentsOfJob(db, job.id),
        notes: await notesOf(db, job),
      }),
    ),
  );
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
  if (!ended) return undefined;
  const [[paid], records] = await Promise.all([
    withPayLines(db, [ended]),
    readAssignmentRecords(db, { jobId, assignmentId: ended.id, resumes: ended.resumes }),
  ]);
  return historyDetailView(paid, records);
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
  return { jobs: (await withPayLines(context.db, rows)).map(historyView), nextCursor };
}
