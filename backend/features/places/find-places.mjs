// Anything that a dispatcher types or pastes, as places to book.
import { describeOffset, formatCoordinates, metresBetween } from "@recovery/common/rules/distance";
import { readPlace } from "@recovery/common/rules/places";
import { readPostcode } from "@recovery/common/rules/postcodes";
import { isInsideArea, isRough } from "@recovery/common/rules/rough-places";
import { tidyTyped, withTown } from "@recovery/common/rules/typed-text";
import { pointOfPlusCode } from "@recovery/common/rules/written-places";

import { bundledTowns, isAtSea, nearestOf } from "./bundled/bundled-places.mjs";
import { townNamedAround } from "./named-towns.mjs";
import { placesView, shortlist } from "./place-views.mjs";
import { findPostcodeArea } from "./postcodes.mjs";
import { findByWords } from "./spoken-places.mjs";

const ON_ROAD_METRES = 60;
// A district or sector, or a postcode that lacks its last letter, at the end of the text.
const PART_POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?)(?: (\d)[a-z]?)?$/i;
// Manchester's and Birmingham's districts.
const ALSO_A_ROAD = /^[MB]\d+$/;

const nothing = (message) => ({ places: [], message });

async function placeOfPin({ streetMap }, { name, ...pin }) {
  const [nearest] = isRough(pin.radiusMetres) ? [] : await streetMap.roadsAt(pin);
  const { road: roadWords } = await streetMap.namePin(pin);
  const bundled = nearestOf(bundledTowns(), pin);
  const town = nearest?.town ?? bundled.name;
  const isInTown = nearest?.town || metresBetween(bundled, pin) <= bundled.radiusMetres;
  const address = withTown(
    [name, roadWords].filter(Boolean).join(", "),
    isInTown ? town : `${describeOffset(bundled, pin)} of ${town}`,
  );
  const road = nearest?.metres <= ON_ROAD_METRES ? nearest.road : null;
  const label = name || roadWords ? address : `${formatCoordinates(pin)} (${address})`;
  return { ...pin, label, address, town, road, isOnRoad: true, atSea: !nearest && isAtSea(pin) };
}

/** A link to a town has a pin too, which marks only its middle. */
function widenedToTown({ name, ...pin }) {
  const { town, isWholeText } = townNamedAround(name ?? "", pin) ?? {};
  if (!isWholeText) return { name, ...pin };
  const warning = `That link is to ${town.name} as a whole, not a spot in it.`;
  return { ...pin, radiusMetres: town.radiusMetres, warning };
}

async function findPin(context, pin) {
  const place = await placeOfPin(context, pin);
  const mirrored = {
    ...pin,
    lng: -pin.lng,
    warning: "This is the same position with a minus sign on the longitude.",
  };
  const mayLackMinus = place.atSea && pin.lng > 0 && !isAtSea(mirrored);
  return { places: mayLackMinus ? [place, await placeOfPin(context, mirrored)] : [place], isCertain: true };
}

/** The area, after anything in it that the other words name more closely. */
async function findInPostcodeArea(context, area, { written, words }) {
  const { code, town, lat, lng, radiusMetres } = area;
  const street = words.replace(/^[ ,.]+|[ ,.]+$/g, "").replace(/ ?, ?,| ,/g, ",");
  const address = [street, !street.toLowerCase().includes(town.toLowerCase()) && town, written]
    .filter(Boolean)
    .join(", ");
  const warning = code === written ? undefined : `${written} is known only as far as ${code}.`;
  const whole = { label: address, address, town, lat, lng, radiusMetres, warning };
  const { places } = street ? await findByWords(context, street, area) : nothing();
  const closer = places
    .filter((place) => !place.unmatched && !place.isSettlement && place.radiusMetres < radiusMetres)
    .filter((place) => isInsideArea({ ...place, accuracy: place.radiusMetres + ON_ROAD_METRES }, area))
    .map((place) => ({ ...place, address }));
  return { places: [...closer, whole], isCertain: closer.length === 0 && !readPostcode(written).error };
}

async function findInWords(context, words, near) {
  const [typed, letters = "", sector] = PART_POSTCODE.exec(words) ?? [];
  const written = [letters.toUpperCase(), sector].join(" ").trim();
  const area = typed && findPostcodeArea(context, written);
  const inArea = () => findInPostcodeArea(context, area, { written, words: words.slice(0, -typed.length) });
  if (area && !ALSO_A_ROAD.test(letters.toUpperCase())) return inArea();

  const found = await findByWords(context, words, near);
  if (!area || typed !== words || found.places.length > 0) return found;
  const [district] = (await inArea()).places;
  const warning = "This is the postcode district, not the road. For the road, add the nearest town.";
  return { places: [{ ...district, label: `Postcode district ${written}, ${area.town}`, warning }] };
}

async function find(context, typed, near) {
  if (!tidyTyped(typed)) return nothing("Type a place, or paste what the caller sent.");
  const { value, error, words, shortPlusCode } = readPlace(typed);
  if (value?.postcode) {
    const area = findPostcodeArea(context, value.postcode);
    if (area) return findInPostcodeArea(context, area, { written: value.postcode, words: tidyTyped(words) });
    return nothing(`${value.postcode} isn't a postcode that we know. Check it with the caller.`);
  }
  if (value) return findPin(context, widenedToTown(value));
  if (!tidyTyped(words)) return nothing(error);

  const found = await findInWords(context, tidyTyped(words), near);
  if (!shortPlusCode) return found;
  // A short code repeats every 70 km or so, so each namesake of its town gives another pin.
  const pins = found.places
    .filter(({ town }) => town === found.places[0].town)
    .map((town) => pointOfPlusCode(shortPlusCode, town));
  return { places: await Promise.all(pins.map((pin) => placeOfPin(context, pin))), message: error };
}

async function viewOf(context, found) {
  const places = shortlist(found.places).map(async (place) => ({
    ...place,
    town:
      place.town ??
      (await context.streetMap.roadsAt(place))[0]?.town ??
      nearestOf(bundledTowns(), place).name,
    sides: place.isOnRoad || place.side ? await context.streetMap.sidesAt(place) : [],
  }));
  return placesView({ ...found, places: await Promise.all(places) });
}

export async function findPlaces(context, typed, near) {
  return viewOf(context, await find(context, typed, near));
}

export async function describePin(context, pin) {
  return (await viewOf(context, { places: [await placeOfPin(context, pin)] })).places[0];
}
