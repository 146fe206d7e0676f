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
function openAndroidSettings(page) {
  if (Platform.OS !== "android") return openSystemSettings();
  return Linking.sendIntent(`android.settings.${page}`).catch(openSystemSettings);
}

export const openLocationSwitch = () => openAndroidSettings("LOCATION_SOURCE_SETTINGS");
export const openDoNotDisturb = () => openAndroidSettings("ZEN_MODE_SETTINGS");
