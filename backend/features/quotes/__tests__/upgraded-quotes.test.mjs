import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { it } from "node:test";

import Database from "better-sqlite3";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { unpackRelease } from "../../../__tests__/support/stored-release.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";
import { sqliteFile } from "../../../data-folder.mjs";

/** `jobStatuses` maps each quote's id to the status of its job, in the order that they were awarded. */
function addAcceptedQuotes(dataDir, jobStatuses) {
  const database = new Database(sqliteFile(dataDir));
  const insert = database.prepare(`
    insert into quotes (id, job_id, operator_id, price_pence, eta_minutes, status, created_at, settled_at)
    select :id, jobs.id, operator_id, 15000, 45, 'accepted', :at, :at
    from jobs join assignments on job_id = jobs.id
    where status = :status order by assignments.accepted_at desc limit 1
  `);
  for (const [index, [id, status]] of Object.entries(jobStatuses).entries()) {
    insert.run({ id, status, at: new Date(index).toISOString() });
  }
  database.close();
}

it("an upgrade leaves a job only the accepted quote of whoever has it or finished it", async (test) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), "recovery-"));
  const { time } = await unpackRelease("0.2.0", dataDir);
  const awards = { first: "delivered", second: "delivered", left: "handedBack", working: "loaded" };
  addAcceptedQuotes(dataDir, awards);
  const service = await startTestService({ settings: { DATA_DIR: dataDir }, now: () => time });
  test.after(() => service.stop().then(() => rm(dataDir, { recursive: true })));

  const { quotes } = await bodyOf(service.staff.get("/dispatch/quotes"));
  const outcomes = new Map(quotes.map(({ id, status, reason }) => [id, reason ?? status]));
  assert.deepEqual(
    Object.keys(awards).map((id) => outcomes.get(id)),
    ["leftJob", "accepted", "leftJob", "accepted"],
  );
});
