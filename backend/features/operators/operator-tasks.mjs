import { MINUTE } from "@recovery/common/rules/time-spans";

import { takeSilentOperatorsOffline } from "../offers/quiet-operators.mjs";

export default { everyMillis: MINUTE, run: takeSilentOperatorsOffline };
