import { requestPushPermission, testPush, usePushStore } from "./push-permission";

/** `status` is null until known, then "granted", "denied" or "undetermined". */
export function usePushPermission() {
  const status = usePushStore((state) => state.status);
  return { status, request: requestPushPermission, test: testPush };
}
