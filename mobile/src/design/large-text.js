import { useTextScale } from "./text-scale";

// Above this size, a row has no room for all that it usually holds.
const LARGE_TEXT = 1.2;

export function useIsTextLarge() {
  return useTextScale() > LARGE_TEXT;
}
