import { Platform } from "react-native";

import { power } from "../power";

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationPriority = { MAX: "max" };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
const INTERRUPTION_FILTER = { all: 1, priority: 2 };

/** `status` is the permission now, and `answer` what the operator says when asked. The rest are settings. */
export const notificationPermission = {};
/** The content of each notification ever shown, with its `identifier`, `trigger` and the sound that `played`. */
export const shownNotifications = [];
/** The requests that are showing now, by identifier. The system keeps them when the app dies. */
export const tray = new Map();
export const channels = new Map();
const tapListeners = new Set();
let lastResponse = null;

export const setNotificationHandler = jest.fn();

/** Android lets an app rename a channel that exists, and no more. */
export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  channels.set(id, { sound: "default", ...(channels.get(id) ?? channel), name: channel.name });
});

export async function getNotificationChannelAsync(id) {
  const { isChannelBlocked, isSoundOff, bypassesDoNotDisturb } = notificationPermission;
  if (isChannelBlocked) return { importance: AndroidImportance.NONE };
  if (isSoundOff) return { importance: AndroidImportance.LOW, sound: "custom" };
  if (bypassesDoNotDisturb) return { importance: AndroidImportance.HIGH, sound: "custom", bypassDnd: true };
  return channels.get(id) ?? null;
}

export async function getPermissionsAsync() {
  const { status, isSoundOff, isDoNotDisturb } = notificationPermission;
  const details = Platform.select({
    ios: { allowsSound: !isSoundOff },
    android: { interruptionFilter: INTERRUPTION_FILTER[isDoNotDisturb ? "priority" : "all"] },
  });
  return { status, granted: status === "granted", canAskAgain: status !== "denied", [Platform.OS]: details };
}

export async function requestPermissionsAsync() {
  if (notificationPermission.status === "undetermined")
    notificationPermission.status = notificationPermission.answer;
  return getPermissionsAsync();
}

function soundOf({ sound, interruptionLevel }, trigger) {
  const { isSoundOff, isDoNotDisturb, bypassesDoNotDisturb } = notificationPermission;
  const breaksThrough = Platform.OS === "ios" ? interruptionLevel === "timeSensitive" : bypassesDoNotDisturb;
  if (!sound || isSoundOff || (isDoNotDisturb && !breaksThrough)) return null;
  if (Platform.OS === "android") return channels.get(trigger.channelId).sound;
  return sound === true ? "default" : sound;
}

export async function scheduleNotificationAsync({ content, trigger, ...request }) {
  const identifier = request.identifier ?? String(shownNotifications.length);
  if (!power.isOn) return identifier;
  shownNotifications.push({ ...content, identifier, trigger, played: soundOf(content, trigger) });
  tray.set(identifier, { identifier, content: JSON.parse(JSON.stringify(content)) });
  return identifier;
}

export async function getPresentedNotificationsAsync() {
  return [...tray.values()].map((request) => ({ request }));
}

export async function dismissNotificationAsync(identifier) {
  if (power.isOn) tray.delete(identifier);
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** The operator taps the newest notification, whether or not the app is running. */
export function tapNotification() {
  const request = [...tray.values()].at(-1);
  tray.delete(request.identifier);
  const response = { notification: { request } };
  lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

export function resetFake() {
  Object.assign(notificationPermission, {
    status: "granted",
    answer: "granted",
    isChannelBlocked: false,
    isSoundOff: false,
    isDoNotDisturb: false,
    bypassesDoNotDisturb: false,
  });
  shownNotifications.length = 0;
  tray.clear();
  channels.clear();
  lastResponse = null;
}
