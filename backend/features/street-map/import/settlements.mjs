// OpenStreetMap gives most settlements as a point, so their size, and what belongs to them, are estimates.
import { metresBetween } from "@recovery/common/rules/distance";

import { boxAround } from "../lines.mjs";

const USUAL_RADIUS = {
  city: 4500,
  town: 2000,
  village: 700,
  suburb: 900,
  quarter: 600,
  neighbourhood: 400,
  hamlet: 300,
};
const LARGEST_RADIUS = 20000;
const PEOPLE_PER_SQUARE_METRE = 0.003;
const TOWN = { categories: ["city", "town", "village"], outskirtsMetres: 4000 };
const LOCALITY = {
  categories: ["village", "suburb", "quarter", "neighbourhood", "hamlet"],
  outskirtsMetres: 1000,
};
const CELLS_PER_DEGREE = 50;

export function settlementRadius(category, population) {
  if (!population) return USUAL_RADIUS[category];
  const metres = Math.sqrt(population / PEOPLE_PER_SQUARE_METRE / Math.PI);
  return Math.round(Math.min(LARGEST_RADIUS, Math.max(USUAL_RADIUS[category] / 2, metres)));
}

const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellKey = (row, column) => row * 360 * CELLS_PER_DEGREE + column;

function createFinder(settlements, { categories, outskirtsMetres }) {
  const cells = new Map();
  for (const settlement of settlements.filter(({ category }) => categories.includes(category))) {
    const { south, north, west, east } = boxAround(settlement, settlement.radiusMetres + outskirtsMetres);
    for (let row = cellOf(south); row <= cellOf(north); row += 1) {
      for (let column = cellOf(west); column <= cellOf(east); column += 1) {
        cells.set(cellKey(row, column), [...(cells.get(cellKey(row, column)) ?? []), settlement]);
      }
    }
  }
  return function nameAt(lat, lng) {
    let [name, fewestRadii] = [null, Infinity];
    for (const settlement of cells.get(cellKey(cellOf(lat), cellOf(lng))) ?? []) {
      const metres = metresBetween({ lat, lng }, settlement);
      const radii = metres / settlement.radiusMetres;
      if (radii >= fewestRadii || metres > settlement.radiusMetres + outskirtsMetres) continue;
      name = settlement.name;
      fewestRadii = radii;
    }
    return name;
  };
}

/** `townAt(lat, lng)` and `localityAt(lat, lng)`: the nearest for its size, or null if none is near. */
export function createSettlementFinders(settlements) {
  return { townAt: createFinder(settlements, TOWN), localityAt: createFinder(settlements, LOCALITY) };
}
