import { execFileSync } from "node:child_process";

import { metresBetween } from "@recovery/common/rules/distance";
import { screen, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { buildSettings } from "@/services/build-settings";
import { changeMapSettings } from "@/state/job/map-settings-store";
import "@/state/location/tracking-task";
import { signOut } from "@/state/session/session-store";

import { onM44, TOWN_SPOTS } from "../../../../../backend/demo/town/town-plan.mjs";
import { bodyOf, pickupAt, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { reportPosition } from "../../../../jest/fakes/expo-location";
import { openJobAt, untilTracking } from "../../../../jest/job-screens";
import { answerWith, intercept } from "../../../../jest/network";
import { eventually, killApp, setSignal } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, everythingOnDisk, startShift } from "../../../../jest/shift";

const backend = withBackend();
// The importer can't load inside jest's sandbox.
const IMPORTER = require.resolve("../../../../../backend/demo/town/import-town.mjs");
const IMPORT_TOWN = "import(process.argv[1]).then((town) => town.importDemoTown(process.argv[2]))";
beforeAll(() => void execFileSync(process.execPath, ["-e", IMPORT_TOWN, IMPORTER, backend.dataDir]));

const ON_MOTORWAY = {
  ...pickupAt(TOWN_SPOTS.westboundAfterJ27),
  pickupDetail: "Westbound hard shoulder",
  destLat: TOWN_SPOTS.millStreet.lat,
  destLng: TOWN_SPOTS.millStreet.lng,
};
const ROADS = /GET \/jobs\/.*\/roads/;
const STREET_NEAR_DESTINATION = "Weavers Lane";
const HIDDEN_TOO = { includeHiddenElements: true };

const drive = (side, east, accuracy = 8) =>
  reportPosition({ ...onM44(side, east), heading: side === "westbound" ? 270 : 90, accuracy });
const highlightedArrived = () => screen.queryByRole("button", { name: "Arrived, you are at the pickup" });
const everyPartOf = (element) => [element, ...(element.children ?? []).flatMap(everyPartOf)];
const drawnRoads = () => everyPartOf(screen.getByTestId("roads", HIDDEN_TOO));
const wordsOnRoads = () => drawnRoads().map(({ props }) => props?.content);

test("after a restart with no signal, it shows the roads and the way in, and warns on the wrong side", async () => {
  await openJobAt(backend, "enRoute", ON_MOTORWAY);
  await eventually(() => expect(everythingOnDisk()).toContain(STREET_NEAR_DESTINATION));
  await killApp();
  setSignal(false);
  await renderApp("/");
  await untilTracking();

  expect(await screen.findByText("M44 westbound, after J27.")).toBeOnTheScreen();
  expect(screen.getByText("Join at J27 or before.")).toBeOnTheScreen();
  await drive("eastbound", 1420);
  expect(await screen.findByText("You are on the opposite side")).toBeOnTheScreen();
  expect(highlightedArrived()).toBeNull();
  await eventually(() => expect(wordsOnRoads()).toContain("M44"));

  await drive("westbound", 1580);
  await findButton("Arrived, you are at the pickup");
  expect(screen.queryByText(/opposite side/)).toBeNull();

  await drive("westbound", 1380);
  expect(await screen.findByText("You have passed the vehicle")).toBeOnTheScreen();
  expect(highlightedArrived()).toBeNull();
  await drive("westbound", 1370, 60);
  await eventually(() => expect(screen.queryByText(/You have passed/)).toBeNull());
});

test("a new fix moves the truck and redraws no road", async () => {
  await openJobAt(backend, "enRoute", ON_MOTORWAY);
  await untilTracking();
  await drive("westbound", 3900);
  await eventually(() => expect(wordsOnRoads()).toContain("J27"));
  const before = drawnRoads().map(({ props }) => props);

  await drive("westbound", 3400);
  await screen.findByText(/^1.2 miles west/);
  await new Promise((resolve) => setTimeout(resolve, 150));
  expect(drawnRoads().filter(({ props }, index) => props !== before[index]).length).toBe(0);
});

test("an unconfirmed side says so, and a changed side is never shown with the old way in", async () => {
  const { job } = await openJobAt(backend, "enRoute", { ...ON_MOTORWAY, pickupDetail: "Hard shoulder" });
  const edit = (pickupDetail) => bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, { pickupDetail }));
  expect(await screen.findByText("M44, side not confirmed.")).toBeOnTheScreen();

  await edit("Eastbound hard shoulder");
  expect(await screen.findByText("Join at J28 or before.")).toBeOnTheScreen();

  intercept(ROADS, answerWith(503, "unavailable"));
  await edit("Westbound hard shoulder");
  await eventually(() => expect(screen.queryByText(/^Join at/)).toBeNull());
  expect(screen.getByRole("img", { name: /its roads/ })).toBeOnTheScreen();
});

test("when only the side is corrected, the new route leads to that side, and Arrived clears the way in", async () => {
  await changeMapSettings({ navigationApp: "waze" });
  const { desk } = await openJobAt(backend, "enRoute", ON_MOTORWAY);
  await desk.edit({ pickupDetail: "Eastbound hard shoulder" });
  await screen.findByText("Join at J28 or before.");
  await tap("New route");
  await eventually(() => expect(screen.queryByText("The vehicle is on the eastbound side")).toBeNull());
  const [lat, lng] = /ll=(.*)&/.exec(openURL.mock.lastCall[0])[1].split(",").map(Number);
  expect(metresBetween({ lat, lng }, TOWN_SPOTS.eastboundBeforeJ27)).toBeLessThan(5);

  await untilTracking();
  await drive("eastbound", 1480);
  await tap("Arrived, you are at the pickup");
  await findButton("Load photos");
  expect(screen.queryByText(/^Join at/)).toBeNull();
});

test("Google's map draws a rough pickup as an area", async () => {
  buildSettings.hasMapKey = true;
  await openJobAt(backend, "accepted", { ...pickupAt(TOWN_SPOTS.highStreet), pickupRadiusMetres: 1500 });
  expect(await screen.findByTestId("marker: Rough pickup")).toBeOnTheScreen();
  expect(within(screen.getByTestId("google-map")).getByTestId("circle").props.radius).toBe(1500);

  await untilTracking();
  await reportPosition(TOWN_SPOTS.highStreet);
  expect(await screen.findByText("In the area")).toBeOnTheScreen();
});

test.each([
  [
    "the job is taken back",
    (job) => bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/release`, { reason: "Too far" })),
  ],
  ["the operator signs out", () => signOut()],
])("roads that failed to come are asked for again, and erased when %s", async (_, end) => {
  await startShift(backend);
  intercept(ROADS, answerWith(503, "unavailable"), 1);
  const job = await acceptNewJob(backend, ON_MOTORWAY);
  await eventually(() => expect(everythingOnDisk()).toContain(STREET_NEAR_DESTINATION));

  await end(job);
  await eventually(() => expect(everythingOnDisk()).not.toContain(STREET_NEAR_DESTINATION));
});
