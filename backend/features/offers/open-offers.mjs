import { hash } from "node:crypto";

import { homeOf, whereaboutsOf } from "../operators/operators.mjs";
import { nearestOffers } from "./nearest-offers.mjs";
import { offersAsOf } from "./offer-cache.mjs";
import { offerListJson } from "./offer-views.mjs";

const NO_OFFERS = { revision: 0, offers: [] };
const WHOLE_AT_EDGE = 5;
const EXACT_SUMS_BELOW = 2 ** 52;

/** Without distances the order doesn't count either, so the tag stands while a truck drives past the same jobs. */
function etagOf({ nearest, miles, total }) {
  const fingerprints = nearest.map(({ fingerprint }) => fingerprint);
  const summary = miles
    ? hash("sha1", new Float64Array(fingerprints.concat(miles)), "base64url")
    : fingerprints.reduce((sum, fingerprint) => (sum + fingerprint) % EXACT_SUMS_BELOW, 0);
  return `"${total}-${summary}"`;
}

/** The far end of a cut-off list goes whole, since older offers enter there as others close or the truck moves. */
function changesSince(heard, { nearest, miles, total }) {
  const edge = total > nearest.length ? nearest.length - WHOLE_AT_EDGE : Infinity;
  const goesWhole = (rank) => nearest[rank].offerRevision > heard || rank >= edge;
  return {
    nearest: nearest.filter((_, rank) => goesWhole(rank)),
    miles: miles?.filter((_, rank) => goesWhole(rank)),
    unchanged: nearest.filter((_, rank) => !goesWhole(rank)).map(({ reference }) => reference),
    total,
  };
}

/**
 * The operator's offers as `{ revision, etag, json() }`, so that an unchanged list is never put together.
 * `heard` is the last revision that reached the phone. A caller that doesn't say is taken to get this reply.
 */
export async function listOffers(context, poll) {
  const { operator, offerRevision, position, heard = Infinity, muted = false, distances } = poll;
  const { revision, offers } = operator.online ? await offersAsOf(context, offerRevision) : NO_OFFERS;
  if (operator.online)
    context.presence.notePoll(operator, { position, muted, heard: Math.min(heard, revision) });

  const now = context.now();
  const from = position ?? whereaboutsOf(operator, now);
  const list = nearestOffers(offers, {
    operatorId: operator.id,
    home: homeOf(operator),
    position: from,
    now,
    distances,
  });
  const isBrief = poll.changes && heard <= revision;
  return {
    revision,
    etag: etagOf(list),
    json: () => offerListJson(isBrief ? changesSince(heard, list) : list),
  };
}
