import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY, HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { addPhotos, bodyOf } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  jobAt,
  kindsOf,
  photoRecord,
  refused,
  timeOf,
  withKey,
  wrongCodeFor,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const paidTo = async (operator) =>
  (await bodyOf(operator.get("/earnings"))).entries.map(({ amountPence }) => amountPence);

describeOnEachDatabase("A job's steps", (start) => {
  let service;
  before(async () => (service = await start()));

  it("go in order, text the customer at each, and pay once", async () => {
    const { operator, job } = await jobAt(service, "delivered");
    const { status, deliveryMethod, messages, timeline } = await service.readJob(job.id);
    const steps = ["accepted", "enRoute", "arrived", "loaded", "delivered"];
    assert.deepEqual([status, deliveryMethod], ["delivered", "code"]);
    assert.deepEqual(kindsOf(messages), ["booking", ...steps]);
    assert.deepEqual(
      timeline.map(({ detail }) => detail.status),
      [undefined, ...steps],
    );
    assert.deepEqual(await paidTo(operator), [8500]);
    assert.equal((await bodyOf(operator.get("/me"))).activeJob, null);
  });

  it("can't be skipped, repeated or taken by someone else", async () => {
    const { job, write } = await jobAt(service, "enRoute");
    for (const status of ["accepted", "enRoute", "loaded"])
      await refused(write("status", { status }), 409, "out_of_order");
    const stranger = await service.addOperator();
    await refused(stranger.post(`/jobs/${job.id}/status`, { status: "arrived" }), 404, "not_found");
    await refused(stranger.get(`/jobs/${job.id}`), 404, "not_found");
  });

  it("need four load photos, uploaded or not, and take at most eight", async () => {
    const { write } = await jobAt(service, "arrived");
    for (let taken = 0; taken < 3; taken += 1) await bodyOf(write("photos", photoRecord("load")));
    await refused(write("status", { status: "loaded" }), 422, "photos_required");
    const replies = await Promise.all(Array.from({ length: 9 }, () => write("photos", photoRecord("load"))));
    assert.deepEqual(
      replies.map(({ status }) => status).sort(),
      [200, 200, 200, 200, 200, 422, 422, 422, 422],
    );
    assert.equal((await bodyOf(write("status", { status: "loaded" }))).job.photos.length, 8);
  });

  it("set a photo's bytes once, from the operator's own uploads", async () => {
    const { operator, job, write } = await jobAt(service, "arrived");
    const record = photoRecord("load");
    assert.equal((await bodyOf(write("photos", record))).photo.uploadState, "queued");
    await bodyOf(write("photos", record));
    assert.equal((await service.readJob(job.id)).photosToCome, 1);

    const other = await jobAt(service, "arrived");
    const complete = (upload) => operator.patch(`/jobs/${job.id}/photos/${record.id}`, upload);
    await refused(complete(await bodyOf(other.operator.upload())), 422, "invalid");
    await refused(other.write("photos", record), 422, "invalid");
    const upload = await bodyOf(operator.upload());
    assert.equal((await bodyOf(complete(upload))).photo.uploadState, "done");
    assert.equal((await bodyOf(complete(upload))).photo.mediaUrl, upload.mediaUrl);
    await refused(complete(await bodyOf(operator.upload())), 409, "conflict");
  });

  it("lock code entry at the fifth wrong code for ten minutes, counting parallel guesses", async () => {
    const { job, write } = await jobAt(service, "loaded");
    const tryCode = (code) => write("status", { status: "delivered", code }, withKey());
    const replies = await Promise.all(Array.from({ length: 12 }, () => tryCode(wrongCodeFor(job))));
    const left = replies.filter(({ status }) => status === 422).map(({ body }) => body.error.attemptsLeft);
    assert.deepEqual(left.sort(), [1, 2, 3, 4]);
    assert.equal(replies.filter(({ status }) => status === 423).length, 8);

    service.advanceClock(9 * MINUTE);
    const { lockedUntil } = await refused(tryCode(job.handoverCode), 423, "code_locked");
    assert.equal((await service.readJob(job.id)).codeLockedUntil, lockedUntil);
    service.advanceClock(MINUTE);
    assert.equal((await refused(tryCode(wrongCodeFor(job)), 422, "wrong_code")).attemptsLeft, 4);
    assert.equal((await bodyOf(tryCode(job.handoverCode))).job.outcome, "delivered");
  });

  it("take a photo delivery while the code is locked", async () => {
    const { operator, job, write } = await jobAt(service, "loaded");
    for (let tries = 0; tries < 5; tries += 1)
      await write("status", { status: "delivered", code: wrongCodeFor(job) });
    await refused(write("status", { status: "delivered" }), 422, "photos_required");
    await addPhotos(operator, job.id, "delivery", 1);
    await bodyOf(write("status", { status: "delivered", recipientName: "Sample Mechanic" }));
    const { deliveryMethod, recipientName } = await service.readJob(job.id);
    assert.deepEqual([deliveryMethod, recipientName], ["photo", "Sample Mechanic"]);
  });

  it("skip to delivered for a job already done, which dispatch is asked to review", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "accepted");
    await refused(write("status", { status: "delivered", retroactive: true }), 422, "photos_required");
    await addPhotos(operator, job.id, "delivery", 1);
    const { job: done } = await bodyOf(write("status", { status: "delivered", retroactive: true }));
    assert.deepEqual([done.deliveryMethod, done.enRouteAt, done.loadedAt], ["retroactive", null, null]);
    assert.deepEqual(await paidTo(operator), [8500]);
    assert.deepEqual(await attentionKindsOf(service, job), ["retroactive"]);
    assert.equal((await bodyOf(dispatch("review"))).job.needsReview, false);
    assert.deepEqual(await attentionKindsOf(service, job), []);
  });

  it("give one delivery, earning and text however often Delivered is sent under its key", async () => {
    const { operator, job, write } = await jobAt(service, "loaded");
    const [step, key] = [{ status: "delivered", code: job.handoverCode }, withKey()];
    const replies = await Promise.all(Array.from({ length: 6 }, () => bodyOf(write("status", step, key))));
    assert.deepEqual(
      replies.map((reply) => reply.job.earningsPence),
      Array(6).fill(8500),
    );
    await refused(write("status", step), 409, "job_ended");
    assert.deepEqual(await paidTo(operator), [8500]);
    const { messages, needsReview } = await service.readJob(job.id);
    assert.equal(messages.filter(({ kind }) => kind === "delivered").length, 1);
    assert.equal(needsReview, false);
  });

  it("keep a key for one operator and one write that succeeded", async () => {
    const [one, other, key] = [await jobAt(service, "accepted"), await jobAt(service, "accepted"), withKey()];
    await refused(one.write("status", { status: "arrived" }, key), 409, "out_of_order");
    await bodyOf(one.write("status", { status: "enRoute" }, key));
    assert.equal((await bodyOf(other.write("status", { status: "enRoute" }, key))).job.status, "enRoute");
    await refused(one.write("status", { status: "arrived" }, key), 422, "invalid");
    await refused(one.write("status", { status: "arrived" }, withKey("k".repeat(201))), 422, "invalid");
  });

  it("record each opened call or text once", async () => {
    const { operator, job, write } = await jobAt(service, "enRoute");
    const key = withKey();
    for (const headers of [key, key]) await bodyOf(write("contacts", { kind: "call" }, headers));
    const reply = await bodyOf(write("contacts", { kind: "text", to: "destination" }));
    assert.deepEqual(reply.job.timeline.at(-1).detail, { kind: "text", to: "destination" });
    assert.deepEqual(
      (await service.readJob(job.id)).contacts.map(({ kind, to, operatorId }) => [kind, to, operatorId]),
      [
        ["call", "customer", operator.id],
        ["text", "destination", operator.id],
      ],
    );
  });

  it("are timed by their tap, bounded by acceptance and by receipt", async () => {
    const { write } = await jobAt(service, "accepted");
    service.advanceClock(HOUR);
    const early = (await bodyOf(write("status", { status: "enRoute", at: timeOf(service, -DAY) }))).job;
    assert.equal(early.enRouteAt, early.acceptedAt);
    const late = (await bodyOf(write("status", { status: "arrived", at: timeOf(service, DAY) }))).job;
    assert.ok(late.arrivedAt <= timeOf(service));
    const takenAt = timeOf(service, -20 * MINUTE);
    assert.equal((await bodyOf(write("photos", photoRecord("load", { takenAt })))).photo.takenAt, takenAt);
  });

  it("forget positions after a day and keys after 30", async () => {
    const { operator, job, write } = await jobAt(service, "accepted");
    const key = withKey();
    await bodyOf(write("status", { status: "enRoute" }, key));
    await bodyOf(operator.post("/location", { lat: 51.5, lng: -3.2 }));

    service.advanceClock(DAY + MINUTE);
    await service.runTasks("purge-job-leftovers");
    assert.equal((await service.readJob(job.id)).truck, null);
    await bodyOf(write("status", { status: "enRoute" }, key));
    service.advanceClock(29 * DAY);
    await service.runTasks("purge-job-leftovers");
    await refused(write("status", { status: "enRoute" }, key), 409, "out_of_order");
  });
});
