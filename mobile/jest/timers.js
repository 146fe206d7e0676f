// Jest's fake timers would also stop the sockets to the real backend. These timers are real, but a test that
// is only waiting can bring them forward.
import { POLL_MILLIS } from "@recovery/common/rules/live-events";

import { isAwaitingReply } from "./network";

export const SKIP_MILLIS = 200;
/** By timer: `{ fire, delay, skipped }`. */
const pending = new Map();

export function installTimers() {
  const { setTimeout, setInterval, clearTimeout } = globalThis;

  function clear(timer) {
    pending.delete(timer);
    clearTimeout(timer);
  }

  const tracking =
    (set) =>
    (callback, delay, ...values) => {
      // Anything longer is a deadline, which only real time may reach.
      if (!(delay >= SKIP_MILLIS && delay <= POLL_MILLIS)) return set(callback, delay, ...values);
      function fire() {
        if (set === setTimeout) clear(timer);
        callback(...values);
      }
      const timer = set(fire, delay);
      pending.set(timer, { fire, delay, skipped: 0 });
      return timer;
    };

  Object.assign(globalThis, {
    setTimeout: tracking(setTimeout),
    setInterval: tracking(setInterval),
    clearTimeout: clear,
    clearInterval: clear,
  });
}

/** Moves the app's polls and pauses on a little, unless what it is waiting for is the server. */
export function skipAhead() {
  if (isAwaitingReply()) return;
  for (const [timer, wait] of [...pending]) {
    wait.skipped += SKIP_MILLIS;
    if (wait.skipped < wait.delay || !pending.has(timer)) continue;
    wait.skipped = 0;
    wait.fire();
  }
}
