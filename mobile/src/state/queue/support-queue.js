// Support requests, which wait behind no step or photo.
import { api } from "@/services/api-client";
import { queryClient } from "@/state/query-client";
import { noteInWork } from "@/state/work/work-store";

import { createQueue } from "./create-queue";

const LABELS = { callback: "Request for a call back", call: "Note of your call to support" };

const entryOf = ({ id, body }) => ({ id, jobId: body.jobId ?? null, label: LABELS[body.kind] });

function withoutCall(work, call) {
  return { ...work, supportCalls: work.supportCalls.filter(({ id }) => id !== call.id) };
}

async function send(call, owner) {
  await api.post("/support/calls", call.body, { idempotencyKey: call.id });
  // First, so that the request shows as received the moment that it stops showing as waiting.
  await queryClient.invalidateQueries({ queryKey: ["support-calls"] });
  await noteInWork(owner, (work) => withoutCall(work, call));
}

function refuse(call, owner, { message }) {
  return noteInWork(owner, (work) => ({
    ...withoutCall(work, call),
    setAside: [...work.setAside, { ...entryOf(call), message }],
  }));
}

export const supportQueue = createQueue({ waiting: (work) => work.supportCalls, send, refuse, entryOf });
