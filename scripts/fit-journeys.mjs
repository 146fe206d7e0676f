// Fits the arrival time's rule to half of a file of journeys, and checks it on the other half.
// Usage: node scripts/fit-journeys.mjs FILE, a CSV with to_lat, to_lng, straight_miles and minutes.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { journeyMinutes } from "@recovery/common/rules/eta";
import { parse } from "csv-parse/sync";

const BASES_TRIED = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Split by destination, so that the check shares no destination's roads with the fit. */
export function readJourneys(file) {
  const journeys = parse(readFileSync(file), { columns: true, bom: true }).map((row) => ({
    to: `${row.to_lat},${row.to_lng}`,
    miles: Number(row.straight_miles),
    minutes: Number(row.minutes),
  }));
  const destinations = [...new Set(journeys.map(({ to }) => to))].sort();
  const half = (parity) => journeys.filter(({ to }) => destinations.indexOf(to) % 2 === parity);
  return { fitted: half(0), leftOut: half(1) };
}

/** Least squares on logarithms, so that long journeys don't outweigh short ones. */
function fitWithBase(journeys, base) {
  const points = journeys
    .filter(({ minutes }) => minutes > base + 0.5)
    .map(({ miles, minutes }) => [Math.log(miles), Math.log(minutes - base)]);
  const [meanX, meanY] = [0, 1].map((axis) => mean(points.map((point) => point[axis])));
  const power =
    mean(points.map(([x, y]) => (x - meanX) * (y - meanY))) / mean(points.map(([x]) => (x - meanX) ** 2));
  const scale = Math.exp(meanY - power * meanX);
  return { base, scale: Number(scale.toFixed(2)), power: Number(power.toFixed(3)) };
}

/** The best `minutes = base + scale × miles ^ power`. */
export function fitJourneys(journeys) {
  const errorOf = ({ base, scale, power }) =>
    mean(journeys.map(({ miles, minutes }) => Math.log(minutes / (base + scale * miles ** power)) ** 2));
  return BASES_TRIED.map((base) => fitWithBase(journeys, base)).sort((a, b) => errorOf(a) - errorOf(b))[0];
}

/** The shares of journeys whose range holds them, and is within 15 minutes or 60% of their real time. */
export function checkFit(journeys, fit) {
  const shareThat = (passes) =>
    mean(journeys.map(({ miles, minutes }) => Number(passes(journeyMinutes(miles, fit), minutes))));
  return {
    held: shareThat(({ least, most }, minutes) => least <= minutes && minutes <= most),
    narrowEnough: shareThat(({ least, most }, minutes) => most - least <= Math.max(15, 0.6 * minutes)),
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { fitted, leftOut } = readJourneys(process.argv[2]);
  const fit = fitJourneys(fitted);
  console.log({ fitted: fitted.length, fit, leftOut: leftOut.length, ...checkFit(leftOut, fit) });
}
