import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "jobs";
const VIBRATION = [0, 400, 200, 400];

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Job alerts",
    description: "New jobs, and changes to the job you are on",
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: VIBRATION,
  });
}

/** Android can block job alerts alone, and still report that the app may notify. */
async function isChannelBlocked() {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** "granted", "denied" (only the phone's settings can change it) or "undetermined" (it can be asked for). */
export async function readNotificationPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelBlocked()) ? "denied" : "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function askNotificationPermission() {
  // Android shows its prompt only once the app has a channel.
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function showNotification({ title, body }) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: "timeSensitive",
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}
