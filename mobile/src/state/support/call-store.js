import { create } from "zustand";

import { openDiallerOrComposer } from "@/services/dialler";

/**
 * - `unopened`: the `{ who, number, message? }` that the phone would not dial or compose.
 * - `backFromCustomer`: the `{ jobId, status }` at which a call to the customer has just ended.
 * - `backFromSupport`: whether a call to the desk has just ended.
 */
export const useCallStore = create(() => ({
  unopened: null,
  backFromCustomer: null,
  backFromSupport: false,
}));

/** Dials, or composes when there is a message, within the tap itself. Resolves to whether it opened. */
export async function reach(target) {
  const opened = await openDiallerOrComposer(target);
  if (!opened) useCallStore.setState({ unopened: target });
  return opened;
}

export function dismissUnopened() {
  useCallStore.setState({ unopened: null });
}

export function dismissNoAnswer() {
  useCallStore.setState({ backFromCustomer: null });
}

export function dismissSupportOffer() {
  useCallStore.setState({ backFromSupport: false });
}
