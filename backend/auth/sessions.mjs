import { HOUR } from "@recovery/common/rules/time-spans";

import { isoNow } from "../clock.mjs";
import { digest, newToken } from "./secrets.mjs";
import {
  deleteSessions,
  findOperatorSession,
  findSessionStaff,
  insertSession,
  standingSessions,
} from "./session-queries.mjs";

// Longer than any shift. An operator's session lasts until it is ended, so it never lapses mid-job.
const STAFF_SESSION_MILLIS = 16 * HOUR;
const SESSIONS_PER_QUERY = 500;

/** `owner` is `{operatorId}` or `{staffId}`. Answers the token, of which only a hash is kept. */
export async function startSession(context, trx, owner) {
  const token = newToken();
  const expiresAt = owner.staffId ? isoNow(context, STAFF_SESSION_MILLIS) : null;
  await insertSession(trx, { ...owner, tokenHash: digest(token), createdAt: isoNow(context), expiresAt });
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
  return staff ? { tokenHash, staff } : null;
}

/** `match` is `{tokenHash}`, `{operatorId}` or `{staffId}`. */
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
