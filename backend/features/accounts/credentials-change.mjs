import { HOUR } from "@recovery/common/rules/time-spans";

import { countAttempts, rateLimit } from "../../auth/rate-limits.mjs";
import { firstOrRepeat, keepReceipt, receiptFor } from "../../auth/receipts.mjs";
import { endSessions } from "../../auth/sessions.mjs";
import { isUniqueViolation } from "../../db/failures.mjs";
import { conflict } from "../../errors.mjs";
import { updateOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { replacePassword } from "./credential-queries.mjs";
import { withPassword, wrongPassword } from "./sign-in.mjs";

function refuseTakenEmail(error) {
  const email = "That email belongs to another account.";
  throw isUniqueViolation(error) ? conflict("conflict", email, { fields: { email } }) : error;
}

async function saveCredentials(context, attempt, { email, newPassword, receipt }) {
  const passwordHash = newPassword && (await context.passwords.hash(newPassword));
  return withPassword(context, attempt, async ({ id, authId }, transaction) => {
    const { trx, afterCommit } = transaction;
    if (passwordHash) {
      await replacePassword(trx, authId, passwordHash);
      await endSessions(context, transaction, { operatorId: id, except: attempt.tokenHash });
    }
    await keepReceipt(context, trx, receipt);
    afterCommit(() => announceOperator(context, id));
    return updateOperator(trx, id, { email }).catch(refuseTakenEmail);
  });
}

/** Changes the email, the password or both. A new password signs out every other phone. */
export async function changeCredentials(context, { operator, tokenHash, key, changes }) {
  const { password, newPassword, email = operator.email } = changes;
  // The new password is hashed before the present one is checked, which the limit on guesses doesn't bound.
  await countAttempts(context, [rateLimit(`credentials ${tokenHash}`, 30, HOUR)]);
  const attempt = { email: operator.email, password, tokenHash, refusal: wrongPassword() };
  const receipt = receiptFor("change credentials", key, [tokenHash, email]);
  const changed = await firstOrRepeat(context, receipt, {
    first: () => saveCredentials(context, attempt, { email, newPassword, receipt }),
    repeat: () =>
      withPassword(context, { ...attempt, email, password: newPassword ?? password }, (row) => row),
  });
  return { operator: operatorView(changed) };
}
