import { timelineRows } from "@recovery/common/rules/timeline";

/** The events that a claimant may read, and which of their details. Staff's reasons and notes, and pay, stay out. */
const DETAILS_SHOWN = {
  created: [],
  assigned: ["operatorName", "asLoaded"],
  step: ["status", "deliveryMethod", "fixedAtRoadside"],
  stepRefused: ["status", "recipientName"],
  droppedOff: ["place"],
  photoReplaced: [],
  problem: ["category", "text"],
  handedBack: [],
  released: [],
  cancelled: [],
  contact: ["kind", "to"],
  detailsChanged: ["changes"],
  pinMoved: ["from", "to", "fromAddress", "toAddress"],
  customerErased: [],
};

function forClaimant(event) {
  // The desk's own sentence for it speaks of pay.
  if (event.kind === "deliveryRefused") {
    return forClaimant({ ...event, kind: "stepRefused", detail: { ...event.detail, status: "delivered" } });
  }
  if (!DETAILS_SHOWN[event.kind]) return [];
  const detail = Object.fromEntries(DETAILS_SHOWN[event.kind].map((name) => [name, event.detail?.[name]]));
  detail.changes &&= detail.changes.filter(({ field }) => field !== "notes");
  if (detail.changes?.length === 0) return [];
  return [{ ...event, detail, actorName: event.actor === "operator" ? event.actorName : null }];
}

export function recordRows({ timeline }) {
  return timelineRows({ timeline: timeline.flatMap(forClaimant) });
}
