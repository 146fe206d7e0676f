// A simulated operator, who acts only on what the phone shows and notes each thing that it confirms.
import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";

import { nextStep, PHOTO_LIMITS, photosFor } from "@recovery/common/rules/job-steps";

import {
  acceptOffer,
  deliverWithCode,
  deliverWithPhotos,
  dismissEnding,
  dropOffVehicle,
  recordContact,
  reportProblem,
  takeStep,
} from "@/state/job/job-actions";
import { addPhoto } from "@/state/job/photo-actions";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { eventually, setSignal } from "../phone";
import { power } from "../power";
import { CAMERA_URI, flushQueue } from "../shift";
import { custodyFaults, intervene, INTERVENTION_ODDS, sortOut } from "./dispatcher";
import { returnToDuty, riskMishap, sufferMishap } from "./hazards";

const PLAN_ODDS = { code: 0.35, photo: 0.35, retroactive: 0.12, handBack: 0.18 };
const DEAD_SPOT_TURNS = 4;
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
  const lacks = (stage) => photosFor(shown, stage).length < PHOTO_LIMITS[stage].min;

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

async function takeTurn(shift, record) {
  const shown = getActiveJob();
  const isShown = shown?.id === record.job.id;
  if (isShown) await tap(shift, record, chooseTap(shift, record, shown));
  // Read from the phone, since a tap may be saved just as the app is killed.
  const { ending } = getWork();
  record.wasLoaded ||= isShown && getActiveJob()?.status === "loaded";
  record.wasDelivered ||= ending?.jobId === record.job.id && ending.outcome === "delivered";
}

/** The operator works on with no signal, and at some point dispatch acts on the job. */
async function crossDeadSpot(shift, record) {
  const { dice } = shift;
  const workFor = async (turns) => {
    for (let turn = 0; turn < turns; turn += 1) await takeTurn(shift, record);
  };
  setSignal(false);
  await workFor(dice.upTo(DEAD_SPOT_TURNS));
  await intervene(shift, record);
  await workFor(dice.upTo(DEAD_SPOT_TURNS));
  if (dice.chance(0.3)) await dropOffVehicle(record.job).catch(() => {});
  await catchUp(shift);
}

/** Gives the signal back, and waits until the phone has sent everything and heard everything. */
export async function catchUp(shift) {
  setSignal(true);
  await eventually(async () => {
    await returnToDuty(shift);
    await flushQueue();
    expect(getWork().writes).toEqual([]);
    expect(await refreshAccount()).toBe(true);
  });
}

async function finish(shift, record) {
  const isHeld = getWork().custody.length > 0;
  if (record.intervention || isHeld) {
    await catchUp(shift);
    record.custodyFaults = custodyFaults(shift, record, await shift.backend.readJob(record.job.id));
    await dropOffVehicle(record.job);
    await sortOut(shift, record);
  }
  if (isHeld) shift.count("vehiclesHeld");
  await dismissEnding();
  return record;
}

/** Runs one job until the phone shows that it is over. Its queue may still be full, as the next job begins. */
export async function workJob(shift) {
  const { backend, dice } = shift;
  const plan = dice.pick(PLAN_ODDS) ?? "photo";
  const finishesEarly = plan === "retroactive" || plan === "handBack";
  const finishAt = finishesEarly ? ["accepted", "enRoute", "arrived", "loaded"][dice.upTo(3)] : "loaded";
  const record = { job: await backend.addJob(), plan, finishAt, confirmed: [], calls: 0, custodyFaults: [] };
  const { id } = record.job;
  let wasShown = false;

  for (let turn = 0; turn < MOST_TURNS; turn += 1) {
    await riskMishap(shift);
    await returnToDuty(shift);
    if (getWork().ending?.jobId === id) return finish(shift, record);

    if (getActiveJob()?.id === id) {
      wasShown = true;
      const intervention = !record.intervention && dice.pick(INTERVENTION_ODDS);
      if (intervention) await crossDeadSpot(shift, Object.assign(record, { intervention }));
      else await takeTurn(shift, record);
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
