import { setTimeout as sleep } from "node:timers/promises";

import { loadFolder } from "./load-folder.mjs";

async function logFailure(context, worker, work) {
  try {
    await work();
  } catch (err) {
    context.log.error({ err, worker }, "Periodic work failed");
  }
}

async function repeat(context, { name, worker, signal }) {
  while (!signal.aborted) {
    await logFailure(context, name, () => worker.run(context));
    await sleep(worker.everyMillis, null, { signal }).catch(() => {});
  }
  await logFailure(context, name, () => worker.stop?.(context));
}

/**
 * Runs each `{everyMillis, run, stop?}` in workers/, now and then at its interval, never overlapping itself.
 * Answers a function that stops them and waits for the runs under way.
 */
export async function startWorkers(context) {
  const running = (await loadFolder(new URL("workers/", import.meta.url))).map(([name, module]) => {
    const stopper = new AbortController();
    return { stopper, done: repeat(context, { name, worker: module.default, signal: stopper.signal }) };
  });
  return async () => {
    for (const { stopper } of running) stopper.abort();
    await Promise.all(running.map(({ done }) => done));
  };
}
