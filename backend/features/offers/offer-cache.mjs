// Every online operator asks for the open offers every few seconds, so each process keeps them ready to
// send. The database stays the truth: each request reads its offer counter, and loads what has changed.
import { hash } from "node:crypto";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { approximatePickupOf } from "@recovery/common/rules/offers";

import { createBatcher } from "../../batcher.mjs";
import { refuseWhileRestoring } from "../../db/connection.mjs";
import { inSpace } from "./nearest-offers.mjs";
import { openOfferRevisions, openOffersFrom, readOfferRevision } from "./offer-queries.mjs";
import { offerJsonStart } from "./offer-views.mjs";

const caches = new WeakMap();

function cacheEntry(job) {
  const jsonStart = offerJsonStart(job);
  return {
    jsonStart,
    fingerprint: hash("sha1", jsonStart, "buffer").readUIntBE(0, 6),
    pickup: inSpace(pickupOf(job)),
    approximatePickup: inSpace(approximatePickupOf(job)),
    expiresAt: Date.parse(job.offerExpiresAt),
    pastOperatorIds: job.pastOperatorIds.length > 0 ? job.pastOperatorIds : null,
    reference: job.reference,
    offerRevision: job.offerRevision,
  };
}

/** Compares every open job's revision, so it also follows a database that has been restored to an earlier state. */
async function catchUp(db, held) {
  const revision = await readOfferRevision(db);
  if (revision === held.revision) return held;
  await refuseWhileRestoring(db, ["jobs", "assignments"]);
  const missing = new Map((await openOfferRevisions(db)).map((job) => [job.reference, job.offerRevision]));
  const kept = held.offers.filter(({ reference, offerRevision }) => missing.get(reference) === offerRevision);
  for (const { reference } of kept) missing.delete(reference);
  const oldest = [...missing.values()].reduce((a, b) => Math.min(a, b), revision);
  const loaded = missing.size > 0 ? await openOffersFrom(db, oldest) : [];
  const added = loaded.filter(({ reference }) => missing.has(reference)).map(cacheEntry);
  // A fixed order, so that offers at the same distance are listed alike by every process.
  return { revision, offers: [...kept, ...added].sort((a, b) => (a.reference < b.reference ? -1 : 1)) };
}

function createCache(db) {
  let held = { revision: null, offers: [] };
  const catchUps = createBatcher(async () => (held = await catchUp(db, held)));
  return (revision) => (revision === held.revision ? held : catchUps.add());
}

/** `{ revision, offers }`: every job whose status is open, as of a revision of the offer counter or later. */
export function offersAsOf({ db }, revision) {
  if (!caches.has(db)) caches.set(db, createCache(db));
  return caches.get(db)(revision);
}
