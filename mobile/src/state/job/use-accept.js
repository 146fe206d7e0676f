import { useDeferredValue } from "react";
import { create } from "zustand";

import { feelRefusal, feelSuccess, feelTap } from "@/services/haptics";
import { useHasSignal } from "@/services/signal";
import { flashToast } from "@/state/toast-store";
import { useJobFact } from "@/state/work/active-job";

import { acceptOffer } from "./job-actions";

const REFUSALS = { taken: "Taken by another driver", expired: "That offer has expired" };
const NOT_OPEN = "That job is no longer open";
const NO_ANSWER = "No answer yet. If the job is yours, it will open when the signal is back.";

// Shared, so that one offer is accepted at a time and a tap redraws only its own button.
const useAcceptingStore = create(() => ({ id: null }));

/** Winning needs no handling here: the app follows the active job wherever it comes from. */
async function accept(id) {
  if (useAcceptingStore.getState().id) return;
  useAcceptingStore.setState({ id });
  feelTap();
  const refusal = await acceptOffer(id).then(
    (result) => (result === "ok" ? null : (REFUSALS[result] ?? NOT_OPEN)),
    (error) => (error.noSignal ? NO_ANSWER : error.message),
  );
  useAcceptingStore.setState({ id: null });
  if (!refusal) return feelSuccess();
  feelRefusal();
  flashToast(refusal);
}

export function useAccept(offerId) {
  const isAccepting = useAcceptingStore(({ id }) => id === offerId);
  const hasSignal = useHasSignal();
  // Deferred, so that the pin of a job just won doesn't wait for every other Accept to turn grey.
  const isBusy = useDeferredValue(useJobFact(({ job, ending }) => Boolean(job ?? ending?.vehicleOnTruck)));
  const whyNot = isBusy ? "Finish your current job first" : hasSignal ? null : "Needs a signal";
  return { accept, isAccepting, whyNot };
}
