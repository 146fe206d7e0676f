import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { colours, elevation, radii, space } from "@/design/theme";
import { useToastStore } from "@/state/toast-store";

export function Toast() {
  const message = useToastStore((state) => state.message);
  if (!message) return null;
  return (
    <View style={styles.place}>
      <View role="alert" aria-live="assertive" style={styles.toast}>
        <Info color={colours.textOnBright} size={18} strokeWidth={2.4} style={styles.icon} />
        <Type variant="strong" tone="onBright" style={styles.text}>
          {message}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: space.md,
    right: space.md,
    bottom: space.sm,
    alignItems: "center",
    pointerEvents: "none",
  },
  // Only as wide as its words, so that it hides little and isn't taken for a button.
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radii.lg,
    backgroundColor: colours.textSoft,
    boxShadow: elevation.floating,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
