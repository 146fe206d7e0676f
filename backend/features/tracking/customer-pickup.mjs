// What the customer can tell us of where the vehicle is.
import { isSamePlace, metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { CUSTOMER_MOVE_LIMIT_METRES } from "@recovery/common/rules/positions";
import { isInsideArea, isRough } from "@recovery/common/rules/rough-places";
import { HOUR } from "@recovery/common/rules/time-spans";

import { countAttempt } from "../../auth/rate-limits.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { BY_CUSTOMER, changeJobAlone } from "../jobs/job-change.mjs";
import { movePickup, namePickup, setPickupSide } from "../jobs/pickups.mjs";
import { isPickupMovable } from "./tracking-views.mjs";
import { requireTrackedJob } from "./tracking.mjs";

// Each change alerts the operator and lengthens the timeline, and whoever has the link can make one.
const CHANGES_PER_HOUR = 300;

async function jobToChange(context, token) {
  const job = await requireTrackedJob(context, token);
  await countAttempt(context, { key: `pickup-move:${job.id}`, max: CHANGES_PER_HOUR, windowMillis: HOUR });
  return job;
}

function changePickup(context, { id: jobId, trackingToken }, work) {
  return changeJobAlone(context, { jobId, actor: BY_CUSTOMER }, (change) => {
    const { job } = change;
    // The number may have been corrected since the link was checked.
    if (job.trackingToken !== trackingToken) throw notFound();
    if (!isPickupMovable(job)) {
      throw conflict("conflict", "The pickup can't be moved now. Call us if it is wrong.");
    }
    return work(change);
  });
}

function needsDispatch(job, fix) {
  if (job.liveLane) return true;
  const area = { ...pickupOf(job), radiusMetres: job.pickupRadiusMetres };
  if (isRough(area.radiusMetres) && isInsideArea(fix, area)) return false;
  return metresBetween({ lat: job.confirmedLat, lng: job.confirmedLng }, fix) > CUSTOMER_MOVE_LIMIT_METRES;
}

function moveOrAsk(change, pin, { lat, lng, accuracy = null }) {
  const { job, now } = change;
  const to = { lat, lng };
  if (job.pickupKeptAt) change.set({ pickupKeptAt: null });
  if (isSamePlace(to, pickupOf(job)) && !isRough(job.pickupRadiusMetres)) {
    if (job.pendingPickup) change.set({ pendingPickup: null });
    return "moved";
  }
  if (!needsDispatch(job, { ...to, accuracy })) {
    movePickup(change, pin);
    return "moved";
  }
  change.set({ pendingPickup: JSON.stringify({ ...to, accuracy, at: now }) });
  change.record("pinMoveRequested", { from: pickupOf(job), to });
  return "pending";
}

export async function movePickupAsCustomer(context, { token, place }) {
  const job = await jobToChange(context, token);
  const pin = await namePickup(context, job, { lat: place.lat, lng: place.lng });
  return { result: await changePickup(context, job, (change) => moveOrAsk(change, pin, place)) };
}

export async function readSides(context, token) {
  const sides = await context.streetMap.sidesAt(pickupOf(await requireTrackedJob(context, token)));
  return { sides: sides.map(({ side, label }) => ({ side, label })) };
}

export async function confirmSide(context, { token, side }) {
  const job = await jobToChange(context, token);
  const sides = await context.streetMap.sidesAt(pickupOf(job));
  const pin = await namePickup(context, job, {
    ...pickupOf(job),
    radiusMetres: job.pickupRadiusMetres,
    side,
  });
  await changePickup(context, job, (change) => {
    if (
      !sides.some((offered) => offered.side === side) ||
      !isSamePlace(pickupOf(job), pickupOf(change.job))
    ) {
      throw conflict("conflict", "The pin isn't on a road with that side. Check the map, or call us.");
    }
    const from = change.job.pickupSide;
    if (from === side) return;
    setPickupSide(change, pin);
    change.record("detailsChanged", { changes: [{ field: "pickupSide", from, to: side }] });
  });
  return { side };
}
