import { EMERGENCY_NUMBER } from "@recovery/common/rules/contact-links";

import { returnToApp } from "@/services/return-to-app";
import { serverInstant } from "@/services/server-clock";
import { queueSupportCall } from "@/state/queue";
import { restoreSession, useSessionStore } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { dismissCallBackAnswer } from "./call-back";
import { reach, useCallStore } from "./call-store";
import { callerPosition, locateCaller } from "./caller-position";
import { currentSupportPhone } from "./support-store";

async function tellDesk(kind) {
  const at = serverInstant();
  if (useSessionStore.getState().phase === "loading") await restoreSession();
  if (useSessionStore.getState().phase !== "signedIn") return;
  const job = getActiveJob();
  const jobId = job?.id ?? getWork().ending?.jobId;
  await queueSupportCall({ kind, jobId, step: job?.status, at, ...callerPosition() });
  // With no fix to be had, the desk's card says so.
  locateCaller().catch(() => {});
  if (kind === "call") await dismissCallBackAnswer();
}

/** Dials first. The desk is told even if the dialler won't open, as the operator will dial by hand. */
export async function callSupport(number = currentSupportPhone()) {
  const opening = reach({ who: "Support", number });
  // A report that can't be saved must not put an error in front of someone who is making a call.
  tellDesk("call").catch(() => {});
  if (!(await opening)) return;
  await returnToApp();
  useCallStore.setState({ backFromSupport: true });
}

export function askForCallBack() {
  return tellDesk("callback");
}

export function callEmergency() {
  return reach({ who: "Emergency services", number: EMERGENCY_NUMBER });
}
