import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { MINUTE } from "@recovery/common/rules/time-spans";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { LASTING_LOSS_MILLIS } from "@/hooks/use-street-map";
import { buildSettings } from "@/services/build-settings";
import { useSignalStore } from "@/services/signal";
import { changeMapSettings } from "@/state/job/map-settings-store";
import "@/state/location/tracking-task";

import { bodyOf, CARDIFF, pickupAt, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { wakeLocks } from "../../../../jest/fakes/expo-keep-awake";
import { reportPosition } from "../../../../jest/fakes/expo-location";
import { animateToRegion } from "../../../../jest/fakes/react-native-maps";
import { DESTINATION, openJobAt, PICKUP, untilTracking } from "../../../../jest/job-screens";
import { intercept } from "../../../../jest/network";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

const fromPickup = (east, north) => pointAtOffset(PICKUP, { east, north });
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const marker = (title) => screen.findByTestId(`marker: ${title}`);
const googleMap = () => screen.getByTestId("google-map");
const shownRegion = () => animateToRegion.mock.lastCall[0];
const holds = (region, { lat, lng }) =>
  Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
  Math.abs(lng - region.longitude) < region.longitudeDelta / 2;

describe("with a Google key", () => {
  beforeEach(() => {
    buildSettings.hasMapKey = true;
  });

  test("Accept before any fix centres the exact pickup, from its reply alone", async () => {
    const job = await backend.addJob();
    await signInAs(await backend.addOperator());
    await renderApp("/");
    await findButton(/^Accept/);
    const neverAnswer = () => new Promise(() => {});
    intercept(new RegExp(`GET /(me|jobs/${job.id})`), neverAnswer);
    await tap(/^Accept/);

    expect((await marker("Pickup")).props.coordinate).toEqual(coordinateOf(PICKUP));
    const { provider, initialRegion } = googleMap().props;
    expect(provider).toBe("google");
    expect(holds(initialRegion, PICKUP)).toBe(true);
    expect(initialRegion.latitudeDelta).toBeLessThan(0.01);
    expect(screen.getByText("No GPS fix yet")).toBeOnTheScreen();
    expect(screen.queryByTestId("marker: Your truck")).toBeNull();
  });

  test("frames the truck and the pickup, with heading and accuracy, and closes in as they near", async () => {
    await openJobAt(backend, "enRoute");
    await untilTracking();
    await reportPosition({ ...CARDIFF, heading: 315, accuracy: 12 });

    expect((await marker("Your truck")).props).toMatchObject({
      coordinate: coordinateOf(CARDIFF),
      rotation: 315,
    });
    expect(screen.getByTestId("circle").props.radius).toBe(12);
    await eventually(() =>
      expect([CARDIFF, PICKUP].every((place) => holds(shownRegion(), place))).toBe(true),
    );
    const far = shownRegion();

    await reportPosition(fromPickup(0, -200));
    await eventually(() => expect(shownRegion().latitudeDelta).toBeLessThan(far.latitudeDelta / 10));
    expect(holds(shownRegion(), fromPickup(0, -200))).toBe(true);
  });

  test("leaves the camera alone once the operator moves it, until Recentre", async () => {
    await openJobAt(backend, "enRoute");
    await untilTracking();
    await fireEvent(googleMap(), "regionChangeStart", {}, { isGesture: false });
    expect(screen.queryByRole("button", { name: "Recentre" })).toBeNull();

    await fireEvent(googleMap(), "regionChangeStart", {}, { isGesture: true });
    animateToRegion.mockClear();
    await reportPosition(CARDIFF);
    await marker("Your truck");
    expect(animateToRegion).not.toHaveBeenCalled();

    await tap("Recentre");
    expect(holds(shownRegion(), CARDIFF)).toBe(true);
  });

  test("the full screen has satellite, traffic and the night style, and keeps the job's buttons", async () => {
    await openJobAt(backend, "enRoute");
    expect(googleMap().props).toMatchObject({ mapType: "standard", showsTraffic: true });
    expect(googleMap().props.customMapStyle).not.toEqual([]);

    await tap("Full screen map");
    for (const layer of ["Satellite", "Traffic", "Night style"]) await tap(layer, "switch");

    expect(googleMap().props).toMatchObject({ mapType: "hybrid", showsTraffic: false, customMapStyle: [] });
    expect(googleMap().props.userInterfaceStyle).toBe("light");
    expect(googleMap().props.loadingEnabled).toBeUndefined();
    for (const name of ["Call customer", "Text customer", "Navigate", "Arrived"]) await findButton(name);
  });

  test("a moved pin shows old and new, doubts the detail, and is one tap from a new route", async () => {
    await changeMapSettings({ navigationApp: "waze" });
    const { job } = await openJobAt(backend, "enRoute");
    const moved = { lat: 51.5293, lng: -3.23989 };
    await bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, pickupAt(moved)));

    expect(await screen.findByText("Pickup moved 240 yd north-east")).toBeOnTheScreen();
    expect((await marker("Old pin")).props.coordinate).toEqual(coordinateOf(PICKUP));
    expect((await marker("Pickup")).props.coordinate).toEqual(coordinateOf(moved));
    expect([PICKUP, moved].every((place) => holds(shownRegion(), place))).toBe(true);
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    expect(await screen.findByText("Dispatch moved the pickup 240 yd north-east")).toBeOnTheScreen();

    await tap("New route");
    await eventually(() => expect(screen.queryByText(/^Pickup moved/)).toBeNull());
    expect(openURL.mock.calls).toEqual([["waze://?ll=51.5293,-3.23989&navigate=yes"]]);
  });

  test("after Loaded, the map and the badge lead to the destination", async () => {
    await openJobAt(backend, "loaded");
    await untilTracking();
    await reportPosition(PICKUP);

    expect((await marker("Destination")).props.coordinate).toEqual(coordinateOf(DESTINATION));
    expect(screen.queryByTestId("marker: Pickup")).toBeNull();
    expect(await screen.findByText("11 miles east")).toBeOnTheScreen();
    expect(screen.getByText("Straight line to destination")).toBeOnTheScreen();
  });

  test("only the screen in front has Google's map", async () => {
    await openJobAt(backend, "enRoute");
    await tap("Full screen map");
    await screen.findByRole("switch", { name: "Satellite" });
    expect(screen.getAllByTestId("google-map", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("Google's map outlasts a short loss of signal, but not a long one", async () => {
    await openJobAt(backend, "enRoute");
    await untilTracking();
    const timers = jest.spyOn(globalThis, "setTimeout");
    await act(() => setSignal(false));
    const giveUp = await eventually(
      () => timers.mock.calls.find(([, delay]) => delay === LASTING_LOSS_MILLIS)[0],
    );
    timers.mockRestore();
    expect(useSignalStore.getState().hasSignal).toBe(false);
    expect(googleMap()).toBeOnTheScreen();

    await act(giveUp);
    expect(screen.queryByTestId("google-map")).toBeNull();
  });

  test("after a cold start with no signal, the drawn locator still leads to the exact pin", async () => {
    await openJobAt(backend, "enRoute");
    await killApp();
    setSignal(false);
    await renderApp("/");
    await untilTracking();
    await reportPosition(fromPickup(-155, -155));

    expect(await screen.findByRole("img", { name: /^Map of the exact pickup/ })).toBeOnTheScreen();
    expect(screen.queryByTestId("google-map")).toBeNull();
    expect(await screen.findByText("240 yd north-east")).toBeOnTheScreen();
    expect(screen.getByText("51.52791, -3.24213")).toBeOnTheScreen();
  });
});

describe("with no Google key", () => {
  test("Google's map never mounts, and the place, Navigate, Call and Text all work", async () => {
    await changeMapSettings({ navigationApp: "waze" });
    await openJobAt(backend, "accepted");

    expect(screen.queryByTestId("google-map")).toBeNull();
    expect(screen.getByRole("img", { name: /^Map of the exact pickup/ })).toBeOnTheScreen();
    expect(screen.getByText("Westbound hard shoulder, marker post 245.3")).toBeOnTheScreen();
    for (const name of ["Call customer", "Text customer", "Navigate"]) await tap(name);
    const schemes = () => openURL.mock.calls.map(([link]) => link.split(":")[0]);
    await eventually(() => expect(schemes()).toEqual(["tel", "sms", "waze"]));
  });

  test("the badge says when the fix is old or poor", async () => {
    await openJobAt(backend, "accepted");
    await untilTracking();

    await reportPosition({ ...CARDIFF, at: Date.now() - 3.2 * MINUTE });
    expect(await screen.findByText(/^Your position is [34] min old$/)).toBeOnTheScreen();
    await reportPosition({ ...CARDIFF, accuracy: 320 });
    expect(await screen.findByText("Weak GPS: within 350 yd")).toBeOnTheScreen();
    expect(screen.getByText("4.2 miles north-west")).toBeOnTheScreen();
  });

  test("the address, coordinates and grid reference each copy in one tap", async () => {
    await openJobAt(backend, "accepted", { pickupTown: "Cardiff" });
    for (const name of [/^Copy address/, /^Copy coordinates/, /^Copy grid reference/]) await tap(name);

    expect(setStringAsync.mock.calls.flat()).toEqual([
      "M4 near junction 32, Cardiff",
      "51.52791, -3.24213",
      expect.stringMatching(/^ST 13\d\d 81\d\d$/),
    ]);
  });

  test("the screen stays awake until the job ends", async () => {
    const { job } = await openJobAt(backend, "enRoute");
    await eventually(() => expect(wakeLocks.size).toBeGreaterThan(0));

    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/release`, { reason: "A nearer truck" }));
    expect(await screen.findByText("Taken back by dispatch")).toBeOnTheScreen();
    await eventually(() => expect(wakeLocks.size).toBe(0));
  });
});
