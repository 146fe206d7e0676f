import { Platform } from "react-native";

import { useHasSignal } from "@/hooks/use-signal";
import { buildSettings } from "@/services/build-settings";

/** Google's map crashes Android without a key and is blank without a signal. The drawn locator needs neither. */
export function useHasStreetMap() {
  const hasSignal = useHasSignal();
  return Platform.OS !== "web" && buildSettings.hasMapKey && hasSignal;
}
