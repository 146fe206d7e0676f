import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import PhoneForwarded from "lucide-react-native/icons/phone-forwarded";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Type } from "@/components/type";
import { space } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useLiveFix } from "@/state/location/tracking";
import { useSessionStore } from "@/state/session/session-store";
import { callSupport } from "@/state/support/support-calls";
import { useSupportNumbers } from "@/state/support/support-store";
import { useActiveJob } from "@/state/work/active-job";

import { CallBack } from "./call-back";
import { EmergencyCall } from "./emergency-call";
import { ReadOutCard } from "./read-out-card";
import { SupportCallButton } from "./support-call-button";

export function SupportScreen() {
  const operator = useSessionStore((state) => state.operator);
  const { job, ending } = useActiveJob();
  const fix = useLiveFix();
  const { current, backup } = useSupportNumbers();
  const callBackup = useSingleTap(() => callSupport(backup));

  return (
    <ScreenFrame title="Support" back ownSupportButton footer={<EmergencyCall fix={fix} />}>
      <View style={styles.desk}>
        <SupportCallButton wide />
        <Type variant="small" tone="soft" selectable style={styles.number}>
          Taking calls now: {formatPhoneNumber(current)}
        </Type>
      </View>
      <ReadOutCard operator={operator} job={job ?? ending} fix={fix} />
      <Card title="If nobody answers">
        {backup ? (
          <Button
            variant="secondary"
            icon={PhoneForwarded}
            label={`Call backup ${formatPhoneNumber(backup)}`}
            onPress={callBackup}
          />
        ) : null}
        {operator ? (
          <CallBack />
        ) : (
          <Type variant="small" tone="soft">
            Sign in to ask for a call back.
          </Type>
        )}
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  desk: { gap: space.xxs },
  number: { textAlign: "center" },
});
