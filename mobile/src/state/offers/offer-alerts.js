import { formatMiles } from "@recovery/common/rules/distance";
import { formatPounds } from "@recovery/common/rules/money";
import { toMillis } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { raiseAlert } from "@/services/push-channel";
import { serverNow } from "@/services/server-clock";
import { getWork } from "@/state/work/work-store";

/** Each announced offer's expiry, by id. A job that is offered again has a new expiry, and is news again. */
const useAnnouncedStore = create(() => ({ expiries: {} }));

function describeOffer({ make, model, pickupMiles, destTown }) {
  return `${make} ${model}, ${formatMiles(pickupMiles)} away, to ${destTown}`;
}

function alertFor(offers) {
  const [nearest] = offers;
  if (offers.length > 1)
    return { title: `${offers.length} new jobs`, body: `Nearest: ${describeOffer(nearest)}` };
  const title =
    nearest.type === "quote" ? "New job to quote for" : `New job: ${formatPounds(nearest.earningsPence)}`;
  return { title, body: describeOffer(nearest) };
}

/** One alert for whichever of `offers` are new, however many routes they came by. */
export async function announceOffers(offers) {
  const { expiries } = useAnnouncedStore.getState();
  const isOpen = (expiry) => toMillis(expiry) > serverNow();
  const unheard = offers.filter(
    ({ id, offerExpiresAt }) => expiries[id] !== offerExpiresAt && isOpen(offerExpiresAt),
  );
  if (!unheard.length) return;

  const entries = [
    ...Object.entries(expiries),
    ...unheard.map(({ id, offerExpiresAt }) => [id, offerExpiresAt]),
  ];
  useAnnouncedStore.setState({
    expiries: Object.fromEntries(entries.filter(([, expiry]) => isOpen(expiry))),
  });
  // An operator on a job is driving, and can't accept another.
  if (!getWork().job) await raiseAlert(alertFor(unheard));
}
