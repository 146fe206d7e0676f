import { launchImageLibraryAsync } from "expo-image-picker";

/** The system's own picker, which needs no permission. Resolves to null when nothing is chosen. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  return canceled ? null : assets[0].uri;
}
