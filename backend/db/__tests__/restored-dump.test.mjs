import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { sql } from "kysely";

import { bodyOf } from "../../../e2e/support/service-client.mjs";
import {
  createPostgresDatabase,
  startTestService,
  withoutPostgres,
} from "../../__tests__/support/test-service.mjs";

describe("While a PostgreSQL dump is being restored", { skip: withoutPostgres }, () => {
  /** Takes a table through pg_restore's stages: gone, empty, then filled and keyed. Answers a poll at each. */
  async function pollWhileRestoring(test, table, key) {
    const database = await createPostgresDatabase();
    const service = await startTestService({ settings: { LOG_LEVEL: "silent", DATABASE_URL: database.url } });
    test.after(() => service.stop().then(database.drop));
    const [operator] = await Promise.all([service.addOperator(), service.addJob()]);
    const pollAfter = (statement) =>
      sql
        .raw(statement)
        .execute(service.context.db)
        .then(() => operator.get("/jobs/open"));

    const gone = await pollAfter(`create table dumped as table ${table}; drop table ${table} cascade`);
    const empty = await pollAfter(`create table ${table} (like dumped)`);
    const { jobs } = await bodyOf(
      pollAfter(`insert into ${table} table dumped; alter table ${table} add primary key (${key})`),
    );
    return { meanwhile: [gone.status, empty.status], offersAfter: jobs.length };
  }
  const REFUSED_THEN_WHOLE = { meanwhile: [503, 503], offersAfter: 1 };

  it("nobody is signed out", async (test) => {
    assert.deepEqual(await pollWhileRestoring(test, "sessions", "token_hash"), REFUSED_THEN_WHOLE);
  });

  it("offers that have yet to be loaded are not taken for gone", async (test) => {
    assert.deepEqual(await pollWhileRestoring(test, "jobs", "id"), REFUSED_THEN_WHOLE);
  });
});
