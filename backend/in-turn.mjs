const lastInLine = new Map();

/** Runs `work` once all earlier work under the same key has settled. */
export function inTurn(key, work) {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  const leave = () => lastInLine.get(key) === turn && lastInLine.delete(key);
  lastInLine.set(key, turn);
  turn.then(leave, leave);
  return turn;
}
