// What the operator does to a job. Apart from Accept and the handover code, nothing here needs signal.
import {
  countPhotos,
  handBackNeedsReport,
  isActiveStatus,
  PHOTO_LIMITS,
  whyStepRefused,
} from "@recovery/common/rules/job-steps";
import { isStale } from "@recovery/common/rules/positions";
import { checkForm } from "@recovery/common/schemas/fields";
import { problemSchema, stepSchema } from "@recovery/common/schemas/operator-jobs";

import { ApiError } from "@/services/api-client";
import { newId } from "@/services/ids";
import { discardPhoto, keepPhoto } from "@/services/photo-files";
import { usePositionStore } from "@/services/position-store";
import { postTwiceIfSilent } from "@/services/post-twice";
import { serverInstant, serverNow } from "@/services/server-clock";
import { removeOffer } from "@/state/offers/offers";
import { refreshQueriesAfterJob } from "@/state/query-client";
import { runQueue } from "@/state/queue";
import { writeQueue } from "@/state/queue/write-queue";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob, jobOfWork } from "@/state/work/active-job";
import { applyNews, noteAccepting, outdateReads, tidyPhotos } from "@/state/work/job-sync";
import { isClosingWrite, withEnding, withJob } from "@/state/work/work-changes";
import { getWork, getWorkOwner, noteInWork, saveWork } from "@/state/work/work-store";

const JOB_ENDED = { status: 409, code: "job_ended", message: "This job has ended." };
export const WRITE_REPORT = "Say what happened, and where the vehicle is now.";
const REPORT_NEEDED = { status: 422, code: "invalid", message: WRITE_REPORT, fields: { text: WRITE_REPORT } };

function tapPosition() {
  const { fix } = usePositionStore.getState();
  return fix && !isStale(fix.at, serverNow()) ? { lat: fix.lat, lng: fix.lng } : {};
}

/** Refuses now, beside the form, what the server would refuse hours later. */
function checked(schema, values) {
  const { data, fields } = checkForm(schema, values);
  if (data) return data;
  throw new ApiError({ status: 422, code: "invalid", message: Object.values(fields)[0], fields });
}

function requireJob(job) {
  if (!job) throw new ApiError(JOB_ENDED);
  return job;
}

function lastJobOf({ job, ending }) {
  return requireJob(job ?? (ending && { id: ending.jobId, reference: ending.reference }));
}

function requireStep(job, step) {
  const refusal = whyStepRefused(requireJob(job), step);
  if (refusal) throw new ApiError({ status: 409, ...refusal });
}

function withWrite(work, { id: jobId, reference }, kind, body) {
  return { ...work, writes: [...work.writes, { id: newId(), kind, jobId, reference, body }] };
}

/** Resolves once the change is on disk; the sending follows. */
async function saveAndSend(edit) {
  const { before, after } = await saveWork(edit);
  runQueue();
  if (after.ending === before.ending) return;
  refreshQueriesAfterJob();
  await tidyPhotos(getWorkOwner());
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
    // Until the last job's Delivered or hand-back arrives, the server holds this operator busy.
    await sendFirst(isClosingWrite);
    const { result, job } = await postTwiceIfSilent(`/jobs/${id}/accept`, { terms });
    outdateReads();
    removeOffer(id);
    if (!job) return result;
    // Asked again after a lost reply, the server may say that the job has ended since.
    if (!isActiveStatus(job.status)) return "expired";
    await applyNews(owner, (work) => withJob(work, job));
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
  const step = { status, at: serverInstant() };
  return saveAndSend((work) => {
    const job = jobOfWork(work);
    if (job?.status === status) return work;
    requireStep(job, step);
    return withWrite(work, job, "step", step);
  });
}

/** Needs signal, since only the server knows the code. */
export async function deliverWithCode(code, { retroactive = false } = {}) {
  const owner = getWorkOwner();
  const { id } = requireJob(getActiveJob());
  const step = checked(stepSchema, { status: "delivered", code, retroactive, at: serverInstant() });
  try {
    await sendFirst(({ kind, jobId }) => kind === "step" && jobId === id);
    const { job } = await postTwiceIfSilent(`/jobs/${id}/status`, step);
    outdateReads();
    await applyNews(owner, (work) => (work.job?.id === id ? withEnding(work, job) : work));
  } catch (error) {
    if (error.status === 409 || error.status === 423) await refreshAccount();
    const { ending } = getWork();
    if (ending?.jobId !== id || ending.outcome !== "delivered") throw error;
  }
}

export async function deliverWithPhotos({ recipientName, retroactive = false } = {}) {
  const step = checked(stepSchema, { status: "delivered", recipientName, retroactive, at: serverInstant() });
  await saveAndSend((work) => {
    const job = jobOfWork(work);
    if (!job && work.ending?.outcome === "delivered") return work;
    requireStep(job, step);
    const result = { outcome: "delivered", endedBy: "operator", earningsPence: job.earningsPence };
    return withEnding(withWrite(work, job, "step", step), result);
  });
}

async function savePhoto(uri, edit) {
  const kept = {
    uri: await keepPhoto(uri, getWorkOwner()),
    uploadId: newId(),
    mediaUrl: null,
    state: "queued",
  };
  try {
    await saveAndSend((work) => edit(work, kept));
  } catch (error) {
    await discardPhoto(kept.uri);
    throw error;
  }
}

/** `uri` comes straight from the camera. Resolves to the photo's id. */
export async function addPhoto({ stage, uri }) {
  // The job is read now: a photo is evidence even if the job ends while it is being resized.
  const job = requireJob(getActiveJob());
  const record = { id: newId(), stage, takenAt: serverInstant(), ...tapPosition() };
  await savePhoto(uri, (work, kept) => {
    const { max } = PHOTO_LIMITS[stage];
    if (countPhotos((jobOfWork(work) ?? job).photos, stage) >= max) {
      throw new ApiError({
        status: 422,
        code: "invalid",
        message: `A job takes at most ${max} ${stage} photos.`,
      });
    }
    const photo = { id: record.id, jobId: job.id, reference: job.reference, ...kept };
    return withWrite({ ...work, photos: [...work.photos, photo] }, job, "photo", record);
  });
  return record.id;
}

/** Gives new bytes to a photo that the server refused. */
export async function retakePhoto(photoId, uri) {
  const refused = getWork().photos.find(({ id, state }) => id === photoId && state === "failed");
  if (!refused)
    throw new ApiError({ status: 409, code: "conflict", message: "That photo can't be replaced." });
  await savePhoto(uri, (work, kept) => ({
    ...work,
    photos: [...work.photos.filter(({ id }) => id !== photoId), { ...refused, ...kept }],
    setAside: work.setAside.filter(({ heldPhotoId }) => heldPhotoId !== photoId),
  }));
  await discardPhoto(refused.uri);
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

/** Never rejects, since the call matters more than its record. */
export async function recordContact({ kind, to = "customer" }) {
  const contact = { kind, to, at: serverInstant() };
  await saveAndSend((work) => withWrite(work, lastJobOf(work), "contact", contact)).catch(() => {});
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
  if (replyJob?.id !== job?.id || replyJob?.version > job?.version) await refreshAccount();
}
