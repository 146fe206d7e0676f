import { useWindowDimensions } from "react-native";

// Above this size, a row of job buttons has no room for all that it usually holds.
const LARGE_TEXT = 1.2;

export function useIsTextLarge() {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}
