// With no push vendor, an operator whose app has been closed or has lost signal hears of a job by text.
import { milesBetween } from "@recovery/common/rules/distance";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { homeOf } from "../operators/operators.mjs";
import { QUIET_AFTER } from "../operators/presence.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { offerText } from "../texts/text-wording.mjs";
import { claimOfferTexts, operatorsDueOfferText } from "./offer-queries.mjs";
import { approximatePickupOf } from "./offer-views.mjs";

const TEXT_AT_MOST_EVERY = 5 * MINUTE;
const TEXTS_PER_JOB = 10;

/** `operators` are those to whom the job is offered, each with `id`, `homeLat` and `homeLng`. */
export async function textQuietOperators(context, { job, operators }) {
  if (!context.config.smsGatewayUrl || operators.length === 0) return;
  const times = {
    now: isoNow(context),
    quietSince: isoNow(context, -QUIET_AFTER),
    textedBefore: isoNow(context, -TEXT_AT_MOST_EVERY),
  };
  const dueIds = new Set((await operatorsDueOfferText(context.db, times)).map(({ id }) => id));
  const pin = approximatePickupOf(job);
  const milesById = new Map(
    operators
      .filter(({ id }) => dueIds.has(id))
      .map((operator) => [operator.id, milesBetween(homeOf(operator), pin)])
      .sort(([, nearer], [, further]) => nearer - further)
      .slice(0, TEXTS_PER_JOB),
  );
  if (milesById.size === 0) return;

  await inTransaction(context, async (trx, afterCommit) => {
    for (const { id, mobile } of await claimOfferTexts(trx, [...milesById.keys()], times)) {
      const draft = {
        queue: `operator-${id}`,
        kind: "offer",
        toPhone: mobile,
        text: offerText(job, milesById.get(id)),
        lifetimeMillis: Math.min(TEXT_AT_MOST_EVERY, toMillis(job.offerExpiresAt) - context.now()),
      };
      await addToOutbox(context, { trx, afterCommit }, draft);
    }
  });
}
