import { sql } from "kysely";

import { deleteLocationOf } from "../jobs/position-queries.mjs";
import { deleteUnfinishedUploads } from "../media/upload-part-queries.mjs";

/** An operator's number, positions and half-sent photos, which would otherwise wait for a purge. */
export async function eraseOperatorTraces(trx, operatorId) {
  const callbackQueues = trx
    .selectFrom("supportCalls")
    .select(sql`'callback-' || id`.as("lane"))
    .where("operatorId", "=", operatorId);
  await trx.deleteFrom("messages").where("lane", "in", callbackQueues).execute();
  await trx
    .deleteFrom("messages")
    // These few have an index, so every customer's texts are not read too.
    .where("jobId", "is", null)
    .where("lane", "like", `operator-${operatorId}%`)
    .execute();
  const noteTexts = trx.selectFrom("dispatchNotes").select("messageId").where("operatorId", "=", operatorId);
  await trx.deleteFrom("messages").where("id", "in", noteTexts).execute();
  await trx
    .updateTable("supportCalls")
    .set({ lat: null, lng: null })
    .where("operatorId", "=", operatorId)
    .execute();
  await deleteLocationOf(trx, operatorId);
  await deleteUnfinishedUploads(trx, operatorId);
}
