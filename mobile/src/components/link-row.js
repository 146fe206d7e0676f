import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, StyleSheet, View } from "react-native";

import { colours, pressedStyle, space, tapHeights, tones } from "@/design/theme";

import { Type } from "./type";

/** A row of a menu card. */
export function LinkRow({ icon: Icon, label, detail, tone, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && pressedStyle]}>
      <Icon color={tone ? tones[tone].ink : colours.violetSoft} size={20} />
      <View style={styles.words}>
        <Type variant="strong" tone={tone}>
          {label}
        </Type>
        {detail ? (
          <Type variant="small" tone="muted">
            {detail}
          </Type>
        ) : null}
      </View>
      <ChevronRight color={colours.textMuted} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: tapHeights.control, flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, paddingVertical: space.xxs + 2 },
});
