import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { retryWhileLocked } from "../locks.mjs";

describe("A write that keeps meeting a lock", () => {
  /** Each try takes a second. Answers how many there were, and whether the last got through. */
  async function tryUntil(test, { freeAt, othersGetThrough }) {
    let now = 0;
    test.mock.method(performance, "now", () => now);
    test.mock.method(Math, "random", () => 0);
    function attempt() {
      if ((now += 1000) < freeAt) throw Object.assign(new Error("Locked"), { code: "55P03" });
      return true;
    }
    const written = await retryWhileLocked(attempt, () => (othersGetThrough ? now : 0)).catch(() => false);
    return [now / 1000, written];
  }

  it("is soon refused if nothing moves", async (test) => {
    assert.deepEqual(await tryUntil(test, { freeAt: 10000, othersGetThrough: false }), [4, false]);
  });

  it("waits its turn while others get through", async (test) => {
    assert.deepEqual(await tryUntil(test, { freeAt: 10000, othersGetThrough: true }), [10, true]);
  });

  it("is refused in the end even so", async (test) => {
    assert.deepEqual(await tryUntil(test, { freeAt: Infinity, othersGetThrough: true }), [21, false]);
  });
});
