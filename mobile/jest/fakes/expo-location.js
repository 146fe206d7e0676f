import { AppState, Platform } from "react-native";

import { definedTasks } from "./expo-task-manager";

export const Accuracy = { Balanced: 3, High: 4, BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

/** What is allowed now, and how the operator answers each prompt. */
export const locationPermission = {};
/** The options of each task that the system is running. */
export const runningTasks = new Map();
const watchers = new Set();

async function statusOf(kind) {
  const { isSwitchedOn, isPrecise, [kind]: status } = locationPermission;
  if (Platform.OS === "android") return { status, android: { accuracy: isPrecise ? "fine" : "coarse" } };
  return { status: isSwitchedOn ? status : "denied", ios: { accuracy: isPrecise ? "full" : "reduced" } };
}

function answerPrompt(kind) {
  if (locationPermission[kind] === "undetermined") locationPermission[kind] = locationPermission.answer;
  return statusOf(kind);
}

async function startTask(name, options) {
  if (locationPermission.foreground !== "granted") throw new Error("Not authorized to use location services");
  if (Platform.OS === "android" && AppState.currentState === "background") {
    throw new Error("Couldn't start the foreground service while the app is in the background");
  }
  if (locationPermission.isSwitchedOn) runningTasks.set(name, options);
  // Android accepts the task, but asks the system for no positions.
  else if (Platform.OS === "ios") throw new Error("Location services are disabled");
}

export const getForegroundPermissionsAsync = () => statusOf("foreground");
export const getBackgroundPermissionsAsync = () => statusOf("background");
export const hasServicesEnabledAsync = async () => locationPermission.isSwitchedOn;
export const requestForegroundPermissionsAsync = jest.fn();
export const requestBackgroundPermissionsAsync = jest.fn();
export const startLocationUpdatesAsync = jest.fn();
export const hasStartedLocationUpdatesAsync = async (name) => runningTasks.has(name);

export async function stopLocationUpdatesAsync(name) {
  if (!runningTasks.delete(name)) throw new Error(`Task "${name}" not found`);
}

export async function watchPositionAsync(options, watcher) {
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

/** Hands a GPS reading to whatever is listening, and resolves once the task has dealt with it. */
export async function reportPosition({ lat, lng, heading = -1, accuracy = 5, speed = -1, at = Date.now() }) {
  const reading = { coords: { latitude: lat, longitude: lng, heading, accuracy, speed }, timestamp: at };
  for (const watcher of watchers) watcher(reading);
  for (const name of [...runningTasks.keys()])
    await definedTasks.get(name)({ data: { locations: [reading] } });
}

export function resetFake() {
  Object.assign(locationPermission, {
    foreground: "granted",
    background: "granted",
    answer: "granted",
    isSwitchedOn: true,
    isPrecise: true,
  });
  runningTasks.clear();
  watchers.clear();
  requestForegroundPermissionsAsync.mockReset().mockImplementation(() => answerPrompt("foreground"));
  requestBackgroundPermissionsAsync.mockReset().mockImplementation(() => answerPrompt("background"));
  startLocationUpdatesAsync.mockReset().mockImplementation(startTask);
}
