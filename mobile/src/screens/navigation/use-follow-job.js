import { usePathname, useRouter } from "expo-router";
import { useEffect, useRef } from "react";

const JOB_PATH = /^\/job(\/|$)/;
const OFFER_PATH = /^\/offer\//;
// Signing in is about to replace these, and would take a screen opened over them with it.
const ENTRY_PATH = /^\/(sign-in|sign-up|reset-password)$/;

/** Opens Active job once for each new `subject`: a job, however it was won, or its ending. */
export function useFollowJob(subject) {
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
