import { endSessions } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { conflict, invalid } from "../../errors.mjs";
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
import { withPassword } from "./sign-in.mjs";
import { clearProfileChanges, deleteDocuments } from "./vetting-queries.mjs";

/** The row stays, for the job and pay records that point to it, but says nothing of the person. */
function erasedFields(id, deletedAt) {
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
    rejectReason: null,
    documentsSubmitted: 0,
    online: 0,
    deletedAt,
  };
}

export function deleteAccount(context, { email, password, address }) {
  const refusal = invalid({ password: "That isn't your password." });
  return withPassword(context, { email, password, address, refusal }, async ({ id, authId }, transaction) => {
    const { trx, afterCommit } = transaction;
    if (await findActiveJob(trx, id)) throw conflict("busy", "Finish or hand back your job first.");
    if ((await vehiclesHeldBy(trx, id)).length > 0)
      throw conflict("busy", "A customer's vehicle is still on your truck. Drop it off first.");

    await settleQuotes(context, transaction, { operatorId: id }, "withdrawn");
    await updateOperator(trx, id, erasedFields(id, isoNow(context)));
    await deleteCredentials(trx, authId);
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
