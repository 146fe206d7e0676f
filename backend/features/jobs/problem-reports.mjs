import { randomUUID } from "node:crypto";

import { handBackNeedsReport, PROBLEM_LABELS } from "@recovery/common/rules/job-steps";

import { runOnce } from "../../db/idempotency.mjs";
import { conflict, invalid, notFound } from "../../errors.mjs";
import { assignmentsOn } from "./assignment-queries.mjs";
import { assignmentEnded, writeToOwnJob } from "./assignments.mjs";
import { isHeldOffJob, tappedPlace, vehiclePlaceFields, vehiclePlaceOf } from "./custody.mjs";
import { sendNote } from "./dispatch-notes.mjs";
import { handBack } from "./hand-back.mjs";
import { byStaff, changeJob } from "./job-change.mjs";
import { isOwnPhoto } from "./job-photos.mjs";
import { notesOf } from "./note-queries.mjs";
import { readJobAs } from "./operator-jobs.mjs";
import { addAttachedPayLine } from "./pay-lines.mjs";
import { findPhoto } from "./photo-queries.mjs";
import { dispatchReportView, operatorReportView } from "./record-views.mjs";
import { findReport, insertReport, markReportResolved, pageOfReports } from "./report-queries.mjs";

/** A photo whose record was refused must not cost the operator the report that it came with. */
async function usablePhotoId(change, photoId) {
  const photo = photoId && (await findPhoto(change.trx, photoId));
  if (photo && !isOwnPhoto(change, photo)) throw invalid({ photoId: "That photo isn't of this job." });
  return photo ? photo.id : null;
}

/** A report from the truck that has the vehicle says where it is, also once the job has left that truck. */
function followHeldVehicle(change, assignment, place) {
  const { job } = change;
  if (!place || !isHeldOffJob(job) || job.custodyAssignmentId !== assignment.id) return;
  if (!(vehiclePlaceOf(job)?.updatedAt > place.updatedAt)) change.set(vehiclePlaceFields(place));
}

async function fileReport(change, { assignment, at }, problem) {
  const { category, text = null, lat, lng } = problem;
  // One that dispatch overtook is still kept as a report, since the operator couldn't have known.
  if (problem.handBack && assignment.endedBy === "operator") throw assignmentEnded(assignment);
  const isOvertaken = assignment.outcome || (assignment.resumes && at < assignment.acceptedAt);
  const leaving = problem.handBack && !isOvertaken;
  if (leaving && !text && handBackNeedsReport(change.job.status)) {
    throw invalid({ text: "The vehicle is on your truck. Say what happened and where it is." });
  }
  const position = lat != null && lng != null ? { lat, lng } : null;
  const report = {
    id: randomUUID(),
    jobId: assignment.jobId,
    operatorId: assignment.operatorId,
    category,
    text,
    photoId: await usablePhotoId(change, problem.photoId),
    handBack: Number(problem.handBack),
    createdAt: at,
    ...position,
  };
  await insertReport(change.trx, report);
  change.record("problem", { category, text }, { at, assignmentId: assignment.id });
  const place = tappedPlace(problem, at);
  if (leaving) await handBack(change, { reason: PROBLEM_LABELS[category], place, at });
  else followHeldVehicle(change, assignment, place);
  return report.id;
}

export async function reportProblem(context, { operator, jobId, key, problem }) {
  const write = { operator, jobId, key, action: "problem", at: problem.at };
  const reportId = await writeToOwnJob(context, write, (change, tap) => fileReport(change, tap, problem));
  return {
    report: operatorReportView(await findReport(context.db, reportId)),
    job: await readJobAs(context, { operator, jobId }),
  };
}

export async function listReports(context, { status, before }) {
  const { rows, nextCursor } = await pageOfReports(context.db, { status, before });
  return { reports: rows.map(dispatchReportView), nextCursor };
}

async function refuseUnlessAlreadyAnswered({ trx, job }, { reportId, answer }) {
  if ((await notesOf(trx, job)).some((note) => note.reportId === reportId && note.text === answer)) return;
  throw conflict("conflict", "This report has already been resolved, so your answer wasn't sent.");
}

async function settleReport(change, report, { note = null, answer, ...payLine }) {
  const reportId = report.id;
  const isFirst = await markReportResolved(change.trx, reportId, {
    resolvedAt: change.now,
    resolutionNote: note,
  });
  change.touch();
  if (!isFirst && payLine.payLinePence)
    throw conflict("conflict", "This report has already been resolved, so your pay line wasn't added.");
  await addAttachedPayLine(change, payLine, report.operatorId);
  if (!answer) return;
  if (!isFirst) return refuseUnlessAlreadyAnswered(change, { reportId, answer });
  const [{ id: assignmentId, operatorId }] = await assignmentsOn(change.trx, report);
  await sendNote(change, { assignmentId, operatorId, text: answer, reportId });
}

/** `note` is for staff alone. An `answer` or a pay line goes to the operator, with the first resolution only. */
export async function resolveReport(context, { staff, reportId, key, ...resolution }) {
  const report = await findReport(context.db, reportId);
  if (!report) throw notFound();
  await runOnce(context, { ownerId: staff.id, key, action: `resolve ${reportId}` }, (transaction) =>
    changeJob(context, transaction, { jobId: report.jobId, actor: byStaff(staff) }, (change) =>
      settleReport(change, report, resolution),
    ),
  );
  return { report: dispatchReportView(await findReport(context.db, reportId)) };
}
