import { DAY, HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { deleteLapsedRateLimits } from "../../auth/rate-limit-queries.mjs";
import { deleteExpiredSessions } from "../../auth/session-queries.mjs";
import { closeStaleSockets } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { markJobEvidence, unusedMediaBefore, unusedMediaOfDeletedAccounts } from "../media/media-queries.mjs";
import { eraseMedia } from "../media/media.mjs";
import { withdrawRejectedDocuments } from "../operators/operator-queries.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { deleteDocuments } from "./vetting-queries.mjs";

// Time to appeal, and for a phone long out of signal to say which job an upload belongs to.
const UNWANTED_PHOTOS_KEPT = 30 * DAY;

/** Erases rejected operators' documents, photos that nothing uses, and lapsed sessions and limits. */
async function purgeAccountData(context) {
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

export default {
  "purge-account-data": { everyMillis: HOUR, run: purgeAccountData },
  // A sign-out closes its sockets at once. This is for one that another process failed to pass on.
  "check-operator-sockets": { everyMillis: MINUTE, run: (context) => closeStaleSockets(context, "operator") },
  // Staff sessions expire, and `staff remove` runs in a process of its own, so nothing announces either.
  "check-staff-sockets": { everyMillis: SECOND, run: (context) => closeStaleSockets(context, "staff") },
};
