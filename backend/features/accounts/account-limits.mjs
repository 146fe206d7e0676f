import { canSendDocuments, HOME_CHANGES_PER_DAY } from "@recovery/common/rules/accounts";
import { DAY, HOUR, MINUTE } from "@recovery/common/rules/time-spans";

// A mobile network puts thousands of phones behind one address, so limits by address only stop floods.

const GUESS_WINDOW = 15 * MINUTE;

function limit(key, max, windowMillis, message) {
  return { key, max, windowMillis, message };
}

/**
 * Wrong passwords or reset codes, as `[from this address, from anywhere, at any account]`. One address runs
 * out before the account does, so a stranger at one address can't keep its owner from signing in.
 */
export function guessLimits(secret, account, address) {
  return [
    limit(`${secret} ${account} from ${address}`, 10, GUESS_WINDOW),
    limit(`${secret} ${account}`, 15, GUESS_WINDOW),
    limit(`guesses from ${address}`, 1000, GUESS_WINDOW),
  ];
}

export function signUpLimits(email, address) {
  return [limit(`sign-up ${email}`, 10, HOUR), limit(`sign-up from ${address}`, 3000, HOUR)];
}

export function wasVetted({ status }) {
  return !canSendDocuments(status);
}

export function uploadLimits(operator, address) {
  // Anyone can open an account, so one that has never been approved gets little more than its documents.
  const max = wasVetted(operator) ? 600 : 60;
  return [
    limit(`uploads ${operator.id}`, max, HOUR, "Too many photos."),
    limit(`uploads from ${address}`, 30000, HOUR, "Too many photos."),
  ];
}

/** Moving home at will would let an operator find an exact pickup from the edge of the offer radius. */
export function homeChangeLimit(operatorId) {
  const message = `Your home postcode can change ${HOME_CHANGES_PER_DAY} times a day.`;
  return limit(`home ${operatorId}`, HOME_CHANGES_PER_DAY, DAY, message);
}
