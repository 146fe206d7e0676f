import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { jobAt, refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, BREAKDOWN } from "../../../__tests__/support/vehicle-checks.mjs";

const TOLL = { amountPence: 670, reason: "Toll" };
const WASTED = { payLinePence: 3000, payLineReason: "Wasted journey" };

describeOnEachDatabase("A pay line", (start) => {
  let service;
  before(async () => {
    service = await start();
    service.setClock("2027-02-10T12:00:00Z");
  });

  const addLine = ({ job, operator }, line, headers) =>
    service.staff.post(`/dispatch/jobs/${job.id}/pay-lines`, { operatorId: operator.id, ...line }, headers);
  const linesOf = async ({ job }) =>
    (await service.readJob(job.id)).payLines.map((line) => [line.operatorId, line.amountPence]);

  it("reaches the job, its row, and the operator's earnings and history", async () => {
    const run = await jobAt(service, "delivered");
    const { job, operator } = run;
    const socket = await service.openSocket({ token: operator.token });
    await bodyOf(addLine(run, TOLL));
    const reply = await bodyOf(addLine(run, { amountPence: -170, reason: "The toll was £5" }));
    assertHas(reply.job, { earningsPence: 8500, owedPence: 9000 });
    assert.deepEqual(await socket.waitFor(LIVE.payChanged), { jobId: job.id });

    const [row] = (await bodyOf(service.staff.get(`/dispatch/jobs?q=${job.reference}`))).jobs;
    assert.equal(row.owedPence, 9000);
    const { todayPence, entries } = await bodyOf(operator.get("/earnings"));
    assert.equal(todayPence, 9000);
    assert.deepEqual(
      entries.map(({ kind, reason }) => `${kind}: ${reason}`),
      ["payLine: The toll was £5", "payLine: Toll", "job: Delivered"],
    );
    const [past] = (await bodyOf(operator.get("/jobs/history"))).jobs;
    assertHas(past, { earningsPence: 8500, owedPence: 9000 });
    assert.deepEqual(
      past.payLines.map((line) => line.amountPence),
      [670, -170],
    );
  });

  it("is added once under one key, and is held back by a colleague's unseen line", async () => {
    const run = await jobAt(service, "enRoute");
    const { version } = await service.readJob(run.job.id);
    const key = withKey();
    await Promise.all([1, 2].map(() => bodyOf(addLine(run, { ...TOLL, version }, key))));
    const { changes } = await refused(addLine(run, { ...TOLL, version }, withKey()), 409, "changed");
    assert.deepEqual(changes, ["Pay line of £6.70 for Sample Operator: Toll"]);
    assert.deepEqual(await linesOf(run), [[run.operator.id, 670]]);
  });

  it("needs an operator who has had the job, an amount and a reason", async () => {
    const run = await jobAt(service, "accepted");
    const faults = [
      { operatorId: (await service.addOperator()).id },
      { reason: " " },
      ...[0, 6.7, 1000001, -1000001].map((amountPence) => ({ amountPence })),
    ];
    for (const fault of faults) {
      const { fields } = await refused(addLine(run, { ...TOLL, ...fault }), 422, "invalid");
      assert.deepEqual(Object.keys(fields), Object.keys(fault));
    }
  });

  for (const action of ["cancel", "release", "reassign"]) {
    it(`goes with ${action} to the operator who loses the job, and to no other`, async () => {
      const run = await jobAt(service, "enRoute");
      const next = await service.addOperator();
      const { job } = await bodyOf(
        run.dispatch(action, { reason: "Not needed", operatorId: next.id, ...WASTED }),
      );
      assertHas(job, { owedPence: 3000, owedToOthersPence: action === "reassign" ? 3000 : 0 });
      assertHas((await bodyOf(run.operator.get(`/jobs/${job.id}`))).job, {
        earningsPence: null,
        owedPence: 3000,
      });
      assertHas(await bodyOf(next.get("/earnings")), { todayPence: 0, entries: [] });
      assert.doesNotMatch(JSON.stringify((await next.get(`/jobs/${job.id}`)).body), /Wasted/);
    });
  }

  it("goes to whoever still has the vehicle, and only if the action goes through", async () => {
    const run = await jobAt(service, "loaded");
    await bodyOf(run.write("problems", BREAKDOWN));
    await refused(
      run.dispatch("reassign", { operatorId: (await service.addOperator()).id, ...WASTED }),
      422,
      "invalid",
    );
    const cancellation = { reason: "Not needed", dropOff: "Sample yard" };
    await refused(run.dispatch("cancel", { ...cancellation, payLinePence: 3000 }), 422, "invalid");
    await bodyOf(run.dispatch("cancel", { ...cancellation, ...WASTED }));
    assert.deepEqual(await linesOf(run), [[run.operator.id, 3000]]);
  });

  it("can't go with cancelling an untaken job, for which nothing is owed", async () => {
    const path = `/dispatch/jobs/${(await service.addJob()).id}/cancel`;
    await refused(service.staff.post(path, { reason: "Not needed", ...WASTED }), 422, "invalid");
    assert.equal((await bodyOf(service.staff.post(path, { reason: "Not needed" }))).job.owedPence, 0);
  });

  it("goes with a report's first resolution alone", async () => {
    const run = await jobAt(service, "arrived");
    const { report } = await bodyOf(run.write("problems", BREAKDOWN));
    const resolve = (key) => service.staff.post(`/dispatch/reports/${report.id}/resolve`, WASTED, key);
    const key = withKey();
    await bodyOf(resolve(key));
    await bodyOf(resolve(key));
    await refused(resolve(withKey()), 409, "conflict");
    assert.deepEqual(await linesOf(run), [[run.operator.id, 3000]]);
  });
});
