import { StyleSheet, View } from "react-native";

import { colours, space, tones } from "@/design/theme";

import { Type } from "./type";

/** A label opposite its `value`, or opposite `children`. A long value drops to a line of its own. */
export function DetailRow({ icon: Icon, label, value, tone, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {Icon ? <Icon color={tone ? tones[tone].ink : colours.violetSoft} size={16} /> : null}
        <Type variant="small" tone="muted" style={styles.text}>
          {label}
        </Type>
      </View>
      {children ?? (
        <Type variant="strong" tone={tone} style={styles.text}>
          {value}
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    rowGap: 2,
  },
  label: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flexShrink: 1, maxWidth: "100%" },
});
