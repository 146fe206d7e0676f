// What the operator can switch off in the phone's settings without taking a permission away.
import { act, screen } from "@testing-library/react-native";
import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import { readPushPermission } from "@/state/session/push-permission";

import { closeNotificationShade, setAppState } from "../../../../jest/app-state";
import { bodyOf, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { locationPermission, runningTasks } from "../../../../jest/fakes/expo-location";
import { notificationPermission } from "../../../../jest/fakes/expo-notifications";
import { openJobAt, untilTracking } from "../../../../jest/job-screens";
import { eventually, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();
const isAndroid = Platform.OS === "android";
const SWITCHED_OFF = "This phone's location is off";

function switchLocation(isSwitchedOn) {
  locationPermission.isSwitchedOn = isSwitchedOn;
  return act(async () => (isAndroid ? closeNotificationShade() : setAppState("active")));
}

test("with location switched off, going online is refused, and the banner leads to the switch", async () => {
  locationPermission.isSwitchedOn = false;
  const operator = await backend.addOperator();
  await bodyOf(operator.patch("/me", { online: false }));
  await signInAs(operator);
  await renderApp("/");
  await tap("Online", "switch");

  await screen.findByText(SWITCHED_OFF);
  expect((await bodyOf(operator.get("/me"))).operator.online).toBe(false);
  await tap("Settings for location");
  if (isAndroid) expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  else expect(openSettings).toHaveBeenCalled();
});

test("a job says that location is switched off, and tracking starts once it is on", async () => {
  locationPermission.isSwitchedOn = false;
  await openJobAt(backend, "enRoute");
  await screen.findByText(SWITCHED_OFF);
  expect(runningTasks.size).toBe(0);

  await switchLocation(true);
  await untilTracking();
  await eventually(() => expect(screen.queryByText(SWITCHED_OFF)).toBeNull());
});

test("switched off during a job, the task is left to recover with another app in front", async () => {
  await openJobAt(backend, "enRoute");
  await untilTracking();
  await switchLocation(false);

  await screen.findByText(SWITCHED_OFF);
  expect(runningTasks.size).toBe(1);
});

test("a job warns when only an approximate location is allowed", async () => {
  locationPermission.isPrecise = false;
  await openJobAt(backend, "enRoute");

  expect(await screen.findByText("Location is approximate")).toBeOnTheScreen();
  await findButton("Open settings");
});

test("alerts count as off when Android blocks their channel alone", async () => {
  notificationPermission.isChannelBlocked = true;
  expect((await readPushPermission()).status).toBe(isAndroid ? "denied" : "granted");
});
