import { SECOND } from "@recovery/common/rules/time-spans";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { buildSettings } from "@/services/build-settings";
import { useSignalStore } from "@/services/signal";

export const LASTING_LOSS_MILLIS = 18 * SECOND;

/** Tiles that are already drawn outlast a short gap. With no answer since the app opened, there are none. */
function useHadSignalLately() {
  const hasSignal = useSignalStore((signal) => signal.hasSignal);
  const hasBeenAnswered = useSignalStore((signal) => signal.answers > 0);
  const [isLongLost, setIsLongLost] = useState(!hasSignal);
  if (hasSignal && isLongLost) setIsLongLost(false);
  useEffect(() => {
    if (hasSignal) return;
    const timer = setTimeout(() => setIsLongLost(true), LASTING_LOSS_MILLIS);
    return () => clearTimeout(timer);
  }, [hasSignal]);
  return hasSignal || (hasBeenAnswered && !isLongLost);
}

/**
 * Google's map crashes Android without a key, is blank without a signal, and leaks memory when it is left
 * mounted under another screen.
 */
export function useHasStreetMap() {
  const hadSignal = useHadSignalLately();
  const isFocused = useIsFocused();
  return Platform.OS !== "web" && buildSettings.hasMapKey && hadSignal && isFocused;
}
