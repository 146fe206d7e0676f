import { signInSchema } from "@recovery/common/schemas/accounts";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppBadge } from "@/components/app-badge";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { EmailField } from "@/components/email-field";
import { PasswordField } from "@/components/password-field";
import { PasswordForm } from "@/components/password-form";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { signIn } from "@/state/session/account-actions";
import { useSessionStore } from "@/state/session/session-store";

import { SampleSignIns } from "./sample-sign-ins";

export function SignInScreen() {
  const wasExpired = useSessionStore((session) => session.wasExpired);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: signIn,
  });

  function fill({ email, password }) {
    form.setValue("email", email);
    form.setValue("password", password);
    form.clearErrors();
  }

  return (
    <ScreenFrame>
      <View style={styles.welcome}>
        <View style={styles.halo}>
          <AppBadge size={60} />
        </View>
        <Type role="heading" aria-level={1} variant="title" style={styles.centred}>
          Vehicle Recovery Driver
        </Type>
        <Type tone="soft" style={styles.centred}>
          Paid recovery jobs near you, with the earnings shown up front.
        </Type>
      </View>
      {wasExpired ? (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Any unsent work is kept, and goes once you are back in."
        />
      ) : null}
      <Card strong>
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
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        </PasswordForm>
        <SubmitButton form={form} label="Sign in" />
        <Button
          variant="quiet"
          label="Forgotten your password?"
          // Named by its words alone, so that only the field carries the label "Password".
          accessibilityLabel={null}
          style={styles.forgotten}
          onPress={() =>
            router.push({ pathname: "/reset-password", params: { email: form.getValues("email") } })
          }
        />
      </Card>
      <SampleSignIns onChoose={fill} />
      <Button variant="secondary" label="Sign up to drive with us" onPress={() => router.push("/sign-up")} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
  halo: {
    marginTop: space.sm,
    padding: space.xxs + 2,
    borderRadius: radii.lg,
    backgroundColor: colours.cyanWash,
    boxShadow: `0 0 18px ${colours.edgeStrong}`,
  },
  centred: { maxWidth: "100%", textAlign: "center" },
  forgotten: { marginVertical: -space.xs },
});
