import { tryGuess } from "../../auth/guesses.mjs";
import { endSessions, startSession } from "../../auth/sessions.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { wrongSignIn } from "../../errors.mjs";
import { lockOperator, updateOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { findCredentials } from "./credential-queries.mjs";

/** Runs `proceed(operator, transaction)` with the operator's row held if the password is right, else throws `refusal`. */
export function withPassword(context, { email, password, address, refusal }, proceed) {
  return tryGuess(context, {
    secret: "password",
    account: email,
    address,
    async check() {
      const credentials = await findCredentials(context.db, email);
      if (!(await context.passwords.matches(password, credentials?.passwordHash))) throw refusal;
      return credentials;
    },
    async proceed({ operatorId, passwordHash }, transaction) {
      const operator = await lockOperator(transaction.trx, operatorId);
      // A reset may have replaced the password while it was being checked.
      if ((await findCredentials(transaction.trx, email))?.passwordHash !== passwordHash) throw refusal;
      return proceed(operator, transaction);
    },
  });
}

export function signIn(context, attempt) {
  return withPassword(context, { ...attempt, refusal: wrongSignIn() }, async (operator, { trx }) => ({
    token: await startSession(context, trx, { operatorId: operator.id }),
    operator: operatorView(operator),
  }));
}

export function signOut(context, { operator, tokenHash }) {
  return inTransaction(context, async (trx, afterCommit) => {
    await updateOperator(trx, operator.id, { online: 0, pushToken: null });
    await endSessions(context, { trx, afterCommit }, { tokenHash });
    afterCommit(() => announceOperator(context, operator.id));
  });
}
