import assert from "node:assert/strict";
import { before, it } from "node:test";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { idsOf, jobAt, kindsOf, refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { isUniqueViolation } from "../../../db/failures.mjs";

const times = (length, make) => Promise.all(Array.from({ length }, make));
const accept = (operator, job, headers) => operator.post(`/jobs/${job.id}/accept`, {}, headers);

describeOnEachDatabase("Accepting an offer", (start) => {
  let service;
  before(async () => (service = await start()));

  it("gives one winner when 50 operators accept one job at once", async () => {
    const operators = [];
    while (operators.length < 50) operators.push(await service.addOperator());
    const job = await service.addJob();
    const replies = await Promise.all(operators.map((operator) => bodyOf(accept(operator, job, withKey()))));

    const winners = operators.filter((_, index) => replies[index].result === "ok");
    const { assignedOperatorId, messages } = await service.readJob(job.id);
    assert.deepEqual(idsOf(winners), [assignedOperatorId]);
    assert.deepEqual(
      replies.filter(({ result }) => result !== "ok"),
      Array(49).fill({ result: "taken" }),
    );
    assert.deepEqual(kindsOf(messages), ["booking", "accepted"]);
  });

  it("gives one job to an operator who accepts 50 at once, and leaves the rest open", async () => {
    const operator = await service.addOperator();
    const jobs = await times(50, () => service.addJob());
    const replies = await Promise.all(jobs.map((job) => accept(operator, job)));

    const outcomes = replies.map(({ body }) => body.result ?? body.error.code).sort();
    assert.deepEqual(outcomes, [...Array(49).fill("busy"), "ok"]);
    const open = idsOf((await bodyOf(operator.get("/jobs/open"))).jobs);
    assert.equal(jobs.filter(({ id }) => open.includes(id)).length, 49);
  });

  it("answers ok to the winner again, with or without the key, and changes nothing", async () => {
    const [operator, job, key] = [await service.addOperator(), await service.addJob(), withKey()];
    const replies = await Promise.all(
      [key, key, undefined].map((headers) => bodyOf(accept(operator, job, headers))),
    );
    assert.equal(replies[0].job.customerPhone, "+447700900123");
    assert.equal(replies[0].job.customerPhoneTextable, true);
    for (const reply of replies) assert.deepEqual(reply, { result: "ok", job: replies[0].job });
    assert.deepEqual((await bodyOf(operator.get("/me"))).activeJob, replies[0].job);
  });

  it("lets a loser try again under the same key once the job reopens", async () => {
    const { job, dispatch } = await jobAt(service, "accepted");
    const [loser, key] = [await service.addOperator(), withKey()];
    assert.equal((await bodyOf(accept(loser, job, key))).result, "taken");
    await bodyOf(dispatch("release", { reason: "No answer" }));
    assert.equal((await bodyOf(accept(loser, job, key))).result, "ok");
  });

  it("refuses a quote job, and calls a cancelled one expired", async () => {
    const operator = await service.addOperator();
    await refused(accept(operator, await service.addJob({ type: "quote" })), 409, "conflict");
    await refused(accept(operator, { id: "no-such-job" }), 404, "not_found");
    const job = await service.addJob();
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started after all" }));
    assert.deepEqual(await bodyOf(accept(operator, job)), { result: "expired" });
  });

  it("never leaves a job with an operator whose suspension raced their accept", async () => {
    for (let round = 0; round < 12; round += 1) {
      const [operator, job] = [await service.addOperator(), await service.addJob()];
      const suspension = { status: "suspended", reason: "Licence expired" };
      const racers = [
        () => accept(operator, job),
        () => bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/status`, suspension)),
      ];
      await Promise.all((round % 2 ? racers : racers.toReversed()).map((race) => race()));
      const { status, assignedOperatorId } = await service.readJob(job.id);
      assert.deepEqual([status, assignedOperatorId], ["open", null]);
    }
  });

  it("has the database itself refuse a second operator, a second job and a second earning", async () => {
    const { db } = service.context;
    const [busy, paid] = [await jobAt(service, "accepted"), await jobAt(service, "delivered")];
    const refusesRow = (table, row) =>
      assert.rejects(
        db
          .insertInto(table)
          .values({ id: "second", ...row })
          .execute(),
        isUniqueViolation,
      );
    const at = new Date().toISOString();

    await refusesRow("assignments", { jobId: busy.job.id, operatorId: paid.operator.id, acceptedAt: at });
    await refusesRow("assignments", { jobId: paid.job.id, operatorId: busy.operator.id, acceptedAt: at });
    await refusesRow("earnings", {
      jobId: paid.job.id,
      operatorId: busy.operator.id,
      amountPence: 1,
      earnedAt: at,
    });
  });
});
