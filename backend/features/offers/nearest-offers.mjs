// Each poll weighs every open job, and trigonometry was most of its cost. So places are turned into points
// in space once, and jobs are sifted and ordered by the straight line through the earth.
import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { isWithinOfferRadius, OFFER_RADIUS_MILES, OFFERS_LISTED } from "@recovery/common/rules/offers";

const EARTH_RADIUS_MILES = milesBetween({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }) / (Math.PI / 2);
// At the edge of the radius that line is about 15 m shorter than the great circle.
const DOUBTFUL_MILES = 0.1;
const SORT_STEPS_PER_MILE = 1000;
const FURTHEST_BAND = 255;

// Reused by every poll, since making a typed array costs more than filling it.
const counts = new Uint32Array(FURTHEST_BAND + 1);
let keys = new Float64Array();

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
  // Each key packs a distance above an index, since a typed array sorts far faster than objects.
  if (keys.length < offers.length) keys = new Float64Array(2 * offers.length);
  let found = 0;
  chords.forEach((miles, index) => {
    if (miles < reach) keys[found++] = Math.floor(miles * SORT_STEPS_PER_MILE) * offers.length + index;
  });
  const nearest = [];
  for (const key of keys.subarray(0, found).sort().subarray(0, OFFERS_LISTED)) {
    const index = key % offers.length;
    nearest.push({ offer: offers[index], miles: roundMiles(arcMiles(chords[index])) });
  }
  return nearest;
}
