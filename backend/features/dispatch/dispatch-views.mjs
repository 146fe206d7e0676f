import { showJob } from "@recovery/common/rules/job-fields";
import { whyStalled } from "@recovery/common/rules/job-steps";

import { pick } from "../../pick.mjs";
import { jobFacts } from "../jobs/job-views.mjs";
import {
  contactView,
  dispatchEventView,
  dispatchPhotoView,
  dispatchReportView,
  truckView,
} from "../jobs/record-views.mjs";
import { dispatchQuoteView } from "../quotes/quote-views.mjs";
import { dispatchMessageView } from "../texts/text-views.mjs";

/** `job` comes with its `operator` and `truck`. A vehicle handed back loaded shows where it was left. */
export function jobRowView({ operator, truck, ...job }, now) {
  return {
    ...showJob(job, "row"),
    stalled: whyStalled(job, truck?.updatedAt, now),
    operator: operator && pick(operator, ["id", "name", "mobile", "truckPlate"]),
    truck: truckView(truck ?? JSON.parse(job.strandedTruck)),
  };
}

export function dispatchJobView(
  job,
  { photos, events, messages, reports, quotes, needsReview, trackingUrl, now },
) {
  return {
    ...jobRowView(job, now),
    ...jobFacts(job, "dispatch", now),
    trackingUrl,
    pendingPickup: JSON.parse(job.pendingPickup),
    needsReview,
    photosToCome: photos.filter((photo) => !photo.mediaUrl).length,
    photos: photos.map(dispatchPhotoView),
    timeline: events.map(dispatchEventView),
    contacts: events.filter(({ kind }) => kind === "contact").map(contactView),
    messages: messages.map(dispatchMessageView),
    reports: reports.map(dispatchReportView),
    quotes: quotes.map(dispatchQuoteView),
  };
}
