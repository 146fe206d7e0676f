import { metresBetween } from "@recovery/common/rules/distance";
import { readPostcode } from "@recovery/common/rules/postcodes";

import { bundledDistricts, nearestOf } from "./bundled/bundled-places.mjs";
import { findImportedPlace } from "./postcode-queries.mjs";

const POSTCODE_METRES = 100;
// Districts are larger where they are farther apart, so the gap to a neighbour stands in for the size of one.
const NEIGHBOUR = 3;
const SMALLEST_DISTRICT_METRES = 3000;

/** Falls from a postcode to its sector to its district, starting from whichever is given. */
function findClosest(context, written) {
  const [district, inward = ""] = written.split(" ");
  const precisions = new Map([
    ...(inward.length === 3 ? [[written, "postcode"]] : []),
    ...(inward ? [[`${district} ${inward[0]}`, "sector"]] : []),
    [district, "district"],
  ]);
  const bundled = bundledDistricts().get(district);
  const place =
    findImportedPlace(context.config.dataDir, [...precisions.keys()]) ??
    (bundled && { ...bundled, code: district });
  if (!place) return null;
  // An imported district may be newer than the bundled table.
  const { town } = bundled ?? nearestOf(bundledDistricts().values(), place);
  return { ...place, town, precision: precisions.get(place.code) };
}

/** Null for a bad shape or an unknown district. */
export function lookUpPostcode(context, typed) {
  const postcode = readPostcode(typed).value;
  const place = postcode && findClosest(context, postcode);
  if (!place) return null;
  return { postcode, lat: place.lat, lng: place.lng, town: place.town, precision: place.precision };
}

function districtRadius(point) {
  const gaps = new Set(
    [...bundledDistricts().values()].map((district) => Math.round(metresBetween(district, point))),
  );
  return Math.max(SMALLEST_DISTRICT_METRES, Int32Array.from(gaps).sort()[NEIGHBOUR]);
}

/** "CF10 1EP", "CF10 1" or "CF10", with a radius, and as much of the `code` as is known. Null if none is. */
export function findPostcodeArea(context, written) {
  const place = findClosest(context, written);
  return (
    place && {
      ...place,
      radiusMetres: place.precision === "postcode" ? POSTCODE_METRES : districtRadius(place),
    }
  );
}
