import { formatMiles } from "@recovery/common/rules/distance";
import { formatPounds } from "@recovery/common/rules/money";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { smsName, toGsmText } from "@recovery/common/rules/sms-text";

const driverOf = (operator) => smsName(operator?.name) || "Your driver";
const truckOf = (operator) => (operator ? ` in truck ${operator.truckPlate}` : "");

const CUSTOMER_SENTENCES = {
  booking: ({ job, trackingUrl }) =>
    `booked. Handover code ${job.handoverCode}: give it to the driver only at delivery. Track: ${trackingUrl}`,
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
  return toGsmText(`Recovery ${facts.job.reference}: ${CUSTOMER_SENTENCES[kind](facts)}`);
}

/** No more than the offer's card shows. */
export function offerText(job, pickupMiles) {
  const pay = job.type === "quote" ? "quote wanted" : formatPounds(job.earningsPence);
  return toGsmText(
    `New recovery job: ${job.make} ${job.model}, ${formatMiles(pickupMiles)} from home, ` +
      `to ${job.destTown}, ${pay}. Open the app to see it.`,
  );
}

export function callbackText({ name, mobile, truckPlate }) {
  return toGsmText(`Unclaimed call back: ${name} (${truckPlate}) on ${formatPhoneNumber(mobile)}.`);
}
