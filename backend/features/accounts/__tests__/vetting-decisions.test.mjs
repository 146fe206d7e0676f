import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const reason = "The licence can't be read";

describeOnEachDatabase("A decision about an operator", (start) => {
  let service;
  before(async () => (service = await start()));

  const open = async ({ id }) => (await bodyOf(service.staff.get(`/dispatch/operators/${id}`))).operator;
  const decide = ({ id }, body, headers) =>
    service.staff.post(`/dispatch/operators/${id}/status`, body, headers);
  const review = ({ id }, body) => service.staff.post(`/dispatch/operators/${id}/review`, body);
  const matchesOf = async (operator) =>
    (await open(operator)).matches.map(({ kind, name, status, deleted }) => [kind, name, status, deleted]);

  async function send(operator, ...kinds) {
    const { mediaUrl } = await bodyOf(operator.upload());
    return operator.post("/me/documents", Object.fromEntries(kinds.map((kind) => [kind, mediaUrl])));
  }

  async function needsAttention({ id }) {
    const { items } = await bodyOf(service.staff.get("/dispatch/attention"));
    return items.some(({ operatorId }) => operatorId === id);
  }

  it("doesn't approve a name and documents that were swapped after they were seen", async () => {
    const applicant = await service.addOperator({ status: "pending" });
    const { version } = await open(applicant);
    await bodyOf(applicant.patch("/me", { name: "Sample Other" }));
    await bodyOf(send(applicant, "licenceFront", "licenceBack", "id", "selfie"));

    const error = await refused(decide(applicant, { status: "approved", version }), 409, "changed");
    assert.deepEqual(error.changes, ["Their name is now Sample Other", "Their documents have changed"]);
    assert.equal((await open(applicant)).status, "pending");
    await bodyOf(decide(applicant, { status: "approved", version: error.version }));
  });

  it("doesn't reject someone whom a colleague has approved, and answers that colleague's retry", async () => {
    const applicant = await service.addOperator({ status: "pending" });
    const [{ version }, key] = [await open(applicant), withKey()];
    await bodyOf(decide(applicant, { status: "approved", version }, key));

    const error = await refused(decide(applicant, { status: "rejected", reason, version }), 409, "changed");
    assert.deepEqual(error.changes, ["They are now approved"]);
    await bodyOf(decide(applicant, { status: "approved", version }, key));
  });

  it("doesn't mark an unseen plate as checked, but suspends whatever the operator edits", async () => {
    const operator = await service.addOperator();
    const { version } = await open(operator);
    await bodyOf(operator.patch("/me", { truckPlate: "LS71 NEW" }));
    await refused(review(operator, { version }), 409, "changed");
    await bodyOf(decide(operator, { status: "suspended", reason, version }));
  });

  it("names the photos to take again, and keeps the others", async () => {
    const applicant = await service.addOperator({ status: "pending" });
    const { operator: before } = await bodyOf(
      decide(applicant, { status: "rejected", reason, retake: ["selfie", "id"] }),
    );
    assert.deepEqual((await bodyOf(applicant.get("/me"))).operator.retake, ["id", "selfie"]);
    assert.deepEqual(Object.keys((await refused(send(applicant, "id"), 422, "invalid")).fields), ["selfie"]);

    await bodyOf(send(applicant, "id", "selfie"));
    const { status, retake, documents } = await open(applicant);
    const kept = documents.map(({ mediaUrl }, index) => mediaUrl === before.documents[index].mediaUrl);
    assert.deepEqual([status, retake, kept], ["pending", undefined, [true, true, false, false]]);
  });

  it("takes a suspended operator's documents once asked for, and leaves them suspended", async () => {
    const operator = await service.addOperator({ status: "suspended" });
    await refused(send(operator, "licenceFront"), 409, "conflict");
    await bodyOf(decide(operator, { status: "suspended", reason, retake: ["licenceFront"] }));
    assert.equal(await needsAttention(operator), false);

    assert.equal((await bodyOf(send(operator, "licenceFront"))).operator.status, "suspended");
    assert.equal(await needsAttention(operator), true);
    await refused(send(operator, "licenceFront"), 409, "conflict");
    await bodyOf(review(operator));
    assert.equal(await needsAttention(operator), false);
  });

  it("leaves a suspended operator their jobs and pay", async () => {
    const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
    await runJobTo(operator, job, "delivered");
    await bodyOf(decide(operator, { status: "suspended", reason }));
    assert.equal((await bodyOf(operator.get("/jobs/history"))).jobs[0].id, job.id);
    assert.equal((await bodyOf(operator.get(`/jobs/${job.id}`))).job.outcome, "delivered");
    assert.equal((await bodyOf(operator.get("/earnings"))).entries[0].amountPence, 8500);
  });

  it("is made knowing whose mobile or plate it is, and after a deletion only what job records keep", async () => {
    const same = { mobile: "07700 900321", truckPlate: "MA21 TCH" };
    const [barred, retired] = [
      await service.addOperator({ ...same, name: "Sample Barred" }),
      await service.addOperator({ truckPlate: same.truckPlate, name: "Sample Retired" }),
    ];
    for (const operator of [barred, retired]) await runJobTo(operator, await service.addJob(), "delivered");
    await bodyOf(decide(barred, { status: "suspended", reason }));
    await bodyOf(retired.post("/me/delete", { password: retired.password }));
    const applicant = await service.addOperator({ ...same, status: "pending" });
    assert.deepEqual(await matchesOf(applicant), [
      ["mobile", "Sample Barred", "suspended", false],
      ["plate", "Sample Barred", "suspended", false],
      ["pastJobs", "Sample Retired", null, true],
    ]);
    assert.doesNotMatch(JSON.stringify(await bodyOf(applicant.get("/me"))), /Barred/);

    await bodyOf(barred.post("/me/delete", { password: barred.password }));
    assert.deepEqual(await matchesOf(applicant), [
      ["pastJobs", "Sample Retired", null, true],
      ["pastJobs", "Sample Barred", "suspended", true],
    ]);
  });

  it("asks for all four photos once a rejected operator's have been erased", async () => {
    const applicant = await service.addOperator({ status: "pending" });
    await bodyOf(decide(applicant, { status: "rejected", reason, retake: ["selfie"] }));
    service.advanceClock(31 * DAY);
    await service.runTasks("purge-account-data");
    const { fields } = await refused(send(applicant, "selfie"), 422, "invalid");
    assert.deepEqual(Object.keys(fields), ["licenceFront", "licenceBack", "id"]);
  });
});
