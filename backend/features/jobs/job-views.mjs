import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { pick, pickFlags } from "../../pick.mjs";
import { approximateTrip } from "../offers/offer-views.mjs";
import { operatorMessageView } from "../texts/text-views.mjs";
import { operatorTimelineView, photoView } from "./record-views.mjs";

const STEP_TIMES = Object.values(STEP_TIME_FIELDS);
const VEHICLE = ["make", "model", "registration", "colour", "condition"];
const FACTS = [
  ...["id", "reference", "type", "status", "version", ...VEHICLE, "passengers", "notes"],
  ...["pickupLat", "pickupLng", "pickupAddress", "pickupDetail"],
  ...["destLat", "destLng", "destAddress", "destTown", "destPhone", "tripMiles"],
  ...["earningsPence", "customerName", "customerPhone", ...STEP_TIMES],
];
const FLAGS = ["keysPresent", "fuelLeak", "pickupDetailStale", "liveLane", "tripStraightLine"];

/** What the assigned operator and dispatch both see. Every truck polls it, and spreading this many is slow. */
export function jobFacts(job, now) {
  return Object.assign(pick(job, FACTS), pickFlags(job, FLAGS), {
    previousPickup: JSON.parse(job.previousPickup),
    customerPhoneTextable: describePhoneNumber(job.customerPhone).textable,
    codeLockedUntil: job.codeLockedUntil > now ? job.codeLockedUntil : null,
  });
}

export function wholeJobView(job, { photos, events, messages, now }) {
  // The booking text came before this operator, but says whether the customer has the code.
  const ownMessages = messages.filter(
    ({ kind, createdAt }) => kind === "booking" || createdAt >= job.acceptedAt,
  );
  return Object.assign(jobFacts(job, now), {
    photos: photos.map((photo) => photoView(photo, { withPlace: true })),
    timeline: operatorTimelineView(events, { active: true }),
    messages: ownMessages.map(operatorMessageView),
  });
}

/** An ended assignment, with nothing that names or places the customer. */
export function historyView(assignment) {
  return {
    id: assignment.jobId,
    assignmentId: assignment.id,
    status: assignment.outcome,
    ...pick(assignment, ["reference", "type", "outcome", "endedBy", "endReason", "dropOff", "endedAt"]),
    ...pick(assignment, [...VEHICLE, "destTown", "earningsPence", "deliveryMethod", ...STEP_TIMES]),
    ...approximateTrip(assignment),
  };
}

export function historyDetailView(assignment, { photos, events }) {
  return {
    ...historyView(assignment),
    photos: photos.map((photo) => photoView(photo, { withPlace: false })),
    timeline: operatorTimelineView(events, { active: false }),
  };
}
