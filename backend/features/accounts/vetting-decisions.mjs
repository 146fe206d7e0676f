import { DOCUMENT_KINDS } from "@recovery/common/rules/accounts";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { takeBackActiveJob } from "../jobs/hand-back.mjs";
import { settleQuotes } from "../offers/quote-settlement.mjs";
import { lockOperator, updateOperator } from "../operators/operator-queries.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { JUDGED_FIELDS, refuseIfChanged } from "./operator-versions.mjs";
import { clearProfileChanges } from "./vetting-queries.mjs";
import { readOperator } from "./vetting.mjs";

/** Runs `work(operator, transaction)` once for each key, unless a field that it `restsOn` differs from `version`. */
async function actOnOperator(context, { staff, operatorId, key, action, ...seen }, work) {
  await runOnce(
    context,
    { ownerId: staff.id, key, action: `${action} ${operatorId}` },
    async (transaction) => {
      const operator = await lockOperator(transaction.trx, operatorId);
      if (!operator) throw notFound();
      await refuseIfChanged(transaction.trx, operator, seen);
      await work(operator, transaction);
      transaction.afterCommit(() => announceOperator(context, operatorId));
    },
  );
  return readOperator(context, { operatorId });
}

function storedRetake(status, asked = []) {
  const kinds = DOCUMENT_KINDS.filter((kind) => asked.includes(kind));
  return kinds.length > 0 && ["rejected", "suspended"].includes(status) ? JSON.stringify(kinds) : null;
}

/** An operator who loses approval stays signed in, to read the reason and call support, but loses their work. */
export function setOperatorStatus(context, { status, reason, retake, ...write }) {
  const { operatorId, staff } = write;
  const approved = status === "approved";
  // Editing their own details must not let an operator hold off a suspension.
  const restsOn = status === "suspended" ? ["status", "rejectReason", "retake", "documents"] : JUDGED_FIELDS;
  return actOnOperator(context, { ...write, action: status, restsOn }, async (operator, transaction) => {
    if (approved && !operator.documentsSubmitted) {
      throw conflict("conflict", "This operator hasn't sent their four documents yet.");
    }
    await updateOperator(transaction.trx, operatorId, {
      status,
      statusChangedAt: status === operator.status ? operator.statusChangedAt : isoNow(context),
      rejectReason: approved ? null : (reason ?? null),
      retake: storedRetake(status, retake),
      documentsRenewedAt: null,
      online: approved ? operator.online : 0,
    });
    if (approved) return;
    await settleQuotes(context, transaction, { operatorId }, "declined");
    await takeBackActiveJob(context, transaction, { operatorId, reason, staff });
  });
}

export function markProfileChecked(context, write) {
  const review = { ...write, action: "review", restsOn: ["name", "truckPlate", "documents"] };
  return actOnOperator(context, review, async ({ id }, { trx }) => {
    await clearProfileChanges(trx, id);
    await updateOperator(trx, id, { documentsRenewedAt: null });
  });
}
