import { stepText } from "@recovery/common/rules/operator-texts";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { useSingleTap } from "@/hooks/use-single-tap";
import { callCustomer, callDestination, textCustomer } from "@/state/job/job-contacts";

function describeLine({ customerPhone, customerPhoneTextable }) {
  const { display, international } = describePhoneNumber(customerPhone);
  if (customerPhoneTextable) return international ? `International number: ${display}` : null;
  return `${international ? "International landline" : "Landline"}, so no texts: ${display}`;
}

/** Who can be reached about a job, and how. `callGarage` is null until there is a garage to call. */
export function useContacts(job) {
  const call = useSingleTap(() => callCustomer(job));
  const text = useSingleTap(() => textCustomer(job, stepText));
  const callGarage = useSingleTap(() => callDestination(job));
  const lineNote = describeLine(job);
  return {
    call,
    text,
    callGarage: job.status === "loaded" && job.destPhone ? callGarage : null,
    lineNote,
    whyNoText: job.customerPhoneTextable ? null : lineNote,
  };
}
