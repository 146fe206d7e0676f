import { Platform } from "react-native";

import { buildSettings } from "@/services/build-settings";
import { useHasSignal } from "@/services/signal";

/** Google's map crashes Android without a key and is blank without a signal. The drawn locator needs neither. */
export function useHasStreetMap() {
  const hasSignal = useHasSignal();
  return Platform.OS !== "web" && buildSettings.hasMapKey && hasSignal;
}
