import { isFixDue } from "@recovery/common/rules/positions";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { api } from "@/services/api-client";
import { savePosition } from "@/services/position-store";
import { noteJobVersion } from "@/state/job/job-actions";

// Shorter than the time between sends, so that a hung request never holds back the next position.
const SEND_TIMEOUT = 8 * SECOND;

/** `lastDue` is the newest fix chosen for sending, and `isWaiting` is true until it has gone. */
const useSenderStore = create(() => ({ lastDue: null, isWaiting: false, sending: null, isIgnored: false }));
const { getState, setState } = useSenderStore;

/** Sends a fix that is 10 s or 50 m on from the last. Only the newest ever waits, and behind no queue. */
export async function sharePosition(fix) {
  const { lastDue } = getState();
  const clockWentBack = lastDue && toMillis(fix.at) < toMillis(lastDue.at);
  if (!clockWentBack && !isFixDue(lastDue, fix)) return;
  setState({ lastDue: fix, isWaiting: true });
  await Promise.all([savePosition(), sendWaitingPosition()]);
}

export function sendWaitingPosition() {
  if (getState().isWaiting && !getState().sending) setState({ sending: sendUntilNoneWaits() });
  return getState().sending;
}

async function sendUntilNoneWaits() {
  while (getState().isWaiting) {
    const fix = getState().lastDue;
    setState({ isWaiting: false });
    try {
      const reply = await api.post("/location", fix, { timeout: SEND_TIMEOUT });
      // An ignored phone goes on sending, so that it takes over as soon as the server lets it.
      setState({ isIgnored: reply.sharing === false });
      await noteJobVersion(reply.job);
    } catch (error) {
      // Otherwise a newer fix has taken this one's place, or sharing has stopped.
      if (fix === getState().lastDue) {
        setState({ isWaiting: error.noSignal || error.status >= 500 });
        break;
      }
    }
  }
  setState({ sending: null });
}

export function stopSharingPosition() {
  setState({ lastDue: null, isWaiting: false, isIgnored: false });
}

/** The server follows the phone that last accepted or took a step. */
export function useIsOtherPhoneSharing() {
  return useSenderStore((state) => state.isIgnored);
}
