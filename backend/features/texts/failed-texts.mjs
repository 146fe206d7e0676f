// What the desk sees of texts that have not gone, and what it can do about them.
import { isTextTrue } from "@recovery/common/rules/customer-status";
import { LIVE } from "@recovery/common/rules/live-events";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { DAY, HOUR } from "@recovery/common/rules/time-spans";
import { TEXT_KIND_LABELS } from "@recovery/common/rules/timeline";
import { countOf, labelOf } from "@recovery/common/rules/typed-text";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { lockJob } from "../../db/job-rows.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { addForCustomer } from "./customer-texts.mjs";
import {
  failedTexts,
  findMessage,
  hasSentSince,
  markMessageDismissed,
  summariseUntaken,
} from "./text-queries.mjs";

// Otherwise a dead number would stand for ever, and each look would read every text that has ever failed.
const FAILED_TEXT_STANDS_FOR = 7 * DAY;
const ATTEMPTS_BEFORE_LISTED = 6;
const ATTEMPTS_BEFORE_FAILING = 3;

function labelFor({ onCallMobile }, { reference, kind, toPhone, text }) {
  const name = `"${labelOf(TEXT_KIND_LABELS, kind)}" text`;
  if (reference) return `${reference}: the ${name} has not gone`;
  if (toPhone === onCallMobile) return `The on-call mobile has not had this text: ${text}`;
  return `The ${name} to ${formatPhoneNumber(toPhone)} has not gone`;
}

/** Each text that someone still needs. Offers go to many operators, so nobody need chase one of those. */
export async function failedTextRows(context) {
  const lastTriedAfter = isoNow(context, -FAILED_TEXT_STANDS_FOR);
  const texts = await failedTexts(context.db, { lastTriedAfter, attempts: ATTEMPTS_BEFORE_LISTED });
  return texts
    .filter(({ kind, jobStatus }) => (jobStatus ? isTextTrue(kind, { status: jobStatus }) : kind !== "offer"))
    .map((text) => ({
      id: text.id,
      jobId: text.jobId ?? undefined,
      since: text.createdAt,
      label: labelFor(context.config, text),
    }));
}

/** One row when texts of any kind have kept failing within the hour and none has gone since; otherwise none. */
export async function textsFailingRows(context) {
  const { db } = context;
  const lastTriedAfter = isoNow(context, -HOUR);
  const untaken = await summariseUntaken(db, { lastTriedAfter, attempts: ATTEMPTS_BEFORE_FAILING });
  const { since, lastTriedAt } = untaken;
  if (!lastTriedAt || (await hasSentSince(db, { dueAfter: lastTriedAfter, sentAfter: lastTriedAt })))
    return [];
  const label = `Texts are failing: the gateway has not taken ${countOf(Number(untaken.count), "text")}`;
  return [{ id: "gateway", since, label }];
}

/** A new text of the same kind, in words that are true now, to the job's present number. */
export async function resendText(context, { staff, key, id }) {
  const request = { ownerId: staff.id, key, action: `resend ${id}` };
  const newId = await runOnce(context, request, async ({ trx, afterCommit }) => {
    const { jobId, kind } = (await findMessage(trx, id)) ?? {};
    if (!jobId) throw notFound();
    const job = await lockJob(trx, jobId);
    const message = await addForCustomer(context, { trx, afterCommit }, { job, kind });
    if (!message) throw conflict("conflict", "The job has moved on, so that text is no longer true.");
    afterCommit(() => context.live.toStaff(LIVE.jobChanged, { id: jobId, version: job.version }));
    return message.id;
  });
  return findMessage(context.db, newId);
}

/** Takes a text off Needs attention. One that is still waiting goes on being tried. */
export async function dismissText(context, id) {
  const message = await markMessageDismissed(context.db, id, isoNow(context));
  if (!message) throw notFound();
  if (message.jobId) context.live.toStaff(LIVE.jobChanged, { id: message.jobId });
  return message;
}
