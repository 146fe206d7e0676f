// Mapbox vector tiles, with the layers `scenery`, `roads` and `labels`.
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { clipPolygon, clipPolyline } from "lineclip";
import simplify from "simplify-js";

import { mergeAlike } from "./lines.mjs";
import { DETAIL_ZOOM, FIRST_ZOOMS, LABEL_ZOOMS, MAX_ZOOM, NAMES_ZOOM } from "./zooms.mjs";

const EXTENT = 4096;
// So that a wide road just outside a tile is still drawn on it.
const MARGIN = 128;
const CLIP = [-MARGIN, -MARGIN, EXTENT + MARGIN, EXTENT + MARGIN];
const HALF_PIXEL = 4;
const [POINT, LINE, POLYGON] = [1, 2, 3];
const AREAS = ["water", "park", "site", "car_park"];
const RADIANS = Math.PI / 180;

function boxOfTile({ z, x, y }) {
  const margin = MARGIN / EXTENT;
  const lng = (column) => (column / 2 ** z) * 360 - 180;
  const lat = (row) => Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS;
  return {
    south: lat(y + 1 + margin),
    north: lat(y - margin),
    west: lng(x - margin),
    east: lng(x + 1 + margin),
  };
}

function projectionOf({ z, x, y }) {
  return ({ lat, lng }) => ({
    x: (((lng + 180) / 360) * 2 ** z - x) * EXTENT,
    y: (((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** z - y) * EXTENT,
  });
}

function tagsOf({ kind, name, ref, isOneWay, isSlipRoad }) {
  const tags = { kind, name, ref, isOneWay: Boolean(isOneWay), isSlipRoad: Boolean(isSlipRoad) };
  return Object.fromEntries(Object.entries(tags).filter(([, value]) => value));
}

function featureOf(way, project, tolerance) {
  const points = simplify(way.line.map(project), tolerance).map(({ x, y }) => [x, y]);
  const isArea = AREAS.includes(way.kind);
  const parts = isArea
    ? [clipPolygon(points, CLIP)].filter((ring) => ring.length > 3)
    : clipPolyline(points, CLIP);
  if (parts.length === 0) return [];
  const geometry = parts.map((part) =>
    (isArea ? [...part, part[0]] : part).map((point) => point.map(Math.round)),
  );
  return { type: isArea ? POLYGON : LINE, tags: tagsOf(way), geometry };
}

function waysOf(map, box, zoom) {
  if (zoom < DETAIL_ZOOM) return map.overviewIn(box, zoom);
  const ways = map.waysIn(
    box,
    Object.keys(FIRST_ZOOMS).filter((kind) => FIRST_ZOOMS[kind] <= zoom),
  );
  // A name needs a long line to be written along.
  if (zoom < NAMES_ZOOM)
    return ways.map(({ kind, ref, isSlipRoad, line }) => ({ kind, ref, isSlipRoad, line }));
  return [...ways.filter(({ name }) => !name), ...mergeAlike(ways.filter(({ name }) => name))];
}

export function cutTile(map, tile) {
  const box = boxOfTile(tile);
  const project = projectionOf(tile);
  // The last zoom is enlarged for all those closer.
  const tolerance = tile.z === MAX_ZOOM ? 1 : HALF_PIXEL;
  const features = waysOf(map, box, tile.z).flatMap((way) => featureOf(way, project, tolerance));
  const labels = map
    .labelsIn(box, tile.z)
    .sort((one, other) => LABEL_ZOOMS[one.kind] - LABEL_ZOOMS[other.kind])
    .map(({ kind, name, ...point }) => {
      const { x, y } = project(point);
      return { type: POINT, tags: { kind, name }, geometry: [[Math.round(x), Math.round(y)]] };
    });
  const isRoad = ({ tags }) => ROAD_KINDS.includes(tags.kind);
  const layers = {
    scenery: { features: features.filter((feature) => !isRoad(feature)) },
    roads: { features: features.filter(isRoad) },
    labels: { features: labels },
  };
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}
