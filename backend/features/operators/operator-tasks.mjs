import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { setSilentOperatorsOffline } from "./operator-queries.mjs";
import { announceOperator } from "./operators.mjs";

const OFFLINE_AFTER = 12 * HOUR;

async function takeSilentOperatorsOffline(context) {
  for (const { id } of await setSilentOperatorsOffline(context.db, isoNow(context, -OFFLINE_AFTER))) {
    announceOperator(context, id);
  }
}

export default {
  "silent-operators": { everyMillis: MINUTE, run: takeSilentOperatorsOffline },
};
