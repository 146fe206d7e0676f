import { describeOffset, formatDistance } from "./distance.js";
import { JOB_FIELDS } from "./job-fields.js";
import { jobStatusLabel, statusLabel } from "./job-statuses.js";
import { PROBLEM_LABELS } from "./job-steps.js";
import { formatPounds } from "./money.js";
import { formatPhoneNumber } from "./phone-numbers.js";
import { isRough } from "./rough-places.js";
import { toMillis } from "./time-spans.js";
import { labelOf } from "./typed-text.js";
import { formatUkTime } from "./uk-time.js";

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
  late: "Running late",
  offer: "Job offer",
  assigned: "Job given",
  untaken: "Job not taken",
  note: "Note from dispatch",
  callback: "Call back waiting",
};
export const TEXT_REASON_LABELS = {
  noGateway: "no text gateway is set",
  landline: "the number is a landline",
  overtaken: "it was no longer true",
  refused: "the gateway refused it",
  numberChanged: "the number was corrected",
  gaveUp: "the gateway did not take it",
};

const DELIVERY_METHODS = { code: "with the code", photo: "with a photo", retroactive: "after the fact" };
const MOVERS = {
  customer: "The customer",
  dispatch: "Dispatch",
  operator: "The operator",
};
const withReason = (sentence, reason) => (reason ? `${sentence}: ${reason}` : sentence);
// An operator who has left the job is no longer given the two points.
const byOffset = ({ from, to }) => (from && to ? ` ${describeOffset(from, to)}` : "");

const toRecipient = (name) => (name ? `, to ${name}` : "");
const withAddresses = ({ fromAddress, toAddress }) =>
  fromAddress === toAddress ? "" : `, from "${fromAddress}" to "${toAddress}"`;

function describeValue(kind, value) {
  if (kind === "tick") return value ? "yes" : "no";
  if (kind === "radius") return isRough(value) ? `within ${formatDistance(value)}` : "exact";
  if (value == null) return "nothing";
  if (kind === "businessPhone") return formatPhoneNumber(value);
  return typeof value === "string" ? `"${value}"` : String(value);
}

function describeEdit({ field, from, to }) {
  const { label = labelOf({}, field), input } = JOB_FIELDS[field] ?? {};
  return `${label} from ${describeValue(input?.kind, from)} to ${describeValue(input?.kind, to)}`;
}

/** Each kind of event, and the `detail` that it carries. */
const SENTENCES = {
  created: () => "Job booked",
  expired: () => "Offer expired",
  reoffered: () => "Offered again",
  offerHeld: () => "Offer held, since the vehicle is not at the pickup",
  payChanged: ({ earningsPence, from }) =>
    `Pay set to ${formatPounds(earningsPence)}${from ? `, from ${formatPounds(from)}` : ""}`,
  payLineAdded: ({ operatorName, amountPence, reason }) =>
    withReason(`Pay line of ${formatPounds(amountPence)} for ${operatorName}`, reason),
  assigned: ({ operatorName, asLoaded }) =>
    `Given to ${operatorName} by dispatch${asLoaded ? ", as loaded" : ""}`,
  step: (step) =>
    withReason(
      [jobStatusLabel(step), DELIVERY_METHODS[step.deliveryMethod]].filter(Boolean).join(" "),
      step.note,
    ),
  stepRefused: ({ status, recipientName }) =>
    `${statusLabel(status)}${toRecipient(recipientName)} (the tap arrived after the job had left this operator)`,
  deliveryRefused: ({ recipientName }) =>
    withReason(
      "Delivered was tapped but refused, so this may be unpaid work",
      recipientName && `left with ${recipientName}`,
    ),
  droppedOff: ({ place }, actor) =>
    withReason(
      actor === "dispatch" ? "Dispatch recorded the vehicle as off the truck" : "Vehicle dropped off",
      place,
    ),
  photoReplaced: () => "A photo was replaced",
  etaGiven: ({ arriveAt }) => `Said they would arrive about ${formatUkTime(arriveAt)}`,
  noteSent: ({ text }) => withReason("Note from dispatch", text),
  noteAcknowledged: () => "Note acknowledged",
  codeLocked: () => "Code entry locked after five wrong codes",
  problem: ({ category, text }) =>
    withReason(`Problem reported (${labelOf(PROBLEM_LABELS, category)})`, text),
  handedBack: () => "Handed back",
  released: ({ reason }) => withReason("Taken back by dispatch", reason),
  cancelled: ({ reason }) => withReason("Cancelled by dispatch", reason),
  // The phone hands over to the dialler or composer, so nobody knows whether it connected.
  contact: ({ kind, to }) =>
    `Opened a ${kind} to the ${to === "destination" ? "garage or yard" : "customer"}`,
  phoneChanged: ({ from, to }) =>
    `Customer's number corrected${from && to ? ` from ${formatPhoneNumber(from)} to ${formatPhoneNumber(to)}` : ""}`,
  detailsChanged: ({ changes = [] }, actor) =>
    withReason(
      `Job details changed by ${actor === "customer" ? "the customer" : "dispatch"}`,
      changes.map(describeEdit).join("; "),
    ),
  pinMoved: (detail, actor) =>
    `${labelOf(MOVERS, actor)} moved the pickup${byOffset(detail)}${withAddresses(detail)}`,
  pinMoveRequested: (detail) => `The customer asked to move the pickup${byOffset(detail)}`,
  pinMoveDeclined: () => "Dispatch kept the pickup where it was",
  customerErased: () => "Customer's details erased",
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
