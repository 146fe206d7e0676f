import { formatEta } from "@recovery/common/rules/eta";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { canCustomerMovePickup } from "@recovery/common/rules/positions";
import { isRough } from "@recovery/common/rules/rough-places";
import { fitsOneSms, shortened, smsName, toGsmText } from "@recovery/common/rules/sms-text";

const LONGEST_VEHICLE = 30;
const LONGEST_PLACE = 60;
const LONGEST_DROP_OFF = 120;
const LIVE_LANE_ADVICE = "Stuck in a live lane? Belts and hazards on, call 999. ";

const driverOf = (operator) => smsName(operator.name) || "Your driver";
const vehicleOf = (job) => `your ${shortened(`${job.make} ${job.model}`, LONGEST_VEHICLE) || "vehicle"}`;
const due = (eta) => (eta ? `, due ${formatEta(eta)}` : "");

function deliveryPlace({ destAddress, destAddressStale, destTown }) {
  if (destAddressStale) return destTown;
  const address = shortened(destAddress, LONGEST_PLACE);
  const hasTown = address.toLowerCase().includes(toGsmText(destTown).toLowerCase());
  return hasTown ? address : [address, destTown].filter(Boolean).join(", ");
}

function bookingSentences({ job, trackingUrl, phone }) {
  const isWaiting = canCustomerMovePickup(job.status);
  const booked = `help is booked for ${vehicleOf(job)}. ${isWaiting && job.liveLane ? LIVE_LANE_ADVICE : ""}`;
  const code = `Handover code ${job.handoverCode}: give it only at delivery.`;
  if (isWaiting && isRough(job.pickupRadiusMetres)) {
    return `${booked}Share your position so we can find you: ${trackingUrl} ${code} Help: ${phone}.`;
  }
  return `${booked}${code} Help: ${phone}, ref ${job.reference}. Track: ${trackingUrl}`;
}

const CUSTOMER_SENTENCES = {
  booking: bookingSentences,
  accepted: ({ job, operator }) =>
    `${driverOf(operator)} in truck ${operator.truckPlate} will come for ${vehicleOf(job)}.`,
  enRoute: ({ operator, eta, trackingUrl }) =>
    `${driverOf(operator)} is on the way in truck ${operator.truckPlate}${due(eta)}. Follow: ${trackingUrl}`,
  late: ({ job, eta, phone }) =>
    `sorry, ${job.status === "loaded" ? "" : "the truck for "}${vehicleOf(job)} is running late, ` +
    `now due ${formatEta(eta)}. Help: ${phone}.`,
  arrived: ({ job, operator }) =>
    `${driverOf(operator)} has arrived in truck ${operator.truckPlate} for ${vehicleOf(job)}.`,
  loaded: ({ job, eta }) => `${vehicleOf(job)} is loaded and going to ${job.destTown}${due(eta)}.`,
  delivered: ({ job }) =>
    job.fixedAtRoadside
      ? `${vehicleOf(job)} has been fixed at the roadside. Safe journey.`
      : `${vehicleOf(job)} has been delivered to ${deliveryPlace(job)}.`,
  handedBack: ({ phone }) =>
    `sorry, your driver can't finish this job. We are finding another truck. Help: ${phone}.`,
  cancelled: ({ job, phone }) =>
    `the recovery of ${vehicleOf(job)} has been cancelled. ` +
    (job.dropOff ? `It is being left at: ${shortened(job.dropOff, LONGEST_DROP_OFF)}. ` : "") +
    `If you need help, call ${phone}.`,
};

export function fromFirm({ firmName }, sentences) {
  return toGsmText(`${firmName}: ${sentences}`);
}

/** `facts` are `job`, `operator`, `eta`, `trackingUrl` and `supportPhone`. */
export function customerText(config, kind, facts) {
  const { job, supportPhone } = facts;
  const text = fromFirm(
    config,
    CUSTOMER_SENTENCES[kind]({ ...facts, phone: formatPhoneNumber(supportPhone) }),
  );
  const withReference = `${text} Ref ${job.reference}.`;
  return text.endsWith(".") && fitsOneSms(withReference) ? withReference : text;
}

export function callbackText({ name, mobile, truckPlate }) {
  return toGsmText(`Unclaimed call back: ${name} (${truckPlate}) on ${formatPhoneNumber(mobile)}.`);
}
