import { EMERGENCY_NUMBER } from "@recovery/common/rules/contact-links";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { usePositionStore } from "@/services/position-store";
import { returnToApp } from "@/services/return-to-app";
import { serverNow } from "@/services/server-clock";
import { queueSupportCall } from "@/state/queue";
import { restoreSession, useSessionStore } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";

import { reach, useCallStore } from "./call-store";
import { currentSupportPhone } from "./support-store";

// The desk is not told a position's age, so an old one would mislead it.
const POSITION_GOOD_FOR = 5 * MINUTE;

async function tellDesk(kind) {
  const tappedAt = serverNow();
  if (useSessionStore.getState().phase === "loading") await restoreSession();
  if (useSessionStore.getState().phase !== "signedIn") return;
  const job = getActiveJob();
  const { fix } = usePositionStore.getState();
  const position = fix && tappedAt - toMillis(fix.at) < POSITION_GOOD_FOR ? fix : null;
  await queueSupportCall({
    kind,
    jobId: job?.id,
    step: job?.status,
    lat: position?.lat,
    lng: position?.lng,
    at: new Date(tappedAt).toISOString(),
  });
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
