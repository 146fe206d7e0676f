// Each poll weighs every open job. So places are turned into points in space once, and jobs are sifted and
// ordered by the straight line through the earth, which needs no trigonometry.
import { milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { isWithinOfferRadius, OFFER_RADIUS_MILES, OFFERS_LISTED } from "@recovery/common/rules/offers";

const EARTH_RADIUS_MILES = milesBetween({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }) / (Math.PI / 2);
// At the edge of the radius that line is about 15 m shorter than the great circle.
const DOUBTFUL_MILES = 0.1;
const FURTHEST_BAND = 255;
const ROW = { pickup: 0, pin: 3, expiresAt: 6, pastOperators: 7, length: 8 };

// Reused by every poll, since making a typed array costs more than filling it.
const bandStarts = new Uint32Array(FURTHEST_BAND + 2);
const bandEnds = new Uint32Array(bandStarts.length);
// Its last place takes whatever drops off the list.
const order = new Uint32Array(OFFERS_LISTED + 1);

export function inSpace({ lat, lng }) {
  const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const fromAxis = EARTH_RADIUS_MILES * Math.cos(north);
  const z = EARTH_RADIUS_MILES * Math.sin(north);
  return { lat, lng, x: fromAxis * Math.cos(east), y: fromAxis * Math.sin(east), z };
}

/** To the point whose x, y and z stand in `numbers` from `at`. */
function chordTo({ x, y, z }, numbers, at) {
  const dx = x - numbers[at];
  const dy = y - numbers[at + 1];
  const dz = z - numbers[at + 2];
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** The great circle over a chord. */
function arcMiles(chord) {
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, chord / (2 * EARTH_RADIUS_MILES)));
}

/** Null when it is too near the edge to tell. */
function isChordInRange(chord) {
  const spare = OFFER_RADIUS_MILES - chord;
  return Math.abs(spare) > DOUBTFUL_MILES ? spare > 0 : null;
}

/** `isWithinOfferRadius`, for two places `inSpace`. */
export function isInRange(home, pickup) {
  return (
    isChordInRange(chordTo(home, [pickup.x, pickup.y, pickup.z], 0)) ?? isWithinOfferRadius(home, pickup)
  );
}

const bandOf = (chord) => Math.min(FURTHEST_BAND, Math.floor(chord));

/** Fills `order` with the indexes of the shortest chords. They are dealt into one-mile bands, so few are compared. */
function orderShortest(chords, count) {
  bandStarts.fill(0);
  for (let index = 0; index < count; index += 1) bandStarts[bandOf(chords[index]) + 1] += 1;
  for (let band = 1; band <= FURTHEST_BAND; band += 1) bandStarts[band] += bandStarts[band - 1];
  bandEnds.set(bandStarts);
  for (let index = 0; index < count; index += 1) {
    const band = bandOf(chords[index]);
    let at = Math.min(bandEnds[band]++, OFFERS_LISTED);
    for (; at > bandStarts[band] && chords[order[at - 1]] > chords[index]; at -= 1) order[at] = order[at - 1];
    order[at] = index;
  }
}

const tables = new WeakMap();

/** What a poll reads of each offer, in one block of memory, since following each one's objects is most of the cost. */
function tableOf(offers) {
  if (!tables.has(offers)) {
    const rowOf = ({ pickup, approximatePickup: pin, expiresAt, pastOperatorIds }) => [
      pickup.x,
      pickup.y,
      pickup.z,
      pin.x,
      pin.y,
      pin.z,
      expiresAt,
      pastOperatorIds?.length ?? 0,
    ];
    tables.set(offers, {
      rows: Float64Array.from(offers.flatMap(rowOf)),
      indexes: new Uint32Array(offers.length),
      chords: new Float64Array(offers.length),
    });
  }
  return tables.get(offers);
}

/**
 * How many offers are open to an operator, as `total`, and the `nearest` to list, by their approximate pins.
 * Equals keep their order. With `distances`, `miles` holds each one's.
 */
export function nearestOffers(offers, { operatorId, home, position, now, distances = true }) {
  const { rows, indexes, chords } = tableOf(offers);
  const [base, from] = [inSpace(home), inSpace(position)];
  let total = 0;
  for (let index = 0, at = 0; index < offers.length; index += 1, at += ROW.length) {
    if (rows[at + ROW.expiresAt] <= now) continue;
    if (rows[at + ROW.pastOperators] > 0 && offers[index].pastOperatorIds.includes(operatorId)) continue;
    const chordFromHome = chordTo(base, rows, at + ROW.pickup);
    if (!(isChordInRange(chordFromHome) ?? isWithinOfferRadius(home, offers[index].pickup))) continue;
    indexes[total] = index;
    chords[total] = chordTo(from, rows, at + ROW.pin);
    total += 1;
  }
  orderShortest(chords, total);
  const [nearest, miles] = [[], distances ? [] : null];
  for (let rank = 0; rank < Math.min(total, OFFERS_LISTED); rank += 1) {
    nearest.push(offers[indexes[order[rank]]]);
    miles?.push(roundMiles(arcMiles(chords[order[rank]])));
  }
  return { nearest, miles, total };
}
