import { randomUUID } from "node:crypto";

import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { isoNow } from "../../clock.mjs";
import { insertMessage } from "./text-queries.mjs";
import { startSending } from "./text-sender.mjs";

function whyNotSent(config, toPhone) {
  if (!describePhoneNumber(toPhone).textable) return "landline";
  return config.smsGatewayUrl ? null : "noGateway";
}

/**
 * Writes a text in the transaction of its cause. Sending starts after the commit, and nothing waits on it.
 * With `trueWhile: { table, where }` it goes only while that table has such a row.
 */
export async function addToOutbox(context, { trx, afterCommit }, draft) {
  const { overtakable = false, holdMillis = 0, lifetimeMillis, trueWhile, ...message } = draft;
  const reason = whyNotSent(context.config, message.toPhone);
  if (!reason) afterCommit(() => startSending(context, message.queue));
  return insertMessage(trx, {
    ...message,
    id: randomUUID(),
    overtakable: Number(overtakable),
    trueWhile: trueWhile ? JSON.stringify(trueWhile) : null,
    status: reason ? "notSent" : "waiting",
    reason,
    createdAt: isoNow(context),
    waitingSince: isoNow(context),
    dueAt: isoNow(context, holdMillis),
    giveUpAt: isoNow(context, lifetimeMillis),
  });
}
