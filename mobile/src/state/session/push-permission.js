import { create } from "zustand";

import { api } from "@/services/api-client";
import { readNotificationSettings } from "@/services/notifications";
import { PushChannel } from "@/services/push-channel";

import { useSessionStore } from "./session-store";

/** As `readNotificationSettings` gives them. `status` is null until it has been read. */
const usePushStore = create(() => ({ status: null, silencedBy: null }));

export async function readPushPermission() {
  const settings = await readNotificationSettings().catch(() => ({ status: "denied", silencedBy: null }));
  usePushStore.setState(settings);
  return settings;
}

/** Whether a new job would ring at this moment. */
export async function canRing() {
  const { status, silencedBy } = await readPushPermission();
  return status === "granted" && !silencedBy;
}

/** Asks if the system still allows it. Resolves to the new status. */
export async function requestPushPermission() {
  const pushToken = await PushChannel.register().catch(() => null);
  const { operator } = useSessionStore.getState();
  // Alerts don't depend on the token, so one that can't be sent now waits for the next request.
  if (pushToken && operator && operator.pushToken !== pushToken)
    api.patch("/me", { pushToken }).catch(() => {});
  return (await readPushPermission()).status;
}

/** Resolves to whether the test notification was shown. */
async function testPush() {
  await requestPushPermission();
  return PushChannel.test();
}

export function usePushPermission() {
  const status = usePushStore((state) => state.status);
  const silencedBy = usePushStore((state) => state.silencedBy);
  return { status, silencedBy, request: requestPushPermission, test: testPush };
}
