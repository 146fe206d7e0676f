import { formatUkTime } from "@recovery/common/rules/uk-time";
import { StyleSheet, View } from "react-native";

import { colours, radii, space } from "@/design/theme";

import { Type } from "./type";

/** `rows` come from `timelineRows`. A row may add a `note` and a `tone`. */
export function Timeline({ rows }) {
  return (
    <View role="list">
      {rows.map(({ id, at, sentence, note, tone }, index) => {
        const isLatest = index === rows.length - 1;
        return (
          <View key={id} role="listitem" style={styles.row}>
            <Type variant="label" tone="muted" style={styles.time}>
              {formatUkTime(at)}
            </Type>
            <View style={styles.rail}>
              <View style={[styles.dot, isLatest && styles.latestDot]} />
              {isLatest ? null : <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLatest && styles.spaced]}>
              <Type variant="small" tone={tone ?? (isLatest ? "plain" : "soft")}>
                {sentence}
              </Type>
              {note ? (
                <Type variant="small" tone="muted">
                  {note}
                </Type>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs + 2 },
  time: { fontVariant: ["tabular-nums"] },
  rail: { alignItems: "center", gap: space.xxs, paddingTop: space.xxs + 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colours.blue },
  latestDot: { backgroundColor: colours.cyan },
  line: { flex: 1, width: 1, backgroundColor: colours.edgeStrong },
  words: { flex: 1 },
  spaced: { paddingBottom: space.sm },
});
