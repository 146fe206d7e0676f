import { randomUUID } from "node:crypto";

import { searchKeyOf } from "@recovery/common/rules/job-search";
import { destinationOf, HANDOVER_CODE, pickupOf } from "@recovery/common/rules/job-steps";

import { randomText } from "../../auth/secrets.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { byStaff, JobChange } from "../jobs/job-change.mjs";
import { insertJob } from "../jobs/job-queries.mjs";
import { confirmedFields, namePickup, pickupFields, tripFields } from "../jobs/pickups.mjs";
import { newTrackingToken } from "../jobs/tracking-links.mjs";
import { offerExpiry } from "../offers/offer-rules.mjs";
import { townNamedAround } from "../places/named-towns.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";

// Nothing that is misread or misheard as something else (0 and O, 1 and I), and no vowels to spell words.
const REFERENCE_CHARACTERS = "23456789BCDFGHJKLMNPQRSTVWXYZ";
const REFERENCE_LENGTH = 6;

/** Typed fields as the database holds them. */
export function toJobColumns(fields) {
  const columns = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === "boolean" ? Number(value) : value]);
  return Object.fromEntries(columns);
}

export function newHandoverCode(previous) {
  const code = randomText("0123456789", HANDOVER_CODE.length);
  return code === previous ? newHandoverCode(previous) : code;
}

export async function destinationRoad(context, job) {
  return (await context.streetMap.namePin({ ...destinationOf(job), radiusMetres: job.destRadiusMetres }))
    .road;
}

async function newJob(context, booking) {
  const town = booking.pickupTown || townNamedAround(booking.pickupAddress, pickupOf(booking))?.town.name;
  const pickup = { ...pickupOf(booking), radiusMetres: booking.pickupRadiusMetres, town };
  const [pin, destRoad] = await Promise.all([
    namePickup(context, booking, pickup),
    destinationRoad(context, booking),
  ]);
  const createdAt = isoNow(context);
  return {
    liveLane: 0,
    ...toJobColumns(booking),
    ...pickupFields(pickupOf(booking)),
    ...confirmedFields(pickupOf(booking)),
    ...tripFields(booking, booking.tripMiles),
    pickupTown: pin.nearestTown,
    pickupRoad: pin.road,
    destRoad,
    searchKey: searchKeyOf(booking),
    id: randomUUID(),
    status: "open",
    earningsPence: booking.type === "quote" ? null : booking.earningsPence,
    handoverCode: randomText("0123456789", HANDOVER_CODE.length),
    trackingToken: newTrackingToken(),
    createdAt,
    statusSince: createdAt,
  };
}

async function insertWithFreeReference(trx, job) {
  const reference = randomText(REFERENCE_CHARACTERS, REFERENCE_LENGTH);
  return (await insertJob(trx, { ...job, reference })) ?? insertWithFreeReference(trx, job);
}

export async function bookJob(context, { staff, key, booking }) {
  const draft = await newJob(context, booking);
  const jobId = await runOnce(context, { ownerId: staff.id, key, action: "booking" }, async (transaction) => {
    const job = await insertWithFreeReference(transaction.trx, {
      ...draft,
      offerExpiresAt: offerExpiry(context, booking),
    });
    const change = new JobChange(context, transaction, { job, before: null, actor: byStaff(staff) });
    change.record("created");
    change.textCustomer("booking");
    await change.save();
    return job.id;
  });
  return readDispatchJob(context, jobId);
}
