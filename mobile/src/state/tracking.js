import { AppState } from "react-native";

import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { SEND_EVERY_MILLIS } from "@recovery/common/rules/positions";

import { onLive } from "@/services/live-socket";
import { getActiveJob, subscribeToActiveJob } from "@/state/active-job-store";
import { refreshLocationPermissions, useLocationPermissionStore } from "@/state/location-permission-store";
import { locationSource } from "@/state/location-source";
import { restoreMapSettings } from "@/state/map-settings-store";
import { checkForOffers } from "@/state/offers";
import { sendWaitingPosition, sharePosition, stopSharingPosition } from "@/state/position-sender";
import {
  forgetPosition,
  recordReading,
  restorePosition,
  savePosition,
  usePositionStore,
} from "@/state/position-store";
import { refreshAccount, restoreSession, useSessionStore } from "@/state/session-store";

// Undefined until the task has been set, since one may still run from before the app started.
let appliedPace;
let applying = Promise.resolve();
let lastCheckAt = 0;

/** The job pace starts at Accept, so the task is running before any navigation app can come to the front. */
function wantedPace() {
  const { phase, operator } = useSessionStore.getState();
  if (phase !== "signedIn" || operator.status !== "approved") return null;
  if (getActiveJob()) return "job";
  return operator.online ? "waiting" : null;
}

function mayShare() {
  if (wantedPace() !== "job" || !isTrackedStatus(getActiveJob().status)) return false;
  // The task could run on without the permission, but the operator has said no to that.
  const { background } = useLocationPermissionStore.getState();
  return background === "granted" || AppState.currentState !== "background";
}

async function applyPace() {
  const { foreground } = useLocationPermissionStore.getState();
  if (useSessionStore.getState().phase === "loading" || foreground === null) return;
  const pace = foreground === "granted" ? wantedPace() : null;
  if (pace === appliedPace) return;
  const source = await locationSource();
  await (pace ? source.follow(pace, takeReading) : source.stop());
  appliedPace = pace;
}

/** Brings the location task in line with the session and the job, and resolves once it is. */
export function syncTracking() {
  // Android refuses a start from the background. The next change, or the return to the app, tries again.
  applying = applying.then(applyPace).catch(() => {});
  return applying;
}

/** Timers pause in the background, so polling rides on the location callback. */
async function checkForNews() {
  if (Math.abs(Date.now() - lastCheckAt) < SEND_EVERY_MILLIS) return;
  lastCheckAt = Date.now();
  // With no signal there is no news, and the next reading asks again.
  await Promise.all([savePosition(), getActiveJob() ? refreshAccount() : checkForOffers()]).catch(() => {});
}

/** The location task's callback. It may be all that runs, with no screen and nothing yet restored. */
export async function takeReading(reading) {
  if (useSessionStore.getState().phase === "loading") await restoreSession();
  if (useLocationPermissionStore.getState().foreground === null) await refreshLocationPermissions();
  if (!wantedPace()) return syncTracking();
  const fix = recordReading(reading);
  if (fix) await (mayShare() ? sharePosition(fix) : checkForNews());
}

function followJob() {
  const { fix } = usePositionStore.getState();
  if (!mayShare()) stopSharingPosition();
  else if (fix) sharePosition(fix);
  syncTracking();
}

function followSession({ phase }, before) {
  if (phase === "signedOut" && before.phase !== "signedOut") forgetPosition();
  followJob();
}

/** The system may have stopped the task, or the permissions changed in Settings, while the app was away. */
async function resumeTracking() {
  await refreshLocationPermissions();
  await applying;
  appliedPace = undefined;
  followJob();
}

/** Tracking follows the session and the job, above any screen. Returns a function that stops following. */
export function startTracking() {
  const appState = AppState.addEventListener("change", (state) => state === "active" && resumeTracking());
  const stops = [
    useSessionStore.subscribe(followSession),
    subscribeToActiveJob(followJob),
    useLocationPermissionStore.subscribe(syncTracking),
    onLive("connect", sendWaitingPosition),
    () => appState.remove(),
  ];
  restoreMapSettings();
  restorePosition().then(resumeTracking);
  return () => stops.forEach((stop) => stop());
}
