import assert from "node:assert/strict";
import { it } from "node:test";

import { milesBetween, roundMiles, UK_BOUNDS } from "@recovery/common/rules/distance";
import { isWithinOfferRadius, OFFER_RADIUS_MILES, OFFERS_LISTED } from "@recovery/common/rules/offers";
import fc from "fast-check";

import { CARDIFF, milesNorthOf } from "../../../../e2e/support/service-client.mjs";
import { inSpace, isInRange, nearestOffers } from "../nearest-offers.mjs";

const between = (min, max) => fc.nat(1e6).map((step) => min + ((max - min) * step) / 1e6);
const placeIn = ({ south, north, west, east }) =>
  fc.record({ lat: between(south, north), lng: between(west, east) });
const ukPlace = placeIn(UK_BOUNDS);
const cityPlace = placeIn({ south: 51.4, north: 51.6, west: -3.3, east: -3.1 });
const anyPlace = placeIn({ south: -90, north: 90, west: -180, east: 180 });
const offerAt = (pickup, pin) => ({ pickup: inSpace(pickup), approximatePickup: inSpace(pin), expiresAt: 1 });

it("sifts by range exactly as the 150-mile rule does, at its edge too", () => {
  const nearEdge = between(OFFER_RADIUS_MILES - 0.15, OFFER_RADIUS_MILES + 0.15);
  const agrees = (home, elsewhere, miles) => {
    for (const pickup of [elsewhere, milesNorthOf(home, miles)]) {
      assert.equal(isInRange(inSpace(home), inSpace(pickup)), isWithinOfferRadius(home, pickup));
      const { total } = nearestOffers([offerAt(pickup, pickup)], { home, position: home, now: 0 });
      assert.equal(total === 1, isWithinOfferRadius(home, pickup));
    }
  };
  fc.assert(fc.property(ukPlace, ukPlace, nearEdge, agrees), { seed: 2027, numRuns: 3000 });
});

it("lists what sorting every offer by great-circle distance would", () => {
  const pins = fc.array(fc.oneof(ukPlace, cityPlace), { maxLength: 400, size: "max" });
  const agrees = (places, position) => {
    const offers = places.map((place) => offerAt(CARDIFF, place));
    const expected = places.map((place) => milesBetween(position, place)).sort((a, b) => a - b);
    const { nearest, miles } = nearestOffers(offers, { home: CARDIFF, position, now: 0 });
    assert.equal(new Set(nearest).size, Math.min(places.length, OFFERS_LISTED));
    for (const [rank, offer] of nearest.entries()) {
      const exact = milesBetween(position, offer.approximatePickup);
      assert.equal(miles[rank], roundMiles(exact));
      // Offers within a few metres of each other may come in either order.
      assert.ok(Math.abs(exact - expected[rank]) < 0.01 + exact / 1000);
    }
  };
  fc.assert(fc.property(pins, fc.oneof(ukPlace, cityPlace, anyPlace), agrees), { seed: 2027 });
});
