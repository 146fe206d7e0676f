import { availableParallelism } from "node:os";

import { createWorkerPool } from "../worker-pool.mjs";

const BCRYPT_COST = 10;

/** Hashes in worker threads: on the main thread bcrypt stalls every other request. */
export function createPasswordHasher(cost = BCRYPT_COST) {
  const pool = createWorkerPool(new URL("password-worker.mjs", import.meta.url), {
    // Half the cores at most, so that a rush of sign-ins leaves room for the day's work.
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    maxWaiting: 1000,
    idleTimeout: 60000,
  });
  const run = (name, task) => pool.run({ ...task, cost }, name);

  return {
    hash: (password) => run("hash", { password }),
    /** `passwordHash` may be missing, for an account that doesn't exist. */
    matches: (password, passwordHash) => run("matches", { password, passwordHash }),
    close: pool.close,
  };
}
