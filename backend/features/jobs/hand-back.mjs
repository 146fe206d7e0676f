import { pickupOf } from "@recovery/common/rules/job-steps";

import { offerExpiry } from "../offers/offer-rules.mjs";
import { endAssignment, isWorkingOn, NOBODY_ASSIGNED } from "./assignments.mjs";
import { noteVehiclePlace, vehiclePlaceOf } from "./custody.mjs";
import { byStaff, changeJob } from "./job-change.mjs";
import { findActiveJob } from "./job-queries.mjs";
import { findTruckOf } from "./position-queries.mjs";

/** For ranking trucks: the best guess at where the vehicle is, however old. */
export async function whereNextTruckGoes(db, job) {
  const truck = job.status === "loaded" ? await findTruckOf(db, job) : job.pickupEmpty && vehiclePlaceOf(job);
  return truck || pickupOf(job);
}

/**
 * Takes a job from its operator. It goes back on offer, or waits for dispatch if the pickup is empty.
 * `place` is where the operator said they were, if they did.
 */
export async function leaveJob(change, { reason, place, at = change.now }) {
  const { type, status, pickupEmpty } = change.job;
  if (status === "loaded") await noteVehiclePlace(change, { place, at });
  if (change.actor.role === "operator") change.record("handedBack", {}, { at });
  else change.record("released", { reason }, { at });
  await endAssignment(change, { outcome: "handedBack", endReason: reason, endedAt: at });

  change.set(NOBODY_ASSIGNED);
  // The price was that operator's quote.
  if (type === "quote") change.set({ earningsPence: null });
  if (pickupEmpty) change.set({ status: "handedBack" });
  else change.set({ status: "open", offerExpiresAt: offerExpiry(change.context, { type }) });
}

/** The same when nobody is lined up to take over, which the customer is told. */
export async function handBack(change, details) {
  await leaveJob(change, details);
  change.textCustomer("handedBack");
}

/** For a suspension, whose transaction has already written to the operator's row. */
export async function takeBackActiveJob(context, transaction, { operatorId, reason, staff }) {
  const job = await findActiveJob(transaction.trx, operatorId);
  if (!job) return;
  await changeJob(context, transaction, { jobId: job.id, actor: byStaff(staff) }, async (change) => {
    if (isWorkingOn({ id: operatorId }, change.job)) await handBack(change, { reason });
  });
}
