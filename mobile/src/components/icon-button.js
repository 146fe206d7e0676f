import { Pressable, StyleSheet } from "react-native";

import { colours, pressedStyle, radii, tapHeights } from "@/design/theme";

/** With `isOn` it is a switch. */
export function IconButton({
  icon: Icon,
  accessibilityLabel,
  bare = false,
  isOn,
  disabled,
  colour = colours.textSoft,
  style,
  onPress,
}) {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, !bare && styles.framed, pressed && pressedStyle, style]}
    >
      <Icon color={colour} size={22} strokeWidth={2.2} />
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
