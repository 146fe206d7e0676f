import { StyleSheet, Text, TextInput } from "react-native";

import { startingTextScale } from "@/design/text-scale";

/** Does what a phone does to text, which react-native-web leaves undone. */
function enlarged({ style, maxFontSizeMultiplier }) {
  const scale = Math.min(startingTextScale, maxFontSizeMultiplier);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

export function ScaledText(props) {
  return <Text {...props} style={enlarged(props)} />;
}

export function ScaledTextInput(props) {
  return <TextInput {...props} style={enlarged(props)} />;
}
