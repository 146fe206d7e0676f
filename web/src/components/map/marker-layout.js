export const MARKER_SIZE = 44;
const CROWDED_WITHIN = { x: 110, y: 2 * MARKER_SIZE };

/** How far above its point a marker's middle is drawn: a pin stands on it, and a disc is centred on it. */
export function liftOf({ kind }) {
  return kind === "truck" || kind === "group" ? 0 : MARKER_SIZE / 2;
}

/** Puts a marker's label above it when another marker is drawn just beneath, as when the truck arrives. */
export function keepLabelsApart(markers, { toPixels }) {
  const middles = markers.map((marker) => toPixels(marker).subtract([0, liftOf(marker)]));
  return markers.map((marker, index) => {
    const { x, y } = middles[index];
    const isLabelAbove = middles.some(
      (other) => Math.abs(other.x - x) < CROWDED_WITHIN.x && other.y > y && other.y - y < CROWDED_WITHIN.y,
    );
    return { ...marker, isLabelAbove };
  });
}
