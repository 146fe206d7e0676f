import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { DAY, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, CARDIFF, milesNorthOf, SUPPORT_PHONE } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  jobAt,
  refused,
  timeOf,
  trackingPathOf,
  trackingTokenOf,
  withKey,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";

describeOnEachDatabase("The customer's tracking", (start) => {
  let service;
  before(async () => (service = await start()));

  const track = (job) => bodyOf(service.anyone.get(trackingPathOf(job)));
  const move = (job, place) => service.anyone.post(`${trackingPathOf(job)}/pickup`, place);
  const moveNorth = async (job, miles) =>
    (await bodyOf(move(job, milesNorthOf(pickupOf(job), miles)))).result;

  it("shows the truck only from On my way until the job ends", async () => {
    const { operator, job, write } = await jobAt(service, "accepted");
    const socket = await service.openSocket({ trackingToken: trackingTokenOf(job) });
    await bodyOf(operator.post("/location", CARDIFF));
    const waiting = await track(job);
    assert.deepEqual(
      [waiting.handoverCode, waiting.supportPhone, waiting.truck],
      [job.handoverCode, SUPPORT_PHONE, null],
    );
    assert.deepEqual(waiting.operator, { firstName: "Sample", truckPlate: "CV21 TOW" });

    const { version } = (await bodyOf(write("status", { status: "enRoute" }))).job;
    const fix = { ...milesNorthOf(CARDIFF, 1), heading: 350 };
    assert.deepEqual(await bodyOf(operator.post("/location", fix)), { job: { id: job.id, version } });
    const heard = await socket.waitFor(LIVE.truckMoved);
    assert.deepEqual([heard.lat, heard.heading], [fix.lat, 350]);
    assert.deepEqual((await track(job)).truck, heard);

    await bodyOf(write("problems", { category: "breakdown", handBack: true }));
    assert.deepEqual(await bodyOf(operator.post("/location", fix)), { job: null });
    const { truck, operator: nobody } = await track(job);
    assert.deepEqual([truck, nobody], [null, null]);
  });

  it("keeps each truck's newest fix, however they arrive", async () => {
    const trucks = await Promise.all([1, 2, 3].map(() => jobAt(service, "enRoute")));
    const send = ({ operator }, truck, age) =>
      bodyOf(
        operator.post("/location", { lat: 52 - age / 10, lng: -truck, at: timeOf(service, -age * MINUTE) }),
      );
    await Promise.all(trucks.flatMap((each, truck) => [3, 1, 4, 2].map((age) => send(each, truck + 1, age))));
    await send(trucks[0], 1, 5);
    for (const [index, { job }] of trucks.entries()) {
      const { lat, lng } = (await track(job)).truck;
      assert.deepEqual([lat, lng], [51.9, -index - 1]);
    }
  });

  it("doesn't move the truck back when a position with no time is repeated under its key", async () => {
    const { operator, job } = await jobAt(service, "enRoute");
    const [key, further] = [withKey(), milesNorthOf(CARDIFF, 1)];
    await bodyOf(operator.post("/location", CARDIFF, key));
    service.advanceClock(MINUTE);
    await bodyOf(operator.post("/location", further));
    await bodyOf(operator.post("/location", CARDIFF, key));
    assert.equal((await track(job)).truck.lat, further.lat);
  });

  it("moves the pin within a mile of dispatch's, and the operator learns of it from a position's reply", async () => {
    const { operator, job } = await jobAt(service, "enRoute");
    const version = async () => (await bodyOf(operator.post("/location", CARDIFF))).job.version;
    const earlier = await version();
    assert.equal(await moveNorth(job, 0.9), "moved");
    assert.ok((await version()) > earlier);

    const { activeJob } = await bodyOf(operator.get("/me"));
    assert.deepEqual(pickupOf(activeJob), milesNorthOf(pickupOf(job), 0.9));
    assert.deepEqual(
      [activeJob.previousPickup.lat, activeJob.previousPickup.movedBy],
      [job.pickupLat, "customer"],
    );
    assert.deepEqual([activeJob.pickupDetailStale, activeJob.timeline.at(-1).actor], [true, "customer"]);
    assert.equal(await moveNorth(job, 1.1), "pending", "small moves can't add up to a far one");
  });

  it("holds a far move, or any on a live lane, until dispatch decides", async () => {
    const { job, dispatch } = await jobAt(service, "accepted");
    assert.equal(await moveNorth(job, 5), "pending");
    assert.deepEqual(
      [(await track(job)).pickupMovePending, (await track(job)).pickup],
      [true, pickupOf(job)],
    );
    assert.deepEqual(await attentionKindsOf(service, job), ["pinMove"]);
    assert.deepEqual(pickupOf((await bodyOf(dispatch("pickup-move", { accept: false }))).job), pickupOf(job));
    await refused(dispatch("pickup-move", { accept: true }), 409, "conflict");

    await moveNorth(job, 5);
    await bodyOf(dispatch("pickup-move", { accept: true }));
    assert.equal(await moveNorth(job, 5.5), "moved");
    assert.equal(await moveNorth(await service.addJob({ liveLane: true }), 0.1), "pending");
  });

  it("refuses a vague position, and any move once the truck has arrived", async () => {
    const { job } = await jobAt(service, "arrived");
    await refused(move(job, { ...pickupOf(job), accuracy: 101 }), 422, "invalid");
    await refused(move(job, milesNorthOf(pickupOf(job), 0.1)), 409, "conflict");
  });

  it("ends 24 hours after the job, sockets included", async () => {
    const { job } = await jobAt(service, "delivered");
    const socket = await service.openSocket({ trackingToken: trackingTokenOf(job) });
    service.advanceClock(DAY - MINUTE);
    assert.equal((await track(job)).status, "delivered");
    service.advanceClock(MINUTE);
    await refused(service.anyone.get(trackingPathOf(job)), 404, "not_found");
    await refused(service.anyone.get(`/tracking/${job.id}`), 404, "not_found");
    await service.runTasks("close-tracking-links");
    await waitUntil(() => socket.disconnected);
    await assert.rejects(service.openSocket({ trackingToken: trackingTokenOf(job) }), /unauthorised/);
  });
});
