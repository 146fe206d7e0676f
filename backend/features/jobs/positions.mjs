import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { activeJobsOf, saveLastPositions, saveLocations } from "./position-queries.mjs";
import { truckView } from "./record-views.mjs";

const BETWEEN_BATCHES_MILLIS = 25;

const latestBatches = new WeakMap();

function announceLocation({ live }, job, location) {
  const truck = truckView(location);
  if (isTrackedStatus(job.status)) live.toCustomer(job.id, LIVE.truckMoved, truck);
  live.toStaff(LIVE.truckMoved, { ...truck, jobId: job.id });
}

/** Stores every fix as its operator's last position, and on a job as the truck's. */
async function storeFixes(db, fixesByOperator) {
  // In order of operator, so that two batches lock their rows in the same order.
  const operatorIds = [...fixesByOperator.keys()].sort();
  const fixes = operatorIds.map((operatorId) => ({ ...fixesByOperator.get(operatorId), operatorId }));
  const [active] = await Promise.all([activeJobsOf(db, operatorIds), saveLastPositions(db, fixes)]);
  const jobs = new Map(active.map((job) => [job.assignedOperatorId, job]));
  const locations = fixes.flatMap((fix) => {
    const job = jobs.get(fix.operatorId);
    return job ? [{ ...fix, jobId: job.id, assignmentId: job.assignmentId }] : [];
  });
  return { jobs, saved: locations.length > 0 ? await saveLocations(db, locations) : [] };
}

/** Stores and announces the fixes. Answers jobs by operator. */
async function saveBatch(context, fixesByOperator) {
  const { jobs, saved } = await inTransaction(context, (db) => storeFixes(db, fixesByOperator));
  for (const location of saved) announceLocation(context, jobs.get(location.operatorId), location);
  return jobs;
}

/** Fixes that arrive during or just after one durable write share the next, so load makes bigger batches. */
function openBatch(context) {
  const last = latestBatches.get(context);
  if (last?.isOpen) return last;
  const batch = { isOpen: true, fixes: new Map() };
  const due = Promise.all([last?.rested, nextTurn()]);
  batch.saved = due.then(() => {
    batch.isOpen = false;
    return saveBatch(context, batch.fixes);
  });
  // SQLite has committed by the next turn and rests after that. PostgreSQL's round trips count as the rest.
  const rest = due.then(() => nextTurn()).then(() => sleep(BETWEEN_BATCHES_MILLIS));
  batch.rested = Promise.allSettled([batch.saved, rest]);
  latestBatches.set(context, batch);
  return batch;
}

/** A repeat keeps the time at which it first arrived, so that it can't pass for a newer fix. */
function firstReceivedAt(context, { operator, key }) {
  const now = isoNow(context);
  return key ? runOnce(context, { ownerId: operator.id, key, action: "position" }, () => now) : now;
}

export async function recordPosition(context, { operator, key, fix }) {
  const receivedAt = await firstReceivedAt(context, { operator, key });
  // An old fix keeps its age, since the customer is shown it.
  const updatedAt = fix.at && fix.at < receivedAt ? fix.at : receivedAt;
  const { fixes, saved } = openBatch(context);
  const overtaken = fixes.get(operator.id)?.updatedAt > updatedAt;
  if (!overtaken)
    fixes.set(operator.id, { lat: fix.lat, lng: fix.lng, heading: fix.heading ?? null, updatedAt });
  const job = (await saved).get(operator.id);
  return { job: job ? { id: job.id, version: job.version } : null };
}
