import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { JOURNEY_FIT } from "@recovery/common/rules/eta";
import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { needsOutsideData, outsideDataPath } from "../../../../e2e/support/outside-data.mjs";
import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { checkFit, fitJourneys, readJourneys } from "../../../../scripts/fit-journeys.mjs";
import { jobAt, trackingPathOf } from "../../../__tests__/support/job-checks.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";

const LOOK_EVERY = 30 * SECOND;

function readDrive() {
  const gpx = readFileSync(outsideDataPath("vectors/drive-north-pennines.gpx"), "utf8");
  const points = [...gpx.matchAll(/lat="(.+?)" lon="(.+?)"><time>(.+?)</g)];
  const began = Date.parse(points[0][3]);
  return points.map(([, lat, lng, time]) => ({
    lat: Number(lat),
    lng: Number(lng),
    after: Date.parse(time) - began,
  }));
}

test("the fit can be made again, and holds 80% of the journeys left out of it", needsOutsideData, () => {
  const { fitted, leftOut } = readJourneys(outsideDataPath("journeys.csv"));
  assert.deepEqual(fitJourneys(fitted), JOURNEY_FIT);
  const { held, narrowEnough } = checkFit(leftOut, JOURNEY_FIT);
  assert.ok(held >= 0.8 && narrowEnough >= 0.999, `${held} held, ${narrowEnough} narrow enough`);
});

test("a recorded drive's range narrows, and is withdrawn in its gap", needsOutsideData, async (t) => {
  const service = await startTestService();
  t.after(() => service.stop());
  const drive = readDrive();
  const end = drive.at(-1);
  const { job, operator } = await jobAt(service, "enRoute");
  await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { pickupLat: end.lat, pickupLng: end.lng }));

  const began = service.context.now();
  const looks = [];
  for (let after = 0; after < end.after; after += LOOK_EVERY) {
    service.setClock(began + after);
    const fix = drive.findLast((point) => point.after <= after);
    await bodyOf(operator.post("/location", { ...fix, at: new Date(began + fix.after).toISOString() }));
    await service.runTasks("follow-arrival-times");
    const { eta } = await bodyOf(service.anyone.get(trackingPathOf(job)));
    looks.push({ eta, isInGap: after - fix.after > MINUTE });
  }

  const gap = looks.filter(({ isInGap }) => isInGap);
  assert.ok(gap.length >= 14 && gap.every(({ eta }) => eta === null));
  const homeward = looks.slice(looks.indexOf(gap.at(-1)) + 1).map(({ eta }) => eta);
  const [first, last] = [homeward[0], homeward.at(-1)].map(
    (eta) => toMillis(eta.latest) - toMillis(eta.earliest),
  );
  assert.ok(last <= 0.6 * first, `from ${first / MINUTE} to ${last / MINUTE} minutes wide`);
  assert.ok(homeward.every(({ latest }) => toMillis(latest) >= began + end.after));
});
