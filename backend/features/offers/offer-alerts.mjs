import { isDeepStrictEqual } from "node:util";

import { isSamePlace } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { LIVE } from "@recovery/common/rules/live-events";

import { homesInReach } from "./offer-reach.mjs";
import { offerView } from "./offer-views.mjs";

const idsOf = (operators) => operators.map(({ id }) => id);

function apartFrom(operators, others) {
  const otherIds = new Set(idsOf(others));
  return operators.filter(({ id }) => !otherIds.has(id));
}

/** Tells the operators in range that a job's offer has opened, changed or closed. */
export async function announceOffer(context, before, job) {
  const [earlier, offer] = [before, job].map((state) => (state?.status === "open" ? offerView(state) : null));
  const looksTheSame = earlier && offer && isDeepStrictEqual({ ...earlier, terms: offer.terms }, offer);
  // Even a move too small to show in the offer can cross the edge of an operator's range.
  if (looksTheSame && isSamePlace(pickupOf(before), pickupOf(job))) return;

  const [had, have] = await Promise.all([
    earlier ? homesInReach(context.db, pickupOf(before), job.id) : [],
    offer ? homesInReach(context.db, pickupOf(job), job.id) : [],
  ]);
  const { live } = context;
  live.broadcast(idsOf(looksTheSame ? apartFrom(have, had) : have), LIVE.offerOpened, { offer });
  live.broadcast(idsOf(apartFrom(had, have)), LIVE.offerClosed, { id: job.id });
}
