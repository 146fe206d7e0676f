import { Stack } from "expo-router";

import { useSessionStore } from "@/state/session/session-store";
import { useJobFact } from "@/state/work/use-active-job";

import { useFollowJob } from "./use-follow-job";
import { useReturnToStart } from "./use-return-to-start";

/** Where each state of an account starts. */
function startOf({ phase, operator }) {
  if (phase !== "signedIn") return "/sign-in";
  if (operator.status === "approved") return "/";
  return operator.status === "pending" && !operator.documentsSubmitted ? "/documents" : "/verification";
}

/** A screen that the account may not see drops out of the stack, and the app goes to its start. */
export function RootStack() {
  const start = useSessionStore(startOf);
  const isRejected = useSessionStore((session) => session.operator?.status === "rejected");
  const isSignedIn = start !== "/sign-in";
  const subject = useJobFact(({ job, ending }) => job?.id ?? (ending && `ended ${ending.jobId}`));
  const hasJob = isSignedIn && Boolean(subject);
  useFollowJob(hasJob ? subject : null);
  useReturnToStart(hasJob, start);
  useReturnToStart(isRejected, start);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={start === "/"} redirectTo={start}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="offer/[id]" />
        <Stack.Screen name="quote/[id]" />
        <Stack.Screen name="history/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={hasJob} redirectTo={start}>
        <Stack.Screen name="job/index" dangerouslySingular />
        <Stack.Screen name="job/map" />
        <Stack.Screen name="job/load-photos" />
        <Stack.Screen name="job/deliver" />
        <Stack.Screen name="job/report" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo={start}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={start === "/verification"} redirectTo={start}>
        <Stack.Screen name="verification" />
      </Stack.Protected>
      <Stack.Protected guard={start === "/documents" || isRejected} redirectTo={start}>
        <Stack.Screen name="documents" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn} redirectTo={start}>
        <Stack.Screen name="profile" />
        <Stack.Screen name="delete-account" />
        <Stack.Screen name="unsent" />
      </Stack.Protected>
    </Stack>
  );
}
