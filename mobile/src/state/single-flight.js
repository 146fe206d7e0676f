/** Runs `task` one at a time. Calls made during a run share the next one, so each sees a run that began after it. */
export function singleFlight(task) {
  let running = null;
  let next = null;

  function run() {
    if (!running) {
      running = task().finally(() => (running = null));
      return running;
    }
    const runNext = () => {
      next = null;
      return run();
    };
    next ??= running.then(runNext, runNext);
    return next;
  }

  return run;
}
