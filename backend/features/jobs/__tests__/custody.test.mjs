import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { timelineRows } from "@recovery/common/rules/timeline";

import {
  bodyOf,
  CARDIFF,
  milesNorthOf,
  pickupAt,
  runJobTo,
} from "../../../../e2e/support/service-client.mjs";
import { attentionKindsOf, jobAt, refused, timeOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import {
  assertHas,
  attentionLabelOf,
  BREAKDOWN,
  heldBy,
  LAY_BY,
  YARD,
} from "../../../__tests__/support/vehicle-checks.mjs";
import { NO_CUSTODY } from "../custody.mjs";
import { updateJob } from "../job-queries.mjs";

describeOnEachDatabase("A vehicle on a truck", (start) => {
  let service;
  before(async () => (service = await start()));

  async function handedBackLoaded(overrides) {
    const run = await jobAt(service, "loaded", overrides);
    await bodyOf(run.write("problems", { ...BREAKDOWN, ...LAY_BY }));
    const next = await service.addOperator({ name: "Sample Second", truckPlate: "CV22 NEW" });
    const assignNext = () => bodyOf(run.dispatch("reassign", { operatorId: next.id }));
    const nextJob = async () => (await bodyOf(next.get("/me"))).activeJob;
    return { ...run, next, assignNext, nextJob, read: () => service.readJob(run.job.id) };
  }

  it("needs a drop-off when its job is cancelled, which stays through another job until confirmed", async () => {
    const { operator, job, write, dispatch } = await handedBackLoaded();
    assert.ok((await refused(dispatch("cancel", { reason: "Scrapped" }), 422, "invalid")).fields.dropOff);
    await bodyOf(dispatch("cancel", { reason: "Scrapped", dropOff: "Our yard" }));
    const other = await service.addJob();
    await bodyOf(service.staff.post(`/dispatch/jobs/${other.id}/reassign`, { operatorId: operator.id }));
    await bodyOf(service.staff.post(`/dispatch/jobs/${other.id}/cancel`, { reason: "It started" }));
    assertHas((await heldBy(operator))[0], { jobId: job.id, outcome: "cancelled", dropOff: "Our yard" });
    await refused(operator.post("/me/delete", { password: operator.password }), 409, "busy");

    for (const tap of [YARD, {}]) assert.deepEqual((await bodyOf(write("drop-off", tap))).custody, []);
    assertHas((await service.readJob(job.id)).droppedOff, YARD);
    assert.deepEqual(await attentionKindsOf(service, job), ["report"]);
  });

  it("names each truck to the other, until the next one has loaded", async () => {
    const { operator, job, next, assignNext, nextJob, read } = await handedBackLoaded();
    await assignNext();
    assert.deepEqual((await heldBy(operator))[0].nextTruck, {
      name: "Sample Second",
      truckPlate: "CV22 NEW",
    });
    assertHas(await nextJob(), {
      vehicleElsewhere: null,
      transferFrom: { name: operator.name, truckPlate: operator.truckPlate },
    });

    await runJobTo(next, job, "loaded");
    assert.deepEqual([await heldBy(operator), (await read()).custody.operator.id], [[], next.id]);
  });

  it("sends the next truck to where it was dropped off", async () => {
    const { job, write, assignNext, read } = await handedBackLoaded();
    await bodyOf(write("drop-off", { ...YARD, place: "Sample yard" }));
    assertHas(await read(), { custody: null, nextPickup: { ...YARD, address: "Sample yard" } });
    assert.match(await attentionLabelOf(service, job, "handedBack"), /dropped off/);
    assertHas((await assignNext()).job, { ...pickupAt(YARD), pickupAddress: "Sample yard" });
  });

  it("sends the next truck round the corner, when that is where it was dropped off", async () => {
    const { job, write, assignNext } = await handedBackLoaded();
    const corner = milesNorthOf(pickupOf(job), 0.13);
    await bodyOf(write("drop-off", corner));
    assertHas((await assignNext()).job, { ...pickupAt(corner), pickupAddress: job.pickupAddress });
  });

  it("takes its pin from a drop-off that arrives after dispatch's word, unless dispatch gave one", async () => {
    for (const [typed, expected] of [
      [{}, YARD],
      [CARDIFF, CARDIFF],
    ]) {
      const { write, dispatch, read } = await handedBackLoaded();
      await bodyOf(dispatch("drop-off", { place: "Sample yard", ...typed }));
      await bodyOf(write("drop-off", YARD));
      assert.deepEqual((await read()).nextPickup, { ...expected, address: "Sample yard" });
    }
  });

  it("has its drop-off recorded when its job was cancelled before custody was kept", async () => {
    const { job, write, dispatch } = await jobAt(service, "loaded");
    await bodyOf(dispatch("cancel", { reason: "Scrapped", dropOff: "Our yard" }));
    await updateJob(service.context.db, job.id, NO_CUSTODY);
    await bodyOf(write("drop-off", YARD));
    assertHas((await service.readJob(job.id)).droppedOff, YARD);
  });

  it("moves the pin of a truck that is already on its way", async () => {
    const { write, assignNext, nextJob } = await handedBackLoaded();
    await assignNext();
    await bodyOf(write("drop-off", YARD));
    const moved = await nextJob();
    assert.deepEqual([pickupOf(moved), moved.previousPickup.lat], [YARD, LAY_BY.lat]);
  });

  it("holds the offer when it is dropped off at an unknown place, until dispatch says where", async () => {
    const { write, dispatch, read } = await handedBackLoaded();
    await bodyOf(dispatch("reoffer"));
    await bodyOf(write("drop-off", { ...CARDIFF, accuracy: 2500 }));
    assertHas(await read(), { status: "handedBack", nextPickup: null });
    await refused(dispatch("reoffer", { pickupLat: YARD.lat }), 422, "invalid");
    assertHas((await bodyOf(dispatch("reoffer", pickupAt(YARD)))).job, { status: "open", ...pickupAt(YARD) });
  });

  it("comes off on dispatch's word, but not while its operator is running the job", async () => {
    const { operator, dispatch } = await jobAt(service, "loaded");
    await refused(dispatch("drop-off", YARD), 409, "conflict");
    await bodyOf(dispatch("release", { reason: "Tapped by mistake" }));
    const { job } = await bodyOf(dispatch("drop-off", { atPickup: true }));
    assert.deepEqual(
      [job.custody, job.nextPickup.address, await heldBy(operator)],
      [null, job.pickupAddress, []],
    );
  });

  it("takes the job away again when it was dropped off before being given back", async () => {
    const { operator, write, dispatch, read } = await handedBackLoaded();
    const at = timeOf(service);
    await bodyOf(dispatch("reassign", { operatorId: operator.id }));
    await bodyOf(write("drop-off", { ...YARD, at }));
    assertHas(await read(), { status: "handedBack", custody: null });
  });

  for (const [title, pin] of [
    ["alone", {}],
    ["with a new pin", pickupAt(YARD)],
  ]) {
    it(`keeps the words that dispatch types after the hand-back, ${title}`, async () => {
      const { job, assignNext, nextJob } = await handedBackLoaded();
      const typed = { pickupAddress: "A48 lay-by", pickupDetail: "By the bridge", liveLane: true, ...pin };
      await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, typed));
      await assignNext();
      assertHas(await nextJob(), { ...pickupAt(LAY_BY), ...typed, pickupDetailStale: false });
    });
  }

  it("keeps the pickup's words and live lane when the truck never left it", async () => {
    const { job, write, dispatch } = await jobAt(service, "loaded", { liveLane: true });
    await bodyOf(write("problems", { ...BREAKDOWN, ...pickupOf(job) }));
    assertHas((await bodyOf(dispatch("reoffer"))).job, {
      liveLane: true,
      pickupDetail: job.pickupDetail,
      pickupAddress: job.pickupAddress,
    });
  });

  it("is shown to dispatch before a suspension, and to the operator after it", async () => {
    const { operator, job } = await jobAt(service, "loaded");
    const path = `/dispatch/operators/${operator.id}`;
    assert.equal(
      (await bodyOf(service.staff.get(path))).operator.vehiclesHeld[0].registration,
      job.registration,
    );
    await bodyOf(service.staff.post(`${path}/status`, { status: "suspended", reason: "Licence expired" }));
    assert.equal((await heldBy(operator))[0].jobId, job.id);
  });

  it("leaves a record that edits, a transfer and a deleted account don't rewrite", async () => {
    const { operator, job, next, assignNext, read } = await handedBackLoaded();
    for (const condition of ["Dented", "Burnt out"])
      await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { condition }));
    await assignNext();
    await runJobTo(next, job, "delivered");
    await bodyOf(next.patch("/me", { name: "Sample Renamed", truckPlate: "CV23 XYZ" }));
    await bodyOf(operator.post("/me/delete", { password: operator.password }));

    const record = await read();
    assertHas(record.booked, {
      ...pickupAt(pickupOf(job)),
      pickupAddress: job.pickupAddress,
      condition: job.condition,
    });
    assert.deepEqual(
      record.assignments.map((each) => [each.operatorName, each.truckPlate]),
      [
        [operator.name, operator.truckPlate],
        ["Sample Second", "CV22 NEW"],
      ],
    );
    assert.deepEqual(
      record.transfers.map(({ lat, truckPlate }) => [lat, truckPlate]),
      [[LAY_BY.lat, "CV22 NEW"]],
    );
    assert.equal(record.photos[0].operatorName, operator.name);
    assert.ok(
      timelineRows(record).some(({ sentence }) =>
        sentence.endsWith('Condition from "Dented" to "Burnt out"'),
      ),
    );
  });
});
