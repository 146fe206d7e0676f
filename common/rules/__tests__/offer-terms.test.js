import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { changesToTerms, hazardsOf, termsOf } from "../offer-terms.js";
import { describeReach } from "../offers.js";
import { arrivalSlots, describeArrival, describeQuoteReason, whyNotSlot } from "../quotes.js";

const JOB = {
  ...{ type: "fixed", earningsPence: 15000, make: "Ford", model: "Focus", condition: "Won't start" },
  ...{ passengers: 1, keysPresent: 1, fuelLeak: 1 },
  ...{ pickupLat: 51.5, pickupLng: -3.2, destLat: 51.58, destLng: -3, destTown: "Newport" },
};
const MILE_NORTH = 1 / 69.09;
const changes = (edits, seen) => changesToTerms(termsOf({ ...JOB, ...seen }), termsOf({ ...JOB, ...edits }));

test("a worse deal is put into words", () => {
  for (const [edits, sentence] of [
    [{ earningsPence: 5000 }, "The pay is now £50.00, not £150.00."],
    [{ model: "Transit" }, "The vehicle is now Ford Transit, not Ford Focus."],
    [{ condition: "On its roof" }, "Its condition has changed."],
    [{ keysPresent: 0, heavy: 1 }, "Now marked: No keys, Heavy."],
    [{ passengers: 4 }, "It now has 4 passengers."],
    [{ pickupLat: 51.5 + 60 * MILE_NORTH }, "The pickup has moved about 60 miles."],
    [{ destRadiusMetres: 8000 }, "The destination is less certain now."],
  ]) {
    assert.deepEqual(changes(edits), [sentence]);
  }
});

test("a better deal, a small correction and the spot inside a rough place are no change", () => {
  const better = fc.record(
    {
      earningsPence: fc.integer({ min: 15000, max: 99999 }),
      pickupLat: fc.integer({ min: -99, max: 99 }).map((step) => 51.5 + (step / 100) * MILE_NORTH),
      model: fc.constant(" FOCUS"),
      condition: fc.constant("Wont start."),
      destTown: fc.constant("newport "),
      passengers: fc.constant(0),
      fuelLeak: fc.constant(0),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(better, (edits) => changes(edits).length === 0),
    { seed: 2027 },
  );
  const rough = { pickupRadiusMetres: 8000 };
  assert.deepEqual(changes({ pickupLat: 51.5 + 4 * MILE_NORTH }, rough), []);
  assert.equal(changes({ pickupLat: 51.5 + 7 * MILE_NORTH }, rough).length, 1);
});

test("road miles that grow are a change, unless they only follow the bends of a straight line", () => {
  const road = { tripMiles: 20, tripStraightLine: 0 };
  const straight = { ...road, tripStraightLine: 1 };
  const typed = (tripMiles, seen) => changes({ ...road, tripMiles }, seen);
  assert.deepEqual(typed(28, road), ["The trip is now 28 miles, not 20 miles."]);
  assert.deepEqual(typed(90, straight), ["The trip is now 90 miles, not 20 miles."]);
  assert.deepEqual([typed(28, straight), typed(22, road), typed(12, road)].flat(), []);
});

test("an offer that doesn't mention keys isn't marked as lacking them", () => {
  assert.deepEqual(hazardsOf({ fuelLeak: true, liveLane: true }), ["liveLane", "fuelLeak"]);
});

test("reach is worded for nobody, for the busy and for the quiet", () => {
  const words = (operators, quiet, busy) => describeReach({ operators, quiet, busy });
  assert.equal(words(0, 0, 0), "Nobody can get this offer: no operator within 150 miles is online.");
  assert.match(words(0, 0, 2), /^Nobody .* is on a job\.$/);
  assert.equal(words(3, 1, 0), "3 operators can get this offer, but 1 phone may not ring.");
});

test("every slot on show may be quoted, and reads as its UK clock time", () => {
  const now = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const allPass = (at) => arrivalSlots(at).every((slot) => !whyNotSlot(slot, at));
  fc.assert(fc.property(now, allPass), { seed: 2027 });
  const quote = { arriveAt: "2027-07-01T19:00:00Z", etaMinutes: 196 };
  assert.equal(describeArrival(quote, "2027-07-01T17:30:00Z"), "at 20:00");
  assert.match(describeArrival(quote, "2027-07-03T17:30:00Z"), /^on .*1 Jul.*20:00$/);
  assert.equal(describeQuoteReason({ reason: "somethingNewer" }), null);
});
