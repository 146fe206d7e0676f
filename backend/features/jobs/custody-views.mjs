import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { pick } from "../../pick.mjs";
import { isHeldOffJob, isPickupDeserted } from "./custody.mjs";
import { noteView } from "./record-views.mjs";

const truckOf = (assignment) => ({ name: assignment.operatorName, truckPlate: assignment.truckPlate });

function elsewhereView(job, holder) {
  if (job.deliveryClaim) return { state: "delivered", truckPlate: null };
  return { state: holder ? "onTruck" : "droppedOff", truckPlate: holder?.truckPlate ?? null };
}

/** What a second truck is told. `holder` is the assignment whose truck has the vehicle, if any has. */
export function secondTruckView(job, holder) {
  const isDeserted = isPickupDeserted(job);
  return {
    vehicleElsewhere: job.assignmentId && isDeserted ? elsewhereView(job, holder) : null,
    transferFrom: job.assignmentId && !isDeserted && isHeldOffJob(job) ? truckOf(holder) : null,
  };
}

/** For an operator with the vehicle of a job that they no longer run, who keeps the contact until it is off. */
export function heldVehicleView(job, { assignments, notes }) {
  const own = assignments.find(({ id }) => id === job.custodyAssignmentId);
  const next = assignments.find(({ id }) => id === job.assignmentId);
  const ending =
    job.status === "cancelled"
      ? { outcome: "cancelled", endedBy: "dispatch", endReason: job.cancelReason }
      : pick(own, ["outcome", "endedBy", "endReason"]);
  return {
    jobId: job.id,
    ...pick(job, ["reference", "make", "model", "registration", "dropOff", "customerName", "customerPhone"]),
    ...ending,
    customerPhoneTextable: describePhoneNumber(job.customerPhone).textable,
    loadedAt: own.loadedAt,
    nextTruck: next ? truckOf(next) : null,
    dispatchNotes: notes.filter(({ operatorId }) => operatorId === own.operatorId).map(noteView),
  };
}

export function vehicleSummaryView(job) {
  return { jobId: job.id, ...pick(job, ["reference", "make", "model", "registration"]) };
}
