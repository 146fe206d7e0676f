import { JOB_STATUS_LABELS } from "@recovery/common/rules/job-steps";
import { StyleSheet } from "react-native";

import { Pill } from "@/components/pill";

const TONES = { delivered: "good", handedBack: "warning", cancelled: "danger" };

export function OutcomePill({ outcome }) {
  return <Pill tone={TONES[outcome]} label={JOB_STATUS_LABELS[outcome]} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: "auto" },
});
