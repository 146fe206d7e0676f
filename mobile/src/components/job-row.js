import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, StyleSheet, View } from "react-native";

import { colours, leadingWords, pressedStyle, space } from "@/design/theme";

import { Card } from "./card";
import { Type } from "./type";

/** A job in a list that is only read: what it was, when, and what came of it in `children`. */
export function JobRow({ job, at, note, onPress, children }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => pressed && pressedStyle}>
      <Card style={styles.card}>
        <View style={styles.content}>
          <View style={styles.words}>
            <Type variant="strong">
              {job.make} {job.model}
            </Type>
            {note ? <Type variant="small">{note}</Type> : null}
            <Type variant="small" tone="muted">
              To {job.destTown} · {job.reference}
            </Type>
            <Type variant="small" tone="muted">
              {formatUkDateTime(at)}
            </Type>
          </View>
          <View style={styles.outcome}>{children}</View>
        </View>
        <ChevronRight color={colours.textMuted} size={18} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  words: { ...leadingWords, gap: 2 },
  outcome: { marginLeft: "auto", alignItems: "flex-end", gap: space.xxs },
});
