import { create } from "zustand";
import { persist } from "zustand/middleware";

const SIGNED_OUT = { token: null, signOutKey: null, staff: null, expired: false };

/**
 * `expired` is true when the server ended the session, rather than the member of staff.
 * `owedSignOuts` holds the `signOutKey` of each session that has ended here, until the server has heard so.
 */
export const useSessionStore = create(
  persist(() => ({ ...SIGNED_OUT, owedSignOuts: [] }), { name: "office-session" }),
);

// Signing in or out in one tab does the same in the others.
window.addEventListener("storage", () => useSessionStore.persist.rehydrate());

export function startSession({ token, signOutKey, staff }) {
  useSessionStore.setState({ token, signOutKey, staff, expired: false });
}

export function endSession() {
  useSessionStore.setState(({ signOutKey, owedSignOuts }) => ({
    ...SIGNED_OUT,
    owedSignOuts: [...owedSignOuts, signOutKey].filter(Boolean),
  }));
}

export function markRevoked(signOutKey) {
  useSessionStore.setState(({ owedSignOuts }) => ({
    owedSignOuts: owedSignOuts.filter((other) => other !== signOutKey),
  }));
}

/** A late refusal of an earlier token must not end the session that replaced it. */
export function expireSession(token) {
  if (useSessionStore.getState().token === token) useSessionStore.setState({ ...SIGNED_OUT, expired: true });
}
