import { randomUUID } from "node:crypto";

import { MINUTE } from "@recovery/common/rules/time-spans";

import { tryGuess } from "../../auth/guesses.mjs";
import { firstOrRepeat, keepReceipt, receiptFor } from "../../auth/receipts.mjs";
import { resetCodeFrom } from "../../auth/secrets.mjs";
import { endSessions } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, invalid, notFound } from "../../errors.mjs";
import { findOperator, lockOperator } from "../operators/operator-queries.mjs";
import { findResetCode, replacePassword, updateCredentials } from "./credential-queries.mjs";
import { admitOperator, signIn } from "./sign-in.mjs";

const RESET_CODE_MILLIS = 30 * MINUTE;

function wrongCode() {
  return invalid({ code: "That code is wrong or has run out. Call support for a new one." }, "wrong_code");
}

async function repeatResetCode(context, operatorId, code) {
  const operator = await findOperator(context.db, operatorId);
  if (!operator) throw notFound();
  const { hash, resetExpiresAt: expiresAt } = await findResetCode(context.db, operator.email);
  if (expiresAt > isoNow(context) && (await context.passwords.matches(code, hash)))
    return { code, expiresAt };
  throw conflict("conflict", "That code can't be shown again. Issue a new one.");
}

/** Replaces any earlier code. It is short enough to say, so it is hashed as slowly as a password. */
export async function issueResetCode(context, { operatorId, staff, key, sessionToken }) {
  const seed = randomUUID();
  const code = resetCodeFrom({ sessionToken, seed });
  const resetCodeHash = await context.passwords.hash(code);
  const expiresAt = isoNow(context, RESET_CODE_MILLIS);
  const request = { ownerId: staff.id, key, action: `reset code ${operatorId}` };
  const firstSeed = await runOnce(context, request, async ({ trx }) => {
    const operator = await lockOperator(trx, operatorId);
    if (!operator) throw notFound();
    await updateCredentials(trx, operator.authId, { resetCodeHash, resetExpiresAt: expiresAt });
    return seed;
  });
  if (firstSeed === seed) return { code, expiresAt };
  return repeatResetCode(context, operatorId, resetCodeFrom({ sessionToken, seed: firstSeed }));
}

function spendCode(context, { code, password, receipt, ...attempt }) {
  return tryGuess(context, {
    secret: "reset code",
    attempt,
    find: () => findResetCode(context.db, attempt.email),
    async check(stored) {
      const currentHash = stored?.resetExpiresAt > isoNow(context) ? stored.hash : null;
      if (!(await context.passwords.matches(code, currentHash))) throw wrongCode();
      return { ...stored, passwordHash: await context.passwords.hash(password) };
    },
    async proceed({ ownerId: operatorId, hash, passwordHash }, transaction) {
      const { trx } = transaction;
      const operator = await lockOperator(trx, operatorId);
      // Another process may have spent the code meanwhile.
      if ((await findResetCode(trx, attempt.email))?.hash !== hash) throw wrongCode();
      await replacePassword(trx, operator.authId, passwordHash);
      await endSessions(context, transaction, { operatorId });
      await keepReceipt(context, trx, receipt);
      return admitOperator(context, trx, operator);
    },
  });
}

export function resetPassword(context, { key, code, ...attempt }) {
  const receipt = receiptFor("reset password", key, attempt.email);
  return firstOrRepeat(context, receipt, {
    first: () => spendCode(context, { ...attempt, code, receipt }),
    repeat: () => signIn(context, attempt, wrongCode()),
  });
}
