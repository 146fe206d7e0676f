import { formatMiles, milesBetween } from "@recovery/common/rules/distance";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { isRough } from "@recovery/common/rules/rough-places";

// Outside these, a full stop has usually been dropped or misplaced.
const LIKELY_PAY_PENCE = { min: 1000, max: 200000 };
const LIKELY_PAY_LINE_PENCE = 30000;
// Road miles are often typed to the nearest mile.
const ROUNDING_MILES = 0.5;

/** A sentence for a form's `doubts`, or nothing. `presentPence` is the pay that this would replace. */
export function doubtPay(pence, presentPence) {
  if (pence == null || pence === presentPence) return null;
  const pay = formatPounds(pence);
  if (pence < presentPence) return `That lowers the pay from ${formatPounds(presentPence)} to ${pay}.`;
  if (pence < LIKELY_PAY_PENCE.min) return `${pay} is very low pay for a job.`;
  return pence > LIKELY_PAY_PENCE.max ? `${pay} is very high pay for a job.` : null;
}

export function doubtPayLine(pence) {
  return Math.abs(pence) > LIKELY_PAY_LINE_PENCE ? `${formatPounds(pence)} is a lot for a pay line.` : null;
}

export function doubtRoadMiles(job) {
  if (job.tripMiles == null || isRough(job.pickupRadiusMetres) || isRough(job.destRadiusMetres)) return null;
  const straight = milesBetween(pickupOf(job), destinationOf(job));
  if (job.tripMiles + ROUNDING_MILES >= straight) return null;
  return `${formatMiles(job.tripMiles)} by road is less than the straight line, ${formatMiles(straight)}.`;
}
