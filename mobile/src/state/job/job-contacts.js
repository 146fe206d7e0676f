import { etaFromMinutes } from "@recovery/common/rules/eta";
import { newTimeText } from "@recovery/common/rules/operator-texts";

import { returnToApp } from "@/services/return-to-app";
import { serverNow } from "@/services/server-clock";
import { useSessionStore } from "@/state/session/session-store";
import { dismissNoAnswer, reach, useCallStore } from "@/state/support/call-store";
import { flashToast } from "@/state/toast-store";

import { giveEta, recordContact } from "./job-actions";

// Only what opened is recorded, so a call cancelled at the phone's own prompt never counts as a try.

export async function callCustomer(job) {
  const wasAsking = useCallStore.getState().backFromCustomer;
  if (!(await reach({ who: job.customerName, number: job.customerPhone }))) return;
  await Promise.all([recordContact({ kind: "call", to: "customer" }, job), returnToApp()]);
  // "No answer?" was answered while the call was being placed.
  if (wasAsking && !useCallStore.getState().backFromCustomer) return;
  useCallStore.setState({ backFromCustomer: { jobId: job.id, status: job.status } });
}

/** `compose({ job, operator, now })` gives the words. */
export async function textCustomer(job, compose) {
  const message = compose({ job, operator: useSessionStore.getState().operator, now: serverNow() });
  if (!(await reach({ who: job.customerName, number: job.customerPhone, message }))) return;
  await recordContact({ kind: "text", to: "customer" }, job);
}

/** The time in the text also becomes the job's, so that the customer's page and the desk say the same. */
export function textNewTime(job, minutes) {
  giveEta(minutes).catch(({ message }) => flashToast(message));
  const now = serverNow();
  return textCustomer({ ...job, eta: etaFromMinutes(job, { minutes, at: now }, now) }, newTimeText);
}

export async function callDestination(job) {
  if (!(await reach({ who: "Garage or yard", number: job.destPhone }))) return;
  // Left up, its "Call again" would seem to mean the garage.
  dismissNoAnswer();
  await recordContact({ kind: "call", to: "destination" }, job);
}
