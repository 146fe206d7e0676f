import { createListeners } from "./listeners";

const taps = createListeners();
const shown = new Map();

export async function readNotificationSettings() {
  const permission = window.Notification?.permission ?? "denied";
  return { status: permission === "default" ? "undetermined" : permission, silencedBy: null };
}

export async function askNotificationPermission() {
  await window.Notification?.requestPermission();
}

export async function showNotification(alert) {
  const notification = new Notification(alert.title, { body: alert.body, tag: alert.id, renotify: true });
  shown.set(alert.id, { alert, notification });
  notification.onclose = () => shown.get(alert.id)?.alert === alert && shown.delete(alert.id);
  notification.onclick = () => {
    window.focus();
    removeNotification(alert.id);
    if (alert.route) taps.tell(alert.route);
  };
}

export async function readShownNotifications() {
  return [...shown.values()].map(({ alert }) => alert);
}

export async function removeNotification(id) {
  shown.get(id)?.notification.close();
  shown.delete(id);
}

export const onNotificationTapped = taps.add;
