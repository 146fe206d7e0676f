import { describeEnding, statusLabel } from "@recovery/common/rules/job-statuses";
import { StyleSheet } from "react-native";

import { Pill } from "@/components/pill";

export function OutcomePill({ outcome }) {
  return <Pill tone={describeEnding({ outcome }).tone} label={statusLabel(outcome)} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: "auto" },
});
