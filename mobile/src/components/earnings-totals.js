import { formatPounds } from "@recovery/common/rules/money";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";

import { Card } from "./card";
import { Type } from "./type";

const PERIODS = { todayPence: "Today", weekPence: "This week", monthPence: "This month" };

/** Three cards, small unless `large`. Until `totals` are known they show a dash, never a false £0.00. */
export function EarningsTotals({ totals, large = false }) {
  // Small cards stand above the offers, and three in large text would fill the screen.
  const periods = Object.entries(PERIODS).slice(0, useIsTextLarge() && !large ? 1 : undefined);
  return (
    <View style={styles.row}>
      {periods.map(([field, label]) => {
        const amount = totals ? formatPounds(totals[field]) : null;
        const isToday = field === "todayPence";
        return (
          <Card
            strong={large && isToday}
            key={field}
            accessible
            role="group"
            aria-label={`${label}: ${amount ?? "not loaded"}`}
            style={[styles.card, large && styles.large, large && isToday && styles.wide]}
          >
            <Type variant="small" tone="muted">
              {label}
            </Type>
            <Type
              variant={large ? (isToday ? "title" : "heading") : "strong"}
              tone={isToday ? "info" : "plain"}
              style={styles.amount}
            >
              {amount ?? "–"}
            </Type>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  card: { flexGrow: 1, minWidth: "30%", gap: 0, paddingHorizontal: space.sm, paddingVertical: space.xs + 2 },
  large: { paddingHorizontal: space.md, paddingVertical: space.md },
  wide: { width: "100%" },
  amount: { fontVariant: ["tabular-nums"] },
});
