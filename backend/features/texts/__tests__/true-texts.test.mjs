import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, it } from "node:test";

import { HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { inTransaction } from "../../../db/transaction.mjs";
import { jobAt, refused, timeOf, trackingTokenOf } from "../../../__tests__/support/job-checks.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";
import { addToOutbox } from "../outbox.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { startTexting } from "./start-texting.mjs";

describeOnEachDatabase("a text goes only while it is true", (start) => {
  let gateway, service, sendAfter, messagesOf, outcomes;
  beforeEach(async (test) => {
    ({ gateway, service, sendAfter, messagesOf, outcomes } = await startTexting(start, test));
  });

  async function duringOutage(work) {
    gateway.answer = () => 503;
    const result = await work();
    await sendAfter();
    gateway.answer = () => 200;
    await sendAfter(MINUTE);
    return result;
  }

  it("so a job booked and cancelled during an outage sends only its cancellation", async () => {
    const job = await duringOutage(async () => {
      const { id } = await service.addJob();
      return (await bodyOf(service.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "Not needed" }))).job;
    });
    assert.deepEqual(await outcomes(job), ["booking overtaken", "cancelled sent"]);
  });

  it("so a job reassigned during an outage names only its new truck", async () => {
    const other = await service.addOperator({ truckPlate: "AB12 CDE" });
    const { job } = await duringOutage(async () => {
      const { dispatch } = await jobAt(service, "enRoute");
      return bodyOf(dispatch("reassign", { operatorId: other.id }));
    });
    assert.deepEqual(await outcomes(job), [
      "booking sent",
      "accepted overtaken",
      "enRoute overtaken",
      "accepted sent",
    ]);
    assert.match(gateway.taken.findLast(({ to }) => to === job.customerPhone).text, /AB12 CDE/);
  });

  it("and one that the gateway refuses for good holds up no later one", async () => {
    gateway.answer = ({ text }) => (text.includes("Handover code") ? 422 : 200);
    const { job } = await jobAt(service, "accepted");
    await sendAfter();
    assert.deepEqual(await outcomes(job), ["booking refused", "accepted sent"]);
    assert.equal(gateway.tried.length, 2);
  });

  it("so a phone that syncs slowly after a short dead spot causes one text", async () => {
    const { job, write } = await jobAt(service, "accepted");
    await sendAfter(30 * SECOND);
    const delivered = { status: "delivered", retroactive: true, code: job.handoverCode };
    for (const step of [{ status: "enRoute" }, { status: "arrived" }, delivered]) {
      await bodyOf(write("status", { ...step, at: timeOf(service, -15 * SECOND) }));
      await sendAfter(6 * SECOND);
    }
    assert.deepEqual((await outcomes(job)).slice(2), [
      "enRoute overtaken",
      "arrived overtaken",
      "delivered sent",
    ]);
  });

  it("also when its photos take a while to follow Arrived", async () => {
    const { job, write } = await jobAt(service, "enRoute");
    await sendAfter(10 * MINUTE);
    const at = timeOf(service, -MINUTE);
    await bodyOf(write("status", { status: "arrived", at }));
    for (let taken = 0; taken < 4; taken += 1) {
      await bodyOf(write("photos", { id: randomUUID(), stage: "load", takenAt: at }));
      await sendAfter(3 * SECOND);
    }
    await bodyOf(write("status", { status: "loaded", at }));
    await sendAfter(10 * SECOND);
    assert.deepEqual((await outcomes(job)).slice(3), ["arrived overtaken", "loaded sent"]);
  });

  it("so Send again names the present truck, and is refused once the job has moved on", async () => {
    const { job, dispatch } = await jobAt(service, "enRoute");
    const [booking, accepted, enRoute] = await messagesOf(job);
    const resend = ({ id }) => service.staff.post(`/dispatch/messages/${id}/resend`);
    const other = await service.addOperator({ truckPlate: "AB12 CDE" });
    await bodyOf(dispatch("reassign", { operatorId: other.id }));
    assert.match((await bodyOf(resend(accepted))).message.text, /truck AB12 CDE/);
    await refused(resend(enRoute), 409, "conflict");

    await bodyOf(dispatch("cancel", { reason: "Not needed" }));
    for (const message of [booking, accepted, enRoute]) await refused(resend(message), 409, "conflict");
  });

  it("so a stranger gets nothing that was waiting, and loses their socket, once the number is corrected", async () => {
    const customerPhone = "+447700900112";
    const job = await duringOutage(async () => {
      const booked = await service.addJob({ customerPhone: "07700 900111" });
      await runJobTo(await service.addOperator(), booked, "enRoute");
      const socket = await service.openSocket({ trackingToken: trackingTokenOf(booked) });
      const { job: corrected } = await bodyOf(
        service.staff.patch(`/dispatch/jobs/${booked.id}`, { customerPhone }),
      );
      await waitUntil(() => socket.disconnected);
      return corrected;
    });
    const [{ to, text }, ...others] = gateway.taken;
    assert.deepEqual([to, others], [customerPhone, []]);
    assert.ok(text.includes(job.handoverCode) && text.includes(job.trackingUrl));
  });

  it("whoever it is for, when it names the row that it rests on", async () => {
    const [open, { job: taken }] = [await service.addJob(), await jobAt(service, "accepted")];
    await inTransaction(service.context, async (trx, afterCommit) => {
      for (const { id } of [open, taken]) {
        const trueWhile = { table: "jobs", where: { id, status: ["open", "expired"], assignmentId: null } };
        const draft = { queue: `about-${id}`, kind: "offer", toPhone: "+447700900555", text: id, trueWhile };
        await addToOutbox(service.context, { trx, afterCommit }, { ...draft, lifetimeMillis: HOUR });
      }
    });
    await sendAfter();
    assert.deepEqual(
      gateway.taken.filter(({ to }) => to === "+447700900555").map(({ text }) => text),
      [open.id],
    );
  });

  it("and neither waits nor is lost when the clock steps two hours forward and back", async () => {
    const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
    await sendAfter();
    gateway.answer = () => 503;
    await runJobTo(operator, job, "accepted");
    await sendAfter(2 * HOUR);
    const bookedAhead = await service.addJob();
    await sendAfter();
    gateway.answer = () => 200;
    await sendAfter(-2 * HOUR);
    assert.deepEqual(await outcomes(job), ["booking sent", "accepted sent"]);
    assert.deepEqual(await outcomes(bookedAhead), ["booking sent"]);
  });
});
