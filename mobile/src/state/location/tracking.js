import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { isStale } from "@recovery/common/rules/positions";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";
import { create } from "zustand";

import { LIVE_CONNECTED, onLive } from "@/services/live-socket";
import {
  forgetPosition,
  recordReading,
  restorePosition,
  savePosition,
  usePositionStore,
} from "@/services/position-store";
import { raiseAlert, readAlerts, withdrawAlerts } from "@/services/push-channel";
import { pollInBackground } from "@/state/app/sync";
import { restoreSession, useSessionStore } from "@/state/session/session-store";
import { getActiveJob, subscribeToActiveJob } from "@/state/work/active-job";

import {
  isLocationBarred,
  locationSource,
  refreshLocationPermissions,
  useLocationPermissionStore,
} from "./location-permission-store";
import { sendWaitingPosition, sharePosition, stopSharingPosition } from "./position-sender";

// The task outlives the app, so what it is doing is unknown until it has been set.
const UNKNOWN = "unknown";
const LOCATION_ALERT = "location-off";

const isLocationAlert = ({ id }) => id === LOCATION_ALERT;

const useTaskStore = create(() => ({ pace: UNKNOWN, applying: Promise.resolve(), lastCheckAt: 0 }));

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
  // Started now, Android's task would never report. One that is already running recovers by itself.
  if (foreground === "switchedOff" && wantedPace()) return useTaskStore.setState({ pace: UNKNOWN });
  const pace = foreground === "granted" ? wantedPace() : null;
  if (pace === useTaskStore.getState().pace) return;
  // A change that fails may have been made in part.
  useTaskStore.setState({ pace: UNKNOWN });
  const source = await locationSource();
  await (pace ? source.follow(pace, takeReading) : source.stop());
  useTaskStore.setState({ pace });
}

/** Brings the location task in line with the session and the job, and resolves once it is. */
export function syncTracking() {
  // Android refuses a start from the background. The next change, or the return to the app, tries again.
  const applying = useTaskStore
    .getState()
    .applying.then(applyPace)
    .catch(() => {});
  useTaskStore.setState({ applying });
  return applying;
}

/** Timers pause in the background, so polling rides on the location callback. */
async function checkForNews(options) {
  if (Math.abs(Date.now() - useTaskStore.getState().lastCheckAt) < POLL_MILLIS) return;
  useTaskStore.setState({ lastCheckAt: Date.now() });
  await savePosition();
  if (AppState.currentState !== "active") await pollInBackground(options);
}

/** The location task's callback. It may be all that runs, with no screen and nothing yet restored. */
export async function takeReading(reading) {
  if (useSessionStore.getState().phase === "loading") await restoreSession().then(restorePosition);
  if (useLocationPermissionStore.getState().foreground !== "granted") {
    await refreshLocationPermissions();
    await withdrawAlerts(isLocationAlert);
  }
  const pace = wantedPace();
  if (!pace) return syncTracking();
  const fix = recordReading(reading);
  const isShared = fix && mayShare();
  // The reply to a position says whether the job has changed.
  await Promise.all([isShared && sharePosition(fix), checkForNews({ withAccount: !isShared })]);
  // With no screens nothing else follows the job, and a fix a second would outlast it.
  if (wantedPace() !== pace) await syncTracking();
}

/** The task reports a tunnel as it does the loss of location, so the phone's settings tell them apart. */
export async function takeLocationError() {
  await restoreSession();
  const isLost = isLocationBarred(await refreshLocationPermissions());
  if (!isLost || !wantedPace() || AppState.currentState === "active") return;
  if ((await readAlerts()).some(isLocationAlert)) return;
  const consequence = getActiveJob()
    ? { body: "The customer can't see your truck. Turn location back on." }
    : { body: "New jobs may not ring. Turn location back on.", route: "/" };
  await raiseAlert({ id: LOCATION_ALERT, title: "Location is off", ...consequence });
}

function followJob() {
  const { fix } = usePositionStore.getState();
  if (!mayShare()) stopSharingPosition();
  // A fix from before the operator set off may be of their home, and is no business of the customer's.
  else if (fix && !isStale(fix.at, getActiveJob().enRouteAt)) sharePosition(fix);
  syncTracking();
}

function followSession({ phase }, before) {
  if (phase === "signedOut" && before.phase !== "signedOut") forgetPosition();
  followJob();
}

async function restartTask() {
  await useTaskStore.getState().applying;
  useTaskStore.setState({ pace: UNKNOWN });
  followJob();
}

function followPermissions(permissions, before) {
  if (isLocationBarred(before) && !isLocationBarred(permissions)) withdrawAlerts(isLocationAlert);
  // "All the time" decides how Android is asked for fixes.
  if (before.background && permissions.background !== before.background) restartTask();
  else syncTracking();
}

/** The system may have stopped the task, or the permissions changed in Settings, while the app was away. */
async function resumeTracking() {
  await refreshLocationPermissions();
  await restorePosition();
  await restartTask();
}

/** Tracking follows the session and the job, above any screen. Returns a function that stops following. */
export function startLocating() {
  const appState = AppState.addEventListener("change", (state) => state === "active" && resumeTracking());
  // Android's location switch is in the notification shade, which covers the app without pausing it.
  const shade = Platform.OS === "android" && AppState.addEventListener("focus", refreshLocationPermissions);
  const stops = [
    useSessionStore.subscribe(followSession),
    subscribeToActiveJob(followJob),
    useLocationPermissionStore.subscribe(followPermissions),
    onLive(LIVE_CONNECTED, sendWaitingPosition),
    () => appState.remove(),
    () => shade && shade.remove(),
  ];
  resumeTracking();
  return () => stops.forEach((stop) => stop());
}

/** The newest fix, kept fresh while mounted even when the operator is offline. It never prompts or sends. */
export function useLiveFix() {
  const isAllowed = useLocationPermissionStore((state) => state.foreground === "granted");
  useEffect(() => {
    if (!isAllowed) return;
    const watching = locationSource()
      .then((source) => source.watchInFront(recordReading))
      // With location switched off, the last fix stays, and shows its age.
      .catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [isAllowed]);
  return usePositionStore((state) => state.fix);
}
