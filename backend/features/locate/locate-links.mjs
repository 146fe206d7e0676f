// A link by which a caller who doesn't know where they are gives dispatch their position, before any job exists.
import { randomUUID } from "node:crypto";

import { isInUk } from "@recovery/common/rules/distance";
import { isPoorFix } from "@recovery/common/rules/positions";
import { MAX_RADIUS_METRES } from "@recovery/common/rules/rough-places";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { digest, repeatableText } from "../../auth/secrets.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { describePin } from "../places/find-places.mjs";
import { addToOutbox } from "../texts/outbox.mjs";
import { findMessage } from "../texts/text-queries.mjs";
import { fromFirm } from "../texts/text-wording.mjs";
import { findLiveLink, insertLocateLink, recordAnswer } from "./locate-queries.mjs";

const LINK_LIFETIME = 45 * MINUTE;
// The caller is on the line. Any later, the text would only puzzle them.
const TEXT_LIFETIME = 10 * MINUTE;
const TOKEN_CHARACTERS = "0123456789abcdefghijklmnopqrstuvwxyz";
const TOKEN_LENGTH = 24;

async function locateView(context, { id, state, expiresAt, lat, lng, accuracy, messageId }) {
  const message = messageId && (await findMessage(context.db, messageId));
  // A phone is outside its stated accuracy about one time in three.
  const radiusMetres = isPoorFix({ accuracy }) ? 2 * accuracy : accuracy;
  return {
    id,
    state,
    expiresAt,
    text: message ? { status: message.status, reason: message.reason } : null,
    place: lat === null ? null : await describePin(context, { lat, lng, radiusMetres }),
  };
}

async function liveLink(context, key) {
  const link = await findLiveLink(context.db, key, isoNow(context));
  if (!link) throw notFound("This link has lapsed.");
  return link;
}

const urlOf = (context, token) => `${context.publicUrl()}/locate/${token}`;

async function addLink(context, transaction, { id, token, mobile }) {
  const message =
    mobile &&
    (await addToOutbox(context, transaction, {
      queue: `locate-${id}`,
      kind: "locate",
      toPhone: mobile,
      text: `${fromFirm(context.config, "Tap to show us where you are:")} ${urlOf(context, token)}`,
      lifetimeMillis: TEXT_LIFETIME,
      trueWhile: { table: "locateLinks", where: { id, state: "waiting" } },
    }));
  await insertLocateLink(transaction.trx, {
    id,
    tokenDigest: digest(token),
    messageId: message?.id,
    state: "waiting",
    expiresAt: isoNow(context, LINK_LIFETIME),
  });
}

/** With a `mobile`, the link is texted to it. Only this reply, and that to its retry, holds the `url`. */
export async function createLocateLink(context, { mobile, staff, key, sessionToken }) {
  const tokenOf = (seed) => repeatableText(TOKEN_CHARACTERS, TOKEN_LENGTH, { sessionToken, seed });
  const request = { ownerId: staff.id, key, action: "locate link" };
  const id = await runOnce(context, request, async (transaction) => {
    const newId = randomUUID();
    await addLink(context, transaction, { id: newId, token: tokenOf(newId), mobile });
    return newId;
  });
  const [link, token] = [await liveLink(context, { id }), tokenOf(id)];
  if (link.tokenDigest !== digest(token)) {
    throw conflict("conflict", "That link can't be shown again. Make a new one.");
  }
  return { locate: { ...(await locateView(context, link)), url: urlOf(context, token) } };
}

export async function readLocateLink(context, id) {
  return { locate: await locateView(context, await liveLink(context, { id })) };
}

/** The caller is told only what became of their own answer. */
export async function answerAsCaller(context, token, answer) {
  const { id } = await liveLink(context, { tokenDigest: digest(token) });
  await inTransaction(context, (trx) => recordAnswer(trx, id, answer));
  return { state: answer.state };
}

export function answerOfFix(fix) {
  // Such a fix is a guess from the phone's internet address.
  if (!isInUk(fix) || fix.accuracy > MAX_RADIUS_METRES) return { state: "notFound" };
  return { ...fix, state: isPoorFix(fix) ? "vague" : "found" };
}
