import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { bodyOf, CARDIFF, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { jobAt } from "../../../__tests__/support/job-checks.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";

const documentsOf = (url) => ({ licenceFront: url, licenceBack: url, id: url, selfie: url });

describeOnEachDatabase("An operator's own account", (start) => {
  let service;
  before(async () => (service = await start()));

  const asDispatchSees = async ({ id }) =>
    (await bodyOf(service.staff.get(`/dispatch/operators/${id}`))).operator;

  it("goes online only when approved, and can't approve itself", async () => {
    for (const status of ["pending", "rejected", "suspended"]) {
      const operator = await service.addOperator({ status });
      assert.equal((await operator.patch("/me", { online: true })).status, 403);
      const { operator: after } = await bodyOf(operator.patch("/me", { status: "approved", online: false }));
      assert.deepEqual([after.status, after.online], [status, false]);
    }
  });

  it("doesn't go back online when an old write is repeated", async () => {
    const operator = await service.addOperator({ online: false });
    const goOnline = () => bodyOf(operator.patch("/me", { online: true }, { "Idempotency-Key": "first" }));
    assert.equal((await goOnline()).operator.online, true);
    await bodyOf(operator.patch("/me", { online: false }));
    assert.equal((await goOnline()).operator.online, false);
  });

  it("moves home three times a day, even when asked in parallel", async () => {
    const operator = await service.addOperator();
    await bodyOf(operator.patch("/me", { homePostcode: "cf10 1ep" }));
    const postcodes = ["BS1 4DJ", "LS1 4DY", "SA1 3SN", "NP20 4UR", "M1 1AE"];
    const replies = await Promise.all(
      postcodes.map((homePostcode) => operator.patch("/me", { homePostcode })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 429, 429]);

    service.advanceClock(DAY);
    const { operator: moved } = await bodyOf(operator.patch("/me", { homePostcode: "EH1 1YZ" }));
    assert.equal(moved.homeTown, "Edinburgh");
    assert.ok(moved.homeLat > 55);
  });

  it("flags a changed name or plate against what dispatch last checked", async () => {
    const operator = await service.addOperator();
    await bodyOf(operator.patch("/me", { name: "Sample Two", truckPlate: "AB12 CDE", truckType: "dolly" }));
    await bodyOf(operator.patch("/me", { name: "Sample Three", truckPlate: "CV21 TOW" }));
    const { profileChanges } = await asDispatchSees(operator);
    assert.deepEqual(
      profileChanges.map(({ field, from, to }) => [field, from, to]),
      [["name", "Sample Operator", "Sample Three"]],
    );

    const checked = await bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/review`));
    assert.deepEqual(checked.operator.profileChanges, []);

    const pending = await service.addOperator({ status: "pending" });
    await bodyOf(pending.patch("/me", { name: "Sample Two" }));
    assert.deepEqual((await asDispatchSees(pending)).profileChanges, []);
  });

  it("takes its own documents while pending or rejected, and nobody else's", async () => {
    const [rejected, approved] = await Promise.all([
      service.addOperator({ status: "rejected" }),
      service.addOperator(),
    ]);
    const [own, others] = await Promise.all(
      [rejected, approved].map(async (each) => (await bodyOf(each.upload())).mediaUrl),
    );

    const borrowed = await rejected.post("/me/documents", { ...documentsOf(own), selfie: others });
    assert.deepEqual(Object.keys(borrowed.body.error.fields), ["selfie"]);
    assert.equal((await approved.post("/me/documents", documentsOf(others))).status, 409);

    const { operator } = await bodyOf(rejected.post("/me/documents", documentsOf(own)));
    assert.deepEqual(
      [operator.status, operator.rejectReason, operator.documentsSubmitted],
      ["pending", null, true],
    );
    assert.deepEqual(
      (await asDispatchSees(rejected)).documents.map(({ mediaUrl }) => mediaUrl),
      [own, own, own, own],
    );
  });

  it("is quiet after a minute's silence, and not once it is heard from", async () => {
    const operator = await service.addOperator();
    service.advanceClock(MINUTE + SECOND);
    assert.equal((await asDispatchSees(operator)).quiet, true);
    await bodyOf(operator.get("/me"));
    const { quiet, lastSeenAt } = await asDispatchSees(operator);
    assert.equal(quiet, false);

    service.advanceClock(20 * SECOND);
    await bodyOf(operator.get("/me"));
    await waitUntil(async () => (await asDispatchSees(operator)).lastSeenAt > lastSeenAt);
  });

  it("can't be deleted with a wrong password or during a job", async () => {
    const operator = await service.addOperator();
    assert.equal((await operator.post("/me/delete", { password: "not-the-password" })).status, 422);
    await runJobTo(operator, await service.addJob(), "accepted");
    assert.equal(
      (await operator.post("/me/delete", { password: operator.password })).body.error.code,
      "busy",
    );
    assert.equal((await operator.get("/me")).status, 200);
  });

  it("is deleted with its documents and contact details, leaving job and pay records", async () => {
    const details = {
      name: "Sample Leaver",
      mobile: "+447700900999",
      email: "leaver@example.com",
      truckPlate: "LE21 AVE",
    };
    const operator = await service.addOperator(details);
    const [job, quoteJob] = await Promise.all([service.addJob(), service.addJob({ type: "quote" })]);
    await runJobTo(operator, job, "delivered");
    await bodyOf(operator.post(`/jobs/${quoteJob.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }));
    const { documents } = await asDispatchSees(operator);
    const socket = await service.openSocket({ token: operator.token });

    await bodyOf(operator.post("/me/delete", { password: operator.password }));

    await waitUntil(() => socket.disconnected);
    assert.equal((await operator.get("/me")).status, 401);
    assert.equal(
      (await service.anyone.post("/auth/login", { email: details.email, password: operator.password }))
        .status,
      401,
    );
    for (const { mediaUrl } of documents)
      assert.equal(await service.context.photos.get(mediaUrl.split("/").at(-1)), null);
    const { db } = service.context;
    for (const { name } of await db.introspection.getTables()) {
      const stored = JSON.stringify(await db.selectFrom(name).selectAll().execute());
      for (const detail of [details.mobile, details.email])
        assert.ok(!stored.includes(detail), `${detail} in ${name}`);
    }

    const kept = await service.readJob(job.id);
    assert.deepEqual(
      [kept.status, kept.earningsPence, kept.operator.name],
      ["delivered", 8500, "Deleted operator"],
    );
    assert.equal((await service.staff.get(kept.photos[0].mediaUrl)).status, 200);
    assert.equal((await service.readJob(quoteJob.id)).quotes[0].status, "withdrawn");
    assert.equal(
      (await service.staff.post(`/dispatch/operators/${operator.id}/status`, { status: "approved" })).status,
      404,
    );
    assert.notEqual((await service.addOperator(details)).id, operator.id);
  });

  it("leaves no text, position or waiting call back of a deleted operator", async (test) => {
    const gateway = await startTestGateway();
    test.after(gateway.close);
    const own = await start({ settings: { ...gateway.settings, ON_CALL_MOBILE: "07700 900001" } });
    const { db } = own.context;
    const operator = await own.addOperator();
    await bodyOf(operator.post("/support/calls", { kind: "callback", ...CARDIFF }));
    own.advanceClock(10 * MINUTE);
    await own.runTasks("watch-support-calls");
    const job = await own.addJob();
    own.advanceClock(MINUTE);
    await own.runTasks("text-unheard-offers");
    const kindsStored = async () =>
      (await db.selectFrom("messages").select("kind").orderBy("kind").execute()).map(({ kind }) => kind);
    assert.deepEqual(await kindsStored(), ["booking", "callback", "offer"]);

    await bodyOf(own.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id }));
    await bodyOf(operator.post("/location", CARDIFF));
    await bodyOf(own.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got it going" }));

    await bodyOf(operator.post("/me/delete", { password: operator.password }));
    assert.deepEqual(await kindsStored(), ["accepted", "booking", "cancelled"]);
    const [call] = (await bodyOf(own.staff.get("/dispatch/support/calls"))).calls;
    assert.deepEqual([call.lat, call.status], [null, "closed"]);
    assert.deepEqual(await db.selectFrom("liveLocations").selectAll().execute(), []);
    assert.deepEqual(await db.selectFrom("operators").select("lastLat").execute(), [{ lastLat: null }]);
  });

  it("purges a position that lands after its account was deleted, and no other", async () => {
    const own = await start();
    const { db } = own.context;
    const [leaving, staying] = await Promise.all([jobAt(own, "enRoute"), jobAt(own, "enRoute")]);
    const stored = () => db.selectFrom("liveLocations").selectAll().execute();
    await bodyOf(leaving.operator.post("/location", CARDIFF));
    const heldUp = await stored();
    await bodyOf(staying.operator.post("/location", CARDIFF));
    await bodyOf(leaving.dispatch("release", { reason: "Leaving the firm" }));
    await bodyOf(leaving.operator.post("/me/delete", { password: leaving.operator.password }));
    await db.insertInto("liveLocations").values(heldUp).execute();

    await own.runTasks("purge-job-leftovers");
    assert.deepEqual(
      (await stored()).map(({ operatorId }) => operatorId),
      [staying.operator.id],
    );
  });

  it("is either deleted or given the job when both are asked at once, never both", async () => {
    for (let round = 0; round < 5; round += 1) {
      const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
      const [deletion] = await Promise.all([
        operator.post("/me/delete", { password: operator.password }),
        service.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id }),
      ]);
      assert.equal((await service.readJob(job.id)).status, deletion.status === 200 ? "open" : "accepted");
    }
  });
});
