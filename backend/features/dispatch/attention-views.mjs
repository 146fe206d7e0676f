import { describeOffset } from "@recovery/common/rules/distance";
import { pickupOf, PROBLEM_LABELS } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { countOf } from "@recovery/common/rules/typed-text";

const PROFILE_FIELDS = { name: "name", truckPlate: "plate" };
const STALLS = { noStep: "has not set off", noPosition: "is sending no position" };

const jobName = ({ reference, make, model }) => `${reference}, ${make} ${model}`;

const untaken = ({ quotesWaiting }) =>
  quotesWaiting > 0
    ? `${countOf(quotesWaiting, "quote is", "quotes are")} waiting for you`
    : "nobody has taken it";

function whyHeld({ deliveryClaim, custodyOperatorId }) {
  if (deliveryClaim) return "reported delivered, so the offer is held";
  return custodyOperatorId
    ? "handed back with the vehicle on the truck"
    : "dropped off, and waiting for another truck";
}

const LABELS = {
  pendingOperator: ({ name }) => `${name} is waiting for approval`,
  profileChange: ({ name, field, fromValue, toValue }) =>
    `${name} changed their ${PROFILE_FIELDS[field] ?? field} from ${fromValue} to ${toValue}`,
  quote: (row) => `${jobName(row)}: ${row.operatorName} quoted ${formatPounds(row.pricePence)}`,
  stalled: (row) => `${jobName(row)}: ${row.operatorName} ${STALLS[row.stalled]}`,
  late: (row) => `${jobName(row)}: ${row.operatorName} is running late`,
  emptyPickup: (row) =>
    `${jobName(row)}: ${row.operatorName} has been sent to a pickup that the vehicle has left`,
  roughPickup: (row) => `${jobName(row)}: ${row.operatorName} is heading for a rough pickup`,
  liveLane: (row) => `${jobName(row)}: in a live lane, and ${untaken(row)}`,
  expired: (row) => `${jobName(row)}: ${untaken(row)}`,
  handedBack: (row) => `${jobName(row)}: ${whyHeld(row)}`,
  custody: (row) =>
    `${jobName(row)}: ${row.status === "cancelled" ? "cancelled, but " : ""}still on ${row.operatorName}'s truck`,
  loadingRefused: (row) => `${jobName(row)}: ${row.operatorName} tapped Loaded, which was refused`,
  report: (row) => `${jobName(row)}: ${row.operatorName} reported "${PROBLEM_LABELS[row.category]}"`,
  pinMove: (row) => `${jobName(row)}: the customer says they are ${describeOffset(pickupOf(row), row.asked)}`,
  failedText: (row) => row.label,
  textsFailing: (row) => row.label,
  retroactive: (row) => `${jobName(row)}: ${row.operatorName} marked it done after the fact`,
  deliveryRefused: (row) => `${jobName(row)}: ${row.operatorName} tapped Delivered, which was refused`,
};

function itemView(kind, row) {
  const { since, jobId, operatorId } = row;
  return { kind, id: row.id ?? jobId, label: LABELS[kind](row), since, jobId, operatorId };
}

/** `groups` maps each kind to `{ rows, count }`. */
export function attentionView(groups) {
  const entries = Object.entries(groups);
  return {
    items: entries
      .flatMap(([kind, { rows }]) => rows.map((row) => itemView(kind, row)))
      .sort((a, b) => Date.parse(a.since) - Date.parse(b.since)),
    counts: Object.fromEntries(entries.map(([kind, { count }]) => [kind, count])),
  };
}
