import assert from "node:assert/strict";
import { it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { DAY, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, CARDIFF, milesNorthOf, pickupAt } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  idsOf,
  kindsOf,
  offerOf,
  refused,
  timeOf,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase, startTestService } from "../../../__tests__/support/test-service.mjs";

const homeOf = ({ homeLat, homeLng }) => ({ lat: homeLat, lng: homeLng });
const listOf = (operator, query = "") => bodyOf(operator.get(`/jobs/open${query}`));

describeOnEachDatabase("Offers", (start) => {
  it("lists pickups within 150 miles of home, nearest first to the truck or else to home", async () => {
    const service = await start();
    const operator = await service.addOperator();
    const jobs = {};
    for (const miles of [5, 2, 149.9, 9, 150.1]) {
      jobs[miles] = await service.addJob(pickupAt(milesNorthOf(homeOf(operator), miles)));
    }
    const fromHome = await listOf(operator);
    assert.deepEqual(idsOf(fromHome.jobs), idsOf([jobs[2], jobs[5], jobs[9], jobs[149.9]]));
    assert.equal(fromHome.total, 4);
    assert.ok(Math.abs(fromHome.jobs[0].pickupMiles - 2) < 0.5);

    const { lat, lng } = milesNorthOf(homeOf(operator), 140);
    const fromTruck = await listOf(operator, `?lat=${lat}&lng=${lng}`);
    assert.deepEqual(idsOf(fromTruck.jobs), idsOf([jobs[149.9], jobs[9], jobs[5], jobs[2]]));
    assert.deepEqual(await listOf(operator, "?lat=&lng="), fromHome);
    await refused(operator.get("/jobs/open?lat=north&lng=0"), 422, "invalid");
    await refused(operator.get(`/jobs/${jobs[150.1].id}`), 404, "not_found");
    await refused(operator.post(`/jobs/${jobs[150.1].id}/accept`), 404, "not_found");
  });

  it("measures from the newest position sent for 15 minutes, and forgets it after a day", async () => {
    const service = await start();
    const operator = await service.addOperator();
    const [home, away] = [homeOf(operator), milesNorthOf(homeOf(operator), 40)];
    const [nearHome, nearTruck] = [
      await service.addJob(pickupAt(home)),
      await service.addJob(pickupAt(away)),
    ];
    const nearest = async (query) => (await listOf(operator, query)).jobs[0].id;

    await bodyOf(operator.post("/location", { ...away, at: timeOf(service, -14 * MINUTE) }));
    await bodyOf(operator.post("/location", { ...home, at: timeOf(service, -14.5 * MINUTE) }));
    assert.equal(await nearest(), nearTruck.id);
    assert.ok((await bodyOf(operator.get(`/jobs/${nearTruck.id}`))).job.pickupMiles < 1);
    assert.equal(await nearest(`?lat=${home.lat}&lng=${home.lng}`), nearHome.id);
    service.advanceClock(MINUTE);
    assert.equal(await nearest(), nearHome.id);

    const stored = () => service.context.db.selectFrom("operators").select(["lastLat", "lastLng"]).execute();
    await service.runTasks("purge-job-leftovers");
    assert.deepEqual(await stored(), [{ lastLat: away.lat, lastLng: away.lng }]);
    service.advanceClock(DAY);
    await service.runTasks("purge-job-leftovers");
    assert.deepEqual(await stored(), [{ lastLat: null, lastLng: null }]);
  });

  it("lists the nearest hundred and counts the rest", async () => {
    const service = await start();
    const operator = await service.addOperator();
    const distances = Array.from({ length: 104 }, (_, index) => 104 - index);
    await Promise.all(
      distances.map((miles) => service.addJob(pickupAt(milesNorthOf(homeOf(operator), miles)))),
    );
    const { jobs, total } = await listOf(operator);
    assert.equal(total, 104);
    assert.deepEqual(
      jobs.map(({ pickupMiles }) => Math.round(pickupMiles)),
      distances.toReversed().slice(0, 100),
    );
  });

  it("tells only online, approved operators in range that an offer has opened and closed", async () => {
    const service = await start();
    const [near, offline, far, pending] = await Promise.all([
      service.addOperator(),
      service.addOperator({ online: false }),
      service.addOperator({ homePostcode: "LS1 4AP" }),
      service.addOperator({ status: "pending" }),
    ]);
    const [heardNear, ...others] = await Promise.all(
      [near, offline, far, pending].map(({ token }) => service.openSocket({ token })),
    );
    const job = await service.addJob();
    const { pickupMiles, ...listed } = await offerOf(near, job);
    assert.deepEqual(await heardNear.waitFor(LIVE.offerOpened), { offer: listed });
    assert.deepEqual(await listOf(offline), { jobs: [], total: 0 });
    await refused(pending.get("/jobs/open"), 403, "forbidden");
    await refused(offline.post(`/jobs/${job.id}/accept`), 403, "forbidden");

    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started after all" }));
    assert.deepEqual(await heardNear.waitFor(LIVE.offerClosed), { id: job.id });
    service.context.live.toEveryone(LIVE.supportChanged, {});
    for (const socket of others) {
      await socket.waitFor(LIVE.supportChanged);
      assert.deepEqual(
        socket.heard.filter(({ event }) => event.startsWith("offer.")),
        [],
      );
    }
  });

  it("moves an offer from the operators round its old pickup to those round its new one", async () => {
    const service = await start();
    const [cardiff, birmingham, leeds] = await Promise.all(
      ["CF10 1EP", "B1 1AA", "LS1 4AP"].map((homePostcode) => service.addOperator({ homePostcode })),
    );
    const sockets = await Promise.all(
      [cardiff, birmingham, leeds].map(({ token }) => service.openSocket({ token })),
    );
    const job = await service.addJob();
    const moveTo = (place) => bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, pickupAt(place)));
    await moveTo(homeOf(leeds));
    // Too small to show in the offer, so nobody hears of it.
    await moveTo(milesNorthOf(homeOf(leeds), 0.001));

    service.context.live.toEveryone(LIVE.supportChanged, {});
    await Promise.all(sockets.map((socket) => socket.waitFor(LIVE.supportChanged)));
    assert.deepEqual(
      sockets.map(({ heard }) =>
        heard.map(({ event }) => event).filter((event) => event.startsWith("offer.")),
      ),
      [[LIVE.offerOpened, LIVE.offerClosed], [LIVE.offerOpened, LIVE.offerOpened], [LIVE.offerOpened]],
    );
  });

  it("answers 304 until the operator's own list changes", async () => {
    const service = await start();
    const operator = await service.addOperator();
    const job = await service.addJob();
    const { etag } = (await operator.get("/jobs/open")).headers;
    const poll = (tag = etag) => operator.get("/jobs/open", { "If-None-Match": tag });

    await service.addJob(pickupAt(milesNorthOf(CARDIFF, 300)));
    assert.equal((await poll()).status, 304);
    assert.equal((await poll(`W/${etag}`)).status, 304);
    await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { earningsPence: 9900 }));
    assert.equal((await poll()).body.jobs[0].earningsPence, 9900);
  });

  it("stays right when another process writes", async () => {
    const service = await start();
    const { dataDir, databaseUrl } = service.context.config;
    const twin = await startTestService({ settings: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? "" } });
    try {
      const [watcher, rival] = [await service.addOperator(), await twin.addOperator()];
      assert.equal((await listOf(watcher)).total, 0);
      const job = await twin.addJob();
      assert.ok(await offerOf(watcher, job));
      await bodyOf(rival.post(`/jobs/${job.id}/accept`));
      assert.equal(await offerOf(watcher, job), undefined);
      await bodyOf(rival.post(`/jobs/${job.id}/problems`, { category: "breakdown", handBack: true }));
      assert.ok(await offerOf(watcher, job));
    } finally {
      await twin.stop();
    }
  });

  it("lets a fixed offer lapse after 10 minutes and a quote job after 30, until offered again", async () => {
    const service = await start();
    const operator = await service.addOperator();
    const [fixed, quote] = [await service.addJob(), await service.addJob({ type: "quote" })];
    service.advanceClock(10 * MINUTE);
    assert.deepEqual(idsOf((await listOf(operator)).jobs), [quote.id]);
    assert.deepEqual(await bodyOf(operator.post(`/jobs/${fixed.id}/accept`)), { result: "expired" });

    await Promise.all([service.runTasks("expire-offers"), service.runTasks("expire-offers")]);
    assert.deepEqual(kindsOf((await service.readJob(fixed.id)).timeline), ["created", "expired"]);
    assert.deepEqual(await attentionKindsOf(service, fixed), ["expired"]);
    service.advanceClock(20 * MINUTE);
    assert.equal((await listOf(operator)).total, 0);

    const reoffer = (body) => service.staff.post(`/dispatch/jobs/${fixed.id}/reoffer`, body);
    await refused(reoffer({ offerExpiresAt: timeOf(service, -MINUTE) }), 422, "invalid");
    const offerExpiresAt = timeOf(service, 90 * MINUTE);
    await bodyOf(reoffer({ offerExpiresAt, earningsPence: 12000 }));
    const { job: offer } = await bodyOf(operator.get(`/jobs/${fixed.id}`));
    assert.deepEqual(
      [offer.status, offer.offerExpiresAt, offer.earningsPence],
      ["open", offerExpiresAt, 12000],
    );
    assert.deepEqual(await attentionKindsOf(service, fixed), []);
  });
});
