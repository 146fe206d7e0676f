import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";

import { bodyOf, milesNorthOf } from "../../../../e2e/support/service-client.mjs";
import { jobAt, refused, trackingPathOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { importDemoTown } from "../../../demo/town/import-town.mjs";
import { TOWN_SPOTS } from "../../../demo/town/town-plan.mjs";

const ROUGH = { pickupRadiusMetres: 8000 };

describeOnEachDatabase("What the customer says of the pickup", (start) => {
  let service;
  before(async () => {
    service = await start();
    await importDemoTown(service.dataDir);
  });

  const track = (job, path = "") => bodyOf(service.anyone.get(`${trackingPathOf(job)}${path}`));
  const tell = (job, path, body) => service.anyone.post(`${trackingPathOf(job)}/${path}`, body);
  const shareFrom = async (job, miles) =>
    (await bodyOf(tell(job, "pickup", { ...milesNorthOf(pickupOf(job), miles), accuracy: 15 }))).result;
  const jobAtSpot = ({ lat, lng }) => service.addJob({ pickupLat: lat, pickupLng: lng, pickupDetail: null });

  it("makes a rough one exact at once from anywhere inside its area, even its middle", async () => {
    for (const miles of [0, 4]) {
      const job = await service.addJob(ROUGH);
      assert.match(job.messages[0].text, /Share your position.*Handover code/);
      assert.equal(await shareFrom(job, miles), "moved");
      const { pickup, pickupRadiusMetres } = await track(job);
      assert.deepEqual([pickup, pickupRadiusMetres], [milesNorthOf(pickupOf(job), miles), null]);
      assert.equal(await shareFrom(job, miles + 0.1), "moved", "a correction is measured from the exact pin");
    }
  });

  it("waits for dispatch from outside the area, or on a live lane", async () => {
    assert.equal(await shareFrom(await service.addJob(ROUGH), 6), "pending");
    const job = await service.addJob({ ...ROUGH, liveLane: true });
    assert.equal(await shareFrom(job, 1), "pending");
    assert.equal((await track(job)).pickupRadiusMetres, 8000);
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/pickup-move`, { accept: true }));
    assert.equal((await track(job)).pickupRadiusMetres, null);
  });

  it("is shown as declined until they ask again", async () => {
    const job = await service.addJob();
    await shareFrom(job, 5);
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/pickup-move`, { accept: false }));
    assert.equal((await track(job)).pickupMoveDeclined, true);
    await shareFrom(job, 5);
    assert.equal((await track(job)).pickupMoveDeclined, false);
  });

  it("settles the side of a dual carriageway, whichever side the pin is on", async () => {
    const job = await jobAtSpot(TOWN_SPOTS.eastboundBeforeJ27);
    assert.equal((await track(job)).pickupSide, null);
    const { sides } = await track(job, "/sides");
    assert.deepEqual(sides.map(({ side }) => side).sort(), ["eastbound", "westbound"]);
    await refused(tell(job, "side", { side: "northbound" }), 409, "conflict");
    await bodyOf(tell(job, "side", { side: "westbound" }));
    const { pickupSide, pickupRoad, timeline } = await service.readJob(job.id);
    assert.deepEqual([timeline.at(-1).kind, timeline.at(-1).actor], ["detailsChanged", "customer"]);
    assert.deepEqual([pickupSide, pickupRoad], ["westbound", "M44 westbound, between J27 and J28"]);
    assert.deepEqual(await track(await jobAtSpot(TOWN_SPOTS.highStreet), "/sides"), { sides: [] });
  });

  it("is refused after a loaded hand-back, when the page follows the vehicle instead", async () => {
    const { job, write } = await jobAt(service, "loaded");
    const [stopped, left] = [2, 3].map((miles) => milesNorthOf(pickupOf(job), miles));
    const vehicle = async () => {
      const { onTruck, place } = (await track(job)).strandedVehicle;
      return [onTruck, place.lat];
    };
    await bodyOf(
      write("problems", { category: "breakdown", text: "Clutch gone", handBack: true, ...stopped }),
    );
    assert.deepEqual(await vehicle(), [true, stopped.lat]);
    await refused(tell(job, "pickup", pickupOf(job)), 409, "conflict");
    await bodyOf(write("drop-off", left));
    assert.deepEqual(await vehicle(), [false, left.lat]);
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/reoffer`, {}));
    const { pickup, pickupMovable } = await track(job);
    assert.deepEqual([pickup, pickupMovable], [left, false]);
  });
});
