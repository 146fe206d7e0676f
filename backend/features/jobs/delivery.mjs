import { randomUUID } from "node:crypto";

import { HANDOVER_CODE } from "@recovery/common/rules/job-steps";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { countOf } from "@recovery/common/rules/typed-text";

import { isoNow } from "../../clock.mjs";
import { ApiError } from "../../errors.mjs";
import { insertEarning } from "../pay/earning-queries.mjs";
import { endAssignment } from "./assignments.mjs";
import { NO_CUSTODY } from "./custody.mjs";

// Between two of the service's own processes.
const CLOCKS_DIFFER_BY = MINUTE;

export function deliveryMethodOf({ retroactive, fixedAtRoadside, code }) {
  if (retroactive && !fixedAtRoadside) return "retroactive";
  return code ? "code" : "photo";
}

/** When the lock on code entry ends, or null. One that outruns its own length was set by a clock that was ahead. */
export function codeLockEnd({ codeLockedUntil }, now) {
  const left = codeLockedUntil && toMillis(codeLockedUntil) - toMillis(now);
  return left > 0 && left <= HANDOVER_CODE.lockMillis + CLOCKS_DIFFER_BY ? codeLockedUntil : null;
}

function codeLocked(lockedUntil) {
  const message = "Code entry is locked after too many wrong codes. Deliver with a photo, or wait.";
  return new ApiError(423, "code_locked", message, { lockedUntil });
}

/** The error to answer, or null for the right code. The job's lock makes parallel guesses count too. */
export function tryHandoverCode(change, { code, key }) {
  const { job, now } = change;
  if (codeLockEnd(job, now)) return codeLocked(job.codeLockedUntil);
  if (code === job.handoverCode) return null;

  // A request sent again after a lost reply is the same guess.
  const lastWrongTry = key ? `${code} ${key}` : null;
  const wrongCodes = job.wrongCodes + Number(!key || lastWrongTry !== job.lastWrongTry);
  const attemptsLeft = HANDOVER_CODE.attempts - wrongCodes;
  if (attemptsLeft > 0) {
    change.set({ wrongCodes, lastWrongTry });
    const message = `That code is wrong. ${countOf(attemptsLeft, "try", "tries")} left.`;
    return new ApiError(422, "wrong_code", message, { attemptsLeft, fields: { code: message } });
  }
  const codeLockedUntil = isoNow(change.context, HANDOVER_CODE.lockMillis);
  change.set({ wrongCodes: 0, codeLockedUntil });
  change.record("codeLocked");
  return codeLocked(codeLockedUntil);
}

/** Ends the job and pays its operator. `at` dates the earning. */
export async function deliver(change, delivery) {
  const { at, deliveryMethod, recipientName = null, note, needsReview } = delivery;
  const fixedAtRoadside = delivery.fixedAtRoadside ? 1 : 0;
  const { id: jobId, assignedOperatorId: operatorId, earningsPence } = change.job;
  change.set({ status: "delivered", deliveredAt: at, deliveryMethod, recipientName, fixedAtRoadside });
  change.set({ ...NO_CUSTODY, pickupEmpty: 0, strandedTruck: null, deliveryClaim: null });
  change.set({ endedAt: change.now, pendingPickup: null });
  change.record(
    "step",
    { status: "delivered", deliveryMethod, fixedAtRoadside: Boolean(fixedAtRoadside), note },
    { at },
  );
  change.textCustomer("delivered");
  await endAssignment(change, {
    outcome: "delivered",
    endedAt: at,
    endReason: null,
    deliveryMethod,
    fixedAtRoadside,
    earningsPence,
    reviewReason: needsReview ? "retroactive" : null,
    reviewSince: needsReview ? change.now : null,
  });
  await insertEarning(change.trx, {
    id: randomUUID(),
    jobId,
    operatorId,
    amountPence: earningsPence,
    earnedAt: at,
  });
}
