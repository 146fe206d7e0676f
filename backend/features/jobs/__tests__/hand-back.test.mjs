import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { addPhotos, bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  jobAt,
  kindsOf,
  offerOf,
  refused,
  timeOf,
  withKey,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const BREAKDOWN = { category: "breakdown", handBack: true };
const LAY_BY = { lat: 51.55512, lng: -3.10234 };

describeOnEachDatabase("A job that ends early", (start) => {
  let service;
  before(async () => (service = await start()));

  it("reopens for everyone else when handed back before loading, with a new expiry and no pay", async () => {
    const { operator, job, write } = await jobAt(service, "enRoute");
    const other = await service.addOperator();
    const socket = await service.openSocket({ token: other.token });
    service.advanceClock(30 * MINUTE);
    const key = withKey();
    const [first, repeat] = [
      await bodyOf(write("problems", BREAKDOWN, key)),
      await bodyOf(write("problems", BREAKDOWN, key)),
    ];
    assert.deepEqual(repeat, first);

    await socket.waitFor(LIVE.offerOpened, ({ offer }) => offer.id === job.id);
    assert.ok(await offerOf(other, job));
    assert.equal(await offerOf(operator, job), undefined);
    await refused(write("accept"), 404, "not_found");
    const [past] = (await bodyOf(operator.get("/jobs/history"))).jobs;
    assert.deepEqual(
      [past.id, past.outcome, past.endedBy, past.earningsPence],
      [job.id, "handedBack", "operator", null],
    );
    const { status, enRouteAt, reports, messages } = await service.readJob(job.id);
    assert.deepEqual(
      [status, enRouteAt, reports.length, messages.at(-1).kind],
      ["open", null, 1, "handedBack"],
    );
  });

  it("can't be handed back twice, or after its delivery", async () => {
    const [left, done] = [await jobAt(service, "enRoute"), await jobAt(service, "delivered")];
    await bodyOf(left.write("problems", BREAKDOWN));
    for (const { job, write } of [left, done]) {
      await refused(write("problems", BREAKDOWN), 409, "job_ended");
      await bodyOf(write("problems", { category: "other", handBack: false }));
      assert.equal((await service.readJob(job.id)).reports.length, job === left.job ? 2 : 1);
    }
  });

  it("starts the next operator afresh, with none of the last one's photos, events or texts", async () => {
    const { operator, job, write } = await jobAt(service, "arrived");
    await addPhotos(operator, job.id, "load", 4);
    await bodyOf(write("problems", BREAKDOWN));
    const next = await service.addOperator();
    const theirs = await runJobTo(next, job, "accepted");
    assert.deepEqual([theirs.photos, kindsOf(theirs.timeline)], [[], ["step"]]);
    assert.deepEqual(kindsOf(theirs.messages), ["booking", "accepted"]);

    await runJobTo(next, job, "arrived");
    await refused(next.post(`/jobs/${job.id}/status`, { status: "loaded" }), 422, "photos_required");
    const { job: past } = await bodyOf(operator.get(`/jobs/${job.id}`));
    assert.deepEqual(kindsOf(past.timeline), ["step", "step", "step", "problem", "handedBack"]);
    assert.equal(past.photos.length, 4);
  });

  it("needs a written report once loaded, then waits for dispatch to offer it from where it is", async () => {
    const { job, write, dispatch } = await jobAt(service, "loaded", { liveLane: true, tripMiles: 40 });
    assert.ok((await refused(write("problems", BREAKDOWN), 422, "invalid")).fields.text);
    await bodyOf(write("problems", { ...BREAKDOWN, ...LAY_BY, text: "Clutch gone" }));
    const other = await service.addOperator();
    assert.equal(await offerOf(other, job), undefined);
    assert.equal((await service.readJob(job.id)).truck.lat, LAY_BY.lat);
    assert.deepEqual((await attentionKindsOf(service, job)).sort(), ["handedBack", "report"]);

    await bodyOf(dispatch("reoffer"));
    const theirs = await runJobTo(other, job, "accepted");
    assert.deepEqual([theirs.pickupLat, theirs.pickupLng], [LAY_BY.lat, LAY_BY.lng]);
    assert.deepEqual([theirs.pickupDetail, theirs.liveLane, theirs.tripStraightLine], [null, false, true]);
    assert.notEqual(theirs.pickupAddress, job.pickupAddress);
  });

  it("passes straight to another operator at the truck's last position, without being offered", async () => {
    const { operator, job, dispatch } = await jobAt(service, "loaded");
    await bodyOf(operator.post("/location", LAY_BY));
    const [next, busy] = [await service.addOperator({ online: false }), await jobAt(service, "accepted")];
    await refused(dispatch("reassign", { operatorId: busy.operator.id }), 409, "busy");
    const pending = await service.addOperator({ status: "pending" });
    await refused(dispatch("reassign", { operatorId: pending.id }), 409, "conflict");

    const sockets = await Promise.all([operator, next].map(({ token }) => service.openSocket({ token })));
    const { job: moved } = await bodyOf(dispatch("reassign", { operatorId: next.id, earningsPence: 6000 }));
    for (const socket of sockets)
      await socket.waitFor(LIVE.jobChanged, ({ version }) => version === moved.version);
    const { activeJob } = await bodyOf(next.get("/me"));
    assert.deepEqual(
      [activeJob.status, activeJob.pickupLat, activeJob.earningsPence],
      ["accepted", LAY_BY.lat, 6000],
    );
    assert.equal(moved.truck, null);
    assert.ok(!kindsOf(moved.messages).includes("handedBack"));
    assert.equal((await bodyOf(operator.get(`/jobs/${job.id}`))).job.endedBy, "dispatch");
  });

  it("keeps a hand-back from an earlier assignment away from the same operator's later one", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "accepted");
    const at = timeOf(service, MINUTE);
    service.advanceClock(2 * MINUTE);
    await bodyOf(dispatch("release", { reason: "No answer" }));
    await bodyOf(dispatch("reassign", { operatorId: operator.id }));

    const { job: current } = await bodyOf(write("problems", { ...BREAKDOWN, at }));
    assert.deepEqual([current.status, (await service.readJob(job.id)).reports.length], ["accepted", 1]);
  });

  it("opens each of an operator's ended assignments on one job, and nobody else's", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "enRoute");
    const giveBack = () => bodyOf(dispatch("reassign", { operatorId: operator.id }));
    const first = (await bodyOf(write("problems", BREAKDOWN))).job;
    await giveBack();
    await bodyOf(dispatch("release", { reason: "Too far away" }));
    const second = (await bodyOf(operator.get(`/jobs/${job.id}`))).job;
    await giveBack();

    const open = (caller, { assignmentId }) => caller.get(`/jobs/${job.id}?assignmentId=${assignmentId}`);
    for (const assignment of [first, second])
      assert.deepEqual((await bodyOf(open(operator, assignment))).job, assignment);
    assert.notEqual(first.assignmentId, second.assignmentId);
    await refused(open(await service.addOperator(), first), 404, "not_found");
  });

  it("needs a place to leave a loaded vehicle when cancelled, and shows it to the operator", async () => {
    const { operator, job, dispatch } = await jobAt(service, "loaded");
    assert.ok((await refused(dispatch("cancel", { reason: "Garage shut" }), 422, "invalid")).fields.dropOff);
    await bodyOf(dispatch("cancel", { reason: "Garage shut", dropOff: "Our Cardiff yard" }));
    const { job: past } = await bodyOf(operator.get(`/jobs/${job.id}`));
    assert.deepEqual(
      [past.outcome, past.endReason, past.dropOff],
      ["cancelled", "Garage shut", "Our Cardiff yard"],
    );
    await refused(dispatch("cancel", { reason: "Again" }), 409, "job_ended");
    await refused(dispatch("reoffer"), 409, "job_ended");
  });

  it("still takes photos, reports and contacts, and shows dispatch a refused Delivered once", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "arrived");
    await bodyOf(dispatch("cancel", { reason: "Started after all" }));
    await addPhotos(operator, job.id, "delivery", 1);
    await bodyOf(write("contacts", { kind: "call" }));
    await bodyOf(write("problems", { ...BREAKDOWN, photoId: "never-recorded" }));
    const key = withKey();
    for (const headers of [key, key])
      await refused(write("status", { status: "delivered" }, headers), 409, "job_ended");

    const { status, photos, contacts, reports, timeline, needsReview } = await service.readJob(job.id);
    assert.deepEqual([status, photos.length, contacts.length, reports.length], ["cancelled", 1, 1, 1]);
    assert.equal(kindsOf(timeline).filter((kind) => kind === "deliveryRefused").length, 1);
    assert.equal(needsReview, true);
    assert.deepEqual((await attentionKindsOf(service, job)).sort(), ["deliveryRefused", "report"]);
  });

  it("is taken back from a suspended operator, whose queued photos still arrive", async () => {
    const { operator, job } = await jobAt(service, "loaded");
    const suspension = { status: "suspended", reason: "Licence expired" };
    await bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/status`, suspension));
    await addPhotos(operator, job.id, "load", 1);
    const { status, operator: assignee, photos } = await service.readJob(job.id);
    assert.deepEqual([status, assignee, photos.length], ["handedBack", null, 5]);
  });

  it("is delivered or cancelled, never both, when the two race", async () => {
    for (let round = 0; round < 6; round += 1) {
      const { operator, job, write, dispatch } = await jobAt(service, "loaded");
      const replies = await Promise.all([
        write("status", { status: "delivered", code: job.handoverCode }),
        dispatch("cancel", { reason: "Garage shut", dropOff: "Our Cardiff yard" }),
      ]);
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
      const { entries } = await bodyOf(operator.get("/earnings"));
      assert.equal(entries.length, (await service.readJob(job.id)).status === "delivered" ? 1 : 0);
    }
  });
});
