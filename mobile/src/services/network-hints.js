import NetInfo from "@react-native-community/netinfo";

import { buildSettings } from "./build-settings";

/** Calls `listener` when the connection may have changed. NetInfo is often wrong, so it decides nothing. */
export function onNetworkHint(listener) {
  // Left alone, NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${buildSettings.apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (reply) => reply.status === 200,
  });
  return NetInfo.addEventListener(() => listener());
}
