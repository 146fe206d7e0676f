import { SECOND } from "@recovery/common/rules/time-spans";
import { createStore } from "zustand";

import { singleFlight } from "../single-flight";
import { getWork, getWorkOwner } from "../work-store";

const LONGEST_PAUSE = 30 * SECOND;

/** Whether the server will never take this write. A 401 or 403 passes once the operator is let back in. */
export function isRefusal(error) {
  return error.status >= 400 && !error.isTemporary && error.status !== 401 && error.status !== 403;
}

/**
 * Sends items one at a time, oldest first, and stops at the first that can't go yet. `send` removes its item
 * from the stored work, or throws. A lane keeps no timer, since timers stop in the background: the poll, the
 * location task and the return of signal all nudge it.
 */
export function createLane({ next, send }) {
  const backOff = createStore(() => ({ failures: 0, pause: 0, since: 0, owner: null }));

  function noteFailure(error) {
    if (error.noSignal || error.status === 401) return;
    backOff.setState(({ failures }) => ({
      failures: failures + 1,
      pause: error.retryAfterMillis || Math.min(LONGEST_PAUSE, (2 ** failures - 1) * SECOND),
      since: performance.now(),
      owner: getWorkOwner(),
    }));
  }

  /** Tries now. Resolves to the error that stopped the lane, or to null once it is empty. */
  const flush = singleFlight(async () => {
    for (let item = next(getWork()); item; item = next(getWork())) {
      try {
        await send(item, getWorkOwner());
        backOff.setState({ failures: 0, pause: 0 });
      } catch (error) {
        noteFailure(error);
        return error;
      }
    }
    return null;
  });

  /** Tries unless the server has asked for, or seems to need, a pause. */
  async function nudge() {
    const { pause, since, owner } = backOff.getState();
    if (owner !== getWorkOwner() || performance.now() - since >= pause) await flush();
  }

  return { flush, nudge };
}
