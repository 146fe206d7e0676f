import * as Progress from "@rn-primitives/progress";
import { StyleSheet } from "react-native";

import { colours, radii, tones } from "@/design/theme";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, tone = "info" }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  // The web primitive merges styles as plain objects, so arrays are flattened first.
  const fill = StyleSheet.flatten([styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].ink }]);
  return (
    <Progress.Root value={percent} max={100} aria-label={label} style={styles.track}>
      <Progress.Indicator style={fill} />
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colours.edge },
  fill: { height: "100%", borderRadius: radii.pill },
});
