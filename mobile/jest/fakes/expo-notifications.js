import { power } from "../power";

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const AndroidNotificationPriority = { MAX: "max" };
export const AndroidNotificationVisibility = { PUBLIC: 1 };

/** `status` is the permission now, and `answer` what the operator says when asked. */
export const notificationPermission = { status: "granted", answer: "granted" };
/** The content of each notification shown, with its `trigger`. */
export const shownNotifications = [];

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => {});

export async function getNotificationChannelAsync() {
  return { importance: AndroidImportance[notificationPermission.isChannelBlocked ? "NONE" : "HIGH"] };
}

export async function getPermissionsAsync() {
  const { status } = notificationPermission;
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

export async function requestPermissionsAsync() {
  if (notificationPermission.status === "undetermined")
    notificationPermission.status = notificationPermission.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ content, trigger }) {
  if (power.isOn) shownNotifications.push({ ...content, trigger });
  return String(shownNotifications.length);
}

export function resetFake() {
  Object.assign(notificationPermission, { status: "granted", answer: "granted", isChannelBlocked: false });
  shownNotifications.length = 0;
}
