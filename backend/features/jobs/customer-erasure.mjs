// Takes a customer out of an ended job and all its records. The vehicle, towns, photos, times and pay stay.
import { metresBetween } from "@recovery/common/rules/distance";
import { searchKeyOf } from "@recovery/common/rules/job-search";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { approximatePin } from "@recovery/common/rules/offers";
import { redact } from "@recovery/common/rules/redaction";

import { payLinesOfJobs } from "../pay/earning-queries.mjs";
import {
  answeredLocateLinks,
  blankJobRecords,
  blankJobTexts,
  deleteLocateLink,
  deleteLocateLinksSentTo,
  ERASED,
  setEventDetail,
  setPayLineReason,
} from "./erasure-queries.mjs";
import { eventsOf } from "./event-queries.mjs";
import { asBooked } from "./job-bookkeeping.mjs";
import { updateJob } from "./job-queries.mjs";
import { notesOf } from "./note-queries.mjs";

// Covers the whole grid cell of an approximate pin.
const APPROXIMATE_PIN_METRES = 800;
const SAME_PIN_METRES = 2;

const EMPTIED_COLUMNS = [
  ...["notes", "destPhone", "recipientName", "cancelReason", "dropOff", "booked", "lastWrongTry"],
  ...["pickupDetail", "pickupSide", "pickupRoad", "destRoad", "previousPickup", "pendingPickup"],
  ...["strandedTruck", "droppedOff", "deliveryClaim", "etaGiven", "etaTold", "etaLate"],
];

// Lists of what stays, so that a new kind of event is erased until it is added here.
const EVENTS_KEPT_WHOLE = ["contact", "payChanged", "etaGiven", "assigned"];
const DETAILS_KEPT = [
  "status",
  "deliveryMethod",
  "fixedAtRoadside",
  "category",
  "operatorName",
  "amountPence",
];

function erasedColumns(job) {
  const [pickup, destination] = [pickupOf(job), destinationOf(job)].map(approximatePin);
  return {
    ...Object.fromEntries(EMPTIED_COLUMNS.map((name) => [name, null])),
    customerName: ERASED,
    customerPhone: "",
    searchKey: searchKeyOf({ ...job, customerName: "" }),
    pickupAddress: ERASED,
    pickupAddressStale: 0,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupRadiusMetres: Math.max(APPROXIMATE_PIN_METRES, job.pickupRadiusMetres),
    confirmedLat: pickup.lat,
    confirmedLng: pickup.lng,
    destAddress: ERASED,
    destAddressStale: 0,
    destLat: destination.lat,
    destLng: destination.lng,
    destRadiusMetres: Math.max(APPROXIMATE_PIN_METRES, job.destRadiusMetres),
  };
}

/** Safe to repeat, for what a phone that had no signal sends afterwards. The caller holds the job's lock. */
export async function blankCustomer(trx, job) {
  await updateJob(trx, job.id, erasedColumns(job));
  await blankJobRecords(trx, job.id);
  await blankJobTexts(
    trx,
    job,
    (await notesOf(trx, job)).map(({ id }) => id),
  );
  for (const event of await eventsOf(trx, { jobId: job.id })) {
    if (EVENTS_KEPT_WHOLE.includes(event.kind)) continue;
    const kept = Object.entries(event.detail).filter(([name]) => DETAILS_KEPT.includes(name));
    await setEventDetail(trx, event, Object.fromEntries(kept));
  }
}

/** Everything by which the job has ever known its customer, corrections included. */
function detailsOfCustomer(job, events) {
  const detailsOf = (kind) => events.filter((event) => event.kind === kind).map(({ detail }) => detail);
  const states = [
    job,
    asBooked(job),
    ...events.map(({ detail }) => ({ recipientName: detail.recipientName, dropOff: detail.place })),
    ...detailsOf("phoneChanged").map(({ from }) => ({ customerPhone: from })),
    ...detailsOf("pinMoved").map(({ fromAddress }) => ({ pickupAddress: fromAddress })),
    ...detailsOf("detailsChanged").flatMap(({ changes = [] }) =>
      changes.map(({ field, from }) => ({ [field]: from })),
    ),
  ];
  const every = (...fields) => states.flatMap((state) => fields.map((field) => state[field])).filter(Boolean);
  return {
    names: every("customerName", "recipientName"),
    phones: every("customerPhone"),
    addresses: every("pickupAddress", "pickupDetail", "destAddress", "dropOff"),
    towns: every("pickupTown", "destTown"),
    pins: [pickupOf(job), ...detailsOf("pinMoved").map(({ from }) => from)],
  };
}

/** A locate link is made before its job, so only its number or its answer ties it to one. */
async function deleteLocateLinks(trx, job, { phones, pins }) {
  await deleteLocateLinksSentTo(trx, phones, job.endedAt);
  for (const link of await answeredLocateLinks(trx)) {
    if (pins.some((pin) => metresBetween(pin, link) < SAME_PIN_METRES)) await deleteLocateLink(trx, link);
  }
}

export async function eraseCustomerOf(trx, job) {
  const customer = detailsOfCustomer(job, await eventsOf(trx, { jobId: job.id }));
  await deleteLocateLinks(trx, job, customer);
  await updateJob(trx, job.id, { condition: redact(job.condition, customer) });
  for (const { id, reason } of await payLinesOfJobs(trx, [job.id])) {
    await setPayLineReason(trx, id, redact(reason, customer));
  }
  await blankCustomer(trx, job);
}
