import { randomUUID } from "node:crypto";

import { canSendDocuments } from "@recovery/common/rules/accounts";

import { isoNow } from "../../clock.mjs";
import { conflict, invalid } from "../../errors.mjs";
import { ownsMedia } from "../media/media-queries.mjs";
import { updateOperator } from "../operators/operator-queries.mjs";
import { changeOwnAccount } from "./profile.mjs";
import { deleteDocuments, insertDocuments } from "./vetting-queries.mjs";

async function checkOwnership(trx, operatorId, mediaUrls) {
  const fields = {};
  for (const [kind, url] of Object.entries(mediaUrls)) {
    if (!(await ownsMedia(trx, operatorId, url))) fields[kind] = "That photo wasn't uploaded. Add it again.";
  }
  if (Object.keys(fields).length) throw invalid(fields);
}

/** `mediaUrls` maps each kind of document to its photo. */
export function submitDocuments(context, { operatorId, key, mediaUrls }) {
  return changeOwnAccount(context, { operatorId, key, action: "documents" }, async (operator, trx) => {
    if (!canSendDocuments(operator.status)) {
      throw conflict("conflict", "Your documents have been checked. Call support to change them.");
    }
    await checkOwnership(trx, operatorId, mediaUrls);
    const uploadedAt = isoNow(context);
    await deleteDocuments(trx, operatorId);
    await insertDocuments(
      trx,
      Object.entries(mediaUrls).map(([kind, mediaUrl]) => ({
        id: randomUUID(),
        operatorId,
        kind,
        mediaUrl,
        uploadedAt,
      })),
    );
    await updateOperator(trx, operatorId, {
      status: "pending",
      statusChangedAt: uploadedAt,
      rejectReason: null,
      documentsSubmitted: 1,
    });
  });
}
