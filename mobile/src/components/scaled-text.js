// A phone enlarges these by itself, up to their `maxFontSizeMultiplier`.
export { Text as ScaledText, TextInput as ScaledTextInput } from "react-native";
