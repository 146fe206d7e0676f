import assert from "node:assert/strict";
import { describe, it } from "node:test";

import Database from "better-sqlite3";
import pg from "pg";

import { bodyOf, CARDIFF, jobBody, STAFF } from "../../../e2e/support/service-client.mjs";
import { jobAt, trackingPathOf } from "../../__tests__/support/job-checks.mjs";
import {
  createPostgresDatabase,
  startTestService,
  withoutPostgres,
} from "../../__tests__/support/test-service.mjs";
import { sqliteFile } from "../../data-folder.mjs";

const SILENT = { LOG_LEVEL: "silent" };
const DOCUMENTED_CONNECTIONS = 14;

const statusesOf = async (requests) => [
  ...new Set((await Promise.all(requests)).map(({ status }) => status)),
];

describe("A lock held from outside", { concurrency: true }, () => {
  async function startWithOutsider(test) {
    const database = await createPostgresDatabase();
    const service = await startTestService({ settings: { ...SILENT, DATABASE_URL: database.url } });
    const outsider = new pg.Client(database.url);
    await outsider.connect();
    test.after(() => outsider.end().then(service.stop).then(database.drop));
    async function lockRow(table, id) {
      await outsider.query("begin");
      await outsider.query(`select 1 from ${table} where id = $1 for update`, [id]);
    }
    return { service, outsider, lockRow };
  }

  it("on one job refuses that job's writes alone, however many", { skip: withoutPostgres }, async (test) => {
    const { service, outsider, lockRow } = await startWithOutsider(test);
    const { operator, job } = await jobAt(service, "enRoute");
    const other = await service.addOperator();
    const arrive = () =>
      operator.post(`/jobs/${job.id}/status`, { status: "arrived" }, { "Idempotency-Key": "arrived" });

    await lockRow("jobs", job.id);
    const retries = Array.from({ length: 30 }, arrive);
    const unrelated = [
      service.staff.post("/dispatch/jobs", jobBody()),
      service.anyone.post("/dispatch/login", STAFF),
      other.post("/support/calls", { kind: "call" }),
      operator.post("/support/calls", { kind: "callback" }),
      other.get("/jobs/open"),
    ];
    assert.deepEqual([await statusesOf(unrelated), await statusesOf(retries)], [[200], [503]]);
    const { rowCount } = await outsider.query(
      "select 1 from pg_stat_activity where datname = current_database() and usename is not null and pid <> pg_backend_pid()",
    );
    assert.ok(rowCount <= DOCUMENTED_CONNECTIONS, `${rowCount} connections`);

    await outsider.query("commit");
    assert.equal((await bodyOf(arrive())).job.status, "arrived");
  });

  it("on one operator holds up no other's position", { skip: withoutPostgres }, async (test) => {
    const { service, lockRow } = await startWithOutsider(test);
    const [locked, free] = [await jobAt(service, "enRoute"), await jobAt(service, "enRoute")];

    await lockRow("operators", locked.operator.id);
    const [, reply] = await Promise.all(
      [locked, free].map(({ operator }) => operator.post("/location", CARDIFF)),
    );
    assert.equal(reply.status, 200);
    assert.equal((await bodyOf(service.anyone.get(trackingPathOf(free.job)))).truck.lat, CARDIFF.lat);
  });

  it("on one operator lets the others be swept", { skip: withoutPostgres }, async (test) => {
    const { service, lockRow } = await startWithOutsider(test);
    const { db, presence } = service.context;
    const [locked, free] = [await service.addOperator(), await service.addOperator()];
    const longAgo = "2020-01-01T00:00:00.000Z";
    await presence.flush();
    await db.updateTable("operators").set({ areaAt: longAgo, lastSeenAt: longAgo }).execute();

    await lockRow("operators", locked.id);
    await service.runTasks("silent-operators", "erase-old-areas");
    assert.deepEqual(
      await db.selectFrom("operators").select(["id", "online", "areaAt"]).orderBy("online").execute(),
      [
        { id: free.id, online: 0, areaAt: null },
        { id: locked.id, online: 1, areaAt: longAgo },
      ],
    );
  });

  it("on one lapsed offer lets the others expire", { skip: withoutPostgres }, async (test) => {
    const { service, lockRow } = await startWithOutsider(test);
    const jobs = [await service.addJob(), await service.addJob()];
    service.setClock(Date.parse(jobs[1].offerExpiresAt) + 1);

    await lockRow("jobs", jobs[0].id);
    await service.runTasks("expire-offers");
    const stored = await service.context.db
      .selectFrom("jobs")
      .select("status")
      .orderBy("createdAt")
      .execute();
    assert.deepEqual(stored, [{ status: "open" }, { status: "expired" }]);
  });

  it("on SQLite refuses writes while reads go on, and lets a waiting write through when freed", async (test) => {
    const service = await startTestService({ settings: SILENT });
    const outsider = new Database(sqliteFile(service.dataDir));
    test.after(() => service.stop(outsider.close()));
    const book = () => service.staff.post("/dispatch/jobs", jobBody());
    const read = () => statusesOf([service.anyone.get("/health"), service.staff.get("/dispatch/jobs")]);

    outsider.exec("begin immediate");
    assert.deepEqual(await statusesOf([book(), book(), book(), book()]), [503]);
    // The lock's holder is this very process, so it can let go only if the booking has not stalled it.
    const waiting = book();
    assert.deepEqual([await read(), await read()], [[200], [200]]);
    outsider.exec("commit");
    assert.equal((await waiting).status, 200);
  });
});
