import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const SIGNED_OUT = { token: null, staff: null, expired: false };

/** `expired` is true when the server ended the session, rather than the member of staff. */
export const useSessionStore = create(persist(() => SIGNED_OUT, { name: "office-session" }));

// Signing in or out in one tab does the same in the others.
window.addEventListener("storage", () => useSessionStore.persist.rehydrate());

export function startSession({ token, staff }) {
  useSessionStore.setState({ token, staff, expired: false });
}

export function endSession() {
  useSessionStore.setState(SIGNED_OUT);
}

/** A late refusal of an earlier token must not end the session that replaced it. */
export function expireSession(token) {
  if (useSessionStore.getState().token === token) useSessionStore.setState({ ...SIGNED_OUT, expired: true });
}

/** What has been typed into each long form. It outlives a reload and an expired session, but not the tab. */
const draftStore = create(
  persist(() => ({}), { name: "office-drafts", storage: createJSONStorage(() => sessionStorage) }),
);

export function readDraft(key) {
  return draftStore.getState()[key];
}

export function saveDraft(key, changes) {
  draftStore.setState({ [key]: changes });
}

export function discardAllDrafts() {
  draftStore.setState({}, true);
}
