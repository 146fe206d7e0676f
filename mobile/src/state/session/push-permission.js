import { create } from "zustand";

import { api } from "@/services/api-client";
import { readNotificationPermission } from "@/services/notifications";
import { PushChannel } from "@/services/push-channel";

import { useSessionStore } from "./session-store";

/** `status` is null until it has been read, then "granted", "denied" or "undetermined". */
export const usePushStore = create(() => ({ status: null }));

export async function readPushPermission() {
  const status = await readNotificationPermission().catch(() => "denied");
  usePushStore.setState({ status });
  return status;
}

/** Asks if the system still allows it. Resolves to the new status. */
export async function requestPushPermission() {
  const pushToken = await PushChannel.register().catch(() => null);
  const { operator } = useSessionStore.getState();
  // Alerts don't depend on the token, so one that can't be sent now waits for the next request.
  if (pushToken && operator && operator.pushToken !== pushToken)
    api.patch("/me", { pushToken }).catch(() => {});
  return readPushPermission();
}

/** Resolves to whether the test notification was shown. */
export async function testPush() {
  await requestPushPermission();
  return PushChannel.test();
}

/** `status` is null until known, then "granted", "denied" or "undetermined". */
export function usePushPermission() {
  const status = usePushStore((state) => state.status);
  return { status, request: requestPushPermission, test: testPush };
}
