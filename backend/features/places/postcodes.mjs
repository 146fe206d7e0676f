import { metresBetween } from "@recovery/common/rules/distance";
import { readPostcode } from "@recovery/common/rules/postcodes";

import { bundledDistricts } from "./bundled/postcode-districts.mjs";
import { findImportedPlace } from "./postcode-queries.mjs";

const PRECISIONS = ["postcode", "sector", "district"];

/** For an imported district that is newer than the bundled table. */
function nearestDistrict(point) {
  return [...bundledDistricts().values()].reduce((nearest, district) =>
    metresBetween(point, district) < metresBetween(point, nearest) ? district : nearest,
  );
}

/** Falls from the postcode to its sector to its district. Null for a bad shape or an unknown district. */
export function lookUpPostcode(context, typed) {
  const postcode = readPostcode(typed).value;
  if (!postcode) return null;
  const district = postcode.split(" ")[0];
  const codes = [postcode, postcode.slice(0, -2), district];

  const bundled = bundledDistricts().get(district);
  const place =
    findImportedPlace(context.config.dataDir, codes) ?? (bundled && { ...bundled, code: district });
  if (!place) return null;
  const { town } = bundled ?? nearestDistrict(place);
  return { postcode, lat: place.lat, lng: place.lng, town, precision: PRECISIONS[codes.indexOf(place.code)] };
}
