import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { useCallBack } from "@/state/support/use-call-back";

const NO_BREAK_SPACE = "\u00A0";

function describeRequest({ state, at }, mobile) {
  const asked = `Asked at ${formatUkTime(at)}.`;
  const number = formatPhoneNumber(mobile).replace(" ", NO_BREAK_SPACE);
  return {
    waiting: {
      tone: "warning",
      icon: CloudOff,
      title: "Waiting to send",
      message: `${asked} It goes by itself when there is a signal.`,
    },
    received: { tone: "info", title: "Received", message: `${asked} The desk will call ${number}.` },
    beingCalled: {
      tone: "good",
      icon: PhoneIncoming,
      title: "Being called back",
      message: `The desk is about to call ${number}. Keep the line free.`,
    },
  }[state];
}

export function CallBack({ mobile }) {
  const { request, ask, busy, failed } = useCallBack();
  if (request) return <Banner {...describeRequest(request, mobile)} />;
  return (
    <>
      {failed ? <Banner tone="danger" message="The request could not be saved. Try again, or call." /> : null}
      <Button
        variant="secondary"
        icon={PhoneIncoming}
        label="Ask for a call back"
        busy={busy}
        onPress={ask}
      />
    </>
  );
}
