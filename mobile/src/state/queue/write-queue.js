// Everything that the operator does to a job, photo bytes aside, in the order that it was tapped.
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { isActiveStatus } from "@recovery/common/rules/job-steps";

import { api } from "@/services/api-client";
import { refreshQueriesAfterJob } from "@/state/query-client";
import { refreshAccount } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";
import { withPhotoPlaced } from "@/state/work/active-job";
import { withNotices } from "@/state/work/job-notices";
import { applyNews, outdateReads } from "@/state/work/job-sync";
import { isClosingWrite, tappedStatus, withEndingCorrected, withJob } from "@/state/work/work-changes";

import { createQueue } from "./create-queue";
import { photoQueue } from "./photo-queue";

/** By kind of write: its route under the job, its name in a list, and what to say once it has arrived. */
const KINDS = {
  step: ({ status }) => ({ route: "status", label: statusLabel(status) }),
  photo: () => ({ route: "photos", label: "Photo" }),
  problem: ({ handBack }) =>
    handBack
      ? { route: "problems", label: "Hand back" }
      : { route: "problems", label: "Problem report", receipt: "Problem reported" },
  contact: ({ kind }) => ({ route: "contacts", label: `Record of a ${kind}` }),
  dropOff: () => ({ route: "drop-off", label: "Dropped off", receipt: "Drop-off reported" }),
  pickup: () => ({ route: "pickup", label: "New pin" }),
  eta: () => ({ route: "eta", label: "Arrival time" }),
  noteRead: ({ noteId }) => ({ route: `notes/${noteId}/acknowledge`, label: "Got it" }),
};
/** These mean nothing once the job has moved on, so a 409 is told and not kept. */
const PASSING_KINDS = ["step", "pickup", "eta", "noteRead"];

const describe = ({ kind, body }) => KINDS[kind](body);
const withoutWrite = (work, write) => ({ ...work, writes: work.writes.filter(({ id }) => id !== write.id) });

function withSuccess(work, write, { job, photo }) {
  const rest = withoutWrite(work, write);
  if (photo && rest.job?.id === write.jobId) {
    return {
      ...rest,
      job: { ...rest.job, photos: withPhotoPlaced(rest.job.photos, photo, write.body.replaces) },
    };
  }
  if (job?.outcome && isClosingWrite(write)) return withEndingCorrected(rest, job);
  // A poll may have overtaken this reply. Polls are never held to a version, which falls if a backup is restored.
  const isLatest = isActiveStatus(job?.status) && rest.job?.id === job.id && job.version >= rest.job.version;
  return isLatest ? withJob(rest, job) : rest;
}

function entryOf(write) {
  return { id: write.id, jobId: write.jobId, label: `${describe(write).label}, job ${write.reference}` };
}

function withSetAside(work, write, message, extra) {
  return { ...work, setAside: [...work.setAside, { ...entryOf(write), message, ...extra }] };
}

/** The ending that the phone showed was premature, so the server is asked how the job really stands. */
function withClosingRefused(work, write, { message, code }) {
  const isDelivery = write.kind === "step";
  const advice = isDelivery ? " If you delivered the vehicle, call support about your pay." : "";
  const wasTooLate = isDelivery && code === "job_ended";
  const kept = withSetAside(work, write, message + advice, { isDelivery, wasTooLate });
  if (kept.job) return kept;
  const ending = kept.ending?.jobId === write.jobId ? null : kept.ending;
  return { ...kept, ending, unsettled: { id: write.jobId, reference: write.reference, status: "accepted" } };
}

/** Later steps still go: their refusals are how dispatch hears of a loaded vehicle, or of unpaid work. */
function withConflict(work, write, error) {
  if (work.job?.id !== write.jobId) return work;
  // The ending will say why. Until it comes, the step stands, as it does at the roadside.
  if (error.code === "job_ended")
    return { ...work, job: { ...work.job, status: tappedStatus(work.job, [write]) } };
  const message = `"${describe(write).label}" wasn't recorded. ${error.message}`;
  return withNotices(work, [{ id: write.id, kind: "stepRefused", message }]);
}

function withStepRefused(work, write, { message }) {
  const dependsOnIt = (later) =>
    later.kind === "step" && later.jobId === write.jobId && !isClosingWrite(later);
  return withSetAside(
    { ...work, writes: work.writes.filter((later) => !dependsOnIt(later)) },
    write,
    message,
  );
}

/** With no record for them to join, the bytes stay on the phone, and a report goes without its photo. */
function withPhotoRefused(work, write, { message }) {
  const photoId = write.body.id;
  const detach = (later) =>
    later.body.photoId === photoId ? { ...later, body: { ...later.body, photoId: undefined } } : later;
  const photos = work.photos.map((photo) => (photo.id === photoId ? { ...photo, state: "failed" } : photo));
  return withSetAside({ ...work, photos, writes: work.writes.map(detach) }, write, message, {
    heldPhotoId: photoId,
    record: write.body,
  });
}

function withRefusal(work, write, error) {
  const rest = withoutWrite(work, write);
  if (isClosingWrite(write)) return withClosingRefused(rest, write, error);
  if (error.status === 409 && PASSING_KINDS.includes(write.kind)) return withConflict(rest, write, error);
  if (write.kind === "step") return withStepRefused(rest, write, error);
  if (write.kind === "photo") return withPhotoRefused(rest, write, error);
  return withSetAside(rest, write, error.message);
}

async function settle(write, owner, edit) {
  outdateReads();
  await applyNews(owner, edit);
  if (write.kind === "photo") photoQueue.nudge();
  if (isClosingWrite(write)) refreshQueriesAfterJob();
}

async function send(write, owner) {
  const { route, receipt } = describe(write);
  const reply = await api.post(`/jobs/${write.jobId}/${route}`, write.body, { idempotencyKey: write.id });
  await settle(write, owner, (work) => withSuccess(work, write, reply));
  if (receipt) flashToast(receipt);
}

async function refuse(write, owner, error) {
  await settle(write, owner, (work) => withRefusal(work, write, error));
  await refreshAccount();
}

/** Sent ahead of an earlier step or photo, a step would be refused, and a hand-back would misplace the vehicle. */
function needs(write, earlier) {
  if (write.jobId !== earlier.jobId) return false;
  if (write.kind === "dropOff") return earlier.kind === "step" || isClosingWrite(earlier);
  // The server doesn't count a delivery photo that reaches it before Loaded.
  if (earlier.kind === "step" && write.body.stage === "delivery") return true;
  if (earlier.kind === "step") return write.kind === "step" || write.kind === "eta" || isClosingWrite(write);
  if (earlier.kind !== "photo") return false;
  if (write.body.replaces === earlier.body.id) return true;
  return earlier.body.stage === "problem" ? write.body.photoId === earlier.body.id : write.kind === "step";
}

export const writeQueue = createQueue({ waiting: (work) => work.writes, send, refuse, entryOf, needs });
