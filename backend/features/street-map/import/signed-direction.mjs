// Signs and traffic reports name a carriageway by where the whole road goes: the M4 is "westbound" even
// where it runs due south. OpenStreetMap doesn't hold this, so these tables are model-compiled.
import { offsetFrom } from "@recovery/common/rules/flat-map";

function byRoad(roadsByValue) {
  return new Map(
    Object.entries(roadsByValue).flatMap(([value, roads]) => roads.split(", ").map((road) => [road, value])),
  );
}

// The way in which each motorway's junction numbers rise.
const MOTORWAYS = byRoad({
  north:
    "M1, M6, M6 Toll, M9, M11, M18, M40, M42, M49, M57, M61, M69, M73, M80, M90, M181, M271, M606, M898, A1(M), A38(M), A167(M), A194(M), A329(M), A404(M), A627(M)",
  south: "M5, M23, M32, M53, M66, M74, M77, M275, A3(M), A74(M)",
  east: "M2, M20, M27, M58, M62, M65, M67, M180, M602, M621, M876, A57(M), A58(M), A64(M), A66(M), A308(M)",
  west: "M3, M4, M8, M26, M45, M48, M50, M54, M55, M56, A48(M), A823(M)",
});
const NORTHERN_IRISH_MOTORWAYS = byRoad({ north: "M2, M5, M12, A8(M)", east: "M3", west: "M1, M22" });
const A_ROAD_AXES = byRoad({
  north:
    "A1, A3, A6, A7, A9, A10, A11, A12, A19, A21, A22, A23, A24, A34, A42, A43, A46, A77, A90, A282, A404, A419, A449, A470",
  east: "A2, A4, A8, A13, A14, A20, A27, A30, A31, A35, A40, A45, A47, A48, A50, A52, A55, A63, A64, A66, A69, A120, A127, A180, A303, A406, A465",
});
const RING_CENTRES = { M25: { lat: 51.5, lng: -0.12 }, M60: { lat: 53.48, lng: -2.24 } };
// These two leave London westwards, and turn at their junction 8.
const TURNING = {
  M3: ({ lng }) => (lng > -1.2 ? "west" : "south"),
  M40: ({ lat }) => (lat < 51.74 ? "west" : "north"),
};
const OPPOSITE = { north: "south", south: "north", east: "west", west: "east" };
// A motorway may double back for a while, but never this far.
const SURE_PROGRESS_METRES = 5000;

const isInNorthernIreland = ({ lat, lng }) => lat > 54 && lat < 55.3 && lng < -5.4;

function progress(line, towards) {
  const offset = offsetFrom(line[0], line.at(-1));
  return offset[towards] ?? -offset[OPPOSITE[towards]];
}

/** "north" or "east": the axis along which the lines mostly run. */
export function axisOf(lines) {
  const total = (axis) => lines.reduce((sum, line) => sum + Math.abs(progress(line, axis)), 0);
  return total("north") > total("east") ? "north" : "east";
}

function ringDirection(line, centre) {
  const offsets = line.map((point) => offsetFrom(centre, point));
  const swept = offsets
    .slice(1)
    .reduce((sum, to, index) => sum + offsets[index].east * to.north - offsets[index].north * to.east, 0);
  return swept < 0 ? "clockwise" : "anticlockwise";
}

function motorwayDirection(line, junctionNumbers, risingAt) {
  const gained = progress(line, risingAt(line[0]));
  const numbers = junctionNumbers.map((number) => Number.parseInt(number)).filter(Number.isFinite);
  const rise = numbers.at(-1) - numbers[0];
  const isRising = (Math.abs(gained) < SURE_PROGRESS_METRES && rise ? rise : gained) > 0;
  return (point) => `${isRising ? risingAt(point) : OPPOSITE[risingAt(point)]}bound`;
}

/**
 * Answers a function from a point on the carriageway to "westbound", "clockwise" and so on.
 * `junctionNumbers` are in the order passed. `localAxis`, from `axisOf`, serves for a road in no table.
 */
export function signedDirection({ road, line, junctionNumbers, localAxis }) {
  const isBritish = !isInNorthernIreland(line[0]);
  if (Object.hasOwn(RING_CENTRES, road)) {
    const direction = ringDirection(line, RING_CENTRES[road]);
    return () => direction;
  }
  const rising = (isBritish ? MOTORWAYS : NORTHERN_IRISH_MOTORWAYS).get(road);
  if (rising) return motorwayDirection(line, junctionNumbers, (isBritish && TURNING[road]) || (() => rising));

  const roadAxis = (isBritish && A_ROAD_AXES.get(road)) || localAxis;
  const ownAxis = axisOf([line]);
  // On a length that lies across its road's axis, only the compass tells the two sides apart.
  const axis =
    Math.abs(progress(line, roadAxis)) < Math.abs(progress(line, ownAxis)) / 3 ? ownAxis : roadAxis;
  return () => `${progress(line, axis) > 0 ? axis : OPPOSITE[axis]}bound`;
}
