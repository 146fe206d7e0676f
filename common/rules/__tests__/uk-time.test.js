import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import fc from "fast-check";

import { DAY } from "../time-spans.js";
import { formatUkDateTime, formatUkTime, ukPeriodStarts } from "../uk-time.js";

const london = new Intl.DateTimeFormat("en-US", {
  timeZone: "Europe/London",
  hourCycle: "h23",
  weekday: "short",
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
});

function byIntl(instant) {
  const parts = Object.fromEntries(london.formatToParts(instant).map(({ type, value }) => [type, value]));
  return `${parts.weekday} ${parts.day} ${parts.month} ${parts.year}, ${parts.hour}:${parts.minute}`;
}

const iso = (millis) => new Date(millis).toISOString().replace(":00.000", "");
const anyInstant = fc
  .date({ min: new Date("2003-01-01"), max: new Date("2060-01-01"), noInvalidDate: true })
  .map(Number);

for (const zone of ["Europe/London", "America/Los_Angeles", "Australia/Lord_Howe"]) {
  describe(`UK time on a machine set to ${zone}`, () => {
    const machineZone = process.env.TZ;
    before(() => (process.env.TZ = zone));
    after(() => (machineZone ? (process.env.TZ = machineZone) : delete process.env.TZ));

    it("agrees with the time-zone database", () => {
      fc.assert(
        fc.property(anyInstant, (instant) => assert.equal(formatUkDateTime(instant), byIntl(instant))),
        { seed: 5, numRuns: 2000 },
      );
    });

    it("changes the clocks at 01:00 UTC", () => {
      const instants = ["2027-03-28T00:59Z", "2027-03-28T01:00Z", "2027-10-31T00:59Z", "2027-10-31T01:00Z"];
      assert.deepEqual(instants.map(formatUkTime), ["00:59", "02:00", "01:59", "01:00"]);
    });

    for (const [name, now, ...starts] of [
      ["the 23-hour day", "2027-03-28T12:00Z", "2027-03-28T00:00Z", "2027-03-22T00:00Z", "2027-03-01T00:00Z"],
      ["the 25-hour day", "2027-10-31T23:30Z", "2027-10-30T23:00Z", "2027-10-24T23:00Z", "2027-09-30T23:00Z"],
      [
        "a summer Monday at midnight",
        "2027-06-06T23:00Z",
        "2027-06-06T23:00Z",
        "2027-06-06T23:00Z",
        "2027-05-31T23:00Z",
      ],
      [
        "the minute before it",
        "2027-06-06T22:59Z",
        "2027-06-05T23:00Z",
        "2027-05-30T23:00Z",
        "2027-05-31T23:00Z",
      ],
      ["New Year's Day", "2027-01-01T00:00Z", "2027-01-01T00:00Z", "2026-12-28T00:00Z", "2027-01-01T00:00Z"],
    ]) {
      it(`finds the start of the day, week and month on ${name}`, () => {
        const { today, week, month } = ukPeriodStarts(now);
        assert.deepEqual([today, week, month].map(iso), starts);
      });
    }

    it("starts each period at the last UK midnight of its kind", () => {
      fc.assert(
        fc.property(anyInstant, (now) => {
          const { today, week, month } = ukPeriodStarts(now);
          assert.equal(byIntl(today), byIntl(now).replace(/\d\d:\d\d/, "00:00"));
          assert.match(byIntl(week), /^Mon .* 00:00$/);
          assert.ok(week <= today && today - week < 7 * DAY);
          assert.equal(byIntl(month).slice(4), `1 ${byIntl(now).match(/\w+ \d{4}/)[0]}, 00:00`);
        }),
        { seed: 6, numRuns: 500 },
      );
    });
  });
}
