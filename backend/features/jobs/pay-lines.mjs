// Pay beyond a job's own, such as a toll or a wasted journey. A line is never changed: a mistake gets its opposite.
import { randomUUID } from "node:crypto";

import { LIVE } from "@recovery/common/rules/live-events";

import { invalid } from "../../errors.mjs";
import { insertPayLine } from "../pay/earning-queries.mjs";
import { assignmentsOn } from "./assignment-queries.mjs";

/** Dated now and not by its job, so that it never alters a week that has been paid. */
export async function addPayLine(change, { operatorId, amountPence, reason }) {
  const { context, transaction, trx, job, actor, now } = change;
  const [assignment] = await assignmentsOn(trx, { jobId: job.id, operatorId });
  if (!assignment) throw invalid({ operatorId: "That operator has not had this job." });
  const { id: assignmentId, jobId, operatorName } = assignment;
  const line = { jobId, assignmentId, operatorId, amountPence, reason };
  await insertPayLine(trx, { ...line, id: randomUUID(), earnedAt: now, addedBy: actor.name });
  change.set({ payLinesPence: job.payLinesPence + amountPence });
  change.record("payLineAdded", { operatorName, amountPence, reason }, { assignmentId });
  transaction.afterCommit(() => context.live.toOperators([operatorId], LIVE.payChanged, { jobId }));
}

/** The line that came with another action, if one did. By default it is for whoever has the job or its vehicle. */
export async function addAttachedPayLine(
  change,
  { payLinePence, payLineReason },
  operatorId = crewOf(change.job),
) {
  if (!payLinePence) return;
  if (!operatorId) throw invalid({ payLinePence: "No operator has this job, so there is nobody to pay." });
  await addPayLine(change, { operatorId, amountPence: payLinePence, reason: payLineReason });
}

function crewOf(job) {
  return job.assignmentId ? job.assignedOperatorId : job.custodyOperatorId;
}
