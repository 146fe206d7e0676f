import * as Linking from "expo-linking";

/** Opens this app's page in the phone's settings. Resolves false where there is none, as in a browser. */
export async function openSystemSettings() {
  try {
    await Linking.openSettings();
    return true;
  } catch {
    return false;
  }
}
