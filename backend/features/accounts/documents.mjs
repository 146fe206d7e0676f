import { randomUUID } from "node:crypto";

import { documentsToSend } from "@recovery/common/rules/accounts";

import { isoNow } from "../../clock.mjs";
import { conflict, invalid } from "../../errors.mjs";
import { ownsMedia } from "../media/media-queries.mjs";
import { updateOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { changeOwnAccount } from "./profile.mjs";
import { deleteDocuments, insertDocuments } from "./vetting-queries.mjs";

async function checkPhotos(trx, { operatorId, wanted, mediaUrls }) {
  const fields = {};
  for (const kind of wanted) {
    if (!mediaUrls[kind]) fields[kind] = "This photo is needed too.";
  }
  for (const [kind, url] of Object.entries(mediaUrls)) {
    if (!(await ownsMedia(trx, operatorId, url))) fields[kind] = "That photo wasn't uploaded. Add it again.";
  }
  if (Object.keys(fields).length) throw invalid(fields);
}

/** `mediaUrls` maps each kind of document to its photo. Those that dispatch has not asked for again are kept. */
export function submitDocuments(context, { operatorId, key, mediaUrls }) {
  return changeOwnAccount(context, { operatorId, key, action: "documents" }, async (operator, trx) => {
    const wanted = documentsToSend(operatorView(operator));
    if (wanted.length === 0) {
      throw conflict("conflict", "Your documents have been checked. Call support to change them.");
    }
    await checkPhotos(trx, { operatorId, wanted, mediaUrls });
    const uploadedAt = isoNow(context);
    await deleteDocuments(trx, operatorId, Object.keys(mediaUrls));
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
    // New documents don't lift a suspension.
    const waiting =
      operator.status === "suspended"
        ? { documentsRenewedAt: uploadedAt }
        : { status: "pending", statusChangedAt: uploadedAt, rejectReason: null };
    await updateOperator(trx, operatorId, { ...waiting, retake: null, documentsSubmitted: 1 });
  });
}
