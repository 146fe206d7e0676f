import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import Fastify from "fastify";

import { bodyOf, CARDIFF, SUPPORT_PHONE } from "../../e2e/support/service-client.mjs";
import { installGuard } from "../auth/guard.mjs";
import { replyWithError } from "../http/error-replies.mjs";
import { bodyFor, paramsFor, pathOf, routesOf, sendRaw, stageRecords } from "./support/every-route.mjs";
import { describeOnEachDatabase } from "./support/test-service.mjs";

// Who should get in is stated here from the API contract, not read back from the routes.
const PUBLIC = [
  /^(GET|POST) \/locate\//,
  /^GET \/map\/tiles\//,
  /^GET \/(health(\/parts)?|client-config|support|geo\/postcode\/:code)$/,
  /^POST \/(auth\/(signup|login|reset|staff-logout)|dispatch\/login)$/,
  /^(GET \/tracking\/:token(\/sides)?|POST \/tracking\/:token\/(pickup|side))$/,
  /^GET \/((office|driver|assets|track)(\/\*)?)?$/,
];
const APPROVED_ONLY = /^\w+ \/(jobs\/(open|history|:id\/(accept|quotes))$|quotes|earnings|location)/;
const PAST_WORK = /^GET \/(jobs\/history|earnings)$/;
const UNAPPROVED = ["pending", "rejected", "suspended"];

/** 401, 403, or null when the caller gets past the guard. */
function expectedRefusal({ name, url }, role) {
  if (PUBLIC.some((pattern) => pattern.test(name))) return null;
  if (["nobody", "forger", "customer", "signedOut"].includes(role)) return 401;
  if (url.startsWith("/dispatch/")) return role === "staff" ? null : 403;
  if (role === "staff") return name === "GET /media/:name" ? null : 403;
  if (role === "suspended" && PAST_WORK.test(name)) return null;
  return UNAPPROVED.includes(role) && APPROVED_ONLY.test(name) ? 403 : null;
}

describeOnEachDatabase("Every route and live channel, as every kind of caller", (start) => {
  let service;
  before(async () => (service = await start()));

  async function tokensOfOutsiders(records) {
    const [another, leaver, ...unapproved] = await Promise.all(
      ["approved", "approved", ...UNAPPROVED].map((status) => service.addOperator({ status })),
    );
    await bodyOf(leaver.post("/auth/logout"));
    return {
      nobody: undefined,
      forger: "A".repeat(43),
      signedOut: leaver.token,
      customer: records.trackingToken,
      ...Object.fromEntries(unapproved.map(({ status, token }) => [status, token])),
      another: another.token,
    };
  }

  function call(route, records, token) {
    const path = pathOf(route, paramsFor(route, records));
    return sendRaw(service.url, {
      method: route.method,
      path,
      token,
      body: JSON.stringify(bodyFor(route, records)),
    });
  }

  /** Signing out goes last, since it ends the token that the other calls use. */
  function routesInSafeOrder(signOutUrl = "/auth/logout") {
    const signsOut = ({ url }) => Number(url === signOutUrl);
    return routesOf(service).sort((a, b) => signsOut(a) - signsOut(b));
  }

  it("keeps outsiders from an operator's job, and shows and changes nothing of it", async () => {
    const records = await stageRecords(service);
    const { job, owner } = records;
    const untouched = await service.readJob(job.id);
    const secrets = [
      job.customerName,
      job.customerPhone,
      job.notes,
      job.registration,
      job.pickupAddress,
      String(job.pickupLat),
      records.trackingToken,
      owner.email,
    ];

    for (const [role, token] of Object.entries(await tokensOfOutsiders(records))) {
      // The tracking link is the customer's credential, so only the customer is given it.
      const held = {
        ...records,
        trackingToken: role === "customer" ? records.trackingToken : "A".repeat(22),
        locateToken: "a".repeat(24),
      };
      for (const route of routesInSafeOrder()) {
        if (role === "customer" && route.url.startsWith("/tracking/")) continue;
        const { status, text } = await call(route, held, token);
        const attempt = `${route.name} as ${role} gave ${status} ${text.slice(0, 200)}`;
        const refusal = expectedRefusal(route, role);

        if (refusal) assert.equal(status, refusal, attempt);
        else assert.doesNotMatch(text, /^\{"error":\{"code":"(unauthorised|server_error)"/, attempt);
        const namesAnothersRecord = /:(id|name|token)\b/.test(route.url);
        if (namesAnothersRecord) assert.ok(status >= 400 || text === '{"result":"taken"}', attempt);
        for (const secret of secrets) assert.ok(!text.includes(secret), `${attempt}, showing ${secret}`);
      }
    }
    assert.deepEqual(await service.readJob(job.id), untouched);
  });

  it("lets the job's operator use every operator route and no other, without ever showing the code", async () => {
    const records = await stageRecords(service);
    const held = { ...records, trackingToken: "A".repeat(22) };
    for (const route of routesInSafeOrder()) {
      const { status, text } = await call(route, held, records.owner.token);
      const attempt = `${route.name} gave ${status} ${text.slice(0, 200)}`;
      const refusal = expectedRefusal(route, "owner");

      if (refusal) assert.equal(status, refusal, attempt);
      else assert.doesNotMatch(text, /^\{"error":\{"code":"(unauthorised|forbidden|server_error)"/, attempt);
      assert.ok(
        !text.includes(`"${records.job.handoverCode}"`) && !text.includes(records.trackingToken),
        attempt,
      );
      assert.doesNotMatch(text, /"(handoverCode|passwordHash|authId)"/, attempt);
    }
  });

  it("closes a route that names no access, even to staff", async (test) => {
    const app = Fastify().decorate("context", service.context).setErrorHandler(replyWithError);
    test.after(() => app.close());
    installGuard(app);
    app.get("/forgotten", async () => ({}));
    const ask = async (token) =>
      (await app.inject({ url: "/forgotten", headers: { authorization: `Bearer ${token}` } })).statusCode;
    assert.deepEqual(
      [await ask(""), await ask(service.staff.token), await ask((await service.addOperator()).token)],
      [401, 403, 403],
    );
  });

  it("refuses a socket without a standing session or tracking link", async () => {
    const records = await stageRecords(service);
    const { forger, signedOut, customer } = await tokensOfOutsiders(records);
    const refused = [
      {},
      ...[forger, signedOut, customer, "", { $ne: null }, [service.staff.token]].map((token) => ({ token })),
      ...[forger, service.staff.token, records.job.id, "", "\0", 1].map((trackingToken) => ({
        trackingToken,
      })),
    ];
    for (const auth of refused)
      await assert.rejects(service.openSocket(auth), /unauthorised/, JSON.stringify(auth));
  });

  it("sends each live event to its own audience alone", async () => {
    const [records, elsewhere] = [await stageRecords(service), await stageRecords(service)];
    const { owner, job, quote } = records;
    const tokens = await tokensOfOutsiders(records);
    const [offline, laterSuspended] = await Promise.all([
      service.addOperator({ online: false }),
      service.addOperator(),
    ]);
    const auths = {
      ...Object.fromEntries([...UNAPPROVED, "another"].map((role) => [role, { token: tokens[role] }])),
      offline: { token: offline.token },
      laterSuspended: { token: laterSuspended.token },
      owner: { token: owner.token },
      staff: { token: service.staff.token },
      customer: { trackingToken: records.trackingToken },
      anotherCustomer: { trackingToken: elsewhere.trackingToken },
    };
    const sockets = {};
    for (const [role, auth] of Object.entries(auths)) {
      sockets[role] = await service.openSocket(auth);
      sockets[role].emit("join", "staff");
    }

    const { staff } = service;
    await bodyOf(
      staff.post(`/dispatch/operators/${laterSuspended.id}/status`, {
        status: "suspended",
        reason: "Review",
      }),
    );
    const offered = await service.addJob();
    await sockets.another.waitFor(LIVE.offerOpened);
    await bodyOf(staff.post(`/dispatch/jobs/${offered.id}/cancel`, { reason: "Booked twice" }));
    await sockets.another.waitFor(LIVE.offerClosed);
    await bodyOf(owner.post("/location", CARDIFF));
    await bodyOf(owner.post(`/jobs/${job.id}/status`, { status: "arrived" }));
    await bodyOf(owner.patch("/me", { truckType: "dolly" }));
    await bodyOf(owner.post("/support/calls", { kind: "call" }));
    await bodyOf(staff.post(`/dispatch/quotes/${quote.id}/decline`));
    const toll = { operatorId: owner.id, amountPence: 670, reason: "Toll" };
    await bodyOf(staff.post(`/dispatch/jobs/${job.id}/pay-lines`, toll));
    // Everyone hears this one, and hears it last.
    await bodyOf(staff.put("/dispatch/support", { phone: SUPPORT_PHONE, rota: [] }));
    await Promise.all(Object.values(sockets).map((socket) => socket.waitFor(LIVE.supportChanged)));

    const audienceOf = (name) =>
      Object.keys(sockets).filter((role) => sockets[role].heard.some(({ event }) => event === name));
    assert.deepEqual(Object.fromEntries(Object.values(LIVE).map((name) => [name, audienceOf(name)])), {
      [LIVE.offerOpened]: ["another", "owner"],
      [LIVE.offerClosed]: ["another", "owner"],
      [LIVE.jobChanged]: ["owner", "staff", "customer"],
      [LIVE.truckMoved]: ["staff", "customer"],
      [LIVE.operatorChanged]: ["laterSuspended", "owner", "staff"],
      [LIVE.quoteChanged]: ["owner", "staff"],
      [LIVE.payChanged]: ["owner"],
      [LIVE.supportCallChanged]: ["owner", "staff"],
      [LIVE.supportChanged]: Object.keys(sockets),
    });
    const overheard = JSON.stringify(sockets.another.heard);
    for (const field of ["customerName", "customerPhone", "registration", "pickupAddress", "pickupLat"]) {
      assert.ok(!overheard.includes(offered[field]), field);
    }
  });

  it("lets staff use every dispatch route, and no operator's", async () => {
    const records = await stageRecords(service);
    for (const route of routesInSafeOrder("/dispatch/logout")) {
      const { status, text } = await call(route, records, service.staff.token);
      const attempt = `${route.name} gave ${status} ${text.slice(0, 200)}`;
      const refusal = expectedRefusal(route, "staff");

      if (refusal) assert.equal(status, refusal, attempt);
      else assert.doesNotMatch(text, /^\{"error":\{"code":"(unauthorised|forbidden|server_error)"/, attempt);
      assert.doesNotMatch(text, /"(passwordHash|authId|tokenHash)"/, attempt);
    }
  });
});
