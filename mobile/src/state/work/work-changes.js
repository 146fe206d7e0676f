// Pure changes to the stored work, as the job starts, alters and ends.
import { describeOffset } from "@recovery/common/rules/distance";
import { destinationOf, isActiveStatus, JOB_STEPS, pickupOf } from "@recovery/common/rules/job-steps";

export function isClosingWrite({ kind, body }) {
  return (kind === "step" && body.status === "delivered") || (kind === "problem" && body.handBack);
}

function isClosing(work, jobId) {
  return work.writes.some((write) => write.jobId === jobId && isClosingWrite(write));
}

/** The furthest step that the operator has tapped, sent or not. */
export function tappedStatus(job, writes) {
  const tapped = writes.filter(({ kind, jobId }) => kind === "step" && jobId === job.id);
  const reached = [job.status, ...tapped.map(({ body }) => body.status)].filter(isActiveStatus);
  return JOB_STEPS.findLast((step) => reached.includes(step));
}

/** A newer notice replaces an older one of its kind. */
export function withNotices(work, notices) {
  const older = work.notices.filter(({ kind }) => !notices.some((notice) => notice.kind === kind));
  return notices.length ? { ...work, notices: [...older, ...notices] } : work;
}

function noticesOfChange(old, job) {
  const moved = (placeOf) => placeOf(old).lat !== placeOf(job).lat || placeOf(old).lng !== placeOf(job).lng;
  const offset = (placeOf) => describeOffset(placeOf(old), placeOf(job));
  const messages = {
    pinMoved: job.status !== "loaded" && moved(pickupOf) && `Pickup moved ${offset(pickupOf)}`,
    destinationMoved: moved(destinationOf) && `Destination moved ${offset(destinationOf)}`,
    phoneChanged: old.customerPhone !== job.customerPhone && "The customer's number has changed",
    liveLane: job.liveLane && !old.liveLane && "The vehicle is in a live lane",
    fuelLeak: job.fuelLeak && !old.fuelLeak && "The vehicle has a fuel leak",
  };
  return Object.entries(messages)
    .filter(([, message]) => message)
    .map(([kind, message]) => ({ id: `${kind}-${job.version}`, kind, message }));
}

/** Takes the server's whole job, unless the phone holds a later version or has already closed it. */
export function withJob(work, job) {
  const old = work.job;
  if (isClosing(work, job.id)) return work;
  if (old?.id !== job.id) {
    // Only a vehicle still on the truck keeps an earlier job's ending in front of a new job.
    const keepsEnding = work.ending?.vehicleOnTruck && work.ending.jobId !== job.id;
    const notices = work.unsettled?.id === job.id ? work.notices : [];
    return { ...work, job, unsettled: null, notices, ending: keepsEnding ? work.ending : null };
  }
  if (job.version < old.version || JSON.stringify(job) === JSON.stringify(old)) return work;
  return withNotices({ ...work, job }, noticesOfChange(old, job));
}

/**
 * Ends the held job for this operator, and with it the customer's details.
 * `result` is the server's history view, or as much of one as the phone knows.
 */
export function withEnding(work, result) {
  const held = work.job ?? work.unsettled;
  const { outcome, endedBy = null, endReason = null, dropOff = null, earningsPence = null } = result;
  const wasLoaded = Boolean(result.loadedAt) || tappedStatus(held, work.writes) === "loaded";
  const vehicleOnTruck = outcome !== "delivered" && wasLoaded;
  const { id: jobId, reference, customerName, customerPhone, customerPhoneTextable } = held;
  const contact =
    vehicleOnTruck && customerPhone ? { customerName, customerPhone, customerPhoneTextable } : null;
  // A refused Delivered is no longer a worry once dispatch has marked the job delivered.
  const isSettled = (entry) => outcome === "delivered" && entry.jobId === jobId && entry.isDelivery;
  return {
    ...work,
    job: null,
    unsettled: null,
    notices: [],
    setAside: work.setAside.filter((entry) => !isSettled(entry)),
    ending: {
      jobId,
      reference,
      outcome,
      endedBy,
      endReason,
      dropOff,
      earningsPence,
      vehicleOnTruck,
      contact,
    },
  };
}

/** A queued hand-back may arrive to find that dispatch ended the job first, and said where to leave the vehicle. */
export function withEndingCorrected(work, { id, outcome, endedBy, endReason, dropOff, earningsPence }) {
  const { ending } = work;
  const isSame =
    ending?.outcome === outcome && ending.endedBy === endedBy && ending.earningsPence === earningsPence;
  if (ending?.jobId !== id || isSame) return work;
  return { ...work, ending: { ...ending, outcome, endedBy, endReason, dropOff, earningsPence } };
}

/** What stays on a signed-out phone: the unsent work, and nothing about the customer. */
export function withoutCustomer(work) {
  const { job, ending } = work;
  return {
    ...work,
    job: null,
    unsettled: job ? { id: job.id, reference: job.reference, status: job.status } : work.unsettled,
    ending: ending && { ...ending, contact: null },
    notices: [],
  };
}
