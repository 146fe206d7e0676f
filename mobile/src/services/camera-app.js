import { launchCameraAsync } from "expo-image-picker";

/** A new photo from the phone's own camera screen. Resolves to null when none is taken. */
export async function shootWithCameraApp() {
  const { canceled, assets } = await launchCameraAsync({ mediaTypes: ["images"] });
  return canceled ? null : assets[0].uri;
}
