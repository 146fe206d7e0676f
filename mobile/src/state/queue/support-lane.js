// Support requests, which wait behind no step or photo.
import { api } from "@/services/api-client";

import { queryClient } from "../query-client";
import { noteInWork } from "../work-store";
import { createLane, isRefusal } from "./lane";

async function send({ id, body }, owner) {
  const refused = [];
  try {
    await api.post("/support/calls", body, { idempotencyKey: id });
    // First, so that the request shows as received the moment that it stops showing as waiting.
    await queryClient.invalidateQueries({ queryKey: ["support-calls"] });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const label = body.kind === "callback" ? "Request for a call back" : "Note of your call to support";
    refused.push({ id, jobId: body.jobId ?? null, label, message: error.message });
  }
  await noteInWork(owner, (work) => ({
    ...work,
    supportCalls: work.supportCalls.filter((waiting) => waiting.id !== id),
    setAside: [...work.setAside, ...refused],
  }));
}

export const supportLane = createLane({ next: (work) => work.supportCalls[0], send });
