// A line is an array of points, in the direction of travel where there is one.
import { bearingBetween, metresBetween } from "./distance.js";
import { offsetFrom } from "./flat-map.js";

/** From 0, the same way, to 180, opposite ways. */
export function angleBetween(bearing, other) {
  return Math.abs(((bearing - other + 540) % 360) - 180);
}

function partWay(from, to, share) {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** How far along the line each of its points is, in metres. */
export function chainages(line) {
  let metres = 0;
  return line.map((point, index) => (metres += index && metresBetween(line[index - 1], point)));
}

/** The line's nearest `point`, how many `metres` off it is, and the `index` and `bearing` of its segment. */
export function nearestOnLine(line, place) {
  let best = { squared: Infinity };
  let from = offsetFrom(place, line[0]);
  for (let index = 0; index < line.length - 1; index += 1) {
    const to = offsetFrom(place, line[index + 1]);
    const east = to.east - from.east;
    const north = to.north - from.north;
    const reach = -(from.east * east + from.north * north) / (east * east + north * north || 1);
    const share = Math.max(0, Math.min(1, reach));
    const squared = (from.east + east * share) ** 2 + (from.north + north * share) ** 2;
    if (squared < best.squared) best = { squared, index, share };
    from = to;
  }
  const { squared, index, share } = best;
  return {
    point: partWay(line[index], line[index + 1], share),
    metres: Math.sqrt(squared),
    index,
    bearing: bearingBetween(line[index], line[index + 1]),
  };
}

/** How far along the line a result of `nearestOnLine` is. */
export function metresAlong(line, { index, point }) {
  return chainages([...line.slice(0, index + 1), point]).pop();
}

/** The part between two distances along the line, stopping at its ends. */
export function sliceLine(line, fromMetres, toMetres) {
  const along = chainages(line);
  function pointAt(metres) {
    const next = along.findIndex((reached) => reached > metres);
    if (next <= 0) return line[next === 0 ? 0 : line.length - 1];
    return partWay(line[next - 1], line[next], (metres - along[next - 1]) / (along[next] - along[next - 1]));
  }
  const between = line.filter((point, index) => along[index] > fromMetres && along[index] < toMetres);
  const [first, last] = [pointAt(fromMetres), pointAt(toMetres)];
  return [first, ...between.filter((point) => point !== first && point !== last), last];
}
