import assert from "node:assert/strict";
import { before, it } from "node:test";

import { bodyOf, CARDIFF, milesNorthOf, pickupAt } from "../../../../e2e/support/service-client.mjs";
import { offerOf, refused } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const northBy = (miles) => pickupAt(milesNorthOf(CARDIFF, miles));

describeOnEachDatabase("Accepting the terms that were seen", (start) => {
  let service;
  before(async () => (service = await start()));

  async function seenOffer() {
    const operator = await service.addOperator();
    const job = await service.addJob({ earningsPence: 15000, ...northBy(0) });
    const seen = await offerOf(operator, job);
    return {
      job,
      look: () => offerOf(operator, job),
      edit: (edits) => bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, edits)),
      accept: ({ terms } = seen) => operator.post(`/jobs/${job.id}/accept`, { terms }),
    };
  }

  it("is refused once the pay has fallen, with the offer as it now is", async () => {
    const { job, edit, accept } = await seenOffer();
    await edit({ earningsPence: 5000 });
    const { changes, offer } = await refused(accept(), 409, "changed");
    assert.deepEqual(changes, ["The pay is now £50.00, not £150.00."]);
    assert.doesNotMatch(JSON.stringify(offer), /AB12|51\.4816|7700/);
    assert.equal((await service.readJob(job.id)).status, "open");
    assert.equal((await bodyOf(accept(offer))).job.earningsPence, 5000);
  });

  it("is refused for another vehicle, another place or terms that the job never had", async () => {
    for (const edits of [{ model: "Transit" }, northBy(2), { destLat: 55.9, destLng: -3.2 }]) {
      const { edit, accept } = await seenOffer();
      await refused(accept({ terms: "made up" }), 409, "changed");
      await edit(edits);
      await refused(accept(), 409, "changed");
      assert.equal((await bodyOf(accept({}))).result, "ok");
    }
  });

  it("is refused once the destination's town has changed, though its pin has not", async () => {
    const { edit, accept } = await seenOffer();
    await edit({ destTown: "Bristol" });
    const { changes, offer } = await refused(accept(), 409, "changed");
    assert.deepEqual(changes, ["The destination is now Bristol, not Newport."]);
    assert.equal((await bodyOf(accept(offer))).result, "ok");
  });

  it("goes through after a rise, a small correction, a note, or a change that was undone", async () => {
    const { edit, accept } = await seenOffer();
    await edit({ earningsPence: 5000, model: "Transit" });
    await edit({ earningsPence: 16000, model: "Focus", notes: "Gate code 4", ...northBy(0.3) });
    assert.equal((await bodyOf(accept())).job.earningsPence, 16000);
  });

  it("adds up small corrections from whichever pin was seen", async () => {
    const { edit, accept, look } = await seenOffer();
    await edit(northBy(0.8));
    const later = await look();
    await edit(northBy(1.6));
    await refused(accept(), 409, "changed");
    assert.equal((await bodyOf(accept(later))).result, "ok");
  });

  it("answers the winner's retry whatever has changed since, and keeps no old pins once the job ends", async () => {
    const { job, edit, accept } = await seenOffer();
    await bodyOf(accept());
    await edit(northBy(9));
    assert.equal((await bodyOf(accept())).result, "ok");
    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Drove off" }));
    const stored = service.context.db.selectFrom("jobs").select("pastTerms").where("id", "=", job.id);
    assert.deepEqual(await stored.execute(), [{ pastTerms: null }]);
  });

  it("lists what a restored database holds, whether or not it was written to before the next poll", async () => {
    const { db } = service.context;
    const { job, edit, look } = await seenOffer();
    const [counter] = await db.selectFrom("offerCounter").selectAll().execute();
    const [row] = await db.selectFrom("jobs").selectAll().where("id", "=", job.id).execute();
    for (const laterPay of [null, 7000]) {
      await edit({ earningsPence: 5000 });
      assert.equal((await look()).earningsPence, 5000);
      await db.updateTable("offerCounter").set(counter).execute();
      await db.updateTable("jobs").set(row).where("id", "=", job.id).execute();
      if (laterPay) await edit({ earningsPence: laterPay });
      assert.equal((await look()).earningsPence, laterPay ?? 15000);
    }
  });
});
