import assert from "node:assert/strict";
import { before, it } from "node:test";

import { HOUR } from "@recovery/common/rules/time-spans";
import { timelineRows } from "@recovery/common/rules/timeline";

import { addPhotos, bodyOf, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  idsOf,
  jobAt,
  photoRecord,
  refused,
  withKey,
  wrongCodeFor,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas } from "../../../__tests__/support/vehicle-checks.mjs";

describeOnEachDatabase("Proof of a job", (start) => {
  let service;
  before(async () => (service = await start()));

  it("doesn't count a delivery photo taken before loading, though dispatch still sees it", async () => {
    const { operator, job, write } = await jobAt(service, "accepted");
    await addPhotos(operator, job.id, "delivery", 3);
    assert.equal((await runJobTo(operator, job, "loaded")).photos.length, 4);
    await refused(write("status", { status: "delivered" }), 422, "photos_required");
    await addPhotos(operator, job.id, "delivery", 1);
    await bodyOf(write("status", { status: "delivered" }));
    const { photos } = await service.readJob(job.id);
    assert.equal(photos.filter(({ discarded }) => discarded === "beforeLoading").length, 3);
  });

  it("replaces a mistaken photo in its place before its step, and only adds to them after", async () => {
    const { operator, job, write } = await jobAt(service, "arrived");
    await addPhotos(operator, job.id, "load", 4);
    const photoIds = async () => idsOf((await bodyOf(operator.get("/me"))).activeJob.photos);
    const replace = async (replaces) =>
      (await bodyOf(write("photos", photoRecord("load", { replaces })))).photo.id;
    const [front, rear, ...sides] = await photoIds();
    const retaken = await replace(await replace(rear));
    assert.deepEqual(await photoIds(), [front, retaken, ...sides]);

    await bodyOf(write("status", { status: "loaded" }));
    const extra = await replace(front);
    assert.deepEqual(await photoIds(), [front, retaken, ...sides, extra]);
  });

  it("ends a job fixed at the roadside on the same proof, paid and not flagged", async () => {
    const { job, write } = await jobAt(service, "arrived");
    const fixed = { status: "delivered", retroactive: true, fixedAtRoadside: true };
    await refused(write("status", fixed), 422, "photos_required");
    const past = await bodyOf(write("status", { ...fixed, code: job.handoverCode }));
    assertHas(past.job, { outcome: "delivered", fixedAtRoadside: true, earningsPence: 8500 });
    const record = await service.readJob(job.id);
    assertHas(record, { fixedAtRoadside: true, needsReview: false });
    assert.ok(
      timelineRows(record).some(({ sentence }) => sentence === "Fixed at the roadside with the code"),
    );
    assert.doesNotMatch(record.messages.at(-1).text, /delivered/);
  });

  it("counts a wrong code once when its request is sent again, and each other guess under that key", async () => {
    const { job, write } = await jobAt(service, "loaded");
    const key = withKey();
    const triesLeftAfter = async (code) =>
      (await refused(write("status", { status: "delivered", code }, key), 422, "wrong_code")).attemptsLeft;
    const [first, second] = ["1111", "2222", "3333"].filter((code) => code !== job.handoverCode);
    assert.deepEqual(
      [await triesLeftAfter(first), await triesLeftAfter(first), await triesLeftAfter(second)],
      [4, 4, 3],
    );
  });

  it("lifts a code lock that was set while the clock was ahead", async () => {
    const { job, write } = await jobAt(service, "loaded");
    service.advanceClock(2 * HOUR);
    for (let count = 0; count < 5; count += 1)
      await write("status", { status: "delivered", code: wrongCodeFor(job) });
    assert.ok((await service.readJob(job.id)).codeLockedUntil);
    service.advanceClock(-2 * HOUR);
    assert.equal((await service.readJob(job.id)).codeLockedUntil, null);
    await bodyOf(write("status", { status: "delivered", code: job.handoverCode }));
  });
});
