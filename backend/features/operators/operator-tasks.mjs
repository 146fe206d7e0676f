import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { eraseAreas, setSilentOperatorsOffline } from "./operator-queries.mjs";
import { announceOperator, POSITION_STANDS_FOR } from "./operators.mjs";

const OFFLINE_AFTER = 12 * HOUR;

async function takeSilentOperatorsOffline(context) {
  for (const { id } of await setSilentOperatorsOffline(context.db, isoNow(context, -OFFLINE_AFTER))) {
    announceOperator(context, id);
  }
}

function eraseOldAreas(context) {
  return eraseAreas(context.db, isoNow(context, -POSITION_STANDS_FOR));
}

export default {
  "erase-old-areas": { everyMillis: MINUTE, run: eraseOldAreas },
  "silent-operators": { everyMillis: MINUTE, run: takeSilentOperatorsOffline },
};
