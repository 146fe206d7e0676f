import { isInUk } from "@recovery/common/rules/distance";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { findSimulatedDrive } from "@/mock/simulated-drive";
import { deviceLocation } from "@/services/location";
import { usePositionStore } from "@/services/position-store";
import { serverNow } from "@/services/server-clock";
import { openSystemSettings } from "@/services/system-settings";
import { flashToast } from "@/state/toast-store";

const RESTORED_FIX_LASTS = 15 * MINUTE;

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

export function isLocationBarred({ foreground }) {
  return foreground === "denied" || foreground === "switchedOff";
}

/** Where to measure offers from, or null for home. A parked iPhone's last fix may be hours old, and right. */
export function recentFix() {
  const { fix, isRestored } = usePositionStore.getState();
  if (!fix || !isInUk(fix) || isLocationBarred(useLocationPermissionStore.getState())) return null;
  return isRestored && serverNow() - toMillis(fix.at) > RESTORED_FIX_LASTS ? null : fix;
}

async function request(method, permission) {
  const source = await locationSource();
  // A prompt that fails to show is a refusal, which the read below reports.
  await source[method]().catch(() => {});
  return (await refreshLocationPermissions())[permission] === "granted";
}

function requestForegroundLocation() {
  return request("requestForeground", "foreground");
}

export function requestBackgroundLocation() {
  return request("requestBackground", "background");
}

/** The phone's own location, or in the browser demo a simulated truck that answers to the same calls. */
export async function locationSource() {
  return (await findSimulatedDrive()) ?? deviceLocation;
}

async function openSettings() {
  if (!(await openSystemSettings())) flashToast("Allow location in this site's settings, then try again.");
}

/** The requests resolve to whether the permission is now granted. */
export function useLocationPermission() {
  return {
    ...useLocationPermissionStore(),
    requestForeground: requestForegroundLocation,
    requestBackground: requestBackgroundLocation,
    openSettings,
  };
}
