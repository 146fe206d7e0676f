import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { openSettings } from "expo-linking";

import { pollOffers } from "@/state/offers/offers";

import { bodyOf, CARDIFF, milesNorthOf, pickupAt, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { wakeLocks } from "../../../../jest/fakes/expo-keep-awake";
import { locationPermission } from "../../../../jest/fakes/expo-location";
import { notificationPermission } from "../../../../jest/fakes/expo-notifications";
import { allowSocket, intercept, requestsTo } from "../../../../jest/network";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

async function openHome(profile) {
  const operator = await backend.addOperator(profile);
  await signInAs(operator);
  await renderApp();
  return operator;
}

test("the switch takes an operator online, from one empty state to the other", async () => {
  const operator = await openHome({ online: false });
  await screen.findByText("You're offline");

  await tap("Online", "switch");

  await screen.findByText("No jobs nearby right now");
  expect((await bodyOf(operator.get("/me"))).operator.online).toBe(true);
});

test("with location refused the switch stays off, and a banner leads to settings", async () => {
  Object.assign(locationPermission, { foreground: "denied" });
  const operator = await openHome({ online: false });

  await tap("Online", "switch");
  await tap("Settings for location");

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole("switch", { name: "Online" })).not.toBeChecked();
  expect((await bodyOf(operator.get("/me"))).operator.online).toBe(false);
});

test("going offline with no signal says so and leaves the switch on", async () => {
  await openHome();
  await screen.findByText("No jobs nearby right now");
  setSignal(false);

  await tap("Online", "switch");

  await screen.findByText("Going offline needs a signal");
  expect(screen.getByRole("switch", { name: "Online" })).toBeChecked();
});

test("with notifications refused a banner shows, and offers still come", async () => {
  notificationPermission.status = "denied";
  await openHome();
  await screen.findByText("Alerts are off");

  await backend.addJob();

  expect(await findButton("Accept Ford Focus, £85.00")).toBeEnabled();
});

test("Accept is felt, and opens the job", async () => {
  await backend.addJob();
  await openHome();

  await tap(/^Accept/);

  await findButton(/^On my way/);
  await eventually(() => expect(notificationAsync).toHaveBeenCalledWith("success"));
});

test("while one Accept is on its way it alone is redrawn, and a second offer is not asked for", async () => {
  await backend.addJob();
  await backend.addJob({ model: "Transit" });
  await openHome();
  // The request is held, not its reply: once the server has it, the socket would open the job.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  intercept(/accept$/, (send) => released.then(send));
  await findButton(/^Accept Ford Transit/);
  const drawing = screen.getByText("Ford Focus").props.style;

  await tap(/^Accept Ford Focus/);
  await findButton(/^Accept Ford Focus/, { busy: true });
  await tap(/^Accept Ford Transit/);

  expect(screen.getByText("Ford Focus").props.style).toBe(drawing);
  release();
  await findButton(/^On my way/);
  expect(requestsTo(/accept$/)).toHaveLength(1);
});

test("an offer's own screen shows its time running out, and accepts it", async () => {
  const job = await backend.addJob({ offerExpiresAt: new Date(Date.now() + 300_000).toISOString() });
  await signInAs(await backend.addOperator());
  await renderApp(`/offer/${job.id}`);
  await screen.findByText(/^[45]:\d\d left$/);

  await tap(/^Accept/);

  expect(await findButton(/^On my way/)).toBeOnTheScreen();
});

test("a card whose pay has fallen unseen is not accepted until the new pay has been shown", async () => {
  allowSocket(false);
  const job = await backend.addJob({ earningsPence: 15000 });
  await openHome();
  const lowerPay = () => backend.staff.patch(`/dispatch/jobs/${job.id}`, { earningsPence: 5000 });
  intercept(/accept$/, (send) => lowerPay().then(send), 1);

  await tap("Accept Ford Focus, £150.00");

  await screen.findByText("The pay is now £50.00, not £150.00.");
  const accept = await findButton("Accept Ford Focus, £50.00");
  await eventually(() => expect(accept).not.toHaveStyle({ pointerEvents: "none" }));
  await tap("Accept Ford Focus, £50.00");
  await findButton(/^On my way/);
});

test("an Accept that hangs says that it is still trying", async () => {
  await backend.addJob();
  await openHome();
  intercept(/accept$/, () => new Promise(() => {}));
  await findButton(/^Accept/);
  const timers = jest.spyOn(globalThis, "setTimeout");

  await tap(/^Accept/);
  const [sayStillTrying] = timers.mock.calls.find(([, delay]) => delay === 2000);
  timers.mockRestore();
  await act(sayStillTrying);

  await screen.findByText("No answer yet. Still trying…");
});

test("a card names the town and each hazard, and a rough place is called rough on it and on its screen", async () => {
  await backend.addJob({
    ...{ liveLane: true, keysPresent: false, electric: true, wontRoll: true, heavy: true },
    ...{ pickupTown: "Radyr", pickupRadiusMetres: 3200, destRadiusMetres: 2000 },
  });
  await openHome();
  const marks = ["Live lane", "No keys", "Electric", "Won't roll", "Heavy", "1 passenger", "Rough pickup"];
  for (const words of [...marks, /to Radyr$/, /^Newport \(rough\)/]) await screen.findByText(words);

  await tap(/Ford Focus/, "link");

  await screen.findByText(/The pickup is rough: it is known only to within 2 miles/);
});

test("losing the race says who won, and stays on Home", async () => {
  const job = await backend.addJob();
  const rival = await backend.addOperator();
  await openHome();
  intercept(/accept$/, (send) => runJobTo(rival, job, "accepted").then(send));

  await tap(/^Accept/);

  await screen.findByText("Taken by another driver");
  await screen.findByText("No jobs nearby right now");
  expect(notificationAsync).toHaveBeenCalledWith("error");
});

test("Accept is disabled with its reason while there is no signal", async () => {
  await backend.addJob();
  await openHome();
  await findButton(/^Accept/);

  setSignal(false);
  await screen.findByText("Needs a signal");
  expect(await findButton(/^Accept/)).toBeDisabled();

  setSignal(true);
  await findButton(/^Accept/, { disabled: false });
});

test("with a job under way Accept is disabled, and Home leads back to the job", async () => {
  await backend.addJob({ model: "Transit" });
  const operator = await openHome();
  await runJobTo(operator, await backend.addJob(), "accepted");
  await findButton(/^On my way/);

  await tap("Job menu");
  await tap("Home");
  expect(await findButton(/^Accept Ford Transit/)).toBeDisabled();
  expect(screen.getAllByText("Finish your current job first")).not.toHaveLength(0);

  await tap("Open job");
  await findButton(/^On my way/);
});

test("the screen is kept on only by choice and only online, and the choice outlives the app", async () => {
  await openHome();
  await tap("Keep screen on", "switch");
  await eventually(() => expect(wakeLocks.size).toBe(1));

  await killApp();
  await renderApp();
  await screen.findByRole("switch", { name: "Keep screen on", checked: true });
  await tap("Online", "switch");

  await eventually(() => expect(wakeLocks.size).toBe(0));
});

test("with 100 offers few cards are drawn, an unchanged poll redraws none, and a countdown only itself", async () => {
  const addJobAt = (miles) =>
    backend.addJob({ model: `Mark ${miles}`, ...pickupAt(milesNorthOf(CARDIFF, miles)) });
  await Promise.all(Array.from({ length: 100 }, (_, index) => addJobAt(index + 1)));
  await openHome();
  await screen.findByText("Ford Mark 1");
  // Each drawing of a text makes a new style array.
  const drawingOf = (text) => screen.getAllByText(text)[0].props.style;
  const poll = () => act(() => pollOffers(0));
  await poll();
  const [card, countdown] = [drawingOf("Ford Mark 1"), drawingOf(/ left$/)];

  await poll();
  await eventually(() => expect(drawingOf(/ left$/)).not.toBe(countdown));

  expect(requestsTo(/GET \/jobs\/open/).map(({ status }) => status)).toContain(304);
  expect(drawingOf("Ford Mark 1")).toBe(card);
  expect(screen.queryByText("Ford Mark 100")).toBeNull();
});
