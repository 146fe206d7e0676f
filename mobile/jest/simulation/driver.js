// A simulated operator, who acts only on what the phone shows and notes each thing that it confirms.
import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";

import { countPhotos, nextStep, PHOTO_LIMITS } from "@recovery/common/rules/job-steps";

import {
  acceptOffer,
  deliverWithCode,
  deliverWithPhotos,
  dismissEnding,
  recordContact,
  reportProblem,
  takeStep,
} from "@/state/job/job-actions";
import { addPhoto } from "@/state/job/photo-actions";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { setSignal } from "../phone";
import { power } from "../power";
import { CAMERA_URI, flushQueue } from "../shift";
import { returnToDuty, riskMishap, sufferMishap } from "./hazards";

const PLAN_ODDS = { code: 0.35, photo: 0.35, retroactive: 0.12, handBack: 0.18 };
const MEDDLING_ODDS = { cancellation: 0.01, reassignment: 0.01 };
const KILL_MID_TAP_ODDS = 0.03;
const MOST_TURNS = 500;

/** The next tap, as a function that resolves to what the phone has confirmed. */
function chooseTap({ dice }, record, shown) {
  const { job, plan, finishAt } = record;
  const photo = (stage) => async () => ({ photo: await addPhoto({ stage, uri: CAMERA_URI }) });
  const step = (status, take) => () => take().then(() => ({ step: status }));
  const report = (handBack) => async () => {
    const text = `Sample report ${randomUUID()}`;
    await reportProblem({ category: "other", text, handBack });
    return { report: text };
  };
  const lacks = (stage) => countPhotos(shown.photos, stage) < PHOTO_LIMITS[stage].min;

  const aside = dice.pick({ report: 0.05, call: 0.05 });
  if (aside === "report") return report(false);
  if (aside === "call") {
    record.calls += 1;
    return () => recordContact({ kind: "call" });
  }
  if (shown.status !== finishAt) {
    const status = nextStep(shown.status);
    return status === "loaded" && lacks("load") ? photo("load") : step(status, () => takeStep(status));
  }
  if (plan === "handBack") return report(true);
  if (plan === "code") return step("delivered", () => deliverWithCode(job.handoverCode));
  if (lacks("delivery")) return photo("delivery");
  return step("delivered", () => deliverWithPhotos({ retroactive: plan === "retroactive" }));
}

async function tap(shift, record, act) {
  let isAlive = true;
  const tapping = act().then(
    (confirmed) => confirmed && isAlive && power.isOn && record.confirmed.push(confirmed),
    // A refused tap promised nothing, and the operator tries again.
    () => {},
  );
  if (!shift.dice.chance(KILL_MID_TAP_ODDS)) return tapping;
  for (let turns = shift.dice.upTo(3); turns > 0; turns -= 1) await nextTurn();
  isAlive = false;
  await sufferMishap(shift, "appKill");
}

/** Dispatch takes the job away, whatever the phone has yet to send. */
async function meddle({ backend, rival, count }, record, kind) {
  const act = (action, body) => backend.staff.post(`/dispatch/jobs/${record.job.id}/${action}`, body);
  const isUnsent = (step) =>
    getWork().writes.some(({ jobId, body }) => jobId === record.job.id && body.status === step);
  const stepsAtRisk = ["enRoute", "arrived", "loaded", "delivered"].filter(
    (step) => isUnsent(step) || !record.confirmed.some((done) => done.step === step),
  );
  const { status } = await (kind === "cancellation"
    ? act("cancel", { reason: "Sample reason", dropOff: "Sample yard" })
    : act("reassign", { operatorId: rival.id }));
  if (status >= 300) return;
  if (kind === "reassignment") await act("deliver", { note: "Finished by another truck" });
  Object.assign(record, { meddling: kind, stepsAtRisk });
  count(kind);
}

/** Runs one job until the phone shows that it is over. Its queue may still be full, as the next job begins. */
export async function workJob(shift) {
  const { backend, dice } = shift;
  const plan = dice.pick(PLAN_ODDS) ?? "photo";
  const finishesEarly = plan === "retroactive" || plan === "handBack";
  const finishAt = finishesEarly ? ["accepted", "enRoute", "arrived", "loaded"][dice.upTo(3)] : "loaded";
  const record = {
    job: await backend.addJob(),
    plan,
    finishAt,
    confirmed: [],
    calls: 0,
    meddling: null,
    stepsAtRisk: [],
  };
  const { id } = record.job;
  let wasShown = false;

  for (let turn = 0; turn < MOST_TURNS; turn += 1) {
    await riskMishap(shift);
    await returnToDuty(shift);
    const shown = getActiveJob();
    wasShown ||= shown?.id === id;
    if (getWork().ending?.jobId === id) {
      await dismissEnding();
      return record;
    }

    if (shown?.id === id) {
      const meddling = !record.meddling && dice.pick(MEDDLING_ODDS);
      if (meddling) await meddle(shift, record, meddling);
      await tap(shift, record, chooseTap(shift, record, shown));
      if (dice.chance(0.4)) await flushQueue();
    } else if (wasShown) {
      await refreshAccount();
    } else {
      setSignal(true);
      await tap(shift, record, () => acceptOffer(id).then(() => null));
    }
  }
  throw new Error(`The phone is stuck on a job: ${JSON.stringify(getWork())}`);
}
