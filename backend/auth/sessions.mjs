import { HOUR, toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../clock.mjs";
import { refuseWhileRestoring } from "../db/connection.mjs";
import { inTransaction } from "../db/transaction.mjs";
import { digest, newToken } from "./secrets.mjs";
import {
  deleteSessions,
  findOperatorSession,
  findSessionStaff,
  findSessionUsedSince,
  insertSession,
  setSessionUsed,
  standingSessions,
} from "./session-queries.mjs";

// Longer than any shift. An operator's session lasts until it is ended, so it never lapses mid-job.
const STAFF_SESSION_MILLIS = 16 * HOUR;
const USE_NOTED_EVERY = HOUR;
const IN_USE_FOR = 12 * HOUR;
const SESSIONS_PER_QUERY = 500;

/** `owner` is `{operatorId}` or `{staffId}`. Answers the token, of which only a hash is kept. */
export async function startSession(context, trx, owner) {
  const token = newToken();
  const expiresAt = owner.staffId ? isoNow(context, STAFF_SESSION_MILLIS) : null;
  const now = isoNow(context);
  await insertSession(trx, { ...owner, tokenHash: digest(token), createdAt: now, usedAt: now, expiresAt });
  return token;
}

/**
 * `{tokenHash, operator, offerRevision}`, `{tokenHash, staff}` or null.
 * Never cached, so an ended session ends at once.
 */
export async function identify(context, token) {
  if (typeof token !== "string") return null;
  const tokenHash = digest(token);
  const session = await findOperatorSession(context.db, tokenHash);
  if (session) return session;
  const staff = await findSessionStaff(context.db, tokenHash, isoNow(context));
  if (staff) return { tokenHash, staff };
  await refuseWhileRestoring(context.db, ["sessions", "operators", "staff"]);
  return null;
}

const beingNoted = new Set();

/** Records, about once an hour, that an operator's phone is in use. No request waits for it. */
export function noteSessionUse(context, { tokenHash, operator: { sessionUsedAt } }) {
  const isNoted = sessionUsedAt && Math.abs(context.now() - toMillis(sessionUsedAt)) < USE_NOTED_EVERY;
  if (isNoted || beingNoted.has(tokenHash)) return;
  beingNoted.add(tokenHash);
  inTransaction(context, (trx) => setSessionUsed(trx, tokenHash, isoNow(context)))
    .catch((err) => context.log.debug({ err }, "Couldn't note a session's use"))
    .finally(() => beingNoted.delete(tokenHash));
}

/** A lost or replaced phone keeps its session, so only one heard from lately counts. */
export async function hasPhoneInUse(context, trx, operatorId) {
  return Boolean(await findSessionUsedSince(trx, operatorId, isoNow(context, -IN_USE_FOR)));
}

/** `match` is `{tokenHash}`, `{operatorId}` or `{staffId}`, and may spare one hash as `except`. */
export async function endSessions(context, { trx, afterCommit }, match) {
  const tokenHashes = await deleteSessions(trx, match);
  afterCommit(() => context.live.closeSessions(tokenHashes));
}

/** Catches what `endSessions` can't announce: expiry, the command line, and an event lost between processes. */
export async function closeStaleSockets(context, role) {
  const connected = context.live.connectedSessions(role);
  while (connected.length) {
    const batch = connected.splice(0, SESSIONS_PER_QUERY);
    const standing = new Set(await standingSessions(context.db, batch, isoNow(context)));
    context.live.closeSessions(batch.filter((tokenHash) => !standing.has(tokenHash)));
  }
}
