import assert from "node:assert/strict";
import { before, it } from "node:test";

import { JOB_FIELDS } from "@recovery/common/rules/job-fields";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  idsOf,
  jobAt,
  readAllPages,
  refused,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, attentionLabelOf } from "../../../__tests__/support/vehicle-checks.mjs";
import { findJob } from "../../jobs/job-queries.mjs";

describeOnEachDatabase("The desk's lists", (start) => {
  let service;
  before(async () => (service = await start()));

  const found = async (query) =>
    idsOf((await bodyOf(service.staff.get(`/dispatch/jobs?${new URLSearchParams(query)}`))).jobs);

  it("have a column behind every field in the table of fields", async () => {
    const stored = await findJob(service.context.db, (await service.addJob()).id);
    assert.deepEqual(
      Object.keys(JOB_FIELDS).filter((name) => !(name in stored)),
      [],
    );
  });

  it("find a job by part of a name or plate, however it is typed", async () => {
    const job = await service.addJob({ customerName: "Siân O'Sample-Jones", registration: "CO07 XYZ" });
    await service.addJob();
    for (const q of [
      "sian",
      "JONES, Sian",
      "o’sample",
      "sample jones",
      "c0o7",
      "07 xy",
      job.reference.toLowerCase(),
    ]) {
      assert.deepEqual([q, await found({ q })], [q, [job.id]]);
    }
    for (const q of ["%", "_", "sian smith"]) assert.deepEqual(await found({ q }), []);
  });

  it("show an untaken live-lane job after two minutes, and the quotes that wait on an expired job", async () => {
    const [inLane, quoted] = [
      await service.addJob({ liveLane: true }),
      await service.addJob({ type: "quote" }),
    ];
    const operator = await service.addOperator();
    await bodyOf(operator.post(`/jobs/${quoted.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }));
    assert.deepEqual(await attentionKindsOf(service, inLane), []);
    service.advanceClock(2 * MINUTE);
    assert.deepEqual(await attentionKindsOf(service, inLane), ["liveLane"]);

    service.advanceClock(30 * MINUTE);
    await service.runTasks("expire-offers");
    assert.match(await attentionLabelOf(service, quoted, "expired"), /1 quote is waiting/);
  });

  it("give the phone's arrival time, and call a job late when it slips", async () => {
    const { operator, job, write } = await jobAt(service, "accepted");
    await bodyOf(write("eta", { minutes: 20 }));
    await runJobTo(operator, job, "enRoute");
    const { eta } = (await bodyOf(write("eta", { minutes: 60 }))).job;
    const [row] = (await bodyOf(service.staff.get(`/dispatch/jobs?q=${job.reference}`))).jobs;
    assert.ok(eta.earliest);
    for (const view of [row, await service.readJob(job.id)]) assertHas(view, { eta, late: true });
    assert.deepEqual(await attentionKindsOf(service, job), ["late"]);
  });

  it("find jobs by the UK dates of their booking, in summer time too", async () => {
    const bookAt = async (time) => {
      service.setClock(Date.parse(time));
      return (await service.addJob({ customerName: "Sample Summer" })).id;
    };
    const [lastOfJune, firstOfJuly] = [await bookAt("2040-06-30T22:50Z"), await bookAt("2040-06-30T23:10Z")];
    assert.deepEqual(await found({ from: "2040-06-30", to: "2040-06-30" }), [lastOfJune]);
    assert.deepEqual(await found({ from: "2040-07-01", q: "summer" }), [firstOfJuly]);
    for (const dates of ["from=30/06/2040", "from=2040-07-02&to=2040-07-01"]) {
      await refused(service.staff.get(`/dispatch/jobs?${dates}`), 422, "invalid");
    }
  });

  it("hold every live job in the one overview", async () => {
    await Promise.all(Array.from({ length: 51 }, () => service.addJob()));
    const { jobs, everyJob } = await bodyOf(service.staff.get("/dispatch/overview"));
    const pages = await readAllPages(service.staff, "/dispatch/jobs", "jobs");
    assert.deepEqual(idsOf(jobs), idsOf(pages[0]));
    assert.deepEqual(idsOf(everyJob).sort(), idsOf(pages.flat()).sort());
  });
});
