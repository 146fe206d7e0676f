import { HOUR } from "@recovery/common/rules/time-spans";

import { purgeCallsAndTexts } from "../services/support-upkeep.mjs";

export default { everyMillis: HOUR, run: purgeCallsAndTexts };
