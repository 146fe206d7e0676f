import { SECOND } from "@recovery/common/rules/time-spans";
import { createStore } from "zustand";

import { singleFlight } from "@/state/single-flight";
import { getWork, getWorkOwner } from "@/state/work/work-store";

import { isResting, stallIfAtFault } from "./stalls";

const LONGEST_PAUSE = 30 * SECOND;

const GIVEN_UP = { status: 500, message: "Dispatch's system kept failing on this, and you stopped it." };

/** Whether the server will never take this write. A 401 or 403 passes once the operator is let back in. */
function isRefusal(error) {
  return error.status >= 400 && !error.isTemporary && error.status !== 401 && error.status !== 403;
}

/**
 * Sends the `waiting` items one at a time, oldest first, and stops at the first that can't go yet. A queue
 * keeps no timer, since timers stop in the background: the poll, the location task and the return of signal
 * all nudge it.
 *
 * `send(item, owner)` moves its item on in the stored work, or throws, and `refuse(item, owner, error)` takes
 * it out for good. `entryOf(item)` is `{ id, jobId, label }`. `needs(item, earlier)` keeps it behind a
 * stalled one.
 */
export function createQueue({ waiting, send, refuse, entryOf, needs = () => false }) {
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

  const idOf = (item) => entryOf(item).id;

  function next() {
    const resting = [];
    for (const item of waiting(getWork())) {
      if (isResting(idOf(item))) resting.push(item);
      else if (!resting.some((earlier) => needs(item, earlier))) return item;
    }
    return null;
  }

  function attempt(item, owner) {
    return send(item, owner).catch(async (error) => {
      if (isRefusal(error)) await refuse(item, owner, error);
      else if (!(await stallIfAtFault(idOf(item), error))) throw error;
    });
  }

  /** Tries now. Resolves to the error that stopped the queue, or to null once nothing more can go. */
  const flush = singleFlight(async () => {
    for (let item = next(); item; item = next()) {
      try {
        await attempt(item, getWorkOwner());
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

  /** Treats a stalled item as refused, which frees whatever needed it. */
  async function giveUp(id) {
    const item = waiting(getWork()).find((waits) => idOf(waits) === id);
    if (item) await refuse(item, getWorkOwner(), GIVEN_UP);
  }

  return { flush, nudge, giveUp, entriesOf: (work) => waiting(work).map(entryOf) };
}
