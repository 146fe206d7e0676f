import { DAY, HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { CLOCK_SKEW, isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { deleteMessagesWithoutJob } from "../texts/text-queries.mjs";
import { callbackText } from "../texts/text-wording.mjs";
import {
  closeUnclaimedCalls,
  eraseCallPositions,
  findSupportCall,
  redateFutureCalls,
  releaseClaims,
  takeCallbacksToEscalate,
} from "./call-queries.mjs";
import { announceSupportCall } from "./support-calls.mjs";

const TEXT_ON_CALL_AFTER = 3 * MINUTE;
const FORGOTTEN_AFTER = HOUR;
const KEEP_POSITIONS = 30 * DAY;
const KEEP_STAFF_AND_OFFER_TEXTS = DAY;

const presentOf = (context) => ({ now: isoNow(context), latest: isoNow(context, CLOCK_SKEW) });

async function textOnCallMobile(context) {
  const toPhone = context.config.onCallMobile;
  if (!toPhone) return;
  await inTransaction(context, async (trx, afterCommit) => {
    const times = { receivedBefore: isoNow(context, -TEXT_ON_CALL_AFTER), ...presentOf(context) };
    for (const { id } of await takeCallbacksToEscalate(trx, times)) {
      const text = callbackText(await findSupportCall(trx, id));
      const draft = { queue: `callback-${id}`, kind: "callback", toPhone, text, lifetimeMillis: HOUR };
      const trueWhile = { table: "supportCalls", where: { id, status: "open" } };
      await addToOutbox(context, { trx, afterCommit }, { ...draft, trueWhile });
    }
  });
}

/**
 * A claim that is never closed goes back to everyone, since its owner may have gone home. The card of a
 * plain call is cleared. A request for a call back is only ever closed by a person.
 */
async function tidyForgottenCalls(context) {
  const before = isoNow(context, -FORGOTTEN_AFTER);
  const redated = await redateFutureCalls(context.db, presentOf(context));
  const released = await releaseClaims(context.db, before);
  const closed = await closeUnclaimedCalls(context.db, { receivedBefore: before, now: isoNow(context) });
  for (const { id } of [...redated, ...released, ...closed]) await announceSupportCall(context, id);
}

async function purgeCallsAndTexts(context) {
  await eraseCallPositions(context.db, isoNow(context, -KEEP_POSITIONS));
  await deleteMessagesWithoutJob(context.db, isoNow(context, -KEEP_STAFF_AND_OFFER_TEXTS));
}

async function watchCalls(context) {
  await textOnCallMobile(context);
  await tidyForgottenCalls(context);
}

export default {
  "watch-support-calls": { everyMillis: 5 * SECOND, run: watchCalls },
  "purge-calls-and-texts": { everyMillis: HOUR, run: purgeCallsAndTexts },
};
