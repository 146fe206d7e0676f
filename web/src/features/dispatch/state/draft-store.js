import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What has been typed into each long form. It outlives a reload and an expired session, but not the tab. */
export const useDraftStore = create(
  persist(() => ({}), { name: "office-drafts", storage: createJSONStorage(() => sessionStorage) }),
);

export function changeDraft(key, change) {
  useDraftStore.setState((drafts) => ({ [key]: change(drafts[key]) }));
}

export function discardAllDrafts() {
  useDraftStore.setState({}, true);
}
