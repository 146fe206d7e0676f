import { SECOND } from "@recovery/common/rules/time-spans";
import { useRef } from "react";

export const DOUBLE_TAP_MILLIS = SECOND;

/** Gloves bounce: this runs `action` at once, and ignores the second half of a double tap. */
export function useSingleTap(action) {
  const lastTapAt = useRef(-Infinity);
  return (...details) => {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_MILLIS) return;
    lastTapAt.current = now;
    action(...details);
  };
}
