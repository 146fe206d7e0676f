import { isFinished } from "./job-steps.js";

const FINDING = {
  headline: "Finding you a truck",
  detail: "We are offering your job to recovery drivers nearby.",
};

const UNKNOWN = { headline: "Your recovery has an update", detail: "Reload this page, or call us." };

const WORDING = {
  open: FINDING,
  // To the customer, an offer that ran out is still being worked on.
  expired: FINDING,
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

/** What the tracking page says of a job's status, and whether the handover code is still of use. */
export function customerStatus(status) {
  return { ...(WORDING[status] ?? UNKNOWN), isOver: isFinished({ status }) };
}
