import { hasReceipt, keepReceipt, receiptFor } from "../../auth/receipts.mjs";
import { digest } from "../../auth/secrets.mjs";
import { deleteKnownDevices } from "../../auth/session-queries.mjs";
import { endSessions } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { conflict } from "../../errors.mjs";
import { findActiveJob, vehiclesHeldBy } from "../jobs/job-queries.mjs";
import { NO_LAST_POSITION } from "../jobs/position-queries.mjs";
import { unusedMediaOf } from "../media/media-queries.mjs";
import { eraseMedia } from "../media/media.mjs";
import { settleQuotes } from "../offers/quote-settlement.mjs";
import { NO_AREA, updateOperator } from "../operators/operator-queries.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { closeCallsOf } from "../support/support-calls.mjs";
import { deleteCredentials } from "./credential-queries.mjs";
import { eraseOperatorTraces } from "./erasure-queries.mjs";
import { withPassword, wrongPassword } from "./sign-in.mjs";
import { clearProfileChanges, deleteDocuments } from "./vetting-queries.mjs";

/** The row stays, for the job and pay records that point to it, but says nothing of the person. */
function erasedFields({ id, status }, deletedAt) {
  return {
    authId: null,
    name: "Deleted operator",
    email: `${id}@deleted.invalid`,
    mobile: "",
    truckPlate: "",
    homePostcode: "",
    homeTown: null,
    homeLat: 0,
    homeLng: 0,
    ...NO_LAST_POSITION,
    ...NO_AREA,
    pushToken: null,
    status: "suspended",
    deletedWhileSuspended: Number(status === "suspended"),
    rejectReason: null,
    retake: null,
    documentsRenewedAt: null,
    documentsSubmitted: 0,
    online: 0,
    deletedAt,
  };
}

const deletionReceipt = (key, tokenHash) => receiptFor("delete account", key, tokenHash);

/** Whether this token, which is now dead, deleted its account under this key. */
export function wasDeletedBy(context, { token = "", key }) {
  return hasReceipt(context, deletionReceipt(key, digest(token)));
}

export function deleteAccount(context, { email, password, tokenHash, key }) {
  const attempt = { email, password, tokenHash, refusal: wrongPassword() };
  return withPassword(context, attempt, async (operator, transaction) => {
    const { id, authId } = operator;
    const { trx, afterCommit } = transaction;
    if (await findActiveJob(trx, id)) throw conflict("busy", "Finish or hand back your job first.");
    if ((await vehiclesHeldBy(trx, id)).length > 0)
      throw conflict("busy", "A customer's vehicle is still on your truck. Drop it off first.");

    await settleQuotes(context, transaction, { operatorId: id }, "withdrawn");
    await updateOperator(trx, id, erasedFields(operator, isoNow(context)));
    await deleteCredentials(trx, authId);
    await deleteKnownDevices(trx, id);
    await keepReceipt(context, trx, deletionReceipt(key, tokenHash));
    await deleteDocuments(trx, id);
    await clearProfileChanges(trx, id);
    await eraseOperatorTraces(trx, id);
    await closeCallsOf(context, transaction, id);
    await endSessions(context, transaction, { operatorId: id });
    afterCommit(() => announceOperator(context, id));
    // If the photo store is down, the purge finishes this.
    afterCommit(async () => eraseMedia(context, await unusedMediaOf(context.db, id)));
  });
}
