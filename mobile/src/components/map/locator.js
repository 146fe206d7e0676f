import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Polyline,
  RadialGradient,
  Stop,
} from "react-native-svg";

import { LocatorRings, MapLabel, ScaleBar } from "@/components/map/locator-rings";
import { plot } from "@/components/map/map-frame";
import { OldPinSymbol, PIN_BOX, PIN_COLOURS, PinSymbol, TruckSymbol } from "@/components/map/map-symbols";
import { colours } from "@/design/theme";

const BEAM = "M0 0L-26-52A58 58 0 0 1 26-52Z";

const at = ({ x, y }) => `translate(${x} ${y})`;

/** The map that needs no key and no signal: north up, with the pin, the truck and the way between them. */
export function Locator({ scene, frame, size, padding }) {
  const id = useId().replace(/\W/g, "");
  const { target, previous, fix, trail = [], isFixOld } = scene;
  const toScreen = (place) => plot(place, frame, size);
  const pin = toScreen(target);
  const truck = fix ? toScreen(fix) : null;
  const { metresPerPoint } = frame;
  const tint = PIN_COLOURS[target.kind];

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <RadialGradient id={`${id}glow`} gradientUnits="userSpaceOnUse" cx={pin.x} cy={pin.y} r={90}>
          <Stop offset={0} stopColor={tint} stopOpacity={0.22} />
          <Stop offset={1} stopColor={tint} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}beam`} x1="0" y1="1" x2="0" y2="0">
          <Stop offset={0} stopColor={colours.cyan} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colours.cyan} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Circle cx={pin.x} cy={pin.y} r={90} fill={`url(#${id}glow)`} />
      {scene.roads ? (
        <ScaleBar size={size} metresPerPoint={metresPerPoint} />
      ) : (
        <LocatorRings pin={pin} truck={truck} size={size} padding={padding} metresPerPoint={metresPerPoint} />
      )}

      {previous ? <OldPin spot={toScreen(previous)} pin={pin} /> : null}
      {truck ? (
        <G>
          <Polyline
            points={[...trail.map(toScreen), truck].map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colours.violet}
            strokeOpacity={0.7}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Way from={truck} to={pin} isOld={isFixOld} />
          <G transform={`${at(truck)} rotate(${fix.heading ?? 0})`}>
            <Circle
              r={(fix.accuracy ?? 0) / metresPerPoint}
              fill={colours.cyanWash}
              stroke={colours.cyan}
              strokeOpacity={0.35}
            />
            {fix.heading == null || isFixOld ? null : <Path d={BEAM} fill={`url(#${id}beam)`} />}
            <TruckSymbol hasHeading={fix.heading != null} isOld={isFixOld} />
          </G>
        </G>
      ) : null}

      <G transform={at(pin)}>
        {target.radiusMetres ? (
          <Area radius={target.radiusMetres / metresPerPoint} colour={tint} />
        ) : (
          <PinSymbol kind={target.kind} />
        )}
      </G>
      <G transform={at({ x: 20, y: size.height - 12 })}>
        <Path d="M0-26L5-13 0-16-5-13Z" fill={colours.textSoft} />
        <MapLabel x={0} y={0} text="N" colour={colours.textSoft} />
      </G>
      {scene.roads ? <MapLabel x={size.width - 62} y={size.height - 7} text="© OpenStreetMap" /> : null}
    </Svg>
  );
}

/** Dotted, since it is the crow's way and not a road. */
function Way({ from, to, isOld }) {
  const ends = { x1: to.x, y1: to.y, x2: from.x, y2: from.y, strokeLinecap: "round" };
  const colour = isOld ? colours.textMuted : colours.cyan;
  return (
    <G stroke={colour}>
      <Line {...ends} strokeWidth={10} strokeOpacity={0.1} />
      <Line {...ends} strokeWidth={3.5} strokeDasharray="0.1 8" />
    </G>
  );
}

function OldPin({ spot, pin }) {
  // From far out the two are one spot, and the label would seem to belong to the new pin.
  if (Math.hypot(spot.x - pin.x, spot.y - pin.y) < PIN_BOX.width / 2) return null;
  return (
    <G>
      <Line
        x1={spot.x}
        y1={spot.y}
        x2={pin.x}
        y2={pin.y}
        stroke={colours.warning}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      <G transform={at(spot)}>
        <OldPinSymbol />
        <MapLabel x={0} y={14} text="Old pin" />
      </G>
    </G>
  );
}

/** Somewhere in here: never smaller than a thumbprint, however far out the map is. */
function Area({ radius, colour }) {
  return (
    <G fill={colour}>
      <Circle
        r={Math.max(radius, 16)}
        fillOpacity={0.16}
        stroke={colour}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      <Circle r={4} />
    </G>
  );
}
