import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 3001;
const { extra = {}, hostUri } = Constants.expoConfig ?? {};

/** With no address built in, a browser calls its own origin, and a development build the bundler's machine. */
function nearbyApiUrl() {
  if (Platform.OS === "web") return globalThis.location.origin;
  return `http://${hostUri?.split(":")[0] ?? "localhost"}:${DEFAULT_PORT}`;
}

export const buildSettings = {
  apiUrl: extra.apiUrl ?? nearbyApiUrl(),
  supportPhone: extra.supportPhone,
  hasMapKey: Boolean(extra.hasMapKey?.[Platform.OS]),
};
