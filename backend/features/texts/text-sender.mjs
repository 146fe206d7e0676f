// Empties the outbox. Each queue runs apart from the others, so one hung post holds up only its own job.
import { setTimeout as delay } from "node:timers/promises";

import { LIVE } from "@recovery/common/rules/live-events";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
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
const QUEUES_AT_ONCE = 200;
export const LATE_AFTER = 5 * SECOND;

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

async function attempt(context, head) {
  const timeout = head.attempts === 0 ? FIRST_TIMEOUT : LATER_TIMEOUT;
  const message = await leaseMessage(context.db, head, isoNow(context, timeout + LEASE_MARGIN));
  if (!message) return false;

  const failure = await post(context, message, timeout);
  if (!failure) {
    await markMessageSent(context.db, message.id, isoNow(context));
    return true;
  }
  context.log.warn({ messageId: message.id, attempts: message.attempts, failure }, "A text was not taken");
  const backOff = Math.min(LONGEST_BACK_OFF, SECOND * 2 ** (message.attempts - 1));
  await changeWaitingMessage(context.db, message, { dueAt: isoNow(context, backOff) });
  return false;
}

/** The texts at the front of a held-up queue that are no longer worth sending, and what becomes of each. */
function spentTexts(waiting, now) {
  const [head] = waiting;
  if (toMillis(head.giveUpAt) <= now) return [[head, { status: "failed", reason: "gaveUp" }]];
  if (head.attempts === 0 && now - toMillis(head.createdAt) < LATE_AFTER) return [];
  const overtaken = waiting.filter((message) => message.overtakable).slice(0, -1);
  return overtaken.map((message) => [message, { status: "notSent", reason: "overtaken" }]);
}

/** Deals with the front of a queue. Resolves to the text that it settled, or null when the queue must wait. */
async function advance(context, queue) {
  const waiting = await waitingMessages(context.db, queue);
  const [head] = waiting;
  const now = context.now();
  if (!head || toMillis(head.dueAt) > now || toMillis(head.leasedUntil ?? 0) > now) return null;

  const spent = context.config.smsGatewayUrl
    ? spentTexts(waiting, now)
    : [[head, { status: "notSent", reason: "noGateway" }]];
  for (const [message, outcome] of spent) await changeWaitingMessage(context.db, message, outcome);
  return spent.length > 0 || (await attempt(context, head)) ? head : null;
}

async function drain(context, queue) {
  while (!senderOf(context).stopped) {
    const settled = await advance(context, queue);
    if (!settled) return;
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
  const queues = await dueQueues(context.db, { now: isoNow(context), limit: QUEUES_AT_ONCE });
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
