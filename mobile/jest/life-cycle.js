// What the system does to the app, short of killing it.
import { cleanup } from "@testing-library/react-native";
import { Platform } from "react-native";

import { setAppState } from "./app-state";
import { appWindow, resetFake as forgetWakeLocks } from "./fakes/expo-keep-awake";
import { runningTasks } from "./fakes/expo-location";
import { killApp } from "./phone";

/** Android loses the window and the screens, while JavaScript and the task run on. iOS ends everything. */
export async function swipeAway() {
  setAppState("background");
  Object.assign(appWindow, { exists: false, staysOn: false });
  if (Platform.OS === "android") return cleanup();
  await killApp();
  runningTasks.clear();
  forgetWakeLocks();
}

export function bringToFront() {
  appWindow.exists = true;
  setAppState("active");
}

/** Gives this test file a function that moves the phone's clock on. Each test starts at the true time. */
export function withPhoneClock() {
  const trueNow = Date.now;
  let ahead;
  beforeEach(() => {
    ahead = 0;
    Date.now = () => trueNow() + ahead;
  });
  afterAll(() => void (Date.now = trueNow));
  return (millis) => void (ahead += millis);
}
