import assert from "node:assert/strict";
import { before, it } from "node:test";

import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR } from "@recovery/common/rules/time-spans";

import { bodyOf, caller, runJobTo, STAFF } from "../../../../e2e/support/service-client.mjs";
import { idsOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";

describeOnEachDatabase("Dispatch and its operators", (start) => {
  let service;
  before(async () => (service = await start()));

  const setStatus = ({ id }, body) => service.staff.post(`/dispatch/operators/${id}/status`, body);
  const findIds = async (query) =>
    (await bodyOf(service.staff.get(`/dispatch/operators?${query}`))).operators.map(({ id }) => id);

  it("offers a job's free, online and nearest operators first, however large the fleet", async () => {
    const own = await start();
    const [holder, busy, offline, newport, bristol] = await Promise.all([
      own.addOperator(),
      own.addOperator({ name: "Busy Sample" }),
      own.addOperator({ online: false }),
      own.addOperator({ homePostcode: "NP20 1AA" }),
      own.addOperator({ homePostcode: "BS1 1AA" }),
      own.addOperator({ status: "pending" }),
    ]);
    const job = await runJobTo(holder, await own.addJob(), "accepted");
    await runJobTo(busy, await own.addJob(), "accepted");
    // More than a page of newer accounts, all far away.
    await Promise.all(
      Array.from({ length: 50 }, () => own.addOperator({ homePostcode: "LS1 4AP", online: false })),
    );

    const candidates = (query = "") => bodyOf(own.staff.get(`/dispatch/jobs/${job.id}/operators${query}`));
    const { operators, total } = await candidates();
    assert.deepEqual(
      [idsOf(operators.slice(0, 3)), operators.length, total],
      [idsOf([newport, bristol, offline]), 50, 54],
    );
    for (const { homeLat, homeLng, homeMiles } of operators) {
      assert.equal(homeMiles, roundMiles(milesBetween({ lat: homeLat, lng: homeLng }, pickupOf(job))));
    }
    assert.ok(!idsOf(operators).includes(busy.id));
    assert.deepEqual(idsOf((await candidates("?q=busy")).operators), [busy.id]);
    assert.deepEqual(await candidates("?q=nobody"), { operators: [], total: 0 });
  });

  it("ranks operators from the truck once the vehicle is loaded, which is where they would be sent", async () => {
    const own = await start();
    const [holder, cardiff, reading] = await Promise.all([
      own.addOperator(),
      own.addOperator(),
      own.addOperator({ homePostcode: "RG1 1AA" }),
    ]);
    const job = await runJobTo(holder, await own.addJob(), "loaded");
    const act = (action, body) => bodyOf(own.staff.post(`/dispatch/jobs/${job.id}/${action}`, body));
    const first = async () =>
      (await bodyOf(own.staff.get(`/dispatch/jobs/${job.id}/operators`))).operators[0];
    assert.equal((await first()).id, cardiff.id, "with no position, the pickup is all that is known");

    await bodyOf(holder.post("/location", { lat: 51.42, lng: -0.98 }));
    const whileLoaded = await first();
    await act("release", { reason: "The truck has broken down" });
    const onceTakenBack = await first();
    const { job: given } = await act("reassign", { operatorId: reading.id });
    for (const { id, homeLat, homeLng, homeMiles } of [whileLoaded, onceTakenBack]) {
      const miles = roundMiles(milesBetween({ lat: homeLat, lng: homeLng }, pickupOf(given)));
      assert.deepEqual([id, homeMiles], [reading.id, miles]);
    }
  });

  it("approves only with documents, rejects only with a reason, and tells the phone", async () => {
    const bare = await service.addOperator({ status: "pending", documents: false });
    assert.equal((await setStatus(bare, { status: "approved" })).status, 409);

    const operator = await service.addOperator({ status: "pending" });
    const socket = await service.openSocket({ token: operator.token });
    assert.ok((await setStatus(operator, { status: "rejected" })).body.error.fields.reason);
    await bodyOf(setStatus(operator, { status: "rejected", reason: "Blurred licence" }));
    assert.deepEqual(await socket.waitFor(LIVE.operatorChanged), { id: operator.id });
    assert.equal((await bodyOf(operator.get("/me"))).operator.rejectReason, "Blurred licence");

    const { operator: approved } = await bodyOf(setStatus(operator, { status: "approved" }));
    assert.deepEqual([approved.status, approved.rejectReason], ["approved", null]);
    assert.deepEqual(
      approved.documents.map(({ kind }) => kind),
      ["licenceFront", "licenceBack", "id", "selfie"],
    );
  });

  it("suspends mid-job: the job reopens, and the operator can still read why and call support", async () => {
    const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
    await runJobTo(operator, job, "enRoute");
    assert.equal(
      (await bodyOf(service.staff.get(`/dispatch/operators/${operator.id}`))).operator.activeJobId,
      job.id,
    );

    await bodyOf(setStatus(operator, { status: "suspended", reason: "Insurance lapsed" }));
    assert.equal((await service.readJob(job.id)).status, "open");
    const me = await bodyOf(operator.get("/me"));
    assert.deepEqual(
      [me.operator.online, me.operator.rejectReason, me.activeJob],
      [false, "Insurance lapsed", null],
    );
    assert.equal((await operator.get("/jobs/open")).status, 403);
    assert.equal((await operator.post("/support/calls", { kind: "callback" })).status, 200);
  });

  it("never leaves a job with an operator who was suspended as they accepted it", async () => {
    for (let round = 0; round < 8; round += 1) {
      const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
      await Promise.all([
        operator.post(`/jobs/${job.id}/accept`),
        bodyOf(setStatus(operator, { status: "suspended", reason: "Under review" })),
      ]);
      assert.equal((await service.readJob(job.id)).status, "open");
    }
  });

  it("finds an operator by name, email, plate or mobile as people type them", async () => {
    const details = {
      name: "Sample O'Neill",
      email: "find_me@example.com",
      truckPlate: "FI21 NDS",
      mobile: "07700 900871",
    };
    const { id } = await service.addOperator({ ...details, online: false });
    for (const text of ["o'neill", "FIND_ME", "fi21nds", "FI21 N", "07700 900871", "+44 7700 900871"]) {
      assert.deepEqual(await findIds(`q=${encodeURIComponent(text)}`), [id], text);
    }
    assert.deepEqual(await findIds("q=%25"), []);
    assert.deepEqual(await findIds("q=neill&online=true"), []);
    assert.deepEqual(await findIds("q=neill&online=false&status=approved"), [id]);
    assert.deepEqual(await findIds("q=neill&status=pending"), []);
  });

  it("pages through every operator once", async () => {
    const added = await Promise.all(
      Array.from({ length: 55 }, () =>
        service.addOperator({ name: "Sample Paged", status: "pending", documents: false }),
      ),
    );
    const first = await bodyOf(service.staff.get("/dispatch/operators?q=paged"));
    const second = await bodyOf(service.staff.get(`/dispatch/operators?q=paged&before=${first.nextCursor}`));
    assert.deepEqual([first.operators.length, second.nextCursor], [50, null]);
    const idsOf = (operators) => operators.map(({ id }) => id).sort();
    assert.deepEqual(idsOf([...first.operators, ...second.operators]), idsOf(added));
    assert.equal((await service.staff.get("/dispatch/operators?before=nonsense")).status, 422);
  });

  it("records each staff write that succeeds, and no reads", async () => {
    const operator = await service.addOperator();
    service.advanceClock(1000);
    const job = await service.addJob();
    await setStatus(operator, { status: "suspended" });
    await service.readJob(job.id);

    const { actions } = await bodyOf(service.staff.get("/dispatch/actions"));
    assert.deepEqual(
      actions.slice(0, 2).map(({ staffEmail, action, subjectId }) => [staffEmail, action, subjectId]),
      [
        [STAFF.email, "POST /dispatch/jobs", job.id],
        [STAFF.email, "POST /dispatch/operators/:id/status (approved)", operator.id],
      ],
    );
  });

  it("ends a staff session, and its socket, at sign-out or after 16 hours", async () => {
    const signIn = async () =>
      caller(service.url, (await bodyOf(service.anyone.post("/dispatch/login", STAFF))).token);
    const [leaving, staying] = [await signIn(), await signIn()];
    const [left, stayed] = await Promise.all(
      [leaving, staying].map(({ token }) => service.openSocket({ token })),
    );

    await bodyOf(leaving.post("/dispatch/logout"));
    await waitUntil(() => left.disconnected);
    service.advanceClock(15 * HOUR);
    await service.runTasks("check-staff-sockets");
    assert.equal((await leaving.get("/dispatch/me")).status, 401);
    assert.equal((await bodyOf(staying.get("/dispatch/me"))).staff.email, STAFF.email);
    assert.ok(stayed.connected);

    service.advanceClock(HOUR);
    await service.runTasks("check-staff-sockets");
    assert.equal((await staying.get("/dispatch/me")).status, 401);
    await waitUntil(() => stayed.disconnected);
  });

  it("keeps staff and operator sign-ins apart, and limits guesses at staff passwords", async () => {
    const { email, password } = await service.addOperator();
    assert.equal((await service.anyone.post("/dispatch/login", { email, password })).status, 401);
    assert.equal((await service.anyone.post("/auth/login", STAFF)).status, 401);

    const guess = () => service.anyone.post("/dispatch/login", { ...STAFF, password: "a guess" });
    await Promise.all(Array.from({ length: 10 }, guess));
    assert.equal((await guess()).status, 429);
    assert.equal((await service.staff.get("/dispatch/me")).status, 200);
  });
});
