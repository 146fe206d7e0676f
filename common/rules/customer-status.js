import { metresBetween } from "./distance.js";
import { isFinished } from "./job-steps.js";
import { isStale } from "./positions.js";

// A truck may park some way off, and its position is only good to about 100 m.
const ARRIVED_WITHIN_METRES = 400;
const TEXT_TRUE_WHILE = {
  handedBack: ["open", "expired", "handedBack"],
  late: ["accepted", "enRoute", "loaded"],
};

const UNKNOWN = { headline: "Your recovery has an update", detail: "Reload this page, or call us." };

const WORDING = {
  open: { headline: "Finding you a truck", detail: "We are offering your job to recovery drivers nearby." },
  expired: {
    headline: "No truck yet",
    detail: "Sorry, no driver has your job yet. It is back with our team. Call us for news.",
  },
  accepted: { headline: "A driver has your job", detail: "You will see the truck here once it sets off." },
  enRoute: {
    headline: "Your truck is on its way",
    detail: "Keep your phone to hand, as the driver may call.",
  },
  arrived: { headline: "Your truck has arrived", detail: "Check its number plate before you go over." },
  loaded: { headline: "Your vehicle is loaded", detail: "It is on its way to the destination." },
  delivered: { headline: "Your vehicle is delivered", detail: "This page closes 24 hours after delivery." },
  handedBack: {
    headline: "Finding another truck",
    detail: "Our team is arranging for your journey to go on.",
  },
  cancelled: { headline: "This recovery is cancelled", detail: "Call us if you still need help." },
};
const ARRIVED_ELSEWHERE = {
  headline: "Your driver is looking for you",
  detail: "The truck is away from the pin. If you can't see it, keep your phone to hand.",
};
const FIXED = {
  headline: "Fixed at the roadside",
  detail: "Safe journey. This page closes within 24 hours.",
};

function hasArrivedElsewhere({ status, truck, pickup }) {
  return status === "arrived" && Boolean(truck) && metresBetween(truck, pickup) > ARRIVED_WITHIN_METRES;
}

/** An old position from on the way says nothing of a truck that has arrived, so it isn't drawn. */
export function truckToShow(view, now) {
  return hasArrivedElsewhere(view) && isStale(view.truck.updatedAt, now) ? null : view.truck;
}

function wordingFor(view, now) {
  const { status, fixedAtRoadside, dropOff } = view;
  if (status === "delivered" && fixedAtRoadside) return FIXED;
  if (status === "cancelled" && dropOff) {
    return { ...WORDING.cancelled, detail: `Your vehicle is being left at: ${dropOff}` };
  }
  if (hasArrivedElsewhere(view) && truckToShow(view, now)) return ARRIVED_ELSEWHERE;
  return WORDING[status] ?? UNKNOWN;
}

/** What the tracking page says of its `view`, and whether the handover code is still of use. */
export function customerStatus(view, now) {
  return { ...wordingFor(view, now), isOver: isFinished(view) };
}

/** Whether a text of this kind is true of the job. Most kinds are named after the status that they tell of. */
export function isTextTrue(kind, { status, erasedAt }) {
  if (erasedAt) return false;
  if (kind === "booking") return !isFinished({ status });
  return (TEXT_TRUE_WHILE[kind] ?? [kind]).includes(status);
}
