import assert from "node:assert/strict";
import { before, it } from "node:test";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

describeOnEachDatabase("The record of staff actions", (start) => {
  let service;
  before(async () => (service = await start()));

  const readActions = async () => (await bodyOf(service.staff.get("/dispatch/actions"))).actions;

  async function subjectOf(path, body) {
    service.advanceClock(1000);
    await bodyOf(service.staff.post(`/dispatch${path}`, body));
    const [{ job, operator }] = await readActions();
    return [job?.reference, operator?.name];
  }

  it("names the job and the operator that each action concerned", async () => {
    const operator = await service.addOperator({ name: "Sample Driver" });
    const [job, quoteJob] = [await service.addJob(), await service.addJob({ type: "quote" })];
    const terms = { pricePence: 15000, etaMinutes: 45 };
    const { quote } = await bodyOf(operator.post(`/jobs/${quoteJob.id}/quotes`, terms));
    await runJobTo(operator, job, "enRoute");
    await bodyOf(operator.post(`/jobs/${job.id}/problems`, { category: "access", handBack: false }));
    const { call } = await bodyOf(operator.post("/support/calls", { kind: "call", jobId: job.id }));
    const { reports, messages } = await service.readJob(job.id);

    for (const [path, body, subject] of [
      [`/quotes/${quote.id}/decline`, {}, [quoteJob.reference, operator.name]],
      [`/reports/${reports[0].id}/resolve`, {}, [job.reference, operator.name]],
      [`/support/calls/${call.id}`, { status: "claimed" }, [job.reference, operator.name]],
      [`/messages/${messages[0].id}/resend`, {}, [job.reference, undefined]],
      [`/jobs/${job.id}/cancel`, { reason: "Started by itself" }, [job.reference, undefined]],
      [`/operators/${operator.id}/reset-code`, {}, [undefined, operator.name]],
    ]) {
      assert.deepEqual(await subjectOf(path, body), subject, path);
    }
  });

  it("holds a retried write once, and each write that really ran again", async () => {
    const [job, operator] = [await service.addJob(), await service.addOperator()];
    async function rowsAfterTwoTries(path, id, key, body) {
      for (let tries = 0; tries < 2; tries += 1)
        await bodyOf(service.staff.post(path.replace(":id", id), body, key));
      return (await readActions()).filter(
        ({ action, subjectId }) => action.startsWith(`POST ${path}`) && subjectId === id,
      ).length;
    }
    const { call } = await bodyOf(operator.post("/support/calls", { kind: "call" }));
    const key = withKey();
    assert.equal(
      await rowsAfterTwoTries("/dispatch/jobs/:id/cancel", job.id, key, { reason: "It started" }),
      1,
    );
    assert.equal(await rowsAfterTwoTries("/dispatch/operators/:id/reset-code", operator.id, withKey()), 1);
    assert.equal(
      await rowsAfterTwoTries("/dispatch/support/calls/:id", call.id, key, { status: "claimed" }),
      2,
    );
  });

  it("keeps the approval of an operator who deletes their account, but not their name", async () => {
    const operator = await service.addOperator({ name: "Sample Leaver" });
    await bodyOf(operator.post("/me/delete", { password: operator.password }));

    const actions = await readActions();
    assert.equal(
      actions.find(({ subjectId }) => subjectId === operator.id).operator.name,
      "Deleted operator",
    );
    assert.doesNotMatch(JSON.stringify(actions), /Leaver/);
  });
});
