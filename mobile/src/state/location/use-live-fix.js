import { useEffect } from "react";

import { recordReading, usePositionStore } from "@/services/position-store";

import { useLocationPermissionStore } from "./location-permission-store";
import { locationSource } from "./location-source";

/** The newest fix, kept fresh while mounted even when the operator is offline. It never prompts or sends. */
export function useLiveFix() {
  const isAllowed = useLocationPermissionStore((state) => state.foreground === "granted");
  useEffect(() => {
    if (!isAllowed) return;
    const watching = locationSource()
      .then((source) => source.watchInFront(recordReading))
      // With location switched off, the last fix stays, and shows its age.
      .catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [isAllowed]);
  return usePositionStore((state) => state.fix);
}
