// How roads are drawn, on the phone and on the web pages.
import { colours } from "./tokens.js";

/** A road is drawn its usual `metres` wide, but never thinner than `points`. */
export const ROAD_STYLES = {
  motorway: { colour: colours.blue, metres: 12, points: 2.5 },
  trunk: { colour: colours.mapMainRoad, metres: 9, points: 2.2 },
  primary: { colour: colours.mapMainRoad, metres: 9, points: 2 },
  secondary: { colour: colours.mapMainRoad, metres: 8, points: 1.4 },
  tertiary: { colour: colours.mapStreet, metres: 8, points: 1.4 },
  street: { colour: colours.mapStreet, metres: 6.5, points: 1 },
  service: { colour: colours.mapStreet, metres: 3, points: 0.8 },
  track: { colour: colours.mapRoad, metres: 2.5, points: 0.8 },
};
const SLIP_ROAD_SHARE = 0.6;

/** In points. */
export function roadWidth({ kind, isSlipRoad }, metresPerPoint) {
  const { metres, points } = ROAD_STYLES[kind];
  return Math.max(points, metres / metresPerPoint) * (isSlipRoad ? SLIP_ROAD_SHARE : 1);
}

const SIGNS = {
  motorway: { plate: "#1D49C7", ink: colours.text },
  trunk: { plate: "#0B5D3B", ink: colours.plate },
  junction: { plate: colours.textOnBright, ink: colours.text },
};

/** The colours of a road's number or a junction's, as on UK signs. */
export function signColours(kind) {
  return SIGNS[kind] ?? { plate: colours.textSoft, ink: colours.textOnBright };
}
