import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { MINUTE } from "@recovery/common/rules/time-spans";

import {
  bodyOf,
  CARDIFF,
  jobBody,
  milesNorthOf,
  pickupAt,
  STAFF,
} from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  idsOf,
  jobAt,
  kindsOf,
  photoRecord,
  readAllPages,
  refused,
  timeOf,
  trackingTokenOf,
  withKey,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

describeOnEachDatabase("Dispatch's jobs", (start) => {
  let service;
  before(async () => (service = await start()));

  const patch = (job, body) => service.staff.patch(`/dispatch/jobs/${job.id}`, body);
  const edit = async (job, body) => (await bodyOf(patch(job, body))).job;
  const list = async (query) => (await bodyOf(service.staff.get(`/dispatch/jobs?${query}`))).jobs;

  it("are booked with a reference, a code, a link and a trip distance", async () => {
    const job = await service.addJob();
    assert.match(job.reference, /^[2-9A-HJ-NP-Z]{6}$/);
    assert.match(job.handoverCode, /^\d{4}$/);
    assert.ok(job.messages[0].text.includes(job.trackingUrl));
    assert.deepEqual(
      [job.tripMiles, job.tripStraightLine, job.timeline[0].actorName],
      [11.2, true, STAFF.email],
    );
    const byRoad = await service.addJob({ tripMiles: 14.5 });
    assert.deepEqual([byRoad.tripMiles, byRoad.tripStraightLine], [14.5, false]);
    assert.equal((await edit(byRoad, { tripMiles: null })).tripMiles, 11.2);
  });

  it("are booked once for each key, even when the repeats race or come after the expiry", async () => {
    const key = withKey();
    const booking = jobBody({ registration: "ONE 1", offerExpiresAt: timeOf(service, MINUTE) });
    const book = (body = booking) => service.staff.post("/dispatch/jobs", body, key);
    await refused(book({ ...booking, offerExpiresAt: timeOf(service, -MINUTE) }), 422, "invalid");
    const replies = await Promise.all([1, 2, 3, 4].map(() => bodyOf(book())));
    service.advanceClock(2 * MINUTE);
    const { job } = await bodyOf(book());
    assert.deepEqual(idsOf(replies.map((reply) => reply.job)), Array(4).fill(job.id));
    assert.deepEqual([idsOf(await list("q=ONE1")), kindsOf(job.messages)], [[job.id], ["booking"]]);

    const operator = await service.addOperator();
    assert.equal((await bodyOf(operator.patch("/me", { online: false }, key))).operator.online, false);
  });

  it("have links of letters and digits alone, which a messaging app takes whole", async () => {
    const jobs = await Promise.all(Array.from({ length: 20 }, () => service.addJob()));
    assert.match(jobs.map(trackingTokenOf).join(""), /^[A-Za-z\d]{480}$/);
  });

  it("take null for any optional field, and their own reply as an edit", async () => {
    const optional = ["notes", "pickupDetail", "liveLane", "destPhone", "tripMiles", "earningsPence"];
    const nulls = Object.fromEntries([...optional, "offerExpiresAt"].map((name) => [name, null]));
    const job = await service.addJob({ type: "quote", ...nulls });
    assert.equal(job.liveLane, false);
    assert.deepEqual(await edit(job, job), job);

    const { write, job: taken } = await jobAt(service, "accepted", { liveLane: true });
    assert.equal((await edit(taken, { colour: "Red" })).liveLane, true);
    await bodyOf(write("contacts", { kind: "call", to: null, at: null }));
    assert.equal((await service.readJob(taken.id)).contacts[0].to, "customer");
  });

  it("move by one coordinate alone, but never out of the UK", async () => {
    const job = await service.addJob();
    const moved = await edit(job, { pickupLat: 51.53, destLng: -3 });
    assert.deepEqual([moved.pickupLat, moved.pickupLng, moved.destLng], [51.53, job.pickupLng, -3]);
    for (const field of ["pickupLng", "destLat"]) {
      const { fields } = await refused(patch(job, { [field]: 12 }), 422, "invalid");
      assert.match(fields[field], /outside the UK/);
    }
  });

  it("keep their road miles through a small correction, but not when an end moves far", async () => {
    const trip = async (changes) => {
      const { tripMiles, tripStraightLine } = await edit(await service.addJob({ tripMiles: 14.5 }), changes);
      return [tripMiles, tripStraightLine];
    };
    const birmingham = { destLat: 52.4862, destLng: -1.8904 };
    assert.deepEqual(await trip({ pickupLat: 51.53 }), [14.5, false]);
    assert.deepEqual(await trip(birmingham), [87.7, true]);
    assert.deepEqual(await trip({ ...birmingham, tripMiles: 108 }), [108, false]);
    assert.equal((await trip(pickupAt(milesNorthOf(CARDIFF, 40))))[1], true);
  });

  it("change only where a form that sends every field differs", async () => {
    const { job } = await jobAt(service, "enRoute");
    const unchanged = await service.readJob(job.id);
    assert.deepEqual(
      await edit(job, { ...jobBody(), notes: "", tripMiles: null, liveLane: false }),
      unchanged,
    );

    const moved = await edit(job, { ...jobBody(), ...pickupAt(milesNorthOf(pickupOf(job), 20)) });
    assert.deepEqual([moved.timeline.at(-1).kind, moved.pickupDetailStale], ["pinMoved", true]);
    assert.ok(moved.tripMiles > 15 && moved.pickupApproxLat > job.pickupApproxLat);
    assert.equal((await edit(job, { pickupDetail: "Eastbound lay-by" })).pickupDetailStale, false);
  });

  it("send the booking text again to a corrected number", async () => {
    const { operator, job } = await jobAt(service, "accepted");
    const { messages } = await edit(job, { customerPhone: "07700 900999" });
    assert.deepEqual([messages.at(-1).kind, messages.at(-1).to], ["booking", "+447700900999"]);
    await edit(job, { customerPhone: "029 2018 0123" });
    const { activeJob } = await bodyOf(operator.get("/me"));
    assert.deepEqual([activeJob.customerPhone, activeJob.customerPhoneTextable], ["+442920180123", false]);
    assert.equal(activeJob.timeline.at(-1).kind, "phoneChanged");
  });

  it("keep their pay once taken, and pay their operator when marked delivered", async () => {
    const { operator, job, dispatch } = await jobAt(service, "arrived");
    await refused(patch(job, { earningsPence: 100 }), 409, "conflict");
    const { job: done } = await bodyOf(dispatch("deliver", { note: "The garage rang" }));
    assert.deepEqual(
      [done.status, done.needsReview, done.timeline.at(-1).detail.note],
      ["delivered", false, "The garage rang"],
    );
    assert.equal((await bodyOf(operator.get("/earnings"))).entries[0].amountPence, 8500);
    await refused(patch(job, { colour: "Red" }), 409, "job_ended");
    const open = await service.addJob();
    await refused(service.staff.post(`/dispatch/jobs/${open.id}/deliver`, { note: "Done" }), 409, "conflict");
  });

  it("stand out after ten minutes with no step, or three with no position", async () => {
    const { operator, job, write } = await jobAt(service, "accepted");
    const stalled = async () => (await list(`q=${job.reference}`))[0].stalled;
    service.advanceClock(9 * MINUTE);
    assert.equal(await stalled(), null);
    service.advanceClock(MINUTE);
    assert.deepEqual([await stalled(), await attentionKindsOf(service, job)], ["noStep", ["stalled"]]);
    await bodyOf(write("status", { status: "enRoute" }));
    service.advanceClock(3 * MINUTE);
    assert.equal(await stalled(), "noPosition");
    await bodyOf(operator.post("/location", CARDIFF));
    assert.deepEqual([await stalled(), await attentionKindsOf(service, job)], [null, []]);
  });

  it("have their reports listed, with the photo, until resolved", async () => {
    const { operator, job, write } = await jobAt(service, "arrived");
    const { photo } = await bodyOf(write("photos", photoRecord("problem", await bodyOf(operator.upload()))));
    const problem = { category: "access", text: "Height barrier", photoId: photo.id, handBack: false };
    const { report, job: still } = await bodyOf(write("problems", problem));
    const reports = async (status) =>
      (await bodyOf(service.staff.get(`/dispatch/reports?status=${status}`))).reports;
    const [open] = await reports("open");
    assert.deepEqual(
      [still.status, open.reference, open.mediaUrl],
      ["arrived", job.reference, photo.mediaUrl],
    );

    await bodyOf(service.staff.post(`/dispatch/reports/${report.id}/resolve`, { note: "Barrier raised" }));
    assert.deepEqual(
      [await reports("open"), (await reports("resolved"))[0].resolutionNote],
      [[], "Barrier raised"],
    );
  });

  it("are listed by view, and found by reference, registration or phone in any view", async () => {
    const details = { registration: "ZZ99 ZZZ", customerPhone: "07700 900777" };
    const [open, active] = [await service.addJob(), (await jobAt(service, "enRoute")).job];
    const { job: ended } = await jobAt(service, "delivered", details);
    const among = async (view) =>
      idsOf(await list(`view=${view}`)).filter((id) => idsOf([open, active, ended]).includes(id));
    assert.deepEqual(await among(""), [active.id, open.id]);
    assert.deepEqual([await among("active"), await among("ended")], [[active.id], [ended.id]]);
    assert.deepEqual(await among("all"), [ended.id, active.id, open.id]);
    for (const typed of [ended.reference.toLowerCase(), "zz99zzz", "+44 (0)7700 900777"]) {
      assert.deepEqual(idsOf(await list(`view=live&q=${encodeURIComponent(typed)}`)), [ended.id]);
    }
    assert.deepEqual(await list("q=%25"), []);
  });

  it("are paged in a search, and counted in full where attention lists only the oldest", async () => {
    const fresh = await start();
    const jobs = [];
    while (jobs.length < 55) jobs.push(await fresh.addJob());
    const pages = await readAllPages(fresh.staff, "/dispatch/jobs?q=AB12CDE", "jobs");
    assert.deepEqual([pages.length, idsOf(pages.flat()).sort()], [2, idsOf(jobs).sort()]);

    fresh.advanceClock(11 * MINUTE);
    await fresh.runTasks("expire-offers");
    const applicant = await fresh.addOperator({ status: "pending" });
    const { items, counts } = await bodyOf(fresh.staff.get("/dispatch/attention"));
    assert.deepEqual(kindsOf(items), [...Array(50).fill("expired"), "pendingOperator"]);
    assert.deepEqual([counts.expired, counts.quote, items.at(-1).operatorId], [55, 0, applicant.id]);
  });
});
