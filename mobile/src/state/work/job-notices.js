// What the operator is told when someone else changes their job.
import { confirmedSide } from "@recovery/common/rules/carriageways";
import { describeOffset, isSamePlace } from "@recovery/common/rules/distance";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { isRough } from "@recovery/common/rules/rough-places";
import { countOf } from "@recovery/common/rules/typed-text";

const PINS = {
  pinMoved: { name: "Pickup", placeOf: pickupOf, covers: ["pickupArea", "pickupAddress"] },
  destinationMoved: { name: "Destination", placeOf: destinationOf, covers: ["destArea", "destAddress"] },
};
const PICKUP_KINDS = ["pinMoved", "pickupArea", "pickupAddress", "side", "pickupDetail", "liveLane"];

const flag = (field, on, off) => ({ read: (job) => Boolean(job[field]), say: (isOn) => (isOn ? on : off) });
const words = (message, ...fields) => ({
  read: (job) => fields.flatMap((field) => job[field] || []).join(", "),
  say: () => message,
  isQuoted: true,
});
const area = (field, name) => ({
  read: (job) => isRough(job[field]),
  say: (rough) => `The ${name} is now ${rough ? "only rough" : "exact"}`,
});

/** A notice is raised when what `read` gives has changed. Its message is also an alert, so names no customer. */
const FACTS = {
  liveLane: flag("liveLane", "The vehicle is in a live lane", "The vehicle is no longer in a live lane"),
  fuelLeak: flag("fuelLeak", "The vehicle has a fuel leak", "The vehicle has no fuel leak after all"),
  side: {
    read: confirmedSide,
    say: (side) => (side ? `The vehicle is on the ${side} side` : "The side of the road is now in doubt"),
  },
  pickupDetail: words('"Exactly where" has changed', "pickupDetail"),
  pickupAddress: words("The pickup address has changed", "pickupAddress", "pickupTown"),
  pickupArea: area("pickupRadiusMetres", "pickup"),
  destAddress: words("The destination has changed", "destAddress", "destTown"),
  destArea: area("destRadiusMetres", "destination"),
  phoneChanged: { read: (job) => job.customerPhone, say: () => "The customer's number has changed" },
  customerName: words("The customer's name has changed", "customerName"),
  destPhone: { read: (job) => job.destPhone, say: () => "The garage's number has changed" },
  vehicle: words("The vehicle's details have changed", "make", "model", "registration", "colour"),
  condition: words("The vehicle's condition has changed", "condition"),
  passengers: { read: (job) => job.passengers, say: (count) => `Now ${countOf(count, "passenger")}` },
  keysPresent: flag("keysPresent", "The keys are with the vehicle", "There are no keys"),
  electric: flag("electric", "The vehicle is electric", "The vehicle is not electric"),
  wontRoll: flag("wontRoll", "The vehicle won't roll", "The vehicle will roll"),
  heavy: flag("heavy", "The vehicle is heavy", "The vehicle is not heavy"),
  notes: words("The job's notes have changed", "notes"),
  pay: { read: (job) => job.earningsPence, say: (pence) => `Your pay is now ${formatPounds(pence)}` },
  givenAgain: { read: (job) => job.acceptedAt, say: () => "Dispatch has given you this job again" },
};

/** A notice is `{ id, kind, message, detail?, from? }`. A newer one replaces an older one of its kind. */
export function withNotices(work, notices) {
  const older = work.notices.filter(({ kind }) => !notices.some((notice) => notice.kind === kind));
  return notices.length ? { ...work, notices: [...older, ...notices] } : work;
}

export function withoutNotices(work, kinds) {
  const notices = work.notices.filter(({ kind }) => !kinds.includes(kind));
  return notices.length < work.notices.length ? { ...work, notices } : work;
}

/** For once the vehicle is on the truck. */
export const withoutPickupNotices = (work) => withoutNotices(work, PICKUP_KINDS);

/** A move is measured `from` the pin that the operator last acknowledged, which is where their route leads. */
function pinNotices(unread, old, job) {
  return Object.entries(PINS).flatMap(([kind, { name, placeOf }]) => {
    const to = placeOf(job);
    if (isSamePlace(placeOf(old), to)) return [];
    const from = unread.find((notice) => notice.kind === kind)?.from ?? placeOf(old);
    const offset = isSamePlace(from, to) ? "back to where it was" : describeOffset(from, to);
    return { kind, message: `${name} moved ${offset}`, from };
  });
}

function factNotices(stored, job) {
  // A field that a job stored by an older release lacks has not changed.
  const old = { ...job, ...stored };
  return Object.entries(FACTS).flatMap(([kind, { read, say, isQuoted }]) => {
    const value = read(job);
    return value === read(old) ? [] : { kind, message: say(value), ...(isQuoted && { detail: value }) };
  });
}

/** Adds what is new in `work.job` since `old`. One edit gives one notice where that tells the whole of it. */
export function withNoticesOfChange(work, old) {
  const { job } = work;
  const changes = [...pinNotices(work.notices, old, job), ...factNotices(old, job)];
  const has = (wanted) => changes.some(({ kind }) => kind === wanted);
  const untold = changes.flatMap(({ kind }) => PINS[kind]?.covers ?? []);
  if (has("side") && has("pickupDetail")) untold.push(confirmedSide(job) ? "pickupDetail" : "side");
  if (job.previousPickup?.movedBy === "operator") untold.push("pinMoved");
  const told = changes.filter(({ kind }) => !untold.includes(kind));
  return withNotices(
    work,
    told.map((notice) => ({ id: `${notice.kind}-${job.version}`, ...notice })),
  );
}
