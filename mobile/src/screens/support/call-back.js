import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { useIsSlow } from "@/design/slow-waits";
import { useSingleTap } from "@/hooks/use-single-tap";
import { FollowUpStrip } from "@/screens/contact/follow-up-strip";
import { useHasSignal } from "@/services/signal";
import { useOperator } from "@/state/session/session-store";
import { describeMissedCall, dismissCallBackNews, useCallBack } from "@/state/support/call-back";
import { askForCallBack, callSupport } from "@/state/support/support-calls";

const NO_BREAK_SPACE = "\u00A0";

/** By state, for a request that has ended with nobody spoken to. */
const UNANSWERED = {
  missed: ({ at }) => describeMissedCall(at),
  closed: ({ at }) => `The desk closed your call back at ${formatUkTime(at)}`,
  refused: ({ at, message }) => `Not taken at ${formatUkTime(at)}. ${message}`,
};

function Unanswered({ request }) {
  const call = useSingleTap(() => callSupport());
  const ask = useSingleTap(askForCallBack);
  return (
    <FollowUpStrip question={UNANSWERED[request.state](request)} onDismiss={dismissCallBackNews}>
      <Button variant="secondary" label="Call the desk" onPress={call} />
      <Button variant="secondary" label="Ask again" onPress={ask} />
    </FollowUpStrip>
  );
}

function Progress({ request: { state, at }, onDismiss }) {
  const number = formatPhoneNumber(useOperator().mobile).replace(" ", NO_BREAK_SPACE);
  const hasSignal = useHasSignal();
  const isSlow = useIsSlow(state === "queued");
  const asked = `Asked at ${formatUkTime(at)}.`;
  const sending = isSlow
    ? {
        tone: "warning",
        title: "Still sending",
        message: "No answer from the desk yet. Call if it can't wait.",
      }
    : { title: "Sending", message: asked };
  const banners = {
    queued: hasSignal
      ? { icon: CloudUpload, ...sending }
      : {
          tone: "warning",
          icon: CloudOff,
          title: "Waiting to send",
          message: `${asked} It goes by itself when there is a signal.`,
        },
    received: { title: "Received", message: `${asked} The desk will call ${number}.` },
    beingCalled: {
      tone: "good",
      icon: PhoneIncoming,
      title: "Being called back",
      message: `Keep ${number} free.`,
    },
    spoke: { tone: "good", message: `The desk spoke to you at ${formatUkTime(at)}.` },
  };
  return <Banner {...banners[state]} onDismiss={onDismiss} />;
}

/** For the screens where the operator waits: Home and the job. */
export function CallBackNotice() {
  const request = useCallBack();
  if (!request?.isNews) return null;
  if (UNANSWERED[request.state]) return <Unanswered request={request} />;
  return <Progress request={request} onDismiss={request.state !== "queued" && dismissCallBackNews} />;
}

export function CallBack() {
  const request = useCallBack();
  const ask = useSingleTap(askForCallBack);
  if (UNANSWERED[request?.state]) return <Unanswered request={request} />;
  return (
    <>
      {request ? <Progress request={request} /> : null}
      {!request || request.state === "spoke" ? (
        <Button variant="secondary" icon={PhoneIncoming} label="Ask for a call back" onPress={ask} />
      ) : null}
    </>
  );
}
