// An offer's terms are what an operator agrees to by accepting it or quoting for it.
import { formatMiles, METRES_PER_MILE, milesBetween } from "./distance.js";
import { formatPounds } from "./money.js";
import { approximatePin } from "./offers.js";
import { countOf } from "./typed-text.js";

export const SMALL_CORRECTION_MILES = 1;
// How much longer typed road miles may be than the figure that was seen, since roads bend.
const TRIP_ALLOWANCE = { road: 1.1, straightLine: 1.6 };

/** What decides whether a truck can do a job safely, gravest first. */
export const HAZARD_LABELS = {
  liveLane: "Live lane",
  fuelLeak: "Fuel leak",
  noKeys: "No keys",
  wontRoll: "Won't roll",
  electric: "Electric",
  heavy: "Heavy",
};

/** Keys of `HAZARD_LABELS`, for an offer or a stored job. */
export function hazardsOf({ keysPresent = true, ...job }) {
  return Object.keys(HAZARD_LABELS).filter((hazard) => (hazard === "noKeys" ? !keysPresent : job[hazard]));
}

function placeOf(job, end) {
  return { lat: job[`${end}Lat`], lng: job[`${end}Lng`], radiusMetres: job[`${end}RadiusMetres`] ?? 0 };
}

export function termsOf(job) {
  return {
    pence: job.type === "quote" ? null : job.earningsPence,
    vehicle: `${job.make} ${job.model}`,
    condition: job.condition,
    passengers: job.passengers,
    hazards: hazardsOf(job),
    pickup: placeOf(job, "pickup"),
    dest: placeOf(job, "dest"),
    destTown: job.destTown,
    trip: { miles: job.tripMiles, by: job.tripStraightLine ? "straightLine" : "road" },
  };
}

function readsTheSame(one, other) {
  const letters = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
  return letters(one) === letters(other);
}

/** Finding the spot inside a rough place is no move, and becoming much rougher is one. */
function describeMove(name, seen, now) {
  const beyond = milesBetween(seen, now) + (now.radiusMetres - seen.radiusMetres) / METRES_PER_MILE;
  if (beyond <= SMALL_CORRECTION_MILES) return null;
  // Between the approximate pins, so that it says nothing of the exact ones.
  const miles = milesBetween(approximatePin(seen), approximatePin(now));
  return miles > 0
    ? `The ${name} has moved about ${formatMiles(miles)}.`
    : `The ${name} is less certain now.`;
}

function describeOtherTown(seen, now) {
  return !readsTheSame(seen, now) && `The destination is now ${now}, not ${seen}.`;
}

function describeLongerTrip(seen, now) {
  const isLonger =
    now.by === "road" && now.miles > seen.miles * TRIP_ALLOWANCE[seen.by] + SMALL_CORRECTION_MILES;
  return isLonger && `The trip is now ${formatMiles(now.miles)}, not ${formatMiles(seen.miles)}.`;
}

/** A sentence for each change since `seen` that an operator must agree to afresh. A better deal needs none. */
export function changesToTerms(seen, now) {
  const hazards = now.hazards.filter((hazard) => !seen.hazards.includes(hazard));
  return [
    now.pence < seen.pence && `The pay is now ${formatPounds(now.pence)}, not ${formatPounds(seen.pence)}.`,
    !readsTheSame(seen.vehicle, now.vehicle) && `The vehicle is now ${now.vehicle}, not ${seen.vehicle}.`,
    !readsTheSame(seen.condition, now.condition) && "Its condition has changed.",
    hazards.length > 0 && `Now marked: ${hazards.map((hazard) => HAZARD_LABELS[hazard]).join(", ")}.`,
    now.passengers > seen.passengers && `It now has ${countOf(now.passengers, "passenger")}.`,
    describeMove("pickup", seen.pickup, now.pickup),
    describeMove("destination", seen.dest, now.dest) ?? describeOtherTown(seen.destTown, now.destTown),
    describeLongerTrip(seen.trip, now.trip),
  ].filter(Boolean);
}
