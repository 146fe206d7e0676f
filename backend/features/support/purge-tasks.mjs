import { HOUR } from "@recovery/common/rules/time-spans";

import { purgeCallsAndTexts } from "./call-upkeep.mjs";

export default { everyMillis: HOUR, run: purgeCallsAndTexts };
