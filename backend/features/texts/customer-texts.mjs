import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { DAY, HOUR, MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { currentSupportPhone } from "../rota/rota.mjs";
import { addToOutbox } from "./outbox.mjs";
import { markMessagesResent, withdrawMessagesToOtherNumbers } from "./text-queries.mjs";
import { LATE_AFTER } from "./text-sender.mjs";
import { customerText } from "./text-wording.mjs";

const BOOKING_LIFETIME = DAY;
const UPDATE_LIFETIME = HOUR;

/** A step tapped a while ago comes from a phone catching up, so its next step may be right behind it. */
function isCatchingUp(context, job, kind) {
  const tappedAt = kind !== "delivered" && job[STEP_TIME_FIELDS[kind]];
  return Boolean(tappedAt) && context.now() - toMillis(tappedAt) > MINUTE;
}

export async function addForCustomer(context, transaction, job, draft) {
  const message = { ...draft, queue: job.id, jobId: job.id, toPhone: job.customerPhone };
  await markMessagesResent(transaction.trx, message, isoNow(context));
  const lifetimeMillis = draft.kind === "booking" ? BOOKING_LIFETIME : UPDATE_LIFETIME;
  return addToOutbox(context, transaction, { ...message, lifetimeMillis });
}

/** `kind` is "booking", a step, "handedBack" or "cancelled". A corrected number gets "booking" again. */
export async function queueCustomerText(context, transaction, { job, kind, operator, trackingUrl }) {
  const { trx } = transaction;
  if (kind === "booking") await withdrawMessagesToOtherNumbers(trx, job.id, job.customerPhone);
  const supportPhone = kind === "cancelled" ? await currentSupportPhone({ ...context, db: trx }) : null;
  return addForCustomer(context, transaction, job, {
    kind,
    text: customerText(kind, { job, operator, trackingUrl, supportPhone }),
    overtakable: kind !== "booking",
    holdMillis: isCatchingUp(context, job, kind) ? LATE_AFTER : 0,
  });
}
