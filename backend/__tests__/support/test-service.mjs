import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, describe } from "node:test";

import { toMillis } from "@recovery/common/rules/time-spans";
import pg from "pg";

import { connectToService, TEST_SETTINGS } from "../../../e2e/support/service-client.mjs";
import { readConfig } from "../../config.mjs";
import { startServer } from "../../server.mjs";
import { openSocket } from "./test-socket.mjs";

const CHEAPEST_BCRYPT_COST = 4;
const { TEST_DATABASE_URL } = process.env;

/** The `skip` option of a test that needs PostgreSQL. */
export const withoutPostgres = !TEST_DATABASE_URL && "TEST_DATABASE_URL is not set";

export async function runOnPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A new, empty database on the test server. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnPostgres(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  return { name, url, drop: () => runOnPostgres(`drop database if exists ${name} with (force)`) };
}

/**
 * The real service in this process, on a free port, with a clock that runs but can be moved.
 * Periodic work is off unless `workers` is true; a test calls a worker's `run(context)` itself.
 */
export async function startTestService({ settings = {}, workers = false, ...options } = {}) {
  const scratch = await mkdtemp(path.join(tmpdir(), "recovery-"));
  let clockOffset = 0;
  const { app, context, url, close } = await startServer(
    readConfig({ ...TEST_SETTINGS, DATA_DIR: scratch, ...settings }),
    { now: () => Date.now() + clockOffset, passwordCost: CHEAPEST_BCRYPT_COST, workers, ...options },
  );
  const client = await connectToService(url);
  // The built-in staff caller stays signed in however far a test moves the clock.
  await context.db.updateTable("sessions").set({ expiresAt: null }).execute();
  const sockets = [];

  return {
    ...client,
    app,
    context,
    advanceClock: (millis) => void (clockOffset += millis),
    setClock: (instant) => void (clockOffset = toMillis(instant) - Date.now()),
    async openSocket(auth) {
      const socket = await openSocket(url, auth);
      sockets.push(socket);
      return socket;
    },
    async stop() {
      for (const socket of sockets) socket.close();
      await close();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}

async function startOnPostgres({ settings, ...options } = {}) {
  const database = await createPostgresDatabase();
  const service = await startTestService({
    ...options,
    settings: { DATABASE_URL: database.url, ...settings },
  });
  return { ...service, stop: () => service.stop().then(database.drop) };
}

/** Two quiet services on one new database, stopped when `test` ends. */
export async function startTwoOnPostgres(test) {
  const database = await createPostgresDatabase();
  const settings = { LOG_LEVEL: "silent", DATABASE_URL: database.url };
  // Together, so that they race to migrate and to create the first staff account.
  const [first, second] = await Promise.all([startTestService({ settings }), startTestService({ settings })]);
  test.after(() => Promise.all([first.stop(), second.stop()]).then(database.drop));
  return { database, first, second };
}

function describeWith(title, options, startService, block) {
  describe(title, options, () => {
    const running = new Set();
    block(async (startOptions) => {
      const service = await startService(startOptions);
      running.add(service);
      return Object.assign({}, service, { stop: async () => running.delete(service) && service.stop() });
    });
    after(() => Promise.all([...running].map((service) => service.stop())));
  });
}

/** Runs `block(start)` on SQLite and on PostgreSQL. Whatever `start()` starts is stopped when the block ends. */
export function describeOnEachDatabase(title, block) {
  describeWith(`${title}, on SQLite`, {}, startTestService, block);
  describeWith(`${title}, on PostgreSQL`, { skip: withoutPostgres }, startOnPostgres, block);
}
