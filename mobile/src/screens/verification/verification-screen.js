import { canSeePastWork, isAskedForDocuments, OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ban from "lucide-react-native/icons/ban";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileX from "lucide-react-native/icons/file-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import Wallet from "lucide-react-native/icons/wallet";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { LinkRow } from "@/components/link-row";
import { StateView } from "@/components/state-view";
import { AccountMenu } from "@/screens/account/account-menu";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useOperator } from "@/state/session/session-store";

const STATES = {
  pending: {
    tone: "warning",
    icon: Hourglass,
    message: "Dispatch is checking your licence and ID. This screen moves on by itself when they're done.",
  },
  approved: { tone: "good", icon: BadgeCheck, message: "You can now take jobs." },
  rejected: {
    tone: "danger",
    icon: FileX,
    message: "Put right what dispatch found, and they'll look again.",
  },
  suspended: {
    tone: "danger",
    icon: Ban,
    message: "You can't take jobs for now. Call support to talk it over.",
  },
};
const UNKNOWN_STATE = { ...STATES.suspended, tone: "warning", icon: Hourglass };

export function VerificationScreen() {
  const operator = useOperator();
  const { status, rejectReason, documentsRenewedAt } = operator;
  const state = STATES[status] ?? UNKNOWN_STATE;
  return (
    <ScreenFrame title="Verification status">
      <Card strong aria-live="polite">
        <StateView title={labelOf(OPERATOR_STATUS_LABELS, status)} {...state} />
        {rejectReason && state.tone === "danger" ? (
          <Banner tone="danger" title="Reason" message={rejectReason} />
        ) : null}
        {documentsRenewedAt ? <Banner tone="good" message="Dispatch has your new documents." /> : null}
        {isAskedForDocuments(operator) ? (
          <Button size="job" label="Send new documents" onPress={() => router.push("/documents")} />
        ) : null}
      </Card>
      <AccountMenu>
        {canSeePastWork(status) ? (
          <>
            <LinkRow icon={ClipboardList} label="Jobs" onPress={() => router.push("/past-jobs")} />
            <LinkRow icon={Wallet} label="Earnings" onPress={() => router.push("/past-earnings")} />
          </>
        ) : null}
      </AccountMenu>
    </ScreenFrame>
  );
}
