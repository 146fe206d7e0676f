import { formatMiles } from "@recovery/common/rules/distance";
import { formatPounds } from "@recovery/common/rules/money";
import { toMillis } from "@recovery/common/rules/time-spans";
import pLimit from "p-limit";
import { create } from "zustand";

import { raiseAlert, readAlerts, withdrawAlerts } from "@/services/push-channel";
import { serverNow } from "@/services/server-clock";
import { readStored, writeStored } from "@/services/storage";
import { getWork, getWorkOwner } from "@/state/work/work-store";

// On disk, since Android may start the app afresh for each fix.
const STORAGE_KEY = "announced-offers";

/** Each announced offer's expiry, by id. A job that is offered again has a new expiry, and is news again. */
const useAnnouncedStore = create(() => ({ owner: null, expiries: {} }));
const inTurn = pLimit(1);

const isUnexpired = (expiry) => toMillis(expiry) > serverNow();

async function readAnnounced() {
  const owner = getWorkOwner();
  if (useAnnouncedStore.getState().owner !== owner) {
    const stored = await readStored(STORAGE_KEY).catch(() => null);
    useAnnouncedStore.setState(stored?.owner === owner ? stored : { owner, expiries: {} });
  }
  return useAnnouncedStore.getState().expiries;
}

/** An offer with no expiry is forgotten. */
async function noteAnnounced(offers) {
  const entries = offers.map(({ id, offerExpiresAt }) => [id, offerExpiresAt]);
  const all = Object.entries({ ...(await readAnnounced()), ...Object.fromEntries(entries) });
  useAnnouncedStore.setState({
    expiries: Object.fromEntries(all.filter(([, expiry]) => isUnexpired(expiry))),
  });
  // A full disk costs no more than a second alert.
  await writeStored(STORAGE_KEY, useAnnouncedStore.getState()).catch(() => {});
}

/** What an alert keeps of an offer, so that it can be reworded when another of its offers goes. */
function summarise({
  id,
  offerExpiresAt,
  type,
  earningsPence,
  make,
  model,
  pickupMiles,
  destTown,
  liveLane,
}) {
  return {
    id,
    offerExpiresAt,
    title: type === "quote" ? "New job to quote for" : `New job: ${formatPounds(earningsPence)}`,
    body: `${make} ${model}${liveLane ? " in a live lane" : ""}, ${formatMiles(pickupMiles)} away, to ${destTown}`,
  };
}

function ringFor(offers, id) {
  const [nearest] = offers;
  const alert =
    offers.length > 1
      ? { title: `${offers.length} new jobs`, body: `Nearest: ${nearest.body}`, route: "/" }
      : { title: nearest.title, body: nearest.body, route: `/offer/${nearest.id}` };
  return raiseAlert({ ...alert, id, offers, rings: true });
}

/** One alert for whichever of `offers`, nearest first, are new, however many routes they came by. */
export function announceOffers(offers) {
  return inTurn(async () => {
    const expiries = await readAnnounced();
    const unheard = offers.filter(
      ({ id, offerExpiresAt }) => expiries[id] !== offerExpiresAt && isUnexpired(offerExpiresAt),
    );
    // An operator on a job is driving, and can't accept another.
    if (!unheard.length || getWork().job) return;
    await ringFor(unheard.map(summarise));
    await noteAnnounced(unheard);
  });
}

/** Ends the alerts of offers that have gone. `readOpen` gives the open offers, or nothing if they aren't known. */
export function withdrawClosedOffers(readOpen) {
  return inTurn(async () => {
    for (const alert of (await readAlerts()).filter(({ offers }) => offers)) {
      const open = readOpen() ?? alert.offers;
      const isOpen = ({ id, offerExpiresAt }) =>
        isUnexpired(offerExpiresAt) && open.some((offer) => offer.id === id);
      const left = alert.offers.filter(isOpen);
      if (left.length === alert.offers.length) continue;
      await (left.length ? ringFor(left, alert.id) : withdrawAlerts(({ id }) => id === alert.id));
      // They went unseen, so any that comes back rings again.
      const unlisted = alert.offers.filter(({ id }) => !open.some((offer) => offer.id === id));
      await noteAnnounced(unlisted.map(({ id }) => ({ id })));
    }
  });
}
