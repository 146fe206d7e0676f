// What the system does to the app, short of killing it.
import { setTimeout as pause } from "node:timers/promises";

import { cleanup } from "@testing-library/react-native";
import { Platform } from "react-native";

import { setAppState } from "./app-state";
import { appWindow, resetFake as forgetWakeLocks } from "./fakes/expo-keep-awake";
import { runningTasks } from "./fakes/expo-location";
import { intercept, isAwaitingReply } from "./network";
import { killApp } from "./phone";
import { SKIP_MILLIS, skipAhead } from "./timers";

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

export async function untilAnswered() {
  do await pause(1);
  while (isAwaitingReply());
}

/** Fires the polls that fall due in that time, and waits for their replies. */
export async function runTimersFor(millis) {
  for (let skipped = 0; skipped < millis; skipped += SKIP_MILLIS) {
    if (isAwaitingReply()) await untilAnswered();
    skipAhead();
  }
  await untilAnswered();
}

/** Lets this test file move the phone's clock and the server's. Each test starts at the true time. */
export function withClocks(backend) {
  const trueNow = Date.now;
  const ahead = { phone: 0, server: 0 };

  function moveServer(millis) {
    ahead.server += millis;
    backend.advanceClock(millis);
  }

  function moveBoth(millis) {
    ahead.phone += millis;
    moveServer(millis);
  }

  beforeEach(() => {
    Date.now = () => trueNow() + ahead.phone;
    // Node dates a reply by the true time, whatever the service's clock says.
    intercept(/./, async (send) => {
      const reply = await send();
      reply.headers.date = new Date(trueNow() + ahead.server).toUTCString();
      return reply;
    });
  });

  afterEach(() => {
    Date.now = trueNow;
    ahead.phone = 0;
    moveServer(-ahead.server);
  });

  return { moveBoth, moveServer };
}
