import { Pressable, StyleSheet } from "react-native";

import { colours, pressedStyle, radii, tapHeights } from "@/design/theme";

/** A control that floats on a map. With `isOn` it is a switch. */
export function MapButton({ icon: Icon, label, isOn, onPress }) {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isOn && styles.on, pressed && pressedStyle]}
    >
      <Icon color={isOn ? colours.textOnBright : colours.text} size={20} strokeWidth={2.2} />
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
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.cardStrong,
  },
  on: { borderColor: colours.cyan, backgroundColor: colours.cyan },
});
