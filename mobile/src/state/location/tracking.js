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
import { checkForOffers } from "@/state/offers/offers";
import { runQueue } from "@/state/queue";
import { refreshAccount, restoreSession, useSessionStore } from "@/state/session/session-store";
import { getActiveJob, subscribeToActiveJob } from "@/state/work/active-job";

import {
  locationSource,
  refreshLocationPermissions,
  useLocationPermissionStore,
} from "./location-permission-store";
import { sendWaitingPosition, sharePosition, stopSharingPosition } from "./position-sender";

// The task outlives the app, so what it is doing is unknown until it has been set.
const UNKNOWN = "unknown";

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
async function checkForNews() {
  if (Math.abs(Date.now() - useTaskStore.getState().lastCheckAt) < POLL_MILLIS) return;
  useTaskStore.setState({ lastCheckAt: Date.now() });
  await savePosition();
  if (AppState.currentState === "active") return;
  if (!getActiveJob()) return checkForOffers();
  runQueue();
  await refreshAccount();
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
  // A fix from before the operator set off may be of their home, and is no business of the customer's.
  else if (fix && !isStale(fix.at, getActiveJob().enRouteAt)) sharePosition(fix);
  syncTracking();
}

function followSession({ phase }, before) {
  if (phase === "signedOut" && before.phase !== "signedOut") forgetPosition();
  followJob();
}

/** The system may have stopped the task, or the permissions changed in Settings, while the app was away. */
async function resumeTracking() {
  await refreshLocationPermissions();
  await useTaskStore.getState().applying;
  useTaskStore.setState({ pace: UNKNOWN });
  followJob();
}

/** Tracking follows the session and the job, above any screen. Returns a function that stops following. */
export function startLocating() {
  const appState = AppState.addEventListener("change", (state) => state === "active" && resumeTracking());
  // Android's location switch is in the notification shade, which covers the app without pausing it.
  const shade = Platform.OS === "android" && AppState.addEventListener("focus", refreshLocationPermissions);
  const stops = [
    useSessionStore.subscribe(followSession),
    subscribeToActiveJob(followJob),
    useLocationPermissionStore.subscribe(syncTracking),
    onLive(LIVE_CONNECTED, sendWaitingPosition),
    () => appState.remove(),
    () => shade && shade.remove(),
  ];
  restorePosition().then(resumeTracking);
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
