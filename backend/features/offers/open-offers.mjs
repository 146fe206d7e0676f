import { hash } from "node:crypto";

import { homeOf, whereaboutsOf } from "../operators/operators.mjs";
import { nearestOffers } from "./nearest-offers.mjs";
import { offersAsOf } from "./offer-cache.mjs";
import { offerListJson } from "./offer-views.mjs";

const NO_OFFERS = { revision: 0, offers: [] };
const WHOLE_AT_EDGE = 5;

/** Without distances the order doesn't count either, so the tag stands while a truck drives past the same jobs. */
function etagOf({ nearest, total, distances }) {
  const summary = new Float64Array(distances ? 2 * nearest.length : nearest.length);
  nearest.forEach(({ offer, miles }, index) => {
    summary[index] = offer.fingerprint;
    if (distances) summary[nearest.length + index] = miles;
  });
  return `"${total}-${hash("sha1", distances ? summary : summary.sort(), "base64url")}"`;
}

/** The far end of a cut-off list goes whole, since older offers enter there as others close or the truck moves. */
function changesSince(heard, { nearest, total, distances }) {
  const edge = total > nearest.length ? nearest.length - WHOLE_AT_EDGE : Infinity;
  const [changed, unchanged] = [[], []];
  nearest.forEach((entry, index) => {
    if (entry.offer.offerRevision > heard || index >= edge) changed.push(entry);
    else unchanged.push(entry.offer.reference);
  });
  return { nearest: changed, unchanged, total, distances };
}

/**
 * The operator's offers as `{ revision, etag, json() }`, so that an unchanged list is never put together.
 * `heard` is the last revision that reached the phone. A caller that doesn't say is taken to get this reply.
 */
export async function listOffers(context, poll) {
  const { operator, offerRevision, position, heard = Infinity, muted = false, distances = true } = poll;
  const { revision, offers } = operator.online ? await offersAsOf(context, offerRevision) : NO_OFFERS;
  if (operator.online)
    context.presence.notePoll(operator, { position, muted, heard: Math.min(heard, revision) });

  const now = context.now();
  const from = position ?? whereaboutsOf(operator, now);
  const { nearest, total } = nearestOffers(offers, {
    operatorId: operator.id,
    home: homeOf(operator),
    position: from,
    now,
  });
  const list = { nearest, total, distances };
  const isBrief = poll.changes && heard <= revision;
  return {
    revision,
    etag: etagOf(list),
    json: () => offerListJson(isBrief ? changesSince(heard, list) : list),
  };
}
