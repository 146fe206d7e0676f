// A simulated dispatcher, who acts on a job behind a phone with no signal, and sorts it out afterwards.
import { isActiveStatus } from "@recovery/common/rules/job-steps";

import { getWork } from "@/state/work/work-store";

import { bodyOf } from "../backend";

export const INTERVENTION_ODDS = {
  cancellation: 0.008,
  takeBack: 0.008,
  reassignment: 0.008,
  givenAgain: 0.006,
  suspension: 0.008,
  markedDelivered: 0.006,
};
const REASON = { reason: "Sample reason" };

const actOn =
  ({ backend }, { id }) =>
  (action, body) =>
    backend.staff.post(`/dispatch/jobs/${id}/${action}`, body);
const setStatus = ({ backend, operator }, status) =>
  backend.staff.post(`/dispatch/operators/${operator.id}/status`, { status, ...REASON });

export async function intervene(shift, { job, intervention }) {
  const act = actOn(shift, job);
  const { status } = await {
    cancellation: () => act("cancel", { ...REASON, dropOff: "Sample yard" }),
    takeBack: () => act("release", REASON),
    reassignment: () => act("reassign", { operatorId: shift.rival.id }),
    givenAgain: () => act("release", REASON).then(() => act("reassign", { operatorId: shift.operator.id })),
    suspension: () => setStatus(shift, "suspended"),
    markedDelivered: () => act("deliver", { note: "The garage rang" }),
  }[intervention]();
  shift.count(status < 300 ? intervention : "interventionRefused");
}

/** What is wrong with where each side believes the vehicle to be, once the phone has caught up. */
export function custodyFaults({ operator, rival }, { wasLoaded, wasDelivered }, job) {
  const isHeld = job.custody?.operator.id === operator.id;
  const isClaimed = job.timeline.some(({ kind }) => kind === "deliveryRefused");
  const isAccountedFor = isHeld || job.droppedOff || isClaimed || job.status === "delivered";
  const isPickupEmpty = wasLoaded || wasDelivered;
  const isRivalComing = isActiveStatus(job.status) && job.operator.id === rival.id;
  const faults = {
    vehicleLost: wasLoaded && !isAccountedFor,
    sidesDisagree: isHeld !== getWork().custody.some(({ jobId }) => jobId === job.id),
    heldButNeverLoaded: isHeld && !wasLoaded,
    emptyPickupOnOffer: isPickupEmpty && job.status === "open",
    truckSentUnwarned: isPickupEmpty && isRivalComing && !job.vehicleElsewhere,
  };
  return Object.keys(faults).filter((fault) => faults[fault]);
}

/** Presses both buttons that pay, which must pay once between them, and frees both operators. */
export async function sortOut(shift, { job, intervention }) {
  const act = actOn(shift, job);
  if ((await act("confirm-delivery")).status < 300) shift.count("deliveryConfirmed");
  if (intervention === "reassignment") await act("deliver", { note: "Finished by another truck" });
  if (intervention === "suspension") await bodyOf(setStatus(shift, "approved"));
}
