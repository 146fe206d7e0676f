import { LinearGradient } from "expo-linear-gradient";
import { useId } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { colours, gradients, pressedStyle, radii, space, tapHeights, tones } from "@/design/theme";
import { useIsSlow } from "@/design/slow-waits";

import { Type } from "./type";

const LABEL_TONES = { primary: "onBright", secondary: "plain", danger: "danger", quiet: "info" };

/** A button is disabled only by giving the reason, which it shows under its label, as it does a long wait. */
export function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = "primary",
  size = "control",
  busy = false,
  disabledReason,
  highlighted = false,
  asMenuItem = false,
  style,
  ...pressableProps
}) {
  const noteId = useId();
  const isSlow = useIsSlow(busy);
  const note = disabledReason || (isSlow ? "Still trying…" : undefined);
  const tone = disabledReason ? "muted" : LABEL_TONES[variant];
  const { ink } = tones[tone];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      aria-describedby={note && noteId}
      accessibilityHint={note}
      disabled={busy || Boolean(disabledReason)}
      style={({ pressed }) => [
        styles.button,
        size === "job" && styles.job,
        disabledReason ? styles.disabled : styles[variant],
        asMenuItem && styles.menuItem,
        highlighted && styles.highlighted,
        pressed && pressedStyle,
        style,
      ]}
      {...pressableProps}
    >
      {variant === "primary" && !disabledReason ? (
        <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 1]} style={styles.fill} />
      ) : null}
      <View style={styles.face}>
        {busy ? <ActivityIndicator aria-hidden color={ink} /> : null}
        {Icon && !busy ? (
          <Icon color={ink} size={size === "job" ? 22 : 18} strokeWidth={2.4} style={styles.icon} />
        ) : null}
        <Type
          variant={size === "job" ? "heading" : "strong"}
          tone={tone}
          style={[styles.text, asMenuItem && styles.menuText]}
        >
          {label}
        </Type>
      </View>
      {note ? (
        <Type id={noteId} variant="small" tone={disabledReason ? "soft" : tone} style={styles.text}>
          {note}
        </Type>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: tapHeights.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.sm,
  },
  job: { minHeight: tapHeights.jobAction },
  menuItem: { alignItems: "flex-start", paddingHorizontal: space.md },
  primary: { backgroundColor: colours.blue },
  secondary: { borderWidth: 1, borderColor: colours.edgeStrong, backgroundColor: colours.wash },
  danger: { borderWidth: 1, borderColor: colours.danger, backgroundColor: colours.dangerWash },
  disabled: { borderWidth: 1, borderColor: colours.edge, backgroundColor: colours.groundRaised },
  highlighted: { outlineWidth: 3, outlineStyle: "solid", outlineOffset: 2, outlineColor: colours.good },
  fill: { position: "absolute", inset: 0, borderRadius: radii.sm },
  face: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1, textAlign: "center" },
  menuText: { textAlign: "left" },
});
