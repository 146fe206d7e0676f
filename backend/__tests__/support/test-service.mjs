import { randomUUID } from "node:crypto";
import { after, describe } from "node:test";

import pg from "pg";

import { connectToService } from "../../../e2e/support/service-client.mjs";
import { startServiceInProcess } from "../../../e2e/support/service-in-process.mjs";
import { openSocket } from "./test-socket.mjs";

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

/** The service in this process with its callers. Periodic work is off unless `scheduler` is true. */
export async function startTestService(options) {
  const server = await startServiceInProcess({ scheduler: false, ...options });
  const client = await connectToService(server.url);
  // The built-in staff caller stays signed in however far a test moves the clock.
  await server.context.db.updateTable("sessions").set({ expiresAt: null }).execute();
  const sockets = [];

  return {
    ...server,
    ...client,
    async openSocket(auth) {
      const socket = await openSocket(server.url, auth);
      sockets.push(socket);
      return socket;
    },
    async stop() {
      for (const socket of sockets) socket.close();
      await server.stop();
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
