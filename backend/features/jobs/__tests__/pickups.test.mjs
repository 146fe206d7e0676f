import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { SECOND } from "@recovery/common/rules/time-spans";

import {
  bodyOf,
  CARDIFF,
  milesNorthOf,
  pickupAt,
  runJobTo,
} from "../../../../e2e/support/service-client.mjs";
import { attentionKindsOf, jobAt, refused, timeOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, BREAKDOWN, LAY_BY, YARD } from "../../../__tests__/support/vehicle-checks.mjs";
import { importDemoTown } from "../../../demo/town/import-town.mjs";
import { TOWN_SPOTS } from "../../../demo/town/town-plan.mjs";

describeOnEachDatabase("A job's places", (start) => {
  let service;
  before(async () => (service = await start()));

  const edit = async (job, edits, { staff } = service) =>
    (await bodyOf(staff.patch(`/dispatch/jobs/${job.id}`, edits))).job;

  it("stay rough for everyone, and need attention, until a pin is moved", async () => {
    const radii = { pickupRadiusMetres: 2000, destRadiusMetres: 900 };
    const { operator, job } = await jobAt(service, "enRoute", radii);
    assertHas((await bodyOf(operator.get("/me"))).activeJob, radii);
    assertHas(await edit(job, { pickupDetail: "By a bridge" }), radii);
    assert.deepEqual(await attentionKindsOf(service, job), ["roughPickup"]);

    const exact = await edit(job, {
      ...pickupAt(milesNorthOf(pickupOf(job), 1)),
      destLat: job.destLat + 0.001,
    });
    assertHas(exact, { pickupRadiusMetres: null, destRadiusMetres: null, pickupAddressStale: false });
    assert.deepEqual(await attentionKindsOf(service, job), []);
  });

  it("have the town that was typed, or else the nearest", async () => {
    assert.equal((await service.addJob({ pickupTown: "Whitchurch" })).pickupTown, "Whitchurch");
    assert.equal((await service.addJob(pickupAt(CARDIFF))).pickupTown, "Cardiff");
  });

  it("warn of an address that a far move has left behind, until it is typed again", async () => {
    const job = await service.addJob();
    assert.equal((await edit(job, pickupAt(YARD))).pickupAddressStale, true);
    assert.equal((await edit(job, { pickupAddress: "Sample yard" })).pickupAddressStale, false);
  });

  it("warn of a destination's old address too, and keep it out of the customer's text", async () => {
    const { job, operator, dispatch } = await jobAt(service, "accepted");
    const moveTo = ({ lat, lng }, words) => edit(job, { destLat: lat, destLng: lng, ...words });
    assertHas(await moveTo({ lat: job.destLat + 0.001, lng: job.destLng }), { destAddressStale: false });
    assertHas(await moveTo(YARD), { destAddressStale: true, destAddress: job.destAddress });
    assertHas(await edit(job, { destAddress: "Sample yard" }), { destAddressStale: false });
    assertHas(await moveTo(LAY_BY, { destAddress: "Sample yard" }), { destAddressStale: false });
    await moveTo(CARDIFF);
    assertHas((await bodyOf(operator.get(`/jobs/${job.id}`))).job, {
      destAddressStale: true,
      destTown: "Cardiff",
    });
    const { messages } = (await bodyOf(dispatch("deliver", { note: "They rang" }))).job;
    assert.match(messages.at(-1).text, /delivered to Cardiff\./);
  });

  it("are named from the street map, with a side only on a person's word", async () => {
    const mapped = await start();
    await importDemoTown(mapped.context.config.dataDir);
    const job = await mapped.addJob({ pickupDetail: null });
    const moved = await edit(job, pickupAt(TOWN_SPOTS.westboundAfterJ27), mapped);
    assertHas(moved, { pickupRoad: "M44, between J27 and J28", pickupSide: null, pickupAddressStale: false });
    assert.match(moved.pickupAddress, /^M44, between/);
    assert.match((await edit(job, { pickupSide: "westbound" }, mapped)).pickupRoad, /westbound/);
    const corrected = await edit(job, { pickupDetail: "Eastbound hard shoulder" }, mapped);
    assert.deepEqual([corrected.pickupSide, /eastbound/.test(corrected.pickupRoad)], ["eastbound", true]);
  });

  it("take the pin of an operator who finds the vehicle elsewhere, from a good fix before loading", async () => {
    const { operator, job, write } = await jobAt(service, "accepted", { pickupRadiusMetres: 2000 });
    await refused(write("pickup", { ...LAY_BY, accuracy: 400 }), 422, "invalid");
    const { job: moved } = await bodyOf(write("pickup", LAY_BY));
    assert.deepEqual(
      [pickupOf(moved), moved.pickupRadiusMetres, moved.previousPickup.movedBy],
      [LAY_BY, null, "operator"],
    );

    const at = timeOf(service);
    service.advanceClock(SECOND);
    await edit(job, pickupAt(YARD));
    await refused(write("pickup", { ...LAY_BY, at }), 409, "conflict");
    await runJobTo(operator, job, "loaded");
    await refused(write("pickup", LAY_BY), 409, "conflict");
  });

  it("show the operator what an edit changed, but only while the job is theirs", async () => {
    const { operator, job, write } = await jobAt(service, "enRoute");
    await edit(job, { pickupDetail: "Eastbound", liveLane: true });
    const editSeen = async () =>
      (await bodyOf(operator.get(`/jobs/${job.id}`))).job.timeline.find(
        ({ kind }) => kind === "detailsChanged",
      );
    assert.deepEqual((await editSeen()).detail.changes, [
      { field: "pickupDetail", from: job.pickupDetail, to: "Eastbound" },
      { field: "liveLane", from: false, to: true },
    ]);
    await bodyOf(write("problems", BREAKDOWN));
    assert.deepEqual((await editSeen()).detail, {});
  });
});
