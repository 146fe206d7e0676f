import { QUOTE_LIFETIME } from "@recovery/common/rules/quotes";
import { SECOND } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { settleQuotes } from "../offers/quote-settlement.mjs";
import { lapsedQuotes } from "./quote-queries.mjs";

const LAPSED_PER_RUN = 50;

async function withdrawLapsedQuotes(context) {
  const times = { now: isoNow(context), sentBefore: isoNow(context, -QUOTE_LIFETIME) };
  for (const { id } of await lapsedQuotes(context.db, { ...times, limit: LAPSED_PER_RUN })) {
    await inTransaction(context, (trx, afterCommit) =>
      settleQuotes(context, { trx, afterCommit }, { id }, "withdrawn", "lapsed"),
    );
  }
}

export default {
  "lapse-quotes": { everyMillis: 2 * SECOND, run: withdrawLapsedQuotes },
};
