import assert from "node:assert/strict";
import { beforeEach, it } from "node:test";

import { fitsOneSms } from "@recovery/common/rules/sms-text";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";
import { startSendingDueTexts, whenSendingPauses } from "../text-sender.mjs";
import { startTexting } from "./start-texting.mjs";

const OTHER_PHONE = "+447700900999";

describeOnEachDatabase("the customer's texts", (start) => {
  let gateway, service, sendAfter, messagesOf, outcomes;
  beforeEach(
    async (test) => ({ gateway, service, sendAfter, messagesOf, outcomes } = await startTexting(start, test)),
  );

  it("go out once each, in order, each update as one SMS, with the code and link only in reach of the customer", async () => {
    const operator = await service.addOperator({ name: "Siân Sample" });
    const job = await service.addJob();
    // With the clock stopped, no text counts as held up, however slow the machine.
    const stoppedAt = service.context.now();
    let ticks = 0;
    service.context.now = () => stoppedAt + (ticks += 1);
    const loaded = await runJobTo(operator, job, "loaded");
    await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "delivered", code: job.handoverCode }));
    await sendAfter();

    const kinds = ["booking", "accepted", "enRoute", "arrived", "loaded", "delivered"];
    assert.deepEqual(
      await outcomes(job),
      kinds.map((kind) => `${kind} sent`),
    );
    assert.deepEqual(
      gateway.tried,
      (await messagesOf(job)).map(({ id, to, text }) => ({ id, to, text })),
    );
    const [booking, , enRoute] = gateway.tried;
    assert.equal(booking.to, job.customerPhone);
    assert.ok(booking.text.includes(job.handoverCode) && booking.text.endsWith(job.trackingUrl));
    assert.match(enRoute.text, /Sian is on the way in truck CV21 TOW/);
    assert.deepEqual(
      gateway.tried.slice(1).filter(({ text }) => !fitsOneSms(text)),
      [],
    );
    assert.deepEqual(Object.keys(loaded.messages[0]), [
      "id",
      "kind",
      "status",
      "reason",
      "createdAt",
      "sentAt",
    ]);
  });

  it("are retried under the same id, and after an outage only the booking and latest step go", async () => {
    gateway.answer = () => 500;
    const job = await service.addJob();
    await runJobTo(await service.addOperator(), job, "arrived");
    await sendAfter(9 * SECOND);
    assert.ok(gateway.tried.length >= 2);
    assert.deepEqual(new Set(gateway.tried.map(({ id }) => id)), new Set([(await messagesOf(job))[0].id]));

    gateway.answer = () => 202;
    await sendAfter(MINUTE);
    assert.deepEqual(await outcomes(job), [
      "booking sent",
      "accepted overtaken",
      "enRoute overtaken",
      "arrived sent",
    ]);
    assert.equal(gateway.taken.length, 2);
  });

  it("hold up neither a step nor another job while the gateway hangs", async () => {
    gateway.answer = ({ to }) => (to === OTHER_PHONE ? 200 : "hang");
    const stuck = await service.addJob();
    assert.equal((await runJobTo(await service.addOperator(), stuck, "enRoute")).status, "enRoute");
    const other = await service.addJob({ customerPhone: OTHER_PHONE });
    await waitUntil(async () => (await outcomes(other))[0] === "booking sent");
    assert.deepEqual(await outcomes(stuck), ["booking waiting", "accepted waiting", "enRoute waiting"]);

    gateway.answer = () => 200;
    gateway.release(503);
    await sendAfter(MINUTE);
    assert.deepEqual(await outcomes(stuck), ["booking sent", "accepted overtaken", "enRoute sent"]);
  });

  it("give up on a post that is never answered, and try it again", async (test) => {
    gateway.answer = () => (gateway.tried.length === 1 ? "hang" : 200);
    const timers = test.mock.method(globalThis, "setTimeout");
    const job = await service.addJob();
    await waitUntil(() => gateway.tried.length);
    const [timeOut] = timers.mock.calls
      .map((call) => call.arguments)
      .find(([, millis]) => millis === 6 * SECOND);
    timeOut();
    await sendAfter(SECOND);
    assert.deepEqual(await outcomes(job), ["booking sent"]);
    assert.deepEqual(gateway.tried[1], gateway.tried[0]);
  });

  it("go out once when several processes share the outbox", async () => {
    gateway.answer = () => 503;
    const jobs = await Promise.all(Array.from({ length: 10 }, () => service.addJob()));
    await whenSendingPauses(service.context);
    gateway.answer = () => 200;
    // Senders share nothing but the database, so each copy of the context stands for a process.
    await sendAfter(
      MINUTE,
      Array.from({ length: 5 }, () => ({ ...service.context })),
    );
    assert.equal(gateway.taken.length, jobs.length);
    assert.equal(new Set(gateway.taken.map(({ id }) => id)).size, jobs.length);
  });

  it("are taken over by another process once a silent one's lease runs out", async () => {
    gateway.answer = () => (gateway.tried.length === 1 ? "hang" : 200);
    const job = await service.addJob();
    await waitUntil(() => gateway.tried.length);
    const second = { ...service.context };
    await startSendingDueTexts(second);
    await whenSendingPauses(second);
    assert.equal(gateway.tried.length, 1);

    service.advanceClock(MINUTE);
    await startSendingDueTexts(second);
    await whenSendingPauses(second);
    gateway.release(500);
    await sendAfter(MINUTE);
    assert.deepEqual(await outcomes(job), ["booking sent"]);
    assert.equal(gateway.tried.length, 2);
  });

  it("skip the old steps of a phone that is catching up", async () => {
    const operator = await service.addOperator();
    const job = await service.addJob();
    const { acceptedAt } = await runJobTo(operator, job, "accepted");
    await sendAfter();
    service.advanceClock(30 * MINUTE);
    for (const status of ["enRoute", "arrived"]) {
      await bodyOf(operator.post(`/jobs/${job.id}/status`, { status, at: acceptedAt }));
    }
    await sendAfter(10 * SECOND);
    assert.deepEqual((await outcomes(job)).slice(2), ["enRoute overtaken", "arrived sent"]);
  });

  it("tell of a hand-back and of a cancellation, with the support number", async () => {
    const operator = await service.addOperator();
    const job = await service.addJob();
    await runJobTo(operator, job, "accepted");
    await bodyOf(operator.post(`/jobs/${job.id}/problems`, { category: "breakdown", handBack: true }));
    await sendAfter();
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got it going" }));
    await sendAfter();
    assert.match(gateway.taken.at(-2).text, /finding another truck/);
    assert.match(gateway.taken.at(-1).text, /cancelled.*020 7946 0000/);
  });

  it("stop going to a wrong number once it is corrected", async () => {
    gateway.answer = () => 302;
    const job = await service.addJob();
    await whenSendingPauses(service.context);
    gateway.answer = () => 200;
    await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { customerPhone: OTHER_PHONE }));
    await sendAfter(MINUTE);
    assert.deepEqual(await outcomes(job), ["booking numberChanged", "booking sent"]);
    assert.deepEqual(
      gateway.taken.map(({ to }) => to),
      [OTHER_PHONE],
    );
  });

  it("are never tried on a landline, or without a gateway", async () => {
    const job = await service.addJob({ customerPhone: "029 2018 0123" });
    await sendAfter();
    assert.deepEqual(await outcomes(job), ["booking landline"]);
    assert.deepEqual(gateway.tried, []);

    const [message] = (await (await start()).addJob()).messages;
    assert.deepEqual([message.status, message.reason], ["notSent", "noGateway"]);
  });
});
