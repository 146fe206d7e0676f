import assert from "node:assert/strict";
import { after, before, it } from "node:test";

import { HOUR } from "@recovery/common/rules/time-spans";

import { bodyOf, caller, CARDIFF, STAFF } from "../../../../e2e/support/service-client.mjs";
import { refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { whenSendingPauses } from "../../texts/text-sender.mjs";

const GOOD_FIX = { ...CARDIFF, accuracy: 12 };

describeOnEachDatabase("A locate link", (start) => {
  const logged = [];
  let service, gateway;
  before(async () => {
    gateway = await startTestGateway();
    service = await start({
      settings: { ...gateway.settings, LOG_LEVEL: "debug" },
      logStream: { write: (line) => logged.push(line) },
    });
  });
  after(() => gateway.close());

  async function makeLink(body = {}) {
    const { locate } = await bodyOf(service.staff.post("/dispatch/locate", body));
    const { pathname } = new URL(locate.url);
    return {
      ...locate,
      pathname,
      answer: (what, answer) => service.anyone.post(`${pathname}/${what}`, answer),
      read: async () => (await bodyOf(service.staff.get(`/dispatch/locate/${locate.id}`))).locate,
    };
  }

  it("is texted once however often it is retried, and shown again only to the same sign-in", async () => {
    const key = withKey();
    const send = (staff) => staff.post("/dispatch/locate", { mobile: "07700 900321" }, key);
    const [first, retry] = await Promise.all([1, 2].map(() => bodyOf(send(service.staff))));
    const { token } = await bodyOf(service.anyone.post("/dispatch/login", STAFF));
    await refused(send(caller(service.url, token)), 409, "conflict");
    await whenSendingPauses(service.context);
    assert.equal(retry.locate.url, first.locate.url);
    assert.equal(gateway.taken.filter(({ to }) => to === "+447700900321").length, 1);
    assert.notEqual((await makeLink()).url, first.locate.url);
  });

  it("is texted to a mobile, and gives dispatch the caller's place and the caller nothing", async () => {
    const link = await makeLink({ mobile: "07700 900123" });
    await whenSendingPauses(service.context);
    assert.equal(gateway.taken.find(({ text }) => text.endsWith(link.url)).to, "+447700900123");
    assert.deepEqual(await bodyOf(link.answer("position", GOOD_FIX)), { state: "found" });
    const { text, place } = await link.read();
    assert.deepEqual(
      [text.status, place.lat, place.radiusMetres, place.town],
      ["sent", CARDIFF.lat, 12, "Cardiff"],
    );
  });

  it("says that a landline was not texted", async () => {
    assert.deepEqual((await makeLink({ mobile: "029 2018 0456" })).text, {
      status: "notSent",
      reason: "landline",
    });
  });

  it("reports a refusal, a fix abroad and a vague one, and keeps a good fix over them all", async () => {
    const link = await makeLink();
    const setbacks = [
      ["progress", { state: "refused" }, "refused"],
      ["position", { lat: 48.85, lng: 2.35, accuracy: 20 }, "notFound"],
      ["position", { lat: 51.5, lng: -3.2, accuracy: 900 }, "vague"],
    ];
    for (const [what, answer, state] of setbacks) {
      assert.deepEqual(await bodyOf(link.answer(what, answer)), { state });
      assert.equal((await link.read()).state, state);
    }
    assert.equal((await link.read()).place.radiusMetres, 1800);
    await link.answer("position", GOOD_FIX);
    for (const [what, answer] of setbacks) await link.answer(what, answer);
    const { state, place } = await link.read();
    assert.deepEqual([state, place.lat], ["found", CARDIFF.lat]);
  });

  it("keeps its token and the position out of the log", async () => {
    const link = await makeLink();
    await service.anyone.get(link.pathname);
    await link.answer("position", GOOD_FIX);
    await link.answer("position", {});
    assert.match(logged.join(), /locate\/:token\/position/);
    assert.doesNotMatch(logged.join(), new RegExp(`${link.url.split("/").at(-1)}|51\\.48`));
  });

  it("lapses within an hour, and its position is then erased", async () => {
    const link = await makeLink();
    await link.answer("position", GOOD_FIX);
    await service.advanceClock(HOUR);
    assert.equal((await link.answer("position", GOOD_FIX)).status, 404);
    assert.equal((await service.staff.get(`/dispatch/locate/${link.id}`)).status, 404);
    await service.runTasks("purge-locate-links");
    assert.deepEqual(await service.context.db.selectFrom("locateLinks").selectAll().execute(), []);
  });
});
