import { setImmediate as nextTurn } from "node:timers/promises";

import { inTurn } from "../in-turn.mjs";

const WRITING_PER_TURN_MILLIS = 4;

const loopTurns = new WeakMap();

/**
 * SQLite commits on the main thread, so a burst of writes run back to back would hold up every read.
 * Writes wait in line instead, and let the event loop turn once they have had it for a few milliseconds.
 */
export function inWriteTurn(db, write) {
  return inTurn(db, async () => {
    const current = loopTurns.get(db);
    if (current && performance.now() - current.startedAt > WRITING_PER_TURN_MILLIS) await current.over;
    if (!loopTurns.has(db)) {
      loopTurns.set(db, { startedAt: performance.now(), over: nextTurn().then(() => loopTurns.delete(db)) });
    }
    return write();
  });
}
