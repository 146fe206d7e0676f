import { setImmediate as nextTurn } from "node:timers/promises";

import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";

import { activeJobsOf, saveLocations } from "../db/live-locations.mjs";
import { truckView } from "../views/job-records.mjs";
import { isoNow } from "./clock.mjs";

const openBatches = new WeakMap();

function announceLocation({ live }, job, location) {
  const truck = truckView(location);
  if (isTrackedStatus(job.status)) live.toCustomer(job.id, LIVE.truckMoved, truck);
  live.toStaff(LIVE.truckMoved, { ...truck, jobId: job.id });
}

/** Stores the fixes of those who are on a job, and answers their jobs by operator. */
async function saveBatch(context, fixes) {
  // In order of operator, so that two batches lock their rows in the same order.
  const operatorIds = [...fixes.keys()].sort();
  const active = await activeJobsOf(context.db, operatorIds);
  const jobs = new Map(active.map((job) => [job.assignedOperatorId, job]));
  const locations = operatorIds
    .filter((operatorId) => jobs.has(operatorId))
    .map((operatorId) => {
      const { id: jobId, assignmentId } = jobs.get(operatorId);
      return { ...fixes.get(operatorId), operatorId, jobId, assignmentId };
    });
  const saved = locations.length > 0 ? await saveLocations(context.db, locations) : [];
  for (const location of saved) announceLocation(context, jobs.get(location.operatorId), location);
  return jobs;
}

/** Fixes that arrive together share one durable write, so a slow disk makes bigger batches, not a queue. */
function openBatch(context) {
  if (!openBatches.has(context)) {
    const fixes = new Map();
    const saved = nextTurn().then(() => {
      openBatches.delete(context);
      return saveBatch(context, fixes);
    });
    openBatches.set(context, { fixes, saved });
  }
  return openBatches.get(context);
}

export async function recordPosition(context, { operator, fix }) {
  const now = isoNow(context);
  // An old fix keeps its age, since the customer is shown it.
  const updatedAt = fix.at && fix.at < now ? fix.at : now;
  const { fixes, saved } = openBatch(context);
  const overtaken = fixes.get(operator.id)?.updatedAt > updatedAt;
  if (!overtaken)
    fixes.set(operator.id, { lat: fix.lat, lng: fix.lng, heading: fix.heading ?? null, updatedAt });
  const job = (await saved).get(operator.id);
  return { job: job ? { id: job.id, version: job.version } : null };
}
