import { useTextScale } from "./text-scale";

// Above this, a small phone has no room for all that is usually pinned or set side by side.
const LARGE_TEXT = 1.15;

export function useIsTextLarge() {
  return useTextScale() > LARGE_TEXT;
}
