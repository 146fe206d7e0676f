import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";

import { fonts } from "./theme";

export const fontFiles = {
  [fonts.medium]: Inter_500Medium,
  [fonts.bold]: Inter_700Bold,
  [fonts.heavy]: Inter_800ExtraBold,
};
