import assert from "node:assert/strict";
import { test } from "node:test";

import { describeRough, isInsideArea, isRough } from "../rough-places.js";

test("a place is rough only when its radius is over 150 metres", () => {
  assert.deepEqual([undefined, null, 0, 150, 151].map(isRough), [false, false, false, false, true]);
});

test("says how rough a place is in yards or miles, and nothing of an exact one", () => {
  assert.equal(describeRough(400), "Rough: within 440 yd");
  assert.equal(describeRough(2000), "Rough: within 1.2 miles");
  assert.equal(describeRough(null), null);
});

test("a fix is inside an area when its own uncertainty reaches it", () => {
  const area = { lat: 51.5, lng: -3, radiusMetres: 1000 };
  assert.equal(isInsideArea({ lat: 51.5085, lng: -3 }, area), true);
  assert.equal(isInsideArea({ lat: 51.5093, lng: -3 }, area), false);
  assert.equal(isInsideArea({ lat: 51.5093, lng: -3, accuracy: 50 }, area), true);
});
