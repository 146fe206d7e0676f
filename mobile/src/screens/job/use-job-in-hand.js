import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useActiveJob } from "@/hooks/use-active-job";
import { useKeepAwake } from "@/hooks/use-keep-awake";

export function returnToJob() {
  router.dismissTo("/job");
}

/** For the screens above Active job: the job, or null while they give way to its ending. */
export function useJobInHand() {
  const { job, ending } = useActiveJob();
  const isFocused = useIsFocused();
  const hasEnded = Boolean(ending);
  useKeepAwake(Boolean(job));
  useEffect(() => {
    if (hasEnded && isFocused) returnToJob();
  }, [hasEnded, isFocused]);
  return hasEnded ? null : job;
}
