import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { colours, gradients } from "@/design/theme";

export function Ground({ style, children }) {
  return (
    <View style={[styles.ground, style]}>
      <LinearGradient colors={gradients.ground} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colours.ground },
});
