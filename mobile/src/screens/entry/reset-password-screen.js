import { PASSWORD_MIN_LENGTH } from "@recovery/common/rules/accounts";
import { passwordResetSchema } from "@recovery/common/schemas/accounts";

import { Card } from "@/components/card";
import { EmailField } from "@/components/email-field";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { TextField } from "@/components/text-field";
import { Type } from "@/components/type";
import { useForm } from "@/hooks/use-form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { SubmitButton } from "@/screens/frame/submit-button";
import { resetPassword } from "@/state/session/account-actions";

export function ResetPasswordScreen() {
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email: "", code: "", password: "" },
    onSubmit: resetPassword,
  });
  return (
    <ScreenFrame back title="Reset password" footer={<SubmitButton form={form} label="Save and continue" />}>
      <Type tone="soft">
        Call support at any hour. Once they know it's you, they'll read you a code that works once.
      </Type>
      <Card>
        <PasswordForm>
          <EmailField {...form.field("email")} onSubmitEditing={() => form.focus("code")} />
          <TextField
            label="Reset code"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.focus("password")}
            {...form.field("code")}
          />
          <PasswordField
            isNew
            label="New password"
            hint={`At least ${PASSWORD_MIN_LENGTH} characters. Any other phone will be signed out.`}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field("password")}
          />
        </PasswordForm>
      </Card>
    </ScreenFrame>
  );
}
