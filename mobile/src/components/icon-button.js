import { Pressable, StyleSheet } from "react-native";

import { colours, pressedStyle, radii, tapHeights } from "@/design/theme";

export function IconButton({ icon: Icon, accessibilityLabel, bare = false, style, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.button, !bare && styles.framed, pressed && pressedStyle, style]}
    >
      <Icon color={colours.textSoft} size={22} strokeWidth={2.2} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: tapHeights.control,
    height: tapHeights.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
  },
  framed: { borderWidth: 1, borderColor: colours.edge, backgroundColor: colours.wash },
});
