// Every online operator asks for the open offers every few seconds, so each process keeps them ready to
// send. The database stays the truth: each request reads its offer counter, and loads what has changed.
import { hash } from "node:crypto";

import { pickupOf } from "@recovery/common/rules/job-steps";

import { inSpace } from "./nearest-offers.mjs";
import { offersSince } from "./offer-queries.mjs";
import { approximatePickupOf, offerJsonStart } from "./offer-views.mjs";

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
  };
}

async function catchUp(db, cache, revision) {
  const changed = await offersSince(db, cache.revision);
  const replaced = new Set(changed.map(({ reference }) => reference));
  const kept = cache.offers.filter(({ reference }) => !replaced.has(reference));
  const added = changed.filter(({ status }) => status === "open").map(cacheEntry);
  // A fixed order, so that offers at the same distance are listed alike by every process.
  cache.offers = [...kept, ...added].sort((a, b) => (a.reference < b.reference ? -1 : 1));
  cache.revision = revision;
}

/** Every job whose status is open, as of a revision of the offer counter or later. */
export async function offersAsOf({ db }, revision) {
  if (!caches.has(db)) caches.set(db, { revision: null, offers: [], loading: null });
  const cache = caches.get(db);
  while (cache.revision === null || cache.revision < revision) {
    cache.loading ??= catchUp(db, cache, revision).finally(() => (cache.loading = null));
    await cache.loading;
  }
  return cache.offers;
}
