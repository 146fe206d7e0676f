import { NOTE_TEXTED_AFTER } from "@recovery/common/rules/job-steps";
import { toMillis } from "@recovery/common/rules/time-spans";

import { pick, pickFlags } from "../../pick.mjs";

/** The kinds of event that an operator sees, and the parts of their detail that outlast the job. */
const LASTING_DETAIL = {
  assigned: ["operatorName", "asLoaded"],
  step: ["status", "deliveryMethod", "fixedAtRoadside"],
  stepRefused: ["status"],
  droppedOff: [],
  photoReplaced: [],
  etaGiven: ["arriveAt"],
  noteSent: [],
  noteAcknowledged: [],
  deliveryRefused: [],
  codeLocked: [],
  problem: ["category", "text"],
  handedBack: [],
  released: ["reason"],
  cancelled: ["reason"],
  contact: ["kind", "to"],
  phoneChanged: [],
  detailsChanged: [],
  pinMoved: [],
};
const DETAIL_WHILE_ACTIVE = {
  ...LASTING_DETAIL,
  pinMoved: ["from", "to"],
  detailsChanged: ["changes"],
  noteSent: ["text"],
};

const eventView = (event) => pick(event, ["id", "kind", "at", "actor"]);

export function operatorTimelineView(events, { active }) {
  const allowed = active ? DETAIL_WHILE_ACTIVE : LASTING_DETAIL;
  return events
    .filter(({ kind }) => allowed[kind])
    .map((event) => ({ ...eventView(event), detail: pick(event.detail, allowed[event.kind]) }));
}

export function dispatchEventView(event) {
  return { ...eventView(event), ...pick(event, ["actorName", "detail"]) };
}

export function contactView({ id, at, actorId, detail }) {
  return { id, kind: detail.kind, to: detail.to, at, operatorId: actorId };
}

/** Where a photo was taken gives away the pickup, so it goes when the job ends for the operator. */
export function photoView(photo, { withPlace }) {
  return {
    ...pick(photo, ["id", "stage", "takenAt", "mediaUrl"]),
    ...(withPlace && pick(photo, ["lat", "lng"])),
    uploadState: photo.mediaUrl ? "done" : "queued",
  };
}

export function dispatchPhotoView(photo, assignments) {
  const { operatorName } = assignments.find(({ id }) => id === photo.assignmentId) ?? {};
  return {
    ...photoView(photo, { withPlace: true }),
    ...pick(photo, ["operatorId", "discarded"]),
    operatorName,
  };
}

export function noteView(note) {
  return pick(note, ["id", "text", "at", "reportId", "receivedAt", "acknowledgedAt"]);
}

export function dispatchNoteView(note, now) {
  const wentByText = toMillis(note.receivedAt ?? now) - toMillis(note.at) >= NOTE_TEXTED_AFTER;
  return {
    ...noteView(note),
    ...pick(note, ["sentBy", "operatorId"]),
    textStatus: wentByText ? note.textStatus : null,
  };
}

export function operatorReportView(report) {
  return {
    ...pick(report, ["id", "jobId", "operatorId", "category", "text", "photoId", "createdAt"]),
    ...pickFlags(report, ["handBack"]),
  };
}

export function dispatchReportView(report) {
  return {
    ...operatorReportView(report),
    ...pick(report, ["reference", "operatorName", "mediaUrl", "lat", "lng", "resolvedAt", "resolutionNote"]),
  };
}

export function truckView(location) {
  return location ? pick(location, ["lat", "lng", "heading", "updatedAt"]) : null;
}
