// Empties the outbox. Each queue runs apart from the others, so one hung post holds up only its own job.
import { setTimeout as delay } from "node:timers/promises";

import { LIVE } from "@recovery/common/rules/live-events";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { CLOCK_SKEW, isoNow } from "../../clock.mjs";
import { noteWhatWasTold, presentWords } from "./present-words.mjs";
import { postText } from "./sms-gateway.mjs";
import {
  changeWaitingMessage,
  dueQueues,
  leaseMessage,
  markMessageSent,
  waitingMessages,
} from "./text-queries.mjs";

// The first wait is short, so that even after a hang the first retry comes within 10 s.
const FIRST_TIMEOUT = 6 * SECOND;
const LATER_TIMEOUT = 15 * SECOND;
const LEASE_MARGIN = 5 * SECOND;
const LONGEST_BACK_OFF = 30 * SECOND;
const STOP_GRACE = 2 * SECOND;
const FEWEST_ATTEMPTS = 6;
const QUEUES_AT_ONCE = 200;
const PROMPT_WITHIN = 2 * SECOND;

const senders = new WeakMap();

function senderOf(context) {
  if (!senders.has(context)) senders.set(context, { queues: new Map(), posts: new Set(), stopped: false });
  return senders.get(context);
}

async function post(context, message, timeoutMillis) {
  const { posts } = senderOf(context);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMillis);
  posts.add(controller);
  const { id, toPhone: to, text } = message;
  const failure = await postText(context.config, { id, to, text }, controller.signal);
  posts.delete(controller);
  clearTimeout(timer);
  return failure;
}

/** Resolves to whether the text is settled, so that the next may go. */
async function attempt(context, head, words) {
  const { db } = context;
  const timeout = head.attempts === 0 ? FIRST_TIMEOUT : LATER_TIMEOUT;
  const lease = { waitingSince: isoNow(context), leasedUntil: isoNow(context, timeout + LEASE_MARGIN) };
  const message = await leaseMessage(db, head, { ...lease, text: words.text });
  if (!message) return false;
  if (words.text !== head.text) await noteWhatWasTold(db, words);

  const failure = await post(context, message, timeout);
  if (!failure) {
    await markMessageSent(db, message.id, isoNow(context));
    return true;
  }
  const { id: messageId, attempts } = message;
  context.log.warn({ messageId, attempts, failure: failure.cause }, "A text was not taken");
  const backOff = Math.min(LONGEST_BACK_OFF, SECOND * 2 ** (attempts - 1));
  const retry = { waitingSince: isoNow(context), dueAt: isoNow(context, backOff) };
  await changeWaitingMessage(db, message, failure.isFinal ? { status: "failed", reason: "refused" } : retry);
  return failure.isFinal;
}

/** A wait that began in the future was timed by a clock that has since been put back, so it is over. */
function isDue({ leasedUntil, dueAt, waitingSince }, now) {
  return toMillis(leasedUntil ?? dueAt) <= now || toMillis(waitingSince) > now + CLOCK_SKEW;
}

/** Steps taken moments apart are each texted, as long as nothing has held their texts up. */
function isPrompt({ jobId, attempts, createdAt, dueAt }, now) {
  const isJustWritten = [createdAt, dueAt].every((time) => Math.abs(now - toMillis(time)) < PROMPT_WITHIN);
  return Boolean(jobId) && attempts === 0 && isJustWritten;
}

/** A customer's text is given several tries, so that a clock which jumps forward doesn't lose it. */
function isOutOfTime({ jobId, attempts, giveUpAt }, now) {
  return toMillis(giveUpAt) <= now && (!jobId || attempts >= FEWEST_ATTEMPTS);
}

/** Deals with the front of a queue. Resolves to the text that it settled, or null when the queue must wait. */
async function advance(context, queue, { wasHeldUp }) {
  const [head, ...later] = await waitingMessages(context.db, queue);
  const now = context.now();
  if (!head || (head.leasedUntil && !isDue(head, now))) return null;
  const settle = (status, reason) =>
    changeWaitingMessage(context.db, head, { status, reason }).then(() => head);

  if (!context.config.smsGatewayUrl) return settle("notSent", "noGateway");
  const words = !wasHeldUp && isPrompt(head, now) ? head : await presentWords(context, head, later);
  if (!words) return settle("notSent", "overtaken");
  if (!isDue(head, now)) return null;
  if (isOutOfTime(head, now)) return settle("failed", "gaveUp");
  return (await attempt(context, head, words)) ? head : null;
}

async function drain(context, queue) {
  let wasHeldUp = false;
  while (!senderOf(context).stopped) {
    const settled = await advance(context, queue, { wasHeldUp });
    if (!settled) return;
    wasHeldUp ||= !isPrompt(settled, context.now());
    if (settled.jobId) context.live.toStaff(LIVE.jobChanged, { id: settled.jobId });
  }
}

/** Starts on a queue and returns at once. */
export function startSending(context, queue) {
  const { queues, stopped } = senderOf(context);
  if (stopped || queues.has(queue) || queues.size >= QUEUES_AT_ONCE) return;
  const sending = drain(context, queue)
    .catch((error) => context.log.error({ err: error }, "Sending texts failed"))
    .finally(() => queues.delete(queue));
  queues.set(queue, sending);
}

export async function startSendingDueTexts(context) {
  const times = { now: isoNow(context), stillToCome: isoNow(context, CLOCK_SKEW) };
  const queues = await dueQueues(context.db, { ...times, limit: QUEUES_AT_ONCE });
  for (const queue of queues) startSending(context, queue);
}

/** Resolves when the queues that are being sent have emptied or are waiting to retry. */
export function whenSendingPauses(context) {
  return Promise.all(senderOf(context).queues.values());
}

/** Gives posts in flight a moment to land. Any that is cut off is retried later under the same id. */
export async function stopSending(context) {
  const sender = senderOf(context);
  sender.stopped = true;
  await Promise.race([whenSendingPauses(context), delay(STOP_GRACE, null, { ref: false })]);
  for (const controller of sender.posts) controller.abort();
  await whenSendingPauses(context);
}
