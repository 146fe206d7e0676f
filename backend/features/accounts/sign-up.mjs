import { randomUUID } from "node:crypto";

import { insertCredentials } from "./credential-queries.mjs";
import { isUniqueViolation } from "../../db/failures.mjs";
import { insertOperator } from "../operators/operator-queries.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict } from "../../errors.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { signUpLimits } from "./account-limits.mjs";
import { isoNow } from "../../clock.mjs";
import { announceOperator } from "../operators/operator-news.mjs";
import { locateHome } from "./profile.mjs";
import { countAttempts } from "../../auth/rate-limits.mjs";
import { startSession } from "../../auth/sessions.mjs";

const EMAIL_TAKEN = "That email already has an account. Sign in instead.";

function refuseTakenEmail(error) {
  throw isUniqueViolation(error)
    ? conflict("conflict", EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } })
    : error;
}

export async function signUp(context, { password, address, ...profile }) {
  const home = await locateHome(context, profile.homePostcode);
  await countAttempts(context, signUpLimits(profile.email, address));
  const credentials = { id: randomUUID(), passwordHash: await context.passwords.hash(password) };
  const now = isoNow(context);

  return inTransaction(context, async (trx, afterCommit) => {
    await insertCredentials(trx, credentials);
    const operator = await insertOperator(trx, {
      ...profile,
      ...home,
      id: randomUUID(),
      authId: credentials.id,
      status: "pending",
      statusChangedAt: now,
      lastSeenAt: now,
      createdAt: now,
    }).catch(refuseTakenEmail);
    afterCommit(() => announceOperator(context, operator.id));
    return {
      token: await startSession(context, trx, { operatorId: operator.id }),
      operator: operatorView(operator),
    };
  });
}
