import assert from "node:assert/strict";
import { rm, writeFile } from "node:fs/promises";
import { describe, it } from "node:test";

import { sql } from "kysely";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase, startTestService } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";
import { photoFolder } from "../../../data-folder.mjs";

async function assertFailing({ anyone }, part) {
  const { status, body } = await anyone.get("/health/parts");
  const failing = Object.keys(body.parts).filter((name) => body.parts[name] !== "ok");
  assert.deepEqual([status, failing], [503, [part]]);
  assert.deepEqual(await bodyOf(anyone.get("/health")), { status: "degraded", failing });
}

describeOnEachDatabase("A sound service", (start) => {
  it("says that each part is well", async () => {
    const { anyone } = await start();
    const parts = { database: "ok", disk: "ok", photos: "ok", texts: "ok" };
    assert.deepEqual(await bodyOf(anyone.get("/health/parts")), { status: "ok", parts });
    assert.deepEqual(await bodyOf(anyone.get("/health")), { status: "ok" });
  });
});

describe("A monitor", () => {
  async function startQuietly(test) {
    const service = await startTestService({ settings: { LOG_LEVEL: "silent" } });
    test.after(service.stop);
    return service;
  }

  it("hears of a read-only database, and of its recovery", async (test) => {
    const service = await startQuietly(test);
    await sql`pragma query_only = on`.execute(service.context.db);
    await assertFailing(service, "database");
    await sql`pragma query_only = off`.execute(service.context.db);
    await waitUntil(async () => (await service.anyone.get("/health/parts")).status === 200);
  });

  it("hears that photos can't be stored, while Accept still works", async (test) => {
    const service = await startQuietly(test);
    const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
    await rm(photoFolder(service.dataDir), { recursive: true });
    await writeFile(photoFolder(service.dataDir), "in the way");

    await assertFailing(service, "photos");
    assert.equal((await operator.post(`/jobs/${job.id}/accept`)).status, 200);
  });
});
