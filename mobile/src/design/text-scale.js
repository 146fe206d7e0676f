import { PixelRatio, useWindowDimensions } from "react-native";

/** How much the phone's settings enlarge text, for styles that are made once. */
export const startingTextScale = PixelRatio.getFontScale();

export function useTextScale() {
  return useWindowDimensions().fontScale;
}
