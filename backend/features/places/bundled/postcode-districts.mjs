import { readFileSync } from "node:fs";

let districts;

/** The bundled table, written by scripts/postcodes/place-districts.mjs: district → `{ town, lat, lng }`. */
export function bundledDistricts() {
  districts ??= new Map(
    readFileSync(new URL("postcode-districts.tsv", import.meta.url), "utf8")
      .split(/\r?\n/)
      .filter((line) => line && !line.startsWith("#"))
      .map((line) => line.split("\t"))
      .map(([district, town, lat, lng]) => [district, { town, lat: Number(lat), lng: Number(lng) }]),
  );
  return districts;
}
