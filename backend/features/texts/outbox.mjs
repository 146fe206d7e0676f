import { randomUUID } from "node:crypto";

import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { isoNow } from "../../clock.mjs";
import { insertMessage } from "./text-queries.mjs";
import { startSending } from "./text-sender.mjs";

function whyNotSent(config, toPhone) {
  if (!describePhoneNumber(toPhone).textable) return "landline";
  return config.smsGatewayUrl ? null : "noGateway";
}

/** Writes a text in the transaction of its cause. Sending starts after the commit, and nothing waits on it. */
export async function addToOutbox(context, { trx, afterCommit }, draft) {
  const { overtakable = false, holdMillis = 0, lifetimeMillis, ...message } = draft;
  const reason = whyNotSent(context.config, message.toPhone);
  if (!reason) afterCommit(() => startSending(context, message.queue));
  return insertMessage(trx, {
    ...message,
    id: randomUUID(),
    overtakable: Number(overtakable),
    status: reason ? "notSent" : "waiting",
    reason,
    createdAt: isoNow(context),
    dueAt: isoNow(context, holdMillis),
    giveUpAt: isoNow(context, lifetimeMillis),
  });
}
