import { showJob } from "@recovery/common/rules/job-fields";
import { STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { pick } from "../../pick.mjs";
import { approximateTrip } from "../offers/offer-views.mjs";
import { operatorMessageView } from "../texts/text-views.mjs";
import { operatorTimelineView, photoView } from "./record-views.mjs";

const STEP_TIMES = Object.values(STEP_TIME_FIELDS);

/** For the `operator` or `dispatch` audience. Every truck polls it, and spreading this many fields is slow. */
export function jobFacts(job, audience, now) {
  return Object.assign(showJob(job, audience), {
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
  return Object.assign(jobFacts(job, "operator", now), {
    photos: photos.map((photo) => photoView(photo, { withPlace: true })),
    timeline: operatorTimelineView(events, { active: true }),
    messages: ownMessages.map(operatorMessageView),
  });
}

/** An ended assignment, with nothing that names or places the customer. */
export function historyView(assignment) {
  return {
    ...showJob(assignment, "history"),
    id: assignment.jobId,
    assignmentId: assignment.id,
    status: assignment.outcome,
    ...pick(assignment, ["outcome", "endedBy", "endReason", "dropOff", "endedAt"]),
    ...pick(assignment, ["earningsPence", "deliveryMethod", ...STEP_TIMES]),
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
