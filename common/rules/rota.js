import { ukWeekPosition } from "./uk-time.js";

// Support settings are `{ phone, backupPhone, rota }`; a rota row is `{ days, from, to, phone }`.

export const MINUTES_PER_DAY = 24 * 60;

export function minuteOfDay(clockTime) {
  const [hours, minutes] = clockTime.split(":").map(Number);
  return hours * 60 + minutes;
}

export function formatMinuteOfDay(minute) {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

function covers(row, { weekday, minute }) {
  const [from, to] = [minuteOfDay(row.from), minuteOfDay(row.to)];
  if (to > from) return row.days.includes(weekday) && minute >= from && minute < to;
  const yesterday = weekday === 1 ? 7 : weekday - 1;
  return (row.days.includes(weekday) && minute >= from) || (row.days.includes(yesterday) && minute < to);
}

function phoneFor(support, weekPosition) {
  return support.rota.find((row) => covers(row, weekPosition))?.phone ?? support.phone;
}

/** The first rota row that covers the instant on a UK clock wins, then the main number. */
export function supportPhoneAt(support, instant) {
  return phoneFor(support, ukWeekPosition(instant));
}

/** Who takes calls through one ISO weekday, as `{ from, to, phone }` spans in minutes, with no gaps. */
export function rotaSpans(support, weekday) {
  const edges = support.rota.flatMap((row) => [minuteOfDay(row.from), minuteOfDay(row.to)]);
  const starts = [...new Set([0, ...edges])]
    .sort((a, b) => a - b)
    .map((minute) => ({ from: minute, phone: phoneFor(support, { weekday, minute }) }))
    .filter((span, index, spans) => span.phone !== spans[index - 1]?.phone);
  return starts.map((span, index) => ({ ...span, to: starts[index + 1]?.from ?? MINUTES_PER_DAY }));
}
