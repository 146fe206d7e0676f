import { create } from "zustand";

import { readStored, writeStored } from "@/services/storage";

const STORAGE_KEY = "map-settings";

/** The operator's standing choices. `navigationApp` is null until one has been chosen. */
export const useMapSettingsStore = create(() => ({
  navigationApp: null,
  satellite: false,
  traffic: true,
  night: true,
}));

export async function restoreMapSettings() {
  const stored = await readStored(STORAGE_KEY).catch(() => null);
  if (stored) useMapSettingsStore.setState(stored);
}

export function changeMapSettings(changes) {
  useMapSettingsStore.setState(changes);
  // The choice still holds until the app closes.
  return writeStored(STORAGE_KEY, useMapSettingsStore.getState()).catch(() => {});
}
