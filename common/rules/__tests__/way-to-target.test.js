import assert from "node:assert/strict";
import { test } from "node:test";

import { metresBetween } from "../distance.js";
import { offsetFrom, pointAtOffset } from "../flat-map.js";
import { describeWay } from "../way-to-target.js";

const NOW = Date.parse("2027-01-06T03:00:00Z");
const PICKUP = { kind: "pickup", lat: 51.52791, lng: -3.24213 };

function wordsFor(offset, fix = {}) {
  const { headline, note, isDoubtful } = describeWay(
    { ...pointAtOffset(PICKUP, offset), accuracy: 8, at: NOW, ...fix },
    PICKUP,
    NOW,
  );
  return [headline, note, isDoubtful];
}

test("the flat map agrees with the great circle to a part in a thousand over ten miles", () => {
  const point = pointAtOffset(PICKUP, { east: 12000, north: -9000 });
  assert.ok(Math.abs(metresBetween(PICKUP, point) - 15000) < 15);
  const { east, north } = offsetFrom(PICKUP, point);
  assert.deepEqual([Math.round(east), Math.round(north)], [12000, -9000]);
});

test("the way is given in miles, then in yards, then not at all", () => {
  assert.deepEqual(wordsFor({ east: 4000, north: 0 }), ["2.5 miles west", "Straight line to pickup", false]);
  assert.deepEqual(wordsFor({ east: -155, north: -155 }), [
    "240 yd north-east",
    "Straight line to pickup",
    false,
  ]);
  assert.deepEqual(wordsFor({ east: 3, north: 3 }), ["At the pickup", "You are on the pin", false]);
});

test("an old or poor fix says so, and never claims to be at the pickup", () => {
  const beside = { east: 0, north: 5 };
  assert.deepEqual(wordsFor(beside, { at: NOW - 180_000 }), [
    "5 yd south",
    "Your position is 3 min old",
    true,
  ]);
  assert.deepEqual(wordsFor(beside, { accuracy: 320 }), ["5 yd south", "Weak GPS: within 350 yd", true]);
});

test("with no fix there is no direction", () => {
  assert.equal(describeWay(null, PICKUP, NOW).bearing, null);
});
