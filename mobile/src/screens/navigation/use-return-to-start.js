import { useRouter } from "expo-router";
import { useEffectEvent, useLayoutEffect, useRef } from "react";

/**
 * Goes back down the stack to `start` when `isOpen` turns false. Left to itself, a guard puts a new start
 * screen in the place of the closed one, and each finished job would leave one more Home running underneath.
 */
export function useReturnToStart(isOpen, start) {
  const router = useRouter();
  const wasOpen = useRef(isOpen);
  const goToStart = useEffectEvent(() => router.dismissTo(start));
  // A layout effect, so that it comes before the guard's own redirect.
  useLayoutEffect(() => {
    if (wasOpen.current && !isOpen) goToStart();
    wasOpen.current = isOpen;
  }, [isOpen]);
}
