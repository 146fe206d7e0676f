// The one arrival time that the customer, the desk and the operator all see.
import { METRES_PER_MILE, milesBetween } from "./distance.js";
import { targetOf } from "./job-steps.js";
import { isStale } from "./positions.js";
import { isRough } from "./rough-places.js";
import { MINUTE, toMillis } from "./time-spans.js";
import { formatUkTime } from "./uk-time.js";

export const ETA_CHOICES_MINUTES = [10, 20, 30, 45, 60];
export const ETA_MINUTES = { min: 1, max: 720 };
/** Printed by scripts/fit-journeys.mjs, from modelled car journeys. */
export const JOURNEY_FIT = { base: 7, scale: 3, power: 0.825 };

const STATUSES_WITH_ETA = ["accepted", "enRoute", "loaded"];
// A range's width in minutes: a share of the estimate, which is greater for a short drive.
const WIDTH = { least: 4, shortShare: 0.65, shortMost: 13, longShare: 0.42, beforeEstimate: 0.44 };
const AROUND_GIVEN = { least: -5, most: 5 };
const WITHIN_SLOT = { least: 0, most: 30 };
const GIVEN_OUTLASTS_MOVE_MILES = 1;
const SLIP = 15 * MINUTE;
const BETWEEN_SLIP_TEXTS = 20 * MINUTE;

const nearestMinute = (instant) => Math.round(toMillis(instant) / MINUTE) * MINUTE;
const widthOf = ({ earliest, latest }) => latest - earliest;

/** Whole minutes that a drive of so many straight-line miles is likely to take, as `{ least, most }`. */
export function journeyMinutes(miles, { base, scale, power } = JOURNEY_FIT) {
  // The fit starts at one mile. Below that its fixed part tapers to nothing.
  const minutes = base * Math.min(1, miles) + scale * miles ** power;
  const short = Math.min(WIDTH.shortMost, WIDTH.shortShare * minutes);
  const width = Math.floor(Math.max(WIDTH.least, short, WIDTH.longShare * minutes));
  const least = Math.max(0, Math.round(minutes - WIDTH.beforeEstimate * width));
  return { least, most: least + width };
}

/** Names one operator's drive to one end of a job. What is stored for any other leg is ignored. */
export function legOf({ assignmentId, status }) {
  if (!assignmentId || !STATUSES_WITH_ETA.includes(status)) return null;
  return `${assignmentId} ${status === "loaded" ? "destination" : "pickup"}`;
}

/** Reads `etaGiven`, `etaHeld`, `etaTold` or `etaLate`, if it was stored for the job's present leg. */
export function storedForLeg(job, json) {
  const stored = json && JSON.parse(json);
  return stored && stored.leg === legOf(job) ? stored : null;
}

function roughMiles(job) {
  const radius = job.status === "loaded" ? job.destRadiusMetres : job.pickupRadiusMetres;
  return isRough(radius) ? radius / METRES_PER_MILE : 0;
}

function rangeAfter(job, start, { least, most }) {
  const slack = Math.ceil(JOURNEY_FIT.scale * roughMiles(job) ** JOURNEY_FIT.power);
  const from = nearestMinute(start);
  return { earliest: from + (least - slack) * MINUTE, latest: from + (most + slack) * MINUTE };
}

/** What to store as `etaGiven` when an operator says, at `at`, that they will arrive at `arriveAt`. */
export function givenEta(job, { arriveAt, at }) {
  const { lat, lng } = targetOf(job);
  const withinMiles = GIVEN_OUTLASTS_MOVE_MILES + roughMiles(job);
  const isSlot = toMillis(arriveAt) === toMillis(job.arriveAt);
  return { leg: legOf(job), isSlot, arriveAt: toMillis(arriveAt), at: toMillis(at), lat, lng, withinMiles };
}

function givenRange(job) {
  const given = storedForLeg(job, job.etaGiven);
  if (!given || milesBetween(given, targetOf(job)) > given.withinMiles) return null;
  return rangeAfter(job, given.arriveAt, given.isSlot ? WITHIN_SLOT : AROUND_GIVEN);
}

/** The range, in epoch milliseconds, by the truck's position. The one last held stands until it is well out. */
function rangeByDistance(job, truck, now) {
  if (!truck || isStale(truck.updatedAt, now)) return null;
  const minutes = journeyMinutes(milesBetween(truck, targetOf(job)));
  const fresh = rangeAfter(job, Math.min(toMillis(truck.updatedAt), toMillis(now)), minutes);
  const held = storedForLeg(job, truck.etaHeld);
  if (!currentEta(held, now)) return fresh;
  const drift = Math.max(Math.abs(held.earliest - fresh.earliest), Math.abs(held.latest - fresh.latest));
  const isClose = drift <= Math.max(3, minutes.least / 15) * MINUTE;
  return isClose && Math.abs(widthOf(held) - widthOf(fresh)) <= 2 * MINUTE ? held : fresh;
}

/** What to store as `etaHeld`, or null to leave it as it is. */
export function nextHeldEta(job, truck, now) {
  const range = legOf(job) && rangeByDistance(job, truck, now);
  if (!range) return null;
  const firstLatest = storedForLeg(job, truck.etaHeld)?.firstLatest ?? range.latest;
  return { leg: legOf(job), earliest: range.earliest, latest: range.latest, firstLatest };
}

/** The part of a range that is still to come, as ISO times, or null. Screens apply it to what they hold. */
export function currentEta(eta, now) {
  if (!eta) return null;
  const earliest = Math.max(toMillis(eta.earliest), Math.ceil(toMillis(now) / MINUTE) * MINUTE);
  const latest = toMillis(eta.latest);
  if (latest <= earliest) return null;
  return { earliest: new Date(earliest).toISOString(), latest: new Date(latest).toISOString() };
}

/** `{ earliest, latest }`, or null with no ground for one. `job` and `truck` are as stored. */
export function etaOf(job, truck, now) {
  if (!legOf(job)) return null;
  return currentEta(givenRange(job), now) ?? currentEta(rangeByDistance(job, truck, now), now);
}

/** The end of the range in the customer's last text, or else of the first on their page. */
export function toldLatest(job, truck) {
  const told = storedForLeg(job, job.etaTold) ?? givenRange(job);
  return told?.latest ?? storedForLeg(job, truck?.etaHeld)?.firstLatest;
}

function hasSlipped(job, truck, eta) {
  return Boolean(eta) && toMillis(eta.latest) - toldLatest(job, truck) >= SLIP;
}

export function isSlipTextDue(job, truck, now) {
  const textedAt = JSON.parse(job.etaLate ?? null)?.textedAt;
  // Either way, so that a clock which has been put back doesn't lengthen the wait.
  const isTooSoon = Math.abs(toMillis(now) - textedAt) < BETWEEN_SLIP_TEXTS;
  return !isTooSoon && hasSlipped(job, truck, etaOf(job, truck, now));
}

/** What to store as `etaLate` when the customer is texted of a slip. */
export function lateEta(job, truck, now) {
  const firstLatest = storedForLeg(job, job.etaLate)?.firstLatest ?? toldLatest(job, truck);
  return { leg: legOf(job), firstLatest, textedAt: toMillis(now) };
}

/** A job stays late after the customer has been told, until the truck arrives or makes up the time. */
export function isLate(job, truck, now) {
  const eta = etaOf(job, truck, now);
  if (hasSlipped(job, truck, eta)) return true;
  const late = storedForLeg(job, job.etaLate);
  return Boolean(late) && (!eta || toMillis(eta.latest) > late.firstLatest);
}

/** "03:35 to 03:45" */
export function formatEta({ earliest, latest }) {
  return `${formatUkTime(earliest)} to ${formatUkTime(latest)}`;
}

/** "about 03:40" */
export function formatEtaMiddle({ earliest, latest }) {
  return `about ${formatUkTime((toMillis(earliest) + toMillis(latest)) / 2)}`;
}

/** The range for the operator's own figure, which the phone shows before the server has had it. */
export function etaFromMinutes(job, { minutes, at }, now) {
  return currentEta(rangeAfter(job, toMillis(at) + minutes * MINUTE, AROUND_GIVEN), now);
}
