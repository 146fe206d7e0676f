import assert from "node:assert/strict";
import { rm } from "node:fs/promises";
import { it } from "node:test";

import Database from "better-sqlite3";

import { jobBody } from "../../../e2e/support/service-client.mjs";
import { startTestService } from "../../__tests__/support/test-service.mjs";
import { identify } from "../../auth/sessions.mjs";
import { sqliteFile } from "../../data-folder.mjs";

it("refuses a write once its log file has been removed, since a crash would lose it", async (test) => {
  const { dataDir, staff, stop } = await startTestService({ settings: { LOG_LEVEL: "silent" } });
  test.after(stop);
  await rm(`${sqliteFile(dataDir)}-wal`);
  assert.equal((await staff.post("/dispatch/jobs", jobBody())).status, 503);
});

it("keeps each value under its own name when a newer release's command adds a column", async (test) => {
  const { context, addOperator, stop } = await startTestService();
  test.after(stop);
  const { token } = await addOperator();
  const before = await identify(context, token);

  const other = new Database(sqliteFile(context.config.dataDir));
  other.exec("alter table operators add column added text default 'New'").close();
  assert.deepEqual(await identify(context, token), {
    ...before,
    operator: { ...before.operator, added: "New" },
  });
});
