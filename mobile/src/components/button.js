import { LinearGradient } from "expo-linear-gradient";
import { useId } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import {
  colours,
  gradients,
  MAX_TEXT_SCALE,
  pressedStyle,
  radii,
  space,
  tapHeights,
  tones,
} from "@/design/theme";

import { Type } from "./type";

const LABEL_TONES = { primary: "onBright", secondary: "plain", danger: "danger", quiet: "info" };
// A job button starts large and is pinned over the content, where a second line would move its neighbours.
const TEXT_SCALES = { control: MAX_TEXT_SCALE, job: 1.5 };

/** A button is disabled only by giving the reason, which it shows under its label. */
export function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = "primary",
  size = "control",
  busy = false,
  disabledReason,
  highlighted = false,
  style,
  ...pressableProps
}) {
  const reasonId = useId();
  const tone = disabledReason ? "muted" : LABEL_TONES[variant];
  const { ink } = tones[tone];
  const textProps = { maxFontSizeMultiplier: TEXT_SCALES[size], style: styles.text };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      aria-describedby={disabledReason ? reasonId : undefined}
      accessibilityHint={disabledReason || undefined}
      disabled={busy || Boolean(disabledReason)}
      style={({ pressed }) => [
        styles.button,
        size === "job" && styles.job,
        disabledReason ? styles.disabled : styles[variant],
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
        {Icon && !busy ? <Icon color={ink} size={size === "job" ? 22 : 18} strokeWidth={2.4} /> : null}
        <Type variant={size === "job" ? "heading" : "strong"} tone={tone} {...textProps}>
          {label}
        </Type>
      </View>
      {disabledReason ? (
        <Type id={reasonId} variant="small" tone="soft" {...textProps}>
          {disabledReason}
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
  primary: { backgroundColor: colours.blue },
  secondary: { borderWidth: 1, borderColor: colours.edgeStrong, backgroundColor: colours.wash },
  danger: { borderWidth: 1, borderColor: colours.danger, backgroundColor: colours.dangerWash },
  disabled: { borderWidth: 1, borderColor: colours.edge, backgroundColor: colours.groundRaised },
  highlighted: { outlineWidth: 3, outlineStyle: "solid", outlineOffset: 2, outlineColor: colours.good },
  fill: { position: "absolute", inset: 0, borderRadius: radii.sm },
  face: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flexShrink: 1, textAlign: "center" },
});
