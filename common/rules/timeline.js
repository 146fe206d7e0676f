import { describeOffset } from "./distance.js";
import { statusLabel } from "./job-statuses.js";
import { PROBLEM_LABELS } from "./job-steps.js";
import { formatPounds } from "./money.js";
import { toMillis } from "./time-spans.js";
import { labelOf } from "./typed-text.js";

const TEXT_STATUS_LABELS = { sent: "Sent", waiting: "Waiting", failed: "Failed", notSent: "Not sent" };
export const TEXT_KIND_LABELS = {
  booking: "Booking",
  accepted: "Truck found",
  enRoute: "On the way",
  arrived: "Arrived",
  loaded: "Loaded",
  delivered: "Delivered",
  handedBack: "Finding another truck",
  cancelled: "Cancelled",
  offer: "Job offer",
  callback: "Call back waiting",
};
export const TEXT_REASON_LABELS = {
  noGateway: "no text gateway is set",
  landline: "the number is a landline",
  overtaken: "a later update overtook it",
  numberChanged: "the number was corrected",
  gaveUp: "the gateway did not take it",
};

const DELIVERY_METHODS = { code: "with the code", photo: "with a photo", retroactive: "after the fact" };
const MOVERS = { customer: "The customer", dispatch: "Dispatch" };
const withReason = (sentence, reason) => (reason ? `${sentence}: ${reason}` : sentence);
// An operator who has left the job is no longer given the two points.
const byOffset = ({ from, to }) => (from && to ? ` ${describeOffset(from, to)}` : "");

/** Each kind of event, and the `detail` that it carries. */
const SENTENCES = {
  created: () => "Job booked",
  expired: () => "Offer expired",
  reoffered: () => "Offered again",
  payChanged: ({ earningsPence }) => `Pay set to ${formatPounds(earningsPence)}`,
  assigned: ({ operatorName }) => `Given to ${operatorName} by dispatch`,
  step: ({ status, deliveryMethod, note }) =>
    withReason([statusLabel(status), DELIVERY_METHODS[deliveryMethod]].filter(Boolean).join(" "), note),
  deliveryRefused: () => "Delivered was tapped but refused, so this may be unpaid work",
  codeLocked: () => "Code entry locked after five wrong codes",
  problem: ({ category, text }) =>
    withReason(`Problem reported (${labelOf(PROBLEM_LABELS, category)})`, text),
  handedBack: () => "Handed back",
  released: ({ reason }) => withReason("Taken back by dispatch", reason),
  cancelled: ({ reason }) => withReason("Cancelled by dispatch", reason),
  // The phone hands over to the dialler or composer, so nobody knows whether it connected.
  contact: ({ kind, to }) =>
    `Opened a ${kind} to the ${to === "destination" ? "garage or yard" : "customer"}`,
  phoneChanged: () => "Customer's number corrected",
  detailsChanged: () => "Job details changed by dispatch",
  pinMoved: (detail, actor) => `${labelOf(MOVERS, actor)} moved the pickup${byOffset(detail)}`,
  pinMoveRequested: (detail) => `The customer asked to move the pickup${byOffset(detail)}`,
  pinMoveDeclined: () => "Dispatch kept the pickup where it was",
};

function describeEvent({ kind, detail, actor }) {
  return SENTENCES[kind]?.(detail ?? {}, actor) ?? "Job updated";
}

function describeText({ kind, status, reason }) {
  const outcome = labelOf(TEXT_STATUS_LABELS, status).toLowerCase();
  return withReason(
    `Automatic text "${labelOf(TEXT_KIND_LABELS, kind)}" ${outcome}`,
    TEXT_REASON_LABELS[reason],
  );
}

/** A job's events and automatic texts as one list, oldest first: `{ id, at, sentence, event?, message? }`. */
export function timelineRows({ timeline = [], messages = [] }) {
  return [
    ...timeline.map((event) => ({
      id: `event-${event.id}`,
      at: event.at,
      sentence: describeEvent(event),
      event,
    })),
    ...messages.map((message) => ({
      id: `text-${message.id}`,
      at: message.createdAt,
      sentence: describeText(message),
      message,
    })),
  ].sort((a, b) => toMillis(a.at) - toMillis(b.at));
}
