/** Answers `inTurn(key, work)`, which runs `work` once all earlier work under that key has settled. */
export function createTurns() {
  const latest = new Map();
  return (key, work) => {
    const turn = (latest.get(key) ?? Promise.resolve()).then(work, work);
    const leave = () => latest.get(key) === turn && latest.delete(key);
    latest.set(key, turn);
    turn.then(leave, leave);
    return turn;
  };
}
