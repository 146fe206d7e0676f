// What the operator does to a job. Apart from Accept and the handover code, nothing here needs signal.
import { handBackNeedsReport, isActiveStatus, whyStepRefused } from "@recovery/common/rules/job-steps";
import {
  dropOffSchema,
  pickupHereSchema,
  problemSchema,
  stepSchema,
} from "@recovery/common/schemas/operator-jobs";

import { ApiError } from "@/services/api-client";
import { postTwiceIfSilent } from "@/services/post-twice";
import { serverInstant } from "@/services/server-clock";
import { removeOffer } from "@/state/offers/offers";
import { runQueue } from "@/state/queue";
import { writeQueue } from "@/state/queue/write-queue";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob, jobOfWork } from "@/state/work/active-job";
import { withoutNotices, withoutPickupNotices } from "@/state/work/job-notices";
import { applyNews, noteAccepting, outdateReads } from "@/state/work/job-sync";
import { isClosingWrite, withEnding, withJob, withoutVehicle } from "@/state/work/work-changes";
import { getWork, getWorkOwner, noteInWork } from "@/state/work/work-store";

import { checked, goodFix, requireJob, saveAndSend, tapPosition, withWrite } from "./job-writes";

const NO_GOOD_FIX = "Your position isn't accurate enough. Try again in the open.";
export const WRITE_REPORT = "Say what happened, and where the vehicle is now.";
const REPORT_NEEDED = { status: 422, code: "invalid", message: WRITE_REPORT, fields: { text: WRITE_REPORT } };

function lastJobOf({ job, ending }) {
  return requireJob(job ?? (ending && { id: ending.jobId, reference: ending.reference }));
}

function requireStep(job, step) {
  const refusal = whyStepRefused(requireJob(job), step);
  if (refusal) throw new ApiError({ status: 409, ...refusal });
}

/** Sends the queued writes that a direct request depends on, or throws what stopped them. */
async function sendFirst(isNeeded) {
  if (!getWork().writes.some(isNeeded)) return;
  const error = await writeQueue.flush();
  if (error && getWork().writes.some(isNeeded)) throw error;
}

/** `terms` are those of the offer on screen. Resolves to "ok", "taken" or "expired". */
export async function acceptOffer(id, terms) {
  const owner = getWorkOwner();
  noteAccepting(id);
  try {
    // Until the last job's Delivered, hand-back or drop-off arrives, the server holds this operator busy.
    await sendFirst((write) => isClosingWrite(write) || write.kind === "dropOff");
    const { result, job } = await postTwiceIfSilent(`/jobs/${id}/accept`, { terms });
    outdateReads();
    removeOffer(id);
    if (!job) return result;
    // Asked again after a lost reply, the server may say that the job has ended since.
    if (!isActiveStatus(job.status)) return "expired";
    await applyNews(owner, (work) => (work.job?.id === id ? work : withJob(work, job)));
    return result;
  } catch (error) {
    if (!error.noSignal) await refreshAccount();
    if (getWork().job?.id === id) return "ok";
    if (error.status !== 404) throw error;
    removeOffer(id);
    return "taken";
  } finally {
    noteAccepting(null);
  }
}

/** "enRoute", "arrived" or "loaded". A second tap on the same step does nothing. */
export function takeStep(status) {
  // Sharing starts with this step, and its text to the customer needs a position for the arrival time.
  const position = status === "enRoute" && goodFix();
  const step = { status, at: serverInstant(), ...(position && { position }) };
  return saveAndSend((work) => {
    const job = jobOfWork(work);
    if (job?.status === status) return work;
    requireStep(job, step);
    return withWrite(status === "loaded" ? withoutPickupNotices(work) : work, job, "step", step);
  });
}

/** Needs signal, since only the server knows the code. A wrong one sent again under its `key` costs no more tries. */
export async function deliverWithCode(code, { key, ...details } = {}) {
  const owner = getWorkOwner();
  const { id } = requireJob(getActiveJob());
  const step = checked(stepSchema, { status: "delivered", code, ...details, at: serverInstant() });
  try {
    await sendFirst(({ kind, jobId }) => kind === "step" && jobId === id);
    const { job } = await postTwiceIfSilent(`/jobs/${id}/status`, step, key);
    outdateReads();
    await applyNews(owner, (work) => (work.job?.id === id ? withEnding(work, job) : work));
  } catch (error) {
    if (error.status === 409 || error.status === 423) await refreshAccount();
    const { ending } = getWork();
    if (ending?.jobId !== id || ending.outcome !== "delivered") throw error;
  }
}

/** `details` may hold `recipientName`, `retroactive` and `fixedAtRoadside`. */
export async function deliverWithPhotos(details) {
  const step = checked(stepSchema, { status: "delivered", ...details, at: serverInstant() });
  await saveAndSend((work) => {
    const job = jobOfWork(work);
    if (!job && work.ending?.outcome === "delivered") return work;
    requireStep(job, step);
    const { make, model, destTown, earningsPence } = job;
    const result = { ...step, outcome: "delivered", endedBy: "operator", earningsPence };
    const earning = { make, model, destTown, amountPence: earningsPence };
    return withEnding(withWrite(work, job, "step", step, { earning }), result);
  });
}

export async function reportProblem({ category, text, photoId, handBack = false }) {
  const values = { category, text, photoId, handBack, ...tapPosition(), at: serverInstant() };
  const report = checked(problemSchema, values);
  await saveAndSend((work) => {
    const job = jobOfWork(work);
    // Typed as the job was cancelled, a report is still worth having.
    if (!job) return withWrite(work, lastJobOf(work), "problem", { ...report, handBack: false });
    if (handBack && handBackNeedsReport(job.status) && !report.text) throw new ApiError(REPORT_NEEDED);
    const queued = withWrite(work, job, "problem", report);
    return handBack ? withEnding(queued, { outcome: "handedBack", endedBy: "operator" }) : queued;
  });
}

/** `job` is `{ id, reference }`, here and below. Never rejects, since the call matters more than its record. */
export async function recordContact({ kind, to = "customer" }, job) {
  const contact = { kind, to, at: serverInstant() };
  await saveAndSend((work) => withWrite(work, job ?? lastJobOf(work), "contact", contact)).catch(() => {});
}

export function acknowledgeNote(job, noteId) {
  return saveAndSend((work) => withWrite(work, job, "noteRead", { noteId, at: serverInstant() }));
}

/** Says that a held vehicle is off the truck: here, or at the `place` described. */
export async function dropOffVehicle(job, place) {
  const dropOff = checked(dropOffSchema, { place, ...tapPosition(), at: serverInstant() });
  await saveAndSend((work) => {
    if (!work.custody.some(({ jobId }) => jobId === job.id)) return work;
    const ending = work.ending?.jobId === job.id ? null : work.ending;
    return withWrite({ ...withoutVehicle(work, job.id), ending }, job, "dropOff", dropOff);
  });
}

/** Whether the truck is on its way to either end, or about to be. */
export const hasEta = ({ status }) => isActiveStatus(status) && status !== "arrived";

/** The operator's own figure for reaching the end that they are driving to. */
export function giveEta(minutes) {
  const eta = { minutes, at: serverInstant() };
  return saveAndSend((work) => withWrite(work, requireJob(work.job), "eta", eta));
}

export async function setPickupHere() {
  const position = tapPosition();
  if (!position) throw new ApiError({ status: 422, code: "invalid", message: NO_GOOD_FIX });
  const pin = checked(pickupHereSchema, { ...position, at: serverInstant() });
  await saveAndSend((work) =>
    withWrite(withoutNotices(work, ["pinMoved"]), requireJob(work.job), "pickup", pin),
  );
}

export async function dismissEnding() {
  await noteInWork(getWorkOwner(), (work) => ({ ...work, ending: null }));
}

export async function dismissNotice(id) {
  await noteInWork(getWorkOwner(), (work) => ({
    ...work,
    notices: work.notices.filter((notice) => notice.id !== id),
  }));
}

/** Takes the `job` of a POST /location reply. In the background this is the app's only heartbeat. */
export async function noteJobVersion(replyJob) {
  runQueue();
  const { job } = getWork();
  if (replyJob?.id !== job?.id || replyJob?.version !== job?.version) await refreshAccount();
}
