import { Circle, G, Path } from "react-native-svg";

import { colours } from "@/design/theme";

// Each symbol is drawn around 0,0, which is the place that it marks.

export const PIN_COLOURS = {
  pickup: colours.good,
  destination: colours.violetSoft,
  area: colours.violetSoft,
};
export const carriagewayColour = ({ isConfirmed }) => (isConfirmed ? colours.good : colours.warning);
export const PIN_BOX = { width: 36, height: 42 };
export const TRUCK_BOX = 40;

const PIN = "M0 0C-4-7-15-14-15-24A15 15 0 0 1 15-24C15-14 4-7 0 0Z";
const GLYPHS = {
  pickup: "M-9-19v-5l2-1 2-5h10l2 5 2 1v5h-3.5v-2h-11v2zM-4.6-25h9.2l-1.2-3.2h-6.8z",
  destination: "M-6-15v-17h14l-3 4.5 3 4.5h-11.5v8z",
};

export function PinSymbol({ kind }) {
  return (
    <G>
      <Path d={PIN} fill={PIN_COLOURS[kind]} stroke={colours.ground} strokeWidth={2} />
      <Path d={GLYPHS[kind]} fill={colours.textOnBright} fillRule="evenodd" />
    </G>
  );
}

/** Where the pickup was before it moved. */
export function OldPinSymbol() {
  return (
    <G transform="scale(0.8)">
      <Path d={PIN} fill={colours.panel} stroke={colours.textMuted} strokeWidth={2} />
      <Path d="M-5-29L5-19M5-29L-5-19" stroke={colours.textMuted} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}

/** Points north. It is a plain dot while the heading is unknown, and grey once the fix is old. */
export function TruckSymbol({ hasHeading, isOld }) {
  const colour = isOld ? colours.textMuted : colours.cyan;
  return (
    <G>
      <Circle r={19} fill={colour} opacity={0.18} />
      <Circle r={13} fill={colours.ground} stroke={colour} strokeWidth={2} />
      {hasHeading ? <Path d="M0-8.5L6.5 7 0 3.5-6.5 7Z" fill={colour} /> : <Circle r={6} fill={colour} />}
    </G>
  );
}
