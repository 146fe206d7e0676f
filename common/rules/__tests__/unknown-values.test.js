import assert from "node:assert/strict";
import { test } from "node:test";

import { customerStatus } from "../customer-status.js";
import { describeEnding, statusLabel, statusTone } from "../job-statuses.js";
import { timelineRows } from "../timeline.js";

test("a status or outcome from a newer server has words and a tone", () => {
  assert.equal(statusLabel("inStorage"), "In storage");
  assert.equal(statusTone("inStorage"), "neutral");
  assert.equal(describeEnding({ outcome: "inStorage", endedBy: "operator" }).title, "Job ended");
  assert.equal(customerStatus({ status: "inStorage" }).headline, "Your recovery has an update");
});

test("a text of an unknown kind, status and reason still reads as a sentence", () => {
  const messages = [{ id: 1, createdAt: 0, kind: "storageFee", status: "heldBack", reason: "quietHours" }];
  assert.equal(timelineRows({ messages })[0].sentence, 'Automatic text "Storage fee" held back');
});

test("an event with unknown details never says undefined", () => {
  const timeline = [
    { id: 1, at: 1, kind: "step", detail: { status: "inStorage" } },
    { id: 2, at: 2, kind: "problem", detail: { category: "roadClosed" } },
    { id: 3, at: 3, kind: "pinMoved", actor: "police" },
    { id: 4, at: 4, kind: "weighed" },
  ];
  assert.deepEqual(
    timelineRows({ timeline }).map(({ sentence }) => sentence),
    ["In storage", "Problem reported (Road closed)", "Police moved the pickup", "Job updated"],
  );
});
