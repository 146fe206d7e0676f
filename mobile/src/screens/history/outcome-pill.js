import { statusLabel } from "@recovery/common/rules/job-statuses";
import { StyleSheet } from "react-native";

import { Pill } from "@/components/pill";

const TONES = { delivered: "good", handedBack: "warning", cancelled: "danger" };

export function OutcomePill({ outcome }) {
  return <Pill tone={TONES[outcome]} label={statusLabel(outcome)} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: "auto" },
});
