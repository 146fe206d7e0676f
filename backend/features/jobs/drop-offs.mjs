import { pickupOf } from "@recovery/common/rules/job-steps";

import { assignmentsOfJob } from "./assignment-queries.mjs";
import { writeToOwnJob } from "./assignments.mjs";
import {
  desertPickup,
  isSameSpot,
  NO_CUSTODY,
  tappedPlace,
  vehiclePlaceFields,
  vehiclePlaceOf,
} from "./custody.mjs";
import { handBack } from "./hand-back.mjs";
import { readHeldVehicles, readJobAs } from "./operator-jobs.mjs";
import { movePickup, nameVehiclePlace } from "./pickups.mjs";

/** A truck that has been sent, or an offer that dispatch has made, follows the vehicle when it can. */
function followVehicle(change, pin) {
  const { job } = change;
  // With no position, a second truck that has arrived is taken to be there for the handover.
  const isThere = pin ? isSameSpot(pin, pickupOf(job)) : job.status === "arrived" && !job.pickupEmpty;
  if (isThere) return change.set({ pickupEmpty: 0, pickupRetyped: null });
  if (!pin || job.status === "handedBack") return desertPickup(change);
  change.set({ pickupEmpty: 1 });
  movePickup(change, pin);
}

/** The vehicle is off the truck. `pin` is from `nameVehiclePlace`, or null; `place` is in words. */
export function leaveVehicle(change, { pin, place = null, at, operatorName }) {
  const { job, actor } = change;
  const droppedOff = {
    at,
    place,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    by: actor.role,
    operatorName,
  };
  change.record("droppedOff", droppedOff, { at, assignmentId: job.custodyAssignmentId });
  change.set({ ...NO_CUSTODY, droppedOff: JSON.stringify(droppedOff) });
  change.set(vehiclePlaceFields(pin && { ...pin, updatedAt: at }));
  if (!job.endedAt) followVehicle(change, pin);
}

/** Whether this assignment carried the vehicle last, and it counts as off the truck but has no pin. */
async function isLeftUnplacedBy({ trx, job }, assignment) {
  if (job.custodyOperatorId || job.deliveryClaim || job.status === "delivered") return false;
  if (job.droppedOff && vehiclePlaceOf(job)) return false;
  return (await assignmentsOfJob(trx, job.id)).findLast(({ loadedAt }) => loadedAt)?.id === assignment.id;
}

export async function dropOff(context, { operator, jobId, key, tap }) {
  const pin = await nameVehiclePlace(context, tappedPlace(tap));
  await writeToOwnJob(
    context,
    { operator, jobId, key, action: "drop-off", at: tap.at },
    async (change, { assignment, at }) => {
      const { job } = change;
      const recorded = JSON.parse(job.droppedOff);
      if (job.custodyOperatorId !== operator.id) {
        const isNews = pin || !recorded;
        if (!isNews || !(await isLeftUnplacedBy(change, assignment))) return;
      }
      if (job.status === "loaded") {
        // Dispatch gave the job back as loaded before this tap got through.
        if (!job.resumes || at < job.loadedAt) return;
        await handBack(change, { reason: "Dropped off" });
      }
      leaveVehicle(change, { pin, place: tap.place ?? recorded?.place, at, operatorName: operator.name });
    },
  );
  return {
    job: await readJobAs(context, { operator, jobId }),
    custody: await readHeldVehicles(context, operator.id),
  };
}
