import { DAY } from "@recovery/common/rules/time-spans";

import { deleteDocuments } from "../db/documents.mjs";
import { markJobEvidence, unusedMediaBefore, unusedMediaOfDeletedAccounts } from "../db/media.mjs";
import { withdrawRejectedDocuments } from "../db/operators.mjs";
import { deleteLapsedRateLimits } from "../db/rate-limits.mjs";
import { deleteExpiredSessions } from "../db/sessions.mjs";
import { inTransaction } from "../db/transaction.mjs";
import { isoNow } from "./clock.mjs";
import { eraseMedia } from "./media.mjs";
import { announceOperator } from "./operator-news.mjs";

// Time to appeal, and for a phone long out of signal to say which job an upload belongs to.
const UNWANTED_PHOTOS_KEPT = 30 * DAY;

/** Erases rejected operators' documents, photos that nothing uses, and lapsed sessions and limits. */
export async function purgeAccountData(context) {
  const { db } = context;
  await deleteExpiredSessions(db, isoNow(context));
  await deleteLapsedRateLimits(db, isoNow(context));

  const cutOff = isoNow(context, -UNWANTED_PHOTOS_KEPT);
  await inTransaction(context, async (trx, afterCommit) => {
    for (const operatorId of await withdrawRejectedDocuments(trx, cutOff)) {
      await deleteDocuments(trx, operatorId);
      afterCommit(() => announceOperator(context, operatorId));
    }
  });
  await markJobEvidence(db, cutOff);
  await eraseMedia(context, await unusedMediaBefore(db, cutOff));
  await eraseMedia(context, await unusedMediaOfDeletedAccounts(db));
}
