import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const RING_SOUND = "new_job.wav";
// Android's NotificationManager.INTERRUPTION_FILTER_PRIORITY. Higher values let even less through.
const PRIORITY_ONLY = 2;

const EVERY_CHANNEL = {
  importance: Notifications.AndroidImportance.HIGH,
  lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  enableVibrate: true,
};
// Android fixes a channel's sound when the channel is created, so another sound needs another id.
const ALERT_CHANNEL = "jobs";
const RING_CHANNEL = "new-jobs";
const CHANNELS = {
  [ALERT_CHANNEL]: {
    name: "Job alerts",
    description: "Changes to the job you are on",
    vibrationPattern: [0, 400, 200, 400],
  },
  [RING_CHANNEL]: {
    name: "New jobs",
    description: "Rings at the alarm volume, also on silent",
    sound: RING_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 1000, 500, 1000, 500, 1000, 500, 1000],
  },
};

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(id) {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(id, { ...EVERY_CHANNEL, ...CHANNELS[id] });
}

/** iOS tells an app of neither its Focus nor its silent switch. */
function whySilent({ android, ios }, channel) {
  const isChannelQuiet =
    channel && (!channel.sound || channel.importance < Notifications.AndroidImportance.DEFAULT);
  if (isChannelQuiet || ios?.allowsSound === false) return "soundOff";
  const filter = android?.interruptionFilter;
  return filter > PRIORITY_ONLY || (filter === PRIORITY_ONLY && !channel?.bypassDnd) ? "doNotDisturb" : null;
}

/**
 * `status` is "granted", "denied" (only the phone's settings can change it) or "undetermined" (it can be asked
 * for). `silencedBy` is "doNotDisturb" or "soundOff" when a new job would show but not ring.
 */
export async function readNotificationSettings() {
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted)
    return { status: permission.canAskAgain ? "undetermined" : "denied", silencedBy: null };
  const channel =
    Platform.OS === "android" ? await Notifications.getNotificationChannelAsync(RING_CHANNEL) : null;
  // Android can block one channel, and still report that the app may notify.
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return { status: "denied", silencedBy: null };
  return { status: "granted", silencedBy: whySilent(permission, channel) };
}

export async function askNotificationPermission() {
  // Android shows its prompt only once the app has a channel.
  await Promise.all(Object.keys(CHANNELS).map(ensureChannel));
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Takes the place of any notification with the same `id`, and sounds again. */
export async function showNotification({ id, title, body, ...data }) {
  const channelId = data.rings ? RING_CHANNEL : ALERT_CHANNEL;
  await ensureChannel(channelId);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: data.rings ? RING_SOUND : true,
      interruptionLevel: "timeSensitive",
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: Platform.OS === "android" ? { channelId } : null,
  });
}

/** Those that the operator has not tapped or cleared, as they were given to `showNotification`. */
export async function readShownNotifications() {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.map(({ request: { identifier, content } }) => ({
    ...content.data,
    id: identifier,
    title: content.title,
    body: content.body,
  }));
}

export function removeNotification(id) {
  return Notifications.dismissNotificationAsync(id);
}

/** Gives `open` the route of each tapped notification, first any that started the app. Returns what stops. */
export function onNotificationTapped(open) {
  function take(response) {
    if (!response) return;
    // Otherwise the same tap is found again whenever the screens are next mounted.
    Notifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (route) open(route);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
