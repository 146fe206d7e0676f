import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

/** A new photo from the phone's own camera screen. Resolves to null when none is taken. */
export async function shootWithCameraApp() {
  const { canceled, assets } = await launchCameraAsync({ mediaTypes: ["images"] });
  return canceled ? null : assets[0].uri;
}

/** The system's own picker, which needs no permission. Resolves to null when nothing is chosen. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  return canceled ? null : assets[0].uri;
}
