import { isSamePlace } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { jobChangeSchema } from "@recovery/common/schemas/dispatch-jobs";
import { checkForm } from "@recovery/common/schemas/fields";

import { conflict, invalid } from "../../errors.mjs";
import { byStaff, changeJobAlone, refuseIfEnded } from "../jobs/job-change.mjs";
import { movePickup, remeasureTrip, tripFields } from "../jobs/pickups.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";
import { toJobColumns } from "./job-booking.mjs";

const COORDINATES = ["pickupLat", "pickupLng", "destLat", "destLng"];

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
  const before = change.job;
  change.set(details);
  if ("pickupDetail" in details) change.set({ pickupDetailStale: 0 });
  if ("tripMiles" in details) change.set(tripFields(change.job, details.tripMiles));
  else remeasureTrip(change, before);
  change.record("detailsChanged");
}

function correctPhone(change, customerPhone) {
  if (!customerPhone || customerPhone === change.job.customerPhone) return;
  change.set({ customerPhone });
  change.record("phoneChanged");
  change.textCustomer("booking");
}

/** An edit may give one coordinate of a place, so the places are checked as they would stand. */
function editedPlaces(job, edits) {
  const places = Object.fromEntries(COORDINATES.map((name) => [name, edits[name] ?? job[name]]));
  const { data, fields } = checkForm(jobChangeSchema, places);
  if (fields) throw invalid(fields);
  return data;
}

export async function editJob(context, { staff, jobId, edits }) {
  const { pickupLat, pickupLng, customerPhone, earningsPence, ...details } = edits;
  await changeJobAlone(context, { jobId, actor: byStaff(staff) }, (change) => {
    refuseIfEnded(change.job);
    const changedDetails = differences(change.job, details);
    const pickup = pickupOf(editedPlaces(change.job, { ...details, pickupLat, pickupLng }));
    setOfferedPay(change, earningsPence);
    if (!isSamePlace(pickup, pickupOf(change.job))) movePickup(change, pickup);
    editDetails(change, changedDetails);
    correctPhone(change, customerPhone);
  });
  return readDispatchJob(context, jobId);
}
