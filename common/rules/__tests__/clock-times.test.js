import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { readClockTime } from "../clock-times.js";
import { formatMinuteOfDay, minuteOfDay, MINUTES_PER_DAY } from "../rota.js";

describe("reading a time of day", () => {
  for (const [typed, value] of [
    ["22:00", "22:00"],
    [" 6.30 ", "06:30"],
    ["0630", "06:30"],
    ["630", "06:30"],
    ["6", "06:00"],
    ["6pm", "18:00"],
    ["6:15 PM", "18:15"],
    ["12am", "00:00"],
    ["12:30pm", "12:30"],
    ["24:00", "00:00"],
  ]) {
    it(`reads "${typed}" as ${value}`, () => assert.deepEqual(readClockTime(typed), { value }));
  }

  for (const typed of ["", null, "night", "24:01", "25:00", "12:60", "13pm", "6:5", "-1:00", "06:00:00"]) {
    it(`refuses ${JSON.stringify(typed)}`, () => assert.match(readClockTime(typed).error, /24-hour clock/));
  }

  it("reads back every minute of the day as it is written", () => {
    for (let minute = 0; minute < MINUTES_PER_DAY; minute += 1) {
      assert.equal(minuteOfDay(readClockTime(formatMinuteOfDay(minute)).value), minute);
    }
  });
});
