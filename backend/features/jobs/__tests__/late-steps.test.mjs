import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  jobAt,
  offerOf,
  photoRecord,
  refused,
  timeOf,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, BREAKDOWN, heldBy, loadLate } from "../../../__tests__/support/vehicle-checks.mjs";

describeOnEachDatabase("Taps that arrive after dispatch has acted", (start) => {
  let service;
  before(async () => (service = await start()));

  const TAKE_BACK = { reason: "No answer" };
  const paidTo = async (operator) =>
    (await bodyOf(operator.get("/earnings"))).entries.map((entry) => entry.amountPence);

  /** The phone taps at `at`, and dispatch acts a minute later. */
  async function outOfSignalAt(status) {
    const run = await jobAt(service, status);
    const at = timeOf(service, MINUTE);
    service.advanceClock(2 * MINUTE);
    return { ...run, at, read: () => service.readJob(run.job.id) };
  }

  it("tells both sides that a cancelled job's vehicle was loaded, once however often it is sent", async () => {
    const { operator, job, write, dispatch, at, read } = await outOfSignalAt("arrived");
    await bodyOf(dispatch("cancel", { reason: "It started" }));
    const socket = await service.openSocket({ token: operator.token });
    await refused(loadLate(write, at), 409, "job_ended");
    await refused(write("status", { status: "loaded", at }), 409, "job_ended");

    await socket.waitFor(LIVE.operatorChanged);
    assertHas((await heldBy(operator))[0], {
      jobId: job.id,
      outcome: "cancelled",
      customerPhone: job.customerPhone,
    });
    const { custody, timeline } = await read();
    assert.deepEqual([custody.operator.id, custody.lat, custody.loadedAt], [operator.id, null, at]);
    assert.deepEqual(
      timeline.filter(({ kind }) => kind === "stepRefused").map((event) => event.at),
      [at],
    );
    assert.deepEqual(await attentionKindsOf(service, job), ["custody"]);
  });

  it("holds the offer of a job that was taken back, and gives it back as loaded", async () => {
    const { operator, job, write, dispatch, at } = await outOfSignalAt("arrived");
    const other = await service.addOperator();
    await bodyOf(dispatch("release", TAKE_BACK));
    await refused(loadLate(write, at), 409, "job_ended");
    assert.equal(await offerOf(other, job), undefined);
    assert.notEqual((await bodyOf(other.post(`/jobs/${job.id}/accept`))).result, "ok");
    assert.ok((await refused(dispatch("reoffer"), 422, "invalid")).fields.pickupLat);

    await bodyOf(dispatch("reassign", { operatorId: operator.id }));
    const { activeJob, custody } = await bodyOf(operator.get("/me"));
    assertHas(activeJob, { status: "loaded", loadedAt: at, pickupAddress: job.pickupAddress });
    assert.deepEqual([activeJob.photos.length, custody], [4, []]);
    await bodyOf(write("status", { status: "delivered", code: job.handoverCode }));
    assert.deepEqual(await paidTo(operator), [8500]);
  });

  it("warns a second truck, which is stood down when the job is given back at the first pay", async () => {
    const { operator, job, write, dispatch, at } = await outOfSignalAt("arrived");
    const second = await service.addOperator();
    await bodyOf(dispatch("reassign", { operatorId: second.id, earningsPence: 6000 }));
    await loadLate(write, at);
    const warned = (await bodyOf(second.get("/me"))).activeJob;
    assert.deepEqual(warned.vehicleElsewhere, { state: "onTruck", truckPlate: operator.truckPlate });
    assert.deepEqual((await attentionKindsOf(service, job)).sort(), ["custody", "emptyPickup"]);

    const given = await bodyOf(dispatch("reassign", { operatorId: operator.id }));
    assertHas(given.job, { status: "loaded", earningsPence: 8500 });
    assert.equal((await bodyOf(second.get("/me"))).activeJob, null);
  });

  it("keeps an empty pickup off offer when the second truck hands the job back", async () => {
    const { job, write, dispatch, at, read } = await outOfSignalAt("arrived");
    const second = await service.addOperator();
    await bodyOf(dispatch("reassign", { operatorId: second.id }));
    await loadLate(write, at);
    await bodyOf(second.post(`/jobs/${job.id}/problems`, BREAKDOWN));
    assert.equal((await read()).status, "handedBack");
  });

  it("leaves the vehicle with a truck that loaded it later, and asks dispatch to look", async () => {
    const { operator, job, write, dispatch, at, read } = await outOfSignalAt("arrived");
    const second = await service.addOperator();
    await bodyOf(dispatch("release", TAKE_BACK));
    await runJobTo(second, job, "loaded");
    await loadLate(write, at);
    assert.deepEqual([(await read()).custody.operator.id, await heldBy(operator)], [second.id, []]);
    assert.deepEqual(await attentionKindsOf(service, job), ["loadingRefused"]);
  });

  for (const [action, body] of [["confirm-delivery"], ["deliver", { note: "The garage rang" }]]) {
    it(`holds the offer after a refused Delivered, which "${action}" pays once, telling its operator`, async () => {
      const { operator, write, dispatch, at, read } = await outOfSignalAt("arrived");
      await bodyOf(dispatch("release", TAKE_BACK));
      await bodyOf(dispatch("reoffer", { earningsPence: 12000 }));
      await loadLate(write, at);
      await bodyOf(write("photos", photoRecord("delivery", { takenAt: at })));
      await refused(write("status", { status: "delivered", recipientName: "Sam", at }), 409, "job_ended");
      assertHas(await read(), { status: "handedBack", custody: null, nextPickup: null });

      const socket = await service.openSocket({ token: operator.token });
      const replies = await Promise.all([dispatch(action, body), dispatch(action, body)]);
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
      assertHas(await read(), {
        status: "delivered",
        loadedAt: at,
        deliveredAt: at,
        recipientName: "Sam",
        needsReview: false,
      });
      assert.deepEqual(await paidTo(operator), [8500]);
      const { id, version } = await read();
      assert.deepEqual(await socket.waitFor(LIVE.jobChanged), { id, version });
    });
  }

  it("pays the truck that delivered, and not the one sent after it, when dispatch marks it delivered", async () => {
    const { operator, write, dispatch, at } = await outOfSignalAt("arrived");
    const second = await service.addOperator();
    await bodyOf(dispatch("reassign", { operatorId: second.id }));
    await loadLate(write, at);
    await write("status", { status: "delivered", at });
    await bodyOf(dispatch("deliver", { note: "The garage rang" }));
    assert.deepEqual([await paidTo(operator), await paidTo(second)], [[8500], []]);
  });

  it("doesn't count a delivery photo from before a Loaded that came late", async () => {
    const { operator, write, dispatch, at } = await outOfSignalAt("arrived");
    await bodyOf(write("photos", photoRecord("delivery")));
    await bodyOf(dispatch("release", TAKE_BACK));
    await loadLate(write, at);
    await bodyOf(dispatch("reassign", { operatorId: operator.id }));
    await refused(write("status", { status: "delivered" }), 422, "photos_required");
  });

  it("takes the taps at their own times when the same operator has been given the job again", async () => {
    const { operator, write, dispatch, at, read } = await outOfSignalAt("enRoute");
    const { enRouteAt } = await read();
    await bodyOf(dispatch("release", TAKE_BACK));
    await bodyOf(dispatch("reassign", { operatorId: operator.id }));
    await bodyOf(write("status", { status: "arrived", at }));
    assertHas((await bodyOf(loadLate(write, at))).job, {
      status: "loaded",
      enRouteAt,
      arrivedAt: at,
      loadedAt: at,
    });
  });

  it("adds the tap times and the recipient to a job that dispatch marked delivered", async () => {
    const { operator, write, dispatch, at, read } = await outOfSignalAt("enRoute");
    await bodyOf(dispatch("deliver", { note: "The garage rang" }));
    await write("status", { status: "arrived", at });
    await loadLate(write, at);
    await refused(write("status", { status: "delivered", recipientName: "Sam", at }), 409, "job_ended");
    assertHas(await read(), {
      arrivedAt: at,
      loadedAt: at,
      recipientName: "Sam",
      custody: null,
      needsReview: false,
    });
    assert.deepEqual(await paidTo(operator), [8500]);
  });

  it("keeps the Loaded of an operator who has been suspended", async () => {
    const { operator, job, write, at } = await outOfSignalAt("arrived");
    await bodyOf(
      service.staff.post(`/dispatch/operators/${operator.id}/status`, {
        status: "suspended",
        reason: "Licence expired",
      }),
    );
    await refused(loadLate(write, at), 409, "job_ended");
    assert.equal((await heldBy(operator))[0].jobId, job.id);
  });

  it("gives nothing back to an operator who taps Loaded after handing the job back", async () => {
    const { operator, job, write } = await jobAt(service, "arrived");
    await bodyOf(write("problems", BREAKDOWN));
    await refused(write("status", { status: "loaded" }), 409, "job_ended");
    assert.deepEqual([(await service.readJob(job.id)).status, await heldBy(operator)], ["open", []]);
  });
});
