import { SECOND } from "@recovery/common/rules/time-spans";

/** Between processes. A time further ahead than this was stored before the clock stepped back. */
export const CLOCK_SKEW = 5 * SECOND;

/** The service's time, moved by `offsetMillis`, as it is stored. */
export function isoNow(context, offsetMillis = 0) {
  return new Date(context.now() + offsetMillis).toISOString();
}
