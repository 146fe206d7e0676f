import { absentReportText, canReportAbsent } from "@recovery/common/rules/contact-attempts";
import { noAnswerText } from "@recovery/common/rules/operator-texts";
import { router } from "expo-router";

import { Button } from "@/components/button";
import { useSingleTap } from "@/hooks/use-single-tap";
import { callCustomer, textCustomer } from "@/state/job/job-contacts";
import { dismissNoAnswer, useCallStore } from "@/state/support/call-store";

import { FollowUpStrip } from "./follow-up-strip";

export function useIsBackFromCustomer(job) {
  return useCallStore(({ backFromCustomer: call }) => call?.jobId === job.id && call.status === job.status);
}

/** What to try next after a call to the customer. It goes by itself once the job moves on. */
export function NoAnswerStrip({ job }) {
  const isBack = useIsBackFromCustomer(job);
  const callAgain = useSingleTap(() => callCustomer(job));
  const text = useSingleTap(() => textCustomer(job, noAnswerText));
  if (!isBack) return null;

  function reportAbsent() {
    dismissNoAnswer();
    router.push({
      pathname: "/job/report",
      params: { category: "customerAbsent", text: absentReportText(job) },
    });
  }

  return (
    <FollowUpStrip
      question="No answer?"
      onDismiss={dismissNoAnswer}
      below={
        canReportAbsent(job) ? (
          <Button variant="secondary" label="Report customer absent" onPress={reportAbsent} />
        ) : null
      }
    >
      <Button variant="secondary" label="Call again" onPress={callAgain} />
      {job.customerPhoneTextable ? (
        <Button variant="secondary" label="Text" accessibilityLabel="Text that you called" onPress={text} />
      ) : null}
    </FollowUpStrip>
  );
}
