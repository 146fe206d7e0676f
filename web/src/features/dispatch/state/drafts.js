import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSessionStore } from "./session-store";

/** A draft stored by 0.2.0 holds each place box's bare text, which can't be read now. Its pins are kept. */
function withoutPlaceText(drafts) {
  return Object.fromEntries(
    Object.entries(drafts).map(([key, { pickupSource, destSource, foundTown, ...draft }]) => [key, draft]),
  );
}

/** What has been typed into each long form, and the `staffId` of whoever typed it. It goes with the tab. */
const draftStore = create(
  persist(() => ({}), {
    name: "office-drafts",
    storage: createJSONStorage(() => sessionStorage),
    version: 1,
    migrate: withoutPlaceText,
  }),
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
