import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { toMillis } from "@recovery/common/rules/time-spans";

import { hash, matches } from "../../backend/auth/password-worker.mjs";
import { readConfig } from "../../backend/config.mjs";
import { loadTasks } from "../../backend/scheduler.mjs";
import { startServer } from "../../backend/server.mjs";
import { TEST_SETTINGS } from "./service-client.mjs";

// Real bcrypt at its lowest cost, which is too quick to need a thread.
const CHEAP_PASSWORDS = {
  hash: async (password) => hash({ password, cost: 4 }),
  matches: async (password, passwordHash) => matches({ password, passwordHash, cost: 4 }),
  close() {},
};

/**
 * The real service in this process, on a free port and a new database, with a clock that runs but can be moved.
 * `options` are those of `startServer`: with `scheduler: false`, only `runTasks` does the periodic work.
 */
export async function startServiceInProcess({ settings = {}, ...options } = {}) {
  const scratch = await mkdtemp(path.join(tmpdir(), "recovery-"));
  let clockOffset = 0;
  const { app, context, url, close } = await startServer(
    readConfig({ ...TEST_SETTINGS, DATA_DIR: scratch, ...settings }),
    { now: () => Date.now() + clockOffset, passwords: CHEAP_PASSWORDS, ...options },
  );

  return {
    url,
    dataDir: context.config.dataDir,
    app,
    context,
    advanceClock: (millis) => void (clockOffset += millis),
    setClock: (instant) => void (clockOffset = toMillis(instant) - Date.now()),
    /** Runs the named periodic tasks once, or all of them. */
    async runTasks(...names) {
      const tasks = await loadTasks();
      for (const name of names.length ? names : Object.keys(tasks)) await tasks[name].run(context);
    },
    async stop() {
      await close();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
