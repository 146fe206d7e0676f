import { signInSchema } from "@recovery/common/schemas/accounts";
import { checkForm } from "@recovery/common/schemas/fields";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";

import { FormRefusal } from "../forms/fields";
import { useDeskForm } from "../forms/use-desk-form";
import { Brand } from "../layout/brand";
import { signIn } from "../queries/staff";
import { useSessionStore } from "../state/session-store";
import "./sign-in-screen.css";

export function SignInScreen() {
  const expired = useSessionStore((session) => session.expired);
  const isSignOutUnsent = useSessionStore((session) => session.owedSignOuts.length > 0);
  const { demo } = useClientConfig();
  const form = useDeskForm({
    initial: { email: "", password: "" },
    check: (values) => checkForm(signInSchema, values),
    onSubmit: signIn,
  });

  return (
    <main className="sign-in">
      <title>Sign in · Back office</title>
      <form className="panel" noValidate onSubmit={form.submit}>
        <Brand />
        <h1>Sign in</h1>
        {expired && (
          <Notice tone="warning" title="Your session has ended">
            Sign in to carry on. A job that you were typing is kept for you alone.
          </Notice>
        )}
        {isSignOutUnsent && (
          <Notice tone="warning" title="The service has not heard your sign-out yet">
            This desk is locked, and can no longer act as you. It will tell the service when there is a
            connection.
          </Notice>
        )}
        <TextField label="Email" type="email" autoComplete="username" autoFocus {...form.field("email")} />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          {...form.field("password")}
        />
        <FormRefusal form={form} />
        <Button type="submit" variant="primary" busy={form.busy}>
          Sign in
        </Button>
        {demo && (
          <Button onClick={() => form.set({ email: demo.staffEmail, password: demo.password })}>
            Fill in the sample staff account
          </Button>
        )}
      </form>
    </main>
  );
}
