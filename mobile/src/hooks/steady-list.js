import { createSteadyList, settledList } from "@recovery/common/rules/steady-list";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

/** `touchProps` go on a view around the list, and `scrollProps` on the list. */
export function useSteadyList(latestItems) {
  const [shown, setShown] = useState(settledList(latestItems));
  const [{ update, hold, release, stop }] = useState(() =>
    createSteadyList(latestItems, setShown, globalThis),
  );
  useEffect(() => update(latestItems), [update, latestItems]);
  useEffect(() => stop, [stop]);

  // A browser sends the click after the pointer is up, so the list must stand still until then.
  const releaseAfterClick = () => setTimeout(release);
  return {
    ...shown,
    touchProps:
      Platform.OS === "web"
        ? { onPointerDown: hold, onPointerUp: releaseAfterClick, onPointerLeave: releaseAfterClick }
        : { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release },
    // Android cancels the touch once it becomes a scroll.
    scrollProps: { onScrollBeginDrag: hold, onScrollEndDrag: release },
  };
}
