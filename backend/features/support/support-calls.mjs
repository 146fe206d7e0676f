import { randomUUID } from "node:crypto";

import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR } from "@recovery/common/rules/time-spans";

import { countAttempt } from "../../auth/rate-limits.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, notFound, unavailable } from "../../errors.mjs";
import { assignmentsOn } from "../jobs/assignment-queries.mjs";
import { findActiveJob } from "../jobs/job-queries.mjs";
import {
  changeOwnOrOpenCall,
  closeOperatorsCalls,
  findSupportCall,
  insertSupportCall,
  pageOfSupportCalls,
  updateUnclosedCallback,
} from "./call-queries.mjs";
import { dispatchCallView, operatorCallView } from "./call-views.mjs";

const CALLBACK_LIMIT = {
  max: 6,
  windowMillis: HOUR,
  message: "You have asked for several call backs. You can still ring support.",
};

export async function readSupportCall(context, id) {
  const call = await findSupportCall(context.db, id);
  if (!call) throw notFound();
  return call;
}

export function listSupportCalls(context, filters) {
  return pageOfSupportCalls(context.db, filters);
}

export async function announceSupportCall(context, id) {
  const call = await readSupportCall(context, id);
  context.live.toStaff(LIVE.supportCallChanged, { call: dispatchCallView(call) });
  context.live.toOperators([call.operatorId], LIVE.supportCallChanged, { call: operatorCallView(call) });
}

/** The named job if it is or was the operator's, otherwise the one they have now. A wrong id loses no call. */
async function jobOfCall(trx, { operatorId, jobId, step }) {
  const active = await findActiveJob(trx, operatorId);
  const isEarlierJob =
    jobId && jobId !== active?.id && (await assignmentsOn(trx, { jobId, operatorId })).length > 0;
  if (isEarlierJob) return { jobId, step };
  return active && { jobId: active.id, step: (jobId === active.id && step) || active.status };
}

async function saveCall(context, trx, operatorId, { kind, jobId, step, lat, lng, at }) {
  const receivedAt = isoNow(context);
  const job = await jobOfCall(trx, { operatorId, jobId, step });
  const position = lat != null && lng != null ? { lat, lng } : null;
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

/** Claims, closes or puts back a call. Closing an unclaimed one claims it too. */
export async function changeSupportCall(context, { id, staff, status, note }) {
  const changed = await changeOwnOrOpenCall(context.db, { id, staff, status, note, now: isoNow(context) });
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
