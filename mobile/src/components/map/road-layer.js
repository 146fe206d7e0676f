import { offsetFrom, pointAtOffset } from "@recovery/common/rules/flat-map";
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { ROAD_STYLES, roadWidth, signColours } from "@recovery/common/design/road-styles";
import { memo, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";

import { MapLabel } from "@/components/map/locator-rings";
import { plot } from "@/components/map/map-frame";
import { carriagewayColour, PIN_BOX } from "@/components/map/map-symbols";
import { isDrawnAt, layOutLabels, LETTER_WIDTH } from "@/components/map/road-labels";
import { colours, fonts } from "@/design/theme";

// Drawn this far past each edge, so that a drag has roads to bring into view.
const BLEED = 120;
const SETTLE_MILLIS = 80;
const ROUND = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

/** One path for each kind of road, in metres from the bundle's origin, so that no frame needs them again. */
function tracePaths({ origin, roads, sites }, carriageway) {
  function pair(point) {
    const { east, north } = offsetFrom(origin, point);
    return `${Math.round(east)} ${Math.round(-north)}`;
  }
  const trace = (lines) => lines.map((line) => `M${line.map(pair).join("L")}`).join("");
  const linesOf = (kind, isSlipRoad) =>
    roads.filter((road) => road.kind === kind && road.isSlipRoad === isSlipRoad).map(({ line }) => line);
  return {
    sites: trace(sites),
    roads: ROAD_KINDS.flatMap((kind) =>
      [false, true].map((isSlipRoad) => ({ kind, isSlipRoad, path: trace(linesOf(kind, isSlipRoad)) })),
    )
      .filter(({ path }) => path)
      .reverse(),
    carriageway: carriageway && trace([carriageway.line]),
  };
}

function chevrons(arrows, length) {
  return arrows
    .map(({ x, y, degrees }) => {
      const barb = (turn) => {
        const angle = ((degrees + turn) * Math.PI) / 180;
        return `${(x + length * Math.cos(angle)).toFixed(1)} ${(y + length * Math.sin(angle)).toFixed(1)}`;
      };
      return `M${barb(145)}L${x.toFixed(1)} ${y.toFixed(1)}L${barb(-145)}`;
    })
    .join("");
}

/** What lies over the roads: the pin, the distance badge, the controls, the credit and the scale. */
function coveredBoxes(pin, { width, height }, padding) {
  return [
    { left: pin.x - 26, right: pin.x + 26, top: pin.y - PIN_BOX.height - 8, bottom: pin.y + 12 },
    { left: 0, right: 240, top: 0, bottom: padding.top - 32 },
    { left: width - padding.right + 8, right: width, top: 0, bottom: 116 },
    { left: width - 120, right: width, top: height - 28, bottom: height },
    { left: 0, right: 140, top: height - 44, bottom: height },
  ];
}

function Sign({ kind, text, x, y }) {
  const { plate, ink } = signColours(kind);
  const width = text.length * (LETTER_WIDTH + 1) + 8;
  return (
    <G>
      <Rect x={x - width / 2} y={y - 8} width={width} height={16} rx={3} fill={plate} stroke={ink} />
      <Text x={x} y={y + 4} fill={ink} fontFamily={fonts.bold} fontSize={11} textAnchor="middle">
        {text}
      </Text>
    </G>
  );
}

const Roads = memo(function Roads({ roads, carriageway, view }) {
  const { frame, size, padding, target } = JSON.parse(view);
  const { metresPerPoint } = frame;
  const paths = useMemo(() => tracePaths(roads, carriageway), [roads, carriageway]);
  const covered = coveredBoxes(plot(target, frame, size), size, padding);
  const labels = layOutLabels(roads, carriageway, { frame, size, covered });
  const origin = plot(roads.origin, frame, size);
  const metre = plot(pointAtOffset(roads.origin, { east: 1, north: -1 }), frame, size);
  const inMetres = `translate(${origin.x} ${origin.y}) scale(${metre.x - origin.x} ${metre.y - origin.y})`;
  const ownColour = carriageway && carriagewayColour(carriageway);

  return (
    <Svg testID="roads" width={size.width + 2 * BLEED} height={size.height + 2 * BLEED} aria-hidden>
      <G transform={`translate(${BLEED} ${BLEED})`}>
        <G transform={inMetres} {...ROUND}>
          <Path d={paths.sites} fill={colours.mapSite} />
          {paths.roads.map((road) =>
            isDrawnAt(road.kind, metresPerPoint) ? (
              <Path
                key={`${road.kind} ${road.isSlipRoad}`}
                d={road.path}
                stroke={ROAD_STYLES[road.kind].colour}
                strokeWidth={roadWidth(road, metresPerPoint) * metresPerPoint}
              />
            ) : null,
          )}
        </G>
        <Path d={chevrons(labels.arrows, 5)} stroke={colours.textSoft} strokeWidth={1.5} {...ROUND} />
        {carriageway ? (
          <G {...ROUND}>
            <Path
              d={paths.carriageway}
              transform={inMetres}
              stroke={ownColour}
              strokeWidth={Math.max(ROAD_STYLES.motorway.metres, 4 * metresPerPoint)}
            />
            <Path d={chevrons(labels.carriagewayArrows, 9)} stroke={colours.ground} strokeWidth={6} />
            <Path d={chevrons(labels.carriagewayArrows, 9)} stroke={colours.text} strokeWidth={2.5} />
          </G>
        ) : null}
        {labels.names.map(({ text, x, y, degrees }) => (
          <G key={text} transform={`translate(${x} ${y}) rotate(${degrees})`}>
            <MapLabel x={0} y={4} text={text} colour={colours.textSoft} />
          </G>
        ))}
        {labels.signs.map((sign, index) => (
          <Sign key={index} {...sign} />
        ))}
      </G>
    </Svg>
  );
});

/**
 * A job's stored roads, in a picture of their own, since a phone paints a whole picture again when any part of
 * it changes. While the frame is moving, the picture is only slid and stretched.
 */
export function RoadLayer({ scene: { roads, carriageway, target }, frame, size, padding }) {
  // As text, so that equal views are the same value.
  const view = JSON.stringify({ frame, size, padding, target: { lat: target.lat, lng: target.lng } });
  const [drawnView, setDrawnView] = useState(view);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnView(view), SETTLE_MILLIS);
    return () => clearTimeout(timer);
  }, [view]);

  const drawn = JSON.parse(drawnView);
  const middle = plot(drawn.frame.centre, frame, size);
  const transform = [
    { translateX: middle.x - drawn.size.width / 2 },
    { translateY: middle.y - drawn.size.height / 2 },
    { scale: drawn.frame.metresPerPoint / frame.metresPerPoint },
  ];
  return (
    <View style={[styles.sheet, { transform }]}>
      <Roads roads={roads} carriageway={carriageway} view={drawnView} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: "absolute", top: -BLEED, left: -BLEED, pointerEvents: "none" },
});
