import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { labelOf } from "@recovery/common/rules/typed-text";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { LinkRow } from "@/components/link-row";
import { NumberPlate } from "@/components/number-plate";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { SupportCallButton } from "@/screens/support/support-call-button";
import { useUnsentWork } from "@/state/queue/use-queue";
import { usePushPermission } from "@/state/session/push-permission";
import { useOperator } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";

import { AccountMenu } from "./account-menu";

export function AccountScreen() {
  const operator = useOperator();
  const push = usePushPermission();
  const { waiting } = useUnsentWork();

  async function testAlerts() {
    const wasShown = await push.test();
    flashToast(wasShown ? "Test alert sent" : "Alerts are off. Allow them in your phone's settings.");
  }

  return (
    <ScreenFrame aboveTabs ownSupportButton title="Account" footer={<SupportCallButton wide />}>
      <Card strong title={operator.name}>
        <DetailRow label="Email" value={operator.email} />
        <DetailRow label="Mobile" value={formatPhoneNumber(operator.mobile)} />
        <DetailRow
          label="Home"
          value={[operator.homeTown, operator.homePostcode].filter(Boolean).join(", ")}
        />
        <DetailRow label={labelOf(TRUCK_TYPE_LABELS, operator.truckType)}>
          <NumberPlate registration={operator.truckPlate} />
        </DetailRow>
      </Card>
      <AccountMenu>
        <LinkRow icon={Bell} label="Test notifications" onPress={testAlerts} />
        <LinkRow
          icon={CloudUpload}
          label="Waiting to send"
          detail={waiting}
          onPress={() => router.push("/unsent")}
        />
      </AccountMenu>
    </ScreenFrame>
  );
}
