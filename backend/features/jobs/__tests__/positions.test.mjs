import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { DAY, HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, caller, CARDIFF, milesNorthOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { jobAt, refused, timeOf, trackingPathOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, BREAKDOWN, LAY_BY, YARD } from "../../../__tests__/support/vehicle-checks.mjs";

describeOnEachDatabase("A truck's position", (start) => {
  let service;
  before(async () => (service = await start()));

  const send = (phone, fix) => bodyOf(phone.post("/location", fix));
  const truckOf = async (job) => (await service.readJob(job.id)).truck;

  it("doesn't stand for the vehicle when it is from before the loading", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "accepted");
    await send(operator, milesNorthOf(pickupOf(job), 7));
    await runJobTo(operator, job, "loaded");
    await bodyOf(write("problems", BREAKDOWN));
    assertHas((await service.readJob(job.id)).custody, { lat: null, lng: null, at: null });
    await refused(dispatch("reoffer"), 422, "invalid");
  });

  it("isn't displaced by a poor fix, nor is the vehicle after a hand-back", async () => {
    const { operator, job, write } = await jobAt(service, "loaded");
    const mastFix = { ...YARD, accuracy: 2500 };
    await send(operator, { ...LAY_BY, accuracy: 8 });
    await send(operator, mastFix);
    assertHas(await truckOf(job), LAY_BY);
    await bodyOf(write("problems", { ...BREAKDOWN, ...mastFix }));
    assertHas((await service.readJob(job.id)).nextPickup, LAY_BY);
  });

  it("goes on moving a vehicle that was handed back on the truck", async () => {
    const { operator, job, write } = await jobAt(service, "loaded");
    await bodyOf(write("problems", { ...BREAKDOWN, ...LAY_BY }));
    await send(operator, YARD);
    assertHas((await service.readJob(job.id)).custody, YARD);
  });

  it("leaves a held vehicle's place unknown, to dispatch and its customer, once it drives off on another job", async () => {
    const { operator, job, write } = await jobAt(service, "loaded");
    await bodyOf(write("problems", { ...BREAKDOWN, ...LAY_BY }));
    await runJobTo(operator, await service.addJob(), "enRoute");
    await send(operator, LAY_BY);
    assertHas((await service.readJob(job.id)).nextPickup, LAY_BY);

    for (const fix of [YARD, CARDIFF]) await send(operator, fix);
    assert.equal((await service.readJob(job.id)).nextPickup, null);
    const { strandedVehicle } = await bodyOf(service.anyone.get(trackingPathOf(job)));
    assert.deepEqual(strandedVehicle, { onTruck: true, place: null });
  });

  it("comes from the phone that last accepted or took a step, until that one signs out", async () => {
    const { operator, job } = await jobAt(service, "accepted");
    const { token } = await bodyOf(
      service.anyone.post("/auth/login", { email: operator.email, password: operator.password }),
    );
    const spare = caller(service.url, token);
    assert.equal((await send(operator, LAY_BY)).sharing, undefined);
    assert.equal((await send(spare, CARDIFF)).sharing, false);
    assertHas(await truckOf(job), LAY_BY);

    await bodyOf(spare.post(`/jobs/${job.id}/status`, { status: "enRoute" }));
    await Promise.all([send(spare, YARD), send(operator, CARDIFF)]);
    assertHas(await truckOf(job), YARD);
    await bodyOf(spare.post("/auth/logout"));
    await send(operator, CARDIFF);
    assertHas(await truckOf(job), CARDIFF);
  });

  it("shows a really old fix's age, and keeps moving when the GPS is 1,024 weeks out", async () => {
    const { operator, job } = await jobAt(service, "enRoute");
    const at = timeOf(service, -5 * MINUTE);
    await send(operator, { ...CARDIFF, at });
    assert.equal((await truckOf(job)).updatedAt, at);
    await send(operator, { ...LAY_BY, at: timeOf(service, -1024 * 7 * DAY) });
    assertHas(await truckOf(job), LAY_BY);
  });

  it("keeps moving when the server's clock steps forward and back", async () => {
    const { operator, job } = await jobAt(service, "enRoute");
    service.advanceClock(2 * HOUR);
    await send(operator, CARDIFF);
    service.advanceClock(-2 * HOUR);
    await send(operator, LAY_BY);
    assertHas(await truckOf(job), LAY_BY);
  });
});
