import { create } from "zustand";
import { persist } from "zustand/middleware";

const SIGNED_OUT = { token: null, staff: null, expired: false };

/**
 * `expired` is true when the server ended the session, rather than the member of staff.
 * `tokensToRevoke` are of sessions that have ended here, until the server has heard so.
 */
export const useSessionStore = create(
  persist(() => ({ ...SIGNED_OUT, tokensToRevoke: [] }), { name: "office-session" }),
);

// Signing in or out in one tab does the same in the others.
window.addEventListener("storage", () => useSessionStore.persist.rehydrate());

export function startSession({ token, staff }) {
  useSessionStore.setState({ token, staff, expired: false });
}

export function endSession() {
  useSessionStore.setState(({ token, tokensToRevoke }) => ({
    ...SIGNED_OUT,
    tokensToRevoke: [...tokensToRevoke, token],
  }));
}

export function markRevoked(token) {
  useSessionStore.setState(({ tokensToRevoke }) => ({
    tokensToRevoke: tokensToRevoke.filter((other) => other !== token),
  }));
}

/** A late refusal of an earlier token must not end the session that replaced it. */
export function expireSession(token) {
  if (useSessionStore.getState().token === token) useSessionStore.setState({ ...SIGNED_OUT, expired: true });
}
