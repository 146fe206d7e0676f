import { tryGuess } from "../../auth/guesses.mjs";
import { endSessions, hasPhoneInUse, startSession } from "../../auth/sessions.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { invalid, wrongSignIn } from "../../errors.mjs";
import { lockOperator, updateOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { findPassword } from "./credential-queries.mjs";

export function wrongPassword() {
  return invalid({ password: "That isn't your password." });
}

/** Runs `proceed(operator, transaction)` with the operator's row held if the password is right, else throws `refusal`. */
export function withPassword(context, { password, refusal, ...attempt }, proceed) {
  return tryGuess(context, {
    secret: "password",
    attempt,
    find: () => findPassword(context.db, attempt.email),
    async check(stored) {
      if (!(await context.passwords.matches(password, stored?.hash))) throw refusal;
      return stored;
    },
    async proceed({ ownerId, hash }, transaction) {
      const operator = await lockOperator(transaction.trx, ownerId);
      // A reset may have replaced the password while it was being checked.
      if ((await findPassword(transaction.trx, attempt.email))?.hash !== hash) throw refusal;
      return proceed(operator, transaction);
    },
  });
}

/** Starts a session, and answers as sign-in, sign-up and a reset all do. */
export async function admitOperator(context, trx, operator) {
  return {
    token: await startSession(context, trx, { operatorId: operator.id }),
    operator: operatorView(operator),
  };
}

export function signIn(context, attempt, refusal = wrongSignIn()) {
  return withPassword(context, { ...attempt, refusal }, (operator, { trx }) =>
    admitOperator(context, trx, operator),
  );
}

/** The operator goes offline with the last of their phones. */
export function signOut(context, { operator: { id }, tokenHash }) {
  return inTransaction(context, async (trx, afterCommit) => {
    await lockOperator(trx, id);
    await endSessions(context, { trx, afterCommit }, { tokenHash });
    if (await hasPhoneInUse(context, trx, id)) return;
    await updateOperator(trx, id, { online: 0, pushToken: null });
    afterCommit(() => announceOperator(context, id));
  });
}
