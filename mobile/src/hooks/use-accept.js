import { useCallback, useRef, useState } from "react";

import { feelRefusal, feelSuccess, feelTap } from "@/services/haptics";
import { acceptOffer } from "@/state/job-actions";
import { showToast } from "@/state/toast-store";

import { useActiveJob } from "./use-active-job";
import { useHasSignal } from "./use-signal";

const REFUSALS = { taken: "Taken by another driver", expired: "That offer has expired" };
const NO_ANSWER = "No answer yet. If the job is yours, it will open when the signal is back.";

/** Winning needs no handling here: the app follows the active job wherever it comes from. */
export function useAccept() {
  const { job, ending } = useActiveJob();
  const hasSignal = useHasSignal();
  const [acceptingId, setAcceptingId] = useState(null);
  const isAccepting = useRef(false);

  const accept = useCallback(async (id) => {
    if (isAccepting.current) return;
    isAccepting.current = true;
    setAcceptingId(id);
    feelTap();
    const refusal = await acceptOffer(id).then(
      (result) => REFUSALS[result],
      (error) => (error.noSignal ? NO_ANSWER : error.message),
    );
    isAccepting.current = false;
    setAcceptingId(null);
    if (!refusal) return feelSuccess();
    feelRefusal();
    showToast(refusal);
  }, []);

  const isBusy = Boolean(job ?? ending?.vehicleOnTruck);
  const whyNot = isBusy ? "Finish your current job first" : hasSignal ? null : "Needs a signal";
  return { accept, acceptingId, whyNot };
}
