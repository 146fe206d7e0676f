import { AppState, Platform } from "react-native";

import { definedTasks } from "./expo-task-manager";
import { createStore } from "./zustand";

export const Accuracy = { Balanced: 3, High: 4, BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

/** What is allowed now, and how the operator answers each prompt. */
export const locationPermission = {};
/** The options of each task that the system is running. */
export const runningTasks = new Map();
/** The tasks of `expo-location/next`, which Android calls with no scheduled job. */
export const directTasks = new Map();
/** The time of each fix that Android has handed to its job scheduler. */
export const scheduledJobs = [];
const watchers = new Set();
// Lost when the app is killed.
const processMemory = createStore(() => ({ wasAskedForAlways: false }));

async function statusOf(kind) {
  const { isSwitchedOn, isPrecise, [kind]: status } = locationPermission;
  if (Platform.OS === "android") return { status, android: { accuracy: isPrecise ? "fine" : "coarse" } };
  const ios = { accuracy: isPrecise ? "full" : "reduced" };
  if (!isSwitchedOn) return { status: "denied", ios };
  const isWhileInUse =
    kind === "background" && status !== "granted" && locationPermission.foreground === "granted";
  return {
    status: isWhileInUse && !processMemory.getState().wasAskedForAlways ? "undetermined" : status,
    ios,
  };
}

function answerPrompt(kind) {
  if (kind === "background") processMemory.setState({ wasAskedForAlways: true });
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
  const position = {
    coordinates: { latitude: lat, longitude: lng },
    horizontalAccuracy: accuracy,
    heading,
    speed,
    timestamp: at,
  };
  const watching = AppState.currentState === "background" ? [] : [...watchers];
  const isDue = ({ timeInterval }) => !(Math.abs(at - scheduledJobs.at(-1)) < timeInterval);
  // With nothing faster listening, a reading can only be the task's own.
  const isOnlyForTask = Platform.OS === "ios" || !(directTasks.size || watching.length);
  const tasks = [...runningTasks].filter(([, options]) => isOnlyForTask || isDue(options));

  for (const watcher of watching) await watcher(reading);
  for (const name of [...directTasks.keys()]) await definedTasks.get(name)({ data: position });
  for (const [name] of tasks) {
    if (Platform.OS === "android") scheduledJobs.push(at);
    await definedTasks.get(name)({ data: { locations: [reading] } });
  }
}

/** The phone has no position to give. Android's classic task is never told. */
export async function reportNoPosition() {
  for (const name of [...(Platform.OS === "ios" ? runningTasks : directTasks).keys()])
    await definedTasks.get(name)({ data: null, error: { message: "Location is currently unavailable." } });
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
  directTasks.clear();
  scheduledJobs.length = 0;
  watchers.clear();
  requestForegroundPermissionsAsync.mockReset().mockImplementation(() => answerPrompt("foreground"));
  requestBackgroundPermissionsAsync.mockReset().mockImplementation(() => answerPrompt("background"));
  startLocationUpdatesAsync.mockReset().mockImplementation(startTask);
}
