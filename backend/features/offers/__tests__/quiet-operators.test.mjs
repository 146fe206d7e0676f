import assert from "node:assert/strict";
import { afterEach, beforeEach, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { whenSendingPauses } from "../../texts/text-sender.mjs";

const mobile = (number) => `+447700900${500 + number}`;

describeOnEachDatabase("operators who have gone quiet", (start) => {
  let gateway, service;
  beforeEach(async () => {
    gateway = await startTestGateway();
    service = await start({ settings: gateway.settings });
  });
  afterEach(async () => {
    gateway.close();
    await service.stop();
  });

  async function offerTextsFor(jobCount = 1) {
    const landline = { customerPhone: "029 2018 0123" };
    await Promise.all(Array.from({ length: jobCount }, () => service.addJob(landline)));
    await whenSendingPauses(service.context);
    return gateway.taken.splice(0);
  }

  it("are texted what the offer's card shows, unlike the offline, distant or recently heard", async () => {
    await service.addOperator({ mobile: mobile(1) });
    await service.addOperator({ mobile: mobile(2), online: false });
    await service.addOperator({ mobile: mobile(3), homePostcode: "EH1 1YZ" });
    const heard = await service.addOperator({ mobile: mobile(4) });
    assert.deepEqual(await offerTextsFor(), []);

    service.advanceClock(2 * MINUTE);
    await bodyOf(heard.get("/jobs/open"));
    const [text, ...others] = await offerTextsFor();
    assert.deepEqual([text.to, others], [mobile(1), []]);
    assert.match(
      text.text,
      /^New recovery job: Ford Focus, [\d.]+ miles from home, to Newport, £85\.00\. Open the app to see it\.$/,
    );
  });

  it("are texted ten to a job, nearest first", async () => {
    await service.addOperator({ mobile: mobile(0), homePostcode: "BS1 1AA" });
    const near = Array.from({ length: 10 }, (_, index) => mobile(index + 1));
    for (const number of near) await service.addOperator({ mobile: number });
    service.advanceClock(2 * MINUTE);
    assert.deepEqual((await offerTextsFor()).map(({ to }) => to).sort(), near);
    assert.deepEqual(
      (await offerTextsFor()).map(({ to }) => to),
      [mobile(0)],
    );
  });

  it("get at most one text in five minutes, however many jobs open at once", async () => {
    await service.addOperator();
    service.advanceClock(2 * MINUTE);
    assert.equal((await offerTextsFor(8)).length, 1);
    service.advanceClock(4 * MINUTE);
    assert.equal((await offerTextsFor()).length, 0);
    service.advanceClock(MINUTE);
    assert.equal((await offerTextsFor()).length, 1);
  });

  it("are set offline after 12 hours, and the desk is told", async () => {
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
