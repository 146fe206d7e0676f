import { setImmediate as nextTurn } from "node:timers/promises";

import { DAY, MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { deleteKeysBefore } from "../../db/idempotency-keys.mjs";
import { lapsedOffers } from "../offers/offer-queries.mjs";
import { isOnOffer } from "../offers/offer-rules.mjs";
import { BY_SYSTEM, changeJobAlone } from "./job-change.mjs";
import {
  deleteLocationsBefore,
  deleteLocationsOfDeletedOperators,
  eraseLastPositionsBefore,
} from "./position-queries.mjs";

const EXPIRED_PER_RUN = 200;
const POSITIONS_KEPT = DAY;
// Far longer than a phone would hold a write whose reply it never saw.
const KEYS_KEPT = 30 * DAY;

function expire(change) {
  // It may have been accepted, offered again or expired by another process since it was found.
  if (change.job.status !== "open" || isOnOffer(change.job, change.now)) return;
  change.set({ status: "expired" });
  change.record("expired", {}, { at: change.job.offerExpiresAt });
}

async function expireOffers(context) {
  const now = isoNow(context);
  for (const { id } of await lapsedOffers(context.db, { now, limit: EXPIRED_PER_RUN })) {
    await changeJobAlone(context, { jobId: id, actor: BY_SYSTEM }, expire).catch((err) =>
      context.log.error({ err }, "Couldn't expire an offer"),
    );
    // SQLite answers without ever yielding, so a long run would hold up every request.
    await nextTurn();
  }
}

async function purgeJobLeftovers(context) {
  await deleteLocationsBefore(context.db, isoNow(context, -POSITIONS_KEPT));
  await deleteLocationsOfDeletedOperators(context.db);
  await eraseLastPositionsBefore(context.db, isoNow(context, -POSITIONS_KEPT));
  await deleteKeysBefore(context.db, isoNow(context, -KEYS_KEPT));
}

export default {
  "expire-offers": { everyMillis: 500, run: expireOffers },
  // Often, so that each run has little to delete and holds up no other write.
  "purge-job-leftovers": { everyMillis: 10 * MINUTE, run: purgeJobLeftovers },
};
