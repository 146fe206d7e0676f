import { useEffect } from "react";
import { useLocation, useSearch } from "wouter";
import { create } from "zustand";

const useDialogStore = create(() => ({ dialog: null }));

function closeDialog() {
  useDialogStore.setState({ dialog: null });
}

/**
 * `draw(close)` runs once, so the dialog stays bound to what it was opened on. It is held outside the screen,
 * so what is typed in it outlives the row or button that opened it.
 */
export function openDialog(draw) {
  const dialog = draw(() => useDialogStore.getState().dialog === dialog && closeDialog());
  useDialogStore.setState({ dialog });
}

export function DialogHost() {
  const [path] = useLocation();
  const search = useSearch();
  useEffect(() => closeDialog, [path, search]);
  return useDialogStore((state) => state.dialog);
}
