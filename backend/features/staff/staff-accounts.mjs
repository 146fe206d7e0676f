import { randomUUID } from "node:crypto";

import { tryGuess } from "../../auth/guesses.mjs";
import { endSessions, startSession } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { wrongSignIn } from "../../errors.mjs";
import { allStaff, findStaff, insertStaffIfNew, updateStaff } from "./staff-queries.mjs";
import { staffView } from "./staff-views.mjs";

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

/** Answers whether there was such an account. */
export function removeStaff(context, { email }) {
  return inTransaction(context, async (trx, afterCommit) => {
    const staff = await findStaff(trx, email);
    if (!staff) return false;
    await updateStaff(trx, { email }, { passwordHash: null, removedAt: isoNow(context) });
    await endSessions(context, { trx, afterCommit }, { staffId: staff.id });
    return true;
  });
}

export function signInStaff(context, { email, password, address }) {
  return tryGuess(context, {
    secret: "staff password",
    account: email,
    address,
    async check() {
      const staff = await findStaff(context.db, email);
      if (!(await context.passwords.matches(password, staff?.passwordHash))) throw wrongSignIn();
      return staff;
    },
    async proceed({ id, passwordHash }, { trx }) {
      // The account may have been removed while its password was being checked.
      const staff = await updateStaff(trx, { id, passwordHash }, { passwordHash });
      if (!staff) throw wrongSignIn();
      return { token: await startSession(context, trx, { staffId: id }), staff: staffView(staff) };
    },
  });
}

export function signOutStaff(context, { tokenHash }) {
  return inTransaction(context, (trx, afterCommit) =>
    endSessions(context, { trx, afterCommit }, { tokenHash }),
  );
}
