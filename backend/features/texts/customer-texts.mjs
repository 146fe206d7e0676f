import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { DAY, HOUR, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { addToOutbox } from "./outbox.mjs";
import { noteWhatWasTold, wordsForCustomer } from "./present-words.mjs";
import { markMessagesResent, prolongHeldMessages, withdrawMessagesToOtherNumbers } from "./text-queries.mjs";

const BOOKING_LIFETIME = DAY;
const UPDATE_LIFETIME = HOUR;
const STEPS_A_PHONE_QUEUES = ["enRoute", "arrived", "loaded"];
const QUEUED_IF_OLDER = 3 * SECOND;
const WAIT_FOR_NEXT_STEP = 8 * SECOND;

/** A tap from a while ago comes from a phone catching up, so its next step may be right behind it. */
function isCatchingUp(context, job, tappedAt) {
  // A tap from before the job was given is dated at its acceptance.
  return tappedAt === job.acceptedAt || context.now() - toMillis(tappedAt) > QUEUED_IF_OLDER;
}

/** Photos are queued between the steps, and on a weak signal take longer than one wait to arrive. */
export async function keepWaitingForNextStep({ context, trx, job, now }, tappedAt) {
  if (!isCatchingUp(context, job, tappedAt)) return;
  await prolongHeldMessages(trx, job.id, { now, until: isoNow(context, WAIT_FOR_NEXT_STEP) });
}

/** Answers the new text, or null when one of this kind would be untrue. The caller holds the job's lock. */
export async function addForCustomer(context, transaction, { job, kind, holdMillis }) {
  const { trx } = transaction;
  const words = await wordsForCustomer(context, trx, { job, kind });
  if (!words) return null;
  await noteWhatWasTold(trx, words);
  const message = { kind, text: words.text, queue: job.id, jobId: job.id, toPhone: job.customerPhone };
  await markMessagesResent(trx, message, isoNow(context));
  return addToOutbox(context, transaction, {
    ...message,
    holdMillis,
    overtakable: kind !== "booking",
    lifetimeMillis: kind === "booking" ? BOOKING_LIFETIME : UPDATE_LIFETIME,
  });
}

/**
 * `kind` is "booking", "late" or the status that the job has just taken. A corrected number gets "booking"
 * again, and whoever has the old number and its link hears nothing more.
 */
export async function queueCustomerText(context, transaction, { job, kind }) {
  if (kind === "booking" && job.version > 0) {
    await withdrawMessagesToOtherNumbers(transaction.trx, job.id, job.customerPhone);
    transaction.afterCommit(() => context.live.closeCustomer(job.id));
  }
  const waits =
    STEPS_A_PHONE_QUEUES.includes(kind) && isCatchingUp(context, job, job[STEP_TIME_FIELDS[kind]]);
  const holdMillis = waits ? WAIT_FOR_NEXT_STEP : 0;
  return addForCustomer(context, transaction, { job, kind, holdMillis });
}
