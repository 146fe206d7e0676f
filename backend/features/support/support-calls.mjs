import { randomUUID } from "node:crypto";

import { LIVE } from "@recovery/common/rules/live-events";
import { fixTime } from "@recovery/common/rules/positions";
import { HOUR, toMillis } from "@recovery/common/rules/time-spans";
import { POSITION_FOLLOWS_FOR_MILLIS } from "@recovery/common/schemas/support";

import { countAttempt } from "../../auth/rate-limits.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, notFound, unavailable } from "../../errors.mjs";
import { assignmentsOn } from "../jobs/assignment-queries.mjs";
import { findActiveJob, vehiclesHeldBy } from "../jobs/job-queries.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";
import {
  canReferToJob,
  changeOwnOrOpenCall,
  closeOperatorsCalls,
  findLatestCallback,
  findSupportCall,
  insertSupportCall,
  isCustomerErased,
  pageOfSupportCalls,
  placeUnclosedCalls,
  updateUnclosedCallback,
} from "./call-queries.mjs";
import { dispatchCallView, operatorCallView } from "./call-views.mjs";

const CALLBACK_LIMIT = {
  max: 6,
  windowMillis: HOUR,
  message: "You have asked for several call backs. You can still ring support.",
};

/** Until a call is closed, the desk also needs what the caller is doing now, and where their truck was last. */
async function withCallersWork(db, call) {
  if (call.status === "closed") return call;
  const { operatorId } = call;
  const [currentJob, vehiclesHeld] = await Promise.all([
    findActiveJob(db, operatorId),
    vehiclesHeldBy(db, operatorId),
  ]);
  const assignmentId = currentJob?.assignmentId ?? vehiclesHeld.at(-1)?.custodyAssignmentId;
  const truck = await findTruckOf(db, { assignedOperatorId: operatorId, assignmentId });
  return { ...call, currentJob, vehiclesHeld, truck };
}

export async function readSupportCall({ db }, id) {
  const call = await findSupportCall(db, id);
  if (!call) throw notFound();
  return withCallersWork(db, call);
}

export async function listCallsForDesk({ db }, filters) {
  const { rows, nextCursor } = await pageOfSupportCalls(db, filters);
  return { rows: await Promise.all(rows.map((call) => withCallersWork(db, call))), nextCursor };
}

export async function listOwnCalls({ db }, operatorId) {
  return (await pageOfSupportCalls(db, { operatorId })).rows;
}

export function readOwnCallback({ db }, operatorId) {
  return findLatestCallback(db, operatorId);
}

export async function announceSupportCall(context, id) {
  const call = await readSupportCall(context, id);
  context.live.toStaff(LIVE.supportCallChanged, { call: dispatchCallView(call) });
  context.live.toOperators([call.operatorId], LIVE.supportCallChanged, { call: operatorCallView(call) });
}

/**
 * The named job if it is or was the operator's, otherwise the one they have now, or whose vehicle they still
 * carry. A wrong id loses no call.
 */
async function jobOfCall(trx, { operatorId, jobId, step }) {
  const active = await findActiveJob(trx, operatorId);
  const isEarlierJob =
    jobId && jobId !== active?.id && (await assignmentsOn(trx, { jobId, operatorId })).length > 0;
  if (isEarlierJob) return { jobId, step: step ?? null };
  if (active) return { jobId: active.id, step: (jobId === active.id && step) || active.status };
  const held = (await vehiclesHeldBy(trx, operatorId)).at(-1);
  return held && { jobId: held.id, step: null };
}

function positionOf(context, { lat, lng, accuracy = null, at }) {
  return lat != null && lng != null ? { lat, lng, accuracy, positionAt: fixTime(at, context.now()) } : null;
}

async function saveCall(context, trx, operatorId, { kind, jobId, step, at, positionAt, ...place }) {
  const receivedAt = isoNow(context);
  const about = await jobOfCall(trx, { operatorId, jobId, step });
  const job = about && (await canReferToJob(trx, about.jobId)) ? about : undefined;
  // A call that waited for signal may have been made at the door of a customer who has since been erased.
  const isErased = about && (await isCustomerErased(trx, about.jobId));
  const position = isErased ? null : positionOf(context, { ...place, at: positionAt ?? at });
  const call = { id: randomUUID(), operatorId, kind, status: "open", receivedAt, ...job, ...position };
  if (await insertSupportCall(trx, { ...call, at: at && at < receivedAt ? at : receivedAt })) {
    const limit = { ...CALLBACK_LIMIT, key: `callback ${operatorId}` };
    if (kind === "callback") await countAttempt(context, limit, trx);
    return call.id;
  }
  // Asking again keeps the request's place in the queue, and tells the desk where the operator is now.
  const waiting = await updateUnclosedCallback(trx, operatorId, { job, position });
  // Closed between the two statements: the phone's retry opens a new one.
  if (!waiting) throw unavailable();
  return waiting.id;
}

export async function recordSupportCall(context, { operatorId, key, body }) {
  const request = { ownerId: operatorId, key, action: `support ${body.kind}` };
  const id = await runOnce(context, request, async ({ trx, afterCommit }) => {
    const callId = await saveCall(context, trx, operatorId, body);
    afterCommit(() => announceSupportCall(context, callId));
    return callId;
  });
  return readSupportCall(context, id);
}

/** A phone dials before it has a fix, and sends the fix after the call. */
export async function placeCaller(context, operatorId, fix) {
  const position = positionOf(context, fix);
  const madeAfter = new Date(toMillis(position.positionAt) - POSITION_FOLLOWS_FOR_MILLIS).toISOString();
  for (const { id } of await placeUnclosedCalls(context.db, { operatorId, madeAfter, position })) {
    await announceSupportCall(context, id);
  }
}

/** Claims, closes or puts back a call. Closing an unclaimed one claims it too. */
export async function changeSupportCall(context, { id, staff, status, outcome, note }) {
  const changed = await changeOwnOrOpenCall(context.db, {
    id,
    staff,
    status,
    outcome,
    note,
    now: isoNow(context),
  });
  if (changed) await announceSupportCall(context, id);
  const call = await readSupportCall(context, id);
  const isRepeat = call.status === status && call.claimedById === staff.id;
  if (changed || isRepeat) return call;
  const owner = call.claimedByEmail ?? "Someone else";
  throw conflict(
    "conflict",
    call.status === "closed" ? "That is already closed." : `${owner} has claimed that.`,
  );
}

/** For a deleted account, whose number the desk no longer has. */
export async function closeCallsOf(context, { trx, afterCommit }, operatorId) {
  for (const { id } of await closeOperatorsCalls(trx, { operatorId, now: isoNow(context) })) {
    afterCommit(() => announceSupportCall(context, id));
  }
}
