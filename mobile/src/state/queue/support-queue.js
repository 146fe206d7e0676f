// Support requests, which wait behind no step or photo.
import { api } from "@/services/api-client";
import { serverInstant } from "@/services/server-clock";
import { toStoredCall } from "@/state/support/call-back";
import { noteInWork } from "@/state/work/work-store";

import { createQueue } from "./create-queue";

const LABELS = {
  callback: "Request for a call back",
  call: "Note of your call to support",
  position: "Your position, for support",
};

const entryOf = ({ id, body }) => ({ id, jobId: body.jobId ?? null, label: LABELS[body.kind] });

function withoutCall(work, call) {
  return { ...work, supportCalls: work.supportCalls.filter(({ id }) => id !== call.id) };
}

async function sendCallBack(request, owner) {
  try {
    const { call } = await api.post("/support/calls", request.body, { idempotencyKey: request.id });
    await noteInWork(owner, (work) => ({
      ...withoutCall(work, request),
      // A live event may have brought later news of it than this reply has.
      callBack: work.callBack?.call?.id === call.id ? work.callBack : { call: toStoredCall(call) },
    }));
  } catch (error) {
    // Waiting out the hourly limit would hold up every call behind it.
    if (error.status !== 429) throw error;
    await refuse(request, owner, error);
  }
}

async function send(call, owner) {
  const { kind, ...fix } = call.body;
  if (kind === "callback") return sendCallBack(call, owner);
  if (kind === "position") await api.post("/support/position", fix);
  else await api.post("/support/calls", call.body, { idempotencyKey: call.id });
  await noteInWork(owner, (work) => withoutCall(work, call));
}

function refuse(call, owner, { message }) {
  return noteInWork(owner, (work) => ({
    ...withoutCall(work, call),
    ...(call.body.kind === "callback"
      ? { callBack: { call: work.callBack?.call, refusal: { message, at: serverInstant() } } }
      : { setAside: [...work.setAside, { ...entryOf(call), message }] }),
  }));
}

export const supportQueue = createQueue({ waiting: (work) => work.supportCalls, send, refuse, entryOf });
