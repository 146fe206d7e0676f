import assert from "node:assert/strict";
import { beforeEach, it } from "node:test";

import { DAY, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { startTexting } from "./start-texting.mjs";

const ON_CALL_MOBILE = "+447700900555";

describeOnEachDatabase("texts that fail", (start) => {
  let gateway, service, sendAfter, messagesOf, outcomes;
  beforeEach(async (test) => {
    ({ gateway, service, sendAfter, messagesOf, outcomes } = await startTexting(start, test, {
      ON_CALL_MOBILE,
    }));
  });

  const attentionItems = async (wanted) =>
    (await bodyOf(service.staff.get("/dispatch/attention"))).items.filter(({ kind }) => kind === wanted);
  const failedTextItems = () => attentionItems("failedText");
  async function keepTrying() {
    for (let tries = 0; tries < 6; tries += 1) await sendAfter(MINUTE);
  }

  it("reach dispatch's attention while they keep failing, and can be sent again", async () => {
    gateway.answer = () => 500;
    const job = await service.addJob();
    await keepTrying();
    assert.deepEqual(
      (await failedTextItems()).map(({ jobId }) => jobId),
      [job.id],
    );
    await sendAfter(DAY);
    assert.deepEqual(await outcomes(job), ["booking gaveUp"]);

    gateway.answer = () => 200;
    const [failed] = await messagesOf(job);
    const { message } = await bodyOf(service.staff.post(`/dispatch/messages/${failed.id}/resend`));
    await sendAfter();
    assert.notEqual(message.id, failed.id);
    assert.deepEqual(gateway.taken, [{ id: message.id, to: failed.to, text: failed.text }]);
    assert.deepEqual(await failedTextItems(), []);
    assert.equal((await service.staff.post("/dispatch/messages/none/resend")).status, 404);
  });

  it("go again only once when the reply to Send again is lost", async () => {
    gateway.answer = () => 422;
    const job = await service.addJob();
    await sendAfter();
    gateway.answer = () => 200;
    const [[{ id }], key] = [await messagesOf(job), withKey()];
    for (let tries = 0; tries < 2; tries += 1) {
      const { message } = await bodyOf(service.staff.post(`/dispatch/messages/${id}/resend`, {}, key));
      await sendAfter();
      assert.deepEqual(
        gateway.taken.map((text) => text.id),
        [message.id],
      );
    }
  });

  it("leave dispatch's attention once a later step has made them out of date", async () => {
    const operator = await service.addOperator();
    const job = await service.addJob();
    await sendAfter();
    gateway.answer = () => 500;
    await runJobTo(operator, job, "accepted");
    await keepTrying();
    await sendAfter(DAY);
    assert.equal((await failedTextItems()).length, 1);

    gateway.answer = () => 200;
    await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "enRoute" }));
    await sendAfter();
    assert.deepEqual(await outcomes(job), ["booking sent", "accepted gaveUp", "enRoute sent"]);
    assert.deepEqual(await failedTextItems(), []);
  });

  it("leave dispatch's attention a week after their last try", async () => {
    gateway.answer = () => 500;
    await service.addJob();
    await keepTrying();
    await sendAfter(DAY);
    await sendAfter(5 * DAY);
    assert.equal((await failedTextItems()).length, 1);
    await sendAfter(2 * DAY);
    assert.deepEqual(await failedTextItems(), []);
  });

  it("can be cleared from dispatch's attention on a job that has ended", async () => {
    gateway.answer = () => 400;
    const job = await service.addJob();
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got it going" }));
    await sendAfter();
    const [item, ...others] = await failedTextItems();
    assert.deepEqual([item.label, others], [`${job.reference}: the "Cancelled" text has not gone`, []]);

    const { message } = await bodyOf(service.staff.post(`/dispatch/messages/${item.id}/dismiss`));
    assert.ok(message.status === "failed" && message.dismissedAt);
    assert.deepEqual(await failedTextItems(), []);
    assert.deepEqual(await attentionItems("textsFailing"), [], "one bad number is not a failing gateway");
  });

  it("show at the desk when they are for the on-call mobile, until the gateway takes them", async () => {
    gateway.answer = () => 503;
    await bodyOf((await service.addOperator()).post("/support/calls", { kind: "callback" }));
    service.advanceClock(4 * MINUTE);
    await service.runTasks("watch-support-calls");
    await keepTrying();
    assert.match(
      (await failedTextItems())[0].label,
      /^The on-call mobile has not had this text: .*call back/,
    );
    assert.match((await attentionItems("textsFailing"))[0].label, /^Texts are failing.* 1 text$/);

    gateway.answer = () => 200;
    await sendAfter(MINUTE);
    assert.deepEqual([await failedTextItems(), await attentionItems("textsFailing")], [[], []]);
  });
});
