import assert from "node:assert/strict";
import { before, it } from "node:test";

import { etaOf } from "@recovery/common/rules/eta";
import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import {
  attentionKindsOf,
  offerOf,
  refused,
  timeOf,
  withKey,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { findJob } from "../../jobs/job-queries.mjs";

describeOnEachDatabase("A quote", (start) => {
  let service;
  before(async () => (service = await start()));

  const edit = (job, edits) => bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, edits));
  const act = (job, action, body) => bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/${action}`, body));
  const send = (operator, job, quote) =>
    operator.post(`/jobs/${job.id}/quotes`, { pricePence: 15000, ...quote });

  async function quoted({ job, ...arrival } = {}) {
    const operator = await service.addOperator();
    job ??= await service.addJob({ type: "quote" });
    const { quote } = await bodyOf(send(operator, job, arrival.arriveAt ? arrival : { etaMinutes: 45 }));
    return {
      operator,
      job,
      quote,
      award: (headers) => service.staff.post(`/dispatch/quotes/${quote.id}/accept`, {}, headers),
      async fate() {
        const [{ status, reason }] = (await bodyOf(operator.get("/quotes"))).quotes;
        return `${status} ${reason}`;
      },
    };
  }

  it("outlasts a small correction, and is withdrawn when its job becomes another", async () => {
    const { job, award, fate } = await quoted();
    await edit(job, { notes: "Ring first", pickupLat: job.pickupLat + 0.002 });
    assert.equal(await fate(), "pending null");
    await edit(job, { model: "Transit", destLat: 55.9, destLng: -3.2 });
    assert.equal(await fate(), "withdrawn jobChanged");
    assert.match((await refused(award(), 409, "conflict")).message, /The job changed/);
  });

  it("is refused when it was written for terms that have gone", async () => {
    const [operator, job] = [await service.addOperator(), await service.addJob({ type: "quote" })];
    const { terms } = await offerOf(operator, job);
    await edit(job, { model: "Transit" });
    const { offer } = await refused(send(operator, job, { etaMinutes: 45, terms }), 409, "changed");
    await bodyOf(send(operator, job, { etaMinutes: 45, terms: offer.terms }));
  });

  it("lapses after two hours if it gave minutes, and at its slot if it gave one", async () => {
    const [minutes, slot] = [await quoted(), await quoted({ arriveAt: timeOf(service, 3 * HOUR) })];
    service.advanceClock(2 * HOUR - MINUTE);
    await service.runTasks("lapse-quotes");
    assert.equal(await minutes.fate(), "pending null");
    service.advanceClock(MINUTE);
    await service.runTasks("lapse-quotes");
    assert.deepEqual([await minutes.fate(), await slot.fate()], ["withdrawn lapsed", "pending null"]);

    service.advanceClock(HOUR);
    assert.match((await refused(slot.award(), 409, "conflict")).message, /lapsed/);
    assert.equal(await slot.fate(), "withdrawn lapsed");
  });

  it("keeps its slot as a time, which the job takes and is not stalled before", async () => {
    const arriveAt = timeOf(service, 3 * HOUR);
    const { operator, job, quote, award } = await quoted({ arriveAt });
    assert.deepEqual([quote.arriveAt, quote.lapsesAt, quote.etaMinutes], [arriveAt, arriveAt, 180]);
    await bodyOf(award());
    const { activeJob } = await bodyOf(operator.get("/me"));
    assert.equal(activeJob.arriveAt, arriveAt);
    const eta = etaOf(await findJob(service.context.db, job.id), null, service.context.now());
    assert.ok(eta.earliest > timeOf(service, 2.5 * HOUR));

    service.advanceClock(2 * HOUR);
    assert.deepEqual(await attentionKindsOf(service, job), []);
    service.advanceClock(HOUR + 11 * MINUTE);
    assert.ok((await attentionKindsOf(service, job)).includes("stalled"));
    assert.equal((await act(job, "release", { reason: "No answer" })).job.arriveAt, null);
  });

  it("is refused by its field for a slot too near or too far, or with no time at all", async () => {
    const [operator, job] = [await service.addOperator(), await service.addJob({ type: "quote" })];
    const fieldsFor = async (quote) => (await refused(send(operator, job, quote), 422, "invalid")).fields;
    assert.match((await fieldsFor({ arriveAt: timeOf(service, 5 * MINUTE) })).arriveAt, /too soon/);
    assert.match((await fieldsFor({ arriveAt: timeOf(service, 13 * HOUR) })).arriveAt, /12 hours/);
    assert.match((await fieldsFor({})).etaMinutes, /10 to 720/);
  });

  it("is the only accepted one on a job that is awarded twice, and each loser is told why", async () => {
    const first = await quoted();
    const { job } = first;
    const loser = await quoted({ job });
    await bodyOf(first.award());
    await act(job, "release", { reason: "Truck broke down" });
    const second = await quoted({ job });
    await bodyOf(second.award());
    assert.deepEqual(await Promise.all([first, loser, second].map(({ fate }) => fate())), [
      "withdrawn leftJob",
      "declined givenToAnother",
      "accepted null",
    ]);
  });

  it("gives a retried award its first answer, and a second award a refusal", async () => {
    const { award } = await quoted();
    const key = withKey();
    assert.deepEqual(await bodyOf(award(key)), await bodyOf(award(key)));
    assert.match((await refused(award(withKey()), 409, "conflict")).message, /already been accepted/);
  });
});
