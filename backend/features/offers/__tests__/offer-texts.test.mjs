import assert from "node:assert/strict";
import { afterEach, beforeEach, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { startSendingDueTexts, whenSendingPauses } from "../../texts/text-sender.mjs";

const mobile = (number) => `+447700900${500 + number}`;
const ON_CALL_MOBILE = mobile(99);
const numbersOf = (texts) => texts.map(({ to }) => to).sort();

describeOnEachDatabase("Texts in place of an alert", (start) => {
  let gateway, service;
  beforeEach(async () => {
    gateway = await startTestGateway();
    service = await start({ settings: { ...gateway.settings, ON_CALL_MOBILE } });
  });
  afterEach(async () => {
    gateway.close();
    await service.stop();
  });

  // A landline, so that the customer is sent nothing.
  const book = (job) => service.addJob({ customerPhone: "029 2018 0123", ...job });
  const addOperator = (number, profile) => service.addOperator({ mobile: mobile(number), ...profile });
  const act = (job, action, body) => bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/${action}`, body));

  async function textsAfter(millis) {
    service.advanceClock(millis);
    await service.runTasks("expire-offers");
    // Twice at once, as two processes would.
    await Promise.all([1, 2].map(() => service.runTasks("text-unheard-offers")));
    await startSendingDueTexts(service.context);
    await whenSendingPauses(service.context);
    return gateway.taken.splice(0);
  }

  it("after 30 seconds, a phone that died just before the offer gets what the card shows", async () => {
    const [died, heard, busy] = [await addOperator(1), await addOperator(2), await addOperator(3)];
    await addOperator(4, { online: false });
    await addOperator(5, { homePostcode: "EH1 1YZ" });
    await runJobTo(busy, await book(), "accepted");
    await bodyOf(died.get("/jobs/open"));
    await book();
    await bodyOf(heard.get("/jobs/open"));
    await bodyOf(died.get("/me"));
    assert.deepEqual(await textsAfter(0), []);

    const [text, ...others] = await textsAfter(30 * SECOND);
    assert.deepEqual([text.to, others], [mobile(1), []]);
    assert.match(
      text.text,
      /New recovery job: Ford Focus, [\d.]+ miles from home, to Newport, £85\.00\. Open the app to see it\.$/,
    );
    assert.deepEqual(await textsAfter(6 * MINUTE), []);
  });

  it("a phone that can't ring, or never got the reply to its poll, has not had the offer", async () => {
    const [muted, cutOff, confirmed] = [await addOperator(1), await addOperator(2), await addOperator(3)];
    await book();
    await bodyOf(muted.get("/jobs/open?muted=1"));
    await bodyOf(cutOff.get("/jobs/open?heard=0"));
    const { headers } = await confirmed.get("/jobs/open?heard=0");
    await bodyOf(confirmed.get(`/jobs/open?heard=${headers["offers-revision"]}`));
    assert.deepEqual(numbersOf(await textsAfter(30 * SECOND)), [mobile(1), mobile(2)]);
  });

  it("the nearest ten are texted, by where they last asked from", async () => {
    await addOperator(0, { homePostcode: "BS1 1AA" });
    const near = Array.from({ length: 9 }, (_, index) => index + 1);
    for (const number of near) await addOperator(number);
    const visitor = await addOperator(10, { homePostcode: "B1 1AA" });
    await bodyOf(visitor.get("/jobs/open?lat=51.55&lng=-3.24"));
    await book();
    const texts = await textsAfter(30 * SECOND);
    assert.deepEqual(numbersOf(texts), [...near, 10].map(mobile));
    assert.match(texts.find(({ to }) => to === mobile(10)).text, /, 1\.\d miles away,/);
  });

  it("a live lane ignores the five-minute cap, and another job waits for it while it is open", async () => {
    await addOperator(1);
    await book();
    assert.equal((await textsAfter(30 * SECOND)).length, 1);
    const [liveLane, taken] = [await book({ liveLane: true }), await book({ model: "Ka" })];
    await book({ model: "Transit" });
    const wordsAfter = async (millis) =>
      (await textsAfter(millis)).map(({ text }) => /New [^,]+/.exec(text)[0]);
    assert.deepEqual(await wordsAfter(30 * SECOND), ["New LIVE LANE job: Ford Focus"]);

    for (const job of [liveLane, taken]) await act(job, "cancel", { reason: "Drove off" });
    assert.deepEqual(await wordsAfter(4 * MINUTE), []);
    assert.deepEqual(await wordsAfter(MINUTE), ["New recovery job: Ford Transit"]);
  });

  it("many jobs at once make one text, and a clock that steps back stretches no wait", async () => {
    await addOperator(1);
    service.advanceClock(2 * HOUR);
    await Promise.all(Array.from({ length: 8 }, () => book()));
    assert.equal((await textsAfter(30 * SECOND)).length, 1);
    assert.equal((await textsAfter(5 * MINUTE - 2 * HOUR)).length, 1);
  });

  it("the on-call mobile hears of a live lane untaken for two minutes, and of any expiry, once", async () => {
    const operator = await addOperator(1);
    const [liveLane, routine] = [await book({ liveLane: true }), await book({ type: "quote" })];
    await bodyOf(operator.post(`/jobs/${routine.id}/quotes`, { pricePence: 9000, etaMinutes: 30 }));
    await runJobTo(operator, await book({ liveLane: true }), "accepted");
    assert.deepEqual(await textsAfter(MINUTE), []);

    for (const [millis, words] of [
      [MINUTE, `Nobody has taken job ${liveLane.reference}, which is in a LIVE LANE.`],
      [8 * MINUTE, `Job ${liveLane.reference} has expired and nobody has taken it.`],
      [20 * MINUTE, `Job ${routine.reference} has expired with 1 quote waiting.`],
    ]) {
      const texts = await textsAfter(millis);
      assert.deepEqual(numbersOf(texts), [ON_CALL_MOBILE]);
      assert.ok(texts[0].text.includes(words), texts[0].text);
    }
  });

  it("an operator who is given a job is texted, unless their phone gets it or it is taken back", async () => {
    const given = [];
    for (const number of [1, 2, 3]) {
      const [operator, job] = [await addOperator(number), await book()];
      await act(job, "reassign", { operatorId: operator.id });
      given.push({ operator, job });
    }
    await bodyOf(given[1].operator.get("/me"));
    await act(given[2].job, "cancel", { reason: "Drove off" });

    const texts = await textsAfter(30 * SECOND);
    assert.deepEqual(numbersOf(texts), [mobile(1)]);
    assert.ok(texts[0].text.includes(`Job ${given[0].job.reference} is yours: Ford Focus to Newport.`));
  });

  it("one who quoted a slot and signed out is texted its time as soon as they win", async () => {
    service.setClock("2031-01-06T16:44:00Z");
    const [operator, job] = [await addOperator(1), await book({ type: "quote" })];
    const slot = { pricePence: 9000, arriveAt: "2031-01-06T20:00Z" };
    const { quote } = await bodyOf(operator.post(`/jobs/${job.id}/quotes`, slot));
    await bodyOf(operator.post("/auth/logout"));
    service.advanceClock(10 * MINUTE);
    await bodyOf(service.staff.post(`/dispatch/quotes/${quote.id}/accept`));
    assert.match((await textsAfter(0))[0].text, /is yours: Ford Focus to Newport, for 20:00\./);
  });

  it("a silent operator is set offline after 12 hours, and the desk is told", async () => {
    const [silent, heard] = [await service.addOperator(), await service.addOperator()];
    const desk = await service.openSocket({ token: service.staff.token });
    const isOnline = async ({ id }) =>
      (await bodyOf(service.staff.get(`/dispatch/operators/${id}`))).operator.online;
    service.advanceClock(11 * HOUR);
    await bodyOf(heard.get("/me"));
    await service.runTasks("silent-operators");
    assert.equal(await isOnline(silent), true);

    service.advanceClock(HOUR + MINUTE);
    await service.runTasks("silent-operators");
    assert.deepEqual([await isOnline(silent), await isOnline(heard)], [false, true]);
    assert.deepEqual(await desk.waitFor(LIVE.operatorChanged), { id: silent.id });
  });
});
