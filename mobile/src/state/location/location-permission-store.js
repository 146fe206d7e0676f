import { create } from "zustand";

import { locationSource } from "./location-source";

/**
 * Each permission is "granted", "denied" or "undetermined", and null until it has been read.
 * `foreground` is "switchedOff" while location is off for the whole phone.
 */
export const useLocationPermissionStore = create(() => ({
  foreground: null,
  background: null,
  isApproximate: false,
  isSimulated: false,
}));

export async function refreshLocationPermissions() {
  const source = await locationSource();
  // A failed read says nothing new about what was allowed.
  const permissions = await source.readPermissions().catch(() => ({}));
  useLocationPermissionStore.setState({ ...permissions, isSimulated: Boolean(source.isSimulated) });
  return useLocationPermissionStore.getState();
}

async function request(method, permission) {
  const source = await locationSource();
  // A prompt that fails to show is a refusal, which the read below reports.
  await source[method]().catch(() => {});
  return (await refreshLocationPermissions())[permission] === "granted";
}

export function requestForegroundLocation() {
  return request("requestForeground", "foreground");
}

export function requestBackgroundLocation() {
  return request("requestBackground", "background");
}
