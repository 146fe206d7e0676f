import { isFixDue } from "@recovery/common/rules/positions";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { api } from "@/services/api-client";
import { noteJobVersion } from "@/state/job-actions";
import { savePosition } from "@/state/position-store";

// Shorter than the time between sends, so that a hung request never holds back the next position.
const SEND_TIMEOUT = 8 * SECOND;

let lastDue = null;
let waiting = null;
let sending = null;

/** Sends a fix that is 10 s or 50 m on from the last. Only the newest ever waits, and behind no queue. */
export function sharePosition(fix) {
  const clockWentBack = lastDue && toMillis(fix.at) < toMillis(lastDue.at);
  if (!clockWentBack && !isFixDue(lastDue, fix)) return sending;
  lastDue = fix;
  waiting = fix;
  return Promise.all([savePosition(), sendWaitingPosition()]);
}

export function sendWaitingPosition() {
  sending ??= sendUntilNoneWaits().finally(() => (sending = null));
  return sending;
}

async function sendUntilNoneWaits() {
  while (waiting) {
    const fix = waiting;
    waiting = null;
    try {
      const reply = await api.post("/location", fix, { timeout: SEND_TIMEOUT });
      await noteJobVersion(reply.job);
    } catch (error) {
      // A newer fix has taken this one's place, or sharing has stopped.
      if (fix !== lastDue) continue;
      if (error.noSignal || error.status >= 500) waiting = fix;
      return;
    }
  }
}

export function stopSharingPosition() {
  lastDue = null;
  waiting = null;
}
