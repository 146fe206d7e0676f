import { toMillis } from "./time-spans.js";
import { ukDateOf, ukPeriodStarts } from "./uk-time.js";

/**
 * An operator's totals at `now`, from those that the server gave on its UK `date` and the `unsent` earnings
 * that it has yet to hear of. A period that has begun since that date starts from nothing.
 */
export function earningsAt(now, totals, unsent) {
  const periods = Object.entries(ukPeriodStarts(now)).map(([period, start]) => {
    const field = `${period}Pence`;
    const known = totals.date < ukDateOf(start) ? 0 : totals[field];
    const within = unsent.filter(({ earnedAt }) => toMillis(earnedAt) >= start);
    return [field, within.reduce((sum, { amountPence }) => sum + amountPence, known)];
  });
  return Object.fromEntries(periods);
}
