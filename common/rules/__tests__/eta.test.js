import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { etaFromMinutes, etaOf, formatEta, givenEta, journeyMinutes, nextHeldEta } from "../eta.js";
import { newTimeText, stepText } from "../operator-texts.js";
import { fitsOneSms } from "../sms-text.js";
import { MINUTE, SECOND, toMillis } from "../time-spans.js";
import { holds, pointInBritain } from "./properties.js";

const NOW = Date.parse("2027-01-06T03:00:00Z");
const JOB = {
  status: "enRoute",
  assignmentId: "first",
  pickupLat: 52,
  pickupLng: -2,
  destLat: 53,
  destLng: -2,
};

const truckAt = (miles, updatedAt = NOW) => ({ lat: 52 + miles / 69.09, lng: -2, updatedAt });
const saying = (minutes, job = JOB) => ({
  ...job,
  etaGiven: JSON.stringify(givenEta(job, { arriveAt: NOW + minutes * MINUTE, at: NOW })),
});
const widthOf = (eta) => toMillis(eta.latest) - toMillis(eta.earliest);

test("a range is no wider than 15 minutes or 60% of its shortest journey", () => {
  holds(fc.integer({ min: 0, max: 6000 }), (tenths) => {
    const { least, most } = journeyMinutes(tenths / 10);
    return least < most && most - least <= Math.max(15, 0.6 * least);
  });
});

test("no time that has passed is ever shown", () => {
  holds(pointInBritain, fc.integer({ min: 1, max: 60 }), fc.nat(90 * MINUTE), (point, minutes, elapsed) => {
    const now = NOW + elapsed;
    const eta = etaOf(saying(minutes), { ...point, updatedAt: now - 40 * SECOND }, now);
    return now <= toMillis(eta.earliest) && eta.earliest < eta.latest;
  });
});

test("the operator's word wins over distance, outlasts a stale position, and lapses once it has passed", () => {
  assert.equal(formatEta(etaOf(saying(40), truckAt(1), NOW)), "03:35 to 03:45");
  assert.equal(formatEta(etaOf(saying(40), truckAt(1), NOW + 38 * MINUTE)), "03:38 to 03:45");
  assert.equal(etaOf(saying(40), truckAt(1), NOW + 45 * MINUTE), null);
  assert.deepEqual(etaFromMinutes(JOB, { minutes: 40, at: NOW }, NOW), etaOf(saying(40), null, NOW));
});

test("their word is for one operator, one end of the job and one place", () => {
  for (const changed of [
    { assignmentId: "second" },
    { status: "arrived" },
    { status: "loaded" },
    { pickupLat: 52.1 },
  ]) {
    assert.equal(etaOf({ ...saying(40), ...changed }, null, NOW), null);
  }
  assert.ok(etaOf({ ...saying(40), pickupLat: 52.001 }, null, NOW));
});

test("a quoted slot reads as that half hour", () => {
  const job = saying(120, { ...JOB, arriveAt: "2027-01-06T05:00:00.000Z" });
  assert.equal(formatEta(etaOf(job, truckAt(1), NOW)), "05:00 to 05:30");
});

test("a rough place widens the range, at the end that the truck is heading for", () => {
  const widthWith = (job) => widthOf(etaOf({ ...JOB, ...job }, truckAt(10), NOW));
  assert.ok(widthWith({ pickupRadiusMetres: 3000 }) > widthWith({}));
  assert.equal(widthWith({ pickupRadiusMetres: 100, destRadiusMetres: 3000 }), widthWith({}));
  assert.ok(widthWith({ status: "loaded", destRadiusMetres: 3000 }) > widthWith({ status: "loaded" }));
});

test("through 180 fixes of stop-start driving the range moves only a few times", () => {
  const shown = [];
  let etaHeld;
  for (let fix = 0; fix < 180; fix += 1) {
    const now = NOW + fix * 10 * SECOND;
    const truck = { ...truckAt(20 - (fix - (fix % 6)) * 0.1, now), etaHeld };
    const { latest } = etaOf(JOB, truck, now);
    if (latest !== shown.at(-1)) shown.push(latest);
    etaHeld = JSON.stringify(nextHeldEta(JOB, truck, now));
  }
  assert.ok(shown.length <= 5, shown.join());
});

test("the operator's own texts carry the time, and still fit one SMS", () => {
  const operator = { name: "Christopher Sample", truckPlate: "CV21 TOW" };
  const partiesAt = (status, now = NOW) => ({
    job: { status, reference: "CHZVMX", eta: etaOf(saying(40), null, NOW) },
    operator,
    now,
  });
  assert.match(stepText(partiesAt("enRoute")), /I'll be with you about 03:40/);
  assert.doesNotMatch(stepText(partiesAt("enRoute", NOW + 50 * MINUTE)), /about/);
  for (const parties of ["accepted", "enRoute", "loaded"].map((status) => partiesAt(status))) {
    for (const text of [stepText(parties), newTimeText(parties)])
      assert.ok(text.includes("03:40") && fitsOneSms(text), text);
  }
});
