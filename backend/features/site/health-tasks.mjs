import { SECOND } from "@recovery/common/rules/time-spans";

import { checkParts } from "./health.mjs";

export default { "check-health": { everyMillis: 10 * SECOND, run: checkParts } };
