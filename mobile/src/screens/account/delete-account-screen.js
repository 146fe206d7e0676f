import { accountDeletionSchema } from "@recovery/common/schemas/accounts";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { Type } from "@/components/type";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useUnsentWork } from "@/state/queue/use-queue";
import { deleteAccount } from "@/state/session/account-actions";
import { useOperator } from "@/state/session/session-store";
import { useActiveJob } from "@/state/work/active-job";

export function DeleteAccountScreen() {
  const { email, status } = useOperator();
  const { job } = useActiveJob();
  const { waiting } = useUnsentWork();
  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaultValues: { password: "" },
    onSubmit: deleteAccount,
  });
  return (
    <ScreenFrame
      back
      title="Delete account"
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label="Delete my account"
          disabledReason={job ? "Finish or hand back your job first" : null}
        />
      }
    >
      <Card title="This can't be undone">
        <Type tone="soft">Your licence and ID photos and your contact details are erased.</Type>
        <Type tone="soft">
          The records of your jobs and pay are kept, for accounts and damage claims. Your name and your
          truck's plate stay on past jobs.
        </Type>
        {status === "suspended" ? <Type tone="soft">So does the fact that you were suspended.</Type> : null}
      </Card>
      {waiting ? (
        <Banner tone="warning" title={`${waiting} not sent yet`} message="Unsent work will be lost." />
      ) : null}
      <PasswordForm username={email}>
        <FormField form={form} name="password" as={PasswordField} hint="So that we know it's you." />
      </PasswordForm>
    </ScreenFrame>
  );
}
