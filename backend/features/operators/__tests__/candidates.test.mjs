import assert from "node:assert/strict";
import { it } from "node:test";

import { approximatePin } from "@recovery/common/rules/offers";
import { MINUTE } from "@recovery/common/rules/time-spans";

import {
  bodyOf,
  CARDIFF,
  milesNorthOf,
  pickupAt,
  runJobTo,
} from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const query = (fields) => new URLSearchParams(fields);

describeOnEachDatabase("Who can take a job", (start) => {
  it("ranks a truck by where it last asked from, for 15 minutes, and a quiet phone lower", async () => {
    const service = await start();
    const job = await service.addJob(pickupAt(CARDIFF));
    await service.addOperator({ name: "Quiet Local" });
    const visitor = await service.addOperator({ name: "Near Visitor", homePostcode: "B1 1AA" });
    const atHome = await service.addOperator({ name: "At Home", homePostcode: "BS1 1AA" });
    const candidates = async () =>
      (await bodyOf(service.staff.get(`/dispatch/jobs/${job.id}/operators`))).operators;
    const ranking = async () => (await candidates()).map(({ name, milesFrom }) => `${name}: ${milesFrom}`);
    const storedArea = () =>
      service.context.db
        .selectFrom("operators")
        .select(["areaLat as lat", "areaLng as lng"])
        .where("id", "=", visitor.id)
        .executeTakeFirst();

    service.advanceClock(2 * MINUTE);
    const point = milesNorthOf(CARDIFF, 0.3);
    await Promise.all([visitor.get(`/jobs/open?${query(point)}`), atHome.get("/jobs/open")].map(bodyOf));
    assert.deepEqual(await ranking(), ["Near Visitor: position", "At Home: home", "Quiet Local: home"]);
    const [{ miles, homeMiles, mobile }] = await candidates();
    assert.deepEqual([miles < 1, homeMiles > 80, mobile], [true, true, "+447700900456"]);
    assert.deepEqual(await storedArea(), approximatePin(point));

    service.advanceClock(16 * MINUTE);
    await Promise.all([visitor, atHome].map((operator) => bodyOf(operator.get("/jobs/open"))));
    assert.deepEqual(await ranking(), ["At Home: home", "Near Visitor: home", "Quiet Local: home"]);
    await service.runTasks("erase-old-areas");
    assert.deepEqual(await storedArea(), { lat: null, lng: null });
  });

  it("counts those whom an offer would reach, apart from the busy and anyone who has had the job", async () => {
    const service = await start();
    const reach = (more) => bodyOf(service.staff.get(`/dispatch/reach?${query({ ...CARDIFF, ...more })}`));
    await service.addOperator({ online: false });
    await service.addOperator({ homePostcode: "EH1 1YZ" });
    assert.deepEqual(await reach(), { operators: 0, quiet: 0, busy: 0 });

    const [working, muted, job] = [
      await service.addOperator(),
      await service.addOperator(),
      await service.addJob(),
    ];
    await runJobTo(working, job, "accepted");
    await bodyOf(muted.get("/jobs/open?muted=1"));
    assert.deepEqual(await reach(), { operators: 1, quiet: 1, busy: 1 });
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/release`, { reason: "No answer" }));
    assert.deepEqual([(await reach()).operators, (await reach({ jobId: job.id })).operators], [2, 1]);
    assert.equal((await service.staff.get("/dispatch/reach?lat=51")).status, 422);
  });
});
