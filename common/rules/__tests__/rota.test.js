import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { formatMinuteOfDay, MINUTES_PER_DAY, rotaSpans, supportPhoneAt } from "../rota.js";
import { MINUTE } from "../time-spans.js";

const [MAIN, NIGHT, WEEKEND] = ["+442079460000", "+442079460002", "+442079460003"];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const WINTER_MONDAY = Date.parse("2027-01-04T00:00Z");

const withRota = (...rota) => ({ phone: MAIN, backupPhone: null, rota });
const phonesAt = (support, ...instants) => instants.map((instant) => supportPhoneAt(support, instant));

describe("the support rota", () => {
  it("gives the main number when no row covers the time", () => {
    assert.equal(supportPhoneAt(withRota(), WINTER_MONDAY), MAIN);
  });

  it("runs Sunday's night line into Monday, from its first minute up to its last", () => {
    const support = withRota({ days: [7], from: "22:00", to: "06:00", phone: NIGHT });
    assert.deepEqual(
      phonesAt(
        support,
        "2027-01-03T05:00Z",
        "2027-01-03T21:59Z",
        "2027-01-03T22:00Z",
        "2027-01-04T05:59Z",
        "2027-01-04T06:00Z",
      ),
      [MAIN, MAIN, NIGHT, NIGHT, MAIN],
    );
  });

  it("follows the UK clock through the short night and the long one", () => {
    const support = withRota({ days: EVERY_DAY, from: "22:00", to: "06:00", phone: NIGHT });
    const edges = [MAIN, NIGHT, NIGHT, MAIN];
    assert.deepEqual(
      phonesAt(support, "2027-03-27T21:59Z", "2027-03-27T22:00Z", "2027-03-28T04:59Z", "2027-03-28T05:00Z"),
      edges,
    );
    assert.deepEqual(
      phonesAt(support, "2027-10-30T20:59Z", "2027-10-30T21:00Z", "2027-10-31T05:59Z", "2027-10-31T06:00Z"),
      edges,
    );
  });

  it("lets the first row win, and reads equal times as 24 hours", () => {
    const support = withRota(
      { days: [6, 7], from: "00:00", to: "00:00", phone: WEEKEND },
      { days: EVERY_DAY, from: "22:00", to: "06:00", phone: NIGHT },
    );
    assert.deepEqual(
      phonesAt(support, "2027-01-08T23:59Z", "2027-01-09T00:00Z", "2027-01-10T23:59Z", "2027-01-11T00:00Z"),
      [NIGHT, WEEKEND, WEEKEND, NIGHT],
    );
  });

  it("gives each minute of the week one number, and draws the week as it is dialled", () => {
    const minute = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
    const anyRow = fc.record({
      days: fc.subarray(EVERY_DAY, { minLength: 1 }),
      from: minute,
      to: minute,
      phone: fc.constantFrom(MAIN, NIGHT, WEEKEND),
    });
    fc.assert(
      fc.property(fc.array(anyRow, { maxLength: 5 }), (rows) => {
        // Worked out another way: paint each row over the week, the last row first.
        const painted = Array(MINUTES_PER_WEEK).fill(MAIN);
        for (const { days, from, to, phone } of rows.toReversed()) {
          const end = to > from ? to : to + MINUTES_PER_DAY;
          for (const day of days) {
            for (let at = from; at < end; at += 1)
              painted[((day - 1) * MINUTES_PER_DAY + at) % MINUTES_PER_WEEK] = phone;
          }
        }
        const support = withRota(
          ...rows.map((row) => ({
            ...row,
            from: formatMinuteOfDay(row.from),
            to: formatMinuteOfDay(row.to),
          })),
        );
        const drawn = EVERY_DAY.flatMap((weekday) => rotaSpans(support, weekday));
        assert.deepEqual(
          drawn.flatMap(({ from, to, phone }) => Array(to - from).fill(phone)),
          painted,
        );
        assert.deepEqual(
          painted.map((_, at) => supportPhoneAt(support, WINTER_MONDAY + at * MINUTE)),
          painted,
        );
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});
