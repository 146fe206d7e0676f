import { MINUTE } from "@recovery/common/rules/time-spans";

import { closeLapsedLinks } from "./tracking.mjs";

// It looks back over several runs, so that a late or failed one misses no link.
export default { everyMillis: MINUTE, run: (context) => closeLapsedLinks(context, 5 * MINUTE) };
