import * as Location from "expo-location";
import { LocationProfile, LocationUpdatesHandle } from "expo-location/next";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { colours } from "@recovery/common/design/tokens";
import { SECOND } from "@recovery/common/rules/time-spans";

import { readStored, removeStored, writeStored } from "./storage";

// Android's classic location tasks share one service, so the app has one and switches its options.
export const LOCATION_TASK = "truck-position";
// Android only. It has no service, and hands a fix a second straight to a running app.
const DRIVING_TASK = "truck-driving";
const ASKED_ALWAYS_KEY = "asked-location-always";

const EVERY_PACE = {
  // Android only. Each of these fixes is a scheduled job, which the system rations.
  timeInterval: 15 * SECOND,
  // The time and distance filters combine as AND, so any distance would silence a parked phone.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  activityType: Location.ActivityType.AutomotiveNavigation,
};

const PACES = {
  waiting: {
    accuracy: Location.Accuracy.Balanced,
    foregroundService: {
      notificationTitle: "Online",
      notificationBody: "Watching for jobs near you.",
      notificationColor: colours.blue,
    },
  },
  job: {
    accuracy: Location.Accuracy.BestForNavigation,
    foregroundService: {
      notificationTitle: "On a job",
      notificationBody: "Your position is shared from On my way until the job ends.",
      notificationColor: colours.blue,
    },
  },
};

let stopDrivingWatch = null;

/** Must run while the bundle loads, since the system may start the app for these tasks alone. */
export function onLocation(takeReading, takeError) {
  TaskManager.defineTask(LOCATION_TASK, async ({ data, error }) => {
    if (error) return takeError();
    // A batch can hold several readings, and only the newest matters.
    const newest = data.locations.reduce((a, b) => (a?.timestamp > b.timestamp ? a : b), null);
    if (newest) await takeReading(newest);
  });
  // Not `defineLocationTask`, which ends the task without waiting for its listener.
  TaskManager.defineTask(DRIVING_TASK, async ({ data, error }) => {
    if (error) return takeError();
    const { coordinates, horizontalAccuracy: accuracy, heading, speed, timestamp } = data;
    await takeReading({ coords: { ...coordinates, accuracy, heading, speed }, timestamp });
  });
}

/** iOS prompts for "all the time" once, but its refusal reads as "undetermined" after each cold start. */
async function recallRefusal(background, foreground) {
  if (Platform.OS !== "ios" || background !== "undetermined") return background;
  // "Ask next time" and "Allow once" bring both prompts back.
  if (foreground === "undetermined") await removeStored(ASKED_ALWAYS_KEY);
  return (await readStored(ASKED_ALWAYS_KEY)) ? "denied" : background;
}

/** Reports only while the app is in front. Resolves to a function that stops it. */
async function watchInFront(listener) {
  const options = { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false };
  const subscription = await Location.watchPositionAsync(options, listener);
  return () => subscription.remove();
}

async function startDrivingFixes(listener) {
  if (Platform.OS !== "android") return;
  // The task needs "all the time". Without that, positions are shared only from the front in any case.
  if ((await Location.getBackgroundPermissionsAsync()).status === "granted")
    await new LocationUpdatesHandle(DRIVING_TASK).withProfile(LocationProfile.AUTOMOTIVE_NAVIGATION).start();
  else stopDrivingWatch = await watchInFront(listener);
}

async function stopDrivingFixes() {
  if (Platform.OS !== "android") return;
  stopDrivingWatch?.();
  stopDrivingWatch = null;
  await new LocationUpdatesHandle(DRIVING_TASK).stop();
}

export const deviceLocation = {
  async readPermissions() {
    const [foreground, background, isSwitchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      // With the phone's own switch off, Android still says "granted" and iOS says "denied".
      foreground: isSwitchedOn ? foreground.status : "switchedOff",
      background: await recallRefusal(background.status, foreground.status),
      isApproximate: foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse",
    };
  },

  requestForeground: () => Location.requestForegroundPermissionsAsync(),

  async requestBackground() {
    await Location.requestBackgroundPermissionsAsync();
    await writeStored(ASKED_ALWAYS_KEY, true);
  },

  /**
   * Starts following the truck, or changes the pace. From the background Android changes how often fixes
   * come, and then rejects, since its service can't be started or reworded from there.
   */
  async follow(pace, listener) {
    try {
      await stopDrivingFixes();
      if (pace === "job") await startDrivingFixes(listener);
    } finally {
      await Location.startLocationUpdatesAsync(LOCATION_TASK, { ...EVERY_PACE, ...PACES[pace] });
    }
  },

  async stop() {
    await stopDrivingFixes();
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },

  watchInFront,
};
