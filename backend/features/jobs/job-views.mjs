import { etaOf } from "@recovery/common/rules/eta";
import { showJob } from "@recovery/common/rules/job-fields";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { pick } from "../../pick.mjs";
import { approximateTrip } from "../offers/offer-views.mjs";
import { payLineView } from "../pay/pay-views.mjs";
import { operatorMessageView } from "../texts/text-views.mjs";
import { STEP_TIMES } from "./assignments.mjs";
import { secondTruckView } from "./custody-views.mjs";
import { codeLockEnd } from "./delivery.mjs";
import { noteView, operatorTimelineView, photoView } from "./record-views.mjs";

/** For the `operator` or `dispatch` audience. Every truck polls it, and spreading this many fields is slow. */
export function jobFacts(job, audience, now) {
  return Object.assign(showJob(job, audience), {
    previousPickup: JSON.parse(job.previousPickup),
    customerPhoneTextable: describePhoneNumber(job.customerPhone).textable,
    codeLockedUntil: codeLockEnd(job, now),
  });
}

export function wholeJobView(job, { photos, events, messages, notes, truck, holder, now }) {
  // The booking text came before this operator, but says whether the customer has the code.
  const ownMessages = messages.filter(
    ({ kind, createdAt }) => kind === "booking" || createdAt >= job.acceptedAt,
  );
  return Object.assign(jobFacts(job, "operator", now), secondTruckView(job, holder), {
    eta: etaOf(job, truck, now),
    dispatchNotes: notes.map(noteView),
    photos: photos.map((photo) => photoView(photo, { withPlace: true })),
    timeline: operatorTimelineView(events, { active: true }),
    messages: ownMessages.map(operatorMessageView),
  });
}

/** An ended assignment and its `payLines`, with nothing that names or places the customer. */
export function historyView(assignment) {
  return {
    ...showJob(assignment, "history"),
    id: assignment.jobId,
    assignmentId: assignment.id,
    status: assignment.outcome,
    ...pick(assignment, ["outcome", "endedBy", "endReason", "dropOff", "endedAt"]),
    ...pick(assignment, ["earningsPence", "deliveryMethod", ...STEP_TIMES]),
    fixedAtRoadside: Boolean(assignment.fixedAtRoadside),
    ...approximateTrip(assignment),
    payLines: assignment.payLines.map(payLineView),
    owedPence: assignment.payLines.reduce(
      (sum, line) => sum + line.amountPence,
      assignment.earningsPence ?? 0,
    ),
  };
}

export function historyDetailView(assignment, { photos, events }) {
  return {
    ...historyView(assignment),
    photos: photos.map((photo) => photoView(photo, { withPlace: false })),
    timeline: operatorTimelineView(events, { active: false }),
  };
}
