import { router, useIsFocused, useRouter } from "expo-router";
import { useEffect } from "react";

import { useKeepAwake } from "@/services/keep-awake";
import { useActiveJob } from "@/state/work/active-job";

export function returnToJob() {
  router.dismissTo("/job");
}

/** For the screens above Active job: the job, or null while they give way to its ending. */
export function useJobInHand() {
  const { job, ending } = useActiveJob();
  const isFocused = useIsFocused();
  // The imperative router isn't there yet when this is the first screen drawn.
  const { dismissTo } = useRouter();
  const hasEnded = Boolean(ending) && !(job && ending.vehicleOnTruck);
  useKeepAwake(Boolean(job));
  useEffect(() => {
    if (hasEnded && isFocused) dismissTo("/job");
  }, [hasEnded, isFocused, dismissTo]);
  return hasEnded ? null : job;
}
