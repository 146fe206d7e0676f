// Steps, photo records, reports and contact records, in the order that they were tapped.
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { isActiveStatus } from "@recovery/common/rules/job-steps";

import { api } from "@/services/api-client";
import { refreshQueriesAfterJob } from "@/state/query-client";
import { refreshAccount } from "@/state/session/session-store";
import { applyNews, outdateReads } from "@/state/work/job-sync";
import { isClosingWrite, withEndingCorrected, withJob, withNotices } from "@/state/work/work-changes";

import { createQueue } from "./create-queue";
import { photoQueue, withPhotoRecord } from "./photo-queue";

const ROUTES = { step: "status", photo: "photos", problem: "problems", contact: "contacts" };
const LABELS = {
  step: ({ status }) => statusLabel(status),
  photo: () => "Photo",
  problem: ({ handBack }) => (handBack ? "Hand back" : "Problem report"),
  contact: ({ kind }) => `Record of a ${kind}`,
};

const withoutWrite = (work, write) => ({ ...work, writes: work.writes.filter(({ id }) => id !== write.id) });

function withSuccess(work, write, { job, photo }) {
  const rest = withoutWrite(work, write);
  if (photo) return withPhotoRecord(rest, write.jobId, photo);
  if (job?.outcome && isClosingWrite(write)) return withEndingCorrected(rest, job);
  return isActiveStatus(job?.status) && rest.job?.id === job.id ? withJob(rest, job) : rest;
}

function entryOf({ id, jobId, kind, body, reference }) {
  return { id, jobId, label: `${LABELS[kind](body)}, job ${reference}` };
}

function withSetAside(work, write, message, extra) {
  return { ...work, setAside: [...work.setAside, { ...entryOf(write), message, ...extra }] };
}

/** The ending that the phone showed was premature, so the server is asked how the job really stands. */
function withClosingRefused(work, write, { message }) {
  const isDelivery = write.kind === "step";
  const advice = isDelivery ? " If you delivered the vehicle, call support about your pay." : "";
  const kept = withSetAside(work, write, message + advice, { isDelivery });
  if (kept.job) return kept;
  const ending = kept.ending?.jobId === write.jobId ? null : kept.ending;
  return { ...kept, ending, unsettled: { id: write.jobId, reference: write.reference, status: "accepted" } };
}

function withStepRefused(work, write, error) {
  // A queued Delivered still goes: its refusal is how dispatch hears of work that may be unpaid.
  const dependsOnIt = (later) =>
    later.kind === "step" && later.jobId === write.jobId && !isClosingWrite(later);
  const rest = { ...work, writes: work.writes.filter((later) => !dependsOnIt(later)) };
  if (error.status !== 409) return withSetAside(rest, write, error.message);
  // The ending tells the operator why a job that has gone took no more steps.
  if (error.code === "job_ended" || rest.job?.id !== write.jobId) return rest;
  const message = `"${LABELS.step(write.body)}" wasn't recorded. ${error.message}`;
  return withNotices(rest, [{ id: write.id, kind: "stepRefused", message }]);
}

/** With no record for them to join, the bytes stay on the phone, and a report goes without its photo. */
function withPhotoRefused(work, write, { message }) {
  const photoId = write.body.id;
  const detach = (later) =>
    later.body.photoId === photoId ? { ...later, body: { ...later.body, photoId: undefined } } : later;
  const photos = work.photos.map((photo) => (photo.id === photoId ? { ...photo, state: "failed" } : photo));
  return withSetAside({ ...work, photos, writes: work.writes.map(detach) }, write, message, {
    heldPhotoId: photoId,
  });
}

function withRefusal(work, write, error) {
  const rest = withoutWrite(work, write);
  if (isClosingWrite(write)) return withClosingRefused(rest, write, error);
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
  const path = `/jobs/${write.jobId}/${ROUTES[write.kind]}`;
  const reply = await api.post(path, write.body, { idempotencyKey: write.id });
  await settle(write, owner, (work) => withSuccess(work, write, reply));
}

async function refuse(write, owner, error) {
  await settle(write, owner, (work) => withRefusal(work, write, error));
  await refreshAccount();
}

/** Sent ahead of an earlier step or photo, a step would be refused, and a hand-back would misplace the vehicle. */
function needs(write, earlier) {
  if (write.jobId !== earlier.jobId) return false;
  if (earlier.kind === "step") return write.kind === "step" || isClosingWrite(write);
  if (earlier.kind !== "photo") return false;
  return earlier.body.stage === "problem" ? write.body.photoId === earlier.body.id : write.kind === "step";
}

export const writeQueue = createQueue({ waiting: (work) => work.writes, send, refuse, entryOf, needs });
