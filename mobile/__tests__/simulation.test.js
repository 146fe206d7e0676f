// Drives the phone's real queue against a real backend through every kind of failure.
// SIMULATION_JOBS sets the size and SIMULATION_SEED the dice. Races between requests are left to real time.
import { MINUTE } from "@recovery/common/rules/time-spans";

import { getWork } from "@/state/work/work-store";

import { bodyOf, caller, withBackend } from "../jest/backend";
import { files, purgeCache } from "../jest/fakes/expo-file-system";
import { coldStart, eventually } from "../jest/phone";
import { startShift, stepsOf } from "../jest/shift";
import { createDice } from "../jest/simulation/dice";
import { catchUp, workJob } from "../jest/simulation/driver";
import { spoilRequests, sufferMishap } from "../jest/simulation/hazards";

// Each shift has its own operator, who stays within the hourly limit on uploads.
const JOBS_PER_SHIFT = 25;
const JOBS = Number(process.env.SIMULATION_JOBS) || JOBS_PER_SHIFT;
const FIRST_SEED = Number(process.env.SIMULATION_SEED) || 1;
const SHIFTS = Array.from({ length: Math.ceil(JOBS / JOBS_PER_SHIFT) }, (_, index) => ({
  seed: FIRST_SEED + index,
  jobs: Math.min(JOBS_PER_SHIFT, JOBS - index * JOBS_PER_SHIFT),
}));
/** A job that is given out again starts again. */
const REPEATED_STEPS = { reassignment: ["accepted"], givenAgain: ["accepted", "enRoute", "arrived"] };

const backend = withBackend({ canCrash: true });
const tally = {};
const count = (name, times = 1) => void (tally[name] = (tally[name] ?? 0) + times);
const doubled = (values) => values.filter((value, index) => values.indexOf(value) !== index);

afterAll(() => {
  if (process.env.SIMULATION_JOBS) process.stdout.write(`${JSON.stringify(tally, null, 2)}\n`);
});

async function earnedJobIds({ email, password }) {
  const { token } = await bodyOf(backend.anyone.post("/auth/login", { email, password }));
  const ids = [];
  let query = "";
  for (;;) {
    const { entries, nextCursor } = await bodyOf(caller(backend.url, token).get(`/earnings${query}`));
    ids.push(...entries.map(({ jobId }) => jobId));
    if (!nextCursor) return ids;
    query = `?before=${encodeURIComponent(nextCursor)}`;
  }
}

/** Everything wrong with what the server holds for one job. */
function faultsOf({ confirmed, calls, intervention, custodyFaults }, job, earnedIds) {
  const confirmedOf = (kind) => confirmed.map((done) => done[kind]).filter(Boolean);
  const steps = stepsOf(job);
  const uploaded = job.photos.filter(({ mediaUrl }) => mediaUrl).map(({ id }) => id);
  const reports = job.reports.map(({ text }) => text);
  // Dispatch may take a job from under a step that has yet to arrive, but must then hear of Loaded and Delivered.
  const tellsOf =
    (step) =>
    ({ kind, detail }) =>
      kind === "stepRefused" ? detail.status === step : kind === "deliveryRefused" && step === "delivered";
  const isExcused = (step) =>
    intervention && (["enRoute", "arrived"].includes(step) || job.timeline.some(tellsOf(step)));
  const earnings = earnedIds.filter((id) => id === job.id).length;
  for (const kind of ["step", "photo", "report"]) count(`${kind}sConfirmed`, confirmedOf(kind).length);
  count("deliveries", earnings);

  const faults = {
    custody: custodyFaults,
    stillHeld: job.custody ? [job.custody] : [],
    lostSteps: confirmedOf("step").filter((step) => !steps.includes(step) && !isExcused(step)),
    lostPhotos: confirmedOf("photo").filter((id) => !uploaded.includes(id)),
    photosWithoutBytes: job.photos.filter(({ mediaUrl }) => !mediaUrl),
    lostReports: confirmedOf("report").filter((text) => !reports.includes(text)),
    doubledSteps: doubled(steps.filter((step) => !REPEATED_STEPS[intervention]?.includes(step))),
    doubledPhotos: doubled(job.photos.map(({ mediaUrl }) => mediaUrl)),
    doubledReports: doubled(reports),
    doubledContacts: job.contacts.slice(calls),
    doubledTexts: intervention ? [] : doubled(job.messages.map(({ kind }) => kind)),
    wrongEarnings: earnings === Number(job.status === "delivered") ? [] : [earnings],
  };
  return Object.entries(faults)
    .filter(([, found]) => found.length)
    .map(([fault, found]) => ({ reference: job.reference, intervention, fault, found }));
}

test.each(SHIFTS)(
  "$jobs jobs with seed $seed: no vehicle or confirmed tap is lost, nothing is doubled, and each delivery has one earning",
  async ({ seed, jobs }) => {
    const rival = await backend.addOperator();
    const operator = await startShift(backend);
    const shift = { backend, operator, rival, count, dice: createDice(seed), networkDice: createDice(-seed) };
    const mendNetwork = spoilRequests(shift);

    const records = [];
    while (records.length < jobs) {
      records.push(await workJob(shift));
      // However the dice fall, each shift meets these once with work still queued.
      const certain = ["serverKill", "endedSession", "appKill"][records.length - 1];
      if (certain) await sufferMishap(shift, certain);
    }

    mendNetwork();
    await catchUp(shift);
    await eventually(() => expect(getWork()).toMatchObject({ job: null, custody: [], photos: [] }));

    const earnedIds = [...(await earnedJobIds(operator)), ...(await earnedJobIds(rival))];
    const faults = [];
    for (const record of records)
      faults.push(...faultsOf(record, await backend.readJob(record.job.id), earnedIds));
    expect(faults).toEqual([]);
    expect(getWork().setAside.filter(({ isDelivery }) => !isDelivery)).toEqual([]);
    await coldStart();
    purgeCache();
    expect([...files.keys()]).toEqual([]);
    count("jobs", jobs);
  },
  10 * MINUTE,
);
