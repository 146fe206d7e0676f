import { formatSpan, HOUR, MINUTE, toMillis } from "./time-spans.js";
import { formatUkDateTime, formatUkTime } from "./uk-time.js";

export const QUOTE_PRICE_PENCE = { min: 2000, max: 200000 };
export const QUOTE_ETA_MINUTES = { min: 10, max: 720 };
export const QUOTE_STATUS_LABELS = {
  pending: "Pending",
  accepted: "Accepted",
  declined: "Declined",
  withdrawn: "Withdrawn",
};
/** Why a quote was withdrawn or declined, when nobody chose that for the quote itself. */
const QUOTE_REASONS = {
  lapsed: "It lapsed before dispatch chose.",
  jobChanged: "The job changed after it was sent.",
  leftJob: "It won, but the job was later handed back or reassigned.",
  givenToAnother: "The job went to another operator.",
  givenDirectly: "Dispatch assigned the job at a price of its own.",
  jobEnded: "The job no longer needs a truck.",
};
/** For a quote that gave minutes. One that gave a slot lapses when the slot starts. */
export const QUOTE_LIFETIME = 2 * HOUR;
const SLOT_MILLIS = 30 * MINUTE;

export function minutesUntil(instant, now) {
  return Math.round((toMillis(instant) - toMillis(now)) / MINUTE);
}

/** Null when a quote may name this slot. */
export function whyNotSlot(start, now) {
  const minutes = (toMillis(start) - toMillis(now)) / MINUTE;
  if (minutes < QUOTE_ETA_MINUTES.min) return `${formatUkTime(start)} is too soon now. Choose a later slot.`;
  return minutes > QUOTE_ETA_MINUTES.max ? `Choose a slot within ${QUOTE_ETA_MINUTES.max / 60} hours.` : null;
}

/** The start of each half-hour slot that falls within the allowed arrival times. */
export function arrivalSlots(now) {
  const earliest = toMillis(now) + QUOTE_ETA_MINUTES.min * MINUTE;
  const latest = toMillis(now) + QUOTE_ETA_MINUTES.max * MINUTE;
  const first = Math.ceil(earliest / SLOT_MILLIS) * SLOT_MILLIS;
  const length = Math.floor((latest - first) / SLOT_MILLIS) + 1;
  return Array.from({ length }, (_, index) => first + index * SLOT_MILLIS);
}

export function quoteLapsesAt({ arriveAt, createdAt }) {
  return arriveAt ?? new Date(toMillis(createdAt) + QUOTE_LIFETIME).toISOString();
}

/** "at 20:00" for a slot, with its date once the time alone could mislead; otherwise "in 45 min". */
export function describeArrival({ arriveAt, etaMinutes }, now) {
  if (!arriveAt) return `in ${formatSpan(etaMinutes * MINUTE)}`;
  const isNear = Math.abs(minutesUntil(arriveAt, now)) <= QUOTE_ETA_MINUTES.max;
  return isNear ? `at ${formatUkTime(arriveAt)}` : `on ${formatUkDateTime(arriveAt)}`;
}

export function describeQuoteReason({ reason }) {
  return Object.hasOwn(QUOTE_REASONS, reason) ? QUOTE_REASONS[reason] : null;
}
