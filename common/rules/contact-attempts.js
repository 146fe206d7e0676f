import { PROBLEM_TEXT_MAX } from "./job-steps.js";
import { toMillis } from "./time-spans.js";
import { countOf } from "./typed-text.js";
import { formatUkTime } from "./uk-time.js";

const CALLS_BEFORE_ABSENT = 2;
// Keeps the report within its limit however many tries there were.
const MOST_TIMES_LISTED = Math.floor(PROBLEM_TEXT_MAX / 50);

/**
 * When this operator opened calls and texts to the customer's present number, as `{ calls, texts }`,
 * oldest first. Tries on a number that dispatch has since corrected say nothing about the customer.
 */
function customerAttempts({ timeline = [], acceptedAt = 0 }) {
  const corrections = timeline.filter(({ kind }) => kind === "phoneChanged").map(({ at }) => toMillis(at));
  const since = Math.max(toMillis(acceptedAt), ...corrections);
  const timesOf = (wanted) =>
    timeline
      .filter(
        ({ kind, detail }) => kind === "contact" && detail.kind === wanted && detail.to !== "destination",
      )
      .map(({ at }) => toMillis(at))
      .filter((at) => at >= since)
      .sort((a, b) => a - b);
  return { calls: timesOf("call"), texts: timesOf("text") };
}

/** Once the vehicle is on the truck, the customer was not absent. */
export function canReportAbsent(job) {
  const isBeforeLoading = ["accepted", "enRoute", "arrived"].includes(job.status);
  return isBeforeLoading && customerAttempts(job).calls.length >= CALLS_BEFORE_ABSENT;
}

function listAttempts(times, noun) {
  const listed = times.slice(-MOST_TIMES_LISTED).map(formatUkTime).join(", ");
  return `${countOf(times.length, noun)} (${times.length > MOST_TIMES_LISTED ? "latest " : ""}${listed})`;
}

/** "No answer from the customer. I tried 2 calls (03:05, 03:09) and 1 text (03:10)." */
export function absentReportText(job) {
  const { calls, texts } = customerAttempts(job);
  const andTexts = texts.length ? ` and ${listAttempts(texts, "text")}` : "";
  return `No answer from the customer. I tried ${listAttempts(calls, "call")}${andTexts}.`;
}
