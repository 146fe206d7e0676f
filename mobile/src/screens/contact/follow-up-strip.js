import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";

/** A question after a call, with its answers as children. One line high, to leave the map its room. */
export function FollowUpStrip({ question, below, onDismiss, style, children }) {
  return (
    <View role="status" aria-live="polite" style={[styles.strip, style]}>
      <View style={styles.row}>
        <View style={styles.answers}>
          <Type variant="label" tone="warning" style={styles.question}>
            {question}
          </Type>
          {children}
        </View>
        <IconButton bare icon={X} accessibilityLabel={`Dismiss: ${question}`} onPress={onDismiss} />
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.panel,
  },
  row: { flexDirection: "row", alignItems: "center" },
  answers: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xxs },
  question: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
});
