// The operator's request for a call back. It is kept with their work, so it is there after a restart with no signal.
import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { HOUR, MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import { useNow } from "@/hooks/use-now";
import { api } from "@/services/api-client";
import { LIVE_CONNECTED, onLive } from "@/services/live-socket";
import { raiseAlert } from "@/services/push-channel";
import { singleFlight } from "@/state/single-flight";
import { getWork, getWorkOwner, noteInWork, useWorkStore } from "@/state/work/work-store";

const ANSWER_SHOWN_FOR = 12 * HOUR;
const STATES_BY_OUTCOME = { spoke: "spoke", noAnswer: "missed" };

const isUnclosed = (call) => Boolean(call) && call.status !== "closed";

export const describeMissedCall = (at) => `We rang at ${formatUkTime(at)} and couldn't reach you`;

/** What is stored of a request. Its position is left out, since it may be a customer's pickup. */
export const toStoredCall = ({ id, status, outcome, at, closedAt }) => ({
  id,
  status,
  outcome,
  at,
  closedAt,
});

const refreshCallBack = singleFlight(async () => {
  const [owner, known] = [getWorkOwner(), getWork().callBack?.call];
  const reply = owner && (await api.get("/support/call-back").catch(() => null));
  const call = reply?.call && toStoredCall(reply.call);
  if (!call || JSON.stringify(call) === JSON.stringify(known)) return;
  const { before, after } = await noteInWork(owner, (work) => {
    const isOvertaken = ![known?.id, call.id].includes(work.callBack?.call?.id);
    const refusal = isUnclosed(call) ? null : work.callBack?.refusal;
    return isOvertaken ? work : { ...work, callBack: { call, refusal } };
  });
  if (after !== before && isUnclosed(known) && call.outcome === "noAnswer") {
    const title = describeMissedCall(call.closedAt);
    await raiseAlert({ title, body: "Call support, or ask again.", route: "/support" });
  }
});

/** Follows the request by live events, and by a poll until it is closed. Returns a function that stops. */
export function followCallBack() {
  const poll = setInterval(() => isUnclosed(getWork().callBack?.call) && refreshCallBack(), POLL_MILLIS);
  const stops = [
    onLive(LIVE.supportCallChanged, ({ call }) => call.kind === "callback" && refreshCallBack()),
    onLive(LIVE_CONNECTED, refreshCallBack),
    () => clearInterval(poll),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Puts the news away until the request next changes. */
export function dismissCallBackNews() {
  return noteInWork(getWorkOwner(), (work) =>
    work.callBack ? { ...work, callBack: { call: work.callBack.call, isDismissed: true } } : work,
  );
}

/** For when the operator acts on how their last request ended, by calling. */
export async function dismissCallBackAnswer() {
  if (!isUnclosed(getWork().callBack?.call)) await dismissCallBackNews();
}

function requestOf({ call, refusal, isDismissed }, queued, now) {
  const isRecent = (at) => now - toMillis(at) < ANSWER_SHOWN_FOR;
  if (isUnclosed(call)) return { state: call.status === "claimed" ? "beingCalled" : "received", at: call.at };
  if (queued) return { state: "queued", at: queued.body.at };
  if (refusal && isRecent(refusal.at)) return { state: "refused", ...refusal };
  if (!call || isDismissed || !isRecent(call.closedAt)) return null;
  return { state: STATES_BY_OUTCOME[call.outcome] ?? "closed", at: call.closedAt };
}

/** Null, or the latest request as `{ state, at, message?, isNews }`. News is shown outside Support too. */
export function useCallBack() {
  const stored = useWorkStore(({ work }) => work.callBack) ?? {};
  const queued = useWorkStore(({ work }) => work.supportCalls.find(({ body }) => body.kind === "callback"));
  const request = requestOf(stored, queued, useNow(MINUTE));
  if (!request) return null;
  return {
    ...request,
    isNews: request.state === "queued" || (request.state !== "spoke" && !stored.isDismissed),
  };
}
