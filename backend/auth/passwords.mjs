import { availableParallelism } from "node:os";

import { unavailable } from "../errors.mjs";
import { loadOnUse } from "../loading.mjs";

const BCRYPT_COST = 10;
const MAX_WAITING = 1000;

const loadPiscina = loadOnUse("piscina");

/** `{ pool, failure }`. When a worker can't start, its pool would leave callers waiting, so it is ended. */
function startPool() {
  const { Piscina } = loadPiscina();
  const pool = new Piscina({
    filename: new URL("password-worker.mjs", import.meta.url).href,
    minThreads: 0,
    // Half the cores at most, so that a rush of sign-ins leaves room for the day's work.
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: 60000,
  });
  const started = { pool, failure: null };
  pool.on("error", (error) => {
    started.failure = error;
    pool.destroy();
  });
  return started;
}

/** Hashes in worker threads, started at first use: on the main thread bcrypt stalls every other request. */
export function createPasswordHasher(cost = BCRYPT_COST) {
  let current = null;

  async function run(name, task) {
    if (!current || current.failure) current = startPool();
    const used = current;
    if (used.pool.queueSize >= MAX_WAITING) throw unavailable();
    return used.pool.run({ ...task, cost }, { name }).catch((error) => {
      throw unavailable(used.failure ?? error);
    });
  }

  return {
    hash: (password) => run("hash", { password }),
    /** `passwordHash` may be missing, for an account that doesn't exist. */
    matches: (password, passwordHash) => run("matches", { password, passwordHash }),
    close: async () => current?.pool.destroy(),
  };
}
