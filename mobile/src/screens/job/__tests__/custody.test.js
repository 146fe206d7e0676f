import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { isLive } from "@/services/live-socket";
import { recordReading } from "@/services/position-store";
import { deliverWithPhotos, reportProblem, takeStep } from "@/state/job/job-actions";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, milesNorthOf, pickupAt, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { stored } from "../../../../jest/fakes/@react-native-async-storage__async-storage";
import { deskFor, openJobAt, PICKUP, untilJobIs } from "../../../../jest/job-screens";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { alertTitles, everythingOnDisk, flushQueue, loadVehicle, takePhotos } from "../../../../jest/shift";

const backend = withBackend();
const ON_TRUCK = "The vehicle is still on your truck";
const TO_THE_YARD = { reason: "Garage closed", dropOff: "Our Cardiff yard" };
const STALLED = { reason: "No word from the driver" };

async function loadWithNoSignal() {
  setSignal(false);
  await takePhotos("load", 4);
  await takeStep("loaded");
  return getActiveJob().loadedAt;
}

async function regainSignal() {
  setSignal(true);
  await flushQueue();
  await refreshAccount();
}

async function handBackLoaded() {
  const opened = await openJobAt(backend, "loaded");
  await reportProblem({ category: "breakdown", text: "Clutch gone", handBack: true });
  await flushQueue();
  await screen.findByText("Call support to agree where it goes.");
  return opened;
}

async function signInOnAnotherPhone(operator) {
  await killApp();
  stored.clear();
  await signInAs(operator);
  await renderApp("/");
}

describe("loaded with no signal", () => {
  test("and cancelled, the phone keeps the vehicle and the number, and dispatch hears of the tap", async () => {
    const { job, operator, desk } = await openJobAt(backend, "arrived");
    const loadedAt = await loadWithNoSignal();
    await desk.post("cancel", { reason: "Booked twice" });
    await regainSignal();

    await screen.findByText(ON_TRUCK);
    expect(screen.queryByText(/^Going to Home/)).toBeNull();
    await tap("Call customer");
    expect(openURL).toHaveBeenCalledWith("tel:+447700900123");
    const { custody, timeline } = await backend.readJob(job.id);
    expect(custody.operator.id).toBe(operator.id);
    expect(timeline).toContainEqual(expect.objectContaining({ kind: "stepRefused", at: loadedAt }));
  });

  test("and taken back, the job can be given back as loaded", async () => {
    const { job, operator, desk } = await openJobAt(backend, "arrived");
    await loadWithNoSignal();
    await desk.post("release", STALLED);
    await regainSignal();
    await screen.findByText(ON_TRUCK);
    expect(screen.queryByText(/nothing more for you to do/)).toBeNull();
    await untilJobIs(backend, job, { status: "handedBack" });

    await desk.post("reassign", { operatorId: operator.id });
    await findButton("Delivered");
    expect(getWork().custody).toEqual([]);
    await eventually(() => expect(alertTitles()).toContain("The job is yours again"));
  });

  test("and reassigned, the second truck is warned off the empty pickup", async () => {
    const { desk } = await openJobAt(backend, "arrived");
    const second = await backend.addOperator({ truckPlate: "CV22 TWO" });
    await loadWithNoSignal();
    await desk.post("reassign", { operatorId: second.id });
    await regainSignal();

    await signInOnAnotherPhone(second);
    expect(await screen.findByText(/already on another truck, CV21 TOW/)).toBeOnTheScreen();
  });

  test("and given to the same operator again, the taps keep their times", async () => {
    const { job, operator, desk } = await openJobAt(backend, "accepted");
    setSignal(false);
    await loadVehicle();
    const { arrivedAt, loadedAt } = getActiveJob();
    await desk.post("release", STALLED);
    await desk.post("reassign", { operatorId: operator.id });
    await regainSignal();

    await untilJobIs(backend, job, { status: "loaded", arrivedAt, loadedAt });
    expect(await findButton("Delivered")).toBeOnTheScreen();
    expect(getWork().setAside).toEqual([]);
  });
});

describe("delivered by photo with no signal", () => {
  async function deliverWithNoSignal() {
    const opened = await openJobAt(backend, "arrived");
    await loadWithNoSignal();
    await takePhotos("delivery", 1);
    await deliverWithPhotos({ recipientName: "Sample Foreman" });
    return opened;
  }

  test("and taken back, the pay is promised again only once dispatch confirms it", async () => {
    const { desk } = await deliverWithNoSignal();
    await desk.post("release", STALLED);
    await regainSignal();
    await screen.findByText(/^Your Delivered arrived after this/);
    expect(getWork().custody).toEqual([]);

    // Between jobs, a phone with a socket seldom polls.
    await eventually(() => expect(isLive()).toBe(true));
    await refreshAccount();
    await desk.post("confirm-delivery");
    expect(await screen.findByText("£85.00")).toBeOnTheScreen();
    expect(getWork().setAside).toEqual([]);
  });

  test("and marked delivered, the recipient's name is kept", async () => {
    const { job, desk } = await deliverWithNoSignal();
    await desk.post("deliver", { note: "The garage rang" });
    await regainSignal();

    await untilJobIs(backend, job, { recipientName: "Sample Foreman", custody: null });
    expect(getWork()).toMatchObject({ ending: { outcome: "delivered" }, custody: [], setAside: [] });
  });
});

describe("handed back loaded", () => {
  test("a cancellation then says where to leave the vehicle", async () => {
    const { desk } = await handBackLoaded();
    await desk.post("cancel", TO_THE_YARD);

    await screen.findByText("Our Cardiff yard");
    await eventually(() => expect(alertTitles()).toContain("Dispatch has said where to leave the vehicle"));
  });

  test("each truck is told of the other, and the second sees what dispatch typed", async () => {
    const { desk } = await handBackLoaded();
    const second = await backend.addOperator({ name: "Sam Second", truckPlate: "CV22 TWO" });
    await desk.edit({
      ...pickupAt(milesNorthOf(PICKUP, 3)),
      pickupDetail: "Lane 1, by the bridge",
      liveLane: true,
    });
    await desk.post("reassign", { operatorId: second.id });
    await screen.findByText("Sam Second, in CV22 TWO");

    await signInOnAnotherPhone(second);
    for (const words of ["Lane 1, by the bridge", /^Live lane: /, /on Sample Operator's truck, CV21 TOW/]) {
      expect(await screen.findByText(words)).toBeOnTheScreen();
    }
  });

  test("Dropped off needs no signal, and gives dispatch the place", async () => {
    const { job } = await handBackLoaded();
    const { lat, lng } = milesNorthOf(PICKUP, 3);
    setSignal(false);
    recordReading({ coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() });
    await tap("Dropped off");
    await eventually(() => expect(everythingOnDisk()).not.toContain("7700900123"));

    await regainSignal();
    await untilJobIs(backend, job, { custody: null, droppedOff: { lat, lng } });
    expect(getWork()).toMatchObject({ custody: [], ending: null });
  });

  test("with no good position, Dropped off asks where", async () => {
    const { job } = await handBackLoaded();
    await tap("Dropped off");
    await fillIn({ Place: "Lay-by after J30" });
    await tap("Confirm drop-off");

    await untilJobIs(backend, job, { custody: null, droppedOff: { place: "Lay-by after J30" } });
  });
});

test("a suspended operator still sees the vehicle after a restart, and can drop it off", async () => {
  const { job, operator, desk } = await openJobAt(backend, "loaded");
  await killApp();
  const suspension = { status: "suspended", reason: "Insurance lapsed" };
  await bodyOf(backend.staff.post(`/dispatch/operators/${operator.id}/status`, suspension));
  await renderApp("/");

  await screen.findByText(ON_TRUCK);
  expect(await findButton("Text customer")).toBeEnabled();
  await desk.post("cancel", TO_THE_YARD);
  await screen.findByText("Our Cardiff yard");
  await tap("Dropped off");
  await untilJobIs(backend, job, { custody: null, droppedOff: { place: "Our Cardiff yard" } });
});

test("where to leave a vehicle outlasts another job, its cancellation and a change of phone", async () => {
  const { operator, desk } = await openJobAt(backend, "loaded");
  await desk.post("cancel", TO_THE_YARD);
  const next = await backend.addJob({ registration: "XY34 ZZZ" });
  await deskFor(backend, next).post("reassign", { operatorId: operator.id });
  await tap(`Open job ${next.reference}`);
  await findButton("On my way");
  expect(screen.getByText("AB12 CDE is still on your truck")).toBeOnTheScreen();

  await deskFor(backend, next).post("cancel", { reason: "Car restarted" });
  await tap("Continue");
  await screen.findByText("Our Cardiff yard");

  await signInOnAnotherPhone(operator);
  await screen.findByText("Our Cardiff yard");
  expect(await findButton("Call customer")).toBeEnabled();

  await desk.post("drop-off", { place: "Our Cardiff yard" });
  await eventually(() => expect(everythingOnDisk()).not.toContain("7700900123"));
});
