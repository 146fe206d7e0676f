import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { colours } from "@recovery/common/design/tokens";
import { SECOND } from "@recovery/common/rules/time-spans";

// Android's location tasks share one service, so the app has one task and switches its options.
export const LOCATION_TASK = "truck-position";

const EVERY_PACE = {
  // The time and distance filters combine as AND, so any distance would silence a parked phone.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  activityType: Location.ActivityType.AutomotiveNavigation,
};

const PACES = {
  waiting: {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 10 * SECOND,
    foregroundService: {
      notificationTitle: "Online",
      notificationBody: "Watching for jobs near you.",
      notificationColor: colours.blue,
    },
  },
  job: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: SECOND,
    foregroundService: {
      notificationTitle: "On a job",
      notificationBody: "Your position is shared from On my way until the job ends.",
      notificationColor: colours.blue,
    },
  },
};

/** Must run while the bundle loads, since the system may start the app for this task alone. */
export function onLocation(listener) {
  TaskManager.defineTask(LOCATION_TASK, async ({ data }) => {
    // A batch can hold several readings, and only the newest matters. An error comes with none.
    const newest = data?.locations?.reduce((a, b) => (a?.timestamp > b.timestamp ? a : b), null);
    if (newest) await listener(newest);
  });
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
      background: background.status,
      isApproximate: foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse",
    };
  },

  requestForeground: () => Location.requestForegroundPermissionsAsync(),

  requestBackground: () => Location.requestBackgroundPermissionsAsync(),

  /** Starts the task, or restarts it at this pace. Android refuses unless the app is in front. */
  follow: (pace) => Location.startLocationUpdatesAsync(LOCATION_TASK, { ...EVERY_PACE, ...PACES[pace] }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },

  /** For a screen that shows the position while the task is off. Resolves to a function that stops it. */
  async watchInFront(listener) {
    const options = {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    };
    const subscription = await Location.watchPositionAsync(options, listener);
    return () => subscription.remove();
  },
};
