import { MINUTE } from "@recovery/common/rules/time-spans";

import { guessLimits, tryGuess } from "../../auth/guesses.mjs";
import { clearAttempts } from "../../auth/rate-limits.mjs";
import { newResetCode } from "../../auth/secrets.mjs";
import { endSessions, startSession } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { invalid, notFound } from "../../errors.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { findCredentials, updateCredentials } from "./credential-queries.mjs";

const RESET_CODE_MILLIS = 30 * MINUTE;

function wrongCode() {
  return invalid({ code: "That code is wrong or has run out. Call support for a new one." }, "wrong_code");
}

/** Replaces any earlier code. It is short enough to say, so it is hashed as slowly as a password. */
export async function issueResetCode(context, { operatorId }) {
  const code = newResetCode();
  const resetCodeHash = await context.passwords.hash(code);
  const expiresAt = isoNow(context, RESET_CODE_MILLIS);
  await inTransaction(context, async (trx) => {
    const operator = await lockOperator(trx, operatorId);
    if (!operator) throw notFound();
    await updateCredentials(trx, operator.authId, { resetCodeHash, resetExpiresAt: expiresAt });
  });
  return { code, expiresAt };
}

export function resetPassword(context, { email, code, password, address }) {
  return tryGuess(context, {
    secret: "reset code",
    account: email,
    address,
    async check() {
      const credentials = await findCredentials(context.db, email);
      const currentHash = credentials?.resetExpiresAt > isoNow(context) ? credentials.resetCodeHash : null;
      if (!(await context.passwords.matches(code, currentHash))) throw wrongCode();
      return { ...credentials, passwordHash: await context.passwords.hash(password) };
    },
    async proceed({ id, operatorId, resetCodeHash, passwordHash }, transaction) {
      const { trx } = transaction;
      const operator = await lockOperator(trx, operatorId);
      // Another process may have spent the code meanwhile.
      if ((await findCredentials(trx, email))?.resetCodeHash !== resetCodeHash) throw wrongCode();
      await updateCredentials(trx, id, { passwordHash, resetCodeHash: null, resetExpiresAt: null });
      await endSessions(context, transaction, { operatorId });
      const [fromHere, fromAnywhere] = guessLimits("password", email, address);
      await clearAttempts(trx, [fromHere, fromAnywhere]);
      return { token: await startSession(context, trx, { operatorId }), operator: operatorView(operator) };
    },
  });
}
