import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";

import { createBatcher } from "../batcher.mjs";

test("items added together share a run, and those added during it share the next", async () => {
  const log = [];
  const batcher = createBatcher(async (items) => {
    log.push(`start ${items}`);
    if (items.includes(1)) [3, 4].forEach(batcher.add);
    await nextTurn().then(nextTurn);
    log.push(`end ${items}`);
    return items.length;
  });
  assert.deepEqual(await Promise.all([1, 2].map(batcher.add)), [2, 2]);
  await batcher.flush();
  assert.deepEqual(log, ["start 1,2", "end 1,2", "start 3,4", "end 3,4"]);
});

test("a failed run fails its own items only", async () => {
  const batcher = createBatcher(([item]) => item ?? Promise.reject(new Error("Nothing")));
  await assert.rejects(batcher.add(null), /Nothing/);
  assert.equal(await batcher.add("next"), "next");
});

test("a batch waits out the rest after the last, unless it is flushed", async () => {
  const runs = [];
  const batcher = createBatcher((items) => runs.push(items), { restMillis: 3_600_000 });
  await batcher.add(1);
  batcher.add(2);
  await nextTurn().then(nextTurn).then(nextTurn);
  batcher.add(3);
  assert.deepEqual(runs, [[1]]);
  await batcher.flush();
  assert.deepEqual(runs, [[1], [2, 3]]);
});
