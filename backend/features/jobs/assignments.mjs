import { randomUUID } from "node:crypto";

import { describeEnding } from "@recovery/common/rules/job-statuses";
import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";

import { runOnce } from "../../db/idempotency.mjs";
import { conflict, forbidden, notFound } from "../../errors.mjs";
import { pick } from "../../pick.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import {
  assignmentsOfJob,
  assignmentsOn,
  insertAssignment,
  updateAssignment,
} from "./assignment-queries.mjs";
import { byOperator, changeJob } from "./job-change.mjs";
import { findActiveJob } from "./job-queries.mjs";
import { lapseNotes } from "./note-queries.mjs";

export const STEP_TIMES = Object.values(STEP_TIME_FIELDS);

/** What one operator's assignment leaves on a job, and the next must not inherit. */
export const NOBODY_ASSIGNED = {
  assignedOperatorId: null,
  previousPickup: null,
  resumes: null,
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

const resumedIdsOf = ({ resumes }) => JSON.parse(resumes) ?? [];

/** The assignment, and the earlier ones whose taps and photos still count in it. */
export function assignmentIdsOf({ assignmentId, resumes }) {
  return [...resumedIdsOf({ resumes }), assignmentId];
}

/** The operator's earlier assignment that a new one goes on from, since they may never have stopped working. */
async function assignmentToResume({ trx, job }, operator) {
  const all = await assignmentsOfJob(trx, job.id);
  if (job.custodyOperatorId === operator.id) return all.find(({ id }) => id === job.custodyAssignmentId);
  const last = all.findLast(({ operatorId }) => operatorId === operator.id);
  if (last?.endedBy !== "dispatch") return undefined;
  return all.some(({ loadedAt }) => loadedAt >= last.acceptedAt) || last.loadedAt ? undefined : last;
}

/** An operator who already has the vehicle on their truck is given the job as loaded. */
export async function startAssignment(change, operator, assignmentId = randomUUID()) {
  const { trx, job, actor, now: acceptedAt } = change;
  const asLoaded = job.custodyOperatorId === operator.id;
  if (job.pickupEmpty && !asLoaded)
    throw conflict("conflict", "The vehicle is no longer at this job's pickup.");

  // Nobody can accept a job that they have had before, so only dispatch resumes one.
  const earlier = actor.role === "operator" ? undefined : await assignmentToResume(change, operator);
  const resumes = earlier ? JSON.stringify([...resumedIdsOf(earlier), earlier.id]) : null;
  const { id: operatorId, name: operatorName, truckPlate, truckType } = operator;
  const truck = { operatorId, operatorName, truckPlate, truckType };
  await insertAssignment(trx, { id: assignmentId, jobId: job.id, ...truck, acceptedAt, resumes });

  change.set({ status: "accepted", assignedOperatorId: operatorId, assignmentId, acceptedAt, resumes });
  if (asLoaded) {
    change.set({ ...pick(earlier, STEP_TIMES), status: "loaded", custodyAssignmentId: assignmentId });
    change.set({ pickupEmpty: 1, strandedTruck: null, deliveryClaim: null, pendingPickup: null });
  }
  if (actor.role === "operator") change.record("step", { status: "accepted" });
  else change.record("assigned", { operatorName, asLoaded });
  change.textCustomer(change.job.status);
}

/** `ending` has at least an `outcome`. The job's step times are copied into the operator's history. */
export async function endAssignment(change, ending) {
  const { trx, job, actor, now } = change;
  if (job.hasNotes) await lapseNotes(trx, { jobId: job.id, assignmentId: job.assignmentId, lapsedAt: now });
  await updateAssignment(trx, job.assignmentId, {
    ...pick(job, ["enRouteAt", "arrivedAt", "loadedAt", "deliveredAt"]),
    agreedPence: job.earningsPence,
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

function describeTap(assignments, at, now) {
  const then = assignmentAt(assignments, at);
  const assignment = assignments.find((each) => resumedIdsOf(each).includes(then.id)) ?? then;
  const resumed = assignments.filter(({ id }) => resumedIdsOf(assignment).includes(id));
  const [, tappedAt] = [(resumed.at(-1) ?? assignment).acceptedAt, at ?? now, now].sort();
  return { assignment, resumed, at: tappedAt };
}

/**
 * Runs an operator's write on a job that is or was theirs, once for each idempotency key. `work` gets the
 * change and the tap: its `assignment`, any that it `resumed`, and `at`, bounded by acceptance and receipt.
 */
export function writeToOwnJob(context, { operator, jobId, key, action, at }, work) {
  const request = { ownerId: operator.id, key, action: `${action} ${jobId}` };
  return runOnce(context, request, (transaction) =>
    changeJob(context, transaction, { jobId, actor: byOperator(operator) }, async (change) => {
      const assignments = await assignmentsOn(change.trx, { jobId, operatorId: operator.id });
      if (assignments.length === 0) throw notTheirs(operator);
      return work(change, describeTap(assignments, at, change.now));
    }),
  );
}
