// Plain punctuation only: one character outside the SMS alphabet more than doubles a text's cost.
import { formatMiles } from "@recovery/common/rules/distance";
import { formatPounds } from "@recovery/common/rules/money";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { firstName } from "@recovery/common/rules/typed-text";

const driverOf = (operator) => (operator ? firstName(operator.name) : "Your driver");
const truckOf = (operator) => (operator ? ` in truck ${operator.truckPlate}` : "");

const CUSTOMER_SENTENCES = {
  booking: ({ job, trackingUrl }) =>
    `booked. Your handover code is ${job.handoverCode}. Give it to the driver only at delivery. ` +
    `Follow your truck: ${trackingUrl}`,
  accepted: ({ operator }) => `${driverOf(operator)}${truckOf(operator)} has taken your job.`,
  enRoute: ({ operator, trackingUrl }) =>
    `${driverOf(operator)} is on the way${truckOf(operator)}.${trackingUrl ? ` Follow: ${trackingUrl}` : ""}`,
  arrived: ({ operator }) => `${driverOf(operator)} has arrived${truckOf(operator)}.`,
  loaded: ({ job }) => `your ${job.make} ${job.model} is loaded and going to ${job.destTown}.`,
  delivered: ({ job }) => `your ${job.make} ${job.model} has been delivered.`,
  handedBack: () => "sorry, your driver can't finish this job. We are finding another truck.",
  cancelled: ({ supportPhone }) =>
    `your job has been cancelled. If you still need help, call ${formatPhoneNumber(supportPhone)}.`,
};

export function customerText(kind, facts) {
  return `Recovery ${facts.job.reference}: ${CUSTOMER_SENTENCES[kind](facts)}`;
}

/** No more than the offer's card shows. */
export function offerText(job, pickupMiles) {
  const pay = job.type === "quote" ? "quote wanted" : formatPounds(job.earningsPence);
  return (
    `New recovery job: ${job.make} ${job.model}, ${formatMiles(pickupMiles)} from home, ` +
    `to ${job.destTown}, ${pay}. Open the app to see it.`
  );
}

export function callbackText({ name, mobile, truckPlate }) {
  return `Call back waiting: ${name} (${truckPlate}) on ${formatPhoneNumber(mobile)}. Nobody has claimed it.`;
}
