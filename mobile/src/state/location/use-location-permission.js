import { openSystemSettings } from "@/services/system-settings";
import { flashToast } from "@/state/toast-store";

import { requestBackgroundLocation, requestForegroundLocation, useLocationPermissionStore } from "./location-permission-store";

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
