import { etaOf, givenEta, legOf, storedForLeg, toldLatest } from "@recovery/common/rules/eta";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { assignmentEnded, writeToOwnJob } from "../jobs/assignments.mjs";
import { readJobAs } from "../jobs/operator-jobs.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";

/** A figure may wait on a phone until the truck has got there, or until another phone has given a newer one. */
function isOvertaken({ job, now }, at) {
  const lastGivenAt = storedForLeg(job, job.etaGiven)?.at;
  const hasNewer = toMillis(at) < lastGivenAt && lastGivenAt <= toMillis(now);
  return !legOf(job) || at < job.loadedAt || hasNewer;
}

/** The time on show counts as told, so that the new figure can be a slip from it. */
async function keepWhatWasShown(change) {
  const { job, trx, now } = change;
  const truck = await findTruckOf(trx, job);
  const latest = toldLatest(job, truck) ?? etaOf(job, truck, now)?.latest;
  if (latest) change.set({ etaTold: JSON.stringify({ leg: legOf(job), latest: toMillis(latest) }) });
}

export async function giveEta(context, { operator, jobId, key, minutes, at: tappedAt }) {
  const write = { operator, jobId, key, action: "eta", at: tappedAt };
  await writeToOwnJob(context, write, async (change, { assignment, at }) => {
    if (assignment.outcome) throw assignmentEnded(assignment);
    if (isOvertaken(change, at)) return;
    await keepWhatWasShown(change);
    const arriveAt = new Date(toMillis(at) + minutes * MINUTE).toISOString();
    change.set({ etaGiven: JSON.stringify(givenEta(change.job, { arriveAt, at })) });
    change.record("etaGiven", { arriveAt }, { at });
  });
  return { job: await readJobAs(context, { operator, jobId }) };
}
