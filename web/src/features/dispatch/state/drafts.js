import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSessionStore } from "./session-store";

/** What has been typed into each long form, and the `staffId` of whoever typed it. It goes with the tab. */
const draftStore = create(
  persist(() => ({}), { name: "office-drafts", storage: createJSONStorage(() => sessionStorage) }),
);

/** Drafts hold a caller's details, so they outlive an expired session only for the person who typed them. */
function followSession({ staff, expired }) {
  if (expired) return;
  const { staffId = staff?.id, ...drafts } = draftStore.getState();
  draftStore.setState({ ...(staff && staff.id === staffId && drafts), staffId: staff?.id }, true);
}

followSession(useSessionStore.getState());
useSessionStore.subscribe(followSession);

export function readDraft(key) {
  return draftStore.getState()[key];
}

export function saveDraft(key, changes) {
  draftStore.setState({ [key]: changes });
}
