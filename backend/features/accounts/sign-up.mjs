import { randomUUID } from "node:crypto";

import { HOUR } from "@recovery/common/rules/time-spans";

import { countAttempts, rateLimit } from "../../auth/rate-limits.mjs";
import { startSession } from "../../auth/sessions.mjs";
import { isoNow } from "../../clock.mjs";
import { isUniqueViolation } from "../../db/failures.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict } from "../../errors.mjs";
import { insertOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { insertCredentials } from "./credential-queries.mjs";
import { locateHome } from "./profile.mjs";

const EMAIL_TAKEN = "That email already has an account. Sign in instead.";

/** A mobile network puts thousands of phones behind one address, so the limit by address only stops floods. */
function signUpLimits(email, address) {
  return [rateLimit(`sign-up ${email}`, 10, HOUR), rateLimit(`sign-up from ${address}`, 3000, HOUR)];
}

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
