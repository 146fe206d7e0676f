import { describeEnding, jobStatusLabel } from "@recovery/common/rules/job-statuses";
import { StyleSheet } from "react-native";

import { Pill } from "@/components/pill";

export function OutcomePill({ job: { outcome, fixedAtRoadside } }) {
  return (
    <Pill
      tone={describeEnding({ outcome }).tone}
      label={jobStatusLabel({ status: outcome, fixedAtRoadside })}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "auto" },
});
