import { HOUR } from "@recovery/common/rules/time-spans";

import { purgeAccountData } from "./purge.mjs";

export default { everyMillis: HOUR, run: purgeAccountData };
