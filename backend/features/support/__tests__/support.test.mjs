import assert from "node:assert/strict";
import { afterEach, beforeEach, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { DAY, HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import {
  bodyOf,
  caller,
  CARDIFF,
  runJobTo,
  SUPPORT_BACKUP_PHONE,
  SUPPORT_PHONE,
} from "../../../../e2e/support/service-client.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { addStaff } from "../../staff/staff-accounts.mjs";
import { whenSendingPauses } from "../../texts/text-sender.mjs";

const NIGHT_LINE = "+442079460002";
const ON_CALL_MOBILE = "+447700900777";
const CALLBACK = { kind: "callback" };

describeOnEachDatabase("support numbers", (start) => {
  it("come from the settings until dispatch saves others, then follow the rota by UK time", async () => {
    const service = await start();
    const read = () => bodyOf(service.anyone.get("/support"));
    assert.deepEqual(await read(), {
      currentPhone: SUPPORT_PHONE,
      phone: SUPPORT_PHONE,
      backupPhone: SUPPORT_BACKUP_PHONE,
      rota: [],
    });

    const phone = await service.openSocket({
      token: (await service.addOperator({ status: "pending" })).token,
    });
    const rota = [{ days: [5], from: "22:00", to: "06:00", phone: "020 7946 0002" }];
    await bodyOf(service.staff.put("/dispatch/support", { phone: "020 7946 0003", rota }));
    await phone.waitFor(LIVE.supportChanged);

    service.setClock("2027-07-03T04:58:00Z");
    assert.equal((await read()).currentPhone, NIGHT_LINE);
    service.setClock("2027-07-03T05:00:00Z");
    assert.deepEqual(await read(), {
      currentPhone: "+442079460003",
      phone: "+442079460003",
      backupPhone: null,
      rota: [{ ...rota[0], phone: NIGHT_LINE }],
    });

    const refused = await service.staff.put("/dispatch/support", {
      phone: "123",
      rota: [{ ...rota[0], to: "25:00" }],
    });
    assert.deepEqual(Object.keys(refused.body.error.fields).sort(), ["phone", "rota.0.to"]);
  });

  it("can't be drama numbers in production", async () => {
    const service = await start();
    // Set here, since start-up would refuse the drama numbers that every test uses.
    service.context.config.production = true;
    const rota = [{ days: [5], from: "22:00", to: "06:00", phone: NIGHT_LINE }];
    const { status, body } = await service.staff.put("/dispatch/support", { phone: SUPPORT_PHONE, rota });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, ["phone", "rota.0.phone"]]);
  });
});

describeOnEachDatabase("support calls", (start) => {
  let gateway, service, operator;
  beforeEach(async () => {
    gateway = await startTestGateway();
    service = await start({ settings: { ...gateway.settings, ON_CALL_MOBILE } });
    operator = await service.addOperator();
  });
  afterEach(async () => {
    await whenSendingPauses(service.context);
    gateway.close();
    await service.stop();
  });

  const ask = async (body, from = operator, headers) =>
    (await bodyOf(from.post("/support/calls", body, headers))).call;
  const atDesk = async (query = "") =>
    (await bodyOf(service.staff.get(`/dispatch/support/calls${query}`))).calls;
  const change = ({ id }, body, staff = service.staff) => staff.post(`/dispatch/support/calls/${id}`, body);

  async function addColleague(email) {
    const signIn = { email, password: "colleague-password" };
    await addStaff(service.context, signIn);
    return caller(service.url, (await bodyOf(service.anyone.post("/dispatch/login", signIn))).token);
  }

  async function watchAfter(millis) {
    service.advanceClock(millis);
    await Promise.all([service.runTasks("watch-support-calls"), service.runTasks("watch-support-calls")]);
    await whenSendingPauses(service.context);
  }

  it("tell the desk at once who is calling, about which job and step, and from where", async () => {
    const job = await service.addJob();
    await runJobTo(operator, job, "enRoute");
    const desk = await service.openSocket({ token: service.staff.token });
    await ask({ kind: "call", jobId: job.id, step: "arrived", ...CARDIFF });

    const { call } = await desk.waitFor(LIVE.supportCallChanged);
    assert.deepEqual(await atDesk(), [call]);
    assert.deepEqual((await bodyOf(service.staff.get(`/dispatch/support/calls/${call.id}`))).call, call);
    assert.deepEqual(
      [call.operator.mobile, call.job.reference, call.step, call.lat, call.lng, call.late],
      [operator.mobile, job.reference, "arrived", CARDIFF.lat, CARDIFF.lng, false],
    );
  });

  it("are taken from an account in any status, and shown to nobody else", async () => {
    for (const status of ["pending", "rejected", "suspended"]) {
      const other = await service.addOperator({ status });
      const call = await ask(CALLBACK, other);
      assert.deepEqual((await bodyOf(other.get("/support/calls"))).calls, [call]);
    }
    assert.deepEqual((await bodyOf(operator.get("/support/calls"))).calls, []);
  });

  it("keep the tap time of one that arrives late, but never a future one", async () => {
    const at = new Date(service.context.now() - 20 * MINUTE).toISOString();
    await ask({ kind: "call", at });
    const [late] = await atDesk();
    assert.deepEqual([late.at, late.late], [at, true]);
    const early = await ask({ kind: "call", at: "2099-01-01T00:00:00Z" });
    assert.equal(early.at, early.receivedAt);
  });

  it("are kept, without the job, when the job is another's or unknown", async () => {
    const job = await service.addJob();
    await runJobTo(await service.addOperator(), job, "accepted");
    for (const jobId of [job.id, "unknown"]) {
      const call = await ask({ kind: "call", jobId, step: "loaded" });
      assert.deepEqual([call.jobId, call.step], [null, null]);
    }
    assert.deepEqual(
      (await atDesk()).map((call) => call.job),
      [null, null],
    );
  });

  it("name the operator's job unasked, and stop showing them its place once it has ended", async () => {
    const job = await service.addJob();
    await runJobTo(operator, job, "arrived");
    const call = await ask({ kind: "call", ...CARDIFF });
    assert.deepEqual([call.jobId, call.step, call.lat], [job.id, "arrived", CARDIFF.lat]);

    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got it going" }));
    assert.equal((await bodyOf(operator.get("/support/calls"))).calls[0].lat, null);
    assert.equal((await ask({ kind: "call", jobId: job.id })).jobId, job.id);
  });

  it("leave one open request however often it is asked for, with the latest position", async () => {
    const calls = await Promise.all(Array.from({ length: 20 }, () => ask(CALLBACK)));
    assert.equal(new Set(calls.map(({ id }) => id)).size, 1);
    await ask({ ...CALLBACK, ...CARDIFF });
    assert.deepEqual(
      (await atDesk()).map(({ lat, at }) => [lat, at]),
      [[CARDIFF.lat, calls[0].at]],
    );
  });

  it("don't carry one job's position over to the next when asked for again", async () => {
    const first = await service.addJob();
    await runJobTo(operator, first, "arrived");
    await ask({ ...CALLBACK, ...CARDIFF });
    assert.equal((await ask(CALLBACK)).lat, CARDIFF.lat);

    await bodyOf(service.staff.post(`/dispatch/jobs/${first.id}/cancel`, { reason: "Got it going" }));
    const second = await runJobTo(operator, await service.addJob(), "accepted");
    const { jobId, lat, lng } = await ask(CALLBACK);
    assert.deepEqual([jobId, lat, lng], [second.id, null, null]);
  });

  it("don't reopen a closed request when the phone repeats it", async () => {
    const key = { "Idempotency-Key": "first-ask" };
    const call = await ask(CALLBACK, operator, key);
    await bodyOf(change(call, { status: "closed" }));
    assert.equal((await ask(CALLBACK, operator, key)).status, "closed");
    assert.deepEqual(await atDesk("?status=unclosed"), []);
  });

  it("limit requests, but never calls", async () => {
    for (let asked = 0; asked < 6; asked += 1)
      await bodyOf(change(await ask(CALLBACK), { status: "closed" }));
    assert.equal((await operator.post("/support/calls", CALLBACK)).status, 429);
    await Promise.all(Array.from({ length: 55 }, () => ask({ kind: "call" })));
    assert.deepEqual(await atDesk("?status=unclosed&kind=callback"), []);

    const { nextCursor } = await bodyOf(service.staff.get("/dispatch/support/calls?kind=call"));
    assert.equal((await atDesk(`?kind=call&before=${nextCursor}`)).length, 5);
    service.advanceClock(HOUR);
    assert.equal((await ask(CALLBACK)).status, "open");
  });

  it("have one owner when several staff claim at once, who alone can close or put one back", async () => {
    const staff = await Promise.all(
      [1, 2, 3, 4, 5].map((number) => addColleague(`desk${number}@example.com`)),
    );
    const phone = await service.openSocket({ token: operator.token });
    const call = await ask(CALLBACK);
    const replies = await Promise.all(staff.map((member) => change(call, { status: "claimed" }, member)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
    const told = await phone.waitFor(LIVE.supportCallChanged, (news) => news.call.status === "claimed");
    assert.ok(!("claimedBy" in told.call));

    const owner = staff[replies.findIndex(({ status }) => status === 200)];
    for (const status of ["open", "closed"]) assert.equal((await change(call, { status })).status, 409);
    assert.equal((await bodyOf(change(call, { status: "open" }, owner))).call.claimedBy, null);

    const closing = { status: "closed", note: "Sent a second truck" };
    const closed = await bodyOf(change(call, closing));
    assert.equal(closed.call.note, closing.note);
    assert.deepEqual(await bodyOf(change(call, closing)), closed);
    assert.equal((await change(call, { status: "claimed" })).status, 409);
    assert.equal((await change({ id: "unknown" }, closing)).status, 404);
  });

  it("text the on-call mobile once about an approved operator's request left for three minutes", async () => {
    await ask(CALLBACK);
    await ask({ kind: "call" });
    await ask(CALLBACK, await service.addOperator({ status: "pending" }));
    await bodyOf(change(await ask(CALLBACK, await service.addOperator()), { status: "claimed" }));
    await watchAfter(2 * MINUTE);
    assert.deepEqual(gateway.taken, []);

    await watchAfter(MINUTE);
    await watchAfter(MINUTE);
    assert.deepEqual(
      gateway.taken.map(({ to, text }) => [to, text]),
      [[ON_CALL_MOBILE, "Unclaimed call back: Sample Operator (CV21 TOW) on 07700 900456."]],
    );
  });

  it("neither hold back the on-call text nor stay new for longer when the clock steps back", async () => {
    service.advanceClock(2 * HOUR);
    await ask(CALLBACK);
    await ask({ kind: "call" });
    await watchAfter(-2 * HOUR + 3 * MINUTE);
    assert.equal(gateway.taken.length, 1);

    await watchAfter(HOUR);
    assert.deepEqual(await atDesk("?status=unclosed&kind=call"), []);
  });

  it("text the on-call mobile again about a request whose claim was forgotten", async () => {
    const call = await ask(CALLBACK);
    await watchAfter(3 * MINUTE);
    await bodyOf(change(call, { status: "claimed" }));
    await watchAfter(HOUR);
    await watchAfter(MINUTE);
    assert.equal(gateway.taken.length, 2);
  });

  it("clear a call's card and free a forgotten claim after an hour, and lose positions after 30 days", async () => {
    await ask({ kind: "call", ...CARDIFF });
    await bodyOf(change(await ask(CALLBACK), { status: "claimed" }));
    await watchAfter(HOUR);
    assert.deepEqual(
      (await atDesk("?status=unclosed")).map(({ kind, status }) => [kind, status]),
      [["callback", "open"]],
    );

    await service.runTasks("purge-calls-and-texts");
    assert.equal((await atDesk("?kind=call"))[0].lat, CARDIFF.lat);
    service.advanceClock(30 * DAY);
    await service.runTasks("purge-calls-and-texts");
    assert.equal((await atDesk("?kind=call"))[0].lat, null);
  });
});
