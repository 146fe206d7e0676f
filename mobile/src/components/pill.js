import { StyleSheet, View } from "react-native";

import { radii, space, tones } from "@/design/theme";

import { Type } from "./type";

export function Pill({ tone = "soft", label, icon: Icon, style }) {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash }, style]}>
      {Icon ? <Icon color={ink} size={14} strokeWidth={2.4} /> : null}
      <Type variant="label" tone={tone} style={styles.label}>
        {label}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    paddingHorizontal: space.xs + 2,
    paddingVertical: space.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
