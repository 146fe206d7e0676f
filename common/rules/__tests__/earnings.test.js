import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { earningsAt } from "../earnings.js";
import { formatPounds, readSignedPounds } from "../money.js";
import { ukDayBounds, ukPeriodStarts, ukWeekDates } from "../uk-time.js";

const SUNDAY = { date: "2027-06-27", todayPence: 8500, weekPence: 20000, monthPence: 90000 };
const totalsAt = (now, unsent = []) => Object.values(earningsAt(Date.parse(now), SUNDAY, unsent));

test("each total starts afresh at its own UK midnight", () => {
  assert.deepEqual(totalsAt("2027-06-27T22:59Z"), [8500, 20000, 90000]);
  assert.deepEqual(totalsAt("2027-06-27T23:00Z"), [0, 0, 90000]);
  assert.deepEqual(totalsAt("2027-06-30T23:00Z"), [0, 0, 0]);
});

test("an unsent delivery counts in the periods of its tap", () => {
  const unsent = [
    { earnedAt: "2027-06-27T22:55:00Z", amountPence: 1 },
    { earnedAt: "2027-06-27T23:05:00Z", amountPence: 20 },
  ];
  assert.deepEqual(totalsAt("2027-06-27T23:30Z", unsent), [20, 20, 90021]);
});

test("last week runs from one Monday's start to the next", () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2026), max: Date.UTC(2040) }), (now) => {
      const { from, to } = ukWeekDates(now, 1);
      const { week } = ukPeriodStarts(now);
      assert.equal(Date.parse(ukDayBounds(to).end), week);
      assert.equal(Date.parse(ukDayBounds(from).start), ukPeriodStarts(week - 1).week);
    }),
    { seed: 1 },
  );
});

test("any amount reads back as it is written", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1000000, max: 1000000 }),
      (pence) => readSignedPounds(formatPounds(pence)).value === pence,
    ),
    { seed: 1 },
  );
});

test("a minus is read however it is typed, but only one", () => {
  for (const typed of ["-6.7", " - £6.70", "£-6.70", "−6.70", "–6.70", "(6.70)", "(£6.70)"]) {
    assert.deepEqual(readSignedPounds(typed), { value: -670 }, typed);
  }
  assert.deepEqual(readSignedPounds("+6.70"), { value: 670 });
  for (const typed of ["-", "--5", "(-5)", "5-10", "-6,70"]) assert.ok(readSignedPounds(typed).error, typed);
});
