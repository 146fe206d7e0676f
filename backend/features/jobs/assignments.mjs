import { randomUUID } from "node:crypto";

import { describeEnding } from "@recovery/common/rules/job-statuses";
import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";

import { runOnce } from "../../db/idempotency.mjs";
import { conflict, forbidden, notFound } from "../../errors.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { assignmentsOn, insertAssignment, updateAssignment } from "./assignment-queries.mjs";
import { byOperator, changeJob } from "./job-change.mjs";
import { findActiveJob } from "./job-queries.mjs";

const STEP_TIMES = Object.values(STEP_TIME_FIELDS);

/** What one operator's assignment leaves on a job, and the next must not inherit. */
export const NOBODY_ASSIGNED = {
  assignedOperatorId: null,
  previousPickup: null,
  wrongCodes: 0,
  codeLockedUntil: null,
  ...Object.fromEntries(STEP_TIMES.map((field) => [field, null])),
};

export function assignmentEnded(assignment) {
  return conflict("job_ended", describeEnding(assignment).refusal);
}

export function isWorkingOn(operator, job) {
  return Boolean(job.assignmentId) && job.assignedOperatorId === operator.id;
}

export function notTheirs(operator) {
  return operator.status === "approved" ? notFound() : forbidden();
}

/** Locks the operator to whom dispatch is giving a job, and refuses with the reason if they can't take it. */
export async function lockFreeOperator(trx, operatorId) {
  const operator = await lockOperator(trx, operatorId);
  if (!operator) throw notFound();
  if (operator.status !== "approved") {
    throw conflict("conflict", `${operator.name} is ${operator.status}, so can't be given a job.`);
  }
  const job = await findActiveJob(trx, operatorId);
  if (job) throw conflict("busy", `${operator.name} is on job ${job.reference}.`);
  return operator;
}

export async function startAssignment(change, operator, assignmentId = randomUUID()) {
  const { trx, job, now: acceptedAt } = change;
  await insertAssignment(trx, { id: assignmentId, jobId: job.id, operatorId: operator.id, acceptedAt });
  change.set({ status: "accepted", assignedOperatorId: operator.id, assignmentId, acceptedAt });
  if (change.actor.role === "operator") change.record("step", { status: "accepted" });
  else change.record("assigned", { operatorName: operator.name });
  change.textCustomer("accepted");
}

/** `ending` has at least an `outcome`. The job's step times are copied into the operator's history. */
export async function endAssignment(change, ending) {
  const { trx, job, actor, now } = change;
  const stepTimes = Object.fromEntries(STEP_TIMES.map((field) => [field, job[field]]));
  await updateAssignment(trx, job.assignmentId, {
    ...stepTimes,
    endedBy: actor.role,
    endedAt: now,
    ...ending,
  });
  change.set({ assignmentId: null });
}

/** A queued write may arrive after the job has left its operator and come back to them. */
function assignmentAt([latest, ...earlier], at) {
  if (!at || at >= latest.acceptedAt) return latest;
  return earlier.find(({ acceptedAt, endedAt }) => acceptedAt <= at && at <= endedAt) ?? latest;
}

/**
 * Runs an operator's write on a job that is or was theirs, once for each idempotency key. `work` gets the
 * change, the assignment that the write belongs to, and the tap time, bounded by acceptance and by receipt.
 */
export function writeToOwnJob(context, { operator, jobId, key, action, at }, work) {
  const request = { ownerId: operator.id, key, action: `${action} ${jobId}` };
  return runOnce(context, request, (transaction) =>
    changeJob(context, transaction, { jobId, actor: byOperator(operator) }, async (change) => {
      const assignments = await assignmentsOn(change.trx, { jobId, operatorId: operator.id });
      if (assignments.length === 0) throw notTheirs(operator);
      const assignment = assignmentAt(assignments, at);
      const [, tappedAt] = [assignment.acceptedAt, at ?? change.now, change.now].sort();
      return work(change, { assignment, at: tappedAt });
    }),
  );
}
