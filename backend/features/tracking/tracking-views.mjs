import { customerStatus } from "@recovery/common/rules/customer-status";
import { destinationOf, isTrackedStatus, pickupOf } from "@recovery/common/rules/job-steps";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { firstName } from "@recovery/common/rules/typed-text";

import { pick } from "../../pick.mjs";
import { truckView } from "../jobs/record-views.mjs";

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

/**
 * The built page with the status and code already in it, readable on a poor signal before any script has
 * loaded. The markup holds none of the users' text; that travels as JSON which can't close its element.
 */
export function trackingPageView(html, view) {
  const { headline, isOver } = customerStatus(view);
  const code = isOver ? "" : `<p>Handover code <strong>${view.handoverCode}</strong></p>`;
  const json = JSON.stringify(view).replaceAll("<", "\\u003c");
  return html.replace(
    "<!--first-view-->",
    () =>
      `<main class="tracking-first"><h1>${headline}</h1>${code}</main>` +
      `<script type="application/json" id="first-view">${json}</script>`,
  );
}
