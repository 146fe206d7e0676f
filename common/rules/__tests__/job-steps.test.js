import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { JOB_STATUSES } from "../job-statuses.js";
import { JOB_STEPS, whyStalled, whyStepRefused } from "../job-steps.js";
import { arrivalSlots, minutesUntil } from "../quotes.js";
import { formatCountdown, formatSpan, MINUTE } from "../time-spans.js";
import { holds } from "./properties.js";

const photos = (stage, length) => Array.from({ length }, () => ({ stage }));
const ENOUGH = [...photos("load", 4), ...photos("delivery", 1)];

test("only the next step is allowed, unless an active job is marked as already done", () => {
  const inOrder = ["accepted>enRoute", "enRoute>arrived", "arrived>loaded", "loaded>delivered"];
  const afterTheFact = ["accepted>delivered", "enRoute>delivered", "arrived>delivered"];
  const statuses = fc.constantFrom(...Object.keys(JOB_STATUSES));
  holds(statuses, fc.constantFrom(...JOB_STEPS), fc.boolean(), (from, status, retroactive) => {
    const allowed = [...inOrder, ...(retroactive ? afterTheFact : [])].includes(`${from}>${status}`);
    const refusal = whyStepRefused({ status: from, photos: ENOUGH }, { status, retroactive });
    assert.equal(refusal?.code, allowed ? undefined : "out_of_order");
  });
});

test("Loaded needs four load photos, and Delivered a code or a delivery photo", () => {
  const arrived = { status: "arrived", photos: [...photos("load", 3), ...photos("problem", 2)] };
  assert.equal(whyStepRefused(arrived, { status: "loaded" }).message, "Take 1 more load photo first.");
  const loaded = { status: "loaded", photos: photos("load", 4) };
  assert.equal(whyStepRefused(loaded, { status: "delivered" }).code, "photos_required");
  assert.equal(whyStepRefused(loaded, { status: "delivered", code: "0042" }), null);
});

test("a job stalls after 10 minutes with no step, or 3 with no position", () => {
  const accepted = { status: "accepted", acceptedAt: 0 };
  assert.equal(whyStalled(accepted, null, 9 * MINUTE), null);
  assert.equal(whyStalled(accepted, null, 10 * MINUTE), "noStep");
  const enRoute = { status: "enRoute", enRouteAt: 0 };
  assert.equal(whyStalled(enRoute, null, 3 * MINUTE), "noPosition");
  assert.equal(whyStalled(enRoute, 2 * MINUTE, 4 * MINUTE), null);
});

test("every arrival slot starts on the half hour, 10 to 720 minutes away", () => {
  holds(fc.integer({ min: 1.7e12, max: 1.9e12 }), (now) => {
    const slots = arrivalSlots(now);
    assert.ok(slots.length >= 23);
    for (const slot of slots) {
      assert.equal(new Date(slot).getUTCMinutes() % 30, 0);
      assert.ok(minutesUntil(slot, now) >= 10 && minutesUntil(slot, now) <= 720);
    }
  });
});

test("says countdowns and spans briefly", () => {
  assert.deepEqual([-5, 545_000, 3_661_000].map(formatCountdown), ["0:00", "9:05", "1:01:01"]);
  assert.deepEqual([40_000, 125 * MINUTE, 4400 * MINUTE].map(formatSpan), ["40 s", "2 h 5 min", "3 days"]);
});
