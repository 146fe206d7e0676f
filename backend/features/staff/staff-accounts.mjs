import { randomUUID } from "node:crypto";

import { tryGuess } from "../../auth/guesses.mjs";
import { digest } from "../../auth/secrets.mjs";
import { deleteKnownDevices, findSessionStaff } from "../../auth/session-queries.mjs";
import { endSessions, startSession } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound, unauthorised, wrongSignIn } from "../../errors.mjs";
import { pick } from "../../pick.mjs";
import { recordStaffAction } from "./audit-log.mjs";
import {
  allStaff,
  findStaff,
  insertStaffIfNew,
  lockCurrentStaff,
  updateStaff,
  upsertUnlessCurrent,
} from "./staff-queries.mjs";

export const staffView = (staff) => pick(staff, ["id", "email"]);

async function newStaff(context, { email, password }) {
  return {
    id: randomUUID(),
    email,
    passwordHash: await context.passwords.hash(password),
    createdAt: isoNow(context),
  };
}

/** Removed accounts count, so that a setting left in place never brings one back. */
export async function ensureFirstStaff(context) {
  const { staffEmail: email, staffPassword: password } = context.config;
  if (!email || (await allStaff(context.db)).length) return;
  await insertStaffIfNew(context.db, await newStaff(context, { email, password }));
}

export async function hasStaff(context) {
  return (await allStaff(context.db)).some(({ removedAt }) => !removedAt);
}

export async function listStaff(context) {
  const current = (await allStaff(context.db)).filter(({ removedAt }) => !removedAt);
  return { staff: current.map((staff) => ({ ...staffView(staff), createdAt: staff.createdAt })) };
}

/** Unlike `addStaff`, this never sets the password of a current account, which would be to take it over. */
export async function addColleague(context, { staff, key, email, password }) {
  const colleague = await newStaff(context, { email, password });
  const id = await runOnce(
    context,
    { ownerId: staff.id, key, action: `add staff ${email}` },
    async ({ trx }) => {
      const added = await upsertUnlessCurrent(trx, colleague);
      const message = "That email already has a staff account.";
      if (!added) throw conflict("conflict", message, { fields: { email: message } });
      return added.id;
    },
  );
  return { staff: { id, email } };
}

async function closeAccount(context, transaction, id) {
  await updateStaff(transaction.trx, { id }, { passwordHash: null, removedAt: isoNow(context) });
  await deleteKnownDevices(transaction.trx, id);
  await endSessions(context, transaction, { staffId: id });
}

export function removeColleague(context, { staff, key, id }) {
  return runOnce(context, { ownerId: staff.id, key, action: `remove staff ${id}` }, async (transaction) => {
    const ids = await lockCurrentStaff(transaction.trx);
    if (!ids.includes(id)) throw notFound("That account has already been removed.");
    if (ids.length === 1) throw conflict("conflict", "The last staff account can't be removed.");
    if (!ids.includes(staff.id)) throw unauthorised();
    await closeAccount(context, transaction, id);
  });
}

/** For an email already known, this sets a new password and signs the account out. Answers whether it is new. */
export async function addStaff(context, { email, password }) {
  const staff = await newStaff(context, { email, password });
  return inTransaction(context, async (trx, afterCommit) => {
    await insertStaffIfNew(trx, staff);
    const { id } = await updateStaff(trx, { email }, { passwordHash: staff.passwordHash, removedAt: null });
    await endSessions(context, { trx, afterCommit }, { staffId: id });
    return id === staff.id;
  });
}

/** For the command line, which can add an account again, and so may remove the last. Answers whether it existed. */
export function removeStaff(context, { email }) {
  return inTransaction(context, async (trx, afterCommit) => {
    const staff = await findStaff(trx, email);
    if (!staff) return false;
    await closeAccount(context, { trx, afterCommit }, staff.id);
    return true;
  });
}

export function signInStaff(context, { password, ...attempt }) {
  return tryGuess(context, {
    secret: "staff password",
    attempt,
    async find() {
      const staff = await findStaff(context.db, attempt.email);
      return staff && { ownerId: staff.id, hash: staff.passwordHash };
    },
    async check(stored) {
      if (!(await context.passwords.matches(password, stored?.hash))) throw wrongSignIn();
      return stored;
    },
    async proceed({ ownerId: id, hash: passwordHash }, { trx }) {
      // The account may have been removed while its password was being checked.
      const staff = await updateStaff(trx, { id, passwordHash }, { passwordHash });
      if (!staff) throw wrongSignIn();
      const token = await startSession(context, trx, { staffId: id });
      return { token, signOutKey: digest(token), staff: staffView(staff) };
    },
  });
}

export function signOutStaff(context, { tokenHash }) {
  return inTransaction(context, (trx, afterCommit) =>
    endSessions(context, { trx, afterCommit }, { tokenHash }),
  );
}

/** The key is the token's hash. It opens nothing, so a desk with no connection can keep it in the token's place. */
export async function signOutStaffLate(context, { signOutKey: tokenHash }) {
  const staff = await findSessionStaff(context.db, tokenHash, isoNow(context));
  if (!staff) return;
  await signOutStaff(context, { tokenHash });
  await recordStaffAction(context, { staffEmail: staff.email, action: "POST /dispatch/logout" });
}
