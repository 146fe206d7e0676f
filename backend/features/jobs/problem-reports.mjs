import { randomUUID } from "node:crypto";

import { handBackNeedsReport, PROBLEM_LABELS } from "@recovery/common/rules/job-steps";

import { invalid, notFound } from "../../errors.mjs";
import { assignmentEnded, writeToOwnJob } from "./assignments.mjs";
import { handBack } from "./hand-back.mjs";
import { byStaff, changeJobAlone } from "./job-change.mjs";
import { isOwnPhoto } from "./job-photos.mjs";
import { readJobAs } from "./operator-jobs.mjs";
import { findPhoto } from "./photo-queries.mjs";
import { dispatchReportView, operatorReportView } from "./record-views.mjs";
import { findReport, insertReport, markReportResolved, pageOfReports } from "./report-queries.mjs";

/** A photo whose record was refused must not cost the operator the report that it came with. */
async function usablePhotoId(change, photoId) {
  const photo = photoId && (await findPhoto(change.trx, photoId));
  if (photo && !isOwnPhoto(change, photo)) throw invalid({ photoId: "That photo isn't of this job." });
  return photo ? photo.id : null;
}

async function fileReport(change, { assignment, at }, problem) {
  const { category, text = null, lat, lng } = problem;
  // One that dispatch overtook is still kept as a report, since the operator couldn't have known.
  if (problem.handBack && assignment.endedBy === "operator") throw assignmentEnded(assignment);
  const leaving = problem.handBack && !assignment.outcome;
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
  if (leaving) await handBack(change, { reason: PROBLEM_LABELS[category], position, at });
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

export async function resolveReport(context, { staff, reportId, note = null }) {
  const report = await findReport(context.db, reportId);
  if (!report) throw notFound();
  await changeJobAlone(context, { jobId: report.jobId, actor: byStaff(staff) }, async (change) => {
    await markReportResolved(change.trx, reportId, { resolvedAt: change.now, resolutionNote: note });
    change.touch();
  });
  return { report: dispatchReportView(await findReport(context.db, reportId)) };
}
