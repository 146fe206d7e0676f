import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { statusLabel } from "@recovery/common/rules/job-statuses";
import { JOB_STEPS } from "@recovery/common/rules/job-steps";

import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { colours, radii, space } from "@/design/theme";

const STEPS = JOB_STEPS.slice(1);
const NODE = 20;

export function JobStepper({ job }) {
  // In large text four names don't fit across, so only the next step is named.
  const isTextLarge = useIsTextLarge();
  const done = JOB_STEPS.indexOf(job.status);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Job progress"
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={done}
      aria-valuetext={statusLabel(job.status)}
    >
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.line, index < done && styles.travelled, index === 0 && styles.unseen]} />
              <View style={[styles.node, index === done && styles.next, index < done && styles.done]}>
                {index < done ? <Check color={colours.textOnBright} size={13} strokeWidth={3.5} /> : null}
                {index === done ? <View style={styles.dot} /> : null}
              </View>
              <View
                style={[
                  styles.line,
                  index < done - 1 && styles.travelled,
                  index === STEPS.length - 1 && styles.unseen,
                ]}
              />
            </View>
            {isTextLarge ? null : (
              <Type
                variant="label"
                tone={index < done ? "info" : index === done ? "plain" : "muted"}
                style={styles.name}
              >
                {statusLabel(step)}
              </Type>
            )}
          </View>
        ))}
      </View>
      {isTextLarge && STEPS[done] ? (
        <Type variant="label" style={styles.name}>
          Next: {statusLabel(STEPS[done])}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row" },
  step: { flex: 1, gap: space.xxs / 2 },
  track: { flexDirection: "row", alignItems: "center" },
  line: { flex: 1, height: 2, backgroundColor: colours.edge },
  travelled: { backgroundColor: colours.cyan },
  unseen: { opacity: 0 },
  node: {
    width: NODE,
    height: NODE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.edgeStrong,
  },
  next: { borderColor: colours.cyan, backgroundColor: colours.cyanWash },
  done: { borderColor: colours.cyan, backgroundColor: colours.cyan },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colours.cyan },
  name: { textAlign: "center" },
});
