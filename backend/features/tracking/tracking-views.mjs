import { confirmedSide } from "@recovery/common/rules/carriageways";
import { etaOf } from "@recovery/common/rules/eta";
import { showJob } from "@recovery/common/rules/job-fields";
import { destinationOf, isTrackedStatus, pickupOf } from "@recovery/common/rules/job-steps";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { canCustomerMovePickup } from "@recovery/common/rules/positions";
import { firstName } from "@recovery/common/rules/typed-text";

import { pick } from "../../pick.mjs";
import { isPickupDeserted, vehiclePlaceOf } from "../jobs/custody.mjs";
import { truckView } from "../jobs/record-views.mjs";

/** Once a truck has carried the vehicle, its operator and dispatch say where it is. */
export function isPickupMovable(job) {
  return canCustomerMovePickup(job.status) && !(job.custodyOperatorId || job.droppedOff || job.pickupEmpty);
}

/** Once it has left the pickup and no truck is taking it on. `place` is null when nobody knows it. */
function strandedVehicleView(job) {
  if (!isPickupDeserted(job)) return null;
  const place = vehiclePlaceOf(job);
  return {
    onTruck: Boolean(job.custodyOperatorId),
    place: place && pick(place, ["lat", "lng", "updatedAt"]),
  };
}

export function trackingView(job, { operator, truck, supportPhone, firmName, now }) {
  return {
    ...showJob(job, "customer"),
    firmName,
    eta: etaOf(job, truck, now),
    pickup: pickupOf(job),
    pickupSide: confirmedSide(job),
    destination: { ...destinationOf(job), town: job.destTown },
    vehicle: pick(job, ["make", "model"]),
    strandedVehicle: strandedVehicleView(job),
    pickupMovable: isPickupMovable(job),
    pickupMovePending: Boolean(job.pendingPickup),
    pickupMoveDeclined: Boolean(job.pickupKeptAt),
    operator: operator ? { firstName: firstName(operator.name), truckPlate: operator.truckPlate } : null,
    truck: isTrackedStatus(job.status) ? truckView(truck) : null,
    supportPhone,
    supportPhoneDisplay: formatPhoneNumber(supportPhone),
  };
}
