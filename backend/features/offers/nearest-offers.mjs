// Each poll weighs every open job. So places are turned into points in space once, and jobs are sifted and
// ordered by the straight line through the earth, which needs no trigonometry.
import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { isWithinOfferRadius, OFFER_RADIUS_MILES, OFFERS_LISTED } from "@recovery/common/rules/offers";

const EARTH_RADIUS_MILES = milesBetween({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }) / (Math.PI / 2);
// At the edge of the radius that line is about 15 m shorter than the great circle.
const DOUBTFUL_MILES = 0.1;
const FURTHEST_BAND = 255;

// Reused by every poll, since making a typed array costs more than filling it.
const counts = new Uint32Array(FURTHEST_BAND + 1);

export function inSpace({ lat, lng }) {
  const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const fromAxis = EARTH_RADIUS_MILES * Math.cos(north);
  const z = EARTH_RADIUS_MILES * Math.sin(north);
  return { lat, lng, x: fromAxis * Math.cos(east), y: fromAxis * Math.sin(east), z };
}

function chordMiles(from, to) {
  return Math.sqrt((from.x - to.x) ** 2 + (from.y - to.y) ** 2 + (from.z - to.z) ** 2);
}

/** The great circle over a chord. */
function arcMiles(chord) {
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, chord / (2 * EARTH_RADIUS_MILES)));
}

/** `isWithinOfferRadius`, for two places `inSpace`. */
export function isInRange(home, pickup) {
  const spare = OFFER_RADIUS_MILES - chordMiles(home, pickup);
  return Math.abs(spare) > DOUBTFUL_MILES ? spare > 0 : isWithinOfferRadius(home, pickup);
}

/** A distance within which enough offers lie to fill the list, found by counting them in one-mile bands. */
function reachOfList(chords) {
  counts.fill(0);
  for (const miles of chords) counts[Math.min(FURTHEST_BAND, Math.floor(miles))] += 1;
  for (let band = 0, found = 0; band < FURTHEST_BAND; band += 1) {
    found += counts[band];
    if (found >= OFFERS_LISTED) return band + 1;
  }
  return Infinity;
}

/** The offers to list, as `{ offer, miles }`, by their approximate pins. Equals keep their order. */
export function nearestOffers(offers, position) {
  const from = inSpace(position);
  const chords = offers.map((offer) => chordMiles(from, offer.approximatePickup));
  const reach = reachOfList(chords);
  const near = [];
  chords.forEach((chord, index) => chord < reach && near.push({ offer: offers[index], chord }));
  return near
    .sort((a, b) => a.chord - b.chord)
    .slice(0, OFFERS_LISTED)
    .map(({ offer, chord }) => ({ offer, miles: roundMiles(arcMiles(chord)) }));
}
