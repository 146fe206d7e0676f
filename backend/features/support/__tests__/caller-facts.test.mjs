import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf, CARDIFF, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { jobAt, timeOf } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas, BREAKDOWN, LAY_BY } from "../../../__tests__/support/vehicle-checks.mjs";

describeOnEachDatabase("A support call", (start) => {
  let service;
  before(async () => (service = await start()));

  const ask = async (operator, body) => (await bodyOf(operator.post("/support/calls", body))).call;
  const atDesk = async ({ id }) => (await bodyOf(service.staff.get(`/dispatch/support/calls/${id}`))).call;

  const ENDINGS = {
    "a hand-back": ({ write }) => write("problems", BREAKDOWN),
    "a cancellation": ({ dispatch }) => dispatch("cancel", { reason: "No cover", dropOff: "Our yard" }),
  };
  for (const [ending, end] of Object.entries(ENDINGS)) {
    it(`names the job, and the vehicle still on the truck, after ${ending}`, async () => {
      const running = await jobAt(service, "loaded");
      await bodyOf(end(running));
      const { job, currentJob, vehiclesHeld } = await atDesk(await ask(running.operator, { kind: "call" }));
      assertHas(job, { reference: running.job.reference, isTheirs: false });
      assert.deepEqual([currentJob, vehiclesHeld.map(({ jobId }) => jobId)], [null, [running.job.id]]);
    });
  }

  it("takes a position that follows it, but not an older one, another's, or one from much later", async () => {
    const [operator, other] = [await service.addOperator({ online: false }), await service.addOperator()];
    const desk = await service.openSocket({ token: service.staff.token });
    const call = await ask(operator, { kind: "call" });
    await bodyOf(operator.post("/support/position", { ...CARDIFF, accuracy: 12 }));
    await desk.waitFor(LIVE.supportCallChanged, (news) => news.call.lat === CARDIFF.lat);

    await bodyOf(operator.post("/support/position", { ...LAY_BY, at: timeOf(service, -MINUTE) }));
    await bodyOf(other.post("/support/position", LAY_BY));
    service.advanceClock(HOUR);
    await bodyOf(operator.post("/support/position", LAY_BY));
    assertHas(await atDesk(call), { ...CARDIFF, accuracy: 12 });
  });

  it("shows the job that the operator has taken since, and the truck's last position with its time", async () => {
    const { operator, job, dispatch } = await jobAt(service, "enRoute");
    const call = await ask(operator, { kind: "callback", ...CARDIFF });
    await bodyOf(dispatch("cancel", { reason: "It started" }));
    const next = await runJobTo(operator, await service.addJob(), "enRoute");
    const at = timeOf(service);
    await bodyOf(operator.post("/location", { ...LAY_BY, at }));

    const shown = await atDesk(call);
    assertHas(shown, { jobId: job.id, ...CARDIFF });
    assertHas(shown.currentJob, { id: next.id, status: "enRoute" });
    assertHas(shown.truck, { ...LAY_BY, updatedAt: at });
  });

  it("tells the operator its outcome, and never the desk's note", async () => {
    const operator = await service.addOperator();
    const latest = async () => (await bodyOf(operator.get("/support/call-back"))).call;
    assert.equal(await latest(), null);
    const { id } = await ask(operator, { kind: "callback" });
    const closing = { status: "closed", outcome: "noAnswer", note: "Rang twice" };
    await bodyOf(service.staff.post(`/dispatch/support/calls/${id}`, closing));
    assertHas(await latest(), { id, status: "closed", outcome: "noAnswer", note: undefined });

    const again = await ask(operator, { kind: "callback" });
    await ask(operator, { kind: "call" });
    assert.deepEqual(await latest(), again);
  });
});
