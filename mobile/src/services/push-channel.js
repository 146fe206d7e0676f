// What is ringing is read from the system's own list of notifications, which outlives the app's memory and
// loses whatever the operator taps or clears.
import { SECOND } from "@recovery/common/rules/time-spans";
import pLimit from "p-limit";
import { Platform } from "react-native";

import { newId } from "./ids";
import { createListeners } from "./listeners";
import {
  askNotificationPermission,
  readNotificationSettings,
  readShownNotifications,
  removeNotification,
  showNotification,
} from "./notifications";

// Just longer than the sound.
const RING_MILLIS = 25 * SECOND;

const listeners = createListeners();
// So that an alert which has just been removed is not rung again.
const inTurn = pLimit(1);

async function tryToShow(message) {
  const { status, silencedBy } = await readNotificationSettings();
  if (status !== "granted") return false;
  await showNotification({ ...message, id: message.id ?? newId(), soundedAt: silencedBy ? 0 : Date.now() });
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
    return (await readNotificationSettings()).status === "granted" ? `local:${Platform.OS}` : null;
  },

  /** `callback` gets each `{ title, body, shown }`. Returns the function that stops. */
  onMessage: listeners.add,

  /** Resolves to whether a notification was shown. */
  test: () =>
    PushChannel.deliver({
      title: "Test alert",
      body: "A new job rings like this until you touch the app.",
      rings: true,
    }),

  async deliver(message) {
    const shown = await inTurn(tryToShow, message).catch(() => false);
    listeners.tell({ ...message, shown });
    return shown;
  },
};

/**
 * Shows `{ title, body }`, and never rejects. A tap opens `route`, the same `id` replaces an earlier alert, and
 * one that `rings` goes on until it is seen. Alerts stay on the lock screen, so they hold no customer details.
 */
export function raiseAlert(alert) {
  return PushChannel.deliver({ route: "/job", ...alert });
}

/** The alerts that are still showing. Never rejects. */
export function readAlerts() {
  return inTurn(readShownNotifications).catch(() => []);
}

function forEachAlert(isChosen, act) {
  const actOnChosen = async () => Promise.all((await readShownNotifications()).filter(isChosen).map(act));
  // The next poll or touch tries again.
  return inTurn(actOnChosen).catch(() => {});
}

export function withdrawAlerts(isChosen) {
  return forEachAlert(isChosen, ({ id }) => removeNotification(id));
}

export function stopRinging() {
  return withdrawAlerts(({ rings }) => rings);
}

/** Neither system repeats a sound, so each ringing alert is shown again once its sound has ended. */
export function keepRinging() {
  const hasRungOut = ({ rings, soundedAt }) => rings && Math.abs(Date.now() - soundedAt) >= RING_MILLIS;
  return forEachAlert(hasRungOut, async (alert) => {
    if (!(await readNotificationSettings()).silencedBy) await tryToShow(alert);
  });
}
