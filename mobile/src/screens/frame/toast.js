import { StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { colours, elevation, radii, space } from "@/design/theme";
import { useToastStore } from "@/state/toast-store";

export function Toast() {
  const message = useToastStore((state) => state.message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" style={styles.toast}>
      <Type variant="strong" tone="onBright" style={styles.text}>
        {message}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: space.md,
    right: space.md,
    bottom: space.sm,
    pointerEvents: "none",
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colours.textSoft,
    boxShadow: elevation.floating,
  },
  text: { textAlign: "center" },
});
