import { Pressable, StyleSheet } from "react-native";

import { colours, pressedStyle, radii, space, tapHeights } from "@/design/theme";

import { Type } from "./type";

/** There is no room here to print `disabledReason`: it is spoken, and the caller shows it nearby. */
export function SquareButton({
  icon: Icon,
  label,
  accessibilityLabel = label,
  disabledReason,
  style,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={disabledReason || undefined}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.square,
        disabledReason && styles.disabled,
        pressed && pressedStyle,
        style,
      ]}
    >
      <Icon color={disabledReason ? colours.textMuted : colours.cyan} size={22} strokeWidth={2.2} />
      {label ? (
        <Type variant="label" tone={disabledReason ? "muted" : "plain"} style={styles.label}>
          {label}
        </Type>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  square: {
    minWidth: tapHeights.jobAction,
    minHeight: tapHeights.jobAction,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: space.xxs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.cardStrong,
  },
  label: { textAlign: "center" },
  disabled: { borderColor: colours.edge, backgroundColor: colours.groundRaised },
});
