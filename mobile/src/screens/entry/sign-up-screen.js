import { PASSWORD_MIN_LENGTH } from "@recovery/common/rules/accounts";
import { signUpSchema } from "@recovery/common/schemas/accounts";
import { router } from "expo-router";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { EmailField } from "@/components/email-field";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { Type } from "@/components/type";
import { ProfileFields } from "@/screens/account/profile-fields";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { signUp } from "@/state/session/account-actions";

const BLANK = {
  name: "",
  mobile: "",
  homePostcode: "",
  truckType: null,
  truckPlate: "",
  email: "",
  password: "",
};

export function SignUpScreen() {
  const form = useSchemaForm({ schema: signUpSchema, defaultValues: BLANK, onSubmit: signUp });
  return (
    <ScreenFrame
      back
      title="Sign up"
      subtitle="Step 1 of 2"
      footer={<SubmitButton form={form} label="Next" />}
    >
      <Type tone="soft">It's free. We check your driving licence and ID before your first job.</Type>
      <ProfileFields form={form} />
      <Card title="Your sign-in">
        <PasswordForm>
          <FormField
            form={form}
            name="email"
            as={EmailField}
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormField
            form={form}
            name="password"
            as={PasswordField}
            isNew
            hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        </PasswordForm>
      </Card>
      <Button variant="quiet" label="What we collect, and why" onPress={() => router.push("/privacy")} />
      <DiscardGuard when={form.isUnsaved} />
    </ScreenFrame>
  );
}
