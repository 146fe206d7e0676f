import { openSystemSettings } from "@/services/system-settings";
import {
  requestBackgroundLocation,
  requestForegroundLocation,
  useLocationPermissionStore,
} from "@/state/location-permission-store";
import { flashToast } from "@/state/toast-store";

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
