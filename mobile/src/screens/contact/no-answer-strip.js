import { absentReportText, canReportAbsent } from "@recovery/common/rules/contact-attempts";
import { noAnswerText } from "@recovery/common/rules/operator-texts";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { dismissNoAnswer, useCallStore } from "@/state/call-store";
import { callCustomer, textCustomer } from "@/state/job-contacts";

/** What to try next after a call to the customer. It goes by itself once the job moves on. */
export function NoAnswerStrip({ parties }) {
  const { job } = parties;
  const lastCall = useCallStore((state) => state.backFromCustomer);
  const callAgain = useSingleTap(() => callCustomer(job));
  const text = useSingleTap(() => textCustomer(job, noAnswerText(parties)));
  if (!lastCall || lastCall.jobId !== job.id || lastCall.status !== job.status) return null;

  function reportAbsent() {
    dismissNoAnswer();
    router.push({
      pathname: "/job/report",
      params: { category: "customerAbsent", text: absentReportText(job) },
    });
  }

  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <View style={styles.row}>
        <Type variant="label" tone="warning" style={styles.question}>
          No answer?
        </Type>
        <Button variant="secondary" label="Call again" onPress={callAgain} style={styles.action} />
        {job.customerPhoneTextable ? (
          <Button
            variant="secondary"
            label="Text"
            accessibilityLabel="Text that you called"
            onPress={text}
            style={styles.action}
          />
        ) : null}
        <IconButton
          bare
          icon={X}
          accessibilityLabel="Dismiss: No answer?"
          onPress={dismissNoAnswer}
          style={styles.dismiss}
        />
      </View>
      {canReportAbsent(job) ? (
        <Button variant="secondary" label="Report customer absent" onPress={reportAbsent} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xxs, padding: space.xxs, borderRadius: radii.md, backgroundColor: colours.warningWash },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xxs },
  question: { paddingHorizontal: space.xs },
  action: { flexGrow: 1 },
  dismiss: { marginLeft: "auto" },
});
