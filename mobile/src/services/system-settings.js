import * as Linking from "expo-linking";
import { Platform } from "react-native";

/** Opens this app's page in the phone's settings. Resolves false where there is none, as in a browser. */
export async function openSystemSettings() {
  try {
    await Linking.openSettings();
    return true;
  } catch {
    return false;
  }
}

/** Where the phone's own location switch is, for an operator who has to find it. */
export const WAY_TO_LOCATION_SWITCH = Platform.select({
  ios: "Turn it on in Settings, Privacy & Security, Location Services.",
  default: "Turn it on in the phone's settings.",
});

/** iOS lets an app open no page but its own. */
export function openLocationSwitch() {
  if (Platform.OS !== "android") return openSystemSettings();
  return Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS").catch(openSystemSettings);
}
