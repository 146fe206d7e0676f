import { unavailable } from "./errors.mjs";
import { loadOnUse } from "./loading.mjs";

const loadPiscina = loadOnUse("piscina");

/** `{ pool, failure }`. When a worker can't start, its pool would leave callers waiting, so it is ended. */
function startPool(options) {
  const { Piscina } = loadPiscina();
  const pool = new Piscina({ minThreads: 0, ...options });
  const started = { pool, failure: null };
  pool.on("error", (error) => {
    started.failure = error;
    pool.destroy();
  });
  return started;
}

/** Threads that start at first use. A task that fails, or finds `maxWaiting` ahead of it, answers 503. */
export function createWorkerPool(workerUrl, { maxWaiting, ...piscinaOptions }) {
  let current = null;
  return {
    async run(task, name) {
      if (!current || current.failure) current = startPool({ filename: workerUrl.href, ...piscinaOptions });
      const used = current;
      if (used.pool.queueSize >= maxWaiting) throw unavailable();
      return used.pool.run(task, { name }).catch((error) => {
        throw unavailable(used.failure ?? error);
      });
    },
    close: async () => current?.pool.destroy(),
  };
}
