// An online operator's phone through a night: what befalls it, and what the system still does for the app.
import { SECOND } from "@recovery/common/rules/time-spans";
import { AppState, Platform } from "react-native";

import { setAppState } from "../app-state";
import { CARDIFF } from "../backend";
import { reportPosition, runningTasks } from "../fakes/expo-location";
import { notificationPermission } from "../fakes/expo-notifications";
import { untilTracking } from "../job-screens";
import { bringToFront, runTimersFor, swipeAway, untilAnswered } from "../life-cycle";
import { network } from "../network";
import { killApp, setSignal } from "../phone";
import { renderApp } from "../render-app";

export const TICK_MILLIS = 5 * SECOND;
const isAndroid = Platform.OS === "android";

/** The odds of each in one tick. */
export const EVENT_ODDS = { open: 0.04, lock: 0.12, swipe: 0.02, kill: 0.02, signal: 0.03, silence: 0.02 };

export function createNightPhone() {
  let [isRunning, hasScreens, lastFixAt] = [false, false, 0];

  /** Android starts a dead app for each fix, and ends it again. A parked iPhone may be given no fix at all. */
  async function deliverFix() {
    const [task] = runningTasks.values();
    if (!isAndroid || Date.now() - lastFixAt < task.timeInterval) return;
    lastFixAt = Date.now();
    await reportPosition(CARDIFF);
    if (!isRunning) await killApp();
  }

  return {
    async open() {
      bringToFront();
      if (!hasScreens) await renderApp();
      [isRunning, hasScreens] = [true, true];
      await untilTracking();
    },
    lock: () => setAppState("background"),
    async swipe() {
      await swipeAway();
      [isRunning, hasScreens] = [isRunning && isAndroid, false];
    },
    async kill() {
      setAppState("background");
      await killApp();
      [isRunning, hasScreens] = [false, false];
    },
    signal: () => setSignal(!network.hasSignal),
    silence() {
      const setting = isAndroid ? "isDoNotDisturb" : "isSoundOff";
      notificationPermission[setting] = !notificationPermission[setting];
    },
    async tick() {
      // Android stops timers in the background.
      if (isRunning && (!isAndroid || AppState.currentState === "active")) await runTimersFor(TICK_MILLIS);
      await deliverFix();
      await untilAnswered();
    },
  };
}
