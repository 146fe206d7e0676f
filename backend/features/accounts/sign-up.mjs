import { randomUUID } from "node:crypto";

import { HOUR } from "@recovery/common/rules/time-spans";

import { rememberDevice } from "../../auth/guesses.mjs";
import { countAttempts, rateLimit } from "../../auth/rate-limits.mjs";
import { firstOrRepeat, keepReceipt, receiptFor } from "../../auth/receipts.mjs";
import { isoNow } from "../../clock.mjs";
import { isUniqueViolation } from "../../db/failures.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict } from "../../errors.mjs";
import { insertOperator } from "../operators/operator-queries.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { insertCredentials } from "./credential-queries.mjs";
import { locateHome } from "./profile.mjs";
import { admitOperator, signIn } from "./sign-in.mjs";

const EMAIL_TAKEN = "That email already has an account. Sign in instead.";

/** A mobile network puts thousands of phones behind one address, so the limit by address only stops floods. */
function signUpLimits(email, address) {
  return [rateLimit(`sign-up ${email}`, 10, HOUR), rateLimit(`sign-up from ${address}`, 3000, HOUR)];
}

const emailTaken = () => conflict("conflict", EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } });

function refuseTakenEmail(error) {
  throw isUniqueViolation(error) ? emailTaken() : error;
}

async function createAccount(context, { profile, password, address, deviceKey, receipt }) {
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
    await rememberDevice(trx, operator.id, deviceKey);
    await keepReceipt(context, trx, receipt);
    afterCommit(() => announceOperator(context, operator.id));
    return admitOperator(context, trx, operator);
  });
}

export function signUp(context, { key, password, address, deviceKey, ...profile }) {
  const attempt = { email: profile.email, password, address, deviceKey };
  const receipt = receiptFor("sign up", key, profile);
  return firstOrRepeat(context, receipt, {
    first: () => createAccount(context, { ...attempt, profile, receipt }),
    repeat: () => signIn(context, attempt, emailTaken()),
  });
}
