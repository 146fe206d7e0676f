import { etaOf, isLate } from "@recovery/common/rules/eta";
import { showJob } from "@recovery/common/rules/job-fields";
import { pickupOf, whyStalled } from "@recovery/common/rules/job-steps";

import { pick } from "../../pick.mjs";
import { STEP_TIMES } from "../jobs/assignments.mjs";
import { secondTruckView } from "../jobs/custody-views.mjs";
import { locateVehicle, vehiclePlaceOf } from "../jobs/custody.mjs";
import { asBooked } from "../jobs/job-bookkeeping.mjs";
import { jobFacts } from "../jobs/job-views.mjs";
import { transferAddress } from "../jobs/pickups.mjs";
import {
  contactView,
  dispatchEventView,
  dispatchNoteView,
  dispatchPhotoView,
  dispatchReportView,
  truckView,
} from "../jobs/record-views.mjs";
import { dispatchPayLineView } from "../pay/pay-views.mjs";
import { dispatchQuoteView } from "../quotes/quote-views.mjs";
import { dispatchMessageView } from "../texts/text-views.mjs";

// Each `job` here comes with its `operator` and `truck`.

/** A vehicle handed back loaded shows where it was left. */
function shownTruck(job) {
  return truckView(job.status === "handedBack" ? vehiclePlaceOf(job) : job.truck);
}

export const MARKER_FIELDS = [
  "id",
  "reference",
  "status",
  "make",
  "model",
  "registration",
  "liveLane",
  "pickupLat",
  "pickupLng",
  "pickupRadiusMetres",
];

/** All that the overview's map and tally need. */
export function jobMarkerView(job) {
  return Object.assign(pick(job, MARKER_FIELDS), {
    liveLane: Boolean(job.liveLane),
    operator: job.operator && pick(job.operator, ["name", "truckPlate"]),
    truck: shownTruck(job),
  });
}

export function jobRowView(job, now) {
  const { operator, truck, quotesWaiting } = job;
  return Object.assign(showJob(job, "row"), {
    stalled: whyStalled(job, truck?.updatedAt, now),
    eta: etaOf(job, truck, now),
    late: isLate(job, truck, now),
    quotesWaiting,
    owedPence: (job.status === "delivered" ? job.earningsPence : 0) + job.payLinesPence,
    owedToOthersPence: job.owedToOthersPence ?? 0,
    operator: operator && pick(operator, ["id", "name", "mobile", "truckPlate"]),
    truck: shownTruck(job),
  });
}

function assignmentView(assignment, job) {
  return {
    ...pick(assignment, ["id", "operatorId", "operatorName", "truckPlate", "truckType"]),
    ...pick(assignment, ["outcome", "endedBy", "endedAt"]),
    ...pick(assignment.id === job.assignmentId ? job : assignment, STEP_TIMES),
    acceptedAt: assignment.acceptedAt,
    loadedFrom: JSON.parse(assignment.loadedFrom),
  };
}

function transfersAmong(assignments) {
  return assignments
    .filter(
      ({ loadedFrom, loadedAt }) => loadedFrom && assignments.some((other) => other.loadedAt < loadedAt),
    )
    .map(({ loadedFrom, loadedAt, operatorName, truckPlate }) => ({
      at: loadedAt,
      ...loadedFrom,
      operatorName,
      truckPlate,
    }));
}

function custodyView(job, holder, vehicle) {
  const { operatorId: id, operatorName: name, mobile, truckPlate } = holder;
  const { lat = null, lng = null, updatedAt: at = null } = vehicle ?? {};
  return {
    operator: { id, name, mobile, truckPlate },
    lat,
    lng,
    at,
    loadedAt: holder.loadedAt ?? job.loadedAt,
  };
}

function nextPickupView(job, vehicle) {
  if (job.endedAt) return null;
  if (!job.pickupEmpty) return { ...pickupOf(job), address: job.pickupAddress };
  return vehicle && { ...pick(vehicle, ["lat", "lng"]), address: transferAddress(job, vehicle) };
}

function vehicleView(job, assignments, now) {
  const holder = assignments.find(({ id }) => id === job.custodyAssignmentId);
  const vehicle = locateVehicle(job, job.truck, now);
  const claim = JSON.parse(job.deliveryClaim);
  const trucks = assignments.map((assignment) => assignmentView(assignment, job));
  return {
    custody: holder ? custodyView(job, holder, vehicle) : null,
    droppedOff: JSON.parse(job.droppedOff),
    nextPickup: nextPickupView(job, vehicle),
    deliveryClaim:
      claim && pick(claim, ["operatorId", "operatorName", "at", "recipientName", "fixedAtRoadside"]),
    ...secondTruckView(job, holder),
    assignments: trucks,
    transfers: transfersAmong(trucks),
  };
}

export function dispatchJobView(
  job,
  { photos, events, messages, reports, quotes, assignments, notes, payLines, trackingUrl, now },
) {
  return {
    ...jobRowView(job, now),
    ...jobFacts(job, "dispatch", now),
    ...vehicleView(job, assignments, now),
    booked: asBooked(job),
    trackingUrl,
    pendingPickup: JSON.parse(job.pendingPickup),
    needsReview: assignments.some(({ reviewReason }) => reviewReason),
    photosToCome: photos.filter((photo) => !photo.mediaUrl && !photo.discarded).length,
    photos: photos.map((photo) => dispatchPhotoView(photo, assignments)),
    timeline: events.map(dispatchEventView),
    contacts: events.filter(({ kind }) => kind === "contact").map(contactView),
    messages: messages.map(dispatchMessageView),
    dispatchNotes: notes.map((note) => dispatchNoteView(note, now)),
    reports: reports.map(dispatchReportView),
    quotes: quotes.map(dispatchQuoteView),
    payLines: payLines.map((line) => dispatchPayLineView(line, assignments)),
  };
}
