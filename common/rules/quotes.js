import { MINUTE, toMillis } from "./time-spans.js";

export const QUOTE_PRICE_PENCE = { min: 2000, max: 200000 };
export const QUOTE_ETA_MINUTES = { min: 10, max: 720 };
export const QUOTE_STATUS_LABELS = {
  pending: "Pending",
  accepted: "Accepted",
  declined: "Declined",
  withdrawn: "Withdrawn",
};
const SLOT_MILLIS = 30 * MINUTE;

export function minutesUntil(instant, now) {
  return Math.round((toMillis(instant) - toMillis(now)) / MINUTE);
}

/** The start of each half-hour slot that falls within the allowed arrival times. */
export function arrivalSlots(now) {
  const earliest = toMillis(now) + QUOTE_ETA_MINUTES.min * MINUTE;
  const latest = toMillis(now) + QUOTE_ETA_MINUTES.max * MINUTE;
  const first = Math.ceil(earliest / SLOT_MILLIS) * SLOT_MILLIS;
  const length = Math.floor((latest - first) / SLOT_MILLIS) + 1;
  return Array.from({ length }, (_, index) => first + index * SLOT_MILLIS);
}
