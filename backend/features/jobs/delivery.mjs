import { randomUUID } from "node:crypto";

import { HANDOVER_CODE } from "@recovery/common/rules/job-steps";
import { countOf } from "@recovery/common/rules/typed-text";

import { isoNow } from "../../clock.mjs";
import { ApiError } from "../../errors.mjs";
import { insertEarning } from "../pay/earning-queries.mjs";
import { endAssignment } from "./assignments.mjs";

function codeLocked(lockedUntil) {
  const message = "Code entry is locked after too many wrong codes. Deliver with a photo, or wait.";
  return new ApiError(423, "code_locked", message, { lockedUntil });
}

/** The error to answer, or null for the right code. The job's lock makes parallel guesses count too. */
export function tryHandoverCode(change, code) {
  const { job, now } = change;
  if (job.codeLockedUntil > now) return codeLocked(job.codeLockedUntil);
  if (code === job.handoverCode) return null;

  const wrongCodes = job.wrongCodes + 1;
  const attemptsLeft = HANDOVER_CODE.attempts - wrongCodes;
  if (attemptsLeft > 0) {
    change.set({ wrongCodes });
    const message = `That code is wrong. ${countOf(attemptsLeft, "try", "tries")} left.`;
    return new ApiError(422, "wrong_code", message, { attemptsLeft, fields: { code: message } });
  }
  const codeLockedUntil = isoNow(change.context, HANDOVER_CODE.lockMillis);
  change.set({ wrongCodes: 0, codeLockedUntil });
  change.record("codeLocked");
  return codeLocked(codeLockedUntil);
}

/** Ends the job and pays its operator. `at` dates the earning. */
export async function deliver(change, { at, deliveryMethod, recipientName = null, note, needsReview }) {
  const { id: jobId, assignedOperatorId: operatorId, earningsPence } = change.job;
  change.set({ status: "delivered", deliveredAt: at, deliveryMethod, recipientName });
  change.set({ endedAt: change.now, pendingPickup: null });
  change.record("step", { status: "delivered", deliveryMethod, note }, { at });
  change.textCustomer("delivered");
  await endAssignment(change, {
    outcome: "delivered",
    endedAt: at,
    deliveryMethod,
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
