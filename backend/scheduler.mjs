import { setTimeout as sleep } from "node:timers/promises";

import { loadFeatureFiles } from "./loading.mjs";

/** Every feature's periodic tasks, each `{everyMillis, run, stop?}`, by name. */
export async function loadTasks() {
  return Object.assign({}, ...(await loadFeatureFiles("tasks")));
}

async function logFailure(context, task, work) {
  try {
    await work();
  } catch (err) {
    context.log.error({ err, task }, "Periodic work failed");
  }
}

async function repeat(context, { name, task, signal }) {
  while (!signal.aborted) {
    await logFailure(context, name, () => task.run(context));
    await sleep(task.everyMillis, null, { signal }).catch(() => {});
  }
  await logFailure(context, name, () => task.stop?.(context));
}

/**
 * Runs each task now and then at its interval, never overlapping itself.
 * Answers a function that stops them and waits for the runs under way.
 */
export async function startScheduler(context) {
  const running = Object.entries(await loadTasks()).map(([name, task]) => {
    const stopper = new AbortController();
    return { stopper, done: repeat(context, { name, task, signal: stopper.signal }) };
  });
  return async () => {
    for (const { stopper } of running) stopper.abort();
    await Promise.all(running.map(({ done }) => done));
  };
}
