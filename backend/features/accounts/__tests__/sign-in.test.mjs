import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, caller } from "../../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";
import { hasPhoneInUse } from "../../../auth/sessions.mjs";

const SIGN_UP = {
  name: "  Sample   Operator ",
  mobile: "07700 900456",
  email: " Typed@Example.COM ",
  password: "hard-shoulder-3am",
  homePostcode: "cf101ep",
  truckType: "specLift",
  truckPlate: "cv21tow",
};
const NEW_PASSWORD = "a-fresh-password";

const countStatus = (replies, status) => replies.filter((reply) => reply.status === status).length;
const times = (count, send) => Promise.all(Array.from({ length: count }, (unused, index) => send(index)));

describeOnEachDatabase("Signing up, in and out", (start) => {
  let service;
  before(async () => (service = await start({ settings: { TRUST_PROXY: "1" } })));

  const signIn = ({ email, password }, address = "192.0.2.1") =>
    service.anyone.post("/auth/login", { email, password }, { "X-Forwarded-For": address });
  const issueCode = async ({ id }) =>
    (await bodyOf(service.staff.post(`/dispatch/operators/${id}/reset-code`))).code;
  const reset = ({ email }, code) =>
    service.anyone.post("/auth/reset", { email, code, password: NEW_PASSWORD });

  it("tidies a sign-up, finds the home town, and starts the account as pending", async () => {
    const { token, operator } = await bodyOf(
      service.anyone.post("/auth/signup", { ...SIGN_UP, status: "approved" }),
    );
    const { id, createdAt, homeLat, homeLng, ...rest } = operator;
    assert.deepEqual(rest, {
      name: "Sample Operator",
      mobile: "+447700900456",
      email: "typed@example.com",
      homePostcode: "CF10 1EP",
      homeTown: "Cardiff",
      truckType: "specLift",
      truckPlate: "CV21 TOW",
      status: "pending",
      rejectReason: null,
      pushToken: null,
      online: false,
      documentsSubmitted: false,
    });
    assert.deepEqual(await bodyOf(caller(service.url, token).get("/me")), {
      operator,
      activeJob: null,
      custody: [],
    });
  });

  it("names each bad field, and an unknown postcode", async () => {
    const bad = await service.anyone.post("/auth/signup", { ...SIGN_UP, mobile: "12", password: "short" });
    assert.equal(bad.status, 422);
    assert.deepEqual(Object.keys(bad.body.error.fields).sort(), ["mobile", "password"]);
    const lost = await service.anyone.post("/auth/signup", { ...SIGN_UP, homePostcode: "ZZ9 9ZZ" });
    assert.deepEqual(Object.keys(lost.body.error.fields), ["homePostcode"]);
  });

  it("gives an email to one of several who ask at once, and limits the asking", async () => {
    const replies = await times(12, () =>
      service.anyone.post("/auth/signup", { ...SIGN_UP, email: "one@example.com" }),
    );
    assert.deepEqual(
      [200, 409, 429].map((status) => countStatus(replies, status)),
      [1, 9, 2],
    );
    assert.match(replies.find(({ status }) => status === 409).body.error.fields.email, /already/);
  });

  it("stores no password, token or reset code as it was given", async () => {
    const operator = await service.addOperator({ status: "pending", documents: false });
    const code = await issueCode(operator);
    for (const table of ["operators", "credentials", "sessions", "staffActions"]) {
      const stored = JSON.stringify(await service.context.db.selectFrom(table).selectAll().execute());
      for (const secret of [operator.password, operator.token, code])
        assert.ok(!stored.includes(secret), table);
    }
  });

  it("answers alike for a wrong password and an unknown email", async () => {
    const { email } = await service.addOperator();
    const wrong = await signIn({ email, password: "not-the-password" });
    const unknown = await signIn({ email: "nobody@example.com", password: "not-the-password" });
    assert.deepEqual([wrong.status, wrong.body.error.code], [401, "wrong_sign_in"]);
    assert.deepEqual(unknown.body, wrong.body);
  });

  it("reads the whole of a password longer than bcrypt's 72 bytes", async () => {
    const stem = "ŵ".repeat(50);
    const operator = await service.addOperator({ password: `${stem}right` });
    assert.equal((await signIn({ ...operator, password: `${stem}wrong` })).status, 401);
    assert.equal((await signIn(operator)).body.operator.online, true);
  });

  it("counts parallel guesses from many addresses, and leaves the working operator signed in", async () => {
    const operator = await service.addOperator();
    const socket = await service.openSocket({ token: operator.token });
    const replies = await times(40, (index) =>
      signIn({ ...operator, password: "a guess" }, `198.51.100.${index}`),
    );
    assert.deepEqual([countStatus(replies, 401), countStatus(replies, 429)], [15, 25]);

    const refused = await signIn(operator);
    assert.equal(refused.status, 429);
    assert.ok(Number(refused.headers["retry-after"]) > 800);
    assert.equal((await operator.get("/jobs/open")).status, 200);
    assert.ok(socket.connected);

    service.advanceClock(15 * MINUTE);
    assert.equal((await signIn(operator)).status, 200);
  });

  it("lets the owner in while a stranger at one address is shut out, whatever that stranger claims", async () => {
    const operator = await service.addOperator();
    const replies = await times(30, (index) =>
      signIn({ ...operator, password: "a guess" }, `203.0.113.${index}, 198.51.100.7`),
    );
    assert.equal(countStatus(replies, 401), 10);
    assert.equal((await signIn(operator)).status, 200);
  });

  it("never limits right passwords, however many come at once", async () => {
    const operator = await service.addOperator();
    assert.equal(countStatus(await times(25, () => signIn(operator)), 200), 25);
  });

  it("signs out one session, with its socket, and leaves the other phone online", async () => {
    const operator = await service.addOperator();
    const other = caller(service.url, (await bodyOf(signIn(operator))).token);
    const [ended, kept] = await Promise.all(
      [operator, other].map(({ token }) => service.openSocket({ token })),
    );

    await bodyOf(operator.post("/auth/logout"));
    await waitUntil(() => ended.disconnected);
    assert.equal((await operator.get("/me")).status, 401);
    await assert.rejects(service.openSocket({ token: operator.token }), /unauthorised/);
    assert.equal((await bodyOf(other.get("/me"))).operator.online, true);
    assert.ok(kept.connected);
    await bodyOf(other.post("/auth/logout"));
    assert.equal((await bodyOf(signIn(operator))).operator.online, false);
  });

  it("stays online for a phone that is still in use, and not for one that was lost", async () => {
    const [lost, working] = await Promise.all([service.addOperator(), service.addOperator()]);
    service.advanceClock(DAY);
    await bodyOf(working.get("/jobs/open"));
    await waitUntil(() => hasPhoneInUse(service.context, service.context.db, working.id));
    for (const operator of [lost, working]) {
      await bodyOf(caller(service.url, (await bodyOf(signIn(operator))).token).post("/auth/logout"));
      assert.equal((await bodyOf(signIn(operator))).operator.online, operator === working);
    }
  });

  it("resets a password once with dispatch's code, ending other sessions and any lock-out", async () => {
    const operator = await service.addOperator();
    const socket = await service.openSocket({ token: operator.token });
    await times(15, (index) => signIn({ ...operator, password: "a guess" }, `198.51.100.${index}`));
    const code = await issueCode(operator);
    const asSaid = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

    const replies = await times(3, () => reset(operator, asSaid));
    assert.deepEqual([countStatus(replies, 200), countStatus(replies, 422)], [1, 2]);
    await waitUntil(() => socket.disconnected);
    assert.equal((await operator.get("/me")).status, 401);
    assert.equal(
      (await caller(service.url, replies.find(({ body }) => body.token).body.token).get("/me")).status,
      200,
    );
    assert.equal((await signIn(operator)).status, 401);
    assert.equal((await signIn({ ...operator, password: NEW_PASSWORD })).status, 200);
  });

  it("refuses a code that is replaced, out of time or another operator's, and limits guesses", async () => {
    const [operator, other] = await Promise.all([service.addOperator(), service.addOperator()]);
    const replaced = await issueCode(operator);
    const current = await issueCode(operator);
    assert.equal((await reset(operator, replaced)).body.error.code, "wrong_code");
    assert.equal((await reset(other, current)).body.error.code, "wrong_code");
    service.advanceClock(30 * MINUTE);
    assert.equal((await reset(operator, current)).body.error.code, "wrong_code");

    assert.equal(countStatus(await times(20, () => reset(other, "AAAAAAAA")), 429), 10);
    assert.equal((await other.get("/me")).status, 200);
  });
});
