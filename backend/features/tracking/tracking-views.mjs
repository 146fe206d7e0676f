import { destinationOf, isTrackedStatus, pickupOf } from "@recovery/common/rules/job-steps";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { firstName } from "@recovery/common/rules/typed-text";

import { truckView } from "../jobs/record-views.mjs";
import { pick } from "../../pick.mjs";

export function trackingView(job, { operator, truck, supportPhone }) {
  return {
    ...pick(job, ["status", "reference", "handoverCode"]),
    pickup: pickupOf(job),
    destination: { ...destinationOf(job), town: job.destTown },
    vehicle: pick(job, ["make", "model"]),
    liveLane: Boolean(job.liveLane),
    pickupMovePending: Boolean(job.pendingPickup),
    operator: operator ? { firstName: firstName(operator.name), truckPlate: operator.truckPlate } : null,
    truck: isTrackedStatus(job.status) ? truckView(truck) : null,
    supportPhone,
    supportPhoneDisplay: formatPhoneNumber(supportPhone),
  };
}
