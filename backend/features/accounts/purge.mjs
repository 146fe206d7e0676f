import { DAY } from "@recovery/common/rules/time-spans";

import { deleteDocuments } from "./documents.mjs";
import { markJobEvidence, unusedMediaBefore, unusedMediaOfDeletedAccounts } from "../media/media-queries.mjs";
import { withdrawRejectedDocuments } from "../operators/operator-queries.mjs";
import { deleteLapsedRateLimits } from "../../auth/rate-limit-queries.mjs";
import { deleteExpiredSessions } from "../../auth/session-queries.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { isoNow } from "../../clock.mjs";
import { eraseMedia } from "../media/media.mjs";
import { announceOperator } from "../operators/operator-news.mjs";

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
