import { Platform } from "react-native";

import { createListeners } from "./listeners";
import { askNotificationPermission, readNotificationPermission, showNotification } from "./notifications";

const listeners = createListeners();

async function tryToShow(message) {
  if ((await readNotificationPermission()) !== "granted") return false;
  await showNotification(message);
  return true;
}

/**
 * The app's side of push. There is no vendor, so the app hands this channel its own messages and they become
 * local notifications. A vendor's channel would have the same `register`, `onMessage` and `test`.
 */
export const PushChannel = {
  /** Asks for permission. Resolves to the `pushToken`, or null when refused. */
  async register() {
    await askNotificationPermission();
    return (await readNotificationPermission()) === "granted" ? `local:${Platform.OS}` : null;
  },

  /** `callback` gets each `{ title, body, shown }`. Returns the function that stops. */
  onMessage: listeners.add,

  /** Resolves to whether a notification was shown. */
  test: () => PushChannel.deliver({ title: "Test alert", body: "Job alerts will look and sound like this." }),

  async deliver(message) {
    const shown = await tryToShow(message).catch(() => false);
    listeners.tell({ ...message, shown });
    return shown;
  },
};

/** Never rejects. Alerts stay on the lock screen after a job, so they must hold no customer details. */
export function raiseAlert({ title, body }) {
  return PushChannel.deliver({ title, body });
}
