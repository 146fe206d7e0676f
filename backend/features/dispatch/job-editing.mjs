import { directionIn } from "@recovery/common/rules/carriageways";
import { isSamePlace } from "@recovery/common/rules/distance";
import { JOB_FIELDS, TYPED_FIELDS } from "@recovery/common/rules/job-fields";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { jobChangeSchema } from "@recovery/common/schemas/dispatch-jobs";
import { checkForm } from "@recovery/common/schemas/fields";

import { conflict, invalid, notFound } from "../../errors.mjs";
import { pick } from "../../pick.mjs";
import { refuseIfEnded } from "../jobs/job-change.mjs";
import { findJob } from "../jobs/job-queries.mjs";
import {
  isElsewhere,
  movePickup,
  namePickup,
  noteRetyped,
  remeasureTrip,
  setPickupSide,
  tripFields,
} from "../jobs/pickups.mjs";
import { newTrackingToken } from "../jobs/tracking-links.mjs";
import { describePin } from "../places/find-places.mjs";
import { actOnJob } from "./job-actions.mjs";
import { destinationRoad, newHandoverCode, toJobColumns } from "./job-booking.mjs";

const COORDINATES = ["pickupLat", "pickupLng", "destLat", "destLng"];
const PICKUP_FIELDS = TYPED_FIELDS.filter((name) => name.startsWith("pickup") || name === "liveLane");
const DESTINATION_PIN = ["destLat", "destLng", "destRadiusMetres"];
// Each of these has an event of its own.
const RECORDED_APART = ["pickupLat", "pickupLng", "customerPhone", "earningsPence"];
const DETAILS = TYPED_FIELDS.filter((name) => !RECORDED_APART.includes(name));

export function setPay(change, earningsPence) {
  if (!earningsPence || earningsPence === change.job.earningsPence) return;
  change.record("payChanged", { earningsPence, from: change.job.earningsPence });
  change.set({ earningsPence });
}

/** The pay that an offer shows. Once an operator has agreed to it, it stands. */
export function setOfferedPay(change, earningsPence) {
  const { job } = change;
  if (!earningsPence || earningsPence === job.earningsPence) return;
  if (job.assignmentId) throw conflict("conflict", "The pay can't change while an operator has the job.");
  if (job.type === "quote") throw invalid({ earningsPence: "A quote job takes its pay from the quote." });
  setPay(change, earningsPence);
}

/** A form may send back every field, so only those that differ count. */
function differences(job, fields) {
  const differs = ([name, value]) =>
    name === "tripMiles" && value === null ? !job.tripStraightLine : value !== job[name];
  return Object.fromEntries(Object.entries(toJobColumns(fields)).filter(differs));
}

export function typedPickupOf(fields) {
  const {
    pickupRadiusMetres: radiusMetres,
    pickupSide: side,
    pickupAddress: address,
    pickupTown: town,
  } = fields;
  return { ...pickupOf(fields), radiusMetres, side, address, town };
}

/** Whoever had the wrong number has the link and the code, so both are replaced. */
function correctPhone(change, customerPhone) {
  const { job } = change;
  if (!customerPhone || customerPhone === job.customerPhone) return;
  change.set({
    customerPhone,
    trackingToken: newTrackingToken(),
    handoverCode: newHandoverCode(job.handoverCode),
  });
  change.set({ pendingPickup: null, wrongCodes: 0, codeLockedUntil: null });
  change.record("phoneChanged", { from: job.customerPhone, to: customerPhone });
  change.textCustomer("booking");
}

/** An edit may give one coordinate of a place, so the places are checked as they would stand. */
function editedPlaces(job, edits) {
  const places = Object.fromEntries(COORDINATES.map((name) => [name, edits[name] ?? job[name]]));
  const { data, fields } = checkForm(jobChangeSchema, places);
  if (fields) throw invalid(fields);
  return data;
}

/** A direction newly written in "Exactly where" overrules the side that was chosen before. */
function editedSide(job, edits) {
  if (edits.pickupSide !== undefined) return edits.pickupSide;
  const written = edits.pickupDetail !== job.pickupDetail && directionIn(edits.pickupDetail);
  return job.pickupSide && written ? written : job.pickupSide;
}

async function nameDestination(context, job) {
  const [road, { town }] = await Promise.all([
    destinationRoad(context, job),
    describePin(context, destinationOf(job)),
  ]);
  return { road, town };
}

/** Done before the transaction, since the street map answers from another thread. */
async function nameEditedPlaces(context, edits) {
  const job = await findJob(context.db, edits.jobId);
  if (!job) throw notFound();
  const edited = { ...job, ...edits, ...editedPlaces(job, edits) };
  const isSent = (name) => name in edits;
  // A pin that moves is exact unless a radius comes with it.
  const radiusOf = (endOf, name) => (isSamePlace(endOf(job), endOf(edited)) ? edited : edits)[name];
  const pickup = {
    ...typedPickupOf(edits),
    ...pickupOf(edited),
    radiusMetres: radiusOf(pickupOf, "pickupRadiusMetres"),
    side: editedSide(job, edits),
  };
  const destination = { ...edited, destRadiusMetres: radiusOf(destinationOf, "destRadiusMetres") };
  return {
    pin: PICKUP_FIELDS.some(isSent) && (await namePickup(context, edited, pickup)),
    destNames: DESTINATION_PIN.some(isSent) && (await nameDestination(context, destination)),
  };
}

function editPickup(change, { to, pin, changed }) {
  // Whoever edits the pickup has the live-lane tick in front of them, so it stands as they leave it.
  noteRetyped(
    change,
    PICKUP_FIELDS.filter((name) => name in changed || name === "liveLane"),
  );
  if (isSamePlace(to, pickupOf(change.job))) setPickupSide(change, pin);
  else movePickup(change, { ...pin, ...to });
}

function editDestination(change, { to, destNames: { road, town }, edits }) {
  const { job } = change;
  change.set({ destRoad: road });
  if (isSamePlace(to, destinationOf(job))) return;
  change.set({ destRadiusMetres: edits.destRadiusMetres ?? null });
  const isFar = isElsewhere(to, { ...destinationOf(job), radiusMetres: job.destRadiusMetres });
  if (edits.destAddress) change.set({ destAddressStale: 0 });
  else if (isFar) change.set(road ? { destAddress: road, destAddressStale: 0 } : { destAddressStale: 1 });
  if (isFar && town && !edits.destTown) change.set({ destTown: town });
}

function editDetails(change, details) {
  if (Object.keys(details).length === 0) return;
  const before = change.job;
  change.set(details);
  if ("pickupAddress" in details) change.set({ pickupAddressStale: 0 });
  if ("destAddress" in details) change.set({ destAddressStale: 0 });
  if ("pickupDetail" in details) change.set({ pickupDetailStale: 0 });
  if ("tripMiles" in details) change.set(tripFields(change.job, details.tripMiles));
  else remeasureTrip(change, before);
}

function recordEdits(change, before, edits) {
  const valueIn = (job, field) => (JOB_FIELDS[field].flag ? Boolean(job[field]) : job[field]);
  const changes = DETAILS.filter((field) => field in edits)
    .map((field) => ({ field, from: valueIn(before, field), to: valueIn(change.job, field) }))
    .filter(({ from, to }) => from !== to);
  if (changes.length > 0) change.record("detailsChanged", { changes });
}

/** An edit rests on the fields that it sends, and words about a place also on its pin. */
function fieldsRestedOn(edits) {
  const sent = TYPED_FIELDS.filter((name) => name in edits);
  const pins = COORDINATES.filter((name) => `${name.slice(0, -3)}Address` in edits);
  return [...sent, ...pins, "endedAt"];
}

export async function editJob(context, edits) {
  const { pin, destNames } = await nameEditedPlaces(context, edits);
  return actOnJob(context, { ...edits, restsOn: fieldsRestedOn(edits) }, (change) => {
    const before = change.job;
    refuseIfEnded(before);
    const changed = differences(before, pick(edits, DETAILS));
    const places = editedPlaces(before, edits);
    setOfferedPay(change, edits.earningsPence);
    const isPickupEdited =
      !isSamePlace(pickupOf(places), pickupOf(before)) || PICKUP_FIELDS.some((name) => name in changed);
    if (isPickupEdited) editPickup(change, { to: pickupOf(places), pin, changed });
    else if (edits.liveLane) noteRetyped(change, ["liveLane"]);
    if (DESTINATION_PIN.some((name) => name in changed))
      editDestination(change, { to: destinationOf(places), destNames, edits });
    editDetails(change, changed);
    recordEdits(change, before, changed);
    correctPhone(change, edits.customerPhone);
  });
}
