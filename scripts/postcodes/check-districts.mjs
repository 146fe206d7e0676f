// Measures the bundled table against a full list of postcodes.
// Run `node scripts/postcodes/check-districts.mjs PATH`, with any file that `postcodes import` takes.
import { districtErrors } from "./district-errors.mjs";

const errors = await districtErrors(process.argv[2]);
const percentile = (share) => errors[Math.ceil(errors.length * share) - 1].miles.toFixed(1);
const beyondTen = errors.filter(({ miles }) => miles > 10);

console.log(
  `${errors.length} districts, ${errors.length - beyondTen.length} within 10 miles of their centre.`,
);
console.log(
  `Miles out: median ${percentile(0.5)}, 95th percentile ${percentile(0.95)}, worst ${percentile(1)}.`,
);
for (const { district, miles } of beyondTen) {
  console.log(`${district}\t${Number.isFinite(miles) ? miles.toFixed(1) : "missing"}`);
}
