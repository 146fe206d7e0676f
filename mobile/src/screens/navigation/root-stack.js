import { canSeePastWork, isAskedForDocuments } from "@recovery/common/rules/accounts";
import { Stack, usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";

import { onNotificationTapped } from "@/services/notifications";
import { useSessionStore } from "@/state/session/session-store";
import { useJobFact } from "@/state/work/active-job";

/** Where each state of an account starts. */
function startOf({ phase, operator }) {
  if (phase !== "signedIn") return "/sign-in";
  if (operator.status === "approved") return "/";
  return operator.status === "pending" && !operator.documentsSubmitted ? "/documents" : "/verification";
}

/** A screen that the account may not see drops out of the stack, and the app goes to its start. */
export function RootStack() {
  const start = useSessionStore(startOf);
  const isAskedAgain = useSessionStore(({ operator }) => Boolean(operator) && isAskedForDocuments(operator));
  const hasPastWork = useSessionStore(({ operator }) => canSeePastWork(operator?.status));
  const isSignedIn = start !== "/sign-in";
  const subject = useJobFact(({ job, ending }) => job?.id ?? (ending && `ended ${ending.jobId}`));
  const hasJob = isSignedIn && Boolean(subject);
  useFollowJob(hasJob ? subject : null);
  useFollowAlerts({ hasJob, isApproved: start === "/" });
  useReturnToStart(hasJob, start);
  useReturnToStart(isAskedAgain, start);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={start === "/"} redirectTo={start}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="offer/[id]" />
        <Stack.Screen name="quote/[id]" />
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
      <Stack.Protected guard={start === "/documents" || isAskedAgain} redirectTo={start}>
        <Stack.Screen name="documents" />
      </Stack.Protected>
      <Stack.Protected guard={hasPastWork} redirectTo={start}>
        <Stack.Screen name="history/[id]" />
        <Stack.Screen name="past-jobs" />
        <Stack.Screen name="past-earnings" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn} redirectTo={start}>
        <Stack.Screen name="profile" />
        <Stack.Screen name="credentials" />
        <Stack.Screen name="delete-account" />
        <Stack.Screen name="unsent" />
      </Stack.Protected>
    </Stack>
  );
}

const JOB_PATH = /^\/job(\/|$)/;
const OFFER_PATH = /^\/offer\//;
// Signing in is about to replace these, and would take a screen opened over them with it.
const ENTRY_PATH = /^\/(sign-in|sign-up|reset-password)$/;

/** Opens Active job once for each new `subject`: a job, however it was won, or its ending. */
function useFollowJob(subject) {
  // The imported `router` throws during the first render, which is when a cold start needs it.
  const router = useRouter();
  const path = usePathname();
  const followed = useRef(null);
  useEffect(() => {
    if (followed.current === subject || (subject && ENTRY_PATH.test(path))) return;
    followed.current = subject;
    if (!subject || JOB_PATH.test(path)) return;
    if (OFFER_PATH.test(path)) router.replace("/job");
    else router.push("/job");
  }, [router, subject, path]);
}

/** Opens what a tapped alert is about, if the operator may still see it. */
function useFollowAlerts({ hasJob, isApproved }) {
  const router = useRouter();
  const path = usePathname();
  const open = useEffectEvent((route) => {
    // Leaving the camera or a report for Active job would lose what is half done.
    const isOpen = route === path || (JOB_PATH.test(route) && JOB_PATH.test(path));
    if (isOpen || !(JOB_PATH.test(route) ? hasJob : isApproved)) return;
    if (route === "/") router.dismissTo(route);
    else router.push(route);
  });
  useEffect(() => onNotificationTapped((route) => open(route)), []);
}

/**
 * Goes back down the stack to `start` when `isOpen` turns false. Left to itself, a guard puts a new start
 * screen in the place of the closed one, and each finished job would leave one more Home running underneath.
 */
function useReturnToStart(isOpen, start) {
  const router = useRouter();
  const wasOpen = useRef(isOpen);
  const goToStart = useEffectEvent(() => router.dismissTo(start));
  // A layout effect, so that it comes before the guard's own redirect.
  useLayoutEffect(() => {
    if (wasOpen.current && !isOpen) goToStart();
    wasOpen.current = isOpen;
  }, [isOpen]);
}
