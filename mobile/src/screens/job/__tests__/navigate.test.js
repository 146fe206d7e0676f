import { act, screen, userEvent } from "@testing-library/react-native";
import { canOpenURL, openURL } from "expo-linking";
import { startLocationUpdatesAsync } from "expo-location";
import { ActionSheetIOS, Platform } from "react-native";

import { openNavigation } from "@/services/navigation-apps";
import { changeMapSettings, useMapSettingsStore } from "@/state/job/map-settings-store";

import { withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { locationPermission, runningTasks } from "../../../../jest/fakes/expo-location";
import { openJobAt, PICKUP } from "../../../../jest/job-screens";
import { eventually, killApp } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();
const isIos = Platform.OS === "ios";

const GOOGLE = isIos
  ? "comgooglemaps://?daddr=51.52791,-3.24213&directionsmode=driving"
  : "google.navigation:q=51.52791,-3.24213";
const WAZE = "waze://?ll=51.52791,-3.24213&navigate=yes";
const APPLE = "http://maps.apple.com/?daddr=51.52791,-3.24213";
const GOOGLE_ON_THE_WEB =
  "https://www.google.com/maps/dir/?api=1&destination=51.52791%2C-3.24213&travelmode=driving";

const untilOpened = (...links) => eventually(() => expect(openURL.mock.calls.flat()).toEqual(links));
const systemSheet = jest.fn();

beforeEach(() => {
  jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions").mockImplementation(systemSheet);
});

/** iOS shows the system's own sheet, and Android one that the library draws. Resolves to the apps offered. */
async function choose(name) {
  if (isIos) {
    await eventually(() => expect(systemSheet).toHaveBeenCalled());
    const [{ options }, answer] = systemSheet.mock.lastCall;
    systemSheet.mockClear();
    await act(() => answer(options.indexOf(name)));
    return options.slice(0, -1);
  }
  await findButton(name);
  const offered = screen.getAllByRole("button", { name: /^(Google Maps|Waze|Apple Maps)$/ });
  const names = offered.map(({ props }) => props.accessibilityLabel);
  // The drawn sheet takes no choice until it has slid in.
  await eventually(async () => {
    if (screen.queryByRole("button", { name })) await tap(name);
    expect(screen.queryByText("Navigate with")).toBeNull();
  });
  return names;
}

test("Navigate sends the pin's coordinates, whatever the address says", async () => {
  await openJobAt(backend, "accepted", { pickupAddress: "1 Sample Street, Aberdeen" });
  await tap("Navigate");

  expect(await choose("Google Maps")).toEqual(["Google Maps", "Waze", ...(isIos ? ["Apple Maps"] : [])]);
  await untilOpened(GOOGLE);
});

test("the choice is one tap next time, even after a restart, and can be changed", async () => {
  await openJobAt(backend, "accepted");
  await tap("Navigate");
  await choose("Waze");
  await untilOpened(WAZE);

  await killApp();
  await renderApp("/");
  await findButton("Change navigation app: Waze");
  await tap("Navigate");
  await untilOpened(WAZE, WAZE);

  await tap("Change navigation app: Waze");
  await choose("Google Maps");
  expect(await findButton("Change navigation app: Google Maps")).toBeOnTheScreen();
});

test("with neither Google Maps nor Waze installed, it opens what there is without asking", async () => {
  canOpenURL.mockRejectedValue(new Error("This scheme can't be queried"));
  await openJobAt(backend, "accepted");
  await tap("Navigate");

  await untilOpened(isIos ? APPLE : GOOGLE_ON_THE_WEB);
});

test("an app that has since been removed falls back to the web link, and is forgotten", async () => {
  await changeMapSettings({ navigationApp: "waze" });
  openURL.mockRejectedValueOnce(new Error("No app handles this link"));
  await openJobAt(backend, "accepted");
  await tap("Navigate");

  await untilOpened(WAZE, "https://waze.com/ul?ll=51.52791%2C-3.24213&navigate=yes");
  await eventually(() => expect(useMapSettingsStore.getState().navigationApp).toBeNull());
});

test("when nothing will open, it says what to do instead", async () => {
  await changeMapSettings({ navigationApp: "google" });
  openURL.mockRejectedValue(new Error("No app handles this link"));
  await openJobAt(backend, "accepted");
  await tap("Navigate");

  expect(await screen.findByText(/^No map app would open/)).toBeOnTheScreen();
});

test("after Loaded it goes to the destination", async () => {
  await changeMapSettings({ navigationApp: "waze" });
  await openJobAt(backend, "loaded");
  await tap("Navigate");

  await untilOpened("waze://?ll=51.5842,-2.9977&navigate=yes");
});

test("a place beside the Greenwich meridian is written in plain figures", async () => {
  await openNavigation("waze", { lat: PICKUP.lat, lng: 4e-7 });
  await untilOpened("waze://?ll=51.52791,0&navigate=yes");
});

test("On my way, then Navigate at once, starts tracking before the app leaves", async () => {
  await changeMapSettings({ navigationApp: "waze" });
  locationPermission.foreground = "undetermined";
  const starting = {};
  startLocationUpdatesAsync.mockImplementation(async (name, options) => {
    await new Promise((resolve) => (starting.finish = resolve));
    runningTasks.set(name, options);
  });
  const tasksWhenLeaving = [];
  openURL.mockImplementation(async () => tasksWhenLeaving.push(runningTasks.size));
  await openJobAt(backend, "accepted");

  // Unlike `tap`, this doesn't wait for all that the button does.
  await userEvent.press(await findButton("On my way", { disabled: false }));
  await eventually(() => expect(starting.finish).toBeDefined());
  await userEvent.press(await findButton("Navigate"));
  await findButton("Arrived", { disabled: false });
  starting.finish();

  await eventually(() => expect(tasksWhenLeaving).toEqual([1]));
});
