import { confirmedSide } from "@recovery/common/rules/carriageways";
import { customerStatus } from "@recovery/common/rules/customer-status";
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

/**
 * The built page with the status and code already in it, readable on a poor signal before any script has
 * loaded. The markup holds none of the users' text; that travels as JSON which can't close its element.
 */
export function trackingPageView(html, view, now) {
  const { headline, isOver } = customerStatus(view, now);
  const code = isOver ? "" : `<p>Handover code <strong>${view.handoverCode}</strong></p>`;
  const json = JSON.stringify(view).replaceAll("<", "\\u003c");
  return html.replace(
    "<!--first-view-->",
    () =>
      `<main class="tracking-first"><h1>${headline}</h1>${code}</main>` +
      `<script type="application/json" id="first-view">${json}</script>`,
  );
}
