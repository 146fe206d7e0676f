import assert from "node:assert/strict";
import { it } from "node:test";

import fc from "fast-check";

import { approachWarning, confirmedSide, directionIn } from "../carriageways.js";
import { metresBetween } from "../distance.js";
import { pointAtOffset } from "../flat-map.js";
import { decodeRoadBundle, encodeRoadBundle } from "../road-bundle.js";

const NOW = Date.parse("2027-01-06T03:00:00Z");
const VEHICLE = { lat: 52, lng: -2 };
const SEEDED = { seed: 16, numRuns: 300 };
const at = (east, north) => pointAtOffset(VEHICLE, { east, north });
const WESTBOUND = {
  direction: "westbound",
  isConfirmed: true,
  vehicle: VEHICLE,
  line: [at(2000, 0), at(-2000, 0)],
  oppositeLine: [at(-2000, 18), at(2000, 18)],
};

function warningAt(east, north, fix, carriageway) {
  const whole = { ...at(east, north), accuracy: 8, at: new Date(NOW).toISOString(), ...fix };
  return approachWarning({ ...WESTBOUND, ...carriageway }, whole, NOW)?.kind ?? null;
}

it("reads a side as people write it, and none from words that name two", () => {
  for (const [text, side] of [
    ["WEST-BOUND, lane 1", "westbound"],
    ["n/b hard shoulder", "northbound"],
    ["Anti clockwise", "anticlockwise"],
    ["clockwise", "clockwise"],
    ["Westbound, not eastbound", null],
    ["West end of the car park", null],
    [null, null],
  ]) {
    assert.equal(directionIn(text), side, text);
  }
});

it("takes a side as confirmed unless two people disagree", () => {
  assert.equal(confirmedSide({ pickupSide: "eastbound", pickupDetail: "Hard shoulder" }), "eastbound");
  assert.equal(confirmedSide({ pickupDetail: "Eastbound" }), "eastbound");
  assert.equal(confirmedSide({ pickupSide: "westbound", pickupDetail: "Eastbound" }), null);
});

it("never warns a truck coming up the right side, and always one passing on the other, within GPS error", () => {
  const fixes = [
    fc.integer({ min: 0, max: 700 }),
    fc.integer({ min: 3, max: 25 }),
    fc.double({ min: -1, max: 1, noNaN: true }),
  ];
  const isRight = fc.property(...fixes, (east, accuracy, error) => {
    assert.equal(warningAt(east, accuracy * error, { heading: 270, accuracy }), null);
    assert.equal(warningAt(east, 18 + accuracy * error, { heading: 90, accuracy }), "opposite");
  });
  fc.assert(isRight, SEEDED);
});

it("says nothing from a poor, old or undecided fix, on a bridge, on another road or far away", () => {
  for (const fix of [
    { accuracy: 60 },
    { accuracy: null },
    { at: "2027-01-06T02:58:00Z" },
    { heading: null },
    { heading: 0 },
  ]) {
    assert.equal(warningAt(100, 18, { heading: 90, ...fix }), null, JSON.stringify(fix));
  }
  assert.equal(warningAt(100, 80, { heading: 90 }), null);
  assert.equal(warningAt(1500, 18, { heading: 90 }), null);
});

it("lets the truck pull in ahead to load, and can't tell that a rough place has been passed", () => {
  assert.equal(warningAt(-40, 0, { heading: 270 }), null);
  assert.equal(warningAt(-200, 0, { heading: 270 }), "passed");
  assert.equal(warningAt(-200, 0, { heading: 270 }, { isRough: true }), null);
});

it("keeps every point of a bundled road within a metre, however long the road", () => {
  const metres = fc.double({ min: -30000, max: 30000, noNaN: true });
  const isKept = fc.property(
    fc.array(fc.tuple(metres, metres), { minLength: 2, size: "medium" }),
    (offsets) => {
      const { line, ...road } = {
        kind: "trunk",
        isOneWay: true,
        isSlipRoad: false,
        name: null,
        ref: "A48",
        line: offsets.map((offset) => at(...offset)),
      };
      const sent = JSON.stringify(
        encodeRoadBundle({ origin: VEHICLE, roads: [{ ...road, line }], sites: [] }),
      );
      const [{ line: drawn, ...decoded }] = decodeRoadBundle(JSON.parse(sent)).roads;
      assert.deepEqual(decoded, road);
      line.forEach((point, index) => assert.ok(metresBetween(point, drawn[index]) < 1));
    },
  );
  fc.assert(isKept, SEEDED);
});
