import { UTCDateMini } from "@date-fns/utc/date/mini";
import { lightFormat } from "date-fns/lightFormat";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

import { DAY, HOUR, toMillis } from "./time-spans.js";

export const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const MARCH = 2;
const OCTOBER = 9;

// Hermes has no time-zone data, so the Summer Time Order 2002 is written out:
// clocks change at 01:00 UTC on the last Sundays of March and October.
function clockChange(year, month) {
  const lastDay = Date.UTC(year, month, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

function ukOffset(millis) {
  const year = new Date(millis).getUTCFullYear();
  return millis >= clockChange(year, MARCH) && millis < clockChange(year, OCTOBER) ? HOUR : 0;
}

/** A date whose getters read what a UK clock shows at that instant, in any time zone. */
function ukClock(instant) {
  const millis = toMillis(instant);
  return new UTCDateMini(millis + ukOffset(millis));
}

function instantOf(clock) {
  return clock.getTime() - ukOffset(clock.getTime() - HOUR);
}

/** The ISO weekday (Monday is 1) and the minutes since midnight on a UK clock. */
export function ukWeekPosition(instant) {
  const clock = ukClock(instant);
  return { weekday: clock.getDay() || 7, minute: clock.getHours() * 60 + clock.getMinutes() };
}

/** When today, this week and this month began in the UK, in epoch milliseconds. */
export function ukPeriodStarts(now) {
  const clock = ukClock(now);
  return {
    today: instantOf(startOfDay(clock)),
    week: instantOf(startOfISOWeek(clock)),
    month: instantOf(startOfMonth(clock)),
  };
}

/** When a UK date, `YYYY-MM-DD`, begins and when the next one does, as ISO times. */
export function ukDayBounds(date) {
  const midnight = (days) =>
    new Date(instantOf(new UTCDateMini(Date.parse(date) + days * DAY))).toISOString();
  return { start: midnight(0), end: midnight(1) };
}

/** The UK date of an instant, as `YYYY-MM-DD`. */
export function ukDateOf(instant) {
  return lightFormat(ukClock(instant), "yyyy-MM-dd");
}

/** The dates of the Monday and the Sunday of a week, counted back from this one. */
export function ukWeekDates(now, weeksAgo) {
  // From midday, which a clock change can't move to another date.
  const monday = ukPeriodStarts(now).week + DAY / 2 - weeksAgo * 7 * DAY;
  return { from: ukDateOf(monday), to: ukDateOf(monday + 6 * DAY) };
}

/** "14:05" */
export function formatUkTime(instant) {
  return lightFormat(ukClock(instant), "HH:mm");
}

/** "Wed 6 Jan 2027" */
export function formatUkDate(instant) {
  const clock = ukClock(instant);
  const weekday = WEEKDAY_NAMES[ukWeekPosition(instant).weekday - 1];
  return `${weekday} ${clock.getDate()} ${MONTH_NAMES[clock.getMonth()]} ${clock.getFullYear()}`;
}

/** "Wed 6 Jan 2027, 14:05" */
export function formatUkDateTime(instant) {
  return `${formatUkDate(instant)}, ${formatUkTime(instant)}`;
}
