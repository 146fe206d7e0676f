import { Circle, G, Line, Path, Text } from "react-native-svg";

import { formatDistance, METRES_PER_MILE } from "@recovery/common/rules/distance";

import { PIN_BOX } from "@/components/map/map-symbols";
import { colours, fonts } from "@/design/theme";

const RING_METRES = [
  ...[25, 50, 100, 200, 400].map((yards) => (yards * METRES_PER_MILE) / 1760),
  ...[0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500].map((miles) => miles * METRES_PER_MILE),
];
const SHORTEST_BAR = 40;
const SMALLEST_RADIUS = 34;
// The label of a smaller ring would touch the pin.
const SMALLEST_LABELLED_RADIUS = 56;
const LABEL_SIZE = 11;
// Labels keep this far from the truck, from each other and from the map's edge.
const LABEL_ROOM = 34;
// Degrees clockwise from north, in order of choice. Due north is left to the pin itself.
const LABEL_BEARINGS = [90, 270, 120, 240, 60, 300, 150, 210, 180, 30, 330];

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function distanceToWay(spot, from, to) {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const along = ((spot.x - from.x) * x + (spot.y - from.y) * y) / (x * x + y * y || 1);
  const share = Math.min(1, Math.max(0, along));
  return apart(spot, { x: from.x + share * x, y: from.y + share * y });
}

/** Gives each ring a spot for its label that is on the map and clear of everything else, where there is one. */
function placeLabels(rings, { pin, truck, size, padding }) {
  const taken = [];
  const isClear = (spot) =>
    spot.x > LABEL_ROOM &&
    spot.x < size.width - Math.max(LABEL_ROOM, padding.right) &&
    spot.y > padding.top - LABEL_SIZE &&
    spot.y < size.height - LABEL_ROOM &&
    distanceToWay(spot, pin, truck ?? pin) > LABEL_ROOM &&
    apart(spot, { x: pin.x, y: pin.y - PIN_BOX.height / 2 }) > LABEL_ROOM &&
    taken.every((other) => apart(spot, other) > LABEL_ROOM * 1.5);
  return rings
    .filter(({ radius }) => radius >= SMALLEST_LABELLED_RADIUS)
    .map((ring) => {
      const spot = LABEL_BEARINGS.map((degrees) => (degrees * Math.PI) / 180)
        .map((angle) => ({
          x: pin.x + ring.radius * Math.sin(angle),
          y: pin.y - ring.radius * Math.cos(angle),
        }))
        .find(isClear);
      if (spot) taken.push(spot);
      return { ...ring, spot };
    });
}

/** Range rings and compass lines about the pin, which give the locator its scale. */
export function LocatorRings({ pin, truck, size, padding, metresPerPoint }) {
  const reach = Math.hypot(Math.max(pin.x, size.width - pin.x), Math.max(pin.y, size.height - pin.y));
  const rings = RING_METRES.map((metres) => ({ metres, radius: metres / metresPerPoint })).filter(
    ({ radius }) => radius >= SMALLEST_RADIUS && radius <= reach,
  );
  return (
    <G>
      <G stroke={colours.mapRoad} opacity={0.7}>
        <Line x1={0} y1={pin.y} x2={size.width} y2={pin.y} />
        <Line x1={pin.x} y1={0} x2={pin.x} y2={size.height} />
      </G>
      {rings.map(({ metres, radius }) => (
        <Circle
          key={metres}
          cx={pin.x}
          cy={pin.y}
          r={radius}
          fill={colours.blue}
          fillOpacity={0.05}
          stroke={colours.mapMainRoad}
          strokeOpacity={0.6}
        />
      ))}
      {placeLabels(rings, { pin, truck, size, padding }).map(({ metres, spot }) =>
        spot ? <MapLabel key={metres} x={spot.x} y={spot.y - 4} text={formatDistance(metres)} /> : null,
      )}
    </G>
  );
}

/** Stands in for the rings where they would be taken for roads. */
export function ScaleBar({ size, metresPerPoint }) {
  const metres = RING_METRES.find((each) => each / metresPerPoint >= SHORTEST_BAR) ?? RING_METRES.at(-1);
  const [left, foot, length] = [40, size.height - 12, metres / metresPerPoint];
  return (
    <G>
      <Path d={`M${left} ${foot - 5}v5h${length}v-5`} fill="none" stroke={colours.textSoft} strokeWidth={2} />
      <MapLabel x={left + length / 2} y={foot - 8} text={formatDistance(metres)} colour={colours.textSoft} />
    </G>
  );
}

/** Drawn twice, the first time as a dark outline that clears the lines behind it. */
export function MapLabel({ x, y, text, colour = colours.textMuted }) {
  const placing = { x, y, fontFamily: fonts.bold, fontSize: LABEL_SIZE, textAnchor: "middle" };
  return (
    <G>
      <Text {...placing} stroke={colours.mapLand} strokeWidth={4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...placing} fill={colour}>
        {text}
      </Text>
    </G>
  );
}
