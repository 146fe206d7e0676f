import { MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { deleteLapsedLinks } from "./locate-queries.mjs";

export default {
  "purge-locate-links": {
    everyMillis: 10 * MINUTE,
    run: (context) => inTransaction(context, (trx) => deleteLapsedLinks(trx, isoNow(context))),
  },
};
