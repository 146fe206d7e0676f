// What the service knows of the UK with no import. The tables are written by scripts/postcodes/.
import { readFileSync } from "node:fs";

import { metresBetween } from "@recovery/common/rules/distance";
import { nearestOnLine } from "@recovery/common/rules/road-lines";
import isInPolygon from "point-in-polygon";

import { settlementRadius } from "../../street-map/import/settlements.mjs";

// The bundled coast cuts corners by about this much, and leaves out small islands.
const COAST_ERROR_METRES = 2000;

function table(name, build) {
  let built;
  return () => {
    built ??= build(
      readFileSync(new URL(name, import.meta.url), "utf8")
        .split(/\r?\n/)
        .filter((line) => line && !line.startsWith("#"))
        .map((line) => line.split("\t")),
    );
    return built;
  };
}

const pointOf = (lat, lng) => ({ lat: Number(lat), lng: Number(lng) });

/** District → `{ town, lat, lng }`. */
export const bundledDistricts = table(
  "postcode-districts.tsv",
  (rows) => new Map(rows.map(([district, town, lat, lng]) => [district, { town, ...pointOf(lat, lng) }])),
);

/** Largest first, in the shape of the street map's settlements. */
export const bundledTowns = table("towns.tsv", (rows) =>
  rows.map(([name, people, lat, lng]) => {
    const population = Number(people);
    const category = population >= 100000 ? "city" : population >= 8000 ? "town" : "village";
    const radiusMetres = settlementRadius(category, population);
    return { kind: "settlement", category, name, population, radiusMetres, ...pointOf(lat, lng) };
  }),
);

const islands = table("coast.tsv", (rows) =>
  rows.map((row) => {
    const corners = row.map((corner) => corner.split(",").map(Number));
    return { corners, shore: corners.map(([lat, lng]) => ({ lat, lng })) };
  }),
);

export function nearestOf(places, point) {
  let [nearest, least] = [null, Infinity];
  for (const place of places) {
    const metres = metresBetween(place, point);
    if (metres < least) [nearest, least] = [place, metres];
  }
  return nearest;
}

export function isAtSea(point) {
  if (islands().some(({ corners }) => isInPolygon([point.lat, point.lng], corners))) return false;
  if (metresBetween(nearestOf(bundledTowns(), point), point) <= COAST_ERROR_METRES) return false;
  return islands().every(({ shore }) => nearestOnLine(shore, point).metres > COAST_ERROR_METRES);
}
