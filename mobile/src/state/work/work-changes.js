// Pure changes to the stored work, as the job starts, alters and ends.
import { isActiveStatus, JOB_STEPS } from "@recovery/common/rules/job-steps";

import { withNoticesOfChange, withoutPickupNotices } from "./job-notices";

const isSameJson = (one, other) => JSON.stringify(one) === JSON.stringify(other);
const isDelivery = ({ kind, body }) => kind === "step" && body.status === "delivered";
const hasWrite = (work, jobId, test) => work.writes.some((write) => write.jobId === jobId && test(write));

export function isClosingWrite(write) {
  return isDelivery(write) || (write.kind === "problem" && write.body.handBack);
}

export function hasUnsentStep(work, jobId) {
  return hasWrite(work, jobId, (write) => write.kind === "step" || isClosingWrite(write));
}

/** The furthest step that the operator has tapped, sent or not. */
export function tappedStatus(job, writes) {
  const tapped = writes.filter(({ kind, jobId }) => kind === "step" && jobId === job.id);
  const reached = [job.status, ...tapped.map(({ body }) => body.status)].filter(isActiveStatus);
  return JOB_STEPS.findLast((step) => reached.includes(step)) ?? job.status;
}

export function withoutVehicle(work, jobId) {
  return { ...work, custody: work.custody.filter((vehicle) => vehicle.jobId !== jobId) };
}

/** Takes the server's whole job, unless the phone has already closed it. */
export function withJob(work, job) {
  const old = work.job;
  if (hasWrite(work, job.id, isClosingWrite)) return work;
  if (old?.id !== job.id) {
    const notices = work.unsettled?.id === job.id ? work.notices : [];
    return { ...withoutVehicle(work, job.id), job, unsettled: null, notices, ending: null };
  }
  if (isSameJson(job, old)) return work;
  const changed = withNoticesOfChange({ ...work, job }, old);
  return tappedStatus(job, work.writes) === "loaded" ? withoutPickupNotices(changed) : changed;
}

function outcomeOf({
  outcome,
  endedBy = null,
  endReason = null,
  dropOff = null,
  earningsPence = null,
  fixedAtRoadside = false,
}) {
  return { outcome, endedBy, endReason, dropOff, earningsPence, fixedAtRoadside };
}

/**
 * Ends the held job for this operator, and with it the customer's details, bar the contact for a vehicle on
 * the truck. `result` is the server's history view, or as much of one as the phone knows.
 */
export function withEnding(work, result) {
  const held = work.job ?? work.unsettled;
  const ending = { jobId: held.id, reference: held.reference, ...outcomeOf(result) };
  const ended = { ...withoutVehicle(work, held.id), job: null, unsettled: null, notices: [], ending };
  if (result.outcome === "delivered") return withoutRefusedDelivery(ended, held.id);
  if (tappedStatus(held, work.writes) !== "loaded") return ended;

  const { make, model, registration, customerName, customerPhone, customerPhoneTextable } = held;
  const details = { make, model, registration, customerName, customerPhone, customerPhoneTextable };
  return { ...ended, custody: [...ended.custody, { ...ending, ...details, vehicleOnTruck: true }] };
}

/** A refused Delivered is no longer a worry once dispatch has marked the job delivered. */
function withoutRefusedDelivery(work, jobId) {
  return { ...work, setAside: work.setAside.filter((entry) => !entry.isDelivery || entry.jobId !== jobId) };
}

/** The server's word on a job that the phone had already ended, which dispatch may have ended otherwise. */
export function withEndingCorrected(work, result) {
  const settled = result.outcome === "delivered" ? withoutRefusedDelivery(work, result.id) : work;
  const { ending } = work;
  const isSame = ["outcome", "endedBy", "earningsPence"].every((field) => ending?.[field] === result[field]);
  if (ending?.jobId !== result.id || isSame) return settled;
  const correct = (told) => (told.jobId === result.id ? { ...told, ...outcomeOf(result) } : told);
  return { ...settled, ending: correct(ending), custody: work.custody.map(correct) };
}

/** Takes the server's list of vehicles on this truck, except where a tap that it has yet to get says otherwise. */
export function withCustody(work, listed) {
  const unloads = (write) => write.kind === "dropOff" || isDelivery(write);
  const known = listed
    .filter(({ jobId }) => !hasWrite(work, jobId, unloads) && jobId !== work.job?.id)
    .map((vehicle) => ({ ...vehicle, vehicleOnTruck: true }));
  const untold = work.custody.filter(
    ({ jobId, mayBeUnlisted }) =>
      (mayBeUnlisted || hasUnsentStep(work, jobId)) && !listed.some((vehicle) => vehicle.jobId === jobId),
  );
  const custody = [...known, ...untold];
  return isSameJson(custody, work.custody) ? work : { ...work, custody };
}

/** What stays on a signed-out phone: the unsent work, and nothing about the customer. */
export function withoutCustomer(work) {
  const { job, custody } = work;
  return {
    ...work,
    job: null,
    unsettled: job ? { id: job.id, reference: job.reference, status: job.status } : work.unsettled,
    custody: custody.map(({ customerName, customerPhone, dispatchNotes, ...vehicle }) => vehicle),
    notices: [],
  };
}
