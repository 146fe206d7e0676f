import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { fixTime, isGoodFix, movesTruck, standsForVehicle } from "../positions.js";
import { DAY, HOUR, MINUTE, SECOND, toMillis } from "../time-spans.js";
import { holds } from "./properties.js";

const now = Date.UTC(2027, 0, 6, 3);
const ROLLOVER = 1024 * 7 * DAY;
const millis = (min, max) => fc.integer({ min, max });
const goodAccuracy = fc.option(fc.integer({ min: 0, max: 100 }));
const poorAccuracy = fc.integer({ min: 101, max: 5000 });
const fixAt = (at, accuracy = 5) => ({ lat: 51.48, lng: -3.18, accuracy, at });

test("a fix keeps its real age, however many GPS week rollovers its receiver has missed", () => {
  holds(millis(0, DAY), fc.integer({ min: -1, max: 2 }), (age, rollovers) => {
    assert.equal(toMillis(fixTime(now - age - rollovers * ROLLOVER, now)), now - age);
  });
});

test("a fix that is years old is not taken for a rollover", () => {
  holds(millis(DAY, ROLLOVER - 2 * DAY), (age) => assert.equal(toMillis(fixTime(now - age, now)), now - age));
});

test("a fix with no time, or one in the future, is dated now", () => {
  holds(fc.option(millis(now, now + 400 * DAY)), (at) => assert.equal(toMillis(fixTime(at, now)), now));
});

test("the first fix moves the truck, however poor or old", () => {
  assert.ok(movesTruck(undefined, fixAt(now - HOUR, 2500), now));
});

test("of two good fixes the newer stands, in whichever order they come", () => {
  holds(millis(0, HOUR), millis(1, HOUR), goodAccuracy, goodAccuracy, (age, gap, first, second) => {
    const [older, newer] = [fixAt(now - age - gap, first), fixAt(now - age, second)];
    assert.ok(movesTruck(older, newer, now));
    assert.ok(!movesTruck(newer, older, now));
  });
});

test("a poor fix displaces a good one only when that is over two minutes older", () => {
  holds(millis(0, 5 * MINUTE), goodAccuracy, poorAccuracy, (gap, good, poor) => {
    assert.equal(movesTruck(fixAt(now - gap, good), fixAt(now, poor), now), gap > 2 * MINUTE);
  });
});

test("a phone with only poor fixes still moves, but not for a far worse one", () => {
  holds(poorAccuracy, (accuracy) => {
    const held = fixAt(now - 10 * SECOND, accuracy);
    assert.ok(movesTruck(held, fixAt(now, accuracy * 1.5), now));
    assert.ok(!movesTruck(held, fixAt(now, accuracy * 10), now));
  });
});

test("after the clock steps back, a fresh fix moves the truck and a late one does not", () => {
  holds(millis(SECOND, 400 * DAY), (step) => {
    assert.ok(movesTruck(fixAt(now + step), fixAt(now - SECOND), now));
    assert.ok(!movesTruck(fixAt(now + step), fixAt(now - 10 * MINUTE), now));
  });
});

test("a good fix is accurate to 100 m and dated within 45 seconds of now", () => {
  holds(millis(-2 * MINUTE, 2 * MINUTE), goodAccuracy, poorAccuracy, (age, good, poor) => {
    assert.equal(isGoodFix(fixAt(now - age, good), now), Math.abs(age) <= 45 * SECOND);
    assert.equal(isGoodFix(fixAt(now - age, poor), now), false);
  });
  assert.equal(isGoodFix(null, now), false);
});

test("only an accurate, recent fix taken since loading stands for the vehicle", () => {
  holds(millis(0, 5 * MINUTE), millis(0, 5 * MINUTE), poorAccuracy, (age, sinceLoading, poor) => {
    const times = { loadedAt: now - sinceLoading, at: now };
    assert.equal(standsForVehicle(fixAt(now - age), times), age <= sinceLoading && age <= 2 * MINUTE);
    assert.equal(standsForVehicle(fixAt(now - age, poor), times), false);
  });
  assert.equal(standsForVehicle(undefined, { loadedAt: now, at: now }), false);
  assert.equal(standsForVehicle(fixAt(now), { loadedAt: null, at: now }), false);
});
