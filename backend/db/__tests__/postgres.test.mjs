import assert from "node:assert/strict";
import { it } from "node:test";

import { withoutPostgres } from "../../__tests__/support/test-service.mjs";
import { openPool } from "../postgres.mjs";

it(
  "never reuses a connection that timed out inside a transaction",
  { skip: withoutPostgres },
  async (test) => {
    const pool = openPool(process.env.TEST_DATABASE_URL, { log: console, max: 1 });
    test.after(() => pool.end());
    const processOf = async (connection) =>
      (await connection.query("select pg_backend_pid() as id")).rows[0].id;

    const stalled = await pool.connect();
    const stalledProcess = await processOf(stalled);
    await stalled.query("begin");
    await assert.rejects(stalled.query({ text: "select pg_sleep(2)", query_timeout: 20 }), /timeout/);
    stalled.release();

    const nextProcess = await processOf(pool);
    assert.notEqual(nextProcess, stalledProcess);
    assert.equal(await processOf(pool), nextProcess);
  },
);
