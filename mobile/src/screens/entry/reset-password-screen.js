import { PASSWORD_MIN_LENGTH } from "@recovery/common/rules/accounts";
import { passwordResetSchema } from "@recovery/common/schemas/accounts";
import { useLocalSearchParams } from "expo-router";

import { Card } from "@/components/card";
import { EmailField } from "@/components/email-field";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { Type } from "@/components/type";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { resetPassword } from "@/state/session/account-actions";

export function ResetPasswordScreen() {
  const { email = "" } = useLocalSearchParams();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: "", password: "" },
    onSubmit: resetPassword,
  });
  return (
    <ScreenFrame back title="Reset password" footer={<SubmitButton form={form} label="Save and continue" />}>
      <Type tone="soft">
        Call support at any hour. Once they know it's you, they'll read you a code that works once.
      </Type>
      <Card>
        <PasswordForm>
          <FormField form={form} name="email" as={EmailField} onSubmitEditing={() => form.setFocus("code")} />
          <FormField
            form={form}
            name="code"
            label="Reset code"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormField
            form={form}
            name="password"
            as={PasswordField}
            isNew
            label="New password"
            hint={`At least ${PASSWORD_MIN_LENGTH} characters. Any other phone will be signed out.`}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        </PasswordForm>
      </Card>
    </ScreenFrame>
  );
}
