import assert from "node:assert/strict";
import { before, it } from "node:test";

import { formatEta } from "@recovery/common/rules/eta";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { bodyOf, milesNorthOf } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  jobAt,
  refused,
  timeOf,
  trackingPathOf,
  withKey,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

describeOnEachDatabase("The arrival time", (start) => {
  let service;
  before(async () => (service = await start()));

  const etaOnPage = async (job) => (await bodyOf(service.anyone.get(trackingPathOf(job)))).eta;
  const sendFix = ({ operator, job }, miles) =>
    bodyOf(operator.post("/location", milesNorthOf(pickupOf(job), miles)));
  const holdsTimeIn = (eta, minutes) =>
    eta.earliest <= timeOf(service, minutes * MINUTE) && timeOf(service, minutes * MINUTE) <= eta.latest;
  async function slipTextsOf(job) {
    await Promise.all([1, 2].map(() => service.runTasks("follow-arrival-times")));
    return (await service.readJob(job.id)).messages.filter(({ kind }) => kind === "late");
  }

  it("is the same on the page, in the text, at the desk and on the phone, and goes with its operator", async () => {
    const run = await jobAt(service, "accepted");
    const { job, write, dispatch } = run;
    assert.equal(await etaOnPage(job), null);
    await sendFix(run, 10);
    const { eta } = (await bodyOf(write("status", { status: "enRoute" }))).job;
    assert.ok(holdsTimeIn(eta, 27));
    const atDesk = await service.readJob(job.id);
    const row = (await bodyOf(service.staff.get("/dispatch/jobs"))).jobs.find(({ id }) => id === job.id);
    assert.deepEqual([await etaOnPage(job), atDesk.eta, row.eta], [eta, eta, eta]);
    assert.ok(atDesk.messages.at(-1).text.includes(formatEta(eta)));

    await bodyOf(write("eta", { minutes: 20 }));
    await bodyOf(dispatch("reassign", { operatorId: (await service.addOperator()).id }));
    assert.equal(await etaOnPage(job), null);
    await refused(write("eta", { minutes: 20 }), 409, "job_ended");
  });

  it("rests on the position that On my way carries, which never costs the step or places another job", async () => {
    const [run, stray] = [await jobAt(service, "accepted"), await jobAt(service, "accepted")];
    const setOff = ({ write }, position) => write("status", { status: "enRoute", position });
    const position = milesNorthOf(pickupOf(run.job), 10);
    assert.ok(holdsTimeIn((await bodyOf(setOff(run, position))).job.eta, 27));
    assert.equal((await bodyOf(setOff(stray, { lat: 0, lng: 0 }))).job.eta, null);

    const next = await service.addJob();
    await bodyOf(run.dispatch("cancel", { reason: "Got going" }));
    await bodyOf(run.operator.post(`/jobs/${next.id}/accept`));
    await refused(setOff(run, position), 409, "job_ended");
    assert.equal(await etaOnPage(next), null);
  });

  it("takes the operator's figure from when they tapped it, once, unless a newer one has come", async () => {
    const { job, write } = await jobAt(service, "enRoute");
    service.advanceClock(30 * MINUTE);
    const give = async (minutes, ago, key) =>
      (await bodyOf(write("eta", { minutes, at: ago && timeOf(service, -ago * MINUTE) }, key))).job.eta;
    assert.ok(holdsTimeIn(await give(60, 20), 40));
    assert.ok(holdsTimeIn(await give(120, 25), 40));
    const key = withKey();
    const eta = await give(45, undefined, key);
    service.advanceClock(10 * MINUTE);
    assert.deepEqual([await give(45, undefined, key), await etaOnPage(job)], [eta, eta]);
    for (const minutes of [0, 721, 1.5, "soon"]) await refused(write("eta", { minutes }), 422, "invalid");
  });

  it("is for the destination once loaded, whatever was said of the pickup", async () => {
    const run = await jobAt(service, "loaded", { destLat: 53, destLng: -3 });
    const { enRouteAt } = await service.readJob(run.job.id);
    await bodyOf(run.write("eta", { minutes: 30, at: enRouteAt }));
    await sendFix(run, 0);
    assert.ok((await etaOnPage(run.job)).earliest > timeOf(service, 90 * MINUTE));
  });

  it("texts a slip of 15 minutes once, then not for 20 minutes, and shows the job as late until it arrives", async () => {
    const { job, write } = await jobAt(service, "enRoute");
    await bodyOf(write("eta", { minutes: 10 }));
    await bodyOf(write("eta", { minutes: 20 }));
    assert.deepEqual([await slipTextsOf(job), (await service.readJob(job.id)).late], [[], false]);

    await bodyOf(write("eta", { minutes: 30 }));
    const [slip, ...others] = await slipTextsOf(job);
    assert.deepEqual([slip.text.includes(formatEta(await etaOnPage(job))), others], [true, []]);
    assert.ok((await attentionKindsOf(service, job)).includes("late"));

    await bodyOf(write("eta", { minutes: 60 }));
    service.advanceClock(19 * MINUTE);
    assert.equal((await slipTextsOf(job)).length, 1);
    service.advanceClock(MINUTE);
    assert.equal((await slipTextsOf(job)).length, 2);
    assert.equal((await service.readJob(job.id)).late, true);
    await bodyOf(write("status", { status: "arrived" }));
    assert.equal((await service.readJob(job.id)).late, false);
  });

  it("holds still for a truck that stops briefly, and slips for one that is stuck", async () => {
    const run = await jobAt(service, "enRoute");
    async function standStill(minutes) {
      service.advanceClock(minutes * MINUTE);
      await sendFix(run, 10);
      return {
        slips: (await slipTextsOf(run.job)).length,
        latest: toMillis((await etaOnPage(run.job)).latest),
      };
    }
    const first = await standStill(0);
    assert.deepEqual(await standStill(2), first);
    assert.equal((await standStill(8)).slips, 0);
    assert.equal((await standStill(6)).slips, 1);
  });

  it("starts from the time in a quote that was won", async () => {
    const [operator, job] = await Promise.all([service.addOperator(), service.addJob({ type: "quote" })]);
    const { quote } = await bodyOf(
      operator.post(`/jobs/${job.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }),
    );
    await bodyOf(service.staff.post(`/dispatch/quotes/${quote.id}/accept`));
    assert.ok(holdsTimeIn(await etaOnPage(job), 45));
  });
});
