export async function readNotificationPermission() {
  const permission = window.Notification?.permission ?? "denied";
  return permission === "default" ? "undetermined" : permission;
}

export async function askNotificationPermission() {
  await window.Notification?.requestPermission();
}

export async function showNotification({ title, body }) {
  new Notification(title, { body }).onclick = () => window.focus();
}
