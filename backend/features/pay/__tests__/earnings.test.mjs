import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, it } from "node:test";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { idsOf, readAllPages, refused } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

// Far from UK time, so that any use of the server's own zone shows.
process.env.TZ = "Pacific/Auckland";

/** Each case delivers £1 just before a period starts and £10 as it starts, then reads today, week and month. */
const PERIOD_STARTS = [
  [
    "the 23-hour day when the clocks go forward",
    "2027-03-28T00:00:00Z",
    "2027-03-28T22:59:00Z",
    [1000, 1100, 1100],
  ],
  ["the Monday after it", "2027-03-28T23:00:00Z", "2027-03-28T23:01:00Z", [1000, 1000, 1100]],
  [
    "the 25-hour day when the clocks go back",
    "2027-10-30T23:00:00Z",
    "2027-10-31T23:59:00Z",
    [1000, 1100, 1100],
  ],
  [
    "the Monday after it, the first of a month",
    "2027-11-01T00:00:00Z",
    "2027-11-01T00:01:00Z",
    [1000, 1000, 1000],
  ],
  ["a Monday midnight in winter", "2027-01-11T00:00:00Z", "2027-01-11T09:00:00Z", [1000, 1000, 1100]],
  ["a month's end in midweek, in summer", "2027-06-30T23:00:00Z", "2027-07-01T09:00:00Z", [1000, 1100, 1000]],
];

describeOnEachDatabase("Earnings", (start) => {
  let service;
  before(async () => (service = await start()));

  /** Accepts an hour before the tap, which reaches the server 25 minutes late. */
  async function deliverAt(operator, tapMillis, earningsPence) {
    service.setClock(tapMillis - 60 * 60000);
    const job = await service.addJob({ earningsPence });
    await runJobTo(operator, job, "accepted");
    service.setClock(tapMillis + 25 * 60000);
    const step = { status: "delivered", retroactive: true, code: job.handoverCode, at: new Date(tapMillis) };
    await bodyOf(operator.post(`/jobs/${job.id}/status`, step));
    return job;
  }

  async function copyDelivery({ id }, count) {
    const { db } = service.context;
    const ids = Array.from({ length: count }, () => randomUUID());
    async function copy(table, column, ownFields) {
      const row = await db.selectFrom(table).selectAll().where(column, "=", id).executeTakeFirstOrThrow();
      await db
        .insertInto(table)
        .values(ids.map((jobId) => ({ ...row, ...ownFields(jobId) })))
        .execute();
    }
    await copy("jobs", "id", (jobId) => ({ id: jobId, reference: jobId, trackingToken: jobId }));
    for (const table of ["assignments", "earnings"])
      await copy(table, "jobId", (jobId) => ({ id: randomUUID(), jobId }));
    return ids.map((jobId) => ({ id: jobId }));
  }

  for (const [name, startsAt, readAt, expected] of PERIOD_STARTS) {
    it(`count by the tap, in UK time, on ${name}`, async () => {
      const operator = await service.addOperator();
      await deliverAt(operator, Date.parse(startsAt) - 1, 100);
      await deliverAt(operator, Date.parse(startsAt), 1000);
      service.setClock(readAt);
      const { todayPence, weekPence, monthPence } = await bodyOf(operator.get("/earnings"));
      assert.deepEqual([todayPence, weekPence, monthPence], expected);
    });
  }

  it("and history are paged without gap or repeat, even among jobs of the same instant", async () => {
    const operator = await service.addOperator();
    const first = await deliverAt(operator, Date.parse("2027-05-05T12:00:00Z"), 100);
    const jobs = [first, ...(await copyDelivery(first, 52))];

    const entries = await readAllPages(operator, "/earnings", "entries");
    const history = await readAllPages(operator, "/jobs/history", "jobs");
    assert.deepEqual(
      [entries, history].map((pages) => pages.map(({ length }) => length)),
      [
        [50, 3],
        [50, 3],
      ],
    );
    assert.deepEqual(
      entries
        .flat()
        .map(({ jobId }) => jobId)
        .sort(),
      idsOf(jobs).sort(),
    );
    assert.deepEqual(idsOf(history.flat()).sort(), idsOf(jobs).sort());
    assert.equal((await bodyOf(operator.get("/earnings"))).todayPence, 5300);
    await refused(operator.get("/earnings?before=nonsense"), 422, "invalid");
  });
});
