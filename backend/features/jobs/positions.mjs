import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";
import { fixTime, movesTruck, standsForVehicle } from "@recovery/common/rules/positions";

import { createBatcher } from "../../batcher.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { writeTogether } from "../../db/transaction.mjs";
import { isSameSpot, vehiclePlaceFields, vehiclePlaceOf } from "./custody.mjs";
import {
  activeJobsWithTrucks,
  heldVehiclesOf,
  saveLastPositions,
  saveLocations,
  saveVehiclePlace,
} from "./position-queries.mjs";
import { truckView } from "./record-views.mjs";

const BETWEEN_BATCHES_MILLIS = 25;

const batchers = new WeakMap();

/** Of an operator's phones, only the one that last accepted or took a step shares its position. */
const isShared = (fix, job) => !job?.sharingSession || job.sharingSession === fix.session;

/** Which of the fixes, in order of arrival, replaces the stored position; nothing if none does. */
function winningFix(stored, fixes, now) {
  const held = stored?.updatedAt ? { ...stored, at: stored.updatedAt } : undefined;
  const winner = fixes.reduce((best, fix) => (movesTruck(best, fix, now) ? fix : best), held);
  return winner === held ? undefined : { ...winner, updatedAt: winner.at };
}

function locationRow({ operatorId, lat, lng, heading, accuracy, updatedAt }, job) {
  return {
    operatorId,
    lat,
    lng,
    heading,
    accuracy,
    updatedAt,
    jobId: job.id,
    assignmentId: job.assignmentId,
  };
}

/**
 * A vehicle goes where its truck goes, also after the job has left that truck. Once the truck drives off on
 * another job the place is unknown: it may have been unloaded unreported, and the route is another customer's.
 */
async function followHeldVehicles(trx, fixesByOperator, now) {
  for (const job of await heldVehiclesOf(trx, [...fixesByOperator.keys()])) {
    const usable = fixesByOperator
      .get(job.custodyOperatorId)
      .filter((fix) => isShared(fix, job) && standsForVehicle(fix, { loadedAt: job.loadedAt, at: now }));
    const known = vehiclePlaceOf(job);
    const place = winningFix(known, usable, now);
    if (!place) continue;
    if (!job.hasHadAnotherJob) await saveVehiclePlace(trx, job, vehiclePlaceFields(place));
    else if (known && !isSameSpot(known, place)) await saveVehiclePlace(trx, job, vehiclePlaceFields(null));
  }
}

/** Stores each operator's last position, and on a job the truck's. Answers `{ job, moved }` by operator. */
async function storeFixes(trx, fixes, now) {
  // In order of operator, so that two batches lock their rows in the same order.
  const operatorIds = [...new Set(fixes.map((fix) => fix.operatorId))].sort();
  const fixesByOperator = new Map(operatorIds.map((id) => [id, []]));
  for (const fix of fixes) fixesByOperator.get(fix.operatorId).push(fix);
  const jobs = new Map(
    (await activeJobsWithTrucks(trx, operatorIds)).map((job) => [job.assignedOperatorId, job]),
  );

  const outcomes = new Map();
  for (const [operatorId, theirs] of fixesByOperator) {
    const job = jobs.get(operatorId);
    const shared = theirs.filter((fix) => isShared(fix, job));
    outcomes.set(operatorId, { job, moved: winningFix(job, shared, now) });
  }
  const moves = [...outcomes.values()].filter(({ moved }) => moved);
  const locations = moves.filter(({ job }) => job).map(({ job, moved }) => locationRow(moved, job));
  if (moves.length > 0)
    await saveLastPositions(
      trx,
      now,
      moves.map(({ moved }) => moved),
    );
  if (locations.length > 0) await saveLocations(trx, now, locations);
  await followHeldVehicles(trx, fixesByOperator, now);
  return outcomes;
}

function batcherOf(context) {
  if (!batchers.has(context)) {
    const store = (trx, fixes) => storeFixes(trx, fixes, isoNow(context));
    const run = (fixes) =>
      writeTogether(context, fixes, store).then(
        (stored) => new Map(fixes.map((fix, index) => [fix, stored[index]])),
      );
    batchers.set(context, createBatcher(run, { restMillis: BETWEEN_BATCHES_MILLIS }));
  }
  return batchers.get(context);
}

function announceLocation({ live }, job, location) {
  const truck = truckView(location);
  if (isTrackedStatus(job.status)) live.toCustomer(job.id, LIVE.truckMoved, truck);
  live.toStaff(LIVE.truckMoved, { ...truck, jobId: job.id });
}

/** A repeat keeps the time at which it first arrived, so that it can't pass for a newer fix. */
function firstReceivedAt(context, { operator, key }) {
  const now = isoNow(context);
  return key ? runOnce(context, { ownerId: operator.id, key, action: "position" }, () => now) : now;
}

export async function recordPosition(context, { operator, session, key, fix: sent }) {
  const { lat, lng, heading = null, accuracy = null } = sent;
  const at = fixTime(sent.at, await firstReceivedAt(context, { operator, key }));
  const fix = { operatorId: operator.id, session, lat, lng, heading, accuracy, at };
  const stored = await batcherOf(context).add(fix);
  const { job, moved } = (await stored.get(fix)).get(operator.id);
  if (!job) return { job: null };
  if (moved?.at === at) announceLocation(context, job, moved);
  return { job: { id: job.id, version: job.version }, ...(!isShared(fix, job) && { sharing: false }) };
}
