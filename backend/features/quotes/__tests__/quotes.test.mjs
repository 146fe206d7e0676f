import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { attentionKindsOf, idsOf, refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const PRICE = { pricePence: 15000, etaMinutes: 45 };
const send = (operator, job, headers) => operator.post(`/jobs/${job.id}/quotes`, PRICE, headers);
const statusesOf = async (operator) =>
  (await bodyOf(operator.get("/quotes"))).quotes.map(({ status }) => status);

describeOnEachDatabase("Quotes", (start) => {
  let service;
  before(async () => (service = await start()));

  const decide = (quote, decision) => service.staff.post(`/dispatch/quotes/${quote.id}/${decision}`);

  async function quoted(job) {
    const operator = await service.addOperator();
    job ??= await service.addJob({ type: "quote" });
    return { operator, job, quote: (await bodyOf(send(operator, job))).quote };
  }

  it("are one at a time for each job, and can be withdrawn by their sender", async () => {
    const [operator, job] = [await service.addOperator(), await service.addJob({ type: "quote" })];
    const replies = await Promise.all([send(operator, job), send(operator, job), send(operator, job)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
    assert.deepEqual(await attentionKindsOf(service, job), ["quote"]);

    const { quote } = replies.find(({ status }) => status === 200).body;
    await refused((await service.addOperator()).post(`/quotes/${quote.id}/withdraw`), 404, "not_found");
    const [withdrawal, second] = [withKey(), withKey()];
    for (const key of [withdrawal, withdrawal])
      await bodyOf(operator.post(`/quotes/${quote.id}/withdraw`, {}, key));
    await refused(decide(quote, "accept"), 409, "conflict");
    assert.deepEqual(await bodyOf(send(operator, job, second)), await bodyOf(send(operator, job, second)));
    assert.deepEqual(await statusesOf(operator), ["pending", "withdrawn"]);
  });

  it("are refused on a fixed job and outside the limits", async () => {
    const [operator, job] = [await service.addOperator(), await service.addJob({ type: "quote" })];
    await refused(send(operator, await service.addJob()), 409, "conflict");
    const outside = operator.post(`/jobs/${job.id}/quotes`, { pricePence: 1999, etaMinutes: 721 });
    assert.deepEqual(Object.keys((await refused(outside, 422, "invalid")).fields).sort(), [
      "etaMinutes",
      "pricePence",
    ]);
  });

  it("become the active job at the quoted price when awarded, and the others are declined", async () => {
    const { operator, job, quote } = await quoted();
    const rival = await quoted(job);
    const socket = await service.openSocket({ token: operator.token });
    await bodyOf(decide(quote, "accept"));
    assert.deepEqual(await socket.waitFor(LIVE.quoteChanged), {
      id: quote.id,
      jobId: job.id,
      status: "accepted",
    });
    assert.deepEqual(await statusesOf(rival.operator), ["declined"]);
    assert.equal((await runJobTo(operator, job, "delivered")).earningsPence, 15000);
  });

  it("give one winner when dispatch awards several at once", async () => {
    const job = await service.addJob({ type: "quote" });
    const bids = await Promise.all(Array.from({ length: 5 }, () => quoted(job)));
    const replies = await Promise.all(bids.map(({ quote }) => decide(quote, "accept")));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
    const { quotes, assignedOperatorId } = await service.readJob(job.id);
    const awarded = quotes.filter(({ status }) => status === "accepted");
    assert.deepEqual(
      awarded.map(({ operatorId }) => operatorId),
      [assignedOperatorId],
    );
  });

  it("stay pending while their operator has another job", async () => {
    const { operator, quote } = await quoted();
    await runJobTo(operator, await service.addJob(), "accepted");
    await refused(decide(quote, "accept"), 409, "busy");
    const { quotes } = await bodyOf(service.staff.get("/dispatch/quotes?status=pending"));
    assert.equal(quotes[idsOf(quotes).indexOf(quote.id)].operator.busy, true);
  });

  it("are declined by dispatch, by a cancellation and by a suspension", async () => {
    const bids = [await quoted(), await quoted(), await quoted()];
    await bodyOf(decide(bids[0].quote, "decline"));
    await bodyOf(service.staff.post(`/dispatch/jobs/${bids[1].job.id}/cancel`, { reason: "Too dear" }));
    const suspension = { status: "suspended", reason: "Licence expired" };
    await bodyOf(service.staff.post(`/dispatch/operators/${bids[2].operator.id}/status`, suspension));
    for (const { job } of bids) assert.equal((await service.readJob(job.id)).quotes[0].status, "declined");
  });

  it("can be awarded after the offer has expired, though no new one is taken", async () => {
    const { job, quote } = await quoted();
    service.advanceClock(HOUR);
    await service.runTasks("expire-offers");
    await refused(send(await service.addOperator(), job), 409, "conflict");
    assert.equal((await bodyOf(decide(quote, "accept"))).quote.status, "accepted");
  });

  it("take their price with them when the job is handed back", async () => {
    const { operator, job, quote } = await quoted();
    await bodyOf(decide(quote, "accept"));
    await bodyOf(operator.post(`/jobs/${job.id}/problems`, { category: "breakdown", handBack: true }));
    assert.equal((await service.readJob(job.id)).earningsPence, null);
    const reassign = (body) =>
      service.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id, ...body });
    assert.ok((await refused(reassign(), 422, "invalid")).fields.earningsPence);
    assert.equal((await bodyOf(reassign({ earningsPence: 9000 }))).job.earningsPence, 9000);
  });
});
