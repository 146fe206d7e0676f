import { describeOffset, METRES_PER_MILE, metresBetween } from "@recovery/common/rules/distance";
import { bounds } from "leaflet";
import { towns } from "virtual:map-base";

import { liftOf, MARKER_SIZE } from "./marker-layout";

const TOWNS = towns.map(([name, lat, lng]) => ({ name, lat, lng }));
const LABEL_ROOM = { x: 130, y: 48 };
const NEAR_METRES = 3 * METRES_PER_MILE;
const LETTER_WIDTH = 7.5;
const LABEL_HEIGHT = 20;

/** The room that markers and their labels take, in pixels. */
function markerBoxes(map, markers) {
  return markers.map((marker) => {
    const { x, y } = map.latLngToContainerPoint(marker);
    const top = y - liftOf(marker) - MARKER_SIZE / 2 - (marker.isLabelAbove ? LABEL_HEIGHT : 0);
    return bounds([x - 42, top], [x + 42, top + MARKER_SIZE + LABEL_HEIGHT]);
  });
}

/** What a name would be hidden by: the zoom buttons, the scale and credit, and the markers. */
function obstacles(map, markers) {
  const size = map.getSize();
  return [
    bounds([0, 0], [56, 102]),
    bounds([size.x - 126, 0], [size.x, 36]),
    bounds([0, size.y - 36], size),
    ...markerBoxes(map, markers),
  ];
}

/** Above the credit or, if a marker is there, beside the zoom buttons. The words stand above and right of it. */
function signpostFoot(map, markers) {
  const { y } = map.getSize();
  const isCovered = markerBoxes(map, markers).some((box) => box.overlaps(bounds([12, y - 86], [96, y - 36])));
  return map.containerPointToLatLng(isCovered ? [52, 96] : [0, y]);
}

/** The biggest towns whose names can be read whole, and don't crowd each other. */
function townsInView(map, markers) {
  const view = map.getBounds();
  const frame = bounds([0, 0], map.getSize());
  const inTheWay = obstacles(map, markers);
  const named = [];
  for (const town of TOWNS) {
    if (!view.contains(town)) continue;
    const { x, y } = map.latLngToContainerPoint(town);
    const box = bounds([x - 3, y - 8], [x + 10 + town.name.length * LETTER_WIDTH, y + 8]);
    const isCrowded = named.some(
      (other) => Math.abs(other.x - x) < LABEL_ROOM.x && Math.abs(other.y - y) < LABEL_ROOM.y,
    );
    if (isCrowded || !frame.contains(box) || inTheWay.some((other) => other.overlaps(box))) continue;
    named.push({ text: town.name, point: town, x, y });
  }
  return named;
}

/** "Near Radyr" or "8 miles north of Brecon". */
function signpost(map, markers) {
  const middle = map.getCenter();
  const nearest = TOWNS.reduce((best, town) =>
    metresBetween(middle, town) < metresBetween(middle, best) ? town : best,
  );
  const lead =
    metresBetween(middle, nearest) < NEAR_METRES ? "Near" : `${describeOffset(nearest, middle)} of`;
  return {
    text: `${lead} ${nearest.name}`,
    point: signpostFoot(map, markers),
    isSignpost: true,
  };
}

/** What to write on the drawn base, as `{ text, point, isSignpost? }`. A view with no town names the nearest. */
export function townLabels(map, markers) {
  const named = townsInView(map, markers);
  return named.length > 0 ? named : [signpost(map, markers)];
}
