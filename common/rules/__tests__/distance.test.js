import assert from "node:assert/strict";
import { test } from "node:test";

import LatLon from "geodesy/latlon-spherical.js";

import { bearingBetween, describeOffset, formatDistance, metresBetween } from "../distance.js";
import { APPROXIMATE_PIN_RADIUS_METRES, approximatePin } from "../offers.js";
import { isFixDue, proximity } from "../positions.js";
import { holds, pointInBritain } from "./properties.js";

const START = { lat: 51.5, lng: -3.2 };

function away(metres, bearing = 0) {
  const { lat, lng } = new LatLon(START.lat, START.lng).destinationPoint(metres, bearing);
  return { lat, lng };
}

test("agrees with the geodesy library on distance and bearing", () => {
  holds(pointInBritain, pointInBritain, (from, to) => {
    const [a, b] = [from, to].map(({ lat, lng }) => new LatLon(lat, lng));
    assert.ok(Math.abs(metresBetween(from, to) - a.distanceTo(b)) < 2);
    if (a.distanceTo(b) > 1) assert.ok(Math.abs(bearingBetween(from, to) - a.initialBearingTo(b)) < 0.001);
  });
});

test("says yards when close and miles beyond", () => {
  const said = [12, 219, 804, 805, 1609, 4000, 160934].map(formatDistance);
  assert.deepEqual(said, ["13 yd", "240 yd", "880 yd", "0.5 miles", "1 mile", "2.5 miles", "100 miles"]);
  assert.equal(describeOffset(START, away(219, 45)), "240 yd north-east");
  assert.equal(describeOffset(START, away(219, 350)), "240 yd north");
});

test("an approximate pin is near its pickup, and shared by every pickup in the cell", () => {
  holds(pointInBritain, (pickup) => {
    const pin = approximatePin(pickup);
    assert.ok(metresBetween(pin, pickup) <= APPROXIMATE_PIN_RADIUS_METRES);
    assert.deepEqual(approximatePin({ lat: pin.lat + 0.004, lng: pin.lng - 0.007 }), pin);
  });
});

test("a fix is due after 10 seconds or 50 metres, whichever comes first", () => {
  const sent = { ...START, at: 100_000 };
  assert.equal(isFixDue(null, sent), true);
  assert.equal(isFixDue(sent, { ...away(49), at: 109_999 }), false);
  assert.equal(isFixDue(sent, { ...away(51), at: 101_000 }), true);
  assert.equal(isFixDue(sent, { ...START, at: 110_000 }), true);
  assert.equal(isFixDue(sent, { ...away(500), at: 99_000 }), false);
});

test("only a fresh, good fix says that the truck is near", () => {
  const fixAt = (metres, extra) => ({ ...away(metres), accuracy: 10, at: 0, ...extra });
  assert.equal(proximity(fixAt(149), START, 0), "near");
  assert.equal(proximity(fixAt(500), START, 0), "between");
  assert.equal(proximity(fixAt(1100), START, 0), "far");
  assert.equal(proximity(fixAt(20, { accuracy: 400 }), START, 0), "unknown");
  assert.equal(proximity(fixAt(20), START, 120_000), "unknown");
});
