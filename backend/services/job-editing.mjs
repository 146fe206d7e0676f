import { pickupOf } from "@recovery/common/rules/job-steps";

import { conflict, invalid } from "../errors.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";
import { toJobColumns } from "./job-booking.mjs";
import { byStaff, changeJobAlone, refuseIfEnded } from "./job-change.mjs";
import { isSamePlace, movePickup, remeasureTrip, tripFields } from "./pickups.mjs";

export function setPay(change, earningsPence) {
  if (!earningsPence || earningsPence === change.job.earningsPence) return;
  change.set({ earningsPence });
  change.record("payChanged", { earningsPence });
}

/** The pay that an offer shows. Once an operator has agreed to it, it stands. */
export function setOfferedPay(change, earningsPence) {
  const { job } = change;
  if (!earningsPence || earningsPence === job.earningsPence) return;
  if (job.assignmentId) throw conflict("conflict", "The pay can't change while an operator has the job.");
  if (job.type === "quote") throw invalid({ earningsPence: "A quote job takes its pay from the quote." });
  setPay(change, earningsPence);
}

/** A form may send back every field, so only those that differ count. */
function differences(job, fields) {
  const differs = ([name, value]) =>
    name === "tripMiles" && value === null ? !job.tripStraightLine : value !== job[name];
  return Object.fromEntries(Object.entries(toJobColumns(fields)).filter(differs));
}

function editDetails(change, details) {
  if (Object.keys(details).length === 0) return;
  change.set(details);
  if ("pickupDetail" in details) change.set({ pickupDetailStale: 0 });
  if ("tripMiles" in details) change.set(tripFields(change.job, details.tripMiles));
  else remeasureTrip(change);
  change.record("detailsChanged");
}

function correctPhone(change, customerPhone) {
  if (!customerPhone || customerPhone === change.job.customerPhone) return;
  change.set({ customerPhone });
  change.record("phoneChanged");
  change.textCustomer("booking");
}

export async function editJob(context, { staff, jobId, edits }) {
  const { pickupLat, pickupLng, customerPhone, earningsPence, ...details } = edits;
  await changeJobAlone(context, { jobId, actor: byStaff(staff) }, (change) => {
    refuseIfEnded(change.job);
    const changedDetails = differences(change.job, details);
    const pickup = pickupOf(edits);
    setOfferedPay(change, earningsPence);
    if (pickupLat != null && pickupLng != null && !isSamePlace(pickup, pickupOf(change.job))) {
      movePickup(change, pickup);
    }
    editDetails(change, changedDetails);
    correctPhone(change, customerPhone);
  });
  return readDispatchJob(context, jobId);
}
