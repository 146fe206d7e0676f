import { offsetFrom, pointAtOffset } from "@recovery/common/rules/flat-map";

// A frame is what a map of some `size` shows, north up: `{ centre, metresPerPoint }`.

const CLOSEST = 0.5;
const FURTHEST = 40000;
const LONE_PIN_SCALE = 2.5;
// Closing in by steps lets the truck be seen to move, where a steady zoom would hold it still.
const ZOOM_STEP = 1.25;
const STRAY_POINTS = 14;
const MOST_SPARE_ZOOM = 2;

const withinZoomLimits = (metresPerPoint) => Math.min(FURTHEST, Math.max(CLOSEST, metresPerPoint));
const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
const spread = (values) => Math.max(...values) - Math.min(...values);

/** The closest frame that holds every point inside `padding`. */
export function frameAround(points, size, padding) {
  const centre = { lat: middle(points.map(({ lat }) => lat)), lng: middle(points.map(({ lng }) => lng)) };
  const offsets = points.map((point) => offsetFrom(centre, point));
  const needed = Math.max(
    spread(offsets.map(({ east }) => east)) / Math.max(1, size.width - padding.left - padding.right),
    spread(offsets.map(({ north }) => north)) / Math.max(1, size.height - padding.top - padding.bottom),
  );
  const stepped = ZOOM_STEP ** Math.ceil(Math.log(needed) / Math.log(ZOOM_STEP));
  const metresPerPoint = points.length === 1 ? LONE_PIN_SCALE : withinZoomLimits(stepped);
  const shift = { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
  return dragFrame({ centre, metresPerPoint }, shift);
}

/** Whether a frame still shows every point, and not from much further out than it need. */
export function isStillFitting(frame, points, size, padding) {
  const isInside = ({ x, y }) =>
    Math.min(
      x - padding.left,
      y - padding.top,
      size.width - padding.right - x,
      size.height - padding.bottom - y,
    ) > -STRAY_POINTS;
  return (
    points.every((point) => isInside(plot(point, frame, size))) &&
    frame.metresPerPoint < MOST_SPARE_ZOOM * frameAround(points, size, padding).metresPerPoint
  );
}

/** The frame after its picture has been dragged by `x` and `y` points. */
export function dragFrame({ centre, metresPerPoint }, { x, y }) {
  const offset = { east: -x * metresPerPoint, north: y * metresPerPoint };
  const { lat, lng } = pointAtOffset(centre, offset);
  return { centre: { lat: Math.min(80, Math.max(-80, lat)), lng }, metresPerPoint };
}

export function zoomFrame({ centre, metresPerPoint }, magnification) {
  return { centre, metresPerPoint: withinZoomLimits(metresPerPoint / magnification) };
}

/** Where a place is drawn, in points from the map's top left. */
export function plot(place, { centre, metresPerPoint }, size) {
  const { east, north } = offsetFrom(centre, place);
  return { x: size.width / 2 + east / metresPerPoint, y: size.height / 2 - north / metresPerPoint };
}

/** The frame as react-native-maps takes it. */
export function regionOf({ centre, metresPerPoint }, size) {
  const corner = pointAtOffset(centre, {
    east: size.width * metresPerPoint,
    north: size.height * metresPerPoint,
  });
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: corner.lat - centre.lat,
    longitudeDelta: corner.lng - centre.lng,
  };
}
