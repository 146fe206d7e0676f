import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";

import { colours, gradients, pressedStyle, radii, space } from "@/design/theme";

const DIAMETER = 76;

export function ShutterButton({ busy, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => [styles.ring, pressed && pressedStyle]}
    >
      <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 1]} style={styles.face}>
        {busy ? <ActivityIndicator aria-hidden color={colours.textOnBright} /> : null}
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: space.xxs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colours.text,
  },
  face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
