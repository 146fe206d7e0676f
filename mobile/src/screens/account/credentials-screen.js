import { PASSWORD_MIN_LENGTH } from "@recovery/common/rules/accounts";
import { credentialsChangeSchema } from "@recovery/common/schemas/accounts";
import { useState } from "react";

import { Card } from "@/components/card";
import { EmailField } from "@/components/email-field";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { goBack } from "@/screens/frame/go-back";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { changeCredentials } from "@/state/session/account-actions";
import { useOperator } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";

export function CredentialsScreen() {
  const [emailOnOpening] = useState(useOperator().email);
  const form = useSchemaForm({
    schema: credentialsChangeSchema,
    defaultValues: { email: emailOnOpening, newPassword: "", password: "" },
    async onSubmit({ email, ...passwords }) {
      await changeCredentials({ ...passwords, ...(email !== emailOnOpening && { email }) });
      flashToast("Sign-in saved");
      goBack();
    },
  });
  return (
    <ScreenFrame back title="Your sign-in" footer={<SubmitButton form={form} label="Save" />}>
      <Card>
        <PasswordForm>
          <FormField
            form={form}
            name="email"
            as={EmailField}
            onSubmitEditing={() => form.setFocus("newPassword")}
          />
          <FormField
            form={form}
            name="newPassword"
            as={PasswordField}
            isNew
            label="New password"
            hint={`Leave it empty to keep yours. At least ${PASSWORD_MIN_LENGTH} characters. A new one signs out any other phone.`}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormField
            form={form}
            name="password"
            as={PasswordField}
            label="Current password"
            hint="So that we know it's you."
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        </PasswordForm>
      </Card>
      <DiscardGuard when={form.isUnsaved} />
    </ScreenFrame>
  );
}
