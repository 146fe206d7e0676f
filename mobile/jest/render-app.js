import path from "node:path";

import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

/** Draws the whole app from its real routes. Unlike `renderRouter`, it leaves the timers real. */
export function renderApp(initialUrl = "/") {
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  return render(
    <ExpoRoot context={getMockContext(path.resolve(__dirname, "../app"))} location={initialUrl} />,
  );
}
