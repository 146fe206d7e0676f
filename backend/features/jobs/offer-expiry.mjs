import { setImmediate as nextTurn } from "node:timers/promises";

import { lapsedOffers } from "../offers/offer-queries.mjs";
import { isoNow } from "../../clock.mjs";
import { BY_SYSTEM, changeJobAlone } from "./job-change.mjs";
import { isOnOffer } from "../offers/offer-rules.mjs";

const EXPIRED_PER_RUN = 200;

function expire(change) {
  // It may have been accepted, offered again or expired by another process since it was found.
  if (change.job.status !== "open" || isOnOffer(change.job, change.now)) return;
  change.set({ status: "expired" });
  change.record("expired", {}, { at: change.job.offerExpiresAt });
}

export async function expireOffers(context) {
  const now = isoNow(context);
  for (const { id } of await lapsedOffers(context.db, { now, limit: EXPIRED_PER_RUN })) {
    await changeJobAlone(context, { jobId: id, actor: BY_SYSTEM }, expire);
    // SQLite answers without ever yielding, so a long run would hold up every request.
    await nextTurn();
  }
}
