import { OFFER_LIFETIMES } from "@recovery/common/rules/offers";

import { serverNow } from "@/services/server-clock";
import { addOffer } from "@/state/offers/offers";

const SAMPLE = {
  condition: "Sample job: won't start",
  passengers: 1,
  fuelLeak: false,
  pickupApproxLng: -3.1791,
  tripMiles: 12,
  tripStraightLine: true,
  destTown: "Newport",
};
const SCRIPT = [
  {
    reference: "SAMPA2",
    type: "fixed",
    make: "Ford",
    model: "Focus",
    pickupApproxLat: 51.554,
    earningsPence: 8500,
  },
  {
    reference: "SAMPB3",
    type: "quote",
    make: "Iveco",
    model: "Daily",
    pickupApproxLat: 51.612,
    earningsPence: null,
  },
];

/** Plays sample offers into the app as live events would bring them, alerts included. */
export async function replayScriptedOffers() {
  for (const offer of SCRIPT) {
    const offerExpiresAt = new Date(serverNow() + OFFER_LIFETIMES[offer.type]).toISOString();
    await addOffer({ ...SAMPLE, ...offer, id: `sample-${offer.reference}`, offerExpiresAt });
  }
}
