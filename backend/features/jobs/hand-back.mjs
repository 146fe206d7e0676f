import { isInUk } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { offerExpiry } from "../offers/offer-rules.mjs";
import { endAssignment, isWorkingOn, NOBODY_ASSIGNED } from "./assignments.mjs";
import { byStaff, changeJob } from "./job-change.mjs";
import { findActiveJob } from "./job-queries.mjs";
import { findTruckOf } from "./position-queries.mjs";
import { truckView } from "./record-views.mjs";

async function whereVehicleIs(change, { position, at }) {
  if (position && isInUk(position)) return { ...position, heading: null, updatedAt: at };
  return truckView(await findTruckOf(change.trx, change.job));
}

/** Where another truck would be sent: the pickup, unless the vehicle is known to have left it on a truck. */
export async function whereNextTruckGoes(db, job) {
  const truck = job.status === "loaded" ? await findTruckOf(db, job) : JSON.parse(job.strandedTruck);
  return truck ?? pickupOf(job);
}

/**
 * Takes a job from its operator. Before loading it goes back on offer; a loaded vehicle waits for dispatch.
 * `position` is where the operator said they were, if they did.
 */
export async function leaveJob(change, { reason, position, at = change.now }) {
  const { type, status } = change.job;
  const vehicle = status === "loaded" && (await whereVehicleIs(change, { position, at }));
  if (change.actor.role === "operator") change.record("handedBack", {}, { at });
  else change.record("released", { reason }, { at });
  await endAssignment(change, { outcome: "handedBack", endReason: reason, endedAt: at });

  change.set(NOBODY_ASSIGNED);
  // The price was that operator's quote.
  if (type === "quote") change.set({ earningsPence: null });
  if (status === "loaded")
    change.set({ status: "handedBack", strandedTruck: vehicle && JSON.stringify(vehicle) });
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
