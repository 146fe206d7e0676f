import { setImmediate as nextTurn } from "node:timers/promises";

const WRITING_PER_TURN_MILLIS = 4;

const lines = new WeakMap();

/**
 * SQLite commits on the main thread, so a burst of writes run back to back would hold up every read.
 * Writes wait in line instead, and let the event loop turn once they have had it for a few milliseconds.
 */
export function inWriteTurn(db, write) {
  if (!lines.has(db)) lines.set(db, { last: Promise.resolve(), turn: null });
  const line = lines.get(db);
  const result = line.last.then(async () => {
    if (line.turn && performance.now() - line.turn.startedAt > WRITING_PER_TURN_MILLIS) await line.turn.over;
    line.turn ??= { startedAt: performance.now(), over: nextTurn().then(() => (line.turn = null)) };
    return write();
  });
  line.last = result.catch(() => {});
  return result;
}
