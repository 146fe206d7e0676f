import { randomInt, randomUUID } from "node:crypto";

import { HANDOVER_CODE, pickupOf } from "@recovery/common/rules/job-steps";
import { compactPlate } from "@recovery/common/rules/plates";

import { insertJob } from "../db/jobs.mjs";
import { inTransaction } from "../db/transaction.mjs";
import { isoNow } from "./clock.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";
import { byStaff, JobChange } from "./job-change.mjs";
import { offerExpiry } from "./offer-rules.mjs";
import { confirmedFields, pickupFields, tripFields } from "./pickups.mjs";
import { newTrackingToken } from "./tracking-links.mjs";

// Nothing that is misread or misheard as something else (0 and O, 1 and I), and no vowels to spell words.
const REFERENCE_CHARACTERS = "23456789BCDFGHJKLMNPQRSTVWXYZ";
const REFERENCE_LENGTH = 6;

function randomText(characters, length) {
  return Array.from({ length }, () => characters[randomInt(characters.length)]).join("");
}

/** Typed fields as the database holds them. */
export function toJobColumns(fields) {
  const columns = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === "boolean" ? Number(value) : value]);
  if (fields.registration) columns.push(["registrationKey", compactPlate(fields.registration)]);
  return Object.fromEntries(columns);
}

function newJob(context, booking) {
  const createdAt = isoNow(context);
  return {
    liveLane: 0,
    ...toJobColumns(booking),
    ...pickupFields(pickupOf(booking)),
    ...confirmedFields(pickupOf(booking)),
    ...tripFields(booking, booking.tripMiles),
    id: randomUUID(),
    status: "open",
    earningsPence: booking.type === "quote" ? null : booking.earningsPence,
    handoverCode: randomText("0123456789", HANDOVER_CODE.length),
    trackingToken: newTrackingToken(),
    offerExpiresAt: offerExpiry(context, booking),
    createdAt,
    statusSince: createdAt,
  };
}

async function insertWithFreeReference(trx, job) {
  const reference = randomText(REFERENCE_CHARACTERS, REFERENCE_LENGTH);
  return (await insertJob(trx, { ...job, reference })) ?? insertWithFreeReference(trx, job);
}

export async function bookJob(context, { staff, booking }) {
  const draft = newJob(context, booking);
  await inTransaction(context, async (trx, afterCommit) => {
    const job = await insertWithFreeReference(trx, draft);
    const change = new JobChange(context, { trx, afterCommit }, { job, before: null, actor: byStaff(staff) });
    change.record("created");
    change.textCustomer("booking");
    await change.save();
  });
  return readDispatchJob(context, draft.id);
}
