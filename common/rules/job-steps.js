import { statusLabel } from "./job-statuses.js";
import { MINUTE, toMillis } from "./time-spans.js";
import { countOf } from "./typed-text.js";

export const JOB_TYPES = ["fixed", "quote"];
export const JOB_STEPS = ["accepted", "enRoute", "arrived", "loaded", "delivered"];
export const ACTIVE_STATUSES = ["accepted", "enRoute", "arrived", "loaded"];
const FINISHED_STATUSES = ["delivered", "cancelled"];
const TRACKED_STATUSES = ["enRoute", "arrived", "loaded"];
export const STEP_TIME_FIELDS = Object.fromEntries(JOB_STEPS.map((step) => [step, `${step}At`]));

export const PHOTO_LIMITS = {
  load: { min: 4, max: 8 },
  delivery: { min: 1, max: 3 },
  problem: { min: 0, max: 10 },
};
export const HANDOVER_CODE = { length: 4, attempts: 5, lockMillis: 10 * MINUTE };
export const PROBLEM_TEXT_MAX = 500;
export const NOTE_TEXT_MAX = 200;
export const NOTE_TEXTED_AFTER = MINUTE;
export const PROBLEM_LABELS = {
  access: "Can't get access",
  customerAbsent: "Customer absent",
  vehicleDiffers: "Vehicle differs",
  breakdown: "Truck breakdown",
  other: "Other",
};

const STALL_WITHOUT_STEP = 10 * MINUTE;
const STALL_WITHOUT_POSITION = 3 * MINUTE;

export function isActiveStatus(status) {
  return ACTIVE_STATUSES.includes(status);
}

export function isFinished({ status }) {
  return FINISHED_STATUSES.includes(status);
}

export function isTrackedStatus(status) {
  return TRACKED_STATUSES.includes(status);
}

export function nextStep(status) {
  return isActiveStatus(status) ? JOB_STEPS[JOB_STEPS.indexOf(status) + 1] : null;
}

/** The photos that count towards a stage. One taken before the vehicle was loaded can't show it delivered. */
export function photosFor({ photos, loadedAt }, stage) {
  const isTooEarly = ({ takenAt }) =>
    stage === "delivery" && loadedAt && toMillis(takenAt) < toMillis(loadedAt);
  return photos.filter((photo) => photo.stage === stage && !photo.discarded && !isTooEarly(photo));
}

/**
 * Why a step can't be taken, as `{ code, message }`, or null when it can.
 * `job.photos` are the photo records of the current assignment, uploaded or not.
 */
export function whyStepRefused(job, { status, retroactive = false, code }) {
  const skipsToDelivered = retroactive && status === "delivered" && isActiveStatus(job.status);
  if (!skipsToDelivered && status !== nextStep(job.status)) {
    const message = `The job is at "${statusLabel(job.status)}", so that step isn't next.`;
    return { code: "out_of_order", message };
  }
  const stage = status === "loaded" ? "load" : status === "delivered" && !code ? "delivery" : null;
  const missing = stage ? PHOTO_LIMITS[stage].min - photosFor(job, stage).length : 0;
  if (missing <= 0) return null;
  return { code: "photos_required", message: `Take ${countOf(missing, `more ${stage} photo`)} first.` };
}

/** With the vehicle on the truck, dispatch has to know what happened and where it is. */
export function handBackNeedsReport(status) {
  return status === "loaded";
}

export function pickupOf(job) {
  return { lat: job.pickupLat, lng: job.pickupLng };
}

export function destinationOf(job) {
  return { lat: job.destLat, lng: job.destLng };
}

/** Where the truck is heading: the vehicle until it is loaded, then the destination. */
export function targetOf(job) {
  return job.status === "loaded"
    ? { kind: "destination", ...destinationOf(job), address: job.destAddress }
    : { kind: "pickup", ...pickupOf(job), address: job.pickupAddress };
}

/** "noStep" or "noPosition" when dispatch should look at the job, otherwise null. */
export function whyStalled({ status, acceptedAt, enRouteAt, arriveAt }, lastPositionAt, now) {
  const since = (instant) => toMillis(now) - toMillis(instant);
  const isDue = !arriveAt || since(arriveAt) >= 0;
  if (status === "accepted") return isDue && since(acceptedAt) >= STALL_WITHOUT_STEP ? "noStep" : null;
  if (!isTrackedStatus(status)) return null;
  return since(lastPositionAt ?? enRouteAt) >= STALL_WITHOUT_POSITION ? "noPosition" : null;
}
