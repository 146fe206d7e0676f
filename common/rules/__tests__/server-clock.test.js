import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { nextClockOffset } from "../server-clock.js";
import { HOUR, SECOND } from "../time-spans.js";
import { holds } from "./properties.js";

const sentAt = Date.UTC(2027, 0, 6, 3);
const offsets = fc.integer({ min: -HOUR, max: HOUR });
const legs = fc.integer({ min: 0, max: 5 * SECOND });

function exchange(offset, there, back) {
  return {
    sentAt,
    dateHeader: new Date(sentAt + there + offset).toUTCString(),
    receivedAt: sentAt + there + back,
  };
}

test("a right offset never moves, however slow the reply", () => {
  holds(offsets, legs, legs, (offset, there, back) => {
    assert.equal(nextClockOffset(offset, exchange(offset, there, back)), offset);
  });
});

test("a wrong offset is put right to within the round trip and the header's two seconds", () => {
  holds(offsets, offsets, legs, legs, (known, offset, there, back) => {
    const error = nextClockOffset(known, exchange(offset, there, back)) - offset;
    assert.ok(Math.abs(error) <= there + back + 2 * SECOND);
  });
});

test("a reply with no date leaves the offset alone", () => {
  assert.equal(nextClockOffset(7, { dateHeader: undefined, sentAt, receivedAt: sentAt }), 7);
});
