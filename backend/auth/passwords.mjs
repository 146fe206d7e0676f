import { availableParallelism } from "node:os";

import { unavailable } from "../errors.mjs";

const BCRYPT_COST = 10;
const MAX_WAITING = 1000;

async function startPool() {
  const { Piscina } = await import("piscina");
  return new Piscina({
    filename: new URL("password-worker.mjs", import.meta.url).href,
    minThreads: 0,
    // Half the cores at most, so that a rush of sign-ins leaves room for the day's work.
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: 60000,
  });
}

/** Hashes in worker threads, started at first use: on the main thread bcrypt stalls every other request. */
export function createPasswordHasher(cost = BCRYPT_COST) {
  let starting;

  async function run(name, task) {
    const pool = await (starting ??= startPool());
    if (pool.queueSize >= MAX_WAITING) throw unavailable();
    return pool.run({ ...task, cost }, { name });
  }

  return {
    hash: (password) => run("hash", { password }),
    /** `passwordHash` may be missing, for an account that doesn't exist. */
    matches: (password, passwordHash) => run("matches", { password, passwordHash }),
    close: async () => (await starting)?.destroy(),
  };
}
