import { SECOND } from "@recovery/common/rules/time-spans";
import { useDeferredValue } from "react";
import { create } from "zustand";

import { feelRefusal, feelSuccess, feelTap } from "@/services/haptics";
import { useHasSignal } from "@/services/signal";
import { addOffer } from "@/state/offers/offers";
import { flashToast } from "@/state/toast-store";
import { useJobFact } from "@/state/work/active-job";

import { acceptOffer } from "./job-actions";

const REFUSALS = { taken: "Taken by another driver", expired: "That offer has expired" };
const NOT_OPEN = "That job is no longer open";
const NO_ANSWER = "No answer yet. If the job is yours, it will open when the signal is back.";
const STILL_TRYING = "No answer yet. Still trying…";
const SLOW_AFTER = 2 * SECOND;

// Shared, so that one offer is accepted at a time and a tap redraws only its own button.
// `changed` is the last refusal for changed terms: `{ offer, changes }`.
const useAcceptingStore = create(() => ({ id: null, isSlow: false, changed: null }));

function explainRefusal(error) {
  if (error.code !== "changed") return flashToast(error.noSignal ? NO_ANSWER : error.message);
  useAcceptingStore.setState({ changed: error });
  addOffer(error.offer);
}

/** Winning needs no handling here: the app follows the active job wherever it comes from. */
async function accept({ id, terms }) {
  if (useAcceptingStore.getState().id) return;
  useAcceptingStore.setState({ id });
  feelTap();
  const slowTimer = setTimeout(() => useAcceptingStore.setState({ isSlow: true }), SLOW_AFTER);
  const refusal = await acceptOffer(id, terms).then(
    (result) => (result === "ok" ? null : { message: REFUSALS[result] ?? NOT_OPEN }),
    (error) => error,
  );
  clearTimeout(slowTimer);
  useAcceptingStore.setState({ id: null, isSlow: false });
  if (!refusal) return feelSuccess();
  feelRefusal();
  explainRefusal(refusal);
}

/** What had changed when Accept was last refused, for as long as the offer stands as it did then. */
export function useRefusedChanges({ id, terms }) {
  return useAcceptingStore(({ changed }) =>
    changed?.offer.id === id && changed.offer.terms === terms ? changed.changes : null,
  );
}

export function useAccept(offerId) {
  const isAccepting = useAcceptingStore(({ id }) => id === offerId);
  const isSlow = useAcceptingStore(({ id, isSlow }) => id === offerId && isSlow);
  const hasSignal = useHasSignal();
  // Deferred, so that the pin of a job just won doesn't wait for every other Accept to turn grey.
  const isBusy = useDeferredValue(useJobFact(({ job, ending }) => Boolean(job ?? ending?.vehicleOnTruck)));
  const whyNot = isBusy ? "Finish your current job first" : hasSignal ? null : "Needs a signal";
  return { accept, isAccepting, whyNot: isSlow ? STILL_TRYING : whyNot };
}
