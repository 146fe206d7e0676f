import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import { Banner } from "@/components/banner";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { LinkRow } from "@/components/link-row";
import { useUnsentWork } from "@/state/queue/use-queue";
import { signOut } from "@/state/session/session-store";
import { useActiveJob } from "@/state/work/active-job";

export function SignOutRow() {
  const { waiting } = useUnsentWork();
  const { job } = useActiveJob();
  const [step, setStep] = useState("closed");

  async function confirm() {
    setStep("leaving");
    await signOut();
  }

  return (
    <>
      <LinkRow icon={LogOut} label="Sign out" onPress={() => setStep("asking")} />
      <ConfirmSheet
        danger={Boolean(waiting || job)}
        visible={step !== "closed"}
        title="Sign out?"
        message="You'll get no jobs or alerts on this phone until you sign in again."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        busy={step === "leaving"}
        onConfirm={confirm}
        onClose={() => setStep("closed")}
      >
        {waiting ? (
          <Banner
            tone="warning"
            title={`${waiting} not sent yet`}
            message="Unsent work stays on this phone, and goes only when you sign in here again."
          />
        ) : null}
        {job ? (
          <Banner
            tone="warning"
            title="You have a job under way"
            message="It stays yours, but the customer will no longer see your truck."
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
