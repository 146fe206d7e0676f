import { milesBetween } from "@recovery/common/rules/distance";

import { readPostcodePlaces } from "../../backend/features/places/postcode-import/postcode-rows.mjs";
import { bundledDistricts } from "../../backend/features/places/bundled/bundled-places.mjs";

/**
 * How far each bundled district lies from the mean of its postcodes, best first. Infinity when missing.
 * `onPlace` sees each postcode too, since a national file is slow to read twice.
 */
export async function districtErrors(source, onPlace) {
  const sums = new Map();
  await readPostcodePlaces(source, {
    onPlace({ postcode, lat, lng }) {
      onPlace?.({ postcode, lat, lng });
      const district = postcode.split(" ")[0];
      const sum = sums.get(district) ?? { lat: 0, lng: 0, count: 0 };
      sums.set(district, { lat: sum.lat + lat, lng: sum.lng + lng, count: sum.count + 1 });
    },
  });
  return [...sums]
    .map(([district, { lat, lng, count }]) => {
      const bundled = bundledDistricts().get(district);
      const centre = { lat: lat / count, lng: lng / count };
      return { district, miles: bundled ? milesBetween(bundled, centre) : Infinity };
    })
    .sort((a, b) => a.miles - b.miles);
}
