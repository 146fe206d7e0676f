import { MINUTE } from "@recovery/common/rules/time-spans";

import { purgeJobLeftovers } from "./job-purge.mjs";

// Often, so that each run has little to delete and holds up no other write.
export default { everyMillis: 10 * MINUTE, run: purgeJobLeftovers };
