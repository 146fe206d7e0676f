import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, mock, test } from "node:test";

import { createSteadyList, LINGER_MILLIS, SETTLE_MILLIS, settledList } from "../steady-list.js";

const [a, b, c] = ["a", "b", "c"].map((id) => ({ id }));

function startList(items) {
  const shown = settledList(items);
  return { shown, ...createSteadyList(items, (state) => Object.assign(shown, state), globalThis) };
}

describe("A list that moves under the thumb", () => {
  beforeEach(() => mock.timers.enable({ apis: ["setTimeout"] }));
  afterEach(() => mock.timers.reset());

  test("cards keep their order during a touch, and catch up after it", () => {
    const { shown, update, hold, release } = startList([b, c]);
    hold();
    update([a, b, c]);
    assert.deepEqual(shown.items, [b, c]);
    release();
    assert.deepEqual(shown.items, [a, b, c]);
  });

  test("a touch whose end is never reported does not freeze the list", () => {
    const { shown, update, hold } = startList([b]);
    hold();
    update([a, b]);
    mock.timers.runAll();
    assert.deepEqual(shown.items, [a, b]);
  });

  test("only the cards from the first change down are unsettled, and only for a moment", () => {
    const { shown, update } = startList([a, c]);
    update([a, b, c]);
    assert.deepEqual(shown.movedFrom, 1);
    mock.timers.tick(SETTLE_MILLIS);
    assert.deepEqual(shown.movedFrom, Infinity);
  });

  test("a card that arrives in an empty place can be tapped at once", () => {
    const { shown, update } = startList([]);
    update([a]);
    update([a, b]);
    assert.deepEqual(shown, { items: [a, b], movedFrom: Infinity });
  });

  test("a closed offer keeps its place for a moment, without holding back a new one", () => {
    const { shown, update } = startList([a, b]);
    update([b, c]);
    assert.deepEqual(shown, { items: [a, b, c], movedFrom: Infinity });
    mock.timers.tick(LINGER_MILLIS);
    assert.deepEqual(shown, { items: [b, c], movedFrom: 0 });
  });

  test("an offer that opens again while lingering stays", () => {
    const { shown, update } = startList([a]);
    update([]);
    update([a]);
    mock.timers.runAll();
    assert.deepEqual(shown.items, [a]);
  });
});
